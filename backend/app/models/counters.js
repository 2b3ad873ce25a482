/** Sorted, so that two nodes cannot each hold a row that the other needs. */
const inLockOrder = (db, subjects) =>
  db.given(
    { subject: 'text' },
    subjects.toSorted().map((subject) => ({ subject })),
  );

/** Counts one use for each subject, in a window that opens with its first use. SQLite needs the `where`. */
export const count = (db, subjects, { name, now, expiresAt }) => db.all`
  insert into counters (subject, name, used, expires_at)
  select subject, ${name}, 1, ${expiresAt} from ${inLockOrder(db, subjects)} s where true
  on conflict (subject, name) do update set
    used = case when counters.expires_at > ${now} then counters.used + 1 else 1 end,
    expires_at = case when counters.expires_at > ${now} then counters.expires_at else excluded.expires_at end
  returning subject, used, expires_at`;

export const uncount = (db, subject, name) =>
  db.run`update counters set used = used - 1 where subject = ${subject} and name = ${name}`;

export const dropExpired = (db, now) => db.run`delete from counters where expires_at <= ${now}`;
