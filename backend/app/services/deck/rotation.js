// The order among strangers. Each tier is searched in a narrow random band of `turn`s, then in wider
// ones, and last in whole: so few rows are read while many people fit, and the only one is never missed.
import { randomInt } from 'node:crypto';
import { PRESENCE_TIERS, SECOND } from '@left-leaning-dating/rules';
import { TURNS, markDry } from '../../models/deckRows.js';
import { firstStranger } from '../../models/deckSearch.js';
import { censusOf } from './census.js';
import { meterFor } from './effort.js';
import { byTraits, daysBack, sidesOf } from './ranges.js';

const FIRST_BAND_ROWS = 150;
const BAND_GROWTH = 6;

// Someone with few rivals near their turn would otherwise win every band that held them.
const LEAST_IN_BAND = 5;

// Covers changes whose transaction was still open, or whose node's clock is behind, when a deck ran dry.
const DRY_OVERLAP = 30 * SECOND;

function* steps(census, sides, now) {
  for (const { side, daysAgo } of PRESENCE_TIERS) {
    if (!sides[side]) continue;
    const tier = { ...sides[side], days: daysBack(now, daysAgo) };
    const all = census.rowsIn(tier);
    const cost = census.costOf(tier, all);
    for (let rows = FIRST_BAND_ROWS; rows < all; rows *= BAND_GROWTH) {
      const width = Math.ceil((TURNS * rows) / all);
      // A band may hang over either end, so that every turn is as likely to be inside as any other.
      const from = randomInt(1 - width, TURNS);
      const band = { ...tier, turns: [from, from + width] };
      const bandCost = census.costOf(band, rows);
      if (bandCost < cost / 2) yield { range: band, cost: bandCost };
    }
    yield { range: tier, cost };
  }
}

/** Goes tier by tier only while that has cost less than a third of ranking everyone in one query. */
async function search(ctx, viewer, dryAt) {
  const census = await censusOf(ctx, viewer.mode);
  const sides = sidesOf(ctx.config, census, viewer);
  const everyone = census.cheapest([
    Object.values(sides),
    [byTraits(viewer)],
    ...(dryAt ? [[{ changedSince: dryAt - DRY_OVERLAP }]] : []),
  ]);
  const read = meterFor(ctx, viewer);
  let spent = 0;
  for (const { range, cost } of steps(census, sides, viewer.now)) {
    spent += cost;
    if (spent > everyone.cost / 3) break;
    const found = await firstStranger(ctx.db, viewer, [range], {
      least: range.turns && LEAST_IN_BAND,
    });
    if (found) return found;
    await read(cost);
  }
  await read(everyone.cost);
  return firstStranger(ctx.db, viewer, everyone.ranges, { passers: true });
}

/** Once nobody fits, only rows that have changed since can: the viewer's own changes clear `dryAt`. */
export async function nextInRotation(ctx, viewer) {
  const { now } = viewer;
  // A birthday that is not written yet is a change that no row shows.
  const dryAt = viewer.nextBirthday > now ? viewer.dryAt : null;
  const found = await search(ctx, viewer, dryAt);
  if (!found && now - viewer.dryAt > DRY_OVERLAP) await markDry(ctx.db, viewer, now);
  return found;
}
