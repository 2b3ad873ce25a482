import { Migrator } from 'kysely';
import { MIGRATIONS } from '../../../migrations/index.js';
import { SetupError } from '../../errors.js';

async function refuseNewerData(db, known) {
  const unknown = (await db.all`select name from kysely_migration`).find(
    ({ name }) => !known[name],
  );
  if (unknown) {
    throw new SetupError(
      `This database was written by a newer release (migration ${unknown.name}); run that release or a later one.`,
    );
  }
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
  await refuseNewerData(db, known);
  throw error;
}
