// What each member has been mailed lately, and the counts of all mail by day.
import { sql } from 'kysely';

/** Someone with no profile has not been told of such mail, and gets none. */
export const recipients = (db, userIds) => db.all`
  select u.id as user_id, u.email, u.time_zone, p.language, coalesce(p.notifications * p.mail, 0) as wanted,
    m.unsubscribe_token, coalesce(m.held_until, 0) as held_until, coalesce(m.tries, 0) as tries,
    coalesce(m.day_ends_at, 0) as day_ends_at, coalesce(m.sent_today, 0) as sent_today,
    coalesce(m.unanswered, 0) as unanswered
  from users u left join profiles p on p.user_id = u.id left join mailings m on m.user_id = u.id
  where u.id ${db.among(userIds)}`;

const LEASE = { userId: 'text', unsubscribeToken: 'text' };

export const lease = (db, rows, until) => db.run`
  insert into mailings (user_id, unsubscribe_token, held_until)
  select user_id, unsubscribe_token, ${until} from ${db.given(LEASE, rows)} g where true
  on conflict (user_id) do update set held_until = excluded.held_until`;

export const noteSent = (db, userId, { dayEndsAt, sentToday }) =>
  db.update(
    'mailings',
    { userId },
    { dayEndsAt, sentToday, heldUntil: 0, tries: 0, unanswered: sql`unanswered + 1` },
  );

export const noteFailed = (db, userId, { heldUntil, tries }) =>
  db.update('mailings', { userId }, { heldUntil, tries });

export const noteVisit = (db, userId) => db.update('mailings', { userId }, { unanswered: 0 });

export const setToken = (db, userId, unsubscribeToken) =>
  db.update('mailings', { userId }, { unsubscribeToken });

export const ownerOfToken = async (db, token) =>
  (await db.one`select user_id from mailings where unsubscribe_token = ${token}`)?.userId;

export const countDay = (db, day, { sent, failed }) => db.run`
  insert into mail_days (day, sent, failed) values (${day}, ${sent}, ${failed})
  on conflict (day) do update set sent = mail_days.sent + excluded.sent, failed = mail_days.failed + excluded.failed`;

export const daysSince = (db, day) =>
  db.all`select day, sent, failed from mail_days where day >= ${day} order by day`;
