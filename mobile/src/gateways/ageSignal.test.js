import { Platform } from 'react-native';
import { ageRange } from '../../test/phoneParts';
import { storeSaysMinor } from './ageSignal';

const FAILS = new Error('The store could not be asked');
const TEEN = { lowerBound: 16, upperBound: 17 };

// What the store says of sharing (Android) or of the law (iOS), the range, and the outcome.
const CASES = {
  ios: [
    [true, { lowerBound: null, upperBound: 17 }, true],
    [null, TEEN, true],
    [FAILS, TEEN, true],
    [false, TEEN, false],
    [true, FAILS, false],
    [null, { lowerBound: 18, upperBound: null }, false],
  ],
  android: [
    ['SHARED', TEEN, true],
    ['SHARED', { lowerBound: 0, upperBound: 12 }, true],
    ['SHARED', { lowerBound: 18, upperBound: null }, false],
    ['SHARED', { lowerBound: null, upperBound: null }, false],
    ['NOT_SHARED', TEEN, false],
    ['VERIFICATION_REQUIRED', TEEN, false],
    [FAILS, TEEN, false],
  ],
};

const answering = (answer) => async () => {
  if (answer === FAILS) throw FAILS;
  return answer;
};

test.each(CASES[Platform.OS])('after %s and %j, a minor is %s', async (first, range, minor) => {
  ageRange.isEligibleForAgeFeaturesAsync.mockImplementation(answering(first));
  ageRange.requestAgeSignalsAccessAsync.mockImplementation(answering(first));
  ageRange.requestAgeRangeAsync.mockImplementation(answering(range));
  expect(await storeSaysMinor()).toBe(minor);
});
