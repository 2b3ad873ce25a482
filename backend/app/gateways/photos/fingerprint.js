// A picture's fingerprint is ten 256-bit DCT hashes: five centred crops, each also mirrored.
// It describes the whole picture's light and dark, and cannot be used to recognise a face.

/** The side of the square grey picture that `fingerprintOf` takes. */
export const FINGERPRINT_SIDE = 128;

const CROPS = [1, 0.95, 0.9, 0.85, 0.8];
const FREQUENCIES = 16;
const HASH_BYTES = FREQUENCIES ** 2 / 8;

// In grey levels. Below this a hash is mostly rounding noise, and blank pictures all look alike.
const LEAST_DETAIL = 0.05;

/** The cosines of each frequency across a centred crop, weighted by how much of a pixel is in it. */
function cosinesAcross(crop) {
  const length = FINGERPRINT_SIDE * crop;
  const start = (FINGERPRINT_SIDE - length) / 2;
  return Array.from({ length: FREQUENCIES }, (_, index) =>
    Float64Array.from({ length: FINGERPRINT_SIDE }, (__, pixel) => {
      const [from, to] = [pixel, pixel + 1].map((edge) =>
        Math.min(1, Math.max(0, (edge - start) / length)),
      );
      const turn = Math.PI * (index + 1);
      return (Math.sin(turn * to) - Math.sin(turn * from)) / turn;
    }),
  );
}

function dot(weights, values) {
  let sum = 0;
  for (let at = 0; at < weights.length; at++) sum += weights[at] * values[at];
  return sum;
}

function spectrumOf(grey, crop) {
  const cosines = cosinesAcross(crop);
  const rows = Array.from({ length: FINGERPRINT_SIDE }, (_, y) =>
    grey.subarray(y * FINGERPRINT_SIDE, (y + 1) * FINGERPRINT_SIDE),
  );
  return cosines.flatMap((across) => {
    const column = rows.map((row) => dot(across, row));
    return cosines.map((down) => dot(down, column));
  });
}

// Mirroring a picture negates its odd horizontal frequencies; the first one here is 1.
const mirrored = (spectrum) =>
  spectrum.map((value, at) => (Math.floor(at / FREQUENCIES) % 2 ? value : -value));

const quantile = (values, share) => values.toSorted((a, b) => a - b)[values.length * share];

function hashOf(spectrum) {
  const median = quantile(spectrum, 0.5);
  const hash = Buffer.alloc(HASH_BYTES);
  spectrum.forEach((value, at) => {
    if (value >= median) hash[at >> 3] |= 1 << (at & 7);
  });
  return hash;
}

/** The fingerprint as base64, or null for a picture too flat to tell from others. */
export function fingerprintOf(grey) {
  const spectra = CROPS.map((crop) => spectrumOf(grey, crop));
  if (quantile(spectra[0].map(Math.abs), 0.75) < LEAST_DETAIL) return null;
  return Buffer.concat([...spectra, ...spectra.map(mirrored)].map(hashOf)).toString('base64');
}

const BITS_IN = Uint8Array.from(
  { length: 256 },
  (_, byte) => byte.toString(2).replaceAll('0', '').length,
);

function nearestVariant(whole, variants) {
  let nearest = Infinity;
  for (let start = 0; start < variants.length; start += HASH_BYTES) {
    let bits = 0;
    for (let at = 0; at < HASH_BYTES; at++) bits += BITS_IN[whole[at] ^ variants[start + at]];
    nearest = Math.min(nearest, bits);
  }
  return nearest;
}

/** Differing bits of 256, where either picture may be a crop or a mirror image of the other. */
export function fingerprintDistance(a, b) {
  if (!a || !b) return Infinity;
  const first = Buffer.from(a, 'base64');
  const second = Buffer.from(b, 'base64');
  return Math.min(nearestVariant(first, second), nearestVariant(second, first));
}
