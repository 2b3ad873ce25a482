// Areas let a search with a distance limit read only its own neighbourhood. A member with a position
// is in a half-degree cell; those without one share an area for each state.
import { EARTH_RADIUS_KM, radians } from '@left-leaning-dating/rules';

const CELL_DEGREES = 0.5;
const COLUMNS = 360 / CELL_DEGREES;

const rowOf = (lat) => Math.floor((Math.max(-90, Math.min(90, lat)) + 90) / CELL_DEGREES);
const columnOf = (lng) => Math.floor((lng + 180) / CELL_DEGREES);
const cellAt = (row, column) => row * COLUMNS + ((column + COLUMNS) % COLUMNS);
const unplacedIn = (stateIndex) => -1 - stateIndex;

export const areaOf = (position, stateIndex) =>
  position ? cellAt(rowOf(position.lat), columnOf(position.lng)) : unplacedIn(stateIndex);

/** Every area that can hold someone within reach, or null near a pole, where that is most of them. */
export function areasWithin({ lat, lng }, km, stateIndex) {
  const angle = km / EARTH_RADIUS_KM;
  const latReach = angle / radians(1);
  if (Math.abs(lat) + latReach > 80) return null;
  const lngReach = Math.asin(Math.sin(angle) / Math.cos(radians(lat))) / radians(1);
  const areas = [unplacedIn(stateIndex)];
  for (let row = rowOf(lat - latReach); row <= rowOf(lat + latReach); row++) {
    for (let column = columnOf(lng - lngReach); column <= columnOf(lng + lngReach); column++) {
      areas.push(cellAt(row, column));
    }
  }
  return areas;
}
