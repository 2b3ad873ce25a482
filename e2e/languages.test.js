import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { control, see, tap } from './support/controls.js';
import { checkScreen, eventually, startStage } from './support/index.js';

const { world, open } = await startStage();

const FIRST_SCRIPTS_BYTES = 400_000;

test("a visitor downloads little, and only their device's language until they pick another", async () => {
  const scripts = [];
  const prepare = (page) =>
    page.on('response', (answer) => answer.url().endsWith('.js') && scripts.push(answer));
  const page = await open(null, { locale: 'es-MX', prepare });
  await control(page, 'Idioma: Español').waitFor();
  const texts = await Promise.all(scripts.map((script) => script.text()));
  const bytes = texts.reduce((sum, text) => sum + gzipSync(text).length, 0);
  assert.ok(bytes <= FIRST_SCRIPTS_BYTES, `${bytes} bytes`);
  // The first paint's colours, the app and one catalogue.
  assert.equal(texts.length, 3);
  assert.ok(!texts.join().includes('CyberTipline'), "the website's text is in the app");

  // The second click of the two would land on the sheet's scrim, and close it.
  await control(page, 'Idioma: Español').dblclick();
  await page.context().setOffline(true);
  await tap(page, 'Português (Brasil)', 'radio');
  await see(page, 'No se pudo cargar ese idioma');
  await checkScreen(page, 'language-sheet');
  await page.context().setOffline(false);
  await tap(page, 'Português (Brasil)', 'radio');
  await control(page, 'Idioma: Português (Brasil)').waitFor();
  await page.reload();
  await control(page, 'Idioma: Português (Brasil)').waitFor();
  assert.equal(await page.locator('html').getAttribute('lang'), 'pt-BR');
});

test('a language picked in Settings rewords the open screens, reaches the profile and outlasts sign-out', async () => {
  const member = await world.member({ state: 'NY' });
  const page = await open(member);
  await tap(page, 'You', 'tab');
  await tap(page, /^Settings/);
  await tap(page, 'Language: English');
  await tap(page, 'Español', 'radio');
  await control(page, 'Configuración', 'heading').waitFor();
  await checkScreen(page, 'settings-es');
  await eventually(async () => (await member.get('/account')).body.profile.language, 'es');

  await tap(page, 'Atrás');
  await page.getByRole('tab', { name: 'Tú', selected: true }).waitFor();
  await see(page, 'Nueva York');
  await tap(page, /^Configuración/);
  await tap(page, 'Cerrar sesión');
  await tap(page, 'Sí, cerrar sesión');
  await page.getByRole('heading', { name: 'Left Leaning Dating' }).waitFor();
  await page.reload();
  await control(page, 'Idioma: Español').waitFor();
});
