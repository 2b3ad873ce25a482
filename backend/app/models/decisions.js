// The staff's log, and the notices that tell members of it.
import { sql } from 'kysely';
import { PAGE, TARGET, nameOf, past } from './fragments.js';

const ENTRY = sql`d.*, d.created_at as sort_key, (select kind from cases where id = d.case_id) as case_kind,
  ${TARGET}, ${nameOf('d.moderator_id')} as moderator_name`;

const read = (row) => row && { ...row, removed: JSON.parse(row.removed) };

export const insert = (db, { removed, ...decision }) =>
  db.insert('decisions', { ...decision, removed: JSON.stringify(removed) });

export const find = async (db, id) =>
  read(await db.one`select ${ENTRY} from decisions d where d.id = ${id}`);

export const markReversed = (db, id) =>
  db.update('decisions', { id, reversed: 0 }, { reversed: 1 });

export const about = (db, userId) =>
  db.all`select ${ENTRY} from decisions d where d.target_user_id = ${userId} order by d.created_at desc, d.id desc`;

export const page = (db, moderatorId, cursor) => db.all`
  select ${ENTRY} from decisions d where d.target_user_id <> ${moderatorId} ${past(cursor, 'd.created_at, d.id')}
  order by d.created_at desc, d.id desc limit ${PAGE}`;

/** Forgets what the case's decisions took down, and gives it. */
export async function forgetRemoved(db, caseId) {
  const rows = await db.all`select removed from decisions where case_id = ${caseId}`;
  await db.update('decisions', { caseId }, { removed: '[]' });
  return rows.flatMap((row) => read(row).removed);
}

export const insertNotice = (db, notice) => db.insert('notices', notice);

export const noticesFor = (db, userId) =>
  db.all`select * from notices where user_id = ${userId} order by id`;

export const dropNotice = (db, id, userId) =>
  db.run`delete from notices where id = ${id} and user_id = ${userId}`;
