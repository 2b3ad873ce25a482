import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  ageOn,
  birthDateProblem,
  birthdayAt,
  distanceBand,
  fieldErrors,
  kilometresBetween,
  roundPosition,
} from './index.js';
import { code, email, filtersForm, messageText, profileFields } from './schemas.js';

test('someone born on 29 February turns 18 on 1 March', () => {
  assert.equal(ageOn('2008-02-29', '2026-02-28'), 17);
  assert.equal(ageOn('2008-02-29', '2026-03-01'), 18);
  assert.equal(birthdayAt('2008-02-29', 18), '2026-03-01');
  assert.equal(birthdayAt('2008-02-29', 20), '2028-02-29');
});

test('an impossible, future or ancient birth date has its own message', () => {
  assert.match(birthDateProblem('1990-02-30', '2027-01-06'), /noSuchDate/);
  assert.match(birthDateProblem('2027-01-07', '2027-01-06'), /future/);
  assert.match(birthDateProblem('1906-01-06', '2027-01-06'), /tooLongAgo/);
  assert.equal(birthDateProblem('1906-01-07', '2027-01-06'), null);
});

test('distance is told in bands, and not at all without both positions', () => {
  const portland = { lat: 45.52, lng: -122.68 };
  const north = (km) => ({ ...portland, lat: portland.lat + km / 111.195 });
  assert.equal(Math.round(kilometresBetween(portland, { lat: 47.61, lng: -122.33 })), 234);
  assert.deepEqual(
    [0, 4.9, 5.1, 24, 49, 51].map((km) => distanceBand(portland, north(km))),
    ['<5', '<5', '<10', '<25', '<50', '50+'],
  );
  assert.equal(distanceBand(portland, null), null);
  assert.deepEqual(roundPosition({ lat: 45.523064, lng: -122.676483 }), portland);
});

test('emails and codes are read as pasted, and one email is one mailbox', () => {
  assert.equal(email.parse('  Sam.Lee+Dates@Example.ORG\n'), 'sam.lee+dates@example.org');
  for (const typed of [
    'sam',
    'sam@',
    'a@b.org, c@d.org',
    'a@b.org\nBcc: c@d.org',
    'Sam <a@b.org>',
  ]) {
    assert.equal(email.safeParse(typed).success, false, typed);
  }
  for (const typed of ['123456', ' 123 456 ', '123-456', '123–456', '１２３４５６'])
    assert.equal(code.parse(typed), '123456');
  assert.equal(code.safeParse('12345').success, false);
});

test('lengths count code points after trimming, in any script', () => {
  for (const name of ['José', '李明', 'مريم', '🌹'.repeat(40)])
    assert.equal(profileFields.displayName.parse(` ${name} `), name);
  for (const name of ['A', '🌹'.repeat(41), '\u200b\u200b', '   ']) {
    assert.equal(profileFields.displayName.safeParse(name).success, false, name);
  }
  assert.equal(messageText.parse(`${'😀'.repeat(1000)}\n`).length, 2000);
  assert.equal(messageText.safeParse('😀'.repeat(1001)).success, false);
});

test('a range that is the wrong way round is an error on its upper end', () => {
  const { error } = filtersForm.safeParse({
    ageMin: 40,
    ageMax: 30,
    heightMin: 190,
    heightMax: 150,
  });
  assert.deepEqual(Object.keys(fieldErrors(error.issues)), ['ageMax', 'heightMax']);
});
