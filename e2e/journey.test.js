import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distinctPicture } from '../backend/test/support/pictures.js';
import { choose, control, fill, offerPhotos, see, tap } from './support/controls.js';
import { dealtName, FAR_FROM_MIDNIGHT, LEFT, topCard } from './support/deck.js';
import { drag, hear, startStage } from './support/index.js';
import { byKeyboard } from './support/keyboard.js';
import { holdPhotoChecks } from './support/photoChecks.js';

const { world, open } = await startStage(FAR_FROM_MIDNIGHT);

async function join(t, name, pictureSeed, { tap, fill, choose }) {
  const email = `${name}@example.org`;
  const page = await open();
  await tap(page, 'Sign up');
  await fill(page, 'Email', email);
  await tap(page, 'Send code');
  await hear(page, 'Check your email');
  await fill(page, 'Code', world.codeFor(email));
  await fill(page, 'Date of birth', 'May 17, 1994');
  await tap(page, 'Continue');
  await tap(page, 'Confirm and continue');
  await hear(page, 'Tick both boxes');
  await tap(page, /^I accept the terms/, 'checkbox');
  await tap(page, /^I agree to the storing/, 'checkbox');
  await tap(page, 'Confirm and continue');

  await fill(page, 'Name', name);
  await tap(page, 'Nonbinary', 'radio');
  await fill(page, 'Height', '170');
  await choose(page, 'State', 'Oregon');
  await tap(page, 'Continue');
  for (const step of [2, 3, 4]) {
    await hear(page, `Step ${step} of 6`);
    await tap(page, 'Continue');
  }
  const letChecksRun = holdPhotoChecks(t, world);
  const picture = await distinctPicture(pictureSeed);
  await Promise.all([offerPhotos(page, picture), tap(page, 'Add a photo')]);
  await control(page, /^Photo 1, checking/).waitFor();
  await tap(page, 'Continue');
  await tap(page, 'Finish');
  await tap(page, 'Not now');
  await see(page, 'Checking your photo');
  letChecksRun();
  return page;
}

test('one person by touch and one by keyboard go from Welcome to a match, a message and a resumed deck', async (t) => {
  const ana = await join(t, 'Ana', 1, { tap, fill, choose });
  await see(ana, 'No one new right now');
  const ben = await join(t, 'Ben', 2, byKeyboard);
  await topCard(ben).waitFor();
  await tap(ana, 'Look again');
  assert.deepEqual([await dealtName(ana, 1), await dealtName(ben, 1)], ['Ben', 'Ana']);
  await hear(ben, 'Card 1 of 5');

  await drag(topCard(ana), LEFT);
  await control(ben, 'Likes, 1 waiting', 'tab').waitFor();
  await byKeyboard.tap(ben, 'Like');
  for (const page of [ana, ben]) {
    await hear(page, "Let's go. You and");
    await see(page, 'A like is not consent');
  }
  await world.member({ displayName: 'Cleo' });

  await tap(ana, 'Later');
  await see(ana, 'Your deck is paused');
  await hear(ana, 'Your deck is paused');
  await byKeyboard.tap(ben, 'Open conversation');
  await byKeyboard.fill(ben, 'Message', 'Hello, Ana!');
  await byKeyboard.tap(ben, 'Send');

  assert.equal(await dealtName(ana, 2), 'Cleo');
  await tap(ana, /^Chats/, 'tab');
  await see(ana, 'Hello, Ana!');
  await byKeyboard.tap(ben, 'Back');
  await hear(ben, 'Cleo, ');
  await byKeyboard.tap(ben, 'Pass');
  await hear(ben, 'Passed Cleo');
  await byKeyboard.tap(ben, /^Chats/, 'tab');
  await see(ben, 'Hello, Ana!');
});
