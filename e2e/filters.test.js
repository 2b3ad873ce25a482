import assert from 'node:assert/strict';
import { test } from 'node:test';
import { APP_NAME } from '@left-leaning-dating/rules';
import { ok } from '../backend/test/support/client.js';
import { control, fill, see, tap } from './support/controls.js';
import { dealtName, FAR_FROM_MIDNIGHT, RIGHT, topCard } from './support/deck.js';
import { checkScreen, drag, eventually, startStage } from './support/index.js';
import { crowdOf, membersPerTest } from './support/members.js';

const { world, open } = await startStage(FAR_FROM_MIDNIGHT);
const member = membersPerTest(world);
const crowd = crowdOf(member);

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
  await fill(page, 'Find a state', 'verm');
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

test('a position leaves the device rounded, and is erased only when that device takes its permission away', async () => {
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

  const other = await open(viewer, { permissions: [] });
  await tap(other, 'Filters');
  await tap(other, 'Update my location');
  await tap(other, 'Allow location');
  await see(other, 'the one you saved earlier stays');
  assert.deepEqual(await saved(), [5, 35, 35, 45.52]);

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
  await control(page, 'Turn on friendship').waitFor();
  await checkScreen(page, 'deck-mode-off');
  await tap(page, 'Turn on friendship');
  await dealtName(page, 1);
  await topCard(page).getByText('Close friends').waitFor();
  await tap(page, 'Filters');
  await see(page, 'Show me');
  await checkScreen(page, 'filters-friendship');
});

test('Back during a slow save waits for it, and a failure keeps the form and saves no part of it', async () => {
  const viewer = await member('Viewer');
  const page = await open(viewer);
  await tap(page, 'Filters');
  await tap(page, 'Women', 'checkbox');
  await tap(page, '1 a day', 'radio');
  const held = new Promise((resolve) => page.route('**/filters?*', resolve, { times: 1 }));
  await tap(page, 'Save');
  await tap(page, 'Back');
  const error = { code: 'internal', message: 'Something went wrong on our side. Try again.' };
  await (await held).fulfill({ status: 500, json: { error } });
  await see(page, error.message);
  const saved = async () => [
    (await ok(viewer.get('/filters?mode=dating'))).genders,
    (await ok(viewer.get('/account'))).profile.dailyLimit,
  ];
  assert.deepEqual(await saved(), [[], 5]);

  // With a request of its own, the limit could fail after the filters were saved.
  await page.route('**/profile', (route) => route.abort());
  await tap(page, 'Save');
  await eventually(saved, [['woman'], 1]);
  await control(page, 'Undo passes').waitFor();
});

test("the browser's Back button goes back a screen, asks about edits, and shows nothing in the address", async () => {
  const page = await open(await member('Viewer'));
  const back = () => page.evaluate(() => history.back());
  await tap(page, 'Filters');
  await tap(page, 'Women', 'checkbox');
  await tap(page, 'Turn on location');
  await see(page, 'Meet people nearby?');
  assert.deepEqual([page.url(), await page.title()], [`${world.url}/`, APP_NAME]);
  await back();
  await control(page, 'Save').waitFor();
  await back();
  await tap(page, 'Keep editing');
  await back();
  await tap(page, 'Discard');
  await control(page, 'Undo passes').waitFor();
  await page.evaluate(() => void setTimeout(() => history.back()));
  await eventually(() => page.url(), 'about:blank');
});
