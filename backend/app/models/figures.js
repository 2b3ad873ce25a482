// What the community's figures are counted from. The long reads take `(last, size)`, a slice at a time.
import { sql } from 'kysely';
import { some } from './fragments.js';

function madeSince(db, table, columns, since, only = sql`true`) {
  return (last = { createdAt: since, id: '' }, size) => db.all`
    select id, created_at, ${columns} from ${sql.table(table)}
    where ${only} and (created_at, id) > (${last.createdAt}, ${last.id})
    order by created_at, id limit ${size}`;
}

const counted = (condition) => sql`cast(${condition} as integer)`;

export const membersSince = (db, since) =>
  madeSince(
    db,
    'users',
    sql`1 as joined, ${counted(some`profiles where user_id = users.id`)} as set_up`,
    since,
  );

export const matchesSince = (db, since) =>
  madeSince(
    db,
    'matches',
    sql`1 as matches, ${counted(sql`last_seq > 0`)} as started,
      ${counted(sql`low_last > 0 and high_last > 0`)} as answered`,
    since,
  );

/** A second look at a rejected photo is the member's doing, and no hold. */
export const holdsSince = (db, since) =>
  madeSince(
    db,
    'cases',
    sql`1 - second_look as held, (1 - second_look) * ${counted(sql`status = 'dismissed'`)} as overturned`,
    since,
    sql`kind = 'photo'`,
  );

/** One row for each member whose last deck was empty, in either mode. */
export const emptyDecks = (db) => (last, size) => db.all`
  select p.user_id, p.state, u.seen_day from (
    select distinct user_id from empty_decks where user_id > ${last?.userId ?? ''} order by user_id limit ${size}) e
  join profiles p on p.user_id = e.user_id join users u on u.id = e.user_id order by p.user_id`;

export const presentSince = (db, monday) =>
  db.all`select monday, members from present_weeks where monday >= ${monday}`;

/** A moderator's figures leave out the cases about them. */
export const openCases = (db, readerId = '') =>
  db.one`select count(*) as open, min(created_at) as oldest from cases
    where status = 'open' and target_user_id <> ${readerId}`;

export const oldestMediaWork = (db, now) => db.one`select
  (select min(created_at) from media where check_at is not null) as photo_checks,
  (select min(erase_at) from media
      where erase_at <= ${now} and not ${some`case_media where media_id = media.id`}) as erasures`;
