import { some } from './fragments.js';

/**
 * Those checked longest ago, each with whether its member has a notification about it. The `+ 0` keeps
 * the second test of the time from reading every row that is due.
 */
export const claim = (db, { now, before, most }) => db.all`
  update empty_decks set checked_at = ${now}
  where checked_at + 0 <= ${before} and (user_id, mode) in (
    select user_id, mode from empty_decks where checked_at <= ${before} order by checked_at limit ${most})
  returning user_id, mode, cast(${some`notifications
    where user_id = empty_decks.user_id and kind = 'new_people' and ref = empty_decks.mode`} as integer) as told`;

export const toldOf = (db, userIds) => db.all`
  select user_id, ref as mode from notifications where user_id ${db.among(userIds)} and kind = 'new_people'`;
