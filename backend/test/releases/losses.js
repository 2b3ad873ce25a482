import { sql } from 'kysely';
import { CHANGED_COLUMNS, CHANGED_READS, CHANGED_TABLES } from './changes.js';

/** The paths at which `after` lacks or alters something of `before`. New fields are no loss. */
function differences(before, after, path) {
  if (!before || typeof before !== 'object' || !after) return before === after ? [] : [path];
  const keys = [...Object.keys(before), ...(Array.isArray(before) ? ['length'] : [])];
  return keys.flatMap((key) => differences(before[key], after[key], path ? `${path}.${key}` : key));
}

export const lostReads = (before, after) =>
  differences(before, after, '').filter((path) => !CHANGED_READS.some((it) => it.test(path)));

export async function rowsOf(db, tables) {
  const rows = {};
  for (const table of tables.filter((name) => !CHANGED_TABLES[name])) {
    rows[table] = await db.all`select * from ${sql.table(table)}`;
  }
  return rows;
}

/** The rows of `before` that `after` no longer holds with all their values. */
export function lostRows(before, after) {
  const holds = (table, row) => (other) =>
    Object.keys(row).every((key) => row[key] === other[key] || CHANGED_COLUMNS[`${table}.${key}`]);
  return Object.entries(before).flatMap(([table, rows]) =>
    rows.filter((row) => !after[table].some(holds(table, row))).map((row) => ({ table, row })),
  );
}
