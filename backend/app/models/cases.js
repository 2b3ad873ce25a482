import { sql } from 'kysely';
import { NOTHING, PAGE, TARGET, past } from './fragments.js';

const MOST_COUNTED = sql.lit(1000);
const NOT_URGENT = 1e14;

/** Underage cases come first, then the oldest. */
const withReasons = (reasons, underage, createdAt) => ({
  reasons: JSON.stringify(reasons),
  priority: createdAt + (underage ? 0 : NOT_URGENT),
});

const read = (row) =>
  row && { ...row, reasons: JSON.parse(row.reasons), underage: row.priority < NOT_URGENT };

const SUMMARY = sql`cases.*, priority as sort_key, ${TARGET}`;

export const insert = (db, { reasons, underage, ...fields }) =>
  db.insert('cases', {
    ...fields,
    status: 'open',
    ...withReasons(reasons, underage, fields.createdAt),
  });

export const update = (db, id, changes) => db.update('cases', { id }, changes);

export const setReasons = (db, { id, createdAt }, reasons, underage) =>
  update(db, id, {
    ...withReasons(reasons, underage, createdAt),
    reporters: sql`(select count(distinct reporter_id) from reports where case_id = ${id})`,
  });

export const find = async (db, id) =>
  read(await db.one`select ${SUMMARY} from cases where id = ${id}`);

export const about = async (db, userId, kind) =>
  (
    await db.all`select * from cases where target_user_id = ${userId} and kind = ${kind} order by id`
  ).map(read);

export const openPage = async (db, { moderatorId, kind, cursor }) =>
  (
    await db.all`select ${SUMMARY} from cases
      where status = 'open' and target_user_id <> ${moderatorId} ${kind ? sql`and kind = ${kind}` : NOTHING}
        ${past(cursor, 'priority, id', '>')}
      order by priority, id limit ${PAGE}`
  ).map(read);

export function countOpen(db, moderatorId, kinds) {
  const count = (kind) => sql`(select count(*) from (select 1 from cases
    where status = 'open' and kind = ${sql.lit(kind)} and target_user_id <> ${moderatorId}
    limit ${MOST_COUNTED}) counted) as ${sql.id(kind)}`;
  return db.one`select ${sql.join(kinds.map(count))}`;
}

export const insertReport = (db, { evidence, ...report }) =>
  db.insert('reports', { ...report, evidence: JSON.stringify(evidence) });

export const reportsIn = async (db, caseId) =>
  (await db.all`select * from reports where case_id = ${caseId} order by id`).map((row) => ({
    ...row,
    evidence: JSON.parse(row.evidence),
  }));

/** Keeps the files for as long as the case keeps its evidence, whatever their owner does. */
export const keepMedia = (db, caseId, mediaIds) => db.run`
  insert into case_media (media_id, case_id) select id, ${caseId} from media where id ${db.among(mediaIds)}
  on conflict do nothing`;

/** Moves one case's reports and files into another, and leaves it empty. */
export async function merge(db, fromId, intoId) {
  await db.update('reports', { caseId: fromId }, { caseId: intoId });
  await db.run`insert into case_media (media_id, case_id)
    select media_id, ${intoId} from case_media where case_id = ${fromId} on conflict do nothing`;
}

/** Gives whether it was dropped: a case that the log refers to stays. */
export const dropUndecided = (db, id) => db.run`
  delete from cases where id = ${id} and not exists (select 1 from decisions where case_id = ${id})`;

export const dueForErasure = (db, now) =>
  db.all`select id, target_user_id from cases where erase_at <= ${now} limit 200`;

export async function eraseEvidence(db, id) {
  await db.update('reports', { caseId: id }, { evidence: null, note: '' });
  await db.run`delete from case_media where case_id = ${id}`;
  await update(db, id, { text: null, eraseAt: null });
}
