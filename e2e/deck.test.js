import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '@left-leaning-dating/rules';
import { ok } from '../backend/test/support/client.js';
import { control, see, tap } from './support/controls.js';
import {
  dealtName,
  FAR_FROM_MIDNIGHT,
  LEFT,
  RIGHT,
  stampOpacity,
  topCard,
} from './support/deck.js';
import { checkScreen, drag, eventually, hear, startStage } from './support/index.js';
import { crowdOf, LONG_NAME, membersPerTest, UNBROKEN_NAME } from './support/members.js';

const { world, open } = await startStage(FAR_FROM_MIDNIGHT);
const member = membersPerTest(world);
const crowd = crowdOf(member);

test('Acceptance check 3: with a limit of 3 and 10 candidates, "come back tomorrow" follows the third card', async () => {
  await crowd(10);
  const page = await open(await member('Viewer'));
  await dealtName(page, 1);
  await see(page, 'Swipe left to like');
  await checkScreen(page, 'deck');
  await tap(page, 'Filters');
  await tap(page, '3 a day', 'radio');
  await tap(page, 'Save');

  const names = new Set();
  for (const number of [1, 2, 3]) {
    names.add(await dealtName(page, number));
    await drag(topCard(page), number === 2 ? LEFT : RIGHT);
  }
  await see(page, 'Come back tomorrow');
  assert.equal(names.size, 3);
  await checkScreen(page, 'deck-limit');
});

test('the deck wakes by itself at midnight', async () => {
  await crowd(2);
  const prepare = (page) => page.clock.install({ time: world.clock.now() });
  const page = await open(await member('Viewer', { dailyLimit: 1 }), { prepare });
  const first = await dealtName(page, 1);
  await tap(page, 'Pass');
  await see(page, 'Come back tomorrow');
  world.clock.advance(DAY);
  await page.clock.fastForward(DAY);
  await topCard(page).waitFor();
  assert.notEqual(await dealtName(page, 1), first);
});

test('Acceptance check 4: B swipes left on A, who liked B; B sees the match and its consent notice, and A gets a push', async () => {
  const [a, b] = [await member(LONG_NAME), await member('Bea')];
  await world.like(a, b);
  const phoneOfA = await a.socket();
  const page = await open(b);
  assert.equal(await dealtName(page, 1), LONG_NAME);
  await checkScreen(page, 'deck-long-name');
  await drag(topCard(page), LEFT);

  await see(page, "Let's go");
  await see(page, 'A like is not consent');
  assert.equal((await phoneOfA.next(({ payload }) => payload?.matchId)).payload.kind, 'match');
  await checkScreen(page, 'match');
  await tap(page, 'Later');
  await see(page, 'Your deck is paused');
  await checkScreen(page, 'deck-paused');
  await tap(page, `Say hello to ${LONG_NAME}`);
  await control(page, 'Message', 'textbox').waitFor();
  await phoneOfA.close();
});

test('Acceptance check 6: a pass by a swipe to the right is undone, and the person is dealt again', async () => {
  await member('Cleo');
  const page = await open(await member('Viewer'));
  assert.equal(await dealtName(page, 1), 'Cleo');
  await drag(topCard(page), RIGHT, {
    whileHeld: () => eventually(() => stampOpacity(page, 'pass'), '1'),
  });
  await see(page, 'No one new right now');
  await tap(page, 'Undo passes');
  await control(page, 'Undo pass on Cleo').waitFor();
  await checkScreen(page, 'passes');
  await tap(page, 'Undo pass on Cleo');
  await see(page, 'No passes to undo');
  await checkScreen(page, 'passes-empty');
  await tap(page, 'Back to the deck');
  assert.equal(await dealtName(page, 2), 'Cleo');
});

test('a passed card and a reported, blocked card stay gone after a restart', async () => {
  for (const digit of '1234') await member(LONG_NAME.slice(0, -1) + digit);
  const staff = await member('Mona', { photo: false });
  await world.promote(staff);
  const page = await open(await member('Viewer', { dailyLimit: 3 }));
  const first = await dealtName(page, 1);
  await tap(page, 'Pass');
  const second = await dealtName(page, 2);
  await tap(page, `Report or block ${second}`);
  await control(page, `Block ${second}`).waitFor();
  await checkScreen(page, 'safety-menu');
  await tap(page, `Report ${second}`);
  await tap(page, 'Send report');
  await see(page, 'Choose a reason.');
  await checkScreen(page, 'safety-report');
  await tap(page, 'Fake profile or scam', 'radio');
  await tap(page, 'Send report');
  await see(page, 'Report sent');
  await checkScreen(page, 'safety-sent');
  await tap(page, `Block ${second}`);

  const third = await dealtName(page, 3);
  assert.equal(new Set([first, second, third]).size, 3);
  assert.equal((await ok(staff.get('/moderation/counts'))).report, 1);
  await world.restart();
  await page.reload();
  assert.equal(await dealtName(page, 3), third);
});

test('likes arrive live with a badge, and can be answered while the deck is paused', async () => {
  const viewer = await member('Viewer');
  await world.match(viewer, await member('Earlier'));
  const page = await open(viewer);
  await tap(page, 'Later');
  await see(page, 'Your deck is paused');
  for (const name of ['Cleo', UNBROKEN_NAME, 'Dev']) await world.like(await member(name), viewer);
  await control(page, 'Likes, 3 waiting', 'tab').waitFor();
  await tap(page, /^Likes/, 'tab');
  await control(page, 'Dev likes you').waitFor();
  assert.equal(await page.getByTestId('banner').count(), 0);
  await checkScreen(page, 'likes');

  await tap(page, `${UNBROKEN_NAME} likes you`);
  await topCard(page).waitFor();
  await checkScreen(page, 'person');
  await drag(topCard(page), RIGHT);
  await tap(page, 'Cleo likes you');
  await tap(page, 'Like');
  await see(page, 'You and Cleo like each other');
  await tap(page, 'Later');
  await control(page, 'Likes, 1 waiting', 'tab').waitFor();
});

test('a list that fails to load says so aloud, and loads on a second try', async () => {
  const error = { code: 'internal', message: 'Something went wrong on our side. Try again.' };
  const prepare = (page) =>
    page.route('**/likes?*', (route) => route.fulfill({ status: 500, json: { error } }));
  const page = await open(await member('Viewer'), { prepare });
  await tap(page, /^Likes/, 'tab');
  await see(page, "That didn't load");
  await hear(page, error.message);
  await checkScreen(page, 'likes-failed');
  await page.unroute('**/likes?*');
  await tap(page, 'Try again');
  await see(page, 'No likes waiting');
  await checkScreen(page, 'likes-empty');
});
