import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE } from '@left-leaning-dating/rules';
import { ok } from './support/client.js';
import { changeEmail } from './support/emailChange.js';
import { mailsTo, pass, tomorrowAt, UNPACED, unseen } from './support/notifications.js';
import { onBothEngines } from './support/world.js';

const options = { now: '2027-03-01T09:00Z', frozen: true, limits: UNPACED };

onBothEngines('mail whose occasion has passed', options, (world) => {
  /** A member who has been mailed about a like, and has not looked. */
  async function mailedMember() {
    await tomorrowAt(world, 9);
    const [member, liker] = await world.members(2);
    await world.like(liker, member);
    await pass(world, 15 * MINUTE);
    assert.equal(mailsTo(world, member).length, 1);
    return member;
  }

  /** Gives a way to take the like back. */
  async function anotherLike(member) {
    const liker = await world.member();
    const { id } = await world.like(liker, member);
    await pass(world, HOUR);
    return () => ok(liker.post(`/swipes/${id}/withdraw`));
  }

  test('a like that is withdrawn before its turn does not repeat an older one', async () => {
    const member = await mailedMember();
    const told = await unseen(member);
    const withdraw = await anotherLike(member);
    await withdraw();
    await tomorrowAt(world, 10);
    await pass(world, 15 * MINUTE);
    assert.deepEqual([await unseen(member), mailsTo(world, member).length], [told, 1]);
  });

  test('nor does one that is withdrawn between its turn and its mail', async () => {
    const member = await mailedMember();
    const withdraw = await anotherLike(member);
    await tomorrowAt(world, 10);
    await withdraw();
    await pass(world, 15 * MINUTE);
    assert.equal(mailsTo(world, member).length, 1);
  });

  test('a like that stays is still told of, though a later one is withdrawn', async () => {
    const member = await mailedMember();
    await anotherLike(member);
    const withdraw = await anotherLike(member);
    await withdraw();
    await tomorrowAt(world, 10);
    await pass(world, 15 * MINUTE);
    assert.equal(mailsTo(world, member).length, 2);
  });

  test('the unsubscribe link of an address that was left stops working', async () => {
    const unsubscribe = async (member) =>
      (await fetch(mailsTo(world, member)[0].unsubscribeUrl, { method: 'POST' })).status;
    const member = await mailedMember();
    const moved = await changeEmail(world, member, `moved.${member.email}`);
    assert.equal(await unsubscribe(member), 404);

    await world.match(await world.member(), moved, 'friendship');
    await pass(world, 15 * MINUTE);
    assert.equal(await unsubscribe(moved), 200);
  });
});
