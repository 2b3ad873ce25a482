import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '@left-leaning-dating/rules';
import { hashEmail } from '../app/services/common/hashes.js';
import { ok, outcome } from './support/client.js';
import { dealEarlier } from './support/members.js';
import { dealtTo, hears, inRoom, neighbours } from './support/sight.js';
import { tablesHolding } from './support/tables.js';
import { onBothEngines } from './support/world.js';

const block = (member, other) => ok(member.post('/blocks', { userId: other.id }));
const blockedBy = async (member) => (await ok(member.get('/blocks'))).items;
const leave = (member) => ok(member.delete('/account', { confirm: 'DELETE' }));

onBothEngines('blocks', { limits: { blocks: 3 } }, (world) => {
  test('a block holds against the mailbox for as long as it is kept, and shows nothing of the new account', async () => {
    const join = neighbours(world);
    const [blocker, pest] = [await join(), await join({ email: 'pe.st@gmail.com' })];
    await block(blocker, pest);
    await leave(pest);
    for (let month = 0; month < 4; month++) {
      world.clock.advance(25 * DAY);
      await ok(blocker.get('/account'));
    }
    await world.runJobs();
    const before = await blockedBy(blocker);
    await inRoom(blocker);

    const again = await inRoom(await join({ email: 'pest+2@googlemail.com' }));
    assert.deepEqual([await dealtTo(again), await dealtTo(blocker)], [[], []]);
    assert.deepEqual([await hears(again, blocker), await hears(blocker, again)], [false, false]);
    assert.deepEqual(await blockedBy(blocker), before);
    assert.ok(!JSON.stringify(await ok(blocker.get('/account/export'))).includes(again.id));

    await ok(blocker.delete(`/blocks/${pest.id}`));
    assert.deepEqual(await dealtTo(again), [blocker.id, blocker.id]);
    assert.equal(await hears(blocker, again), true);
  });

  test('a deleted mailbox is forgotten once nobody blocks it', async () => {
    const [blocker, pest] = await world.members(2);
    await block(blocker, pest);
    await leave(pest);
    await ok(blocker.delete(`/blocks/${pest.id}`));
    world.clock.advance(90 * DAY);
    await world.runJobs();
    assert.deepEqual(await tablesHolding(world.ctx, hashEmail(world.ctx, pest.email)), []);
  });

  test('a second account at the mailbox is blocked too, also one opened at that instant', async () => {
    const join = neighbours(world);
    const [blocker, first] = [await join(), await join({ email: 'twin@example.org' })];
    const second = await join({ email: 'twin+2@example.org' });
    const matchId = await world.match(blocker, second);
    const [third] = await Promise.all([
      join({ email: 'twin+3@example.org' }),
      block(blocker, first),
    ]);
    assert.equal((await ok(second.get(`/matches/${matchId}`))).state, 'closed');
    assert.deepEqual(await dealtTo(blocker), []);
    assert.ok(!(await dealtTo(third)).includes(blocker.id));
  });

  test('blocking back shows the same whether the other blocked, renamed or deleted', async () => {
    for (const matched of [false, true]) {
      const lists = [];
      for (const vanish of [block, leave]) {
        const [other, curious] = await world.members(2);
        await (matched
          ? world.match(other, curious)
          : dealEarlier(world, curious, other, 'dating'));
        await vanish(other, curious);
        await block(curious, other);
        const list = await blockedBy(curious);
        await other.patch('/profile', { displayName: 'Renamed' });
        assert.deepEqual(await blockedBy(curious), list);
        await other.delete('/account', { confirm: 'DELETE' });
        assert.deepEqual(await blockedBy(curious), list);
        lists.push(list.map(({ id, blockedAt, ...shown }) => shown));
      }
      const displayName = matched ? 'Past match' : 'Someone you blocked';
      assert.deepEqual(lists, Array(2).fill([{ displayName, photoUrl: null }]));
    }
  });

  test('the list names only those whom the member could see, and never by a later name', async () => {
    const [member, dealt, partner, stranger, extra] = await world.members(5);
    await dealEarlier(world, member, dealt, 'friendship');
    await world.match(member, partner);
    for (const other of [dealt, partner, stranger, stranger]) {
      await block(member, other);
      world.clock.advance(5);
    }
    const names = async () => (await blockedBy(member)).map(({ displayName }) => displayName);
    assert.deepEqual(await names(), [
      'Someone you blocked',
      partner.displayName,
      dealt.displayName,
    ]);
    await ok(dealt.patch('/profile', { displayName: 'Later' }));
    assert.equal((await names()).at(-1), 'Someone you blocked');
    assert.equal(await outcome(member.post('/blocks', { userId: extra.id })), 'limit_reached');
  });
});
