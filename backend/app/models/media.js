import { sql } from 'kysely';
import { NOTHING, past } from './fragments.js';

export const insert = (db, item) => db.insert('media', item);

export const find = (db, id) => db.one`select * from media where id = ${id}`;

export const findByClientId = (db, userId, kind, clientId) => db.one`
  select id, status from media
  where user_id = ${userId} and kind = ${kind} and client_id = ${clientId} and status <> 'deleted'`;

export const findWithOwner = (db, id) => db.one`
  select m.kind, m.status, m.content_type, u.status as owner_status
  from media m join users u on u.id = m.user_id where m.id = ${id}`;

export const update = (db, id, changes) => db.update('media', { id }, changes);

/** What the member sees as theirs: photos in order, and at most one voice clip. */
export const ownedBy = (db, userId, kind) => db.all`
  select * from media where user_id = ${userId} and kind = ${kind} and status <> 'deleted'
  order by position, created_at`;

/** Leases the photo that has waited longest. Two nodes cannot both get it. */
export const claimCheck = (db, now, leaseUntil) => db.one`
  update media set check_at = ${leaseUntil}, attempts = attempts + 1
  where check_at <= ${now}
    and id = (select id from media where check_at <= ${now} order by check_at limit 1)
  returning *`;

export const postponeCheck = (db, id, { checkAt, attempts }) => db.run`
  update media set check_at = ${checkAt}, attempts = ${attempts} where id = ${id} and check_at is not null`;

export const claimRefresh = (db, now, leaseUntil) => db.one`
  update media set refresh_at = ${leaseUntil}
  where refresh_at <= ${now}
    and id = (select id from media where refresh_at <= ${now} order by refresh_at limit 1)
  returning id, kind, content_type`;

/** Deleted media, and rejected photos past their time, that no case holds: a slice of them after `last`. */
export const dueForErasure = (db, { now, userId }, last, size) => db.all`
  select id, user_id, kind, status, erase_at from media
  where erase_at <= ${now} ${userId ? sql`and user_id = ${userId}` : NOTHING}
    ${past(last && { key: last.eraseAt, id: last.id }, 'erase_at, id', '>')}
    and not exists (select 1 from case_media where media_id = media.id)
  order by erase_at, id limit ${size}`;

export const drop = (db, id) => db.run`delete from media where id = ${id}`;

export const bar = (db, decisionId, kind, mediaIds) => db.run`
  insert into barred_pictures (decision_id, media_id, kind, fingerprint, middle_key, square_key)
  select ${decisionId}, id, ${kind}, fingerprint, middle_key, square_key from media
  where id ${db.among(mediaIds)} and fingerprint is not null
  on conflict do nothing`;

export const unbarDecision = (db, decisionId) =>
  db.run`delete from barred_pictures where decision_id = ${decisionId}`;

export const unbarPicture = (db, mediaId) =>
  db.run`delete from barred_pictures where media_id = ${mediaId} and kind = 'removed'`;

export const hastenErasure = (db, id, eraseAt) =>
  db.update('media', { id, status: 'deleted' }, { eraseAt });
