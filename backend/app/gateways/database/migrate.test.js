import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { openDatabase } from './index.js';
import { migrate } from './migrate.js';

const running = (...statements) => ({
  async up(kysely) {
    for (const statement of statements) await sql.raw(statement).execute(kysely);
  },
});

const family = running(
  'create table parents (id integer primary key, name text)',
  'create table children (parent_id integer references parents on delete cascade)',
  "insert into parents values (1, 'one'), (2, 'two')",
  'insert into children values (1), (2)',
);

const rebuild = (kept) =>
  running(
    'create table rebuilt (id integer primary key, name text not null)',
    `insert into rebuilt select * from parents where ${kept}`,
    'drop table parents',
    'alter table rebuilt rename to parents',
  );

async function familyDatabase(t) {
  const db = await openDatabase({ sqliteFile: ':memory:' });
  t.after(() => db.close());
  await migrate(db, { 1: family });
  return db;
}

const parentIds = async (db) => (await db.all`select * from children`).map((row) => row.parentId);

test("rebuilding a table on SQLite keeps its children's rows, and their foreign keys", async (t) => {
  const db = await familyDatabase(t);
  await migrate(db, { 1: family, 2: rebuild('true') });
  assert.deepEqual(await parentIds(db), [1, 2]);
  await db.run`delete from parents where id = 1`;
  assert.deepEqual(await parentIds(db), [2]);
});

test('a migration that would orphan rows is refused, and changes nothing', async (t) => {
  const db = await familyDatabase(t);
  await assert.rejects(
    migrate(db, { 1: family, 2: rebuild('id = 1') }),
    /Migration 2 would leave rows of children without their parent/,
  );
  assert.equal((await db.all`select * from parents`).length, 2);
  await assert.rejects(db.run`insert into children values (3)`, /FOREIGN KEY/);
});
