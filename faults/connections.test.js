// What can stand between the server and PostgreSQL: a pooler, and a certificate.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { chmodSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { SetupError } from '../backend/app/errors.js';
import { openMigrated } from '../backend/app/wiring.js';
import { clientOf } from '../backend/test/support/client.js';
import { reservePort } from '../backend/test/support/ports.js';
import {
  freshPostgres,
  postgresAvailable,
  postgresPrograms,
  queryOnce,
  startPostgres,
  unprivilegedUser,
} from '../backend/test/support/postgres.js';
import { scratchFolder } from '../backend/test/support/processes.js';
import { eventually, findProgram } from '../backend/test/support/programs.js';
import { startWorld } from '../backend/test/support/world.js';

const pgbouncer = findProgram('pgbouncer', ['/usr/sbin']);
const noPooler = !(pgbouncer && postgresAvailable()) && 'PgBouncer is not installed';

const opening = async (databaseUrl) => (await openMigrated({ databaseUrl, region: 'US' })).close();
const refusal = (words) => (error) => error instanceof SetupError && words.test(error.message);

/** A new database, and an address for it through PgBouncer. */
async function pooled(t, settings) {
  const database = await freshPostgres();
  const url = new URL(database.url);
  const [folder, port] = [scratchFolder(), await reservePort()];
  chmodSync(folder, 0o755);
  const file = path.join(folder, 'pgbouncer.ini');
  const password = url.password && `password=${decodeURIComponent(url.password)}`;
  const lines = [
    '[databases]',
    `* = host=${url.hostname} port=${url.port || 5432} user=${url.username} ${password}`,
    '[pgbouncer]',
    ...['listen_addr = 127.0.0.1', `listen_port = ${port}`, 'unix_socket_dir ='],
    ...['auth_type = any', 'default_pool_size = 30', ...settings],
  ];
  writeFileSync(file, lines.join('\n'));
  const child = spawn(pgbouncer, [file], { ...unprivilegedUser(), cwd: folder, stdio: 'ignore' });
  url.host = `127.0.0.1:${port}`;
  t.after(() => (child.kill('SIGKILL'), database.drop()));
  await eventually('PgBouncer answers', () => queryOnce(url.href, 'select 1'));
  return url.href;
}

for (const order of ['server_round_robin = 0', 'server_round_robin = 1']) {
  test(
    `PgBouncer in transaction mode is refused before anything is written (${order})`,
    { skip: noPooler },
    async (t) => {
      const url = await pooled(t, ['pool_mode = transaction', order]);
      await Promise.all([1, 2].map(() => queryOnce(url, 'select pg_sleep(0.05)')));
      await assert.rejects(opening(url), refusal(/transaction.*pool_mode = session/));
      assert.deepEqual(
        await queryOnce(url, "select 1 from pg_tables where schemaname = 'public'"),
        [],
      );
    },
  );
}

test('two nodes chat through PgBouncer in session mode', { skip: noPooler }, async (t) => {
  const east = await startWorld({
    env: { DATABASE_URL: await pooled(t, ['pool_mode = session']) },
  });
  const west = await startWorld({ env: east.settings });
  try {
    const [ana, bo] = await east.members(2);
    const matchId = await east.match(ana, bo);
    const [anas, bos] = [await ana.socket(), await clientOf(west.url, bo.token).socket()];
    const { message } = await anas.ask({ type: 'message.send', matchId, text: 'Hello' });
    assert.deepEqual((await bos.next('message.new')).message, message);
  } finally {
    await west.stop();
    await east.stop();
  }
});

test(
  'sslmode=require checks the certificate, says so, and each remedy that it names works',
  { skip: !(postgresPrograms() && findProgram('openssl')) && 'PostgreSQL is not installed' },
  async (t) => {
    const postgres = await startPostgres();
    t.after(postgres.stop);
    const [{ data_directory: cwd }] = await queryOnce(postgres.url, 'show data_directory');
    const request = `req -x509 -nodes -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -subj /CN=localhost
      -addext subjectAltName=DNS:localhost,IP:127.0.0.1 -keyout server.key -out server.crt`;
    execFileSync('openssl', request.split(/\s+/), { ...unprivilegedUser(), cwd, stdio: 'pipe' });
    await queryOnce(postgres.url, 'alter system set ssl = on');
    await queryOnce(postgres.url, 'select pg_reload_conf()');
    await eventually('TLS is on', () => queryOnce(`${postgres.url}?sslmode=no-verify`, 'select 1'));

    const required = `${postgres.url}?sslmode=require`;
    await assert.rejects(opening(required), refusal(/self.signed.*sslmode=require.*verify-full/));
    await opening(`${required}&sslrootcert=${path.join(cwd, 'server.crt')}`);
    await opening(`${postgres.url}?sslmode=no-verify`);
  },
);
