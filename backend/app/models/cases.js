import { sql } from 'kysely';
import { NOTHING, some } from './fragments.js';

const NOT_URGENT = 1e14;

/** Underage cases come first, then the oldest. */
const withReasons = (reasons, underage, createdAt) => ({
  reasons: JSON.stringify(reasons),
  priority: createdAt + (underage ? 0 : NOT_URGENT),
});

export const fromRow = (row) =>
  row && {
    ...row,
    reasons: JSON.parse(row.reasons),
    underage: row.priority < NOT_URGENT,
    secondLook: Boolean(row.secondLook),
    evidenceErased: row.status !== 'open' && row.eraseAt === null,
  };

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

export const find = async (db, id) => fromRow(await db.one`select * from cases where id = ${id}`);

export const about = async (db, userId, kind) =>
  (
    await db.all`select * from cases where target_user_id = ${userId} and kind = ${kind} order by id`
  ).map(fromRow);

export const openAppealsAgainst = (db, suspensionId) =>
  db.all`select id, target_user_id from cases where suspension_id = ${suspensionId} and status = 'open'`;

/** Keeps the files for as long as the case keeps its evidence, whatever their owner does. */
export const keepMedia = (db, caseId, mediaIds) => db.run`
  insert into case_media (media_id, case_id) select id, ${caseId} from media where id ${db.among(mediaIds)}
  on conflict do nothing`;

/** Moves one case's reports, files and marks into another, and leaves it empty. */
export async function merge(db, fromId, intoId) {
  await db.update('reports', { caseId: fromId }, { caseId: intoId });
  await db.run`insert into case_media (media_id, case_id)
    select media_id, ${intoId} from case_media where case_id = ${fromId} on conflict do nothing`;
  await db.run`insert into case_marks (mark, case_id, media_id)
    select mark, ${intoId}, media_id from case_marks where case_id = ${fromId} on conflict do nothing`;
}

/** Gives whether it was dropped: a case that the log refers to stays. */
export const dropUndecided = (db, id) => db.run`
  delete from cases where id = ${id} and not exists (select 1 from decisions where case_id = ${id})`;

/** An appeal is judged on the evidence of the suspension, so that evidence lasts as long as the appeal's. */
export const dueForErasure = (db, now, id) => db.all`
  select id, target_user_id from cases
  where erase_at <= ${now} ${id ? sql`and id = ${id}` : NOTHING}
    and not ${some`decisions d join cases appeal on appeal.suspension_id = d.id
      where d.case_id = cases.id and (appeal.status = 'open' or appeal.erase_at > ${now})`}
  limit 200`;

export async function eraseEvidence(db, id) {
  await db.update('reports', { caseId: id }, { evidence: null, note: '' });
  await db.run`delete from case_media where case_id = ${id}`;
  await db.run`delete from case_marks where case_id = ${id}`;
  await update(db, id, { text: null, resemblesId: null, eraseAt: null });
}
