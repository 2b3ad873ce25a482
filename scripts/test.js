// `npm test` runs every suite, and `npm test -- NAME...` the named ones.
import { buildPhones, WEB_BUILD } from './build.js';
import { runJest, runNodeTests } from './runners.js';
import { setUp } from './setup.js';
import { CORES, giveUp, secondsSince } from './steps.js';

// The main file of each subject, apart from those that load the photo models.
const QUICK =
  /^rules|\b(access|ageGate|blocks|chat|deck|ideas|location|mail|notifications|profile|reversals|rooms|signIn|socket)\.test/;

const SUITES = {
  quick: {
    onRequest: true,
    run() {
      process.env.TEST_ENGINES = 'sqlite';
      return runNodeTests(['rules', 'backend/test'], CORES, { only: QUICK }).finally(
        () => delete process.env.TEST_ENGINES,
      );
    },
  },
  server: {
    needs: ['postgres', 'seaweed', 'deployment'],
    run: () => runNodeTests(['rules', 'backend', 'website', 'bench', 'scripts'], CORES),
  },
  phone: { run: () => runJest(CORES) },
  bundles: {
    web: true,
    // It has no time limits, so it can take what the other suites leave while they wait.
    background: true,
    run: () => buildPhones({ background: true }).then(() => ({ passed: 1 })),
  },
  faults: { needs: ['postgres'], run: () => runNodeTests(['faults'], CORES) },
  package: {
    web: true,
    run: () => runNodeTests(['bin'], 1, { minutes: process.env.PACKAGE_FULL ? 30 : 10 }),
  },
  browser: {
    web: true,
    needs: ['chromium'],
    // Each file has a browser and a server. One alone leaves a core idle while it waits for frames.
    run: () => runNodeTests(['e2e'], Math.min(CORES, 2)),
  },
};

const names =
  process.argv.length > 2
    ? process.argv.slice(2)
    : Object.keys(SUITES).filter((name) => !SUITES[name].onRequest);
const unknown = names.find((name) => !Object.hasOwn(SUITES, name));
if (unknown) {
  giveUp(new Error(`There is no suite "${unknown}". Try: ${Object.keys(SUITES).join(', ')}.`));
}
await setUp({ web: names.some((name) => SUITES[name].web) }).catch(giveUp);

// These import installed packages, so they wait for the set-up.
const { postgresAvailable, startPostgres } = await import('../backend/test/support/postgres.js');
const { findProgram } = await import('../backend/test/support/programs.js');
const { findChromium } = await import('../e2e/support/chromium.js');

const MISSING = {
  postgres:
    !postgresAvailable() &&
    'the PostgreSQL tests. Install it (apt install postgresql, or brew install postgresql) so that initdb is on PATH.',
  seaweed:
    !findProgram('weed') &&
    'the media bucket tests. Put the `weed` program of SeaweedFS on PATH (conda-forge and Homebrew: seaweedfs).',
  deployment:
    !(findProgram('caddy') && findProgram('docker-compose')) &&
    'the tests of the Caddyfile and compose.yaml. Put `caddy` and `docker-compose` on PATH (conda-forge has both).',
  chromium:
    !findChromium() &&
    'the browser tests. Install Chromium (apt install chromium), or set CHROMIUM_PATH.',
};
const needs = new Set(names.flatMap((name) => SUITES[name].needs ?? []));
const advice = [...needs].filter((need) => MISSING[need]).map((need) => `Skipped ${MISSING[need]}`);

process.env.WEB_DIR = WEB_BUILD;
if (needs.has('postgres') && !MISSING.postgres) {
  process.env.TEST_DATABASE_URL ||= (await startPostgres()).url;
}
// An orderly exit takes that server and its folder along.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));

async function runSuite(name) {
  if (name === 'browser' && MISSING.chromium) return { skipped: 1 };
  console.log(`\n== ${name} ==`);
  return SUITES[name].run().catch((error) => {
    console.error(error.message);
    return { failed: 1 };
  });
}

const results = {};
async function record(name) {
  const start = Date.now();
  const counts = await runSuite(name);
  results[name] = { passed: 0, failed: 0, skipped: 0, ...counts, seconds: secondsSince(start) };
}

const beside = names.filter((name) => SUITES[name].background).map(record);
for (const name of names) if (!SUITES[name].background) await record(name);
await Promise.all(beside);

const total = (column) => Object.values(results).reduce((sum, row) => sum + row[column], 0);
const skipsFail = Boolean(process.env.CI) && total('skipped') + advice.length > 0;
console.table(results);
for (const line of advice) console.log(line);
if (skipsFail) console.log('In CI, a skipped test is a failure.');
console.log(`${total('passed')} passed, ${total('failed')} failed, ${total('skipped')} skipped`);
process.exitCode = total('failed') > 0 || skipsFail ? 1 : 0;
