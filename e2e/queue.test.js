import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '@left-leaning-dating/rules';
import { ok } from '../backend/test/support/client.js';
import { moderatorIn, postInRoom, RAID_TEXT, reportCard } from '../backend/test/support/staff.js';
import { control, see, tap } from './support/controls.js';
import { checkScreen, eventually, startStage } from './support/index.js';

const { SHOTS_DIR } = process.env;

const { world, open } = await startStage();
const moderator = await moderatorIn(world);
const statusOf = async (member) => (await ok(member.get('/account'))).status;

test('a raid of 40 accounts and 400 posts is cleared in seven taps, sparing an honest member', async () => {
  await world.rewind(world.clock.now() - 60 * DAY);
  const honest = await world.member({ displayName: 'Hana' });
  world.clock.advance(60 * DAY);
  const raiders = [];
  for (let number = 0; number < 40; number += 1)
    raiders.push(await world.member({ displayName: `Raider ${number}`, photo: false }));
  await postInRoom(moderator, 'welcome');
  await postInRoom(honest, 'welcome', RAID_TEXT, 'Sorry, I only pasted that to warn you.');
  for (const [number, raider] of raiders.entries()) {
    const noise = Array.from({ length: 9 }, (_, at) => `Noise ${number} ${at}`);
    await postInRoom(raider, 'welcome', ...noise, RAID_TEXT);
  }

  const page = await open(moderator);
  let taps = 0;
  const count = (control) => ((taps += 1), control.click());
  await count(control(page, /^Rooms/, 'tab'));
  await count(control(page, /^Welcome/));
  await count(control(page, /Raider 39/).last());
  await control(page, 'Find everyone who posted this').waitFor();
  await checkScreen(page, 'on-the-spot');
  await count(control(page, 'Find everyone who posted this'));
  await see(page, 'Ticked: 41 of 41');
  const first = page.getByRole('checkbox').first();
  assert.match(await first.getAttribute('aria-label'), /^Hana, .*Joined 2 months ago/);
  await count(first);
  await checkScreen(page, 'group');
  await count(control(page, 'Suspend'));
  await see(page, 'Left out (1)');
  await checkScreen(page, 'group-confirm');
  await count(control(page, 'Yes, suspend (40)'));
  await see(page, '40 cases decided');
  assert.equal(taps, 7);

  await see(page, 'Sorry, I only pasted that');
  await page.getByText(/Noise/).first().waitFor({ state: 'detached' });
  assert.deepEqual([...new Set(await Promise.all(raiders.map(statusOf)))], ['suspended']);
  assert.equal(await statusOf(honest), 'active');

  await tap(page, 'Back');
  await tap(page, /^You/, 'tab');
  await tap(page, /^Moderation queue/);
  await tap(page, 'Decision log');
  await tap(page, 'Reverse: Suspended, Raider 38');
  await tap(page, 'Yes, lift suspension');
  await see(page, 'Suspension reversed');
  assert.deepEqual(await Promise.all(raiders.slice(37).map(statusOf)), [
    'suspended',
    'active',
    'suspended',
  ]);
  await moderator.ruleOn(honest, { action: 'dismiss' });
});

test('on a laptop the case stands beside the queue, and keys decide one after another', async () => {
  const colleague = await moderatorIn(world);
  const reported = [];
  for (const [displayName, bio] of [
    ['Ann', 'Ask me about my coin, and double your savings.'],
    ['Bo', 'I like trains, mostly the slow ones.'],
    ['Cy', 'Message me on the other app for something special.'],
  ]) {
    reported.push(await world.member({ displayName, bio }));
    await reportCard(colleague, reported.at(-1));
  }
  const [ann, bo, cy] = reported;
  await ok(colleague.put(`/moderation/cases/${(await colleague.caseAbout(cy)).id}/viewing`));

  const page = await open(moderator, { viewport: { width: 1280, height: 800 } });
  await tap(page, /^You/, 'tab');
  await tap(page, /^Moderation queue/);
  const caseOf = (name) => page.getByRole('heading', { name, exact: true });
  await caseOf('Ann').waitFor();
  const row = await control(page, /^Cy, .*has this open.*other app/).boundingBox();
  assert.ok((await caseOf('Ann').boundingBox()).x > row.x + row.width);
  if (SHOTS_DIR) await page.screenshot({ path: `${SHOTS_DIR}/queue-laptop.png` });

  await page.keyboard.press('j');
  await caseOf('Bo').waitFor();
  await page.keyboard.press('d');
  await control(page, 'Yes, dismiss').waitFor();
  await page.keyboard.press('Enter');
  await caseOf('Ann').waitFor();
  await page.keyboard.press('s');
  await control(page, 'Yes, suspend').waitFor();
  await page.keyboard.press('3');
  await see(page, "we don't allow advertising");
  await page.keyboard.press('Enter');
  await caseOf('Cy').waitFor();
  assert.match((await ok(ann.get('/account'))).suspension.note, /advertising/);
  assert.deepEqual([await statusOf(bo), await moderator.casesAbout(bo)], ['active', []]);

  await eventually(async () => (await colleague.caseAbout(cy)).openBy, [moderator.displayName]);
  await tap(page, 'Back');
  await eventually(async () => (await colleague.caseAbout(cy)).openBy, []);
});
