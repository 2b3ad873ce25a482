// What stands between an email and an account: sign-up tokens, holds and bans.

export const insertSignUp = (db, signUp) => db.insertNew('signUps', signUp);

export const findSignUp = (db, tokenHash, now) =>
  db.one`select * from sign_ups where token_hash = ${tokenHash} and expires_at > ${now}`;

/** The tokens stay, so that a repeat gets the same answer, but can make no account. */
export const spendSignUps = (db, match) =>
  db.update('signUps', match, { email: null, asker: null });

export const dropSpentSignUps = (db, emailHash) =>
  db.run`delete from sign_ups where email_hash = ${emailHash} and email is null`;

export const saveHold = (db, emailHash, expiresAt) =>
  db.upsert('holds', { emailHash }, { expiresAt });

export const dropHold = (db, emailHash) =>
  db.run`delete from holds where email_hash = ${emailHash}`;

export const isBarred = async (db, emailHash, now) =>
  Boolean(
    await db.one`select 1 as barred from holds where email_hash = ${emailHash} and expires_at > ${now}
      union all select 1 from bans where email_hash = ${emailHash}`,
  );

export const insertBan = (db, ban) => db.insert('bans', ban);

/** A ban has a row for each mailbox of its person's. Gives them. */
export const dropBans = (db, decisionId) =>
  db.all`delete from bans where decision_id = ${decisionId} returning *`;

export const firstBan = (db, emailHash) =>
  db.one`select * from bans where email_hash = ${emailHash} order by decision_id limit 1`;

export async function dropExpired(db, now) {
  await db.run`delete from sign_ups where expires_at <= ${now}`;
  await db.run`delete from holds where expires_at <= ${now}`;
}
