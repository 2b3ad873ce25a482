import { lendPhoneFont } from './fonts.js';
import { signedInStorage } from './session.js';

export const SIZES = { usual: { width: 390, height: 844 }, small: { width: 320, height: 568 } };

// The number is the browser's own setting for text, which the app follows as it does a phone's.
const VIEWS = [
  ['small', SIZES.small, 16],
  ['large', SIZES.small, 32],
  ['usual', SIZES.usual, 16],
];

// Chromium itself logs each refused or unreachable request. The app's handling of those is what
// the tests assert, so the line is no fault.
const BROWSER_NOISE = /^Failed to load resource|^WebSocket connection to .* failed/;

const problemsByContext = new WeakMap();

/** What has gone wrong in this window so far, and will fail its test. */
export const problemsOf = (page) => problemsByContext.get(page.context());

function watchForProblems(context, url) {
  const problems = [];
  problemsByContext.set(context, problems);
  const { host } = new URL(url);
  const checkHost = (address) => {
    if (/^(http|ws)/.test(address) && new URL(address).host !== host) {
      problems.push(`request to another host: ${address}`);
    }
  };
  context.on('request', (request) => checkHost(request.url()));
  context.on('page', (page) => page.on('websocket', (socket) => checkHost(socket.url())));
  context.on('weberror', (failure) => problems.push(`uncaught: ${failure.error().stack}`));
  context.on('console', (line) => {
    if (['warning', 'error'].includes(line.type()) && !BROWSER_NOISE.test(line.text())) {
      problems.push(`console ${line.type()}: ${line.text()}`);
    }
  });
}

/**
 * A phone-sized window with storage of its own, signed in when `member` is given. `prepare(page)`
 * runs before the first load. Other options go to Playwright's `newContext`.
 */
export async function openPhone(browser, url, member, { path = '/', prepare, ...options } = {}) {
  const localStorage = member ? signedInStorage(member) : [];
  const context = await browser.newContext({
    baseURL: url,
    viewport: SIZES.usual,
    locale: 'en-US',
    timezoneId: 'UTC',
    storageState: { cookies: [], origins: [{ origin: new URL(url).origin, localStorage }] },
    ...options,
  });
  context.setDefaultTimeout(Number(process.env.WAIT_MS ?? 20_000));
  watchForProblems(context, url);
  await lendPhoneFont(context);
  const page = await context.newPage();
  await prepare?.(page);
  await page.goto(path);
  return page;
}

/** Resolves once every picture has loaded and nothing has moved for two frames, or after 5 s. */
export const settle = (page) =>
  page.evaluate(async () => {
    const frame = () => new Promise((resolve) => requestAnimationFrame(resolve));
    const layout = () =>
      [...document.querySelectorAll('body [style]')].map((node) => node.style.cssText).join();
    const moving = (animation) =>
      animation.playState === 'running' && animation.effect.getComputedTiming().endTime < Infinity;
    const loading = (image) => !image.complete && image.checkVisibility();
    const deadline = performance.now() + 5000;
    await document.fonts.ready;
    await frame();
    while (performance.now() < deadline) {
      const before = layout();
      await frame();
      await frame();
      const busy = document.getAnimations().some(moving) || [...document.images].some(loading);
      if (!busy && before === layout()) return;
    }
  });

/** Runs `job(name)` on a small phone, on that with text at 200%, and last on the usual one. */
export async function atEachSize(page, job) {
  const session = await page.context().newCDPSession(page);
  for (const [name, viewport, standard] of VIEWS) {
    await Promise.all([
      page.setViewportSize(viewport),
      session.send('Page.setFontSizes', { fontSizes: { standard } }),
    ]);
    await settle(page);
    await job(name);
  }
}
