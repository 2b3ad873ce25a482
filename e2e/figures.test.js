import { test } from 'node:test';
import { dayNumber, mondayOf } from '@left-leaning-dating/rules';
import { ok } from '../backend/test/support/client.js';
import { see, tap } from './support/controls.js';
import { checkScreen, startStage } from './support/index.js';

const { world, open } = await startStage();

test("a moderator reads the community's figures", async () => {
  const [moderator, ...members] = await world.members(7);
  await world.promote(moderator);
  await world.match(members[0], members[1]);
  for (const member of members.slice(2)) {
    await ok(member.put('/filters?mode=dating', { ageMin: 98 }));
    await ok(member.get('/deck?mode=dating'));
  }
  const monday = mondayOf(dayNumber(world.clock.now()));
  const earlier = [38, 120, 12_400].map((members, at) => ({
    monday: monday - 7 * (at + 1),
    members,
  }));
  await world.ctx.db.insert('presentWeeks', earlier);

  const page = await open(moderator);
  await tap(page, /^You/, 'tab');
  await tap(page, 'Community figures');
  await see(page, 'No case is waiting.');
  await see(page, 'This week: fewer than 5');
  await checkScreen(page, 'figures');
});
