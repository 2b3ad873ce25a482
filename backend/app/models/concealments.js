// Who may not see whom because of a mailbox: worked out when a block, a "hide from" entry or an
// account is made, so that a deal pays one look-up. A row's owner made its source, which is
// the id of their entry or of the account that they blocked.
import { sql } from 'kysely';

export async function insert(db, rows) {
  for (const row of rows) await db.insertNew('concealments', row);
}

export const dropFrom = (db, ownerId, sourceId) => db.all`
  delete from concealments where owner_id = ${ownerId} and source_id = ${sourceId}
  returning viewer_id, person_id`;

const unseenBy = (
  viewerId,
) => sql`select blocked_id as id from blocks where blocker_id = ${viewerId}
  union all select blocker_id from blocks where blocked_id = ${viewerId}
  union all select person_id from concealments where viewer_id = ${viewerId}`;

/** Everyone whom the member may not see. */
export const unseenIds = async (db, viewerId) =>
  (await db.all`${unseenBy(viewerId)}`).map((row) => row.id);

export const isUnseen = async (db, viewerId, personId) =>
  Boolean(await db.one`select id from (${unseenBy(viewerId)}) unseen where id = ${personId}`);
