import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addRoom, retireRoom } from '../app/services/operator/operator.js';
import { ok, outcome } from './support/client.js';
import { gathering } from './support/gathering.js';
import { onBothEngines } from './support/world.js';

onBothEngines('a room', {}, (world) => {
  const listed = async (member, roomId) =>
    (await ok(member.get('/rooms'))).items.find(({ id }) => id === roomId);

  test('membership is counted once, lasts across connections, and ends on leaving', async () => {
    const {
      roomId,
      people: [a, b],
    } = await gathering(world, 2);
    await a.link.ask({ type: 'room.join', roomId });
    assert.deepEqual(
      [(await listed(a, roomId)).memberCount, (await listed(a, roomId)).joined],
      [2, true],
    );
    const later = await b.socket();
    await a.say('Hello');
    assert.equal((await later.next('room.message')).message.senderName, a.displayName);

    await later.ask({ type: 'room.leave', roomId });
    await a.say('Gone?');
    assert.deepEqual(await b.heard(), ['Hello']);
    assert.equal((await b.say('Back')).error.code, 'forbidden');
    assert.equal(await outcome(b.get(`/rooms/${roomId}/messages`)), 'forbidden');
    assert.equal((await listed(b, roomId)).memberCount, 1);
  });

  test('a message sent twice is stored once', async () => {
    const {
      people: [a],
    } = await gathering(world, 1);
    assert.deepEqual(
      await a.say('Once', { clientId: 'x' }),
      await a.say('Once', { clientId: 'x' }),
    );
    assert.deepEqual(await a.history(), ['Once']);
  });

  test('a block hides messages both ways, live and in history, until the last block is lifted', async () => {
    const {
      people: [a, b, c],
    } = await gathering(world, 3);
    await b.say('b1');
    await ok(a.post('/blocks', { userId: b.id }));
    await ok(b.post('/blocks', { userId: a.id }));
    await ok(a.delete(`/blocks/${b.id}`));
    await a.say('a1');
    await b.say('b2');
    assert.deepEqual(
      [await a.heard(), await b.heard()],
      [
        ['b1', 'a1'],
        ['b1', 'b2'],
      ],
    );
    assert.deepEqual(
      [await a.history(), await b.history(), await c.history()],
      [['a1'], ['b1', 'b2'], ['b1', 'a1', 'b2']],
    );
    await ok(b.delete(`/blocks/${a.id}`));
    await b.say('b3');
    assert.equal((await a.heard()).at(-1), 'b3');
  });

  test('a reported message is hidden for its reporter alone, and a room opens no profile', async () => {
    const {
      people: [a, b, c],
    } = await gathering(world, 3);
    const { message } = await b.say('Rude');
    await b.say('Fine');
    const report = { context: 'room', refId: message.id, reason: 'harassment' };
    assert.equal(await outcome(a.post('/reports', { ...report, targetUserId: c.id })), 'not_found');
    await ok(a.post('/reports', { ...report, targetUserId: b.id }));
    assert.deepEqual([await a.history(), await c.history()], [['Fine'], ['Rude', 'Fine']]);
    assert.equal(await outcome(a.get(`/people/${b.id}?mode=friendship`)), 'not_found');
    await ok(a.post('/blocks', { userId: b.id }));
    assert.deepEqual((await ok(a.get('/blocks'))).items, [
      { id: b.id, displayName: b.displayName, photoUrl: null },
    ]);
  });

  test('the operator adds and retires rooms', async () => {
    const {
      roomId,
      people: [a],
    } = await gathering(world, 1);
    const added = await addRoom(world.ctx, 'Chess', 'Openings');
    assert.equal((await listed(a, added)).theme, 'Chess');
    await retireRoom(world.ctx, roomId);
    assert.equal(await listed(a, roomId), undefined);
    assert.equal((await a.say('Anyone?')).error.code, 'not_found');
  });
});
