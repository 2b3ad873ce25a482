// Deleting, joining again and changing email, in any order, shed nothing.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '@left-leaning-dating/rules';
import { hashEmail } from '../app/services/common/hashes.js';
import { ok } from './support/client.js';
import { changeEmail } from './support/emailChange.js';
import { swipeOn } from './support/members.js';
import { dealtTo, neighbours } from './support/sight.js';
import { moderatorIn, reportCard } from './support/staff.js';
import { tablesHolding } from './support/tables.js';
import { onBothEngines } from './support/world.js';

const leave = (member) => ok(member.delete('/account', { confirm: 'DELETE' }));
const deckOf = (member) => ok(member.get('/deck?mode=dating'));

onBothEngines('former mailboxes', { now: '2027-03-01T12:00Z' }, (world) => {
  const move = (member) => changeEmail(world, member, `moved.${member.email}`);

  async function rejoin(member, join = world.member) {
    await leave(member);
    return join({ email: member.email });
  }

  test('a block follows the person through deletions and changes of email, until it is lifted', async () => {
    const join = neighbours(world);
    const [blocker, pest] = [await join(), await join()];
    await ok(blocker.post('/blocks', { userId: pest.id }));
    const moved = await move(await move(await rejoin(pest, join)));
    await leave(moved);
    for (let month = 0; month < 4; month++) {
      world.clock.advance(25 * DAY);
      await ok(blocker.get('/account'));
    }
    await world.runJobs();

    const again = await join({ email: moved.email });
    assert.deepEqual([await dealtTo(again), await dealtTo(blocker)], [[], []]);
    await ok(blocker.delete(`/blocks/${pest.id}`));
    assert.deepEqual(await dealtTo(again), [blocker.id, blocker.id]);
  });

  test('so does a block of their other account, whose export does not tell of the move', async () => {
    const join = neighbours(world);
    const [blocker, pest] = [await join(), await join({ email: 'twin@example.org' })];
    await ok(blocker.post('/blocks', { userId: pest.id }));
    await rejoin(await move(await join({ email: 'twin+2@example.org' })), join);
    assert.deepEqual(await dealtTo(blocker), []);
    assert.deepEqual((await ok(pest.get('/account/export'))).records.formerMailboxes, []);
  });

  test('a late ban reaches the account that they have by then, also as it moves', async () => {
    const staff = await moderatorIn(world);
    const pest = await world.member();
    await reportCard(staff, pest);
    const latest = await rejoin(await move(await rejoin(pest)));
    const [suspension] = await Promise.all([
      staff.ruleOn(pest, { action: 'suspend' }),
      move(latest).catch(() => 'The suspension came first.'),
    ]);
    const status = async () => (await ok(latest.get('/account'))).status;
    assert.equal(await status(), 'suspended');
    await ok(staff.reverse(suspension.id));
    assert.equal(await status(), 'active');
  });

  test("the day's count of cards stays, at the old mailbox and the new", async () => {
    const join = neighbours(world);
    const [member] = [await join(), await join(), await join()];
    for (let cards = 0; cards < 2; cards++)
      await ok(swipeOn(member, (await deckOf(member)).card.id, 'pass'));
    const twin = await join({ email: member.email.replace('@', '+2@') });
    await deckOf(twin);

    await leave(await move(member));
    await leave(twin);
    const back = await world.member({ email: member.email, photo: false });
    assert.equal((await deckOf(back)).shown, 2);
    await changeEmail(world, back, 'elsewhere@example.org');
    assert.equal((await deckOf(back)).shown, 2);
  });

  test('with nothing against them, a move keeps no deleted account known for longer', async () => {
    const first = await world.member();
    const second = await rejoin(first);
    world.clock.advance(80 * DAY);
    const { email } = await move(second);
    world.clock.advance(10 * DAY);
    await world.runJobs();
    assert.deepEqual(await tablesHolding(world.ctx, hashEmail(world.ctx, email)), ['users']);
  });
});
