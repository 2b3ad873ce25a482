import {
  birthDateProblem,
  calendarDate,
  isCalendarDate,
  LANGUAGES,
  usualLocale,
} from '@left-leaning-dating/rules';
import { dateOrder, formatDate, formatList, reader, t } from '../../language';

const NAME_START = 3;

const plain = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

let monthNames;

/** `[name, month]` in all of the app's languages: people write dates as they learnt to. */
const allMonthNames = () =>
  (monthNames ??= LANGUAGES.flatMap((language) => {
    const { format } = new Intl.DateTimeFormat(usualLocale(language), { month: 'long' });
    return Array.from({ length: 12 }, (_, at) => [plain(format(new Date(2001, at, 15))), at + 1]);
  }));

/** A name written out wins over words that only begin like one, such as "martes". */
function monthsIn(words) {
  const named = (fits) =>
    allMonthNames().filter(([name]) =>
      words.some((word) => word.length >= NAME_START && fits(name, word)),
    );
  const exact = named((name, word) => name.startsWith(word));
  const found = exact.length
    ? exact
    : named((name, word) => name.startsWith(word.slice(0, NAME_START)));
  return found.map(([, month]) => month);
}

const isYear = (digits) => digits.length === 4;

const isDayFirst = () => dateOrder()[0] === 'day';

/** Every `[year, month, day]` that three numbers can mean, the reader's own way first. */
function numberReadings([first, second, third]) {
  if (isYear(first)) return [[first, second, third]];
  const both = [
    [third, first, second],
    [third, second, first],
  ];
  return isDayFirst() ? both.reverse() : both;
}

/** Every `[year, month, day]` that the text can mean, whether or not such a day exists. */
function readings(typed) {
  const text = typed.replace(new RegExp(`\\b${plain(t('gate.firstDay'))}\\b`), '1');
  const numbers = text.match(/\d+/g) ?? [];
  const months = monthsIn(text.match(/\p{L}+/gu) ?? []);
  if (months.length) {
    if (numbers.length !== 2) return [];
    const [day, year] = isYear(numbers[0]) ? [numbers[1], numbers[0]] : numbers;
    return months.map((month) => [year, month, day]);
  }
  if (numbers.length === 3) return numberReadings(numbers);
  if (numbers.length !== 1 || numbers[0].length !== 8) return [];
  return [/(..)(..)(....)/, /(....)(..)(..)/].flatMap((shape) =>
    numberReadings(shape.exec(numbers[0]).slice(1)),
  );
}

/** In the United States people write both orders, in any language. Elsewhere 3/4 has one meaning. */
const hasOneOrder = () => isDayFirst() && !reader().locale.endsWith('-US');

/**
 * Reads a birth date as people type it, to `{date}` or `{problem}`. Where the reader could mean
 * either of two days, `choices` holds both.
 */
export function readBirthDate(typed, today) {
  const text = plain(typed).trim();
  if (!text) return { problem: t('gate.noDate') };
  const found = readings(text);
  if (found.length === 0) return { problem: t('gate.unreadable') };
  if (!isYear(found[0][0])) return { problem: t('gate.shortYear') };

  const dates = [...new Set(found.map((parts) => calendarDate(...parts.map(Number))))];
  const choices = dates.filter((date) => !birthDateProblem(date, today));
  if (!choices.length)
    return { problem: t(birthDateProblem(dates.find(isCalendarDate) ?? dates[0], today)) };
  if (choices.length === 1 || hasOneOrder()) return { date: choices[0] };
  const days = formatList(
    choices.map((date) => formatDate(date)),
    'disjunction',
  );
  return { problem: t('gate.ambiguous', { days }), choices };
}
