// One row for each card dealt. A viewer's latest row holds the day's count and the card in hand.
import { sql } from 'kysely';
import { some } from './fragments.js';
import { movesOf } from './locations.js';
import { filtersFrom } from './profiles.js';

const hasLead = (kind) =>
  some`leads where viewer_id = p.user_id and mode = r.mode and kind = ${sql.lit(kind)}`;

const unstartedAs = (side) =>
  some`matches where ${sql.raw(side)} = p.user_id and mode = r.mode and state = 'unstarted'`;

const STANDING = sql`cast(${hasLead('undone')} as integer) as has_undone,
  cast(${hasLead('liker')} as integer) as has_likers,
  cast(${unstartedAs('low_id')} or ${unstartedAs('high_id')} as integer) as paused,
  cast(${some`empty_decks where user_id = p.user_id and mode = r.mode`} as integer) as was_empty`;

/** All that a deck request needs to know of its viewer, in one query. Undefined before set-up. */
export async function findViewer(db, userId, mode) {
  const row = await db.one`
    select p.user_id, u.birth_date, u.time_zone, u.rested, p.daily_limit, p.state, p.geo_lat, p.geo_lng,
      p.${sql.raw(mode === 'dating' ? 'dating' : 'friendship')} as mode_on, r.turn, r.dry_at,
      (select choices from filters where user_id = p.user_id and mode = r.mode) as choices,
      ${STANDING}, ${movesOf(userId)} as moves,
      (select min(age_until) from deck_rows) as next_birthday,
      d.seq, d.person_id, d.liker, d.undecided, coalesce(d.day, s.day) as day,
      coalesce(d.day_ends_at, s.day_ends_at) as day_ends_at, coalesce(d.shown, s.shown) as shown
    from profiles p join users u on u.id = p.user_id
    left join deck_rows r on r.user_id = p.user_id and r.mode = ${mode}
    left join deals d on d.viewer_id = p.user_id and d.mode = ${mode}
      and d.seq = (select max(seq) from deals where viewer_id = ${userId} and mode = ${mode})
    left join spent_cards s on s.mailbox_hash = u.email_hash and s.mode = ${mode}
    where p.user_id = ${userId}`;
  if (!row) return undefined;
  const { seq, personId, day, dayEndsAt, shown, liker, undecided, choices, ...viewer } = row;
  const last = day === null ? null : { seq, personId, day, dayEndsAt, shown, liker, undecided };
  return { ...viewer, mode, filters: filtersFrom(choices), last };
}

/** False where a parallel request has already dealt this number. */
export const insertNext = (db, deal) => db.insertNew('deals', { ...deal, undecided: 1 });

export const withdraw = (db, viewerId, mode, seq) =>
  db.update('deals', { viewerId, mode, seq }, { undecided: 0, withdrawn: 1 });

export const markDecided = (db, viewerId, mode, personId) => db.run`
  update deals set undecided = 0, withdrawn = 0
  where person_id = ${personId} and viewer_id = ${viewerId} and mode = ${mode} and undecided + withdrawn > 0`;

export const markEmpty = (db, { userId, mode }, checkedAt) =>
  db.insertNew('emptyDecks', { userId, mode, checkedAt });

export const unmarkEmpty = (db, { userId, mode }) =>
  db.send`delete from empty_decks where user_id = ${userId} and mode = ${mode}`;

/** `rows` are counts, in the table's columns. A mailbox keeps its latest day's highest. */
const keepSpent = (db, rows) => db.run`
  insert into spent_cards (mailbox_hash, mode, day, day_ends_at, shown) ${rows}
  on conflict (mailbox_hash, mode) do update
  set day = excluded.day, day_ends_at = excluded.day_ends_at, shown = excluded.shown
  where (excluded.day, excluded.shown) > (spent_cards.day, spent_cards.shown)`;

/** Leaves a day's count with a mailbox, for an account that it opens on that day. */
export const saveSpent = (db, mailboxHash, mode, { day, dayEndsAt, shown }) =>
  keepSpent(db, sql`values (${mailboxHash}, ${mode}, ${day}, ${dayEndsAt}, ${shown})`);

export const copySpent = (db, { from, to }) =>
  keepSpent(
    db,
    sql`select ${to}, mode, day, day_ends_at, shown from spent_cards where mailbox_hash = ${from}`,
  );

export const dropSpent = (db, before) =>
  db.run`delete from spent_cards where day_ends_at <= ${before}`;
