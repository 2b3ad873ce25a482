// Changes of email that wait, because the old mailbox gave no code. A member has at most one.
import { sql } from 'kysely';
import { NOTHING } from './fragments.js';

export const save = (db, { userId, ...change }) => db.upsert('emailChanges', { userId }, change);

export const find = (db, userId) => db.one`select * from email_changes where user_id = ${userId}`;

export const findById = (db, id) => db.one`select * from email_changes where id = ${id}`;

export const drop = (db, userId) =>
  db.one`delete from email_changes where user_id = ${userId} returning id`;

export const due = (db, now) => db.all`select * from email_changes where due_at <= ${now}`;

/** Takes those whose old address is yet to be told, until `retryAt`. */
export const claimUntold = (db, { now, retryAt, userId }) =>
  db.all`update email_changes set tell_at = ${retryAt} where tell_at <= ${now}
    ${userId ? sql`and user_id = ${userId}` : NOTHING} returning *`;

export const markTold = (db, id) => db.update('emailChanges', { id }, { tellAt: null });
