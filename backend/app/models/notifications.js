// A member's unseen notifications, one for each kind and `ref`: a match, a mode, a case or a notice.
// Seeing one deletes it. A row with no `id` has not been raised yet, and waits for `raise_at`.
// One that waits to be raised again does so for what has happened since `news_at`.
// `mail_at` and `push_at` say when each channel next looks at it, and are null once it is done.
import { sql } from 'kysely';
import { NOTHING, PAGE, past, some } from './fragments.js';
import { visibleTo } from './swipes.js';

/** Stands in for a member where a notification is for whoever moderates when it is raised. */
export const STAFF = 'staff';

const OWNER = sql.raw('n.user_id');

const MODERATING = sql`role = 'moderator' and status = 'active'`;

/** For each kind, whether what a row `n` tells of is still there. Likes count from the time `since`. */
const causes = (since) => ({
  match: some`matches where id = n.ref and state <> 'closed'
    and case low_id when n.user_id then low_last else high_last end = 0`,
  message: sql`${some`matches where id = n.ref and state <> 'closed'`}
    or ${some`messages m where m.match_id = n.ref and m.seq = n.seq and m.kind = 'farewell'
      and ${some`users where id = m.sender_id and status = 'active'`}
      and not ${some`blocks where blocker_id = n.user_id and blocked_id = m.sender_id`}
      and not ${some`blocks where blocker_id = m.sender_id and blocked_id = n.user_id`}`}`,
  reminder: some`matches where id = n.ref and state = 'active' and last_seq = n.seq`,
  unstarted: some`matches where id = n.ref and state = 'unstarted'`,
  like: some`leads l where l.viewer_id = n.user_id and l.mode = n.ref and l.kind = 'liker'
    and l.created_at >= ${sql.raw(since)} and ${visibleTo(OWNER, sql.raw('n.ref'), 'l.person_id')}`,
  new_people: sql`${some`empty_decks where user_id = n.user_id and mode = n.ref`}
    and ${some`deck_rows where user_id = n.user_id and mode = n.ref`}`,
  queue: sql`${some`cases where id = n.ref and status = 'open'`}
    and (n.user_id = ${sql.lit(STAFF)} or ${some`users where id = n.user_id and ${MODERATING}`})`,
  notice: sql`true`,
});

const liveSince = (since) => sql`case
  when ${some`users where id = n.user_id and status <> 'active' and (status = 'deleted' or n.kind <> 'notice')`} then false
  ${sql.join(
    Object.entries(causes(since)).map(
      ([kind, cause]) => sql`when n.kind = ${sql.lit(kind)} then ${cause}`,
    ),
    sql` `,
  )} end`;

const LIVE = liveSince('n.caused_at');

/** Someone who has no profile yet has turned nothing off. */
const wantedBy = (column) =>
  sql.raw(`coalesce((select notifications from profiles where user_id = ${column}), 1)`);

const JUDGED = sql`n.*, cast(${LIVE} as integer) as live, ${wantedBy('n.user_id')} as wanted`;

const KEY = { userId: 'text', kind: 'text', ref: 'text' };
const byKey = sql`notifications.user_id = g.user_id and notifications.kind = g.kind and notifications.ref = g.ref`;

/** Sorted, so that two nodes cannot each hold a row that the other needs. */
const given = (db, types, rows) =>
  db.given(
    { ...KEY, ...types },
    rows.toSorted((a, b) => (a.userId + a.kind + a.ref < b.userId + b.kind + b.ref ? -1 : 1)),
  );

const RAISED = { id: 'text', seq: 'integer' };

/** Each takes the place of an unseen one about the same thing. SQLite needs the `where`. */
export const raise = (db, rows, { now, mailAt, pushAt }) => db.send`
  insert into notifications (user_id, kind, ref, id, seq, caused_at, created_at, mail_at, push_at)
  select user_id, kind, ref, id, seq, ${now}, ${now}, ${mailAt}, ${pushAt}
  from ${given(db, RAISED, rows)} g where true
  on conflict (user_id, kind, ref) do update set id = excluded.id, seq = excluded.seq, raise_at = null,
    caused_at = coalesce(notifications.news_at, notifications.caused_at), news_at = null,
    created_at = excluded.created_at, mail_at = excluded.mail_at,
    push_at = excluded.push_at, push_tries = 0`;

/** Each joins an unseen one about the same thing, which keeps its place in the mail. */
export const join = (db, rows, { now, mailAt, pushAt }) => db.send`
  insert into notifications (user_id, kind, ref, id, seq, caused_at, created_at, mail_at, push_at)
  select user_id, kind, ref, id, seq, ${now}, ${now}, ${mailAt}, ${pushAt}
  from ${given(db, RAISED, rows)} g where true
  on conflict (user_id, kind, ref) do update set seq = excluded.seq, push_at = excluded.push_at, push_tries = 0`;

/** Leaves alone one about the same thing whose mail is still to go, since that will cover it. */
export const schedule = (db, { userId, kind, ref }, { causedAt, raiseAt }) => db.run`
  insert into notifications (user_id, kind, ref, caused_at, raise_at)
  values (${userId}, ${kind}, ${ref}, ${causedAt}, ${raiseAt})
  on conflict (user_id, kind, ref) do update set raise_at = excluded.raise_at,
    news_at = case when notifications.raise_at is null then excluded.caused_at else notifications.news_at end
  where notifications.mail_at is null`;

export const ownersDueToRaise = async (db, now, most) =>
  (
    await db.all`select user_id from notifications where raise_at <= ${now} order by raise_at limit ${most}`
  ).map((row) => row.userId);

export const dueToRaise = (db, userIds, now, most) => db.all`
  select ${JUDGED}, cast(${liveSince('coalesce(n.news_at, n.caused_at)')} as integer) as has_news
  from notifications n
  where n.user_id ${db.among(userIds)} and coalesce(n.raise_at, cast(${now} as bigint) + 1) <= ${now}
  order by n.caused_at limit ${most}`;

export const postpone = (db, { userId, kind, ref }, raiseAt) =>
  db.update('notifications', { userId, kind, ref }, { raiseAt });

export const unschedule = (db, { userId, kind, ref }) =>
  db.update('notifications', { userId, kind, ref }, { raiseAt: null, newsAt: null });

/** Those of `rows` that nothing has taken the place of since they were read. */
export const drop = (db, rows) => db.run`
  delete from notifications where (user_id, kind, ref, coalesce(id, '')) in (
    select user_id, kind, ref, coalesce(id, '') from ${given(db, { id: 'text' }, rows)} g)`;

export const whoWants = async (db, userIds) =>
  (
    await db.all`select u.id from users u where u.id ${db.among(userIds)} and ${wantedBy('u.id')} = 1`
  ).map((row) => row.id);

export const moderatorsFor = (db, caseIds) => db.all`
  select u.id as user_id, c.id as ref from cases c, (select id from users where ${MODERATING}) u
  where c.id ${db.among(caseIds)} and u.id <> c.target_user_id`;

export const unseenPage = (db, userId, cursor) => db.all`
  select n.id, n.kind, n.ref, n.created_at, n.created_at as sort_key from notifications n
  where n.user_id = ${userId} and n.id is not null ${past(cursor, 'n.created_at, n.id')}
    and ${wantedBy('n.user_id')} = 1 and ${LIVE}
  order by n.created_at desc, n.id desc limit ${PAGE}`;

export const dropSeen = (db, userId, { kinds, ref, seq }) => db.run`
  delete from notifications where user_id = ${userId} and kind ${db.among(kinds)}
    ${ref === undefined ? NOTHING : sql`and ref = ${ref}`} ${seq === undefined ? NOTHING : sql`and seq <= ${seq}`}`;

export const dropByIds = (db, userId, ids) =>
  db.run`delete from notifications where user_id = ${userId} and id ${db.among(ids)}`;

export const ownersDueForMail = async (db, now, most) =>
  (
    await db.all`select user_id from notifications where mail_at <= ${now} order by mail_at limit ${most}`
  ).map((row) => row.userId);

export const awaitingMail = (db, userIds) => db.all`
  select ${JUDGED} from notifications n
  where n.user_id ${db.among(userIds)} and coalesce(n.mail_at, 0) > 0`;

/** Each row has its own `mailAt`. */
export const setMailTimes = (db, rows) => db.run`
  update notifications set mail_at = g.mail_at from ${given(db, { id: 'text', mailAt: 'bigint' }, rows)} g
  where ${byKey} and notifications.id = g.id`;

export const undeferMail = (db, userId, delay) => db.run`
  update notifications set mail_at = created_at + ${delay}
  where user_id = ${userId} and mail_at > created_at + ${delay}`;

/** Leases them until `until`. The `+ 0` keeps the second test of the time from reading the whole backlog. */
export const claimPushes = (db, { now, until, most }) => db.all`
  update notifications set push_at = ${until}, push_tries = push_tries + 1
  where push_at + 0 <= ${now} and (user_id, kind, ref) in (
    select user_id, kind, ref from notifications where push_at <= ${now} order by push_at limit ${most})
  returning user_id, kind, ref`;

export const judge = (db, rows) => db.all`
  select ${JUDGED} from ${given(db, {}, rows)} g
  join notifications n on n.user_id = g.user_id and n.kind = g.kind and n.ref = g.ref`;

/** Each row has the `pushAt` of its lease, and its `nextPushAt`. One that was raised again meanwhile stays due. */
export const releasePushes = (db, rows) => db.run`
  update notifications set push_at = g.next_push_at
  from ${given(db, { pushAt: 'bigint', nextPushAt: 'bigint' }, rows)} g
  where ${byKey} and notifications.push_at = g.push_at`;

/** When the longest overdue row of each queue fell due, or null. */
export const oldestDue = (db, now) => db.one`
  select (select min(mail_at) from notifications where mail_at <= ${now}) as mail,
    (select min(push_at) from notifications where push_at <= ${now}) as push,
    (select min(raise_at) from notifications where raise_at <= ${now}) as scheduled,
    (select min(remind_at) from matches where remind_at <= ${now}) as reminders`;
