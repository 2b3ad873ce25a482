// Which accounts a mailbox has or lately had, and the reverse.
import { sql } from 'kysely';
import { some } from './fragments.js';

/** The hashes of the account's mailbox, of those that it has left, and of those that it inherited. */
export const hashesOf = async (db, userId) =>
  (
    await db.all`select email_hash from users where id = ${userId} and email_hash is not null
      union select email_hash from former_mailboxes where user_id = ${userId}`
  ).map((row) => row.emailHash);

/** Every account, deleted ones too, that has, had or inherited one of these mailboxes. */
export const holdersOf = (db, hashes) => db.all`
  select id, status from users where email_hash ${db.among(hashes)}
  union select u.id, u.status from former_mailboxes f join users u on u.id = f.user_id
  where f.email_hash ${db.among(hashes)}`;

export const leave = (db, userId, emailHash, leftAt) =>
  db.upsert('formerMailboxes', { userId, emailHash }, { leftAt, inherited: 0 });

/**
 * A mailbox stands for a person. So when one of its accounts moves, the others inherit the new mailbox,
 * and what holds against them holds there too. Each keeps it only as long as it keeps the old one.
 */
export const follow = (db, moverId, { from, to, now }) => db.run`
  insert into former_mailboxes (user_id, email_hash, left_at, inherited)
  select user_id, ${to}, max(left_at), 1 from (
    select id as user_id, coalesce(deleted_at, ${now}) as left_at from users where email_hash = ${from}
    union all select user_id, left_at from former_mailboxes where email_hash = ${from}
  ) holders where user_id <> ${moverId} group by user_id
  on conflict do nothing`;

/** A block keeps a hash, so that it holds for a new account. So does an open report, which may end in a ban. */
const unwanted = (column) => sql`not ${some`blocks where blocked_id = ${sql.raw(column)}`}
  and not ${some`cases where target_user_id = ${sql.raw(column)} and status = 'open'`}`;

/** Forgets the mailboxes of accounts that were deleted, or that left them, before this time. */
export async function forget(db, before) {
  await db.run`update users set email_hash = null, deleted_at = null
    where deleted_at <= ${before} and ${unwanted('users.id')}`;
  await db.run`delete from former_mailboxes
    where left_at <= ${before} and ${unwanted('former_mailboxes.user_id')}`;
}

const MOVE = { was: 'text', becomes: 'text' };

/** Each of `moves` is `{was, becomes}`. Holds are left to `mergeHolds`. */
export async function moveHashes(db, moves) {
  for (const table of ['users', 'sign_ups', 'bans', 'former_mailboxes', 'hidden_from']) {
    await db.run`update ${sql.table(table)} set email_hash = m.becomes
      from ${db.given(MOVE, moves)} m where email_hash = m.was`;
  }
}

/** Of the holds under these hashes and under `emailHash`, the longest stays, under `emailHash`. */
export async function mergeHolds(db, hashes, emailHash) {
  const holds = await db.all`delete from holds where email_hash ${db.among([...hashes, emailHash])}
    returning expires_at`;
  if (!holds.length) return;
  await db.insert('holds', {
    emailHash,
    expiresAt: Math.max(...holds.map((hold) => hold.expiresAt)),
  });
}

/** Those of these mailboxes that have several accounts, or a ban. */
export const shared = async (db, hashes) =>
  (
    await db.all`select email_hash from users where email_hash ${db.among(hashes)}
      group by email_hash having count(*) > 1
      union select email_hash from bans where email_hash ${db.among(hashes)}`
  ).map((row) => row.emailHash);

const EMAILS_A_PAGE = 2000;

/** Yields every account that has an email, in arrays. It never rests, so it may run in a transaction. */
export async function* emailPages(db) {
  for (let after = ''; ;) {
    const page = await db.all`select id, email, email_hash from users
      where id > ${after} and email is not null order by id limit ${EMAILS_A_PAGE}`;
    if (!page.length) return;
    yield page;
    after = page.at(-1).id;
  }
}

export const newest = (db) =>
  db.one`select email, email_hash from users where email is not null order by created_at desc limit 1`;

export const emailsAtGate = (db) => db.all`select email from sign_ups where email is not null`;
