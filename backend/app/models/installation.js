export const ping = (db) => db.one`select 1 as up from installation limit 1`;

export const find = (db, name) => db.one`select value from installation where name = ${name}`;

export const set = (db, name, value) => db.upsert('installation', { name }, { value });

/** Stores the value unless one is there, and gives the one that stands. */
export async function settle(db, name, value) {
  await db.insertNew('installation', { name, value });
  return (await db.one`select value from installation where name = ${name}`).value;
}
