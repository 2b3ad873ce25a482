// Copies rows by reading the schema itself, so that a new table needs no change here.
import { sql } from 'kysely';
import { SetupError } from '../app/errors.js';

// PostgreSQL takes 65,535 values in a statement.
const BATCH = 500;

/** The app's tables in a SQLite database, each after those that it refers to. */
export async function tablesOf(db) {
  const links = await db.all`
    select t.name, k."table" as parent from sqlite_schema t left join pragma_foreign_key_list(t.name) k
    where t.type = 'table' and t.name not like 'sqlite%' and t.name not like 'kysely%'`;
  const ordered = new Set();
  function place(table) {
    for (const { name, parent } of links)
      if (name === table && parent && parent !== name) place(parent);
    ordered.add(table);
  }
  for (const { name } of links) place(name);
  return [...ordered];
}

async function copyTable(from, to, table) {
  const columns =
    await from.all`select name from pragma_table_info(${table}) where pk > 0 order by pk`;
  const key = sql.join(columns.map(({ name }) => sql.id(name)));
  let copied = 0;
  for (let after = sql``; ;) {
    const rows = await from.all`
      select json_array(${key}) as place, * from ${sql.table(table)} ${after} order by ${key} limit ${BATCH}`;
    if (!rows.length) return copied;
    await to.insert(
      table,
      rows.map(({ place, ...row }) => row),
    );
    copied += rows.length;
    after = sql`where (${key}) > (${sql.join(JSON.parse(rows.at(-1).place))})`;
  }
}

export async function refuseIfInUse(db) {
  if (await db.one`select 1 as found from users limit 1`) {
    throw new SetupError('The database at DATABASE_URL already has members; name an empty one.');
  }
}

/** From SQLite into an unused PostgreSQL database, all or nothing. Gives the number of rows. */
export async function copyRows(from, to) {
  const tables = await tablesOf(from);
  const total = await to.transaction(async (trx) => {
    await trx.run`lock table ${sql.join(tables.map(sql.table))}`;
    await refuseIfInUse(trx);
    // A new database is not quite empty: migrations open the first rooms.
    await trx.run`truncate ${sql.join(tables.map(sql.table))}`;
    let copied = 0;
    for (const table of tables) copied += await copyTable(from, trx, table);
    return copied;
  });
  // Without statistics the first deals would scan whole tables.
  await to.run`analyze ${sql.join(tables.map(sql.table))}`;
  return total;
}
