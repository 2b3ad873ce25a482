import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bubble, matched, openConversation, say } from './support/chat.js';
import { control, tap } from './support/controls.js';
import { eventually, settle, startStage } from './support/index.js';

const { world, open } = await startStage({ limits: { messagesAMinute: 1000 } });

const lines = (from, to) => Array.from({ length: to - from }, (_, n) => `Line ${from + n}`);

async function openHistory(count) {
  const [ana, ben] = await Promise.all([world.member(), world.member({ displayName: 'Ben' })]);
  const target = await matched(world, ana, ben);
  await say(ben, target, ...lines(0, count));
  const page = await open(ana);
  await openConversation(page, 'Ben');
  const history = {
    page,
    receive: (...texts) => say(ben, target, ...texts),
    heightOf: async (n) => Math.round((await bubble(page, `Line ${n}.`).boundingBox()).y),
    drawn: async () => (await bubble(page).allInnerTexts()).map((it) => it.split('\n')[0]),
    inView: (n) => eventually(async () => (await history.heightOf(n)) < 800, true),
    /**
     * Scrolls to an edge and gives the height of line `n` before the app has answered. A jump is one
     * scroll event, where a finger makes many, so all but the first also press the edge's button.
     */
    reach: (edge, n, press = true) =>
      bubble(page, `Line ${n}.`).evaluate(
        (row, [edge, press]) => {
          const list = row.closest('[role=region]');
          list.scrollTop = edge === 'earlier' ? 0 : list.scrollHeight;
          const height = Math.round(row.getBoundingClientRect().y);
          if (press) list.querySelector(`[aria-label="Show ${edge} messages"]`).click();
          return height;
        },
        [edge, press],
      ),
  };
  await history.inView(count - 1);
  await settle(page);
  return history;
}

test('a long history is drawn 150 at a time, and the place holds as pages come and go', async () => {
  const { page, receive, heightOf, drawn, inView, reach } = await openHistory(250);
  for (const first of [200, 150, 100, 50]) {
    const place = await reach('earlier', first + 1, first < 200);
    await eventually(drawn, lines(first - 50, Math.min(250, first + 100)));
    await eventually(() => heightOf(first + 1), place);
    await page.locator('[role=region] [aria-busy=true]').waitFor({ state: 'detached' });
  }

  const place = await reach('later', 149);
  await eventually(drawn, lines(50, 200));
  await eventually(() => heightOf(149), place);
  await reach('later', 199);
  await eventually(drawn, lines(100, 250));
  const before = await heightOf(199);
  await receive('Line 250');
  await control(page, 'Show later messages').waitFor();
  await settle(page);
  assert.equal(await heightOf(199), before);

  await tap(page, '1 new message');
  await inView(250);
  // More than React allows renders in a row that each cause another.
  await receive(...lines(251, 310));
  await eventually(drawn, lines(250, 310));
  await inView(309);
});
