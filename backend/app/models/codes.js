// One-time codes, each its asker's own, and the devices that have signed in before.

export const insert = (db, code) => db.insert('codes', { ...code, tries: 0, used: 0 });

export const update = (db, id, changes) => db.update('codes', { id }, changes);

export const askedBy = (db, addressHash, asker) =>
  db.all`select * from codes where address_hash = ${addressHash} and asker = ${asker}`;

export const latestAnonymous = (db, addressHash) => db.all`
  select * from codes where address_hash = ${addressHash} and anonymous = 1
  order by expires_at desc limit 1`;

/** The code is known to have left, so it replaces the asker's earlier ones. */
export async function markSent(db, { id, addressHash, asker }) {
  if (!(await db.run`update codes set seed = null where id = ${id} and seed is not null`)) return;
  await db.run`delete from codes where address_hash = ${addressHash} and asker = ${asker} and id <> ${id}`;
}

export const countTry = (db, addressHash, asker) =>
  db.run`update codes set tries = tries + 1 where address_hash = ${addressHash} and asker = ${asker}`;

export const dropAskedBy = (db, addressHash, asker, keptId = '') =>
  db.run`delete from codes where address_hash = ${addressHash} and asker = ${asker} and id <> ${keptId}`;

export const dropFor = (db, addressHash) =>
  db.run`delete from codes where address_hash = ${addressHash}`;

export const isKnown = async (db, asker) =>
  Boolean(await db.one`select 1 as found from known_devices where asker = ${asker}`);

export async function remember(db, { asker, userId, signedInAt }, most) {
  await db.upsert('knownDevices', { asker }, { userId, signedInAt });
  await db.run`delete from known_devices where user_id = ${userId} and asker not in (
    select asker from known_devices where user_id = ${userId} order by signed_in_at desc limit ${most})`;
}

export const forgetDevices = (db, userId) =>
  db.run`delete from known_devices where user_id = ${userId}`;

export async function dropOld(db, { expiredBefore, signedInBefore }) {
  await db.run`delete from codes where expires_at <= ${expiredBefore}`;
  await db.run`delete from known_devices where signed_in_at <= ${signedInBefore}`;
}
