import assert from 'node:assert/strict';
import path from 'node:path';
import fc from 'fast-check';
import { reservePort } from '../../backend/test/support/ports.js';
import { startPostgres } from '../../backend/test/support/postgres.js';
import { startNode } from '../../backend/test/support/processes.js';
import { startWorld } from '../../backend/test/support/world.js';
import { auditMessages, auditPhotos, auditSwipes } from './audit.js';
import { ANSWERS_A_ROUND, gatherCrowd, Traffic } from './crowd.js';

const NODE = path.join(import.meta.dirname, 'unlimitedNode.js');
const KILLS_A_RESTART = 10;

/** The fault strikes after `answers` acknowledgements, while the rest of the round is under way. */
async function roundWithFault(traffic, number, answers, fault) {
  const moment = new Promise((resolve) => {
    traffic.onAnswer = () => --answers === 0 && resolve();
  });
  await Promise.all([traffic.round(number), moment.then(fault)]);
}

/**
 * Kills nodes in the middle of traffic, then checks that nothing acknowledged is lost or repeated.
 * On PostgreSQL there are two nodes, and the database is crashed too. All of it runs on loopback,
 * on servers and data of its own.
 */
export async function killRun({ engine, kills, seed, onRound = () => {} }) {
  const postgres = engine === 'postgres' ? await startPostgres() : null;
  const restarts = postgres ? Math.ceil(kills / KILLS_A_RESTART) : 0;
  const rounds = kills + restarts;
  const world = await startWorld({ env: { DATABASE_URL: postgres?.url } });
  const nodes = [];
  let traffic;
  try {
    const crowd = await gatherCrowd(world, rounds);
    await world.halt();

    const ports = [await reservePort(), ...(postgres ? [await reservePort()] : [])];
    const start = async (at) => {
      nodes[at] = await startNode({ ...world.settings, PORT: ports[at], LOG_LEVEL: 'error' }, NODE);
    };
    await Promise.all(ports.map((port, at) => start(at)));
    traffic = new Traffic(
      crowd,
      nodes.map(({ url }) => url),
    );

    const choices = fc.tuple(
      fc.integer({ min: 1, max: ANSWERS_A_ROUND - 1 }),
      fc.nat(ports.length - 1),
    );
    for (const [number, [answers, victim]] of fc
      .sample(choices, { seed, numRuns: rounds, unbiased: true })
      .entries()) {
      const fault =
        postgres && number % (KILLS_A_RESTART + 1) === 1
          ? () => postgres.crash().then(postgres.start)
          : () => nodes[victim].stop('SIGKILL').then(() => start(victim));
      await roundWithFault(traffic, number, answers, fault);
      for (const node of nodes)
        assert.equal(node.code, undefined, `a node died by itself: ${node.stderr}`);
      onRound(number + 1, rounds);
    }

    const held = await auditPhotos(traffic, nodes[0].url);
    // The last word is the disk's, with no node given the chance to close down.
    await Promise.all(nodes.map((node) => node.stop('SIGKILL')));
    await world.start();
    await auditMessages(traffic, world.url);
    const matches = await auditSwipes(traffic, world.ctx.db);
    if (!postgres)
      assert.deepEqual(await world.ctx.db.all`pragma integrity_check`, [{ integrityCheck: 'ok' }]);

    const { messages, swipes, photos, repeats } = traffic;
    return {
      kills,
      restarts,
      messages: messages.length,
      swipes: swipes.length,
      matches,
      photos: photos.length,
      held,
      repeats,
    };
  } finally {
    traffic?.stop();
    await Promise.all(nodes.map((node) => node.stop('SIGKILL')));
    await world.stop();
    await postgres?.stop();
  }
}
