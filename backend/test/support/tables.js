import { sql } from 'kysely';

/** Every row of every table, as JSON text by table name. */
async function dumpTables({ db }) {
  const dump = {};
  for (const { name } of await db.kysely.introspection.getTables()) {
    dump[name] = JSON.stringify(await db.all`select * from ${sql.table(name)}`);
  }
  return dump;
}

/** The names of the tables in which the text appears. */
export const tablesHolding = async (ctx, text) =>
  Object.entries(await dumpTables(ctx))
    .filter(([, rows]) => rows.includes(text))
    .map(([name]) => name)
    .sort();
