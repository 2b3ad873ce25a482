// What stands between an email and an account: codes, sign-up tokens, holds and bans.

export const saveCode = (db, emailHash, code) =>
  db.upsert('codes', { emailHash }, { ...code, tries: 0 });

/** Counts the try before anything is compared, so parallel guesses cannot share one. */
export const countTry = (db, emailHash) =>
  db.one`update codes set tries = tries + 1 where email_hash = ${emailHash} returning *`;

export const spendCode = (db, emailHash, codeHash) =>
  db.run`delete from codes where email_hash = ${emailHash} and code_hash = ${codeHash}`;

export const dropCode = (db, emailHash) =>
  db.one`delete from codes where email_hash = ${emailHash} returning tries`;

export const insertSignUp = (db, signUp) => db.insert('signUps', signUp);

export const findSignUp = (db, tokenHash, now) =>
  db.one`select * from sign_ups where token_hash = ${tokenHash} and expires_at > ${now}`;

export const forgetSignUpEmail = (db, emailHash) =>
  db.update('signUps', { emailHash }, { email: null });

export const dropSignUps = (db, emailHash) =>
  db.run`delete from sign_ups where email_hash = ${emailHash}`;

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

export const dropBan = (db, decisionId) =>
  db.one`delete from bans where decision_id = ${decisionId} returning *`;

export const firstBan = (db, emailHash) =>
  db.one`select * from bans where email_hash = ${emailHash} order by decision_id limit 1`;

export async function dropExpired(db, { now, codesBefore }) {
  await db.run`delete from codes where expires_at <= ${codesBefore}`;
  await db.run`delete from sign_ups where expires_at <= ${now}`;
  await db.run`delete from holds where expires_at <= ${now}`;
}
