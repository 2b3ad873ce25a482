// Today's code must open whatever a release stored, and lose nothing that changes.js does not name.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { sql } from 'kysely';
import { readConfig } from '../../app/config.js';
import { openDatabase } from '../../app/gateways/database/index.js';
import { migrate } from '../../app/gateways/database/migrate.js';
import { openMigrated } from '../../app/wiring.js';
import { tablesOf } from '../../commands/rows.js';
import { MIGRATIONS } from '../../migrations/index.js';
import { clientOf, ok } from '../support/client.js';
import { scratchFolder } from '../support/processes.js';
import { ENGINES, startWorld } from '../support/world.js';
import { installationOf, RELEASES, restoredFrom } from './fixtures.js';
import { lostReads, lostRows, rowsOf } from './losses.js';
import { readAll } from './reads.js';

async function migratedSchema(env) {
  const db = await openMigrated(readConfig(env));
  const rows = await db.all`select sql from sqlite_schema where sql is not null order by name`;
  await db.close();
  return rows.map(({ sql }) => sql.replace(/\s+/g, ' '));
}

async function storedTables(release) {
  const db = await openDatabase(readConfig((await installationOf(release, 'sqlite')).env));
  return tablesOf(db).finally(() => db.close());
}

async function rowsAround(release, engine, migrations) {
  const tables = await storedTables(release);
  const { env, drop } = await installationOf(release, engine);
  const db = await openDatabase(readConfig(env));
  try {
    const before = await rowsOf(db, tables);
    await migrate(db, migrations);
    return [before, await rowsOf(db, tables)];
  } finally {
    await db.close();
    await drop?.();
  }
}

async function serve(t, release, { env, drop }) {
  const world = await startWorld({ env, now: release.facts.now });
  t.after(() => world.stop().then(drop));
  return world;
}

for (const release of RELEASES) {
  const { version, facts } = release;

  test(`${version} migrates to a new database's schema, so no released migration was edited`, async () => {
    assert.deepEqual(
      await migratedSchema((await installationOf(release, 'sqlite')).env),
      await migratedSchema({ DATA_DIR: scratchFolder() }),
    );
  });

  test(`a migration that drops a row or a value of ${version} is noticed`, async () => {
    for (const [table, harm] of [
      ['idea_votes', sql`delete from idea_votes`],
      ['profiles', sql`update profiles set height_cm = 121`],
    ]) {
      const migrations = { ...MIGRATIONS, '999-harm': { up: (db) => harm.execute(db) } };
      const [lost] = lostRows(...(await rowsAround(release, 'sqlite', migrations)));
      assert.equal(lost?.table, table);
    }
  });

  for (const { engine, skip } of ENGINES) {
    test(`${version} keeps every row and value (${engine})`, { skip }, async () => {
      const [before, after] = await rowsAround(release, engine, MIGRATIONS);
      assert.deepEqual(
        Object.keys(before).filter((table) => !before[table].length),
        [],
      );
      assert.deepEqual(lostRows(before, after), []);
    });

    for (const [way, open] of Object.entries({ database: installationOf, backup: restoredFrom })) {
      test(`${version}'s ${way} still serves its members (${engine})`, { skip }, async (t) => {
        const world = await serve(t, release, await open(release, engine));
        assert.deepEqual(lostReads(facts.reads, await readAll(world, facts)), []);

        const { matchId, people } = facts;
        const member = clientOf(world.url, people.member.token);
        const socket = await member.socket();
        const sent = await socket.ask({ type: 'message.send', matchId, text: 'Still here' });
        const { items } = await ok(member.get(`/matches/${matchId}/messages`));
        assert.deepEqual(items.at(-1), sent.message);
        assert.equal((await ok(member.get('/deck?mode=dating'))).state, 'card');
        await ok(member.get('/account/export'));
        assert.equal((await world.signIn(facts.heldEmail)).status, 'blocked');
      });
    }
  }

  test(`a photo that staff removed under ${version} is still refused`, async (t) => {
    const world = await serve(t, release, await installationOf(release, 'sqlite'));
    const partner = clientOf(world.url, facts.people.partner.token);
    const picture = readFileSync(release.file(`backup/media/${facts.removedPhotoId}`));
    const { id } = await ok(partner.upload(picture));
    await world.runJobs();
    const { photos } = await ok(partner.get('/account'));
    assert.equal(photos.find((photo) => photo.id === id).status, 'rejected');
  });
}
