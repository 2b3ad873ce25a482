import { birthDateProblem, calendarDate, isCalendarDate } from '@left-leaning-dating/rules';
import { word } from '../../language';
import { dateInWords } from '../common/dateWords';

// How each month's name starts, in English and in Portuguese.
const MONTHS = 'jan feb|fev mar apr|abr may|mai jun jul aug|ago sep|set oct|out nov dec|dez'
  .split(' ')
  .map((start) => new RegExp(`^(${start})`));

const FILLER = /^(st|nd|rd|th|of|the|de|o)$/;

const UNREADABLE = 'Write the month, day and year, like April 23, 1990.';

const isYear = (digits) => digits.length === 4;

/** Every `[year, month, day]` that three numbers can mean. */
function numberReadings([first, second, third]) {
  if (isYear(first)) return [[first, second, third]];
  return [
    [third, first, second],
    [third, second, first],
  ];
}

/** Every `[year, month, day]` that the text can mean, whether or not such a day exists. */
function readings(text) {
  const numbers = text.match(/\d+/g) ?? [];
  const words = (text.match(/\p{L}+/gu) ?? []).filter((word) => !FILLER.test(word));
  if (words.length === 1 && numbers.length === 2) {
    const month = MONTHS.findIndex((start) => start.test(words[0])) + 1;
    const [day, year] = isYear(numbers[0]) ? [numbers[1], numbers[0]] : numbers;
    return month ? [[year, month, day]] : [];
  }
  if (words.length > 0) return [];
  if (numbers.length === 3) return numberReadings(numbers);
  if (numbers.length !== 1 || numbers[0].length !== 8) return [];
  return [/(..)(..)(....)/, /(....)(..)(..)/].flatMap((shape) =>
    numberReadings(shape.exec(numbers[0]).slice(1)),
  );
}

/**
 * Reads a birth date as people type it, to `{date}` or `{problem}`. It never guesses: where two
 * days fit, `choices` holds both.
 */
export function readBirthDate(typed, today) {
  const text = typed.normalize('NFKC').trim().toLowerCase();
  if (!text) return { problem: 'Enter your date of birth.' };
  const found = readings(text);
  if (found.length === 0) return { problem: UNREADABLE };
  if (!isYear(found[0][0])) return { problem: 'Write the year in full, with four digits.' };

  const dates = [...new Set(found.map((parts) => calendarDate(...parts.map(Number))))];
  const choices = dates.filter((date) => !birthDateProblem(date, today));
  if (choices.length === 1) return { date: choices[0] };
  if (choices.length > 1) {
    const problem = `That could be ${choices.map(dateInWords).join(' or ')}. Which did you mean?`;
    return { problem, choices };
  }
  return { problem: word(birthDateProblem(dates.find(isCalendarDate) ?? dates[0], today)) };
}
