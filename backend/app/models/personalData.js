// Everything stored about one member, for their export and their deletion.
import { DAY } from '@left-leaning-dating/rules';
import { sql } from 'kysely';
import { setWithheld } from './ideas.js';

export async function collect(db, id) {
  return {
    lastRename:
      await db.all`select renamed_at from profiles where user_id = ${id} and renamed_at is not null`,
    swipes:
      await db.all`select to_id, mode, action, undone, created_at from swipes where from_id = ${id} order by id`,
    cardsDealt:
      await db.all`select person_id, mode, day from deals where viewer_id = ${id} order by mode, seq`,
    lastVisit:
      await db.all`select seen_day * cast(${DAY} as bigint) as day_began_at from users where id = ${id}`,
    moves: await db.all`select moves, moved_at as times from locations where user_id = ${id}`,
    matches:
      await db.all`select id, mode, state, created_at from matches where low_id = ${id} or high_id = ${id}`,
    messages:
      await db.all`select match_id, kind, text, sent_at from messages where sender_id = ${id} order by id`,
    rooms: await db.all`select room_id from room_members where user_id = ${id}`,
    roomMessages:
      await db.all`select room_id, text, sent_at from room_messages where sender_id = ${id} order by id`,
    blocks: await db.all`select blocked_id, created_at from blocks where blocker_id = ${id}`,
    hiddenFrom:
      await db.all`select label, created_at from hidden_from where user_id = ${id} order by id`,
    sessions: await db.all`select platform, used_at from sessions where user_id = ${id}`,
    knownDevices: await db.all`select signed_in_at from known_devices where user_id = ${id}`,
    formerMailboxes: await db.all`select left_at from former_mailboxes where user_id = ${id}`,
    emailChanges: await db.all`select email, due_at from email_changes where user_id = ${id}`,
    corrections:
      await db.all`select kind, created_at from corrections where user_id = ${id} order by id`,
    // Members are never told who wrote an idea.
    reports:
      await db.all`select case when r.context <> 'idea' then c.target_user_id end as target_user_id,
      r.context, r.reason, r.note, r.created_at
      from reports r join cases c on c.id = r.case_id where r.reporter_id = ${id} order by r.id`,
    appeals:
      await db.all`select text, status, created_at from cases where target_user_id = ${id} and kind = 'appeal'`,
    ideas:
      await db.all`select id, title, text, status from ideas where author_id = ${id} order by id`,
    unseenNotifications:
      await db.all`select kind, ref, created_at from notifications where user_id = ${id} and id is not null order by id`,
    notificationMail:
      await db.all`select sent_today, unanswered from mailings where user_id = ${id}`,
    votes: await db.all`select idea_id from idea_votes where user_id = ${id}`,
  };
}

const OWNED = [
  ['sessions', 'user_id'],
  ['profiles', 'user_id'],
  ['filters', 'user_id'],
  ['counters', 'subject'],
  ['deals', 'viewer_id'],
  ['swipes', 'from_id'],
  ['swipes', 'to_id'],
  ['leads', 'viewer_id'],
  ['leads', 'person_id'],
  ['showings', 'user_id'],
  ['empty_decks', 'user_id'],
  ['locations', 'user_id'],
  ['sightings', 'viewer_id'],
  ['sightings', 'person_id'],
  ['hidden_messages', 'user_id'],
  ['blocks', 'blocker_id'],
  ['hidden_from', 'user_id'],
  ['concealments', 'viewer_id'],
  ['concealments', 'person_id'],
  ['known_devices', 'user_id'],
  ['email_changes', 'user_id'],
  ['notices', 'user_id'],
  ['notifications', 'user_id'],
  ['mailings', 'user_id'],
  ['case_viewers', 'moderator_id'],
  ['idea_votes', 'user_id'],
  ['ideas', 'author_id'],
];

export async function erase(db, id) {
  await setWithheld(db, id, true);
  for (const [table, column] of OWNED) {
    await db.run`delete from ${sql.table(table)} where ${sql.ref(column)} = ${id}`;
  }
  await db.run`update users set seen_day = null, rested = 0 where id = ${id}`;
  // Other people's daily counts stand, without saying whom they were shown.
  await db.run`update deals set person_id = '', undecided = 0 where person_id = ${id}`;
  await db.run`update cases set text = null where target_user_id = ${id}`;
}
