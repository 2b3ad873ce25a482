import { sql } from 'kysely';
import { PAGE, SHOWN_NAME, maySee, past, some } from './fragments.js';

export const insert = (db, block) => db.insertNew('blocks', block);

export const drop = (db, blockerId, blockedId) =>
  db.run`delete from blocks where blocker_id = ${blockerId} and blocked_id = ${blockedId}`;

export const countBy = async (db, blockerId) =>
  (await db.one`select count(*) as found from blocks where blocker_id = ${blockerId}`).found;

export const against = (db, userIds) =>
  db.all`select blocker_id, blocked_id from blocks where blocked_id ${db.among(userIds)}`;

/** Whether a room of the member's shows them a message of this person's. */
export const sharesRoom = async (db, memberId, personId) =>
  Boolean(
    await db.one`select 1 as found from users u
      where u.id = ${personId} and u.status = 'active' and ${maySee(memberId, 'u.id')}
        and ${some`room_messages m where m.sender_id = ${personId} and m.removed = 0
          and m.room_id in (select room_id from room_members where user_id = ${memberId})`}`,
  );

const MATCHED = sql`(${some`matches where low_id = b.blocker_id and high_id = b.blocked_id`}
  or ${some`matches where low_id = b.blocked_id and high_id = b.blocker_id`})`;

/** A name is given only while it is still the one that the blocker saw. */
export const page = (db, blockerId, cursor) => db.all`
  select blocked_id as id, created_at as sort_key, cast(${MATCHED} as integer) as matched,
    (select ${SHOWN_NAME} from profiles where user_id = b.blocked_id and b.named = 1
      and coalesce(renamed_at, 0) <= b.created_at) as display_name
  from blocks b where blocker_id = ${blockerId} ${past(cursor, 'created_at, blocked_id')}
  order by created_at desc, blocked_id desc limit ${PAGE}`;
