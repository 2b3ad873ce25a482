// Each .sql file here is made-up data as a release stored it (dump.js). Today's code must open it.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { Migrator } from 'kysely';
import { dataPaths } from '../../app/config.js';
import { openDatabase } from '../../app/gateways/database/index.js';
import { openMigrated } from '../../app/wiring.js';
import { copyRows } from '../../commands/rows.js';
import { MIGRATIONS } from '../../migrations/index.js';
import { clientOf, ok } from '../support/client.js';
import { freshPostgres } from '../support/postgres.js';
import { scratchFolder } from '../support/processes.js';
import { ENGINES, startWorld } from '../support/world.js';

function loaded(dump) {
  const paths = dataPaths(scratchFolder());
  new Database(paths.sqliteFile).exec(`begin; ${dump} commit;`).close();
  return paths;
}

/** The same rows on PostgreSQL, with the schema of their release. */
async function fillPostgres({ sqliteFile }, databaseUrl) {
  const [from, to] = [await openDatabase({ sqliteFile }), await openDatabase({ databaseUrl })];
  try {
    const names = (await from.all`select name from kysely_migration`).map(({ name }) => name);
    const released = names.map((name) => [
      name,
      { up: (db) => MIGRATIONS[name].up(db, 'postgres') },
    ]);
    const provider = { getMigrations: async () => Object.fromEntries(released) };
    assert.ifError((await new Migrator({ db: to.kysely, provider }).migrateToLatest()).error);
    await copyRows(from, to);
  } finally {
    await Promise.all([from.close(), to.close()]);
  }
}

async function migratedSchema({ sqliteFile }) {
  const db = await openMigrated({ sqliteFile, region: 'US' });
  const rows = await db.all`select sql from sqlite_schema where sql is not null order by name`;
  await db.close();
  return rows.map(({ sql }) => sql.replace(/\s+/g, ' '));
}

for (const file of readdirSync(import.meta.dirname).filter((name) => name.endsWith('.sql'))) {
  const dump = readFileSync(path.join(import.meta.dirname, file), 'utf8');
  const facts = JSON.parse(/^-- (.*)/.exec(dump)[1]);

  test(`${file} migrates to a new database's schema, so no released migration was edited`, async () => {
    assert.deepEqual(
      await migratedSchema(loaded(dump)),
      await migratedSchema(dataPaths(scratchFolder())),
    );
  });

  for (const { engine, skip } of ENGINES) {
    test(`${file} still serves its members (${engine})`, { skip }, async (t) => {
      const paths = loaded(dump);
      const database = engine === 'postgres' ? await freshPostgres() : null;
      let world;
      t.after(async () => {
        await world?.stop();
        await database?.drop();
      });
      if (database) await fillPostgres(paths, database.url);
      const env = {
        DATA_DIR: paths.dataDir,
        DATABASE_URL: database?.url,
        SERVER_SECRET: facts.secret,
      };
      world = await startWorld({ env, now: facts.now });

      const member = clientOf(world.url, facts.memberToken);
      const sent = await (
        await member.socket()
      ).ask({ type: 'message.send', matchId: facts.matchId, text: 'Still here' });
      const { items } = await ok(member.get(`/matches/${facts.matchId}/messages`));
      assert.deepEqual([items[0].text, items.at(-1)], [facts.firstMessage, sent.message]);
      assert.equal((await ok(member.get('/deck?mode=dating'))).state, 'card');
      await ok(member.get('/account/export'));

      const moderator = clientOf(world.url, facts.moderatorToken);
      const [{ id }] = (await ok(moderator.get('/moderation/cases'))).items;
      assert.equal((await ok(moderator.get(`/moderation/cases/${id}`))).reports.length, 1);
      assert.equal((await world.signIn(facts.heldEmail)).status, 'blocked');
    });
  }
}
