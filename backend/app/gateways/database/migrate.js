import { Migrator } from 'kysely';
import { MIGRATIONS } from '../../../migrations/index.js';
import { SetupError } from '../../errors.js';

async function refuseNewerData(db) {
  const unknown = (await db.all`select name from kysely_migration`).find(
    ({ name }) => !MIGRATIONS[name],
  );
  if (unknown) {
    throw new SetupError(
      `This database was written by a newer release (migration ${unknown.name}); run that release or a later one.`,
    );
  }
}

/** Brings the schema up to date, in one transaction. Safe to run from several nodes at once. */
export async function migrate(db) {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, { up }]) => [
      name,
      { up: (kysely) => up(kysely, db.engine.name) },
    ]),
  );
  const migrator = new Migrator({
    db: db.kysely,
    provider: { getMigrations: async () => migrations },
  });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;
  await refuseNewerData(db);
  throw error;
}
