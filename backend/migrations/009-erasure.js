import { sql } from 'kysely';

export async function up(db) {
  await sql`alter table users add column erasing integer not null default 0`.execute(db);
  await sql`create index users_erasing on users (id) where erasing = 1`.execute(db);
}
