import { sql } from 'kysely';

/** Sorted, so that two nodes cannot each hold a row that the other needs. */
const inLockOrder = (db, subjects) =>
  db.given(
    { subject: 'text' },
    subjects.toSorted().map((subject) => ({ subject })),
  );

/** Counts one use for each subject, in a window that opens with its first use. SQLite needs the `where`. */
const counting = (db, subjects, { name, now, expiresAt }) => sql`
  insert into counters (subject, name, used, expires_at)
  select subject, ${name}, 1, ${expiresAt} from ${inLockOrder(db, subjects)} s where true
  on conflict (subject, name) do update set
    used = case when counters.expires_at > ${now} then counters.used + 1 else 1 end,
    expires_at = case when counters.expires_at > ${now} then counters.expires_at else excluded.expires_at end`;

export const count = (db, ...use) =>
  db.all`${counting(db, ...use)} returning subject, used, expires_at`;

export const countUnread = (db, ...use) => db.send`${counting(db, ...use)}`;

/** Whether the subject in `column` has used no more than `most`. */
export const within = (column, { name, most }) =>
  sql`(select used from counters where subject = ${sql.raw(column)} and name = ${name}) <= ${most}`;

export const find = (db, subject, name) =>
  db.one`select used, expires_at from counters where subject = ${subject} and name = ${name}`;

export const uncount = (db, subject, name) =>
  db.run`update counters set used = used - 1 where subject = ${subject} and name = ${name}`;

export const dropExpired = (db, now, most) => db.run`
  delete from counters where expires_at <= ${now}
    and (subject, name) in (select subject, name from counters where expires_at <= ${now} limit ${most})`;
