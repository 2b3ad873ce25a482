import assert from 'node:assert/strict';
import { test } from 'node:test';
import { freshPostgres, postgresAvailable } from '../../../test/support/postgres.js';
import { openDatabase } from './index.js';

const skip = !postgresAvailable() && 'PostgreSQL is not installed';

async function emptyDatabase(t) {
  const { url, drop } = await freshPostgres();
  const db = await openDatabase({ databaseUrl: url });
  t.after(() => db.close().then(drop));
  await db.run`create table words (word text)`;
  return db;
}

test(
  'a write is not acknowledged when a statement sent without waiting fails',
  { skip },
  async (t) => {
    const db = await emptyDatabase(t);
    let announced = false;
    const write = db.transaction(async (db) => {
      await db.insert('words', { word: 'hello' });
      db.afterCommit(() => (announced = true));
      await db.send`select 1 / 0`;
    });
    await assert.rejects(write, /division by zero/);
    assert.equal(announced, false);
    assert.deepEqual(await db.all`select word from words`, []);
  },
);

test('a statement that hangs is an outage, and the next one is served', { skip }, async (t) => {
  const db = await emptyDatabase(t);
  const write = db.transaction(async (db) => {
    await db.insert('words', { word: 'hello' });
    db.engine.giveUpAfter(50);
    await db.all`select pg_sleep(600)`.finally(() => db.engine.giveUpAfter(undefined));
  });
  await assert.rejects(write, { code: 'unavailable' });
  assert.deepEqual(await db.all`select word from words`, []);
});
