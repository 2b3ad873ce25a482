// A real server on loopback, with a clock that tests can move and an inbox in place of SMTP.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { readConfig } from '../../app/config.js';
import { setRole } from '../../app/services/operator/operator.js';
import { startServer } from '../../app/wiring.js';
import { clientOf, ok } from './client.js';
import { giveApprovedPhoto, like, signUp } from './members.js';
import { reservePort } from './ports.js';
import { freshPostgres, postgresAvailable } from './postgres.js';

/** It runs on from `start`, unless `frozen`. */
function movableClock(start, frozen) {
  const real = frozen ? () => 0 : Date.now;
  let offset = (start === undefined ? Date.now() : Number(new Date(start))) - real();
  return {
    now: () => real() + offset,
    advance: (ms) => void (offset += ms),
    set: (time) => void (offset = Number(new Date(time)) - real()),
  };
}

export async function startWorld({
  engine = 'sqlite',
  env,
  limits,
  now,
  frozen,
  gateways,
  ...options
} = {}) {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'lld-world-'));
  const database = engine === 'postgres' ? await freshPostgres() : null;
  const settings = {
    PORT: 0,
    DATA_DIR: dataDir,
    DATABASE_URL: database?.url,
    WEB_DIR: process.env.WEB_DIR,
    ...env,
  };
  const config = readConfig({ ...settings, PORT: await reservePort() });
  const clock = movableClock(now, frozen);
  const mails = [];
  const logs = [];
  let server;

  const world = {
    engine,
    clock,
    mails,
    logs,
    settings,

    async start() {
      server = await startServer(config, {
        clock,
        limits: { addressCodesInTenMinutes: 100_000, ...limits },
        gateways: {
          ...(!config.smtp && { mail: { send: async (mail) => void mails.push(mail) } }),
          ...gateways,
        },
        logStream: {
          write(line) {
            logs.push(line);
            if (process.env.SHOW_LOG && JSON.parse(line).level >= 40) console.error(line);
          },
        },
        ...options,
      });
      Object.assign(world, {
        url: server.url,
        app: server.app,
        ctx: server.ctx,
        visitor: clientOf(server.url),
      });
    },
    /** Stops the server and keeps its data, for `start`. */
    async halt() {
      await server?.close();
      server = null;
      // Lets `fetch` see that its kept-alive connections have closed, before it is used again.
      for (let turn = 0; turn < 3; turn++) await nextTurn();
    },
    restart: () => world.halt().then(world.start),
    async stop() {
      await world.halt();
      await database?.drop();
      rmSync(dataDir, { recursive: true, force: true });
    },
    runJobs: () => server.app.jobs.runAll(),
    /** Moves the clock back. A job that was still running would take what is made next for expired. */
    async rewind(time) {
      await world.runJobs();
      clock.set(time);
    },

    codeFor: (email) =>
      mails
        .findLast(({ to, background }) => !background && to === email.trim().toLowerCase())
        ?.text.match(/\d{6}/)[0],
    /** Asks for a code and gives the answer to it. */
    async signIn(email) {
      await ok(world.visitor.post('/auth/code', { email }));
      return ok(world.visitor.post('/auth/verify', { email, code: world.codeFor(email) }));
    },
    member: (wishes) => signUp(world, wishes),
    members: (count, wishes) =>
      Promise.all(Array.from({ length: count }, () => world.member(wishes))),
    addPhoto: (member) => giveApprovedPhoto(world.ctx, member.id),
    promote: (member) => setRole(world.ctx, member.email, 'moderator'),
    like: (from, to, mode = 'dating') => like(world, from, to, mode),
    async match(a, b, mode = 'dating') {
      await world.like(a, b, mode);
      return (await world.like(b, a, mode)).match.id;
    },
  };
  await world.start();
  return world;
}

export const ENGINES = [
  { engine: 'sqlite', skip: false },
  { engine: 'postgres', skip: !postgresAvailable() && 'PostgreSQL is not installed' },
].filter(({ engine }) => process.env.TEST_ENGINES?.includes(engine) ?? true);

/** Runs a suite on each engine. Its tests share one world, which is there once they start. */
export function onBothEngines(name, options, suite) {
  for (const { engine, skip } of ENGINES) {
    describe(`${name} (${engine})`, { skip }, () => {
      let started;
      before(async () => (started = await startWorld({ ...options, engine })));
      after(() => started?.stop());
      suite(new Proxy({}, { get: (_, key) => started[key] }), engine);
    });
  }
}
