// The discrete cosine transform of any rectangle of a small grey picture. A rectangle is two spans,
// `[from, to]` across and down, in shares of the picture. One that runs backwards reads it mirrored.

/** The side of the square that every picture is stretched to. */
export const SIDE = 128;

/** Each frequency's cosine, summed over each pixel. Past the picture's edge, its last pixel goes on. */
function cosinesOver([from, to], frequencies, side) {
  const inside = (pixel) => Math.min(side - 1, Math.max(0, Math.floor(pixel)));
  const first = inside(Math.min(from, to) * side);
  const length = inside(Math.max(from, to) * side) - first + 1;
  const weights = new Float64Array(frequencies * length);
  const before = new Float64Array(frequencies);
  for (let edge = 0; edge <= length; edge++) {
    // At either end of the span, every sine is 0.
    const isEnd = edge === 0 || edge === length;
    const angle = isEnd ? 0 : (Math.PI * ((first + edge) / side - from)) / (to - from);
    // The sines of an angle's multiples follow from the two before, which is far faster than Math.sin.
    const twiceCosine = 2 * Math.cos(angle);
    for (let index = 0, last = 0, sine = Math.sin(angle); index < frequencies; index++) {
      const scale = Math.sign(to - from) / (Math.PI * (index + 1));
      if (edge) weights[index * length + edge - 1] = (sine - before[index]) * scale;
      before[index] = sine;
      sine = twiceCosine * sine - last;
      last = before[index];
    }
  }
  return { first, length, weights, side };
}

/** Transforms each row of `values` along one span, and turns the result on its side. */
function transformRows(values, { first, length, weights, side }) {
  const [rows, frequencies] = [values.length / side, weights.length / length];
  const result = new Float64Array(frequencies * rows);
  for (let index = 0; index < frequencies; index++) {
    for (let row = 0; row < rows; row++) {
      const weightsAt = index * length;
      const valuesAt = row * side + first;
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
  const side = Math.sqrt(grey.length);
  const cosinesDown = spansDown.map((down) => cosinesOver(down, frequencies, side));
  return spansAcross.flatMap((across) => {
    const columns = transformRows(grey, cosinesOver(across, frequencies, side));
    return spansDown.map((down, at) => ({
      across,
      down,
      spectrum: transformRows(columns, cosinesDown[at]),
    }));
  });
}

/** The picture at half its side, which keeps the coarse frequencies and costs a quarter. */
export function halved(grey) {
  const half = SIDE / 2;
  return Float64Array.from({ length: half * half }, (_, at) => {
    const from = 2 * (Math.floor(at / half) * SIDE + (at % half));
    return (grey[from] + grey[from + 1] + grey[from + SIDE] + grey[from + SIDE + 1]) / 4;
  });
}
