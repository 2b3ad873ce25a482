import { settle } from './phone.js';

const STEPS = 12;

/**
 * Drags with the real mouse by `share` of the element's width: negative is left. The pointer rests
 * before it lets go, so the drag has no speed. `whileHeld` runs during that rest.
 */
export async function drag(locator, share, { whileHeld } = {}) {
  const page = locator.page();
  await locator.waitFor();
  await settle(page);
  const box = await locator.boundingBox();
  const x = box.x + box.width * (0.5 - share / 2);
  const y = box.y + box.height * 0.4;
  const end = x + box.width * share;
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(end, y, { steps: STEPS });
  for (let step = 0; step < STEPS; step += 1) await page.mouse.move(end, y + (step % 2));
  await whileHeld?.();
  await page.mouse.up();
}

/** Moves one finger from `x, y` by `dx, dy`, in a window opened with `hasTouch`. */
export async function stroke(page, x, y, dx, dy) {
  await settle(page);
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', { x, y });
  for (let step = 1; step <= STEPS; step += 1) {
    await touch('touchMove', { x: x + (dx * step) / STEPS, y: y + (dy * step) / STEPS });
  }
  await touch('touchEnd');
}
