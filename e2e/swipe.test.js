import assert from 'node:assert/strict';
import { test } from 'node:test';
import { control, see, tap } from './support/controls.js';
import {
  dealtName,
  FAR_FROM_MIDNIGHT,
  LEFT,
  namesIn,
  stampOpacity,
  topCard,
} from './support/deck.js';
import { stroke } from './support/drag.js';
import { checkScreen, drag, eventually, settle, startStage } from './support/index.js';
import { crowdOf, membersPerTest } from './support/members.js';

const { world, open } = await startStage(FAR_FROM_MIDNIGHT);
const member = membersPerTest(world);
const crowd = crowdOf(member);

test('a drag of a third shows LIKE and springs back; only a full drag sends anything', async () => {
  const cleo = await member('Cleo');
  await world.addPhoto(cleo);
  const page = await open(await member('Viewer'));
  const swipes = [];
  page.on('request', (it) => it.url().endsWith('/swipes') && swipes.push(it.postDataJSON().action));
  const whileHeld = async () => {
    await eventually(() => stampOpacity(page, 'like'), '1');
    assert.equal(await stampOpacity(page, 'pass'), '0');
  };

  await drag(topCard(page), -1 / 3, { whileHeld });
  await settle(page);
  assert.equal(await stampOpacity(page, 'like'), '0');
  assert.deepEqual(swipes, []);
  await control(page, 'Cleo, photo 1 of 2', 'img').waitFor();
  await tap(page, 'Next photo');
  await control(page, 'Cleo, photo 2 of 2', 'img').waitFor();

  await drag(topCard(page), LEFT, { whileHeld });
  await eventually(() => namesIn(cleo, '/likes?mode=dating'), ['Viewer']);
  // The browser may report a request after the server has answered it.
  await eventually(() => swipes, ['like']);
});

test('a finger scrolls the card up and down, and swipes it sideways', async () => {
  await member('Cleo', { bio: 'A long story. '.repeat(30) });
  const viewer = await member('Viewer');
  const page = await open(viewer, { hasTouch: true, isMobile: true });
  await dealtName(page, 1);
  const nameTop = async () => (await control(page, /^Cleo/, 'heading').boundingBox()).y;

  const before = await nameTop();
  await stroke(page, 200, 500, 15, -250);
  await eventually(async () => (await nameTop()) < before - 150, true);
  await stroke(page, 60, 400, 260, 10);
  await eventually(() => namesIn(viewer, '/passes?mode=dating'), ['Cleo']);
});

test('a double tap decides one card, also with reduced motion', async () => {
  await crowd(3);
  const viewer = await member('Viewer');
  const page = await open(viewer, { reducedMotion: 'reduce' });
  const first = await dealtName(page, 1);
  // Timed in the page, whose timers keep their order however slow the machine is.
  await control(page, 'Pass').evaluate(async (button) => {
    const secondHalf = new Promise((resolve) => setTimeout(resolve, 400));
    button.click();
    await secondHalf;
    button.click();
  });
  await dealtName(page, 2);
  await control(page, 'Pass').click({ trial: true });
  assert.deepEqual(await namesIn(viewer, '/passes?mode=dating'), [first]);
});

test('offline, the cached card can be liked and the like cancelled, and it goes when the connection returns', async () => {
  const cleo = await member('Cleo');
  const page = await open(await member('Viewer'));
  await dealtName(page, 1);
  await page.context().setOffline(true);
  await see(page, "You're offline");
  await tap(page, 'Like');
  await see(page, 'Your like for Cleo is waiting to be sent.');
  await checkScreen(page, 'deck-offline');
  await tap(page, 'Cancel');
  assert.equal(await dealtName(page, 1), 'Cleo');
  await tap(page, 'Like');
  await see(page, 'Waiting for the server');
  await page.context().setOffline(false);
  await see(page, 'No one new right now');
  assert.deepEqual(await namesIn(cleo, '/likes?mode=dating'), ['Viewer']);
});
