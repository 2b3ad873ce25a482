// Each outage gets a clear 5xx, and the server recovers with no restart.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { clientOf, newClientId, ok } from '../backend/test/support/client.js';
import { distinctPicture } from '../backend/test/support/pictures.js';
import { reservePort } from '../backend/test/support/ports.js';
import {
  postgresAvailable,
  postgresPrograms,
  startPostgres,
} from '../backend/test/support/postgres.js';
import { launch, listening, scratchFolder, SERVE } from '../backend/test/support/processes.js';
import { eventually } from '../backend/test/support/programs.js';
import { approvingChecker } from '../backend/test/support/scene.js';
import { NO_SEAWEED, startSeaweed } from '../backend/test/support/seaweed.js';
import { startWorld } from '../backend/test/support/world.js';
import { linkTo } from './support/link.js';

const picture = await distinctPicture();

async function assertUnavailable(answer, message) {
  const { status, body } = await answer;
  assert.deepEqual([status, body.error?.code], [503, 'unavailable']);
  assert.match(body.error.message, message);
}

async function worldWithMatch(t, options) {
  const world = await startWorld({ gateways: { checker: approvingChecker }, ...options });
  t.after(() => world.stop());
  const [member, partner] = await world.members(2);
  const matchId = await world.match(member, partner);
  const frame = { type: 'message.send', clientId: newClientId(), matchId, text: 'Kept' };
  return { world, member, frame };
}

/** The app sends a refused message again under the same clientId. */
async function assertStoredOnce(member, frame) {
  await eventually(
    'the message is taken',
    async () => (await (await member.socket()).ask(frame)).type === 'ack',
  );
  const { items } = await ok(member.get(`/matches/${frame.matchId}/messages`));
  assert.deepEqual(
    items.map(({ seq, text }) => [seq, text]),
    [[1, 'Kept']],
  );
}

// A mount that only the server's process sees needs no privileges, and goes when the process does.
const IN_PRIVATE = ['unshare', '--mount', '--map-root-user', 'sh', '-c'];
const MOUNT = 'mount -t tmpfs -o size=16m none "$DATA_DIR"';
const canMount = () =>
  spawnSync(IN_PRIVATE[0], [...IN_PRIVATE.slice(1), MOUNT], {
    env: { ...process.env, DATA_DIR: scratchFolder() },
  }).status === 0;

test(
  'a full disk, under SQLite, the media and the log',
  { skip: !canMount() && 'needs Linux with user namespaces' },
  async (t) => {
    const { world, member: signedUp, frame } = await worldWithMatch(t);
    await world.halt();
    const settings = {
      DATA_DIR: scratchFolder(),
      PORT: await reservePort(),
      FROM: world.settings.DATA_DIR,
    };
    const script = `${MOUNT} && cp -r "$FROM"/. "$DATA_DIR" && echo "http://127.0.0.1:$PORT" && exec "$0" "$1" >"$DATA_DIR/log"`;
    const node = await listening(
      launch([...IN_PRIVATE, script, process.execPath, SERVE], settings),
    );
    t.after(() => node.stop());
    const member = clientOf(node.url, signedUp.token);
    const socket = await eventually('the server starts', () => member.socket());

    const filler = path.join(`/proc/${node.pid}/root`, settings.DATA_DIR, 'filler');
    assert.throws(() => writeFileSync(filler, Buffer.alloc(17 * 2 ** 20)), { code: 'ENOSPC' });
    assert.match((await socket.ask(frame)).error.message, /out of disk space/);
    await assertUnavailable(member.upload(picture), /out of disk space/);
    // Enough of them to outgrow the log's last block.
    for (let tries = 0; tries < 10; tries += 1) {
      await assertUnavailable(member.patch('/profile', { bio: 'Not saved' }), /out of disk space/);
    }
    assert.notEqual((await ok(member.get('/account'))).profile.bio, 'Not saved');

    rmSync(filler);
    await assertStoredOnce(member, frame);
    await ok(member.get((await ok(member.upload(picture))).url));
  },
);

test(
  'a full disk, as PostgreSQL reports it',
  { skip: !postgresAvailable() && 'PostgreSQL is not installed' },
  async (t) => {
    const { world, member, frame } = await worldWithMatch(t, { engine: 'postgres' });
    const { db } = world.ctx;
    await db.run`create function refuse() returns trigger language plpgsql as 'begin raise disk_full; end'`;
    await db.run`create trigger full_disk before insert on messages execute function refuse()`;
    assert.match((await (await member.socket()).ask(frame)).error.message, /out of disk space/);
    await db.run`drop trigger full_disk on messages`;
    await assertStoredOnce(member, frame);
  },
);

test(
  'a database that is down',
  { skip: !postgresPrograms() && 'PostgreSQL is not installed' },
  async (t) => {
    const postgres = await startPostgres();
    const { world, member, frame } = await worldWithMatch(t, {
      env: { DATABASE_URL: postgres.url },
    });
    t.after(postgres.stop);
    const socket = await member.socket();

    await postgres.crash();
    await socket.closed;
    for (const answer of [
      () => world.visitor.get('/health'),
      () => world.visitor.post('/auth/code', { email: member.email }),
      () => member.get('/deck?mode=dating'),
      () => member.upload(picture),
    ]) {
      await assertUnavailable(answer(), /cannot use its database/);
    }
    await world.runJobs();

    await postgres.start();
    await ok(world.visitor.get('/health'));
    assert.equal((await fetch(`${world.url}/health`, { method: 'HEAD' })).status, 200);
    await assertStoredOnce(member, frame);
  },
);

test('a media store that cannot be reached', { skip: NO_SEAWEED }, async (t) => {
  const { bucket, stop } = await startSeaweed();
  t.after(stop);
  const link = await linkTo(bucket.url);
  t.after(link.cut);
  const env = {
    BUCKET_URL: link.url,
    BUCKET_ACCESS_KEY: bucket.accessKey,
    BUCKET_SECRET_KEY: bucket.secretKey,
  };
  const { world, member, frame } = await worldWithMatch(t, { env });
  const [{ url }] = (await ok(member.get('/account'))).photos;
  const doomed = await world.addPhoto(member);

  await link.cut();
  await assertUnavailable(member.upload(picture), /Photos and voice clips are unavailable/);
  await assertUnavailable(member.get(url), /Photos and voice clips are unavailable/);
  await ok(member.delete(`/media/${doomed}`));
  await assertStoredOnce(member, frame);

  await link.mend();
  await ok(member.get(url));
  await ok(member.upload(picture));
  await world.runJobs();
  const { photos } = await ok(member.get('/account'));
  assert.deepEqual(
    photos.map(({ status }) => status),
    ['approved', 'approved'],
  );
  assert.equal(await world.ctx.files.get(doomed), null, 'what was deleted meanwhile is erased');
  assert.ok(!readdirSync(world.settings.DATA_DIR).includes('media'));
});
