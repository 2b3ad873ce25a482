import assert from 'node:assert/strict';
import path from 'node:path';
import { after, afterEach } from 'node:test';
import { startWorld } from '../../backend/test/support/world.js';
import { assertAccessible } from './access.js';
import { launchChromium } from './chromium.js';
import { atEachSize, openPhone } from './phone.js';

export { assertAccessible };
export { drag } from './drag.js';
export { SIZES, settle } from './phone.js';

const { SHOTS_DIR } = process.env;

/**
 * One server and one browser for a test file; `options` are those of `startWorld`. Windows close
 * after each test, which fails if one logged a warning or asked another host for anything.
 */
export async function startStage(options = {}) {
  const [world, browser] = await Promise.all([startWorld(options), launchChromium()]);
  const phones = [];

  afterEach(async () => {
    const used = phones.splice(0);
    const problems = used.flatMap((phone) => phone.problems);
    await Promise.all(used.map(({ page }) => page.context().close()));
    assert.deepEqual(problems, []);
  });

  after(async () => {
    await browser.close();
    await world.stop();
  });

  async function open(member, phoneOptions) {
    const phone = await openPhone(browser, world.url, member, phoneOptions);
    phones.push(phone);
    return phone.page;
  }

  return { world, open };
}

/** With SHOTS_DIR set, saves the screen there at both phone sizes. */
export async function shoot(page, name) {
  if (!SHOTS_DIR) return;
  await atEachSize(page, (size) =>
    page.screenshot({ path: path.join(SHOTS_DIR, `${name}-${size}.png`) }),
  );
}

export async function checkScreen(page, name) {
  await shoot(page, name);
  await assertAccessible(page);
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
