// Cases as a moderator lists them. Those about the moderator are left out, also from counts and groups.
import { MOST_CASES_COUNTED, MOST_CASES_TOGETHER } from '@left-leaning-dating/rules';
import { sql } from 'kysely';
import { fromRow } from './cases.js';
import { NOTHING, PAGE, TARGET, storedNameOf, past, some } from './fragments.js';

const countUpToMost = (rows) =>
  sql`(select count(*) from (select 1 from ${rows} limit ${sql.lit(MOST_CASES_COUNTED)}) counted)`;

const groupOf = (moderatorId) => sql`cases other where other.group_id = cases.group_id
  and other.status = 'open' and other.group_id is not null and other.target_user_id <> ${moderatorId}`;

const EARLIER = sql`(select count(*) from decisions where target_user_id = cases.target_user_id
    and case_id <> cases.id and reversed = 0 and action in ('remove', 'suspend')) as earlier_actions,
  (select count(*) from cases other where other.target_user_id = cases.target_user_id
    and other.id <> cases.id and other.kind = 'report' and other.status = 'dismissed') as earlier_dismissals`;

const JOINED_AT = sql`(select created_at from users where id = target_user_id)`;

/** `chosen` picks the rows first, so that all the rest is read for them alone. */
const summaries = async (db, moderatorId, chosen) =>
  (
    await db.all`select cases.*, priority as sort_key, ${TARGET}, ${JOINED_AT} as joined_at,
      ${EARLIER}, ${countUpToMost(groupOf(moderatorId))} as group_size,
      (select count(*) from reports where case_id = cases.id) as report_count,
      (select status from media where id = cases.media_id) as media_status,
      head.context, head.ref_id, head.evidence
    from (select * from cases where target_user_id <> ${moderatorId} ${chosen}) cases
    left join reports head on head.id = (select min(id) from reports where case_id = cases.id)
    order by priority, cases.id`
  ).map((row) => ({ ...fromRow(row), evidence: JSON.parse(row.evidence) }));

export const find = async (db, moderatorId, id) =>
  (await summaries(db, moderatorId, sql`and id = ${id}`))[0];

/** With `grouped`, a group is listed once, by its most urgent case. */
export function page(db, moderatorId, { kind, grouped, cursor }) {
  const leadsGroup = sql`and not ${some`${groupOf(moderatorId)}
    and (other.priority, other.id) < (cases.priority, cases.id)`}`;
  return summaries(
    db,
    moderatorId,
    sql`and status = 'open' ${kind ? sql`and kind = ${kind}` : NOTHING} ${grouped ? leadsGroup : NOTHING}
      ${past(cursor, 'priority, id', '>')} order by priority, id limit ${PAGE}`,
  );
}

export function inGroupOf(db, moderatorId, { id, groupId }) {
  const inGroup = groupId ? sql`group_id = ${groupId} and group_id is not null` : sql`id = ${id}`;
  return summaries(
    db,
    moderatorId,
    sql`and status = 'open' and ${inGroup} order by priority, id limit ${sql.lit(MOST_CASES_TOGETHER)}`,
  );
}

/** A photo that its owner still has, with who they are. */
export const photoWithOwner = (db, id) => db.one`
  select m.id, ${storedNameOf('m.user_id')} as name, u.created_at as joined_at
  from media m join users u on u.id = m.user_id where m.id = ${id} and m.status <> 'deleted'`;

export function countOpen(db, moderatorId, kinds) {
  const count = (kind) =>
    sql`${countUpToMost(
      sql`cases where status = 'open' and kind = ${sql.lit(kind)} and target_user_id <> ${moderatorId}`,
    )} as ${sql.id(kind)}`;
  return db.one`select ${sql.join(kinds.map(count))}`;
}

/** A moderator has one case open at a time. */
export const setViewing = (db, moderatorId, caseId, until) =>
  db.upsert('caseViewers', { moderatorId }, { caseId, until });

export const stopViewing = (db, moderatorId, caseId) =>
  db.run`delete from case_viewers where moderator_id = ${moderatorId} and case_id = ${caseId}`;

export const otherViewers = (db, moderatorId, now) => db.all`
  select case_id, ${storedNameOf('moderator_id')} as name from case_viewers
  where until > ${now} and moderator_id <> ${moderatorId}`;
