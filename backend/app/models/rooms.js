import { sql } from 'kysely';
import { NOTHING, SHOWN_NAME, maySee, messageWindow, nameOf, some } from './fragments.js';

const SENDER_NAME = nameOf('m.sender_id');

/** What a room's restrictions ask about a member. */
const standingOf = (memberId) => sql`(select role from users where id = ${memberId}) as role,
  (select created_at from users where id = ${memberId}) as joined_app_at`;

export const insert = (db, { id, theme, description }) => db.run`
  insert into rooms (id, theme, description, position)
  select ${id}, ${theme}, ${description}, coalesce(max(position), 0) + 1 from rooms`;

export const retire = (db, id) => db.update('rooms', { id, retired: 0 }, { retired: 1 });

export const restrict = (db, id, changes) => db.update('rooms', { id, retired: 0 }, changes);

export const listFor = (db, memberId) => db.all`
  select id, theme, description, built_in, member_count, slow_until, closed_to_new_until, ${standingOf(memberId)},
    cast(exists (select 1 from room_members where user_id = ${memberId} and room_id = rooms.id) as integer) as joined
  from rooms where retired = 0 order by position`;

export const joinedIds = async (db, memberId) =>
  (await db.all`select room_id from room_members where user_id = ${memberId}`).map(
    (row) => row.roomId,
  );

export async function setMembership(db, userId, roomId, on) {
  const changed = on
    ? await db.insertNew('roomMembers', { userId, roomId })
    : await db.run`delete from room_members where user_id = ${userId} and room_id = ${roomId}`;
  if (changed)
    await db.run`update rooms set member_count = member_count + ${on ? 1 : -1} where id = ${roomId}`;
}

/** Numbers the next message under the room's row lock. Undefined unless the sender is in the room. */
export const advance = (db, roomId, senderId) => db.one`
  update rooms set last_seq = last_seq + 1
  where id = ${roomId} and retired = 0
    and exists (select 1 from room_members where user_id = ${senderId} and room_id = ${roomId})
  returning id, last_seq, slow_until, closed_to_new_until, ${standingOf(senderId)},
    (select ${SHOWN_NAME} from profiles where user_id = ${senderId}) as sender_name`;

export const insertMessage = (db, message) => db.insertNew('roomMessages', message);

export const findMessage = (db, id) => db.one`select * from room_messages where id = ${id}`;

export const findMessageByClientId = (db, senderId, clientId) => db.one`
  select m.*, ${SENDER_NAME} as sender_name from room_messages m
  where m.sender_id = ${senderId} and m.client_id = ${clientId}`;

export const seqOf = async (db, roomId, id) =>
  (await db.one`select seq from room_messages where id = ${id} and room_id = ${roomId}`)?.seq;

/** Spelt as the index `room_messages_shown` is, so that it is used. */
const SHOWN = sql`m.removed = 0 and m.withheld = 0`;

const shownTo = (memberId) => sql`${SHOWN}
  and (select suspension_id from users where id = m.sender_id) is null
  and ${maySee(memberId, 'm.sender_id')}
  and not ${some`hidden_messages where user_id = ${memberId} and message_id = m.id`}`;

/** The number of the message that is `count` into the window, if the room has so many. */
export async function seqPast(db, roomId, { afterSeq, beforeSeq = 2 ** 31 - 1 }, count) {
  const onward =
    afterSeq === undefined
      ? sql`< ${beforeSeq} order by m.seq desc`
      : sql`> ${afterSeq} order by m.seq`;
  const row = await db.one`select m.seq from room_messages m
    where m.room_id = ${roomId} and ${SHOWN} and m.seq ${onward} limit 1 offset ${sql.lit(count - 1)}`;
  return row?.seq;
}

/** A page of the window, reading no further than the message numbered `edge`. */
export function messages(db, roomId, memberId, window, edge) {
  const within = sql.raw(window.afterSeq === undefined ? '>=' : '<=');
  return db.all`select m.*, ${SENDER_NAME} as sender_name from room_messages m
    where m.room_id = ${roomId} ${edge ? sql`and m.seq ${within} ${edge}` : NOTHING}
      and ${shownTo(memberId)} ${messageWindow(window)}`;
}

export const messagesAround = (db, { roomId, seq }, reach) => db.all`
  select * from room_messages where room_id = ${roomId} and seq between ${seq - reach} and ${seq + reach}
  order by seq`;

export const hideFor = (db, userId, messageId) =>
  db.insertNew('hiddenMessages', { userId, messageId });

export const setMessageRemoved = (db, id, removed) =>
  db.one`update room_messages set removed = ${Number(removed)} where id = ${id} returning room_id`;

export const eraseRemovedText = (db, ids) =>
  db.run`update room_messages set text = '' where id ${db.among(ids)} and removed = 1`;

/** Brings up to `most` of the member's posts in line with whether they are suspended. */
export async function markPosts(db, senderId, most) {
  const { suspensionId } = await db.one`select suspension_id from users where id = ${senderId}`;
  const withheld = Number(suspensionId !== null);
  return db.all`update room_messages set withheld = ${withheld} where id in (
      select id from room_messages where sender_id = ${senderId} and withheld = ${1 - withheld} limit ${most})
    returning room_id`;
}

export const setUnsettled = (db, id, unsettled) =>
  db.update('users', { id }, { postsUnsettled: Number(unsettled) });

export const unsettledPosters = (db) =>
  db.all`select id from users where posts_unsettled = 1 limit 100`;
