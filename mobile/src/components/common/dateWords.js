import { dateParts } from '@left-leaning-dating/rules';

export const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

/** A calendar date in words. It never becomes a Date, so no time zone can move it. */
export function dateInWords(date) {
  const [year, month, day] = dateParts(date);
  return `${MONTH_NAMES[month - 1]} ${day}, ${year}`;
}
