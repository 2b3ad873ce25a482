// A picture's fingerprint is eleven 256-bit DCT hashes: five centred crops, the same five mirrored,
// and a centred square. It describes light and dark, and cannot be used to recognise a face.
import { FREQUENCIES, HASH_BYTES } from './fingerprintKeys.js';
import { spectraOf } from './spectrum.js';

export const CROPS = [1, 0.95, 0.9, 0.85, 0.8];

/** The square's side, as a share of the picture's shorter one. Most crops leave it whole. */
export const SQUARE = 0.7;

// In grey levels. Below this a hash is mostly rounding noise, and blank pictures all look alike.
const LEAST_DETAIL = 0.05;

export const spanOf = (length, centre = 0.5) => [centre - length / 2, centre + length / 2];
export const backwards = ([from, to]) => [to, from];

/** A square's width and height as shares of a picture's, where `shape` is its width over its height. */
export const squareIn = (shape, side) => [side * Math.min(1, 1 / shape), side * Math.min(1, shape)];

const quantile = (values, share) => values.toSorted()[values.length * share];

/** The hash of one rectangle of a grey picture, and whether it has detail enough to be told apart. */
export function hashOf(grey, across, down) {
  const [{ spectrum }] = spectraOf(grey, [across], [down], FREQUENCIES);
  const median = quantile(spectrum, 0.5);
  const hash = Buffer.alloc(HASH_BYTES);
  for (let at = 0; at < spectrum.length; at++) {
    const value = spectrum[(at % FREQUENCIES) * FREQUENCIES + Math.floor(at / FREQUENCIES)];
    if (value >= median) hash[at >> 3] |= 1 << (at & 7);
  }
  return { hash, flat: quantile(spectrum.map(Math.abs), 0.75) < LEAST_DETAIL };
}

/** The fingerprint as base64, or null for a picture too flat to tell from others. */
export function fingerprintOf({ grey, shape }) {
  const spans = CROPS.map((crop) => spanOf(crop));
  const crops = spans.map((span) => hashOf(grey, span, span));
  if (crops[0].flat) return null;
  const mirrored = spans.map((span) => hashOf(grey, backwards(span), span));
  const square = hashOf(grey, ...squareIn(shape, SQUARE).map((length) => spanOf(length)));
  const all = [...crops, ...mirrored, ...(square.flat ? [] : [square])];
  return Buffer.concat(all.map(({ hash }) => hash)).toString('base64');
}

export function bitsIn(word) {
  const pairs = word - ((word >>> 1) & 0x55555555);
  const fours = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((fours + (fours >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

export function bitsApart(a, b) {
  let bits = 0;
  for (let at = 0; at < HASH_BYTES; at += 4) bits += bitsIn(a.readInt32LE(at) ^ b.readInt32LE(at));
  return bits;
}
