// Each folder here is a made-up community as a release stored it (record.js).
import { cpSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { readConfig } from '../../app/config.js';
import { restore } from '../../commands/storage.js';
import { freshPostgres, queryOnce } from '../support/postgres.js';
import { scratchFolder } from '../support/processes.js';

export const RELEASES = readdirSync(import.meta.dirname)
  .filter((name) => /^\d/.test(name))
  .map((version) => {
    const file = (name) => path.join(import.meta.dirname, version, name);
    return { version, file, facts: JSON.parse(readFileSync(file('facts.json'), 'utf8')) };
  });

/** The settings of an installation that the release left on `engine`, not yet migrated. */
export async function installationOf(release, engine) {
  const DATA_DIR = scratchFolder();
  cpSync(release.file('backup'), DATA_DIR, { recursive: true });
  if (engine === 'sqlite') return { env: { DATA_DIR } };
  const { url, drop } = await freshPostgres();
  await queryOnce(url, readFileSync(release.file('postgres.sql'), 'utf8'));
  return { env: { DATA_DIR, DATABASE_URL: url }, drop };
}

/** The settings of an installation that today's code filled from the release's backup. */
export async function restoredFrom(release, engine) {
  const { url, drop } = engine === 'postgres' ? await freshPostgres() : {};
  const env = { DATA_DIR: scratchFolder(), DATABASE_URL: url };
  await restore(readConfig(env), release.file('backup'));
  return { env, drop };
}
