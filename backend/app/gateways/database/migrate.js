import { Migrator } from 'kysely';
import { MIGRATIONS } from '../../../migrations/index.js';
import { SetupError } from '../../errors.js';

/** The names of the migrations yet to run. Refuses data from a newer release. */
export async function pendingMigrations(db, known = MIGRATIONS) {
  const done = (await db.all`select name from kysely_migration`).map(({ name }) => name);
  const unknown = done.find((name) => !known[name]);
  if (unknown) {
    throw new SetupError(
      `This database was written by a newer release (migration ${unknown}); run that release or a later one.`,
    );
  }
  return Object.keys(known).filter((name) => !done.includes(name));
}

/** Brings the schema up to date, in one transaction. Safe to run from several nodes at once. */
export async function migrate(db, known = MIGRATIONS) {
  const { engine } = db;
  const checked = (name, up) => async (kysely) => {
    await up(kysely, engine.name);
    const orphans = await engine.tablesWithOrphans(kysely);
    if (orphans.length) {
      throw new SetupError(
        `Migration ${name} would leave rows of ${orphans.join(', ')} without their parent, so nothing was changed.`,
      );
    }
  };
  const migrations = Object.fromEntries(
    Object.entries(known).map(([name, { up }]) => [name, { up: checked(name, up) }]),
  );
  const migrator = new Migrator({
    db: db.kysely,
    provider: { getMigrations: async () => migrations },
  });
  const { error } = await engine.changingSchema(() => migrator.migrateToLatest());
  if (!error) return;
  // Where newer data is the cause, this says so.
  await pendingMigrations(db, known);
  throw error;
}
