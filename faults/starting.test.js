// The real server's process, from a bad start to a clean stop.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { connect } from 'node:net';
import path from 'node:path';
import { test } from 'node:test';
import { CLOSE_CODES } from '@left-leaning-dating/rules';
import { clientOf, ok, outcome } from '../backend/test/support/client.js';
import { reservePort } from '../backend/test/support/ports.js';
import { freshPostgres } from '../backend/test/support/postgres.js';
import {
  launch,
  listening,
  scratchFolder,
  SERVE,
  startNode,
} from '../backend/test/support/processes.js';
import { eventually } from '../backend/test/support/programs.js';
import { ENGINES, startWorld } from '../backend/test/support/world.js';

async function assertRefuses(settings, sentence, folder) {
  const run = launch([process.execPath, SERVE], { PORT: 0, ...settings }, folder);
  const { code, stderr } = await run.ended;
  assert.match(stderr, sentence);
  assert.match(stderr, /^[^\n]+\.\n$/, 'one sentence and no stack');
  assert.equal(code, 1);
  return stderr;
}

function fileWith(name, text) {
  const file = path.join(scratchFolder(), name);
  writeFileSync(file, text);
  return file;
}

const SMTP_URL = 'smtp://127.0.0.1:2525';
const SERVER_SECRET = 'long enough to be a secret';

for (const [what, settings, sentence] of [
  ['a PORT that is no number', { PORT: 'eighty' }, /^PORT must be a whole number/],
  [
    'a DATABASE_URL of another kind',
    { DATABASE_URL: 'mysql://127.0.0.1/app' },
    /^DATABASE_URL must be/,
  ],
  [
    'a DATABASE_URL that cannot be read',
    { DATABASE_URL: 'postgres://a:b#c@127.0.0.1:x/app' },
    /DATABASE_URL/,
  ],
  [
    'a DATA_DIR that is a file',
    { DATA_DIR: fileWith('data', '') },
    /^DATA_DIR .* must be a folder/,
  ],
  [
    'a damaged database',
    { DATA_DIR: path.dirname(fileWith('app.sqlite', 'x'.repeat(9999))) },
    /cannot be opened/,
  ],
  ['production without mail', { NODE_ENV: 'production', SERVER_SECRET }, /^Set SMTP_URL:/],
  [
    'production with no sender of its own',
    { NODE_ENV: 'production', SMTP_URL, SERVER_SECRET },
    /^Set MAIL_FROM /,
  ],
  ['production without a secret', { NODE_ENV: 'production', SMTP_URL }, /^Set SERVER_SECRET:/],
]) {
  test(`${what} is refused in one sentence`, () => assertRefuses(settings, sentence));
}

test('a database that does not answer is refused in one sentence, without its password', async () => {
  const DATABASE_URL = `postgres://app:hunter2@127.0.0.1:${await reservePort()}/app`;
  assert.doesNotMatch(
    await assertRefuses({ DATABASE_URL }, /DATABASE_URL cannot be opened/),
    /hunter2/,
  );
});

test('.env is read, no setting fixes the code, and a second server is told that the port is busy', async (t) => {
  const PORT = await reservePort();
  const untidy = `\uFEFFPORT = ${PORT}\r\n  \r\n  # Brazil\r\nREGION="br" \r\nDEMO=1`;
  const folder = path.dirname(fileWith('.env', untidy));
  const node = await listening(launch([process.execPath, SERVE], {}, folder));
  t.after(() => node.stop());
  const { region, demo } = await ok(clientOf(`http://127.0.0.1:${PORT}`).get('/config'));
  assert.deepEqual({ region, demo }, { region: 'BR', demo: null });
  await assertRefuses({ PORT }, /^Port \d+ is already in use/);
});

test('a .env in UTF-16, as PowerShell writes it, is refused and not ignored', () => {
  const file = fileWith('.env', Buffer.from('\uFEFFREGION=BR\r\n', 'utf16le'));
  return assertRefuses({}, /^\.env must be saved as UTF-8/, path.dirname(file));
});

test('a connection that never sends a request does not hold up the stop', async () => {
  const world = await startWorld();
  const accepted = once(world.app.server, 'connection');
  const silent = connect(new URL(world.url).port, '127.0.0.1').resume();
  await accepted;
  const stopped = world.stop();
  await eventually('the server hangs up', () => silent.closed).finally(() => silent.destroy());
  await stopped;
});

/** Sends the head of a request, and gives a function that sends its body and reads the answer. */
async function beginRequest(url, token, body) {
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const outgoing = request(`${url}/profile`, { method: 'PATCH', headers });
  outgoing.flushHeaders();
  await once(outgoing, 'continue');
  return async () => (await once(outgoing.end(JSON.stringify(body)), 'response'))[0].resume();
}

for (const { engine, skip } of ENGINES) {
  test(`data from a newer release is refused (${engine})`, { skip }, async (t) => {
    const world = await startWorld({ engine });
    t.after(() => world.stop());
    await world.ctx.db.insert('kysely_migration', {
      name: '999-future',
      timestamp: '2099-01-01T00:00:00.000Z',
    });
    await assertRefuses(world.settings, /^This database was written by a newer release/);
  });

  test(
    `nodes that start together on an empty database migrate it once (${engine})`,
    { skip },
    async (t) => {
      const database = engine === 'postgres' ? await freshPostgres() : null;
      const settings = { PORT: 0, DATA_DIR: scratchFolder(), DATABASE_URL: database?.url };
      const nodes = [1, 2, 3].map(() => launch([process.execPath, SERVE], settings));
      t.after(() => Promise.all(nodes.map((node) => node.stop())).then(database?.drop));
      await Promise.all(nodes.map(listening));

      // The code is hashed with the secret, so this passes only if they also agree on that.
      const email = 'first@example.org';
      await ok(clientOf(nodes[0].url).post('/auth/code', { email }));
      const [, code] = await eventually('the code is printed', () =>
        /code is (\d{6})/.exec(nodes[0].stdout),
      );
      assert.equal(
        await outcome(clientOf(nodes[1].url).post('/auth/verify', { email, code })),
        'ok',
      );
      await ok(clientOf(nodes[2].url).get('/health'));
    },
  );

  test(
    `SIGTERM lets a request finish, invites sockets back, and ends cleanly (${engine})`,
    { skip },
    async (t) => {
      const world = await startWorld({ engine });
      t.after(() => world.stop());
      const member = await world.member();
      const node = await startNode(world.settings);
      const socket = await clientOf(node.url, member.token).socket();
      const finish = await beginRequest(node.url, member.token, {
        bio: 'Saved at the last moment',
      });

      const ended = node.stop('SIGTERM');
      assert.ok(![1006, ...Object.values(CLOSE_CODES)].includes(await socket.closed));
      const { statusCode, headers } = await finish();
      assert.deepEqual([statusCode, headers.connection], [200, 'close']);
      const { code, stdout, stderr } = await ended;
      assert.deepEqual({ code, stderr }, { code: 0, stderr: '' });
      assert.doesNotMatch(stdout, /"level":[456]0/);
      assert.equal((await ok(member.get('/account'))).profile.bio, 'Saved at the last moment');
    },
  );
}
