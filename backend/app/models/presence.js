/** Gives `rested`, whether the last visit was before `restsBefore`; or nothing, if today is written. */
export const markSeen = (db, userId, today, restsBefore) => db.one`
  update users set seen_day = ${today}, rested = cast(coalesce(seen_day < ${restsBefore}, false) as integer)
  where id = ${userId} and status <> 'deleted' and coalesce(seen_day, 0) < ${today}
  returning rested`;

/** Counts the member in the week that begins on `monday`, unless they have been here since then. */
export const countInWeek = (db, userId, monday) => db.run`
  insert into present_weeks (monday, members)
  select cast(${monday} as integer), 1 from users
  where id = ${userId} and status <> 'deleted' and coalesce(seen_day, 0) < ${monday}
  on conflict (monday) do update set members = present_weeks.members + 1`;
