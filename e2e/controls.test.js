// What the common controls promise on every screen, tried on one.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { control, see, tap } from './support/controls.js';
import { FAR_FROM_MIDNIGHT } from './support/deck.js';
import { settle, startStage } from './support/index.js';

const { world, open } = await startStage(FAR_FROM_MIDNIGHT);

/** Holds the next save of the filters. The returned function lets it through, or fails it. */
async function holdSave(page) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route('**/filters?*', async (route) => {
    if (route.request().method() === 'GET') return route.fallback();
    return (await released) ? route.continue() : route.abort();
  });
  return release;
}

test('a pile of combining marks stays inside its own line', async () => {
  const page = await open();
  const line = page.getByText('Chat only when you both say yes');
  await line.waitFor();
  await settle(page);
  const { x, y, width } = await line.boundingBox();
  const above = () => page.screenshot({ clip: { x, y: y - 61, width, height: 60 } });
  const before = await above();
  await line.evaluate((node) => (node.textContent = `Zo${'\u0301'.repeat(36)}e`));
  assert.ok(before.equals(await above()));
});

test('Back during a slow save waits for it; a late failure leaves the hint in sight, and a late success the next screen', async () => {
  const [viewer] = await world.members(2, { gender: 'man' });
  const page = await open(viewer);
  async function saveAndGoBack(choice) {
    const release = await holdSave(page);
    await tap(page, choice, 'checkbox');
    await tap(page, 'Save');
    await tap(page, 'Back');
    await see(page, 'Still saving');
    return release;
  }
  const onDeck = () => control(page, 'Filters').waitFor();

  await tap(page, 'Filters');
  (await saveAndGoBack('Men'))(false);
  await page.getByText('Still saving').waitFor({ state: 'detached' });
  await see(page, "We can't reach the server");
  (await saveAndGoBack('Women'))(true);
  await onDeck();

  await tap(page, 'Filters');
  const release = await saveAndGoBack('Nonbinary people');
  await tap(page, 'Leave without waiting');
  await onDeck();
  release(false);
  // The deck's first card has its hint, which the toast must leave in sight.
  await page.waitForFunction(() => {
    const box = (words) =>
      [...document.querySelectorAll('#root [dir]')]
        .find((node) => node.textContent.startsWith(words))
        ?.getBoundingClientRect();
    return box('Your changes were not saved.')?.bottom < box('Swipe left to like')?.top;
  });

  await tap(page, 'Filters');
  const finish = await saveAndGoBack('Nonbinary people');
  await tap(page, 'Leave without waiting');
  await tap(page, 'Undo passes');
  await see(page, 'No passes to undo');
  await Promise.all([page.waitForResponse('**/filters?*'), finish(true)]);
  await settle(page);
  await tap(page, 'Back to the deck');
});
