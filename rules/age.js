// Calendar dates are `YYYY-MM-DD` strings throughout: they never pass through a time zone.
import { LIMITS } from './limits.js';

const pad = (number, width) => String(number).padStart(width, '0');

export const calendarDate = (year, month, day) => `${pad(year, 4)}-${pad(month, 2)}-${pad(day, 2)}`;

export const dateParts = (date) => date.split('-').map(Number);

/** The date that a day or month past its end rolls over to: 29 February 2027 gives 1 March. */
export function rolledDate(year, month, day) {
  const rolled = new Date(0);
  rolled.setUTCFullYear(year, month - 1, day);
  return calendarDate(rolled.getUTCFullYear(), rolled.getUTCMonth() + 1, rolled.getUTCDate());
}

export const isCalendarDate = (date) =>
  /^\d{4}-\d{2}-\d{2}$/.test(date) && rolledDate(...dateParts(date)) === date;

export function ageOn(birthDate, today) {
  const years = dateParts(today)[0] - dateParts(birthDate)[0];
  return today.slice(5) < birthDate.slice(5) ? years - 1 : years;
}

export const isAdultAge = (age) => age >= LIMITS.ageMin;

/** The first day on which the person is `age` years old. */
export function birthdayAt(birthDate, age) {
  const [year, month, day] = dateParts(birthDate);
  return rolledDate(year + age, month, day);
}

/** What is wrong with a birth date as a date, as a phrase, or null. Being under 18 is not a field error. */
export function birthDateProblem(birthDate, today) {
  if (!isCalendarDate(birthDate)) return 'gate.noSuchDate';
  if (birthDate > today) return 'gate.futureDate';
  if (ageOn(birthDate, today) > LIMITS.ageMax) return 'gate.tooLongAgo';
  return null;
}
