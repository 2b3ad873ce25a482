// A viewer who could move freely would find someone from their distance bands. So moves are few, and
// each ends all measuring between the mover and everyone they were shown before it (models/locations.js).
import { DAY, MODES, SECOND, phrase, roundPosition } from '@left-leaning-dating/rules';
import { AppError } from '../../errors.js';
import * as locations from '../../models/locations.js';
import * as profiles from '../../models/profiles.js';
import { keyedHash } from '../common/hashes.js';
import { positionOf } from '../members/positions.js';
import { asActiveMember, memberChanged, requireProfile } from '../members/members.js';

/** The longest first. */
const MOVES_ALLOWED = [
  { most: 10, within: 30 * DAY, refusal: 'location.errors.movesThisMonth' },
  { most: 3, within: DAY, refusal: 'location.errors.movesToday' },
];

// What is left of a position once location is off: enough to know the same cell again.
const cellHash = (ctx, memberId, { lat, lng }) => keyedHash(ctx, 'cell', memberId, lat, lng);

function withMove({ moves, movedAt }, now) {
  const [{ most, refusal, wait }] = MOVES_ALLOWED.map((limit) => ({
    ...limit,
    wait: (movedAt.at(-limit.most) ?? 0) + limit.within - now,
  })).sort((a, b) => b.wait - a.wait);
  if (wait > 0) {
    throw new AppError('rate_limited', phrase(refusal, { most, count: Math.ceil(wait / DAY) }), {
      retryAfter: Math.ceil(wait / SECOND),
    });
  }
  return { moves: moves + 1, movedAt: [...movedAt, now].slice(-MOVES_ALLOWED[0].most) };
}

/** Rounded again here, whatever the device did. */
export const setPosition = (ctx, memberId, given) =>
  asActiveMember(ctx, memberId, async (ctx) => {
    const position = roundPosition(given);
    const present = positionOf(await requireProfile(ctx, memberId));
    const location = await locations.find(ctx.db, memberId);
    const lastCell = present ? cellHash(ctx, memberId, present) : location.cellHash;
    if (lastCell) {
      const moved = lastCell !== cellHash(ctx, memberId, position);
      const after = moved ? withMove(location, ctx.clock.now()) : location;
      await locations.save(ctx.db, memberId, { ...after, cellHash: null });
    }
    await profiles.update(ctx.db, memberId, { geoLat: position.lat, geoLng: position.lng });
    await memberChanged(ctx, memberId);
  });

export const clearPosition = (ctx, memberId) =>
  asActiveMember(ctx, memberId, async (ctx) => {
    const { db } = ctx;
    const present = positionOf(await profiles.find(db, memberId));
    if (!present) return;
    const location = await locations.find(db, memberId);
    await locations.save(db, memberId, { ...location, cellHash: cellHash(ctx, memberId, present) });
    await profiles.update(db, memberId, { geoLat: null, geoLng: null });
    for (const mode of MODES) {
      const filters = await profiles.findFilters(db, memberId, mode);
      if (filters.distanceKm)
        await profiles.saveFilters(db, memberId, mode, { ...filters, distanceKm: null });
    }
    await memberChanged(ctx, memberId);
  });
