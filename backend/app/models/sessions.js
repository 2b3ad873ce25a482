export const insert = (db, session) => db.insert('sessions', session);

export const findMember = (db, tokenHash, usedAfter) => db.one`
  select u.id, u.role, u.status, s.token_hash, s.used_at,
    (select unanswered from mailings where user_id = u.id) as unanswered
  from sessions s join users u on u.id = s.user_id
  where s.token_hash = ${tokenHash} and s.used_at > ${usedAfter}`;

export const touch = (db, tokenHash, usedAt) => db.update('sessions', { tokenHash }, { usedAt });

export const drop = (db, tokenHash) => db.run`delete from sessions where token_hash = ${tokenHash}`;

export const dropIdle = (db, before) =>
  db.all`delete from sessions where used_at <= ${before} returning user_id, token_hash`;

export const saveDevice = (db, { pushToken, tokenHash, platform }) => db.run`
  insert into devices (push_token, token_hash, platform)
  select ${pushToken}, token_hash, ${platform} from sessions where token_hash = ${tokenHash}
  on conflict (push_token) do update set token_hash = excluded.token_hash, platform = excluded.platform`;

export const dropDevices = (db, tokenHash) =>
  db.run`delete from devices where token_hash = ${tokenHash}`;

export const devicesOf = (db, userId) => db.all`
  select d.push_token, d.platform from sessions s join devices d on d.token_hash = s.token_hash
  where s.user_id = ${userId}`;
