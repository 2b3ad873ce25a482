// The rows that a member's export lists, beside their account.
import { DAY, MODES } from '@left-leaning-dating/rules';
import { sql } from 'kysely';

/**
 * Each is `select columns from table where owner = the member`. Those that can grow long have a
 * `key`, an indexed order in which they are read a slice at a time, and some are read `per` value of a column:
 * those that their `parts(db, memberId)` gives.
 */
export const RECORDS = {
  lastRename: { table: 'profiles', columns: 'renamed_at', only: 'renamed_at is not null' },
  swipes: {
    table: 'swipes',
    owner: 'from_id',
    columns: 'to_id, mode, action, undone, created_at',
    key: 'id',
  },
  cardsDealt: {
    table: 'deals',
    owner: 'viewer_id',
    columns: 'person_id, mode, day',
    per: 'mode',
    parts: () => MODES,
    key: 'seq',
  },
  lastVisit: {
    table: 'users',
    owner: 'id',
    columns: `seen_day * cast(${DAY} as bigint) as day_began_at`,
  },
  moves: { table: 'locations', columns: 'moves, moved_at as times' },
  matches: {
    table: 'matches',
    owner: ['low_id', 'high_id'],
    columns: 'id, mode, state, created_at',
    key: 'id',
  },
  messages: {
    table: 'messages',
    owner: 'sender_id',
    columns: 'match_id, kind, text, sent_at',
    per: 'match_id',
    parts: matchIdsOf,
    key: 'seq',
  },
  rooms: { table: 'room_members', columns: 'room_id' },
  roomMessages: {
    table: 'room_messages',
    owner: 'sender_id',
    columns: 'room_id, text, sent_at',
    per: 'withheld',
    parts: () => [0, 1],
    key: 'id',
  },
  blocks: {
    table: 'blocks',
    owner: 'blocker_id',
    columns: 'blocked_id, created_at',
    key: 'blocked_id',
  },
  hiddenFrom: { table: 'hidden_from', columns: 'label, created_at', key: 'id' },
  sessions: { table: 'sessions', columns: 'platform, used_at' },
  devices: {
    table: 'devices',
    join: 'sessions using (token_hash)',
    columns: 'push_token, devices.platform',
  },
  knownDevices: { table: 'known_devices', columns: 'signed_in_at' },
  // An inherited one would tell of another account's change of email.
  formerMailboxes: { table: 'former_mailboxes', columns: 'left_at', only: 'inherited = 0' },
  emailChanges: { table: 'email_changes', columns: 'email, due_at' },
  corrections: { table: 'corrections', columns: 'kind, created_at', key: 'id' },
  reports: {
    table: 'reports',
    join: 'cases on cases.id = case_id',
    owner: 'reporter_id',
    // Members are never told who wrote an idea.
    columns: `case when context <> 'idea' then target_user_id end as target_user_id,
      context, reason, note, reports.created_at`,
    key: 'reports.id',
  },
  decisions: {
    table: 'decisions',
    owner: 'target_user_id',
    columns: 'action, reversed, created_at',
    // A dismissal would show that someone had reported them, and when.
    only: "action in ('remove', 'suspend')",
    key: 'id',
  },
  appeals: {
    table: 'cases',
    owner: 'target_user_id',
    columns: 'text, status, created_at',
    only: "kind = 'appeal'",
  },
  ideas: { table: 'ideas', owner: 'author_id', columns: 'id, title, text, status', key: 'id' },
  unseenNotifications: {
    table: 'notifications',
    columns: 'kind, ref, created_at',
    only: 'id is not null',
    key: 'id',
  },
  notificationMail: { table: 'mailings', columns: 'sent_today, unanswered' },
  votes: { table: 'idea_votes', columns: 'idea_id' },
};

function rowsOf({ table, join, owner = 'user_id', only }, memberId) {
  const owners = [owner].flat().map((column) => sql`${sql.ref(column)} = ${memberId}`);
  return sql`${sql.raw(join ? `${table} join ${join}` : table)}
    where (${sql.join(owners, sql` or `)}) and ${sql.raw(only ?? 'true')}`;
}

export const readWhole = (db, record, memberId) =>
  db.all`select ${sql.raw(record.columns)} from ${rowsOf(record, memberId)}`;

export const partsOf = (db, { parts }, memberId) => parts?.(db, memberId) ?? [null];

async function matchIdsOf(db, memberId) {
  const rows =
    await db.all`select id from ${rowsOf(RECORDS.matches, memberId)} order by created_at`;
  return rows.map(({ id }) => id);
}

/** Each row has its `place` too, which the next slice starts after. */
export function readSlice(db, record, memberId, { part, after, size }) {
  const key = sql.raw(record.key);
  return db.all`select ${key} as place, ${sql.raw(record.columns)} from ${rowsOf(record, memberId)}
    ${record.per ? sql`and ${sql.ref(record.per)} = ${part}` : sql``}
    ${after === undefined ? sql`` : sql`and ${key} > ${after}`}
    order by ${key} limit ${size}`;
}
