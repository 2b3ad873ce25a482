import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE, SECOND } from '@left-leaning-dating/rules';
import { SLICE } from '../app/services/common/slices.js';
import { ok, outcome } from './support/client.js';
import { gathering } from './support/gathering.js';
import { moderatorIn, reportCard } from './support/staff.js';
import { onBothEngines } from './support/world.js';

const result = async (answer) => (await answer).error?.code ?? 'ack';

onBothEngines("a room's rules", { frozen: true }, (world) => {
  const listed = async (member, roomId) =>
    (await ok(member.get('/rooms'))).items.find(({ id }) => id === roomId);

  test('twenty messages a minute in all rooms together, and a repeat of an earlier one is still acknowledged', async () => {
    const [a] = (await gathering(world, 1)).people;
    await a.link.ask({ type: 'room.join', roomId: 'food' });
    for (let said = 0; said < 20; said++)
      assert.equal(await result(a.say('Yes', { clientId: `yes${said}` })), 'ack');
    const { error } = await a.say('More', { roomId: 'food', language: 'pt-BR' });
    assert.deepEqual(error, {
      code: 'rate_limited',
      message: 'Muitas mensagens nas salas. Tente de novo em 1 minuto.',
      retryAfter: 60,
    });
    assert.equal(await result(a.say('Yes', { clientId: 'yes0' })), 'ack');
    world.clock.advance(MINUTE);
    assert.equal(await result(a.say('More')), 'ack');
  });

  test('a text of over twenty characters goes once in ten minutes, however it is disguised', async () => {
    const [a, b] = (await gathering(world, 2)).people;
    await a.link.ask({ type: 'room.join', roomId: 'food' });
    const advert = 'Große deals at my café, today only';
    assert.equal(await result(a.say(advert, { clientId: 'first' })), 'ack');
    for (const disguise of [
      advert,
      advert.toUpperCase(),
      advert.normalize('NFD'),
      advert.replaceAll(' ', '\n \u00a0'),
      advert.replaceAll(' ', ''),
      [...advert].join('\u200b\ufe0f'),
      `${advert}\u2800\u3164`,
      advert.replace('deals', 'ｄｅａｌｓ'),
    ]) {
      assert.equal(await result(a.say(disguise, { roomId: 'food' })), 'repeated_text', disguise);
    }
    assert.equal(await result(a.say(advert, { clientId: 'first' })), 'ack');
    assert.equal(await result(b.say(advert)), 'ack');
    const twenty = '🌹'.repeat(20);
    assert.deepEqual([await result(a.say(twenty)), await result(a.say(twenty))], ['ack', 'ack']);

    world.clock.advance(10 * MINUTE - 1);
    assert.equal(await result(a.say(advert)), 'repeated_text');
    world.clock.advance(1);
    const other = await a.socket();
    const atOnce = [
      a.say(advert),
      other.ask({ type: 'message.send', roomId: 'food', text: advert }),
    ];
    assert.deepEqual((await Promise.all(atOnce.map(result))).sort(), ['ack', 'repeated_text']);
  });

  test('a slowed room takes one message from each member in thirty seconds, until its time is up', async () => {
    const { roomId, people } = await gathering(world, 3);
    const [a, b, moderator] = people;
    await world.promote(moderator);
    await ok(moderator.patch(`/rooms/${roomId}`, { slowHours: 1 }));
    await a.link.flush();
    assert.deepEqual(a.link.frames.at(-2), { type: 'stale', topics: ['rooms'] });
    assert.equal(Date.parse((await listed(a, roomId)).slowUntil), world.clock.now() + HOUR);
    const twice = async (member) => [await result(member.say('1')), await result(member.say('2'))];
    for (const member of [a, b]) assert.deepEqual(await twice(member), ['ack', 'room_slowed']);
    assert.deepEqual(await twice(moderator), ['ack', 'ack']);
    world.clock.advance(30 * SECOND);
    assert.deepEqual(await twice(a), ['ack', 'room_slowed']);
    world.clock.advance(HOUR);
    assert.deepEqual(await twice(a), ['ack', 'ack']);
    assert.equal((await listed(a, roomId)).slowUntil, null);
  });

  test('a room closed to new accounts lets them read, but neither join nor write', async () => {
    const [old, moderator] = [await world.member(), await moderatorIn(world)];
    world.clock.advance(DAY);
    const { roomId, people } = await gathering(world, 1);
    const [[inside], outside] = [people, await world.member()];
    const join = async (member) =>
      result((await member.socket()).ask({ type: 'room.join', roomId }));
    const restrict = (body, id = roomId) => outcome(moderator.patch(`/rooms/${id}`, body));
    await restrict({ closedToNewHours: 6 });
    await restrict({ slowHours: 0 });
    assert.deepEqual([await join(old), await join(outside)], ['ack', 'forbidden']);
    assert.equal(await result(inside.say('Hello')), 'forbidden');
    assert.deepEqual(await inside.history(), []);
    assert.equal((await listed(outside, roomId)).closedToYou, true);
    assert.equal((await listed(old, roomId)).closedToYou, false);

    for (const bad of [{}, { slowHours: -1 }, { closedToNewHours: 169 }, { slowHours: '1' }])
      assert.equal(await restrict(bad), 'invalid');
    assert.equal(await restrict({ slowHours: 1 }, 'nowhere'), 'not_found');
    await restrict({ closedToNewHours: 0 });
    assert.deepEqual([await join(outside), await result(inside.say('Hello'))], ['ack', 'ack']);
  });

  /** Over two slices of posts, after the room's first message. */
  async function floodOf({ id: senderId }, roomId) {
    const flood = Array.from({ length: 2 * SLICE + 1 }, (_, at) => {
      const id = `${roomId}${at}`;
      return { id, roomId, seq: at + 2, senderId, clientId: id, text: 'Spam', sentAt: 1 };
    });
    await world.ctx.db.insert('roomMessages', flood);
    await world.ctx.db.update('rooms', { id: roomId }, { lastSeq: flood.length + 1 });
    return flood;
  }

  test("a blocked member's flood is stepped over, in both directions", async () => {
    const { roomId, people } = await gathering(world, 2);
    const [reader, flooder] = people;
    const { message: first } = await reader.say('Before');
    await floodOf(flooder, roomId);
    const { message: last } = await reader.say('After');
    await ok(reader.post('/blocks', { userId: flooder.id }));
    assert.deepEqual(await reader.history(), ['Before', 'After']);
    const page = (query) => ok(reader.get(`/rooms/${roomId}/messages?${query}`));
    assert.deepEqual(await page(`after=${first.id}`), { items: [last], next: null });
    assert.deepEqual(await page(`before=${last.id}`), { items: [first], next: null });
  });

  test("a suspended member's flood leaves the history's index in slices, and comes back whole", async () => {
    const { roomId, people } = await gathering(world, 2);
    const [reader, flooder] = people;
    const moderator = await moderatorIn(world);
    const { message } = await reader.say('Before');
    const flood = await floodOf(flooder, roomId);
    const withheld = async () =>
      (
        await world.ctx.db
          .all`select id from room_messages where room_id = ${roomId} and withheld = 1`
      ).length;

    await reportCard(reader, flooder);
    const decision = await moderator.ruleOn(flooder, { action: 'suspend' });
    assert.deepEqual(await reader.history(), [message.text]);
    await world.runJobs();
    assert.equal(await withheld(), flood.length);

    await ok(moderator.post(`/moderation/decisions/${decision.id}/reversal`, {}));
    await world.runJobs();
    assert.equal(await withheld(), 0);
    assert.equal((await reader.history()).length, 50);
  });
});
