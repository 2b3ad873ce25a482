import { sql } from 'kysely';
import { some } from './fragments.js';

// One picture can be stored any number of times, and one row of it is enough to know it.
const MOST_ROWS = sql.lit(500);

/** Barred pictures (`removed` or `suspended`) and photos on cards (`shown`) with one of a region's keys. */
export function withKeys(db, region, keys) {
  const keyed = sql`${sql.ref(`${region}_key`)} ${db.among(keys)}`;
  return db.all`
    select * from (select kind, media_id, fingerprint, '' as user_id, 0 as created_at
      from barred_pictures where ${keyed} limit ${MOST_ROWS}) barred
    union all
    select * from (select 'shown', id, fingerprint, user_id, created_at
      from media where ${keyed} and status = 'approved'
        and ${some`users where users.id = media.user_id and users.status = 'active'`} limit ${MOST_ROWS}) shown`;
}

export async function replace(db, mediaId, columns) {
  await db.update('media', { id: mediaId }, columns);
  await db.update('barredPictures', { mediaId }, columns);
}
