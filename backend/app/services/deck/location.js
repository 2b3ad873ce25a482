// A viewer who could move freely would find someone from their distance bands. So moves are few, and
// each ends all measuring between the mover and everyone they were shown before it (models/locations.js).
import { DAY, MODES, MOVES_ALLOWED, SECOND, roundPosition } from '@left-leaning-dating/rules';
import { AppError } from '../../errors.js';
import * as locations from '../../models/locations.js';
import * as profiles from '../../models/profiles.js';
import { keyedHash } from '../common/hashes.js';
import { positionOf } from '../members/cards.js';
import { asActiveMember, memberChanged, requireProfile } from '../members/members.js';

const MOST_REMEMBERED = Math.max(...MOVES_ALLOWED.map(({ most }) => most));

// What is left of a position once location is off: enough to know the same cell again.
const cellHash = (ctx, memberId, { lat, lng }) => keyedHash(ctx, 'cell', memberId, lat, lng);

function withMove({ moves, movedAt }, now) {
  const waits = MOVES_ALLOWED.map(({ days, most }) => (movedAt.at(-most) ?? 0) + days * DAY - now);
  const wait = Math.max(...waits);
  if (wait > 0) {
    throw new AppError(
      'rate_limited',
      'You can change your location 3 times a day and 10 times in 30 days. Try again later.',
      { retryAfter: Math.ceil(wait / SECOND) },
    );
  }
  return { moves: moves + 1, movedAt: [...movedAt, now].slice(-MOST_REMEMBERED) };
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
