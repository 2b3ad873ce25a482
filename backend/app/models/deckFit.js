// Whether a viewer's row `v` and a candidate's row `c` fit each other, as SQL text.
import { PRESENCE_TIERS, RESTS_AFTER_DAYS, WIDENABLE, dayNumber } from '@left-leaning-dating/rules';
import { sql } from 'kysely';
import { unplacedPair } from './locations.js';

/** The viewer's row, with the time of their request. */
export const viewerRow = ({ userId, mode, now }) => sql`(
  select *, cast(${now} as bigint) as now, cast(${dayNumber(now)} as integer) as today
  from deck_rows where user_id = ${userId} and mode = ${mode}) v`;

/** What the conditions below read of a candidate. Each index that a search runs along holds it all. */
export const SEARCHED =
  sql.raw(`user_id, seen_day, listed, age, age_until, height_cm, gender, state,
  intentions, lifestyle, x, y, z, age_min, age_max, height_min, height_max, want_genders, want_states,
  want_intentions, want_lifestyle, min_dot`);

// A birthday counts from its first instant, and not from when the row is rewritten for it.
const ageOf = (row) => `${row}.age + cast(${row}.age_until <= v.now as integer)`;

/** Whether a filter of row `a` admits row `b`. */
const ADMITS = {
  genders: (a, b) => `(${a}.want_genders & ${b}.gender) <> 0`,
  states: (a, b) => `(${a}.want_states & ${b}.state) <> 0`,
  age: (a, b) => `${ageOf(b)} between ${a}.age_min and ${a}.age_max`,
  height: (a, b) => `${b}.height_cm between ${a}.height_min and ${a}.height_max`,
  intentions: (a, b) => `(${a}.want_intentions & ${b}.intentions) <> 0`,
  lifestyle: (a, b) => `(${a}.want_lifestyle & ${b}.lifestyle) <> 0`,
};

const SAME_STATE = '(v.state = c.state)';

// Positions are unit vectors, so nearer means a larger dot product.
const withinLimitOf = (row) =>
  `coalesce(v.x * c.x + v.y * c.y + v.z * c.z >= ${row}.min_dot, true)`;

/** The pair is looked up only where having a position and having none give different answers. */
function distanceRule(limited) {
  const unlimited = limited.map((row) => `${row}.min_dot is null`).join(' and ');
  const unmeasured = `v.x is null or c.x is null`;
  const near = `(${limited.map(withinLimitOf).join(' and ')})`;
  return {
    met: `case when ${unlimited} then true
      when ${unmeasured} or ${near} = ${SAME_STATE} then ${SAME_STATE}
      when ${unplacedPair('v.user_id', 'c.user_id')} then ${SAME_STATE}
      else ${near} end`,
    measured: `not (${unlimited} or ${unmeasured})`,
  };
}

function fitWithout(cleared) {
  const filters = Object.entries(ADMITS).flatMap(([name, admits]) =>
    name === cleared ? [admits('c', 'v')] : [admits('v', 'c'), admits('c', 'v')],
  );
  const distance = distanceRule(cleared === 'distance' ? ['c'] : ['v', 'c']);
  const dealable = `c.seen_day >= v.today - ${RESTS_AFTER_DAYS} and c.listed = 1 and c.user_id <> v.user_id`;
  return {
    // A CASE, so that no planner mistakes a filter for a way to look rows up, and the look-ups that
    // follow the filters run only for the few rows that pass them.
    fits: sql.raw(
      `case when ${filters.join(' and ')} and ${dealable} then ${distance.met} else false end`,
    ),
    measured: sql.raw(distance.measured),
  };
}

export const { fits: FITS, measured: MEASURED } = fitWithout();

/** For each filter, the fit if the viewer cleared it, and whether that fit rests on a distance. */
export const FIT_WITHOUT = Object.fromEntries(WIDENABLE.map((name) => [name, fitWithout(name)]));

/** The viewer's filters alone. */
export const WANTED = sql.raw(
  [...Object.values(ADMITS).map((admits) => admits('v', 'c')), distanceRule(['v']).met].join(
    ' and ',
  ),
);

const tierCase = ({ side, daysAgo }, place) =>
  `when ${side === 'home' ? SAME_STATE : 'true'} and v.today - c.seen_day <= ${daysAgo[1]} then ${place}`;

/** The candidate's place in PRESENCE_TIERS. */
export const TIER = sql.raw(`case ${PRESENCE_TIERS.map(tierCase).join(' ')} end`);
