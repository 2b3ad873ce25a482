export const EARTH_RADIUS_KM = 6371;

const BAND_EDGES_KM = [5, 10, 25, 50];

export const DISTANCE_BANDS = [...BAND_EDGES_KM.map((km) => `<${km}`), '50+'];

/** The only distance limits there are. Finer ones would let a viewer measure someone. */
export const DISTANCE_LIMITS_KM = [...BAND_EDGES_KM, 100, 250, 500, 1000];

/** Rounds up to the next limit. Null, for no limit, past the last. */
export const distanceLimit = (km) =>
  (km && DISTANCE_LIMITS_KM.find((limit) => limit >= km)) || null;

export const radians = (degrees) => (degrees * Math.PI) / 180;

/** Two decimals: about a kilometre. */
export const roundPosition = ({ lat, lng }) => ({
  lat: Math.round(lat * 100) / 100,
  lng: Math.round(lng * 100) / 100,
});

export function kilometresBetween(a, b) {
  const half = (degrees) => Math.sin(radians(degrees) / 2) ** 2;
  const chord =
    half(b.lat - a.lat) + Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * half(b.lng - a.lng);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(chord)));
}

/** The band between two positions, or null where either is unknown. */
export function distanceBand(a, b) {
  if (!a || !b) return null;
  const km = kilometresBetween(a, b);
  return DISTANCE_BANDS[BAND_EDGES_KM.filter((edge) => km >= edge).length];
}
