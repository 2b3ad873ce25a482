import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, truncateSync } from 'node:fs';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { sql } from 'kysely';
import { readConfig } from '../app/config.js';
import { clientOf, ok } from '../test/support/client.js';
import { freshPostgres, postgresAvailable } from '../test/support/postgres.js';
import { admin, scratchFolder } from '../test/support/processes.js';
import { approvingChecker, setScene } from '../test/support/scene.js';
import { startWorld } from '../test/support/world.js';
import { filesOf } from './files.js';
import { tablesOf } from './rows.js';
import { backUp, moveToPostgres, restore } from './storage.js';

const needsPostgres = { skip: !postgresAvailable() && 'PostgreSQL is not installed' };
const gateways = { checker: approvingChecker };
const backup = path.join(scratchFolder(), 'backup');
let world, scene, tables, original;

async function contents({ db, files }) {
  const all = {};
  for (const table of tables) {
    all[table] = (await db.all`select * from ${sql.table(table)}`)
      .map((row) => JSON.stringify(row))
      .sort();
  }
  for (const { key } of await filesOf(db)) all[key] = await files.get(key);
  return all;
}

before(async () => {
  // The clock stands still, so that the restored server has no reason to change a row.
  world = await startWorld({ gateways, frozen: true });
  scene = await setScene(world);
  tables = await tablesOf(world.ctx.db);
  original = await contents(world.ctx);
  const { stdout, stderr } = await admin(world.settings, 'backup', backup);
  assert.equal(stdout + stderr, `Backed up to ${backup}.\n`);
});
after(() => world.stop());

async function emptyPostgres(t) {
  const { url, drop } = await freshPostgres();
  t.after(drop);
  return url;
}

/** Every row and file is there, and so are a session, a signed link and a hold, which need the secret. */
async function assertNothingLost(env) {
  const copy = await startWorld({ env, gateways, frozen: true, now: world.clock.now() });
  try {
    assert.deepEqual(await contents(copy.ctx), original);
    const account = await ok(scene.member.get('/account'));
    assert.deepEqual(await ok(clientOf(copy.url, scene.member.token).get('/account')), account);
    await ok(copy.visitor.get(account.photos[0].url));
    assert.equal((await copy.signIn(scene.heldEmail)).status, 'blocked');
  } finally {
    await copy.stop();
  }
}

async function restored(settings) {
  const env = { DATA_DIR: scratchFolder(), ...settings };
  assert.equal(await restore(readConfig(env), backup), `Restored from ${backup}.`);
  return env;
}

test('the scene leaves no table empty, so that these tests cover a new one too', () => {
  assert.deepEqual(
    tables.filter((table) => !original[table].length),
    [],
  );
});

test('a backup made while the server runs restores elsewhere with nothing lost', async () => {
  const env = { DATA_DIR: path.join(scratchFolder(), 'new') };
  assert.equal((await admin(env, 'restore', backup)).code, 0);
  await assertNothingLost(env);
  for (const name of ['app.sqlite', 'secret', 'media']) {
    assert.equal(statSync(path.join(backup, name)).mode & 0o077, 0, `${name} is private`);
  }
});

test('a backup restores straight into PostgreSQL', needsPostgres, async (t) => {
  await assertNothingLost(await restored({ DATABASE_URL: await emptyPostgres(t) }));
});

test('a move to PostgreSQL loses nothing, and is not made twice', needsPostgres, async (t) => {
  const env = { ...(await restored()), DATABASE_URL: await emptyPostgres(t) };
  assert.match((await admin(env, 'move-to-postgres')).stdout, /^Moved \d+ rows/);
  await assert.rejects(moveToPostgres(readConfig(env)), /already has members/);
  await assertNothingLost(env);
});

test('a move is refused while a server has the SQLite database open', needsPostgres, async (t) => {
  const env = { ...world.settings, DATABASE_URL: await emptyPostgres(t) };
  assert.match((await admin(env, 'move-to-postgres')).stderr, /^Stop the server first/);
});

test('neither a backup nor a restore overwrites anything', async () => {
  await assert.rejects(backUp(world.ctx.config, backup), /is not empty/);
  await assert.rejects(restore(world.ctx.config, backup), /already holds a database/);
  assert.deepEqual(await contents(world.ctx), original);
});

test('a restore under another SERVER_SECRET is refused', async () => {
  const { stderr } = await admin({ SERVER_SECRET: 'another secret altogether' }, 'restore', backup);
  assert.match(stderr, /^Set SERVER_SECRET to the one in/);
});

test('an unfinished or damaged backup is refused, and leaves no database behind', async () => {
  const { DATA_DIR: spoiled } = await restored();
  const config = readConfig({ DATA_DIR: scratchFolder() });
  for (const size of [20_000, 0]) {
    truncateSync(path.join(spoiled, 'app.sqlite'), size);
    await assert.rejects(restore(config, spoiled), /is damaged/);
  }
  rmSync(path.join(spoiled, 'secret'));
  await assert.rejects(restore(config, spoiled), /not a finished backup/);
  assert.deepEqual(readdirSync(config.dataDir), ['secret']);
});

test('a backup names a media file that is missing, and keeps the rest', async () => {
  const config = readConfig(await restored());
  rmSync(path.join(config.mediaDir, scene.partner.photoId));
  const folder = scratchFolder();
  assert.match(
    await backUp(config, folder),
    new RegExp(`missing: 1, such as ${scene.partner.photoId}`),
  );
  assert.ok(existsSync(path.join(folder, 'media', scene.member.photoId)));
  assert.equal(readFileSync(path.join(folder, 'secret'), 'utf8'), config.secret);
});

test('a backup is whole although photos come and go while it runs', async (t) => {
  const busy = await startWorld({ gateways });
  t.after(() => busy.stop());
  const member = await busy.member();
  const folder = scratchFolder();
  let result;
  admin(busy.settings, 'backup', folder).then((ended) => (result = ended));
  for (let photoId = member.photoId; !result;) {
    await ok(member.delete(`/media/${photoId}`));
    photoId = await busy.addPhoto(member);
  }
  assert.equal(result.stdout + result.stderr, `Backed up to ${folder}.\n`);
  const config = readConfig({ DATA_DIR: scratchFolder() });
  assert.equal(await restore(config, folder), `Restored from ${folder}.`);
});
