import { execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import pg from 'pg';
import { reservePort } from './ports.js';
import { eventually, findProgram } from './programs.js';

// Debian and Ubuntu keep the server's programs off PATH.
const DEBIAN_HOME = '/usr/lib/postgresql';

/** The folder of PostgreSQL's server programs, or null. */
export function postgresPrograms() {
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME).sort((a, b) => b - a) : [];
  const initdb = findProgram(
    'initdb',
    versions.map((version) => join(DEBIAN_HOME, version, 'bin')),
  );
  return initdb && dirname(realpathSync(initdb));
}

export const postgresAvailable = () => Boolean(process.env.TEST_DATABASE_URL || postgresPrograms());

export async function queryOnce(url, text, values) {
  const client = new pg.Client(url);
  // The query's own rejection reports a lost connection.
  client.on('error', () => {});
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

// PostgreSQL refuses to run as root.
export function unprivilegedUser() {
  if (process.getuid?.() !== 0) return {};
  const id = (flag) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

/**
 * Starts a throwaway server on loopback, which ends with this process at the latest.
 * `crash()` ends it without a checkpoint, and `start()` brings it back on the same port and data.
 * Unless `durable`, it does not sync to disk: that survives a crash, though not a power cut.
 */
export async function startPostgres({ durable = false } = {}) {
  const programs = postgresPrograms();
  if (!programs) throw new Error("PostgreSQL's initdb is not on PATH.");
  const folder = mkdtempSync(join(tmpdir(), 'lld-postgres-'));
  const user = unprivilegedUser();
  if (user.uid) chownSync(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder };
  const data = ['-D', join(folder, 'data')];
  const cluster = ['-U', 'postgres', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync'];
  execFileSync(join(programs, 'initdb'), [...data, ...cluster], { ...options, stdio: 'pipe' });

  const port = await reservePort();
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  const settings = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    max_connections: 300,
    fsync: durable ? 'on' : 'off',
  }).flatMap(([name, value]) => ['-c', `${name}=${value}`]);

  let child;
  async function start() {
    child = spawn(join(programs, 'postgres'), [...data, ...settings], {
      ...options,
      stdio: 'ignore',
    });
    child.unref();
    await eventually('PostgreSQL answers', () => queryOnce(url, 'select 1'));
  }
  async function crash() {
    if (child.exitCode !== null || child.signalCode) return;
    child.ref();
    child.kill('SIGQUIT');
    await once(child, 'exit');
  }
  function discard() {
    process.off('exit', discard);
    child.kill('SIGQUIT');
    rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
  }

  process.on('exit', discard);
  await start();
  return { url, start, crash, stop: () => crash().then(discard) };
}

let ownServer;

/** A new empty database, on the server of TEST_DATABASE_URL or else on a throwaway one. */
export async function freshPostgres() {
  const serverUrl = process.env.TEST_DATABASE_URL || (await (ownServer ??= startPostgres())).url;
  const name = `lld_test_${randomBytes(8).toString('hex')}`;
  await queryOnce(serverUrl, `create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = `/${name}`;
  return {
    url: url.href,
    drop: () => queryOnce(serverUrl, `drop database if exists ${name} with (force)`),
  };
}
