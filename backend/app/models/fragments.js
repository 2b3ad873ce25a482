// Pieces of SQL that several models share. A `column` argument is SQL text, never input.
import { LIMITS, PAST_MATCH_NAME, REMOVED_NAME } from '@left-leaning-dating/rules';
import { sql } from 'kysely';

export const NOTHING = sql``;

/** One more than a page, which tells whether another page follows. */
export const PAGE = sql.lit(LIMITS.page + 1);

/**
 * Whether a table has such a row: some`blocks where ...`. Given `exists`, PostgreSQL may read and hash
 * the whole table to answer for one row. This form is always one look-up.
 */
export const some = (...rows) => sql`((select 1 from ${sql(...rows)} limit 1) is not null)`;

/** No block stands between the two, and the person in `column` does not hide from the member. */
export const maySee = (memberId, column) => sql`
  not ${some`blocks where blocker_id = ${memberId} and blocked_id = ${sql.raw(column)}`}
  and not ${some`blocks where blocked_id = ${memberId} and blocker_id = ${sql.raw(column)}`}
  and not ${some`concealments where viewer_id = ${memberId} and person_id = ${sql.raw(column)}`}`;

/** The main photo is the first approved one. */
export const mainPhotoOf = (column) =>
  sql.raw(`(select id from media where user_id = ${column} and kind = 'photo' and status = 'approved'
    order by position limit 1)`);

/** Of a row of `profiles`, for other members. Nobody passes for staff by a name that is reserved. */
export const SHOWN_NAME = sql`case name_reserved when 0 then display_name else ${sql.lit(REMOVED_NAME)} end`;

export const nameOf = (column) =>
  sql`(select ${SHOWN_NAME} from profiles where user_id = ${sql.raw(column)})`;

/** For staff. */
export const storedNameOf = (column) =>
  sql.raw(`(select display_name from profiles where user_id = ${column})`);

/**
 * A name as one member may read it: not if it was chosen after the pair's last match closed. How that
 * match closed plays no part, so this gives no block away.
 */
export const nameSeenBy = (memberId, column) => sql`(
  select case when renamed_at is not null and renamed_at >= (
      select max(case state when 'closed' then active_at else renamed_at + 1 end) from matches
      where (low_id = ${memberId} and high_id = user_id) or (low_id = user_id and high_id = ${memberId})
    ) then ${sql.lit(PAST_MATCH_NAME)} else ${SHOWN_NAME} end
  from profiles where user_id = ${sql.raw(column)})`;

/** The name and standing of the member whom a case or a decision is about. */
export const TARGET = sql`${storedNameOf('target_user_id')} as target_name,
  (select status from users where id = target_user_id) as target_status`;

/** Rows past the cursor in a list ordered by `columns`: a number, then an id. */
export const past = (cursor, columns, direction = '<') =>
  cursor
    ? sql`and (${sql.raw(columns)}) ${sql.raw(direction)} (cast(${cursor.key} as bigint), ${cursor.id})`
    : NOTHING;

/** Messages `m` after or before a number, nearest first; the latest where neither is given. */
export const messageWindow = ({ afterSeq, beforeSeq }) =>
  afterSeq === undefined
    ? sql`${beforeSeq === undefined ? NOTHING : sql`and m.seq < ${beforeSeq}`} order by m.seq desc limit ${PAGE}`
    : sql`and m.seq > ${afterSeq} order by m.seq limit ${PAGE}`;
