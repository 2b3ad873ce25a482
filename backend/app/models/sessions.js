export const insert = (db, session) => db.insert('sessions', session);

/** Most recently used first. A session from 1.0.0 has only its push token to name its platform. */
export const listFor = (db, userId, usedAfter = 0) => db.all`
  select token_hash, used_at,
    coalesce(platform, (select max(platform) from devices where token_hash = s.token_hash)) as platform
  from sessions s where user_id = ${userId} and used_at > ${usedAfter} order by used_at desc, token_hash`;

export const findMember = (db, tokenHash, usedAfter) => db.one`
  select u.id, u.role, u.status, u.seen_day, s.token_hash, s.used_at,
    (select unanswered from mailings where user_id = u.id) as unanswered
  from sessions s join users u on u.id = s.user_id
  where s.token_hash = ${tokenHash} and s.used_at > ${usedAfter}`;

export const touch = (db, tokenHash, usedAt) => db.update('sessions', { tokenHash }, { usedAt });

export const drop = (db, tokenHashes) =>
  db.all`delete from sessions where token_hash ${db.among(tokenHashes)} returning user_id, token_hash`;

export const dropIdle = (db, before) =>
  db.all`delete from sessions where used_at <= ${before} returning user_id, token_hash`;

/** Keeps the session's `most` newest push tokens. */
export async function saveDevice(db, { pushToken, tokenHash, platform, now }, most) {
  await db.run`
    insert into devices (push_token, token_hash, platform, registered_at)
    select ${pushToken}, token_hash, ${platform}, cast(${now} as bigint) from sessions where token_hash = ${tokenHash}
    on conflict (push_token) do update set token_hash = excluded.token_hash,
      platform = excluded.platform, registered_at = excluded.registered_at`;
  await db.run`delete from devices where token_hash = ${tokenHash} and push_token not in (
    select push_token from devices where token_hash = ${tokenHash}
    order by push_token = ${pushToken} desc, registered_at desc limit ${most})`;
}

export const dropDevices = (db, tokenHash) =>
  db.run`delete from devices where token_hash = ${tokenHash}`;

export const devicesOf = (db, userId) => db.all`
  select d.push_token, d.platform from sessions s join devices d on d.token_hash = s.token_hash
  where s.user_id = ${userId}`;
