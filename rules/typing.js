// Reads values as people type and paste them.

export const textLength = (text) => [...text.trim()].length;

/** Pasting brings invisible marks, and a phone's keyboard curls an apostrophe. */
export const readEmail = (typed) =>
  typed
    .replace(/\p{DI}/gu, '')
    .replace(/[‘’ʼ]/g, "'")
    .trim()
    .toLowerCase()
    .normalize();

export const readCode = (typed) => typed.normalize('NFKC').replace(/[\s\p{Pd}\p{Cf}]/gu, '');

const METRIC = /^(\d+(?:[.,]\d+)?) ?(?:cms?|m)?$/;
const METRES_THEN_CENTIMETRES = /^([12]) ?m ?(\d{2})(?: ?cm)?$/;
const FEET_AND_INCHES =
  /^([3-7]) ?(?:['’′]|ft\.?|feet|foot) ?(?:(\d|1[01]) ?(?:["”″]|''|in\.?|inches)?)?$/;

/** Centimetres from `172`, `172 cm`, `1.72`, `1,72 m`, `1m72` or `5'8"`; NaN from anything else. */
export function readHeight(typed) {
  const text = typed.trim().toLowerCase().replace(/\s+/g, ' ');
  const imperial = FEET_AND_INCHES.exec(text);
  if (imperial) return Math.round((imperial[1] * 12 + Number(imperial[2] ?? 0)) * 2.54);
  const metric = METRIC.exec(text.replace(METRES_THEN_CENTIMETRES, '$1.$2'));
  const number = Number(metric?.[1].replace(',', '.'));
  return Math.round(number < 3 ? number * 100 : number);
}
