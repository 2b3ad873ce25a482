// A mark stands for one text or picture in a case. Open cases that share one have the same `group_id`.

export const addMarks = (db, caseId, marks) => db.run`
  insert into case_marks (mark, case_id, media_id)
  select mark, ${caseId}, media_id from ${db.given({ mark: 'text', mediaId: 'text' }, marks)} m where true
  on conflict do nothing`;

/** The groups of the open cases that share a mark with this one. A case alone goes by its own id. */
export const groupsSharingWith = async (db, caseId) =>
  (
    await db.all`select distinct coalesce(c.group_id, c.id) as group_id from case_marks own
      join case_marks other on other.mark = own.mark join cases c on c.id = other.case_id
      where own.case_id = ${caseId} and c.status = 'open'`
  ).map((row) => row.groupId);

export async function merge(db, [groupId, ...others]) {
  await db.run`update cases set group_id = ${groupId}
    where id ${db.among([groupId, ...others])} and group_id is null`;
  await db.run`update cases set group_id = ${groupId}
    where group_id ${db.among(others)} and status = 'open' and group_id is not null`;
}

/** The marks of these cases that another open case has too. */
export const sharedMarks = (db, caseIds) => db.all`
  select * from case_marks own where case_id ${db.among(caseIds)}
    and (select 1 from case_marks other join cases c on c.id = other.case_id
      where other.mark = own.mark and other.case_id <> own.case_id and c.status = 'open' limit 1) is not null`;
