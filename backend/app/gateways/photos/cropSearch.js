// Finds a stored picture's middle, or its square, anywhere in a new picture. A grid of coarse looks
// gives the keys to ask the database for. For the likeliest rows that come back, the nearest look
// is then moved edge by edge until it fits best.
import {
  CROPS,
  SQUARE,
  backwards,
  bitsApart,
  bitsIn,
  hashOf,
  spanOf,
  squareIn,
} from './fingerprint.js';
import { COARSEST_FIRST, KEY_BITS, REGIONS, hashesIn, wordOf } from './fingerprintKeys.js';
import { halved, spectraOf } from './spectrum.js';

// A coarse look is a hash's first two words, which reach this far into its frequencies.
const COARSE_FREQUENCIES = 9;

// A copy's nearest look is within these many bits, of the two words and of the whole hash.
const MOST_COARSE_BITS = 10;
const MOST_BITS_TO_FIT = 72;

const MOST_FITS = 3;
const FITTING_STEPS = [0.012, 0.006, 0.003];

// Fitting brings unrelated pictures nearer too, so its bits count for more.
const FITTED_WEIGHT = 1.5;

const series = (count, first, ratio) =>
  Array.from({ length: count }, (_, at) => first * ratio ** at);

/** Spans of one length, around the middle and as far to either side as `reach`. */
function spansAround(length, reach, step) {
  const each = Math.round(reach / step);
  return Array.from({ length: 2 * each + 1 }, (_, at) => spanOf(length, 0.5 + (at - each) * step));
}

// A grid is spans across, spans down, and how many of a look's least sure bits to try both ways.

function middleGrids() {
  const middle = CROPS.at(-1);
  const cutFromOneEnd = [0.025, 0.05, 0.075, 0.1].flatMap((cut) =>
    [-cut, cut].map((shift) => spanOf(middle / (1 - cut), 0.5 + shift / 2 / (1 - cut))),
  );
  const sizes = [...CROPS, ...CROPS.map((crop) => 1 / crop), ...series(14, 0.81, 1.035)];
  return [
    [cutFromOneEnd, [spanOf(middle)], 5],
    [[spanOf(middle)], cutFromOneEnd, 5],
    ...sizes.map((size) => [[spanOf(middle * size)], [spanOf(middle * size)], 5]),
  ];
}

/** A change of shape slides the square far. Cuts from the sides resize it, and move it a little. */
function squareGrids(shape) {
  const [width, height] = squareIn(shape, SQUARE);
  return [
    [spansAround(width, 0.25, width / 100), [spanOf(height)], 4],
    [[spanOf(width)], spansAround(height, 0.25, height / 100), 4],
    ...series(14, SQUARE / 1.035 ** 6, 1.035).map((side) => [
      ...squareIn(shape, side).map((length) => spansAround(length, length * 0.075, length / 40)),
      3,
    ]),
  ];
}

const GRIDS = { middle: middleGrids, square: squareGrids };

/** Where each of a look's bits is in its spectrum. */
const PLACES = COARSEST_FIRST.slice(0, 2 * KEY_BITS).map(([x, y]) => y * COARSE_FREQUENCIES + x);

function wordsOf(isSet) {
  const words = [0, 0];
  for (let bit = 0; bit < PLACES.length; bit++)
    if (isSet(PLACES[bit])) words[Math.floor(bit / KEY_BITS)] |= 1 << (bit % KEY_BITS);
  return words;
}

// Mirroring a picture negates its odd frequencies across; the first one is 1.
const TURNED_BY_MIRROR = wordsOf((place) => (place % COARSE_FREQUENCIES) % 2 === 0);

/** A look as it is, and mirrored. */
function looksAt({ across, down, spectrum }) {
  const words = wordsOf((place) => spectrum[place] >= 0);
  return [
    { edges: across.concat(down), words },
    {
      edges: backwards(across).concat(down),
      words: words.map((word, at) => word ^ TURNED_BY_MIRROR[at]),
    },
  ];
}

/** Every mix of the key's bits that a small shift would most easily turn, as masks. */
function doubtsIn(spectrum, count) {
  const sizes = PLACES.slice(0, KEY_BITS).map((place) => Math.abs(spectrum[place]));
  let masks = [0];
  for (let turned = 0; turned < count; turned++) {
    let least = 0;
    for (let bit = 1; bit < KEY_BITS; bit++) if (sizes[bit] < sizes[least]) least = bit;
    sizes[least] = Infinity;
    masks = masks.concat(masks.map((mask) => mask | (1 << least)));
  }
  return masks;
}

/** For each region, the coarse `looks` at a picture, and the `keys` that its originals would have. */
export function searchIn({ grey, shape }) {
  const search = { looks: {}, keys: {} };
  const small = halved(grey);
  for (const [region, gridsFor] of Object.entries(GRIDS)) {
    const [looks, keys] = [[], new Set()];
    for (const [across, down, doubts] of gridsFor(shape)) {
      for (const found of spectraOf(small, across, down, COARSE_FREQUENCIES)) {
        const both = looksAt(found);
        looks.push(...both);
        for (const mask of doubtsIn(found.spectrum, doubts))
          for (const { words } of both) keys.add(words[0] ^ mask);
      }
    }
    search.looks[region] = looks;
    search.keys[region] = [...keys];
  }
  return search;
}

function nearestLook(looks, hash) {
  const [first, second] = [wordOf(hash, 0), wordOf(hash, 1)];
  let [nearest, least] = [null, MOST_COARSE_BITS + 1];
  for (const look of looks) {
    const bits = bitsIn(look.words[0] ^ first) + bitsIn(look.words[1] ^ second);
    if (bits < least) [nearest, least] = [look, bits];
  }
  return nearest;
}

const hashAt = (grey, edges) => hashOf(grey, edges.slice(0, 2), edges.slice(2));
const bitsFrom = (wanted, { hash, flat }) => (flat ? Infinity : bitsApart(hash, wanted));

function bestFit(grey, { edges, bits, wanted }) {
  let best = { edges, bits };
  for (const step of FITTING_STEPS) {
    const moves = edges.flatMap((_, edge) => [step, -step].map((by) => ({ edge, by })));
    for (let before; best !== before;) {
      before = best;
      for (const { edge, by } of moves) {
        const moved = best.edges.with(edge, best.edges[edge] + by);
        const tried = { edges: moved, bits: bitsFrom(wanted, hashAt(grey, moved)) };
        if (tried.bits < best.bits) best = tried;
      }
    }
  }
  return Math.round(best.bits * FITTED_WEIGHT);
}

const nearestCrop = ([whole], hashes) =>
  Math.min(...hashes.slice(0, 2 * CROPS.length).map((hash) => bitsApart(whole, hash)));

/** How far a picture is from each of the `others` fingerprints, in differing bits of 256. */
export function distancesFrom({ grey, fingerprint, looks }, others) {
  const mine = hashesIn(fingerprint);
  const starts = [];
  const distances = others.map((other, at) => {
    const theirs = hashesIn(other);
    for (const [region, place] of Object.entries(REGIONS)) {
      const wanted = theirs[place];
      const look = wanted && nearestLook(looks[region], wanted);
      if (!look) continue;
      const bits = bitsFrom(wanted, (look.whole ??= hashAt(grey, look.edges)));
      if (bits <= MOST_BITS_TO_FIT) starts.push({ at, edges: look.edges, bits, wanted });
    }
    return Math.min(nearestCrop(mine, theirs), nearestCrop(theirs, mine));
  });
  for (const start of starts.sort((a, b) => a.bits - b.bits).slice(0, MOST_FITS))
    distances[start.at] = Math.min(distances[start.at], bestFit(grey, start));
  return distances;
}
