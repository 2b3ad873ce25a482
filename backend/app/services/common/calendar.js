// Local days. Time zone rules are slow to consult, so their answers are remembered.
import { tzOffset } from '@date-fns/tz/tzOffset';
import { HOUR, MINUTE, ageOn, dateParts, rolledDate } from '@left-leaning-dating/rules';

// Every zone in use changes its offset, and starts its days, on a quarter of an hour.
const QUARTER = 15 * MINUTE;
const MOST_REMEMBERED = 20_000;

function remembering(compute) {
  const known = new Map();
  return (zone, value) => {
    const key = `${zone} ${value}`;
    if (!known.has(key)) {
      if (known.size >= MOST_REMEMBERED) known.clear();
      known.set(key, compute(zone, value));
    }
    return known.get(key);
  };
}

function dateAtQuarter(zone, quarter) {
  const instant = quarter * QUARTER;
  return new Date(instant + tzOffset(zone, new Date(instant)) * MINUTE).toISOString().slice(0, 10);
}

const rememberedDate = remembering(dateAtQuarter);

export const localDate = (zone, now) => rememberedDate(zone, Math.floor(now / QUARTER));

/** The first instant of a date. Found by search, since some days have no midnight and some have two. */
export const dayStart = remembering((zone, date) => {
  let before = (Date.parse(date) - 15 * HOUR) / QUARTER;
  let within = (Date.parse(date) + 13 * HOUR) / QUARTER;
  while (within - before > 1) {
    const middle = Math.floor((before + within) / 2);
    if (dateAtQuarter(zone, middle) < date) before = middle;
    else within = middle;
  }
  return within * QUARTER;
});

export function dayEnd(zone, date) {
  const [year, month, day] = dateParts(date);
  return dayStart(zone, rolledDate(year, month, day + 1));
}

export const ageOf = ({ birthDate, timeZone }, now) => ageOn(birthDate, localDate(timeZone, now));

export function isTimeZone(timeZone) {
  try {
    // Newer runtimes also take offsets such as +23:59, which are nobody's home.
    return /^[A-Z]/i.test(new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone);
  } catch {
    return false;
  }
}
