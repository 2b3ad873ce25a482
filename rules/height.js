// Reads a height as people type it, in either system.

export const CM_IN_AN_INCH = 2.54;

const FEET = "(?:'|ft\\.?|feet|foot|p[ée]s|pies)";
const INCHES = "(?:\"|''|in\\.?|inch(?:es)?|pol\\.?|polegadas|pulg\\.?|pulgadas)";
const METRES = '(?:m|mts?|metros?|met(?:er|re)s?)';

const FEET_AND_INCHES = new RegExp(
  `^([3-7])(?: ?${FEET},? ?| ?- ?| |$)(?:((?:0?\\d|1[01])(?:\\.\\d+)?) ?(?:${INCHES}|')?)?$`,
);
const INCHES_ALONE = new RegExp(`^(\\d\\d(?:\\.\\d+)?) ?${INCHES}$`);
const DECIMAL_FEET = new RegExp(`^([3-7])\\.(\\d+) ?(?:${FEET}|${INCHES})?$`);
const METRES_THEN_CENTIMETRES = new RegExp(
  `^([12])(?: ?${METRES} ?| )(?:[ey] )?(\\d\\d)(?: ?cm)?$`,
);
const METRIC = new RegExp(`^(\\d+(?:\\.\\d+)?) ?(?:cms?|${METRES})?$`);

const plain = (typed) =>
  typed
    .replace(/ ?(?:½|1\/2)/, '.5')
    .replace(/[‘’′´`ʼ]/g, "'")
    .replace(/[“”″]/g, '"')
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Pd}/gu, '-')
    .replace(/(\d),(\d)/, '$1.$2')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase()
    .replace(/^([3-7])\.0+(?!\d)/, '$1');

/** `5.8` may be 5 ft 8 in, or 5.8 feet, which is 4 cm more. */
export const isUnclearHeight = (typed) => DECIMAL_FEET.test(plain(typed));

/** Centimetres from `172`, `1,72 m`, `1m72`, `5'8"`, `5 8`, `6` or `68 in`; NaN from anything else. */
export function readHeight(typed) {
  const text = plain(typed);
  const [, feet, inches = 0] = FEET_AND_INCHES.exec(text) ?? [];
  const allInches = feet ? feet * 12 + Number(inches) : INCHES_ALONE.exec(text)?.[1];
  if (allInches) return Math.round(allInches * CM_IN_AN_INCH);
  if (DECIMAL_FEET.test(text)) return NaN;
  const number = Number(METRIC.exec(text.replace(METRES_THEN_CENTIMETRES, '$1.$2'))?.[1]);
  return Math.round(number < 3 ? number * 100 : number);
}
