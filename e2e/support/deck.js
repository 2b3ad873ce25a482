import { DAY } from '@left-leaning-dating/rules';
import { ok } from '../../backend/test/support/client.js';

/** For `startStage`: the server's clock starts at noon tomorrow, so no day ends during a test. */
export const FAR_FROM_MIDNIGHT = { now: new Date(Date.now() + DAY).setUTCHours(12, 0, 0, 0) };

/** Drags that decide a card, as shares of its width. */
export const LEFT = -0.8;
export const RIGHT = 0.8;

/** The card on top of the screen in view. */
export const topCard = (page) => page.getByTestId('card').filter({ visible: true }).last();

/** Waits for card `number` of the day, and gives the name on it. */
export async function dealtName(page, number) {
  await page.getByRole('img', { name: new RegExp(`^${number} of \\d profiles today`) }).waitFor();
  const title = await topCard(page).getByRole('heading', { level: 2 }).textContent();
  return title.replace(/, \d+$/, '');
}

export const stampOpacity = (page, action) =>
  page.getByTestId(`stamp-${action}`).evaluate((node) => getComputedStyle(node).opacity);

/** The names in one of a member's lists, as the server has it. */
export const namesIn = async (who, path) =>
  (await ok(who.get(path))).items.map((item) => (item.person ?? item).displayName);
