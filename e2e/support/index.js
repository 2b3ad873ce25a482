import assert from 'node:assert/strict';
import { after, afterEach } from 'node:test';
import { startWorld } from '../../backend/test/support/world.js';
import { launchChromium } from './chromium.js';
import { openPhone, problemsOf } from './phone.js';
import { listen } from './speech.js';

export { checkScreen } from './access.js';
export { drag } from './drag.js';
export { settle } from './phone.js';
export { hear } from './speech.js';

/**
 * One server and one browser for a test file; `options` are those of `startWorld`. Windows close
 * after each test, which fails if one logged a warning, asked another host for anything or
 * showed a faulty screen.
 */
export async function startStage(options = {}) {
  const [world, browser] = await Promise.all([startWorld(options), launchChromium()]);
  const pages = [];

  afterEach(async () => {
    const used = pages.splice(0);
    const problems = used.flatMap(problemsOf);
    await Promise.all(used.map((page) => page.context().close()));
    assert.deepEqual(problems, []);
  });

  after(async () => {
    await browser.close();
    await world.stop();
  });

  async function open(member, { prepare, ...phoneOptions } = {}) {
    const page = await openPhone(browser, world.url, member, {
      ...phoneOptions,
      prepare: (fresh) => Promise.all([listen(fresh), prepare?.(fresh)]),
    });
    pages.push(page);
    return page;
  }

  return { world, open };
}

/** Waits until `read()` gives `expected`: for what the server holds a moment after a tap. */
export async function eventually(read, expected) {
  const deadline = Date.now() + 15_000;
  for (;;) {
    const actual = await read();
    try {
      return assert.deepEqual(actual, expected);
    } catch (mismatch) {
      if (Date.now() > deadline) throw mismatch;
      await new Promise((resolve) => setTimeout(resolve, 50));
    }
  }
}

/** Reloads the app once it has written `text` to the device, which it does a moment after typing. */
export async function reloadOnceKept(page, text) {
  const kept = () => page.evaluate(() => Object.values(localStorage).join());
  await eventually(async () => (await kept()).includes(text), true);
  await page.reload();
}
