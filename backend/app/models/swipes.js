// Swipes, and leads: the people who go to the front of a deck, as a `liker` or an `undone` pass.
import { LIMITS } from '@left-leaning-dating/rules';
import { sql } from 'kysely';
import { NOTHING, PAGE, mainPhotoOf, nameOf, maySee, past, some } from './fragments.js';

const ADULT = sql`age >= ${sql.lit(LIMITS.ageMin)}`;

/** Whether the person takes part in this mode and may be shown. A hidden one shows only to those they like. */
export function visibleTo(memberId, mode, column) {
  const likesMember = some`swipes liking where liking.from_id = user_id and liking.mode = ${mode}
    and liking.to_id = ${memberId} and liking.undone = 0 and liking.action = 'like'`;
  const shown = some`deck_rows
    where user_id = ${sql.raw(column)} and mode = ${mode} and ${ADULT} and (listed = 1 or ${likesMember})`;
  return sql`case when ${shown} then ${maySee(memberId, column)} else false end`;
}

export const insert = (db, swipe) => db.insert('swipes', { ...swipe, undone: 0 });

export const findByClientId = (db, fromId, clientId) =>
  db.one`select * from swipes where from_id = ${fromId} and client_id = ${clientId}`;

export const findOwn = (db, id, fromId) =>
  db.one`select * from swipes where id = ${id} and from_id = ${fromId}`;

export const markUndone = (db, id) => db.update('swipes', { id, undone: 0 }, { undone: 1 });

/** Keeps the latest undone passes on one person, so that a late repeat of one is still known. */
export function dropOldUndone(db, { fromId, toId, mode }, most) {
  const undone = sql`swipes
    where from_id = ${fromId} and to_id = ${toId} and mode = ${mode} and undone = 1`;
  return db.run`delete from ${undone}
    and id not in (select id from ${undone} order by id desc limit ${most})`;
}

export const turnToPass = (db, id, createdAt) =>
  db.update('swipes', { id, action: 'like' }, { action: 'pass', createdAt });

/** How a member stands towards a person in one mode. */
export function relation(db, memberId, personId, mode) {
  const standing = (column, from, to) => sql`(select ${sql.raw(column)} from swipes
    where from_id = ${from} and mode = ${mode} and to_id = ${to} and undone = 0)`;
  const [lowId, highId] = [memberId, personId].sort();
  return db.one`
    select
      cast(${visibleTo(memberId, mode, 'u.id')} as integer) as visible,
      cast(${some`deals where person_id = u.id and viewer_id = ${memberId} and mode = ${mode}`} as integer) as dealt,
      cast(${some`deals where person_id = u.id and viewer_id = ${memberId} and mode = ${mode}
        and undecided + withdrawn > 0`} as integer) as unanswered,
      cast(${some`deck_rows where user_id = ${memberId} and mode = ${mode} and ${ADULT}`} as integer) as takes_part,
      ${standing('id', memberId, personId)} as own_swipe_id,
      ${standing('action', memberId, personId)} as own_action,
      ${standing('action', personId, memberId)} as their_action,
      (select state from matches where low_id = ${lowId} and high_id = ${highId} and mode = ${mode}) as match_state
    from users u where u.id = ${personId}`;
}

export const addLead = (db, lead) => db.insertNew('leads', lead);

export const dropLeads = (db, viewerId, mode, personId) =>
  db.run`delete from leads where person_id = ${personId} and viewer_id = ${viewerId} and mode = ${mode}`;

export const dropLiker = (db, viewerId, mode, personId) => db.run`
  delete from leads
  where person_id = ${personId} and viewer_id = ${viewerId} and mode = ${mode} and kind = 'liker'`;

export const likers = (db, viewerId, mode, cursor) => db.all`
  select l.person_id as id, l.created_at as sort_key, l.person_id,
    ${nameOf('l.person_id')} as display_name, ${mainPhotoOf('l.person_id')} as photo_id
  from leads l
  where l.viewer_id = ${viewerId} and l.mode = ${mode} and l.kind = 'liker'
    ${past(cursor, 'l.created_at, l.person_id')} and ${visibleTo(viewerId, mode, 'l.person_id')}
  order by l.created_at desc, l.person_id desc limit ${PAGE}`;

const LIKED_BACK = some`swipes back where back.from_id = s.to_id and back.mode = s.mode
  and back.to_id = s.from_id and back.undone = 0 and back.action = 'like'`;

/** The member's standing passes, or their likes that have made no match. */
export const sent = (db, fromId, mode, action, cursor) => db.all`
  select s.id, s.created_at as sort_key, s.to_id as person_id,
    ${nameOf('s.to_id')} as display_name, ${mainPhotoOf('s.to_id')} as photo_id
  from swipes s
  where s.from_id = ${fromId} and s.mode = ${mode} and s.undone = 0 and s.action = ${action}
    ${past(cursor, 's.created_at, s.id')} ${action === 'like' ? sql`and not ${LIKED_BACK}` : NOTHING}
    and ${visibleTo(fromId, mode, 's.to_id')}
  order by s.created_at desc, s.id desc limit ${PAGE}`;
