// The fair rotation. Each row has a random `turn`, drawn again whenever it is shown. A search reads
// a narrow random band of turns, then wider ones, and last the viewer's whole scope: so it reads few
// rows while many people fit, and never misses the only one who does.
import { randomInt } from 'node:crypto';
import { MINUTE, SECOND } from '@left-leaning-dating/rules';
import * as deckRows from '../../models/deckRows.js';
import { areasWithin } from '../common/areas.js';
import { positionOf } from '../members/cards.js';
import { stateMask } from '../members/deckRows.js';
import { stateCodes } from '../common/regions.js';

const FIRST_BAND_ROWS = 100;
const BAND_GROWTH = 6;
const WIDEST_BAND = deckRows.TURNS / 4;

// Rough shares of all members in one state and in one area. They only size the first band.
const STATE_SHARE = 1 / 25;
const AREA_SHARE = 1 / 150;

const SAMPLED = 64;
const SIZE_LIFETIME = 10 * MINUTE;
const SMALL_POOL = 5000;

// Covers changes whose transaction was still open, or whose node's clock is behind, when a deck ran dry.
const DRY_OVERLAP = 30 * SECOND;

async function poolSize(ctx, mode) {
  const now = ctx.clock.now();
  const known = ctx.poolSizes.get(mode);
  // A small pool may be growing fast, and costs next to nothing to count.
  if (known && now - known.at < (known.size < SMALL_POOL ? SECOND : SIZE_LIFETIME))
    return known.size;
  const size = SAMPLED * (await deckRows.countBelowTurn(ctx.db, mode, deckRows.TURNS / SAMPLED));
  ctx.poolSizes.set(mode, { size, at: now });
  return size;
}

function scopeOf({ region }, viewer) {
  const { distanceKm, states } = viewer.filters;
  const position = positionOf(viewer);
  const areas =
    position &&
    distanceKm &&
    areasWithin(position, distanceKm, stateCodes(region).indexOf(viewer.state));
  if (areas) return { where: { areas }, share: areas.length * AREA_SHARE };
  if (!states.length) return { where: {}, share: 1 };
  return {
    where: { states: states.map((state) => stateMask(region, state)) },
    share: states.length * STATE_SHARE,
  };
}

async function searchBands(ctx, viewer) {
  const { where, share } = scopeOf(ctx.config, viewer);
  const rows = (await poolSize(ctx, viewer.mode)) * Math.min(share, 1);
  for (
    let width = Math.ceil((deckRows.TURNS * FIRST_BAND_ROWS) / rows);
    width <= WIDEST_BAND;
    width *= BAND_GROWTH
  ) {
    // A band may hang over either end, so that every turn is as likely to be inside as any other.
    const from = randomInt(1 - width, deckRows.TURNS);
    const found = await deckRows.anyStranger(ctx.db, viewer, {
      ...where,
      turns: [from, from + width],
    });
    if (found) return found;
  }
  return deckRows.anyStranger(ctx.db, viewer, where);
}

/** Once nobody fits, only rows that have changed since can: the viewer's own changes clear `dryAt`. */
export async function nextInRotation(ctx, viewer) {
  const now = ctx.clock.now();
  const found = viewer.dryAt
    ? await deckRows.anyStranger(ctx.db, viewer, { changedSince: viewer.dryAt - DRY_OVERLAP })
    : await searchBands(ctx, viewer);
  if (!found && (!viewer.dryAt || now - viewer.dryAt > DRY_OVERLAP))
    await deckRows.markDry(ctx.db, viewer, now);
  return found;
}
