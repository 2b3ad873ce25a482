import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dayNumber, mondayOf } from '@left-leaning-dating/rules';
import { translatorFor } from '../backend/app/languages.js';
import { ok } from '../backend/test/support/client.js';
import { see, tap } from './support/controls.js';
import { checkScreen, startStage } from './support/index.js';

const { world, open } = await startStage();
// Its "12 mil" is harder to fit over a column than "12K".
const t = translatorFor('pt-BR');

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

  const page = await open(moderator, { locale: 'pt-BR' });
  await tap(page, /^Você/, 'tab');
  await tap(page, t('health.title'));
  await see(page, t('health.queue.none'));
  await see(page, 'Esta semana: menos de 5');

  // The week's seven newcomers fill their own chart, however many were present in another week.
  const [present, joined] = await Promise.all(
    [0, 1].map((at) =>
      page
        .getByRole('img', { name: /^semana de/ })
        .nth(at)
        .boundingBox(),
    ),
  );
  assert.equal(joined.height, present.height);
  await checkScreen(page, 'figures');
});
