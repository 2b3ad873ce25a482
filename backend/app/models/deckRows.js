// One row for each member and mode that can take part in a deck, written only by `syncDeckRows`.
import { sql } from 'kysely';
import { mainPhotoOf, noBlockBetween, some } from './fragments.js';
import { filtersFrom, fromRow } from './profiles.js';

/** `turn` is a random number below this. */
export const TURNS = 2 ** 30;

/** Whether row `a`'s filters admit row `b`. Positions are unit vectors, so nearer means a larger dot product. */
const admits = (a, b) => `
  (${a}.want_genders & ${b}.gender) <> 0
  and ${b}.age between ${a}.age_min and ${a}.age_max
  and (${a}.want_states & ${b}.state) <> 0
  and case
    when ${a}.min_dot is null then true
    when ${b}.x is null then ${a}.state = ${b}.state
    else ${a}.x * ${b}.x + ${a}.y * ${b}.y + ${a}.z * ${b}.z >= ${a}.min_dot
  end
  and ${b}.height_cm between ${a}.height_min and ${a}.height_max
  and (${a}.want_intentions & ${b}.intentions) <> 0
  and (${a}.want_lifestyle & ${b}.lifestyle) <> 0`;

const FITS = sql.raw(
  `c.listed = 1 and c.user_id <> v.user_id and ${admits('v', 'c')} and ${admits('c', 'v')}`,
);

const LIKES_VIEWER = some`leads
  where person_id = c.user_id and viewer_id = v.user_id and mode = v.mode and kind = 'liker'`;

// A match needs the viewer's like, which cannot be undone, so this also leaves out every match.
const SWIPED = some`swipes
  where from_id = v.user_id and mode = v.mode and to_id = c.user_id and undone = 0`;

const NO_BLOCK = noBlockBetween(sql.raw('v.user_id'), 'c.user_id');

// Written as a CASE, so that no planner mistakes a filter for a way to look rows up, and the
// look-ups that follow the filters run only for the few rows that pass them.
const fitting = (also) => sql`case when ${FITS} then ${also} else false end`;
const UNMET = sql`not ${SWIPED} and ${NO_BLOCK}`;
const ELIGIBLE = fitting(UNMET);
const FITTING = fitting(sql`true`);

export const isEligible = async (db, { userId, mode }, personId) =>
  Boolean(
    await db.one`select 1 as eligible from deck_rows v cross join deck_rows c
      where v.user_id = ${userId} and v.mode = ${mode} and c.user_id = ${personId} and c.mode = ${mode}
        and ${ELIGIBLE}`,
  );

/** The eligible lead of that kind who has waited longest. */
export const firstLead = (db, { userId, mode }, kind) => db.one`
  select c.user_id as person_id, cast(${LIKES_VIEWER} as integer) as liker
  from deck_rows v cross join leads l cross join deck_rows c
  where v.user_id = ${userId} and v.mode = ${mode}
    and l.viewer_id = ${userId} and l.mode = ${mode} and l.kind = ${kind}
    and c.user_id = l.person_id and c.mode = ${mode} and ${ELIGIBLE}
  order by l.created_at limit 1`;

function within(db, { areas, states, turns, changedSince }) {
  const conditions = [
    areas && sql`and c.area ${db.among(areas)}`,
    states && sql`and c.state ${db.among(states)}`,
    turns && sql`and c.turn >= ${turns[0]} and c.turn < ${turns[1]}`,
    changedSince && sql`and c.changed_at >= ${changedSince}`,
  ];
  return sql.join(conditions.filter(Boolean), sql` `);
}

/**
 * Any one of the eligible people in `scope` who do not already like the viewer. Those who fit are
 * shuffled first, so the look-ups stop at the first who passes. The inner limit keeps that order of work.
 */
export const anyStranger = (db, { userId, mode }, scope) => db.one`
  select c.user_id as person_id, 0 as liker
  from (
    select c.user_id from deck_rows v cross join deck_rows c
    where v.user_id = ${userId} and v.mode = ${mode} and c.mode = ${mode} ${within(db, scope)} and ${FITTING}
    order by random() limit ${sql.lit(TURNS)}
  ) c cross join deck_rows v
  where v.user_id = ${userId} and v.mode = ${mode}
    and case when ${UNMET} then not ${LIKES_VIEWER} else false end
  limit 1`;

export const countBelowTurn = async (db, mode, turn) =>
  (await db.one`select count(*) as found from deck_rows where mode = ${mode} and turn < ${turn}`)
    .found;

export const setTurn = (db, userId, mode, turn) =>
  db.send`update deck_rows set turn = ${turn} where user_id = ${userId} and mode = ${mode}`;

/** Skipped where the row has been rewritten since it was read, which always gives it a new turn. */
export const markDry = (db, { userId, mode, turn }, dryAt) =>
  db.update('deckRows', { userId, mode, turn }, { dryAt });

export const pastBirthday = async (db, now) =>
  (await db.all`select user_id from deck_rows where age_until <= ${now} limit 100`).map(
    (row) => row.userId,
  );

/** Everything that the members' rows are made from; nothing for one who is not active or has no photo. */
export async function sources(db, userIds) {
  const rows = await db.all`
    select p.*, u.birth_date, u.time_zone,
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
