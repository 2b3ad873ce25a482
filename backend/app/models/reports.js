export const insert = (db, { evidence, ...report }) =>
  db.insert('reports', { ...report, evidence: JSON.stringify(evidence) });

export const findByClientId = (db, reporterId, clientId) =>
  db.one`select id, case_id from reports where reporter_id = ${reporterId} and client_id = ${clientId}`;

export const inCase = async (db, caseId) =>
  (await db.all`select * from reports where case_id = ${caseId} order by id`).map((row) => ({
    ...row,
    evidence: JSON.parse(row.evidence),
  }));

/** The member's reports that wait in the queue. */
export const openBy = (db, reporterId) => db.all`
  select r.case_id, r.ref_id from reports r join cases c on c.id = r.case_id
  where r.reporter_id = ${reporterId} and c.status = 'open'`;

/** For each reporter in a case: how many other cases with their reports were decided, and how many dismissed. */
export const recordsOfReporters = (db, caseId) => db.all`
  select r.reporter_id, count(distinct c.id) as decided,
    count(distinct case when c.status = 'dismissed' then c.id end) as dismissed
  from reports r join cases c on c.id = r.case_id
  where r.reporter_id in (select reporter_id from reports where case_id = ${caseId})
    and r.by_staff = 0 and c.id <> ${caseId} and c.status in ('actioned', 'dismissed')
  group by r.reporter_id`;

/** Room messages that are still up, newest first, since ids follow time. */
export const roomPostsBefore = (db, id, limit) => db.all`
  select id, sender_id as author_id, text from room_messages where id < ${id} and removed = 0
  order by id desc limit ${limit}`;
