/** Counts one use in a window that opens with its first use. Gives `{used, expiresAt}`. */
export const count = (db, { subject, name, now, expiresAt }) => db.one`
  insert into counters (subject, name, used, expires_at) values (${subject}, ${name}, 1, ${expiresAt})
  on conflict (subject, name) do update set
    used = case when counters.expires_at > ${now} then counters.used + 1 else 1 end,
    expires_at = case when counters.expires_at > ${now} then counters.expires_at else excluded.expires_at end
  returning used, expires_at`;

export const uncount = (db, subject, name) =>
  db.run`update counters set used = used - 1 where subject = ${subject} and name = ${name}`;

export const dropExpired = (db, now) => db.run`delete from counters where expires_at <= ${now}`;
