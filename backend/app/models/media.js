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

/** Deleted media that no case holds as evidence. */
export const dueForErasure = (db, now) => db.all`
  select id, kind from media where erase_at <= ${now}
    and not exists (select 1 from case_media where media_id = media.id)
  limit 200`;

export const drop = (db, id) => db.run`delete from media where id = ${id}`;

/** In pages of about a millisecond's work, so that a long list does not hold up chat. */
export async function* barredPictures(db) {
  for (let last = { decisionId: '', mediaId: '' }; last;) {
    const page = await db.all`select * from barred_pictures
      where (decision_id, media_id) > (${last.decisionId}, ${last.mediaId})
      order by decision_id, media_id limit 200`;
    yield page;
    last = page.at(-1);
  }
}

export const bar = (db, decisionId, kind, mediaIds) => db.run`
  insert into barred_pictures (decision_id, media_id, kind, fingerprint)
  select ${decisionId}, id, ${kind}, fingerprint from media
  where id ${db.among(mediaIds)} and fingerprint is not null
  on conflict do nothing`;

export const unbarDecision = (db, decisionId) =>
  db.run`delete from barred_pictures where decision_id = ${decisionId}`;

export const unbarPicture = (db, mediaId) =>
  db.run`delete from barred_pictures where media_id = ${mediaId} and kind = 'removed'`;

export const hastenErasure = (db, id, eraseAt) =>
  db.update('media', { id, status: 'deleted' }, { eraseAt });
