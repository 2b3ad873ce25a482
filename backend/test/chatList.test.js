import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openDatabase } from '../app/gateways/database/index.js';
import { migrate } from '../app/gateways/database/migrate.js';
import { MIGRATIONS } from '../migrations/index.js';
import { ok, outcome } from './support/client.js';
import { couple } from './support/couple.js';
import { freshPostgres } from './support/postgres.js';
import { tablesHolding } from './support/tables.js';
import { onBothEngines } from './support/world.js';

const idsOf = async (member, query = '') =>
  (await ok(member.get(`/matches${query}`))).items.map(({ id }) => id);

const leave = (member) => ok(member.delete('/account', { confirm: 'DELETE' }));

onBothEngines('the list of conversations', {}, (world, engine) => {
  test('only reading clears the dot: sending does not, and nobody has to read their own', async () => {
    const { a, b, matchId } = await couple(world);
    await b.say('One');
    await b.say('Two');
    await a.say('From the queue');
    const { unread, seen, readSeq, receivedSeq } = await a.match();
    assert.deepEqual([unread, seen, readSeq, receivedSeq], [true, true, 0, 2]);
    assert.deepEqual(await idsOf(a, '?unread=true'), [matchId]);

    await ok(a.post(`/matches/${matchId}/read`, { seq: 2 }));
    assert.deepEqual([(await a.match()).unread, (await b.match()).unread], [false, true]);
    assert.deepEqual(await idsOf(a, '?unread=true'), []);
    assert.deepEqual(await a.link.next(({ read }) => read), {
      type: 'stale',
      topics: ['matches'],
      read: { matchId, seq: 2 },
    });
    await b.link.flush();
    assert.equal(
      b.link.frames.some(({ read }) => read),
      false,
    );
    assert.equal(await outcome(a.get('/matches?unread=maybe')), 'invalid');
  });

  test("a blocked person's last words are no preview and no dot, and stay readable", async () => {
    const { a, b } = await couple(world);
    await b.say('Something cruel');
    const before = await b.match();
    await ok(a.post('/blocks', { userId: b.id }));
    const { blocked, unread, lastMessage } = await a.match();
    assert.deepEqual([blocked, unread, lastMessage.text], [true, false, '']);
    assert.deepEqual(await idsOf(a, '?unread=true'), []);
    assert.equal((await a.history()).items[0].text, 'Something cruel');
    const person = { ...before.person, photoUrl: null };
    assert.deepEqual(await b.match(), { ...before, state: 'closed', person });
  });

  test('a closed conversation can be taken off one list, and can still be reported', async () => {
    const { a, b, matchId } = await couple(world);
    const path = `/matches/${matchId}`;
    assert.equal(await outcome(a.delete(path)), 'match_open');
    await b.say(undefined, { kind: 'farewell' });
    assert.equal(await outcome((await world.member()).delete(path)), 'not_found');
    await b.link.flush();
    const heard = b.link.frames.length;

    await Promise.all([ok(a.delete(path)), ok(a.delete(path))]);
    assert.deepEqual([await idsOf(a), await idsOf(b)], [[], [matchId]]);
    for (const gone of [path, `${path}/messages`])
      assert.equal(await outcome(a.get(gone)), 'not_found');
    await a.link.next(({ topics }) => topics?.includes('matches'));
    await b.link.flush();
    assert.equal(b.link.frames.length, heard + 1);
    const report = { targetUserId: b.id, context: 'conversation', refId: matchId, reason: 'other' };
    await ok(a.post('/reports', report));
  });

  test('a farewell is stored without words, and read in the language asked for', async () => {
    const { a, b, matchId } = await couple(world);
    await a.say(undefined, { kind: 'farewell' });
    assert.deepEqual(await tablesHolding(world.ctx, 'Thank you for your time'), []);
    const read = async (path, language) => {
      const headers = { authorization: `Bearer ${b.token}`, 'accept-language': language };
      return (await (await fetch(world.url + path, { headers })).json()).items[0];
    };
    assert.match((await read(`/matches/${matchId}/messages`, 'pt-BR')).text, /^Agradeço/);
    assert.match((await read('/matches', 'es')).lastMessage.text, /^Gracias/);
  });

  test("messages are erased once both have deleted their accounts, but for a report's copy", async () => {
    const { a, b, matchId } = await couple(world);
    await b.say('Words that were reported');
    const report = { targetUserId: b.id, context: 'conversation', refId: matchId, reason: 'other' };
    await ok(a.post('/reports', report));
    await a.say('Words between the two');
    await leave(a);
    assert.deepEqual(await tablesHolding(world.ctx, 'between the two'), ['messages']);
    await leave(b);
    assert.deepEqual(await tablesHolding(world.ctx, 'between the two'), []);
    assert.deepEqual(await tablesHolding(world.ctx, 'that were reported'), ['reports']);
  });

  test('they are erased also where both delete at the same moment', async () => {
    const couples = await Promise.all([1, 2, 3].map(() => couple(world)));
    for (const { a, b } of couples) {
      await a.say('At the same moment');
      await b.say(undefined, { kind: 'farewell' });
    }
    await Promise.all(couples.flatMap(({ a, b }) => [leave(a), leave(b)]));
    assert.deepEqual(await tablesHolding(world.ctx, 'At the same moment'), []);
  });

  test('the upgrade erases what two deleted accounts left, and numbers what each side sent', async (t) => {
    const database = engine === 'postgres' ? await freshPostgres() : null;
    const db = await openDatabase({ databaseUrl: database?.url, sqliteFile: ':memory:' });
    t.after(() => db.close().then(database?.drop));
    await migrate(db, { '001-first': MIGRATIONS['001-first'] });
    const people = { a: 'deleted', b: 'deleted', c: 'active' };
    for (const [id, status] of Object.entries(people))
      await db.insert('users', { id, status, role: 'member' });
    for (const highId of ['b', 'c']) {
      const match = { id: highId, mode: 'dating', lowId: 'a', highId, state: 'closed' };
      await db.insert('matches', { ...match, createdAt: 1, activeAt: 1, lastSeq: 3 });
      for (const [at, senderId] of ['a', highId, 'a'].entries()) {
        const id = highId + at;
        const message = { id, clientId: id, matchId: highId, seq: at + 1, senderId };
        await db.insert('messages', { ...message, kind: 'text', text: 'Hello', sentAt: 1 });
      }
    }

    await migrate(db);
    assert.deepEqual(await db.all`select id, low_last, high_last from matches`, [
      { id: 'c', lowLast: 3, highLast: 2 },
    ]);
    assert.deepEqual(await db.all`select distinct match_id from messages`, [{ matchId: 'c' }]);
  });
});
