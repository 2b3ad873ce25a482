import { distanceBand } from '@left-leaning-dating/rules';
import { areUnplaced } from '../../models/locations.js';

export const positionOf = (profile) =>
  typeof profile?.geoLat === 'number' ? { lat: profile.geoLat, lng: profile.geoLng } : null;

/** The pair is looked up after both positions were read, so a move is never measured before it counts. */
export async function bandBetween(ctx, viewer, person) {
  const band = distanceBand(positionOf(viewer), positionOf(person));
  return band && !(await areUnplaced(ctx.db, viewer.userId, person.userId)) ? band : null;
}
