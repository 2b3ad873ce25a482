import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '@left-leaning-dating/rules';
import { ok } from '../backend/test/support/client.js';
import { control, see, tap } from './support/controls.js';
import { dealtName, topCard } from './support/deck.js';
import { stroke } from './support/drag.js';
import { checkScreen, drag, eventually, settle, startStage } from './support/index.js';
import { LONG_NAME, membersPerTest, UNBROKEN_NAME } from './support/members.js';

const { world, open } = await startStage();
const member = membersPerTest(world);

const LEFT = -0.8;
const RIGHT = 0.8;

const crowd = (count, wishes) =>
  Promise.all(Array.from({ length: count }, (_, index) => member(`Person ${index}`, wishes)));
const namesIn = async (who, path) =>
  (await ok(who.get(path))).items.map((item) => (item.person ?? item).displayName);
const opacityOf = (page, action) =>
  page.getByTestId(`stamp-${action}`).evaluate((node) => getComputedStyle(node).opacity);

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
  assert.equal((await phoneOfA.next('push')).payload.kind, 'match');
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
    whileHeld: () => eventually(() => opacityOf(page, 'pass'), '1'),
  });
  await see(page, 'No one new right now');
  await tap(page, 'Undo passes');
  await control(page, 'Undo pass on Cleo').waitFor();
  await checkScreen(page, 'passes');
  await tap(page, 'Undo pass on Cleo');
  await tap(page, 'Back to the deck');
  assert.equal(await dealtName(page, 2), 'Cleo');
});

test('Acceptance check 7: with one state chosen, no card comes from another', async () => {
  await crowd(4, { state: 'OR' });
  await Promise.all(['Vera', 'Vic'].map((name) => member(name, { state: 'VT' })));
  const viewer = await member('Viewer');
  // Someone who already likes the viewer is dealt first, so the first card is surely withdrawn.
  await world.like(await member('Olive', { state: 'OR' }), viewer);
  const page = await open(viewer);
  assert.equal(await dealtName(page, 1), 'Olive');
  await tap(page, 'Filters');
  await tap(page, 'States, Any');
  await page.getByLabel('Find a state').fill('verm');
  await tap(page, 'Vermont', 'checkbox');
  await checkScreen(page, 'filters-states');
  await tap(page, 'Done');
  await tap(page, 'Save');

  for (const number of [2, 3]) {
    assert.match(await dealtName(page, number), /^V/);
    await topCard(page).getByText('Vermont').waitFor();
    await drag(topCard(page), RIGHT);
  }
  await see(page, 'No one new right now');
});

test('Acceptance check 8: with location denied, the distance filter is off and no coordinates are stored', async () => {
  const viewer = await member('Viewer');
  const page = await open(viewer, { permissions: [] });
  await tap(page, 'Filters');
  await tap(page, 'Turn on location');
  await tap(page, 'Allow location');
  await see(page, 'Location is blocked for this app');
  await checkScreen(page, 'location');
  await tap(page, 'Not now');
  assert.ok(await control(page, 'Greatest distance', 'slider').isDisabled());
  await checkScreen(page, 'filters');
  const { geoLat, geoLng } = (await ok(viewer.get('/account'))).profile;
  assert.deepEqual([geoLat, geoLng], [null, null]);
});

test('a position leaves the device rounded, and is erased when its permission is taken away', async () => {
  const viewer = await member('Viewer');
  const geolocation = { latitude: 45.523064, longitude: -122.676483 };
  const page = await open(viewer, { permissions: ['geolocation'], geolocation });
  await tap(page, 'Filters');
  await tap(page, 'Turn on location');
  const [sent] = await Promise.all([
    page.waitForRequest('**/location'),
    tap(page, 'Allow location'),
  ]);
  assert.deepEqual(sent.postDataJSON(), { lat: 45.52, lng: -122.68 });
  await control(page, 'Greatest distance', 'slider').press('Home');
  await control(page, 'Youngest age', 'slider').fill('40');
  await control(page, 'Oldest age', 'slider').fill('35');
  await tap(page, 'Save');
  const saved = async () => {
    const { distanceKm, ageMin, ageMax } = await ok(viewer.get('/filters?mode=dating'));
    return [distanceKm, ageMin, ageMax, (await ok(viewer.get('/account'))).profile.geoLat];
  };
  await eventually(saved, [5, 35, 35, 45.52]);

  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
  await page.reload();
  await eventually(saved, [null, 35, 35, null]);
});

test('when every filter excludes the viewer, the deck is empty, leads to Filters and spends nothing', async () => {
  for (const other of await crowd(10)) await ok(other.put('/filters?mode=dating', { ageMin: 60 }));
  const viewer = await member('Viewer', { modes: { dating: true, friendship: false } });
  const page = await open(viewer);
  await see(page, 'No one new right now');
  await checkScreen(page, 'deck-empty');
  await tap(page, 'Change filters');
  await see(page, 'Dating filters');
  assert.equal((await ok(viewer.get('/deck?mode=dating'))).shown, 0);

  await tap(page, 'Back');
  await tap(page, 'Friendship', 'tab');
  await tap(page, 'Turn on friendship');
  await dealtName(page, 1);
  await topCard(page).getByText('Close friends').waitFor();
});

test('a passed card and a reported, blocked card stay gone after a restart', async () => {
  await crowd(4);
  const staff = await member('Staff', { photo: false });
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

test('a drag of a third shows LIKE and springs back; only a full drag sends anything', async () => {
  const cleo = await member('Cleo');
  await world.addPhoto(cleo);
  const page = await open(await member('Viewer'));
  const swipes = [];
  page.on('request', (it) => it.url().endsWith('/swipes') && swipes.push(it.postDataJSON().action));
  const whileHeld = async () => {
    await eventually(() => opacityOf(page, 'like'), '1');
    assert.equal(await opacityOf(page, 'pass'), '0');
  };

  await drag(topCard(page), -1 / 3, { whileHeld });
  await settle(page);
  assert.equal(await opacityOf(page, 'like'), '0');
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
  const { x, y } = await control(page, 'Pass').boundingBox();
  await page.mouse.dblclick(x + 40, y + 20, { delay: 60 });
  await dealtName(page, 2);
  await control(page, 'Pass').click({ trial: true });
  assert.deepEqual(await namesIn(viewer, '/passes?mode=dating'), [first]);
});

test('offline, the cached card can be liked, and the like goes when the connection returns', async () => {
  const cleo = await member('Cleo');
  const page = await open(await member('Viewer'));
  await dealtName(page, 1);
  await page.context().setOffline(true);
  await see(page, "You're offline");
  await tap(page, 'Like');
  await control(page, 'Not sent, retry').waitFor();
  await checkScreen(page, 'deck-offline');
  await page.context().setOffline(false);
  await see(page, 'No one new right now');
  assert.deepEqual(await namesIn(cleo, '/likes?mode=dating'), ['Viewer']);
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
  await checkScreen(page, 'likes');

  await tap(page, 'Dev likes you');
  await topCard(page).waitFor();
  await checkScreen(page, 'person');
  await drag(topCard(page), RIGHT);
  await tap(page, 'Cleo likes you');
  await tap(page, 'Like');
  await see(page, 'You and Cleo like each other');
  await tap(page, 'Later');
  await control(page, 'Likes, 1 waiting', 'tab').waitFor();
});
