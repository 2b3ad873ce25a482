import { formatTime } from '../../../language';
import { dayName, shortWhen } from './times';

const at = (...parts) => new Date(...parts).toISOString();
const NOW = at(2027, 0, 13, 0, 5);

test('days are those of the calendar, not spans of 24 hours', () => {
  expect(dayName(at(2027, 0, 13, 0, 0), NOW)).toBe('Today');
  expect(dayName(at(2027, 0, 12, 23, 59), NOW)).toBe('Yesterday');
  expect(shortWhen(at(2027, 0, 13, 0, 1), NOW)).toBe(formatTime(at(2027, 0, 13, 0, 1)));
});

test('a date carries its year only when that is another', () => {
  expect(dayName(at(2027, 0, 2), NOW)).not.toMatch('2027');
  expect(dayName(at(2026, 11, 30), NOW)).toMatch('2026');
});
