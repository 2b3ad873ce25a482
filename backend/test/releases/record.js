// `node backend/test/releases/record.js` keeps a small made-up community as this release stores
// it, with what its members read. Run it once for each release that adds a migration.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { readConfig } from '../../app/config.js';
import { backUp, restore } from '../../commands/storage.js';
import { ok } from '../support/client.js';
import { distinctPicture } from '../support/pictures.js';
import { freshPostgres, postgresPrograms } from '../support/postgres.js';
import { scratchFolder } from '../support/processes.js';
import { setScene } from '../support/scene.js';
import { startWorld } from '../support/world.js';
import { readAll } from './reads.js';

/** A farewell, and then a deletion, each of which leaves a closed conversation. */
async function addEndings(world, { member }) {
  for (const other of await world.members(2).then(([a, b]) => [a, { ...b, leaves: true }])) {
    const matchId = await world.match(member, other);
    const socket = await other.socket();
    await socket.ask({ type: 'message.send', matchId, text: 'Hi there' });
    if (other.leaves) await ok(other.delete('/account', { confirm: 'DELETE' }));
    else await socket.ask({ type: 'message.send', matchId, kind: 'farewell' });
    await socket.close();
  }
}

/** Gives the file of a photo that the real checker fingerprinted and staff then removed. */
async function addRemovedPhoto(world, { admirer, member, moderator }) {
  const photo = await ok(admirer.upload(await distinctPicture(7, { width: 240, height: 300 })));
  await world.runJobs();
  await ok(member.post('/reports', { targetUserId: admirer.id, context: 'card', reason: 'fake' }));
  const { items } = await ok(moderator.get('/moderation/cases'));
  const { id } = items.find(({ targetUserId }) => targetUserId === admirer.id);
  const ruling = { action: 'remove', contentIds: [photo.id] };
  await ok(moderator.post(`/moderation/cases/${id}/decision`, ruling));
  return photo.id;
}

async function dumpOnPostgres(backup) {
  const database = await freshPostgres();
  await restore(readConfig({ DATA_DIR: scratchFolder(), DATABASE_URL: database.url }), backup);
  const flags = ['--column-inserts', '--no-owner', '--no-privileges', database.url];
  const dump = execFileSync(path.join(postgresPrograms(), 'pg_dump'), flags, { encoding: 'utf8' });
  await database.drop();
  return dump.replace(/^(--.*|\\(un)?restrict .*|)\n/gm, '');
}

const { version } = JSON.parse(readFileSync(new URL('../../../package.json', import.meta.url)));
const folder = path.join(import.meta.dirname, version);
const world = await startWorld();
const scene = await setScene(world);
await addEndings(world, scene);
const removedPhotoId = await addRemovedPhoto(world, scene);
await ok(scene.suspended.post('/account/appeal', { text: 'Please look again.' }));

const people = ['member', 'partner', 'admirer', 'passed', 'moderator', 'suspended'];
const facts = {
  people: Object.fromEntries(
    people.map((name) => [name, { email: scene[name].email, token: scene[name].token }]),
  ),
  matchId: scene.matchId,
  heldEmail: scene.heldEmail,
  removedPhotoId,
};
const reads = await readAll(world, facts);
await world.runJobs();
await backUp(world.ctx.config, path.join(folder, 'backup'));
writeFileSync(path.join(folder, 'postgres.sql'), await dumpOnPostgres(path.join(folder, 'backup')));
writeFileSync(
  path.join(folder, 'facts.json'),
  JSON.stringify({ ...facts, now: world.clock.now(), reads }),
);
await world.stop();
