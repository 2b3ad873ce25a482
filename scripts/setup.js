import { buildWeb } from './build.js';
import { installPackages, prepareSqlite } from './install.js';
import { giveUp } from './steps.js';

/** Takes a bare clone to one that runs, skipping whatever is up to date. */
export async function setUp({ web }) {
  await installPackages();
  // Both are waited for, so that a failure of one leaves no orphan of the other.
  const results = await Promise.allSettled([prepareSqlite(), web && buildWeb()]);
  const failure = results.find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
}

if (process.argv[1] === import.meta.filename) await setUp({ web: true }).catch(giveUp);
