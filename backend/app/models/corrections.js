// The log of what the operator changed in members' accounts. It holds neither the old value nor the new.

export const insert = (db, correction) => db.insert('corrections', { ...correction, announced: 0 });

export const list = (db) => db.all`
  select c.kind, c.created_at, c.user_id, u.email from corrections c join users u on u.id = c.user_id
  order by c.id`;

export const claimUnannounced = (db) =>
  db.all`update corrections set announced = 1 where announced = 0 returning user_id`;
