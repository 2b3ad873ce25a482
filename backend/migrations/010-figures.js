import { sql } from 'kysely';

const STATEMENTS = [
  'create index users_by_joining on users (created_at, id)',
  'create index matches_by_time on matches (created_at, id)',
  "create index photo_cases_by_time on cases (created_at, id) where kind = 'photo'",
  'create table present_weeks (monday integer primary key, members integer not null)',
  // Day 0 was a Thursday. Of earlier weeks, only those whose last visit fell in them are known.
  `insert into present_weeks select seen_day - (seen_day + 3) % 7, count(*) from users
    where seen_day is not null group by 1`,
];

export async function up(db) {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
