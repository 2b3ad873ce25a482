import { PAGE, nameSeenBy, past } from './fragments.js';

export const insert = (db, block) => db.insertNew('blocks', block);

export const drop = (db, blockerId, blockedId) =>
  db.run`delete from blocks where blocker_id = ${blockerId} and blocked_id = ${blockedId}`;

export const exists = async (db, blockerId, blockedId) =>
  Boolean(
    await db.one`select 1 as found from blocks where blocker_id = ${blockerId} and blocked_id = ${blockedId}`,
  );

/** Everyone whom the member has blocked or is blocked by. */
export const eitherWay = async (db, memberId) =>
  (
    await db.all`select blocked_id as id from blocks where blocker_id = ${memberId}
      union all select blocker_id from blocks where blocked_id = ${memberId}`
  ).map((row) => row.id);

export const page = (db, blockerId, cursor) => db.all`
  select blocked_id as id, created_at as sort_key, blocked_id as person_id,
    ${nameSeenBy(blockerId, 'blocked_id')} as display_name
  from blocks where blocker_id = ${blockerId} ${past(cursor, 'created_at, blocked_id')}
  order by created_at desc, blocked_id desc limit ${PAGE}`;
