import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE, birthdayAt } from '@left-leaning-dating/rules';
import fc from 'fast-check';
import { wallAge, wallDate } from '../../../test/support/wallClock.js';
import { ageOf, dayEnd, dayStart, isTimeZone, localDate } from './calendar.js';

const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
const instants = (from, to) => fc.integer({ min: Date.parse(from), max: Date.parse(to) });
const birthDates = fc.oneof(
  instants('2000-01-01', '2020-01-01').map((time) => wallDate('UTC', time)),
  fc.constantFrom('2008-02-29', '2012-02-29', '2000-11-04', '2009-12-31', '2009-01-01'),
);

test('a person is 17 in the last minute before their birthday and 18 in its first, in every zone', () => {
  fc.assert(
    fc.property(birthDates, zones, (birthDate, timeZone) => {
      const person = { birthDate, timeZone };
      const birthday = birthdayAt(birthDate, 18);
      const start = dayStart(timeZone, birthday);
      const moments = [
        start - MINUTE,
        start - 1,
        start,
        start + MINUTE,
        dayEnd(timeZone, birthday) - MINUTE,
      ];
      assert.deepEqual(
        moments.map((now) => wallAge(person, now)),
        [17, 17, 18, 18, 18],
      );
      assert.deepEqual(
        moments.map((now) => ageOf(person, now)),
        [17, 17, 18, 18, 18],
      );
    }),
    { seed: 18, numRuns: 600 },
  );
});

test('the local date is the one on the wall', () => {
  fc.assert(
    fc.property(
      zones,
      instants('2020-01-01', '2036-01-01'),
      (zone, now) => localDate(zone, now) === wallDate(zone, now),
    ),
    { seed: 7, numRuns: 1000 },
  );
});

test('days with no midnight, or a clock change, have their true length', () => {
  const hours = (zone, date) => (dayEnd(zone, date) - dayStart(zone, date)) / HOUR;
  assert.equal(hours('America/Sao_Paulo', '2004-11-02'), 23);
  assert.equal(hours('America/New_York', '2027-03-14'), 23);
  assert.equal(hours('America/New_York', '2027-11-07'), 25);
  assert.equal(hours('Australia/Lord_Howe', '2027-04-04'), 24.5);
});

test('a time zone is a named place', () => {
  assert.deepEqual(['UTC', 'Asia/Kathmandu', 'Mars/Olympus', '+23:59', ''].map(isTimeZone), [
    true,
    true,
    false,
    false,
    false,
  ]);
});
