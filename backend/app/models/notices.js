// What staff have told a member.

/** A newer notice about the same subject takes the older one's place, since that is no longer true. */
export async function put(db, { reasons, ...notice }) {
  await db.run`delete from notices where user_id = ${notice.userId} and subject = ${notice.subject}`;
  await db.insert('notices', { ...notice, reasons: JSON.stringify(reasons) });
}

export const listFor = async (db, userId) =>
  (await db.all`select * from notices where user_id = ${userId} order by id`).map((row) => ({
    ...row,
    reasons: JSON.parse(row.reasons),
  }));

export const drop = (db, id, userId) =>
  db.one`delete from notices where id = ${id} and user_id = ${userId} returning decision_id`;

export const dropOfDecision = (db, userId, decisionId) =>
  db.run`delete from notices where user_id = ${userId} and decision_id = ${decisionId}`;
