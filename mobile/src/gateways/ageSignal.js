// The store's word on the age of whoever holds this phone: Apple's Declared Age Range, or Play's Age Signals.
import { isAdultAge, LIMITS } from '@left-leaning-dating/rules';
import {
  isEligibleForAgeFeaturesAsync,
  requestAgeRangeAsync,
  requestAgeSignalsAccessAsync,
} from 'expo-age-range';
import { Platform } from 'react-native';

const mayAsk = async () =>
  Platform.OS === 'android'
    ? (await requestAgeSignalsAccessAsync()) === 'SHARED'
    : // False is Apple's word that no such law applies here. Null and a failure mean unknown.
      (await isEligibleForAgeFeaturesAsync().catch(() => null)) !== false;

async function readSignal() {
  if (!(await mayAsk())) return false;
  const { upperBound } = await requestAgeRangeAsync({ threshold1: LIMITS.ageMin });
  return typeof upperBound === 'number' && !isAdultAge(upperBound);
}

/**
 * False says nothing: the person may have declined, and before iOS 26 the library reports 18
 * without asking anyone. So the signal can only ever close the gate.
 */
export const storeSaysMinor = () => readSignal().catch(() => false);
