// Areas let a search with a distance limit read only its own neighbourhood. Each is a half-degree cell.
import { EARTH_RADIUS_KM, radians } from '@left-leaning-dating/rules';

const CELL_DEGREES = 0.5;
const COLUMNS = 360 / CELL_DEGREES;
const NOWHERE = -1;

const rowOf = (lat) => Math.floor((Math.max(-90, Math.min(90, lat)) + 90) / CELL_DEGREES);
const columnOf = (lng) => Math.floor((lng + 180) / CELL_DEGREES);
const cellAt = (row, column) => row * COLUMNS + ((column + COLUMNS) % COLUMNS);

export const areaOf = (position) =>
  position ? cellAt(rowOf(position.lat), columnOf(position.lng)) : NOWHERE;

/** Every area that can hold someone within reach, or null near a pole, where that is most of them. */
export function areasWithin({ lat, lng }, km) {
  const angle = km / EARTH_RADIUS_KM;
  const latReach = angle / radians(1);
  if (Math.abs(lat) + latReach > 80) return null;
  const lngReach = Math.asin(Math.sin(angle) / Math.cos(radians(lat))) / radians(1);
  const areas = [];
  for (let row = rowOf(lat - latReach); row <= rowOf(lat + latReach); row++) {
    for (let column = columnOf(lng - lngReach); column <= columnOf(lng + lngReach); column++) {
      areas.push(cellAt(row, column));
    }
  }
  return areas;
}
