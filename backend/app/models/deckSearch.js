// Finds whom to deal. A `viewer` has `userId`, `mode` and `now`. A `range` is a stretch of one index.
import { sql } from 'kysely';
import { FITS, FIT_WITHOUT, MEASURED, SEARCHED, TIER, WANTED, viewerRow } from './deckFit.js';
import { NOTHING, maySee, some } from './fragments.js';
import { visibleTo } from './swipes.js';

// A match needs the viewer's like, which then stands for good, so this also leaves out every match.
const unmet = ({ userId, mode }) => sql`not ${some`swipes
  where from_id = ${userId} and mode = ${mode} and to_id = c.user_id and undone = 0`}
  and ${maySee(userId, 'c.user_id')}`;

const eligible = (viewer, fits = FITS) =>
  sql`case when ${fits} then ${unmet(viewer)} else false end`;

/** 'like', 'pass' or ''. */
const verdictOn = ({ userId, mode }) => sql`coalesce((select action from swipes
  where from_id = c.user_id and mode = ${mode} and to_id = ${userId} and undone = 0), '')`;

const holdsFor = async (db, viewer, personId, condition) =>
  Boolean(
    await db.one`select 1 as found from ${viewerRow(viewer)} cross join deck_rows c
      where c.user_id = ${personId} and c.mode = ${viewer.mode} and ${condition}`,
  );

export const isEligible = (db, viewer, personId) =>
  holdsFor(db, viewer, personId, eligible(viewer));

/** Whether their fit rests on a distance. */
export const isMeasured = (db, viewer, personId) => holdsFor(db, viewer, personId, MEASURED);

/** Never true of someone who is out of the viewer's sight, whose profile it would tell about. */
export const isOutsideFilters = (db, viewer, personId) =>
  holdsFor(
    db,
    viewer,
    personId,
    sql`case when ${WANTED} then false else ${visibleTo(viewer.userId, viewer.mode, 'c.user_id')} end`,
  );

/** The newest eligible lead of that kind: of likers, the likeliest to be here for an answer. */
export const firstLead = (db, viewer, kind) => db.one`
  select c.user_id as person_id, cast(${verdictOn(viewer)} = 'like' as integer) as liker
  from ${viewerRow(viewer)} cross join leads l cross join deck_rows c
  where l.viewer_id = ${viewer.userId} and l.mode = ${viewer.mode} and l.kind = ${kind}
    and c.user_id = l.person_id and c.mode = ${viewer.mode} and ${eligible(viewer)}
  order by l.created_at desc limit 1`;

const wholeNumbers = ([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, at) => first + at);

function within(db, mode, { areas, states, days, turns, genders, ages, heights, changedSince }) {
  const conditions = [
    sql`c.mode = ${mode}`,
    areas && sql`c.area ${db.among(areas)}`,
    states && sql`c.state ${db.among(states)}`,
    days && !turns && sql`c.seen_day between ${days[0]} and ${days[1]}`,
    // An index narrows by a column only where each column before it is given by its values.
    turns && sql`c.seen_day ${db.among(wholeNumbers(days))}`,
    turns && sql`c.turn >= ${turns[0]} and c.turn < ${turns[1]}`,
    genders && sql`c.gender ${db.among(genders)} and c.age ${db.among(wholeNumbers(ages))}`,
    heights && sql`c.height_cm between ${heights[0]} and ${heights[1]}`,
    changedSince && sql`c.changed_at >= ${changedSince}`,
  ];
  return sql.join(conditions.filter(Boolean), sql` and `);
}

const overEach = (ranges, select) => sql.join(ranges.map(select), sql` union all `);

/**
 * The first in order of the eligible people in `ranges` who do not like the viewer: by tier, then the one
 * who has gone longest unshown. With `passers`, failing that, the first of those who passed the viewer.
 * Nobody, where fewer than `least` fit. Those who fit are put in order first,
 * so the look-ups stop at the first who passes them.
 */
export async function firstStranger(db, viewer, ranges, { passers, least = 0 }) {
  const fitting = (range) => sql`select c.user_id, ${TIER} as tier
    from ${viewerRow(viewer)} cross join deck_rows c where ${within(db, viewer.mode, range)} and ${FITS}`;
  const first = (verdict) => sql`(select user_id from queue c
    where case when ${unmet(viewer)} then ${verdictOn(viewer)} = ${sql.lit(verdict)} else false end limit 1)`;
  const { personId } = await db.one`
    with queue as materialized (
      select user_id from (${overEach(ranges, fitting)}) c
      order by tier,
        coalesce((select shown_at from showings where user_id = c.user_id and mode = ${viewer.mode}), 0),
        random()
    )
    select case when (select count(*) from queue) >= ${sql.lit(least)}
      then coalesce(${first('')}, ${passers ? sql`${first('pass')},` : NOTHING} null) end as person_id`;
  return personId && { personId, liker: 0 };
}

/** Anyone, among the first `most` rows of `ranges`, who would be eligible with that filter cleared. */
export function anyoneWithout(db, viewer, filter, ranges, most) {
  const { fits, measured } = FIT_WITHOUT[filter];
  const rows = (range) =>
    sql`select ${SEARCHED} from deck_rows c where ${within(db, viewer.mode, range)}`;
  return db.one`
    select c.user_id as person_id, cast(${measured} as integer) as measured
    from ${viewerRow(viewer)} cross join (${overEach(ranges, rows)} limit ${sql.lit(most)}) c
    where ${eligible(viewer, fits)} limit 1`;
}

/** Sends the person to the back of the rotation. */
export const markShown = (db, personId, mode, now) => db.send`
  insert into showings (user_id, mode, shown_at) values (${personId}, ${mode}, ${now})
  on conflict (user_id, mode) do update
  set shown_at = case when showings.shown_at < ${now} then ${now} else showings.shown_at + 1 end`;
