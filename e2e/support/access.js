import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { layoutFaults } from './layout.js';
import { atEachSize, problemsOf, settle } from './phone.js';

const { SHOTS_DIR } = process.env;

// What lies behind a dialog cannot be reached, and is checked without it.
const DIALOG = '[aria-modal=true]';
const LOOKS = 3;
const STANDARDS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa', 'best-practice'];

async function axeFaults(page, choose) {
  // Legacy mode skips the second window that axe opens for frames, and the app has none.
  const axe = choose(new AxeBuilder({ page })).setLegacyMode();
  if (await page.locator(DIALOG).count()) axe.include(DIALOG);
  return (await axe.analyze()).violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
  );
}

const everything = (axe) => axe.withTags(STANDARDS);
const contrast = (axe) => axe.withRules(['color-contrast', 'link-in-text-block']);

/** A screen can be caught in the middle of a change, or under a passing banner, so only what is still there later counts. */
async function lastingFaults(page, rules) {
  for (let look = 1; ; look += 1) {
    const faults = await page.evaluate(layoutFaults, DIALOG);
    if (rules) faults.push(...(await axeFaults(page, rules)));
    if (faults.length === 0 || look === LOOKS) return faults;
    await page.getByTestId('banner').waitFor({ state: 'detached' });
    await settle(page);
  }
}

/**
 * Fails the test, at its end, on an axe violation or on a fault of layout at any of the sizes.
 * The small phone wears the other theme, and axe checks its contrast. With SHOTS_DIR set, it saves a
 * picture of each there.
 */
export async function checkScreen(page, name) {
  const dark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  const wear = (isDark) => page.emulateMedia({ colorScheme: isDark ? 'dark' : 'light' });
  await wear(!dark);
  await atEachSize(page, async (size) => {
    if (SHOTS_DIR) await page.screenshot({ path: path.join(SHOTS_DIR, `${name}-${size}.png`) });
    const faults = await lastingFaults(page, { small: contrast, usual: everything }[size]);
    problemsOf(page).push(...faults.map((fault) => `${name}, ${size}: ${fault}`));
    if (size === 'small') await wear(dark);
  });
}
