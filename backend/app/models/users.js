export const insert = (db, user) => db.insert('users', user);

export const update = (db, id, changes) => db.update('users', { id }, changes);

export const find = (db, id) => db.one`select * from users where id = ${id}`;

export const findByEmail = (db, email) => db.one`select * from users where email = ${email}`;

/** The living account, if any, and those deleted recently enough to be remembered. */
export const withEmailHash = (db, emailHash) =>
  db.all`select * from users where email_hash = ${emailHash}`;
