export const listFor = (db, userId) => db.all`
  select id, label, email_hash from hidden_from where user_id = ${userId} order by id desc`;

export const insert = (db, entry) => db.insert('hiddenFrom', entry);

export const relabel = (db, id, label) => db.update('hiddenFrom', { id }, { label });

export const drop = (db, userId, id) =>
  db.one`delete from hidden_from where id = ${id} and user_id = ${userId} returning email_hash`;

export const naming = (db, emailHash) =>
  db.all`select id, user_id from hidden_from where email_hash = ${emailHash}`;
