// One row for each card dealt. A viewer's latest row holds the day's count and the card in hand.
import { sql } from 'kysely';
import { some } from './fragments.js';
import { filtersFrom } from './profiles.js';

const hasLead = (kind) =>
  some`leads where viewer_id = p.user_id and mode = r.mode and kind = ${sql.lit(kind)}`;

const unstartedAs = (side) =>
  some`matches where ${sql.raw(side)} = p.user_id and mode = r.mode and state = 'unstarted'`;

const STANDING = sql`cast(${hasLead('undone')} as integer) as has_undone,
  cast(${hasLead('liker')} as integer) as has_likers,
  cast(${unstartedAs('low_id')} or ${unstartedAs('high_id')} as integer) as paused`;

/** All that a deck request needs to know of its viewer, in one query. Undefined before set-up. */
export async function findViewer(db, userId, mode) {
  const row = await db.one`
    select p.user_id, u.birth_date, u.time_zone, p.daily_limit, p.state, p.geo_lat, p.geo_lng,
      p.${sql.raw(mode === 'dating' ? 'dating' : 'friendship')} as mode_on, r.turn, r.dry_at,
      (select choices from filters where user_id = p.user_id and mode = r.mode) as choices,
      ${STANDING},
      (select min(age_until) from deck_rows) as next_birthday,
      d.seq, d.person_id, d.day, d.day_ends_at, d.shown, d.liker, d.undecided
    from profiles p join users u on u.id = p.user_id
    left join deck_rows r on r.user_id = p.user_id and r.mode = ${mode}
    left join deals d on d.viewer_id = p.user_id and d.mode = ${mode}
      and d.seq = (select max(seq) from deals where viewer_id = ${userId} and mode = ${mode})
    where p.user_id = ${userId}`;
  if (!row) return undefined;
  const { seq, personId, day, dayEndsAt, shown, liker, undecided, choices, ...viewer } = row;
  const last = seq === null ? null : { seq, personId, day, dayEndsAt, shown, liker, undecided };
  return { ...viewer, mode, filters: filtersFrom(choices), last };
}

/** False where a parallel request has already dealt this number. */
export const insertNext = (db, deal) => db.insertNew('deals', { ...deal, undecided: 1 });

export const withdraw = (db, viewerId, mode, seq) =>
  db.update('deals', { viewerId, mode, seq }, { undecided: 0 });

export const markDecided = (db, viewerId, mode, personId) => db.run`
  update deals set undecided = 0
  where person_id = ${personId} and viewer_id = ${viewerId} and mode = ${mode} and undecided = 1`;
