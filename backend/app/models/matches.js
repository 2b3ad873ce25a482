// A match stores its pair in id order. For each side, `_read` is how far they have read (null until
// they have seen the match), `_last` numbers their own latest message, and `_removed` is whether
// they took it off their list.
import { LIFETIMES } from '@left-leaning-dating/rules';
import { sql } from 'kysely';
import { within } from './counters.js';
import { NOTHING, PAGE, mainPhotoOf, messageWindow, nameSeenBy, past, some } from './fragments.js';

export const pairOf = (match) => [match.lowId, match.highId];

export const otherIn = (match, memberId) => (match.lowId === memberId ? match.highId : match.lowId);

const involving = (memberId) => sql`(low_id = ${memberId} or high_id = ${memberId})`;

/** `own(id, 'read')` is the member's side of a pair of columns, and `theirs` the other. */
const sideOf = (ifLow, ifHigh) => (memberId, column) =>
  sql`case when low_id = ${memberId} then ${sql.raw(`${ifLow}_${column} else ${ifHigh}_${column}`)} end`;
const own = sideOf('low', 'high');
const theirs = sideOf('high', 'low');

const listedFor = (memberId) => sql`${involving(memberId)} and ${own(memberId, 'removed')} = 0`;

const blocksThem = (memberId, person) =>
  some`blocks where blocker_id = ${memberId} and blocked_id = ${person}`;

export function insert(db, { pair, ...match }) {
  const [lowId, highId] = pair.toSorted();
  return db.insert('matches', {
    ...match,
    lowId,
    highId,
    state: 'unstarted',
    activeAt: match.createdAt,
  });
}

export const find = (db, id, memberId) =>
  db.one`select * from matches where id = ${id} and ${involving(memberId)}`;

export const findListed = (db, id, memberId) =>
  db.one`select * from matches where id = ${id} and ${listedFor(memberId)}`;

export const unstartedIds = async (db, memberId, mode) =>
  (
    await db.all`select id from matches where ${involving(memberId)} and mode = ${mode} and state = 'unstarted'
      order by created_at`
  ).map((row) => row.id);

// Unstarted, then active, then closed; each by its latest event.
const SORT_KEY = `active_at + case state when 'unstarted' then 200000000000000
  when 'active' then 100000000000000 else 0 end`;

/** The page is chosen first, so that names, photos and messages are read for its rows alone. */
const detailed = (db, memberId, condition) => db.all`
  select t.*, cast(${blocksThem(memberId, sql`t.person_id`)} as integer) as blocked,
    ${nameSeenBy(memberId, 't.person_id')} as display_name, ${mainPhotoOf('t.person_id')} as photo_id,
    m.id as message_id, m.sender_id, m.client_id, m.kind, m.text, m.removed, m.sent_at
  from (
    select id, mode, state, created_at, last_seq, ${sql.raw(SORT_KEY)} as sort_key,
      ${theirs(memberId, 'id')} as person_id, ${own(memberId, 'read')} as read_seq,
      ${theirs(memberId, 'last')} as received_seq
    from matches where ${listedFor(memberId)} ${condition}
    order by sort_key desc, id desc limit ${PAGE}
  ) t left join messages m on m.match_id = t.id and m.seq = t.last_seq
  order by t.sort_key desc, t.id desc`;

const unreadBy = (memberId) => sql`and case
  when ${theirs(memberId, 'last')} > coalesce(${own(memberId, 'read')}, 0)
  then not ${blocksThem(memberId, theirs(memberId, 'id'))} else false end`;

export const pageFor = (db, memberId, { cursor, unread }) =>
  detailed(
    db,
    memberId,
    sql`${unread ? unreadBy(memberId) : NOTHING} ${past(cursor, `${SORT_KEY}, id`)}`,
  );

export const detailFor = async (db, memberId, id) =>
  (await detailed(db, memberId, sql`and id = ${id}`))[0];

/** Gives `{readSeq}`, or undefined unless the match is the member's. */
export function markRead(db, id, memberId, seq) {
  const reach = sql`case when last_seq < ${seq} then last_seq else ${seq} end`;
  const advance = (side) => sql`${sql.raw(side)}_read = case
    when ${sql.raw(side)}_id = ${memberId} and coalesce(${sql.raw(side)}_read, -1) < ${seq} then ${reach}
    else ${sql.raw(side)}_read end`;
  return db.one`update matches set ${advance('low')}, ${advance('high')}
    where id = ${id} and ${involving(memberId)} returning ${own(memberId, 'read')} as read_seq`;
}

/** Takes a closed match off the member's list. Gives how many. */
export const unlist = (db, memberId, id) => db.run`
  update matches set low_removed = case when low_id = ${memberId} then 1 else low_removed end,
    high_removed = case when high_id = ${memberId} then 1 else high_removed end
  where ${involving(memberId)} and id = ${id} and state = 'closed'`;

/** The member's matches with people who have deleted their accounts. */
export const withDeleted = (db, memberId) => db.all`
  select id from matches where ${involving(memberId)}
    and (select status from users where id = ${theirs(memberId, 'id')}) = 'deleted'`;

const STEP = { matchId: 'text', senderId: 'text', clientId: 'text', state: 'text' };

// Whoever writes has seen the match, but not always what the other wrote: the message may be from a queue.
const sentBy = (side) =>
  `${side}_last = case when ${side}_id = d.sender_id then last_seq + 1 else ${side}_last end,
    ${side}_read = coalesce(${side}_read, case when ${side}_id = d.sender_id then 0 end)`;

const SENT = sql.raw(`${sentBy('low')}, ${sentBy('high')}`);

const RECIPIENT = sql.raw('case when low_last = last_seq then high_id else low_id end');

/**
 * Gives each draft its number under its match's row lock, so numbers follow the order of commits and
 * catching up never skips one. The result, by match id, leaves a draft out unless its match is the
 * sender's and open, its sender is within the allowance, and its clientId is new.
 */
export async function advance(db, drafts, { now, allowance }) {
  const remindAt = now + LIFETIMES.replyReminder;
  const inLockOrder = drafts.toSorted((a, b) => (a.matchId < b.matchId ? -1 : 1));
  const rows = await db.all`
    update matches set last_seq = last_seq + 1, state = d.state, ${SENT},
      active_at = ${now}, first_message_at = coalesce(first_message_at, ${now}),
      closed_by = case d.state when 'closed' then d.sender_id end,
      remind_at = case d.state when 'active' then coalesce(remind_at, ${remindAt}) end
    from ${db.given(STEP, inLockOrder)} d
    where id = d.match_id and case when d.sender_id in (low_id, high_id) and matches.state <> 'closed'
      then ${within('d.sender_id', allowance)}
        and not ${some`messages where sender_id = d.sender_id and client_id = d.client_id`}
      else false end
    returning id, last_seq as seq, ${RECIPIENT} as recipient_id,
      (select notifications from profiles where user_id = ${RECIPIENT}) as wanted`;
  return new Map(rows.map((row) => [row.id, row]));
}

/** Closes the member's open matches, or only those with one person. */
export const close = (db, { memberId, personId, now }) => db.all`
  update matches set state = 'closed', closed_by = ${memberId}, active_at = ${now}, remind_at = null
  where ${involving(memberId)} ${personId ? sql`and ${involving(personId)}` : NOTHING} and state <> 'closed'
  returning id, low_id, high_id`;

/**
 * Takes due reminders off their rows, so each goes once however many nodes ask. A message leaves
 * `remind_at` as it is, which spares PostgreSQL a new entry in every index of the table. So one that
 * falls due in a conversation that has gone on is only moved, and comes back with its true `remindAt`.
 * The `+ 0` keeps the second test of the time from reading the whole backlog.
 */
export function claimReminders(db, now) {
  const trueTime = sql`active_at + ${sql.lit(LIFETIMES.replyReminder)}`;
  return db.all`
    update matches set remind_at = case when state = 'active' and ${trueTime} > ${now} then ${trueTime} end
    where remind_at + 0 <= ${now} and id in (select id from matches where remind_at <= ${now} limit 20)
    returning id, low_id, high_id, last_seq, remind_at,
      (select sender_id from messages where match_id = matches.id and seq = matches.last_seq) as sender_id`;
}

const MESSAGE = {
  id: 'text',
  matchId: 'text',
  seq: 'integer',
  senderId: 'text',
  clientId: 'text',
  kind: 'text',
  text: 'text',
  sentAt: 'bigint',
};

export const insertMessages = (db, rows) =>
  db.send`insert into messages (id, match_id, seq, sender_id, client_id, kind, text, sent_at)
    select * from ${db.given(MESSAGE, rows)} m`;

export const findMessageByClientId = (db, senderId, clientId) =>
  db.one`select * from messages where sender_id = ${senderId} and client_id = ${clientId}`;

export const seqOf = async (db, matchId, id) =>
  (await db.one`select seq from messages where id = ${id} and match_id = ${matchId}`)?.seq;

export const messages = (db, matchId, window) =>
  db.all`select * from messages m where m.match_id = ${matchId} ${messageWindow(window)}`;

export const latestMessagesBy = (db, matchId, senderId) =>
  db.all`select * from messages m where m.match_id = ${matchId} and m.sender_id = ${senderId} ${messageWindow({})}`;

export const setMessageRemoved = (db, id, removed) => db.one`
  update messages set removed = ${Number(removed)} where id = ${id}
  returning match_id, (select low_id from matches where id = match_id) as low_id,
    (select high_id from matches where id = match_id) as high_id`;

export const eraseRemovedText = (db, ids) =>
  db.run`update messages set text = '' where id ${db.among(ids)} and removed = 1`;
