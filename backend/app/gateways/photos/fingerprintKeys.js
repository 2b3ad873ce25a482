// The stored form of a fingerprint, and the keys that it is found by. Rows hold both, so a change
// here needs a migration that rewrites them.

export const FREQUENCIES = 16;
export const HASH_BYTES = FREQUENCIES ** 2 / 8;

/**
 * Where a fingerprint keeps the hash of each region that it is searched by. The square is missing
 * where it is flat, and in a fingerprint that outlived its picture before there were squares.
 */
export const REGIONS = { middle: 4, square: 10 };

export const KEY_BITS = 30;

/** Every pair of frequencies, `[across, down]`, the coarsest first. Those change least in a copy. */
export const COARSEST_FIRST = Array.from({ length: FREQUENCIES ** 2 }, (_, at) => [
  Math.floor(at / FREQUENCIES),
  at % FREQUENCIES,
]).sort(([a, b], [c, d]) => (a + 1) ** 2 + (b + 1) ** 2 - (c + 1) ** 2 - (d + 1) ** 2);

export function hashesIn(fingerprint) {
  const bytes = Buffer.from(fingerprint, 'base64');
  return Array.from({ length: Math.floor(bytes.length / HASH_BYTES) }, (_, at) =>
    bytes.subarray(at * HASH_BYTES, (at + 1) * HASH_BYTES),
  );
}

/** The `word`th run of `KEY_BITS` bits of a hash, counted from its coarsest. */
export function wordOf(hash, word) {
  let bits = 0;
  for (let bit = 0; bit < KEY_BITS; bit++) {
    const [across, down] = COARSEST_FIRST[word * KEY_BITS + bit];
    const at = across * FREQUENCIES + down;
    bits |= ((hash[at >> 3] >> (at & 7)) & 1) << bit;
  }
  return bits;
}

/** The columns that a fingerprint is stored in. */
export function columnsOf(fingerprint) {
  const hashes = hashesIn(fingerprint ?? '');
  const keyOf = (region) => (hashes[REGIONS[region]] ? wordOf(hashes[REGIONS[region]], 0) : null);
  return { fingerprint, middleKey: keyOf('middle'), squareKey: keyOf('square') };
}
