import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { control, see, tap } from './support/controls.js';
import { checkScreen, eventually, startStage } from './support/index.js';

const { world, open } = await startStage();
const { expo } = JSON.parse(readFileSync(new URL('../mobile/app.json', import.meta.url)));

const [LIGHT, DARK] = ['rgb(250, 250, 250)', 'rgb(18, 17, 28)'];
const groundOf = (page, selector) =>
  page.locator(selector).evaluate((node) => getComputedStyle(node).backgroundColor);
const grounds = (page) => Promise.all(['html', '[role=main]'].map((it) => groundOf(page, it)));

/** The page's colour while the app's code has not come. */
async function blankGround(page) {
  await page.route('**/_expo/**', (route) => route.abort());
  await page.reload();
  const ground = await groundOf(page, 'html');
  await page.unrouteAll();
  await page.reload();
  return ground;
}

test('the theme follows the system or the choice, from the first paint and after sign-out', async () => {
  const page = await open(await world.member(), { colorScheme: 'dark' });
  assert.equal(await blankGround(page), DARK);
  await tap(page, /^You/, 'tab');
  await tap(page, 'Settings');
  await tap(page, /^Theme/);
  await checkScreen(page, 'theme');
  await tap(page, 'Light', 'radio');
  await eventually(() => grounds(page), [LIGHT, LIGHT]);
  assert.equal(await control(page, /^Lock the app|switcher|^Plain icon/, 'switch').count(), 0);

  await page.emulateMedia({ colorScheme: 'light' });
  await tap(page, /^Theme/);
  await tap(page, 'Dark', 'radio');
  await tap(page, 'Sign out');
  await tap(page, 'Yes, sign out');
  await control(page, 'Sign up').waitFor();
  assert.equal(await blankGround(page), DARK);
  await control(page, 'Sign up').waitFor();
  assert.deepEqual(await grounds(page), [DARK, DARK]);
});

test('About has the version and the licences, which the first download leaves out', async () => {
  const page = await open(await world.member());
  await tap(page, /^You/, 'tab');
  await tap(page, 'Settings');
  await tap(page, 'Version and licences');
  await see(page, `Version ${expo.version}`);
  await checkScreen(page, 'about');
  await tap(page, /^@babel\/runtime/);
  await see(page, /Permission is hereby granted/);
  await checkScreen(page, 'licence');

  const html = await (await page.request.get('/')).text();
  for (const [, script] of html.matchAll(/<script src="([^"]+)"/g)) {
    const code = await (await page.request.get(script)).text();
    assert.doesNotMatch(code, /Permission is hereby granted|ExpoLocalAuthentication|aes1:/);
  }
});
