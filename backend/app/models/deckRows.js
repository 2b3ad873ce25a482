// One row for each member and mode that can take part in a deck. `deckSearch.js` reads them.
import { mainPhotoOf } from './fragments.js';
import { filtersFrom, fromRow } from './profiles.js';

/** `turn` is a random number below this. */
export const TURNS = 2 ** 30;

/** Skipped where the row has been rewritten since it was read, which always gives it a new turn. */
export const markDry = (db, { userId, mode, turn }, dryAt) =>
  db.update('deckRows', { userId, mode, turn }, { dryAt });

/** Has decks that ran dry look at the member again. */
export const markChanged = (db, userId, changedAt) =>
  db.update('deckRows', { userId }, { changedAt });

export const markSeen = (db, userId, seenDay, turn) =>
  db.send`update deck_rows set seen_day = ${seenDay}, turn = ${turn} where user_id = ${userId}`;

export const pastBirthday = async (db, now, most) =>
  (await db.all`select user_id from deck_rows where age_until <= ${now} limit ${most}`).map(
    (row) => row.userId,
  );

export const nextById = (db, { userId = '', mode = '' } = {}, count) => db.all`
  select user_id, mode, area, state, seen_day, gender, age, height_cm, changed_at
  from deck_rows where (user_id, mode) > (${userId}, ${mode}) order by user_id, mode limit ${count}`;

/** Everything that the members' rows are made from; nothing for one who is not active or has no photo. */
export async function sources(db, userIds) {
  const rows = await db.all`
    select p.*, u.birth_date, u.time_zone, u.seen_day,
      (select choices from filters where user_id = u.id and mode = 'dating') as dating_choices,
      (select choices from filters where user_id = u.id and mode = 'friendship') as friendship_choices
    from users u join profiles p on p.user_id = u.id
    where u.id ${db.among(userIds)} and u.status = 'active' and ${mainPhotoOf('u.id')} is not null`;
  return rows.map((row) => ({
    ...fromRow(row),
    filters: {
      dating: filtersFrom(row.datingChoices),
      friendship: filtersFrom(row.friendshipChoices),
    },
  }));
}

export async function replace(db, userIds, rows) {
  await db.run`delete from deck_rows where user_id ${db.among(userIds)}`;
  if (rows.length) await db.insert('deckRows', rows);
}
