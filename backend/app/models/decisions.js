// The staff's log. A decision's `removed` lists what it took down, and how each item stood before.
import { sql } from 'kysely';
import { PAGE, TARGET, storedNameOf, past } from './fragments.js';

const ENTRIES = sql`select d.*, d.created_at as sort_key, c.kind as case_kind, c.status as case_status,
    (select action from decisions where id = d.reverses) as reversed_action,
    case when c.status <> 'open' and c.erase_at is null then 1 else 0 end as evidence_erased,
    ${TARGET}, ${storedNameOf('d.moderator_id')} as moderator_name
  from decisions d join (select id, kind, status, erase_at from cases) c on c.id = d.case_id`;

const read = (row) =>
  row && { ...row, removed: JSON.parse(row.removed), reasons: JSON.parse(row.reasons) };

export const insert = (db, { removed, reasons, ...decision }) =>
  db.insert('decisions', {
    ...decision,
    removed: JSON.stringify(removed),
    reasons: JSON.stringify(reasons),
  });

export const find = async (db, id) => read(await db.one`${ENTRIES} where d.id = ${id}`);

export const markReversed = (db, id) =>
  db.update('decisions', { id, reversed: 0 }, { reversed: 1 });

export const setRemoved = (db, id, removed) =>
  db.update('decisions', { id }, { removed: JSON.stringify(removed) });

export const about = async (db, userId) =>
  (
    await db.all`${ENTRIES} where d.target_user_id = ${userId} order by d.created_at desc, d.id desc`
  ).map(read);

export const inCase = async (db, caseId) =>
  (await db.all`${ENTRIES} where d.case_id = ${caseId} order by d.id`).map(read);

/** The removals and suspensions of a member that nobody has reversed, oldest first. */
export const standingAgainst = async (db, userId) =>
  (
    await db.all`select * from decisions
      where target_user_id = ${userId} and reversed = 0 and action in ('remove', 'suspend') order by id`
  ).map(read);

/** The suspensions that bar the same person as this one does, itself among them. */
export const countSuspensionsWith = async (db, decisionId) =>
  (
    await db.one`select count(distinct decision_id) as standing from bans
      where email_hash in (select email_hash from bans where decision_id = ${decisionId})`
  ).standing;

export const page = async (db, moderatorId, cursor) =>
  (
    await db.all`${ENTRIES} where d.target_user_id <> ${moderatorId} ${past(cursor, 'd.created_at, d.id')}
      order by d.created_at desc, d.id desc limit ${PAGE}`
  ).map(read);
