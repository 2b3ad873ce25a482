// A small sample of the deck's rows, to guess what a search will cost. A bad guess only costs time.
import { SECOND } from '@left-leaning-dating/rules';
import * as deckRows from '../../models/deckRows.js';
import { slicesOf } from '../common/slices.js';

const SAMPLED = 2000;
const AT_ONCE = 250;
const LIFETIME = 10 * SECOND;

// Costs are in rows read along an index.
const QUERY_COST = 150;
const SEEK_COST = 3;
const TABLE_ROW_COST = 5;

/** Ids are random hexadecimal, so the first ones are a fair sample, and the last of them says of how many. */
async function take(db) {
  const rows = [];
  for await (const slice of slicesOf((last, size) => deckRows.nextById(db, last, size), AT_ONCE)) {
    if (rows.push(...slice) >= SAMPLED) break;
  }
  const share = rows.length < SAMPLED ? 1 : parseInt(rows.at(-1).userId.slice(0, 8), 16) / 16 ** 8;
  return { rows, weight: 1 / share };
}

// By the machine's own time: it is work that ages a sample, whatever the server's clock says.
async function freshSample({ db, census }) {
  if (performance.now() - census.takenAt < LIFETIME) return census;
  // While one search takes a new sample, the old one serves the others.
  if (census.taking && census.rows) return census;
  census.taking ??= take(db).finally(() => (census.taking = null));
  return Object.assign(census, await census.taking, { takenAt: performance.now() });
}

const between = (value, ends) => !ends || (value >= ends[0] && value <= ends[1]);

function holding({ areas, states, days, genders, ages, heights, changedSince = 0 }) {
  const places = new Set(areas ?? states);
  return (row) =>
    between(row.seenDay, days) &&
    (genders
      ? genders.includes(row.gender) && between(row.age, ages) && between(row.heightCm, heights)
      : !days || places.has(areas ? row.area : row.state)) &&
    row.changedAt >= changedSince;
}

const span = ([first, last]) => last - first + 1;

function seeksIn({ areas, states, days, turns, genders, ages }) {
  if (genders) return genders.length * span(ages);
  return ((areas ?? states)?.length ?? 1) * (turns ? span(days) : 1);
}

/** Estimates, for ranges of one mode's rows (models/deckSearch.js). */
export async function censusOf(ctx, mode) {
  const { rows, weight } = await freshSample(ctx);
  const sample = rows.filter((row) => row.mode === mode);

  // Half a sampled row stands for what the sample is too small to see.
  const rowsIn = (range) => (sample.filter(holding(range)).length + 0.5) * weight;

  const costOf = (range, count = rowsIn(range)) =>
    QUERY_COST + seeksIn(range) * SEEK_COST + count * (range.changedSince ? TABLE_ROW_COST : 1);

  /** Of several ways to cover the same people, each a list of ranges, the cheapest: `{ranges, cost}`. */
  const cheapest = (ways) =>
    ways
      .map((ranges) => ({ ranges, cost: ranges.reduce((sum, range) => sum + costOf(range), 0) }))
      .reduce((best, way) => (way.cost < best.cost ? way : best));

  return { rowsIn, costOf, cheapest };
}
