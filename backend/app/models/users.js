export const insert = (db, user) => db.insert('users', user);

export const update = (db, id, changes) => db.update('users', { id }, changes);

export const find = (db, id) => db.one`select * from users where id = ${id}`;

export const findByEmail = (db, email) => db.one`select * from users where email = ${email}`;

/** The living account, if any, and those deleted recently enough to be remembered. */
export const withEmailHash = (db, emailHash) =>
  db.all`select * from users where email_hash = ${emailHash}`;

/** An open report keeps the hash, so that it can still end in a ban. */
export const forgetDeleted = (db, before) => db.run`
  update users set email_hash = null, deleted_at = null
  where deleted_at <= ${before}
    and not exists (select 1 from cases where target_user_id = users.id and status = 'open')`;
