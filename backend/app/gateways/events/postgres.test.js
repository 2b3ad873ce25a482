import assert from 'node:assert/strict';
import { on, once } from 'node:events';
import { test } from 'node:test';
import { freshPostgres, postgresAvailable } from '../../../test/support/postgres.js';
import { openDatabase } from '../database/index.js';
import { PostgresEvents } from './postgres.js';

const skip = !postgresAvailable() && 'PostgreSQL is not installed';

/** A listener, and a speaker whose statements fail while `line.down`. */
async function twoNodes(t, options) {
  const { url, drop } = await freshPostgres();
  const db = await openDatabase({ databaseUrl: url });
  const line = { down: false };
  const unsteady = {
    send: (...statement) => (line.down ? Promise.reject(new Error('Down')) : db.send(...statement)),
  };
  const listener = new PostgresEvents(url, db, options);
  await listener.listen();
  const speaker = new PostgresEvents(url, unsteady);
  t.after(async () => {
    await Promise.all([speaker.close(), listener.close()]);
    await db.close().then(drop);
  });
  const heard = on(listener, 'event');
  return { db, line, listener, speaker, next: async () => (await heard.next()).value[0] };
}

test(
  'events of any size arrive in order, after an outage too, and never from a rollback',
  { skip },
  async (t) => {
    const { db, line, speaker, next } = await twoNodes(t);
    const undone = db.transaction(async (db) => {
      await speaker.publish(db, { frame: 'undone' });
      await speaker.publish(db, { end: 'undone' });
      throw new Error('Refused');
    });
    await assert.rejects(undone, /Refused/);
    line.down = true;
    const events = ['first', '🌹'.repeat(20_000), 'same', 'same'].map((frame) => ({ frame }));
    for (const event of events) await speaker.publish(db, event);
    line.down = false;
    for (const event of events) assert.deepEqual(await next(), event);
  },
);

test('a node that dies with events unsent makes a gap for the others', { skip }, async (t) => {
  const { db, line, listener, speaker, next } = await twoNodes(t, { beatMs: 20 });
  await speaker.publish(db, { frame: 'sent' });
  await next();
  const gap = once(listener, 'gap');
  line.down = true;
  await speaker.publish(db, { frame: 'lost' });
  await speaker.close();
  await gap;
});

test('a node that stops first sends what it holds', { skip }, async (t) => {
  const { db, speaker, next } = await twoNodes(t);
  await speaker.publish(db, { frame: 'last' });
  await speaker.close();
  assert.deepEqual(await next(), { frame: 'last' });
});

test('a node that was alone relays again as soon as another starts', { skip }, async (t) => {
  t.mock.timers.enable({ apis: ['setInterval'] });
  const { url, drop } = await freshPostgres();
  const db = await openDatabase({ databaseUrl: url });
  const [first, second] = [1, 2].map(() => new PostgresEvents(url, db));
  t.after(() => Promise.all([first.close(), second.close()]).then(() => db.close().then(drop)));
  await first.listen();
  t.mock.timers.tick(5000);
  await second.listen();
  await Promise.all([once(first, 'event'), second.publish(db, { frame: 'hello' })]);
  const [[heard]] = await Promise.all([
    once(second, 'event'),
    first.publish(db, { frame: 'back' }),
  ]);
  assert.deepEqual(heard, { frame: 'back' });
});
