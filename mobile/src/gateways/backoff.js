import { SECOND } from '@left-leaning-dating/rules';

const FIRST = SECOND / 2;
const LONGEST = 20 * SECOND;

/** The wait after `failures` in a row. Half is random, so that phones do not all return at once. */
export const backoff = (failures) =>
  Math.min(LONGEST, FIRST * 2 ** failures) * (0.5 + Math.random() / 2);
