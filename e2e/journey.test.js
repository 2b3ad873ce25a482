import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distinctPicture } from '../backend/test/support/pictures.js';
import { addPhotos, control, fill, see, tap } from './support/controls.js';
import { dealtName, topCard } from './support/deck.js';
import { drag, startStage } from './support/index.js';

const { world, open } = await startStage();

async function join(name, pictureSeed) {
  const email = `${name}@example.org`;
  const page = await open();
  await tap(page, 'Sign up');
  await fill(page, 'Email', email);
  await tap(page, 'Send code');
  await see(page, 'Check your email');
  await fill(page, 'Code', world.codeFor(email));
  await fill(page, 'Date of birth', 'May 17, 1994');
  await tap(page, 'Continue');
  await tap(page, /^I accept the terms/, 'checkbox');
  await tap(page, /^I agree to the storing/, 'checkbox');
  await tap(page, 'Confirm and continue');

  await fill(page, 'Name', name);
  await tap(page, 'Nonbinary', 'radio');
  await fill(page, 'Height', '170');
  await control(page, 'State', 'combobox').selectOption('Oregon');
  await tap(page, 'Continue');
  await fill(page, 'Bio', `I am ${name}.`);
  await tap(page, 'Continue');
  await addPhotos(page, await distinctPicture(pictureSeed));
  await control(page, 'Photo 1, checking').waitFor();
  await tap(page, 'Finish');
  await see(page, 'Checking your photo');
  return page;
}

/** The real checker, kept waiting so that "checking" lasts until the returned function is called. */
function delayChecks({ checker }) {
  const { inspect } = checker;
  let release;
  const released = new Promise((resolve) => (release = resolve));
  checker.inspect = (picture) => released.then(() => inspect(picture));
  return release;
}

test('two people go from Welcome to a match, a first message and a resumed deck', async (t) => {
  const letChecksRun = delayChecks(world.ctx);
  t.after(letChecksRun);
  const [ana, ben] = await Promise.all([join('Ana', 1), join('Ben', 2)]);
  letChecksRun();

  // Whoever is approved first finds nobody yet, and looks again.
  for (const page of [ana, ben]) await topCard(page).or(control(page, 'Look again')).waitFor();
  for (const page of [ana, ben]) {
    if (await control(page, 'Look again').isVisible()) await tap(page, 'Look again');
  }
  assert.deepEqual([await dealtName(ana, 1), await dealtName(ben, 1)], ['Ben', 'Ana']);

  await drag(topCard(ana), -0.8);
  await control(ben, 'Likes, 1 waiting', 'tab').waitFor();
  await drag(topCard(ben), -0.8);
  for (const page of [ana, ben]) {
    await see(page, "Let's go");
    await see(page, 'A like is not consent');
  }
  await world.member({ displayName: 'Cleo' });

  await tap(ben, 'Later');
  await see(ben, 'Your deck is paused');
  await tap(ana, 'Open conversation');
  await fill(ana, 'Message', 'Hello, Ben!');
  await tap(ana, 'Send');

  assert.equal(await dealtName(ben, 2), 'Cleo');
  await tap(ben, /^Chats/, 'tab');
  await see(ben, 'Hello, Ben!');
  await tap(ana, 'Back');
  await see(ana, /^Cleo, \d+$/);
});
