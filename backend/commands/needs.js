import { existsSync } from 'node:fs';
import { SetupError } from '../app/errors.js';

/** A command run from the wrong folder must not make a new database there and report success. */
export function needSqlite({ sqliteFile }) {
  if (!existsSync(sqliteFile)) {
    throw new SetupError(
      `There is no database at ${sqliteFile}; run this in the server's folder, after its first start.`,
    );
  }
}
