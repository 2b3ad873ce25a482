import { CM_IN_AN_INCH } from '@left-leaning-dating/rules';
// Dates, numbers and measures as this reader writes them.
import { reader, t } from './current';

const KM_A_MILE = 1.609344;

const DATE_STYLES = {
  long: { year: 'numeric', month: 'long', day: 'numeric' },
  short: { year: 'numeric', month: 'short', day: 'numeric' },
  dayMonth: { month: 'short', day: 'numeric' },
  weekday: { weekday: 'long' },
  month: { month: 'long' },
};

// Making a formatter costs a hundred times more than using one, and lists use one for each row.
const formatters = new Map();

function formatter(kind, options) {
  const { locale } = reader();
  const name = kind + locale + JSON.stringify(options);
  if (!formatters.has(name)) formatters.set(name, new Intl[kind](locale, options));
  return formatters.get(name);
}

function clock() {
  const { hours24 } = reader();
  // Not `hour12: false`, which writes midnight as 24:00 in English.
  const cycle = typeof hours24 === 'boolean' && { hourCycle: hours24 ? 'h23' : 'h12' };
  return { hour: hours24 ? '2-digit' : 'numeric', minute: '2-digit', ...cycle };
}

/** A date alone, `YYYY-MM-DD`, is that day wherever the reader is. */
const moment = (when) => new Date(/^\d{4}-\d\d-\d\d$/.test(when) ? `${when}T12:00` : when);

const write = (when, options) => formatter('DateTimeFormat', options).format(moment(when));

/** `style` is a name from DATE_STYLES, or Intl's own options. */
export const formatDate = (when, style = 'long') => write(when, DATE_STYLES[style] ?? style);

export const formatTime = (when) => write(when, clock());

export const formatDateTime = (when, style = 'short') =>
  write(when, { ...(DATE_STYLES[style] ?? style), ...clock() });

/** `year`, `month` and `day`, in the order that the reader writes them. */
export function dateOrder() {
  const sample = write('2033-11-22', { year: 'numeric', month: 'numeric', day: 'numeric' });
  const places = {
    year: sample.indexOf('33'),
    month: sample.indexOf('11'),
    day: sample.indexOf('22'),
  };
  return Object.keys(places).sort((a, b) => places[a] - places[b]);
}

export const formatNumber = (number, options) => formatter('NumberFormat', options).format(number);

/**
 * `type` is `conjunction` (and) or `disjunction` (or). Hermes has no Intl.ListFormat, and its
 * polyfill needs a large one of Intl.Locale, so the catalogue holds the patterns.
 */
export function formatList(items, type = 'conjunction') {
  if (items.length < 2) return items[0] ?? '';
  const first = items.slice(0, -1).reduce((a, b) => t('lists.middle', { first: a, last: b }));
  return t(`lists.${type}`, { first, last: items.at(-1) });
}

export const usesMiles = () => reader().measures !== 'metric';
export const usesFeet = usesMiles;

/** Rules are set in kilometres, so miles are given beside them and never in their place. */
export const formatDistance = (km) =>
  usesMiles()
    ? t('units.distanceWithMiles', { km, miles: Math.round(km / KM_A_MILE) })
    : t('units.distance', { km });

export function heightInWords(cm) {
  if (!usesFeet()) return t('units.centimetres', { cm });
  const inches = Math.round(cm / CM_IN_AN_INCH);
  return t('units.feet', { feet: Math.floor(inches / 12), inches: inches % 12 });
}
