import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '@left-leaning-dating/rules';
import { ok } from '../backend/test/support/client.js';
import { control, fill, see, tap } from './support/controls.js';
import { dealtName, FAR_FROM_MIDNIGHT, topCard } from './support/deck.js';
import { checkScreen, startStage } from './support/index.js';
import { membersPerTest } from './support/members.js';

const { world, open } = await startStage(FAR_FROM_MIDNIGHT);
const member = membersPerTest(world);

const SERVER_ERROR = { code: 'internal', message: 'Something went wrong on our side. Try again.' };
const fail = (route) => route.fulfill({ status: 500, json: { error: SERVER_ERROR } });

test('a returning member is told of their rest; one tap widens a filter, and a failure is not "no one"', async () => {
  const viewer = await member('Viewer');
  await ok(viewer.put('/filters?mode=dating', { ageMin: 50, states: ['OR'], heightMax: 190 }));
  world.clock.advance(31 * DAY);
  await member('Cleo');
  await member('Vera', { state: 'VT', birthDate: '1960-01-01' });
  const page = await open(viewer);
  await see(page, 'your profile rested');
  await control(page, 'Show every state').waitFor();
  await checkScreen(page, 'deck-widen');
  await tap(page, 'Got it');

  await page.route('**/deck?*', fail);
  await tap(page, 'Look again');
  await see(page, "That didn't load");
  await page.unroute('**/deck?*');
  await tap(page, 'Try again');
  await tap(page, 'Show any age');
  assert.equal(await dealtName(page, 1), 'Cleo');
  const { ageMin, states, heightMax } = await ok(viewer.get('/filters?mode=dating'));
  assert.deepEqual([ageMin, states, heightMax], [18, ['OR'], 190]);

  // The card that new filters exclude is off the table before the next answer comes.
  await tap(page, 'Filters');
  await tap(page, 'Men', 'checkbox');
  await page.route('**/deck?*', fail);
  await tap(page, 'Save');
  await see(page, "That didn't load");
  assert.equal(await topCard(page).count(), 0);
});

test('a match waits for the tabs, one at a time, and the pause says for how long', async () => {
  const viewer = await member('Viewer');
  const people = [await member('Ada'), await member('Bea'), await member('Cleo')];
  const prepare = (page) => page.clock.setFixedTime(world.clock.now() + 2 * DAY + HOUR);
  await world.match(viewer, people[0]);
  const page = await open(viewer, { prepare });
  await see(page, 'You and Ada like each other');
  await world.match(viewer, people[1]);
  await page.locator('[aria-label="Chats, 2 waiting"]').waitFor({ state: 'attached' });
  await see(page, 'You and Ada like each other');
  await page
    .getByRole('button', { name: /^Start with/ })
    .first()
    .click();
  const composer = control(page, 'Message', 'textbox');
  assert.notEqual(await composer.inputValue(), '');

  await fill(page, 'Message', 'Hel');
  await world.match(viewer, people[2]);
  await page.getByRole('button', { name: 'Dismiss' }).waitFor();
  await page.keyboard.type('lo');
  assert.equal(await composer.inputValue(), 'Hello');
  await tap(page, 'Back');
  await see(page, 'You and Cleo like each other');
  await control(page, 'Later').dblclick({ delay: 100 });
  await see(page, 'You and Bea like each other');
  await tap(page, 'Later');

  await see(page, 'Waiting for 2 days');
  await tap(page, 'Say farewell to Ada');
  await world.match(viewer, await member('Dev'));
  await checkScreen(page, 'deck-farewell');
  assert.equal(await control(page, 'Later').count(), 0);
  await tap(page, 'Send and close');
  await see(page, 'You and Dev like each other');
  const { items } = await ok(people[0].get('/matches'));
  assert.equal(items[0].lastMessage.kind, 'farewell');
});
