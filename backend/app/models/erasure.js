// What goes when a member deletes their account.
import { sql } from 'kysely';
import { some } from './fragments.js';
import { setWithheld } from './ideas.js';

/** As `[table, column]`. These are few, or must be gone the moment that the account is. */
export const OWNED = [
  ['sessions', 'user_id'],
  ['profiles', 'user_id'],
  ['deck_rows', 'user_id'],
  ['filters', 'user_id'],
  ['counters', 'subject'],
  ['showings', 'user_id'],
  ['empty_decks', 'user_id'],
  ['locations', 'user_id'],
  ['blocks', 'blocker_id'],
  ['hidden_from', 'user_id'],
  ['concealments', 'viewer_id'],
  ['known_devices', 'user_id'],
  ['email_changes', 'user_id'],
  ['notices', 'user_id'],
  ['notifications', 'user_id'],
  ['mailings', 'user_id'],
  ['case_viewers', 'moderator_id'],
  ['idea_votes', 'user_id'],
  ['ideas', 'author_id'],
];

/** As `[table, column, key]`. Years of use make many of these, so they go a slice at a time. */
export const HISTORY = [
  ['leads', 'person_id', 'person_id, viewer_id, mode, kind'],
  ['leads', 'viewer_id', 'person_id, viewer_id, mode, kind'],
  ['swipes', 'from_id', 'id'],
  ['swipes', 'to_id', 'id'],
  ['deals', 'viewer_id', 'viewer_id, mode, seq'],
  ['sightings', 'viewer_id', 'viewer_id, person_id'],
  ['sightings', 'person_id', 'viewer_id, person_id'],
  ['hidden_messages', 'user_id', 'user_id, message_id'],
];

/** Room messages stay, so whoever could not see the member's must go on not seeing them. */
async function keepPostsConcealed(db, id) {
  await db.run`insert into concealments (viewer_id, person_id, owner_id, source_id)
    select blocked_id, blocker_id, blocker_id, blocked_id from blocks where blocker_id = ${id}
    on conflict do nothing`;
  await db.run`delete from concealments
    where person_id = ${id} and not ${some`room_messages where sender_id = ${id}`}`;
}

export async function eraseOwned(db, id) {
  await keepPostsConcealed(db, id);
  await setWithheld(db, id, true);
  for (const [table, column] of OWNED) {
    await db.run`delete from ${sql.table(table)} where ${sql.ref(column)} = ${id}`;
  }
  await db.run`update users set seen_day = null, rested = 0, erasing = 1 where id = ${id}`;
  await db.run`update cases set text = null where target_user_id = ${id}`;
}

/** A conversation that both have left, by its id. The match goes last, since the rest is found by it. */
export const CONVERSATION = [
  ['messages', 'match_id', 'match_id, seq'],
  ['matches', 'id', 'id'],
];

const someOf = ([table, column, key], id, size) => sql`(${sql.raw(key)}) in (
  select ${sql.raw(key)} from ${sql.table(table)} where ${sql.ref(column)} = ${id} limit ${size})`;

export const eraseSome = (db, rows, id, size) =>
  db.run`delete from ${sql.table(rows[0])} where ${someOf(rows, id, size)}`;

/** Other people's daily counts stand, without saying whom they were shown. */
export const unnameSomeDeals = (db, id, size) => db.run`
  update deals set person_id = '', undecided = 0
  where ${someOf(['deals', 'person_id', 'viewer_id, mode, seq'], id, size)}`;

export const unfinished = (db, deletedBefore) =>
  db.all`select id from users where erasing = 1 and deleted_at < ${deletedBefore}`;
