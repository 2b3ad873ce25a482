import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clientOf, ok, outcome } from '../backend/test/support/client.js';
import { control, fill, see, seeAlert, tap } from './support/controls.js';
import { checkScreen, eventually, hear, startStage } from './support/index.js';

const { world, open } = await startStage();

async function openSetting(member, name) {
  const page = await open(member);
  await tap(page, 'You', 'tab');
  await tap(page, 'Settings');
  await tap(page, name);
  return page;
}

/** The server hears the next such request, and the app never hears the answer. */
const loseAnswer = (page, path) =>
  page.route(`**${path}`, (route) => route.fetch().then(() => route.abort()), { times: 1 });

test('a pasted list is added once, what cannot be read stays, and an entry is removed', async () => {
  const member = await world.member();
  const page = await openSetting(member, /^Hide from people you know/);
  await see(page, 'No one is on your list yet');
  await fill(page, 'Emails', 'Lee, Kim <kim@example.org>; aunt@example.org\nUncle Bob at work');
  await loseAnswer(page, '/hidden-from/list');
  await tap(page, 'Add to the list');
  await seeAlert(page, "We can't reach the server");
  await control(page, 'Add to the list').dblclick();
  await seeAlert(page, 'this line has no email');
  await see(page, 'On your list: 2 of 200');
  assert.equal(await control(page, 'Emails', 'textbox').inputValue(), 'Uncle Bob at work');
  await checkScreen(page, 'hide-from');

  await tap(page, 'Remove au…@e…');
  await tap(page, 'Yes, remove');
  await see(page, 'On your list: 1 of 200');
  assert.equal((await ok(member.get('/hidden-from'))).items[0].label, 'Lee, Kim');
  await tap(page, 'Back');
  await see(page, 'Discard your changes?');
});

test('another device is warned of a change of email, cancels it and signs the asker out', async () => {
  const member = await world.member();
  const owner = await open(await world.signIn(member.email));
  await control(owner, 'Deck', 'tab').waitFor();
  const page = await openSetting(member, 'Change email');
  await fill(page, 'New email', 'elsewhere@example.org');
  await tap(page, 'Send codes');
  await see(page, 'Check both inboxes');
  await fill(page, 'Code at your new email', world.codeFor('elsewhere@example.org'));
  await tap(page, 'Change my email');
  await seeAlert(page, 'Enter the 6 digits');
  await checkScreen(page, 'email-codes');
  await tap(page, "I can't open my current email", 'checkbox');
  await loseAnswer(page, '/account/email/verify');
  await tap(page, 'Change it in 7 days');
  await seeAlert(page, "We can't reach the server");
  await tap(page, 'Change it in 7 days');
  await see(page, /It becomes elsewhere@example.org on/);
  await checkScreen(page, 'email-waiting');
  assert.equal(await control(page, 'It was me').count(), 0);

  await see(owner, /Another device .* elsewhere@example.org/);
  await checkScreen(owner, 'email-warning');
  await tap(owner, 'Cancel the change');
  await see(owner, 'This device');
  await checkScreen(owner, 'devices');
  await tap(owner, /^Sign out .*Last used/);
  await tap(owner, 'Yes, sign it out');
  await hear(owner, 'That device is signed out');
  await see(page, 'Your session has ended');
});

test('signing out offline keeps no token, and ends the session at the next connection', async () => {
  const member = await world.member();
  const page = await openSetting(member, 'Sign out');
  await page.context().setOffline(true);
  await tap(page, 'Yes, sign out');
  await control(page, 'Sign up').waitFor();
  const kept = () => page.evaluate(() => Object.values(localStorage).join());
  await eventually(async () => (await kept()).includes(member.token), false);
  const server = clientOf(world.url, member.token);
  assert.equal(await outcome(server.get('/account')), 'ok');
  await page.context().setOffline(false);
  await eventually(() => outcome(server.get('/account')), 'unauthorized');
  await eventually(kept, '');
});
