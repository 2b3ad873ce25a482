/** Gives `rested`, whether the last visit was before `restsBefore`; or nothing, if today is written. */
export const markSeen = (db, userId, today, restsBefore) => db.one`
  update users set seen_day = ${today}, rested = cast(coalesce(seen_day < ${restsBefore}, false) as integer)
  where id = ${userId} and status <> 'deleted' and coalesce(seen_day, 0) < ${today}
  returning rested`;
