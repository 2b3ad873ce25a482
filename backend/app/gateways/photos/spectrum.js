// The discrete cosine transform of any rectangle of a small grey picture. A rectangle is two spans,
// `[from, to]` across and down, in shares of the picture. One that runs backwards reads it mirrored.

/** The side of the square that every picture is stretched to. */
export const SIDE = 128;

/** Each frequency's cosine, summed over each pixel. Past the picture's edge, its last pixel goes on. */
function cosinesOver([from, to], frequencies) {
  const inside = (pixel) => Math.min(SIDE - 1, Math.max(0, Math.floor(pixel)));
  const first = inside(Math.min(from, to) * SIDE);
  const length = inside(Math.max(from, to) * SIDE) - first + 1;
  const edges = Float64Array.from({ length: length + 1 }, (_, at) => {
    if (at === 0 || at === length) return Number(from < to === (at === length));
    return ((first + at) / SIDE - from) / (to - from);
  });
  const weights = new Float64Array(frequencies * length);
  for (let index = 0; index < frequencies; index++) {
    const turn = Math.PI * (index + 1);
    const scale = Math.sign(to - from) / turn;
    for (let at = 0, before = Math.sin(turn * edges[0]); at < length; at++) {
      const after = Math.sin(turn * edges[at + 1]);
      weights[index * length + at] = (after - before) * scale;
      before = after;
    }
  }
  return { first, length, weights };
}

/** Transforms each row of `values` along one span, and turns the result on its side. */
function transformRows(values, { first, length, weights }) {
  const [rows, frequencies] = [values.length / SIDE, weights.length / length];
  const result = new Float64Array(frequencies * rows);
  for (let index = 0; index < frequencies; index++) {
    for (let row = 0; row < rows; row++) {
      const [weightsAt, valuesAt] = [index * length, row * SIDE + first];
      let sum = 0;
      for (let at = 0; at < length; at++) sum += weights[weightsAt + at] * values[valuesAt + at];
      result[index * rows + row] = sum;
    }
  }
  return result;
}

/**
 * The spectrum of each pairing of a span across with a span down, as `{across, down, spectrum}`.
 * A spectrum starts at frequency 1, and has a row for each frequency down.
 */
export function spectraOf(grey, spansAcross, spansDown, frequencies) {
  const cosinesDown = spansDown.map((down) => cosinesOver(down, frequencies));
  return spansAcross.flatMap((across) => {
    const columns = transformRows(grey, cosinesOver(across, frequencies));
    return spansDown.map((down, at) => ({
      across,
      down,
      spectrum: transformRows(columns, cosinesDown[at]),
    }));
  });
}
