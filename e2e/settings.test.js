import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { strFromU8, unzipSync } from 'fflate';
import { ok } from '../backend/test/support/client.js';
import { control, fill, see, seeAlert, tap } from './support/controls.js';
import { signUpIn } from './support/entry.js';
import { checkScreen, eventually, hear, reloadOnceKept, startStage } from './support/index.js';
import { UNBROKEN_NAME } from './support/members.js';
import { loseNextAnswer } from './support/network.js';

const { world, open } = await startStage();
const signUp = signUpIn(world);

const profileOf = async (member) => (await ok(member.get('/account'))).profile;

async function openSettings(member, options) {
  const page = await open(member, options);
  await tap(page, /^You/, 'tab');
  await tap(page, 'Settings');
  return page;
}

async function exportedFrom(page) {
  const download = page.waitForEvent('download');
  await tap(page, /^Export my data/);
  return strFromU8(
    unzipSync(await buffer(await (await download).createReadStream()))['my-data.json'],
  );
}

test('each switch is saved, one mode stays on, and the time zone follows the device', async () => {
  const member = await world.member();
  await ok(member.put('/location', { lat: 45.52, lng: -122.68 }));
  const page = await openSettings(member, { timezoneId: 'America/Denver' });
  await see(page, 'Hide my profile');
  await checkScreen(page, 'settings');
  for (const name of ['Dating', 'Hide my profile', 'Location']) await tap(page, name, 'switch');
  await control(page, 'Notifications', 'switch').press('Space');
  await eventually(async () => {
    const { modes, hidden, notifications, geoLat, timeZone } = await profileOf(member);
    return [modes, hidden, notifications, geoLat, timeZone];
  }, [{ dating: false, friendship: true }, true, false, null, 'America/Denver']);

  await tap(page, 'Friendship', 'switch');
  await seeAlert(page, 'Turn on dating, friendship or both.');
  await eventually(() => control(page, 'Friendship', 'switch').isChecked(), true);

  await page.context().setOffline(true);
  await tap(page, 'Hide my profile', 'switch');
  await page.getByRole('alert').nth(1).waitFor();
  await eventually(() => control(page, 'Hide my profile', 'switch').isChecked(), true);
});

test('a blocked member is listed and unblocked, and the ideas link opens the website', async () => {
  const [member, other] = [
    await world.member(),
    await world.member({ displayName: UNBROKEN_NAME }),
  ];
  await world.like(other, member);
  await ok(member.post('/blocks', { userId: other.id }));
  const page = await openSettings(member);
  const opened = page.waitForEvent('popup');
  await tap(page, /^Ideas/, 'link');
  await (await opened).waitForURL('**/site/ideas.html');
  await (await opened).close();

  await tap(page, 'Blocked members');
  await see(page, other.displayName);
  await checkScreen(page, 'blocks');
  await tap(page, `Unblock ${other.displayName}`);
  await control(page, 'Yes, unblock').waitFor();
  await checkScreen(page, 'unblock');
  await tap(page, 'Yes, unblock');
  await see(page, 'No one is blocked');
  await checkScreen(page, 'blocks-empty');
  assert.deepEqual((await ok(member.get('/blocks'))).items, []);
});

test('the export is a file of their own data, and signing out leaves nothing behind', async () => {
  const member = await world.member({ bio: 'Only mine' });
  const page = await openSettings(member);
  const exported = await exportedFrom(page);
  assert.ok(exported.includes(member.email) && exported.includes('Only mine'));

  await tap(page, 'Sign out');
  await tap(page, 'Yes, sign out');
  await control(page, 'Sign up').waitFor();
  await eventually(async () => (await member.get('/account')).status, 401);
  await eventually(() => page.evaluate(() => Object.keys(localStorage)), []);
});

test('an account is deleted only once DELETE is typed, and a lost answer is no failure', async () => {
  const member = await world.member();
  const page = await openSettings(member);
  await tap(page, 'Delete account');
  await see(page, /ideas.* are erased/);
  await fill(page, 'Type DELETE to confirm', 'yes');
  await tap(page, 'Delete my account');
  await seeAlert(page, 'Type DELETE to confirm.');
  await checkScreen(page, 'delete-account');
  assert.equal((await member.get('/account')).status, 200);

  await fill(page, 'Type DELETE to confirm', 'DELETE ');
  await loseNextAnswer(page, 'DELETE', '/account');
  await tap(page, 'Delete my account');
  await hear(page, 'Your account is deleted');
  await control(page, 'Sign up').waitFor();
  assert.equal(await page.getByText('Your session has ended').count(), 0);
  assert.equal((await world.signIn(member.email)).status, 'new');
});

test('a suspended member reads why, appeals once, exports, deletes, and stays barred', async () => {
  const [member, reporter, moderator] = await world.members(3);
  await world.promote(moderator);
  const page = await openSettings(member);
  await ok(
    reporter.post('/reports', {
      targetUserId: member.id,
      context: 'card',
      refId: null,
      reason: 'fake',
    }),
  );
  const [{ id }] = (await ok(moderator.get('/moderation/cases?kind=report'))).items;
  await ok(
    moderator.post(`/moderation/cases/${id}/decision`, {
      action: 'suspend',
      note: 'These photos are of someone else.',
    }),
  );

  await see(page, 'These photos are of someone else.');
  await checkScreen(page, 'suspended');
  await fill(page, 'Why should we look again?', 'They are all of me.');
  await reloadOnceKept(page, 'They are all of me.');
  await tap(page, 'Send appeal');
  await see(page, 'Your appeal is with our moderators');
  const [appeal] = (await ok(moderator.get('/moderation/cases?kind=appeal'))).items;
  assert.equal(
    (await ok(moderator.get(`/moderation/cases/${appeal.id}`))).text,
    'They are all of me.',
  );

  assert.ok((await exportedFrom(page)).includes(member.email));
  await tap(page, 'Delete account');
  await fill(page, 'Type DELETE to confirm', 'DELETE');
  await tap(page, 'Delete my account');

  await signUp(page, member.email);
  await see(page, 'its account was suspended');
  await checkScreen(page, 'barred');
});
