// A match stores its pair in id order. `low_read` and `high_read` are null until that side has seen it.
import { sql } from 'kysely';
import { NOTHING, PAGE, mainPhotoOf, messageWindow, nameSeenBy, past, some } from './fragments.js';

export const pairOf = (match) => [match.lowId, match.highId];

export const otherIn = (match, memberId) => (match.lowId === memberId ? match.highId : match.lowId);

const involving = (memberId) => sql`(low_id = ${memberId} or high_id = ${memberId})`;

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
  select t.id, t.mode, t.state, t.created_at, t.sort_key, t.person_id, t.own_read, t.last_seq,
    ${nameSeenBy(memberId, 't.person_id')} as display_name, ${mainPhotoOf('t.person_id')} as photo_id,
    m.id as message_id, m.sender_id, m.client_id, m.kind, m.text, m.removed, m.sent_at
  from (
    select id, mode, state, created_at, last_seq, ${sql.raw(SORT_KEY)} as sort_key,
      case when low_id = ${memberId} then high_id else low_id end as person_id,
      case when low_id = ${memberId} then low_read else high_read end as own_read
    from matches where ${involving(memberId)} ${condition}
    order by sort_key desc, id desc limit ${PAGE}
  ) t left join messages m on m.match_id = t.id and m.seq = t.last_seq
  order by t.sort_key desc, t.id desc`;

export const pageFor = (db, memberId, cursor) =>
  detailed(db, memberId, past(cursor, `${SORT_KEY}, id`));

export const detailFor = async (db, memberId, id) =>
  (await detailed(db, memberId, sql`and id = ${id}`))[0];

export function markRead(db, id, memberId, seq) {
  const reach = sql`case when last_seq < ${seq} then last_seq else ${seq} end`;
  const advance = (side) => sql`${sql.raw(side)}_read = case
    when ${sql.raw(side)}_id = ${memberId} and coalesce(${sql.raw(side)}_read, -1) < ${seq} then ${reach}
    else ${sql.raw(side)}_read end`;
  return db.run`update matches set ${advance('low')}, ${advance('high')} where id = ${id} and ${involving(memberId)}`;
}

const STEP = {
  matchId: 'text',
  senderId: 'text',
  clientId: 'text',
  sentAt: 'bigint',
  state: 'text',
  closedBy: 'text',
  remindAt: 'bigint',
};

const wantsPushes = (side) =>
  sql.raw(`(select notifications from profiles where user_id = ${side}_id) as ${side}_wants`);

/**
 * Gives each draft its number under its match's row lock, so numbers follow the order of commits and
 * catching up never skips one. The result, by match id, leaves a draft out unless its match is the
 * sender's and open, and its clientId is new.
 */
export async function advance(db, drafts) {
  const inLockOrder = drafts.toSorted((a, b) => (a.matchId < b.matchId ? -1 : 1));
  const rows = await db.all`
    update matches set last_seq = last_seq + 1, state = d.state, closed_by = d.closed_by,
      active_at = d.sent_at, first_message_at = coalesce(first_message_at, d.sent_at), remind_at = d.remind_at,
      low_read = case when low_id = d.sender_id then last_seq + 1 else low_read end,
      high_read = case when high_id = d.sender_id then last_seq + 1 else high_read end
    from ${db.given(STEP, inLockOrder)} d
    where id = d.match_id and case when d.sender_id in (low_id, high_id) and matches.state <> 'closed'
      then not ${some`messages where sender_id = d.sender_id and client_id = d.client_id`} else false end
    returning id, last_seq, low_id, high_id, ${wantsPushes('low')}, ${wantsPushes('high')}`;
  const senders = new Map(drafts.map(({ matchId, senderId }) => [matchId, senderId]));
  return new Map(
    rows.map((match) => {
      const recipientId = otherIn(match, senders.get(match.id));
      const pushWanted = recipientId === match.lowId ? match.lowWants : match.highWants;
      return [match.id, { ...match, recipientId, pushWanted }];
    }),
  );
}

/** Closes the member's open matches, or only those with one person. */
export const close = (db, { memberId, personId, now }) => db.all`
  update matches set state = 'closed', closed_by = ${memberId}, active_at = ${now}, remind_at = null
  where ${involving(memberId)} ${personId ? sql`and ${involving(personId)}` : NOTHING} and state <> 'closed'
  returning id, low_id, high_id`;

/** Takes due reminders off their rows, so each goes once however many nodes ask. */
export const claimReminders = (db, now) => db.all`
  update matches set remind_at = null
  where remind_at <= ${now} and id in (select id from matches where remind_at <= ${now} limit 200)
  returning id, low_id, high_id,
    (select sender_id from messages where match_id = matches.id and seq = matches.last_seq) as sender_id`;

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
