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

  test('two people with one name have tags of their own, which are others in another room', async () => {
    const [a, b] = (await gathering(world, 2)).people;
    await ok(b.patch('/profile', { displayName: a.displayName }));
    await a.link.ask({ type: 'room.join', roomId: 'food' });
    const said = [a.say('1'), a.say('2'), b.say('3'), a.say('4', { roomId: 'food' })];
    const [first, again, other, elsewhere] = (await Promise.all(said)).map(
      ({ message }) => message,
    );
    assert.equal(again.senderTag, first.senderTag);
    assert.equal(new Set([first, other, elsewhere].map(({ senderTag }) => senderTag)).size, 3);
  });

  test('a socket that names the rooms on its screen hears posts in those alone', async () => {
    const { roomId, people } = await gathering(world, 2);
    const [a, b] = people;
    const plain = await b.socket();
    await b.link.ask({ type: 'room.watch', roomIds: [] });
    await a.say('Unwatched');
    await b.link.ask({ type: 'room.watch', roomIds: [roomId] });
    await a.say('Watched');
    assert.deepEqual(await b.heard(), ['Watched']);
    assert.equal((await plain.next('room.message')).message.text, 'Unwatched');
  });

  test("the first rooms are in the reader's language, and the operator's as they were typed", async () => {
    const { roomId, people } = await gathering(world, 1);
    const themesIn = async (language) => {
      const headers = { authorization: `Bearer ${people[0].token}`, 'accept-language': language };
      const { items } = await (await fetch(`${world.url}/rooms`, { headers })).json();
      return ['mutual-aid', roomId].map((wanted) => items.find(({ id }) => id === wanted).theme);
    };
    const [english, typed] = await themesIn('en');
    assert.equal(english, 'Mutual aid');
    assert.deepEqual(await themesIn('pt-BR'), ['Apoio mútuo', typed]);
    assert.deepEqual(await themesIn('es-MX'), ['Apoyo mutuo', typed]);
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
