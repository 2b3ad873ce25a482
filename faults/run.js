// `npm run faults -- [KILLS] [SEED]`
import { setUp } from '../scripts/setup.js';
import { giveUp, secondsSince } from '../scripts/steps.js';

const [kills = 50, seed = 1] = process.argv.slice(2).map(Number);
if (!Number.isInteger(kills) || kills < 1 || kills > 500 || !Number.isInteger(seed)) {
  giveUp(new Error('Usage: npm run faults -- [KILLS, from 1 to 500] [SEED]'));
}
await setUp({ web: false }).catch(giveUp);
const { postgresPrograms } = await import('../backend/test/support/postgres.js');
const { killRun } = await import('./support/killRun.js');
const { MOST_KILLS, mailRun } = await import('./support/mailRun.js');

const results = {};
const mailResults = {};
for (const engine of postgresPrograms() ? ['sqlite', 'postgres'] : ['sqlite']) {
  const start = Date.now();
  const onRound = (done, rounds) =>
    done % 10 === 0 && console.log(`${engine}: ${done} of ${rounds} faults`);
  results[engine] = {
    ...(await killRun({ engine, kills, seed, onRound })),
    seconds: secondsSince(start),
  };
  mailResults[engine] = await mailRun({ engine, kills: Math.min(kills, MOST_KILLS), seed });
}
console.table(results);
console.table(mailResults);
if (!results.postgres) console.log('Skipped PostgreSQL: put its initdb on PATH.');
console.log('Nothing acknowledged was lost or repeated, and no photo is left on "checking".');
console.log('No due mail was lost, and one was repeated only where a kill fell before its commit.');
