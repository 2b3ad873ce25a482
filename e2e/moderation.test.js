import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ok } from '../backend/test/support/client.js';
import { qrPicture } from '../backend/test/support/pictures.js';
import { moderatorIn, reportCard } from '../backend/test/support/staff.js';
import { uploadChecked } from '../backend/test/support/uploads.js';
import { control, fill, see, tap } from './support/controls.js';
import { dealtName } from './support/deck.js';
import { checkScreen, eventually, startStage } from './support/index.js';
import { UNBROKEN_NAME } from './support/members.js';
import { loseNextAnswer } from './support/network.js';

const { world, open } = await startStage();
const moderator = await moderatorIn(world);

async function openQueue() {
  const page = await open(moderator);
  await tap(page, /^You/, 'tab');
  await tap(page, /^Moderation queue/);
  return page;
}

test('a photo with a QR code is held, and approving it opens its owner’s deck', async () => {
  const owner = await world.member({ displayName: 'Quinn', photo: false });
  const phone = await open(owner);
  await see(phone, 'Add a photo to start');
  await ok(owner.upload(await qrPicture(1)));
  await see(phone, 'Your photo is waiting for a moderator');
  await checkScreen(phone, 'deck-photo-held');

  const staff = await openQueue();
  await tap(staff, /^Quinn, Photo.*Holds a QR code/);
  const blur = () =>
    staff
      .getByTestId('evidence-photo')
      .locator('img')
      .evaluate((it) => getComputedStyle(it).filter);
  await eventually(blur, 'blur(40px)');
  await checkScreen(staff, 'case-photo');
  await tap(staff, 'Show Photo');
  await eventually(blur, 'none');
  await tap(staff, 'Approve');
  await tap(staff, 'Yes, approve');
  await see(staff, 'All clear');
  assert.equal(await dealtName(phone, 1), moderator.displayName);
  await tap(phone, /^You/, 'tab');
  await see(phone, 'A moderator approved one of your photos');

  const { id } = await uploadChecked(world, owner, qrPicture(2));
  await tap(staff, 'Look again');
  await tap(staff, /^Quinn, Photo/);
  await tap(staff, 'Remove');
  await ok(owner.delete(`/media/${id}`));
  await tap(staff, 'Yes, remove');
  await see(staff, 'Nothing left to decide');
  await tap(staff, 'Next case');
  await see(staff, 'All clear');
});

test('a reported conversation ends in a suspension, which an appeal lifts', async () => {
  const [rae, troy] = await Promise.all(
    ['Rae', UNBROKEN_NAME].map((displayName) =>
      world.member({ displayName, genderLabel: 'They or he' }),
    ),
  );
  const matchId = await world.match(rae, troy);
  const socket = await troy.socket();
  await socket.ask({ type: 'message.send', matchId, text: 'Send me money or else.' });
  await socket.close();
  await ok(troy.post(`/matches/${matchId}/read`, { seq: 1 }));

  const reporter = await open(rae);
  await see(reporter, "Let's go");
  await checkScreen(reporter, 'match-unbroken-name');
  await tap(reporter, 'Open conversation');
  await tap(reporter, 'Conversation menu');
  await tap(reporter, /^Report/);
  await tap(reporter, 'Harassment or hate', 'radio');
  await fill(reporter, /^Anything to add/, 'He threatened me.');
  await loseNextAnswer(reporter, 'POST', '/reports');
  await tap(reporter, 'Send report');
  await see(reporter, "We can't reach the server");
  await tap(reporter, 'Send report');
  await see(reporter, 'Report sent');
  await checkScreen(reporter, 'safety-unbroken-name');
  await tap(reporter, 'Done');
  assert.equal((await moderator.caseAbout(troy)).reports.length, 1);

  const [staff, accused] = await Promise.all([openQueue(), open(troy)]);
  await control(staff, 'Reports 1', 'tab').waitFor();
  await checkScreen(staff, 'queue');
  await tap(staff, new RegExp(`^${UNBROKEN_NAME}, Report`));
  await see(staff, 'Send me money or else.');
  await see(staff, 'He threatened me.');
  await checkScreen(staff, 'case-report');
  await tap(staff, /^Remove Message: Send me money/);
  await control(staff, 'Yes, remove').waitFor();
  await checkScreen(staff, 'case-remove');
  await tap(staff, 'Yes, remove');
  await control(staff, 'Close case').waitFor();
  await tap(staff, 'Suspend');
  await fill(staff, /^Note, for the member/, 'Threats are not allowed.');
  await checkScreen(staff, 'case-confirm');

  const late = { targetUserId: troy.id, context: 'card', reason: 'underage', note: 'In school.' };
  await ok(rae.post('/reports', late));
  await tap(staff, 'Yes, suspend');
  await see(staff, 'This case has changed');
  await see(staff, 'In school.');
  assert.equal((await ok(troy.get('/account'))).status, 'active');
  await checkScreen(staff, 'case-changed');
  await tap(staff, 'Suspend');
  await tap(staff, 'Harassment', 'radio');
  await tap(staff, 'Yes, suspend');

  await see(accused, 'Everyone should feel safe here');
  await see(accused, 'Threats are not allowed.');
  await accused.getByRole('textbox').fill('My account was stolen.');
  await tap(accused, /appeal/i);
  await eventually(async () => (await ok(moderator.get('/moderation/counts'))).appeal, 1);
  await reportCard(moderator, troy);
  const { id } = (await moderator.casesAbout(troy)).find(({ kind }) => kind === 'report');
  const second = await ok(moderator.decide(id, { action: 'suspend' }));

  await tap(staff, /^Appeals/, 'tab');
  await tap(staff, new RegExp(`^${UNBROKEN_NAME}, Appeal`));
  await see(staff, 'My account was stolen.');
  await see(staff, 'Send me money or else.');
  await checkScreen(staff, 'case-appeal');
  await tap(staff, 'Lift suspension');
  await control(staff, 'Yes, lift suspension').waitFor();
  assert.equal(await staff.getByText('They can use the app again').count(), 0);
  await see(staff, 'Another suspension stands');
  await tap(staff, 'Yes, lift suspension');
  await see(staff, 'All clear');
  await ok(moderator.reverse(second.id));
  await tap(staff, 'Decision log');
  await control(staff, `See case: Appeal granted, ${UNBROKEN_NAME}`).waitFor();
  await checkScreen(staff, 'decision-log');

  await accused.reload();
  await tap(accused, /^You/, 'tab');
  await see(accused, 'A moderator granted your appeal');
  await checkScreen(accused, 'staff-notices');
});
