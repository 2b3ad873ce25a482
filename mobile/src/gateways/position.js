import { roundPosition, SECOND } from '@left-leaning-dating/rules';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

// expo-location takes no timeout, and indoors a fix may never come.
const PATIENCE = 20 * SECOND;

/**
 * Asks for permission and reads the position once. Gives null when the person says no, and throws
 * when there is no fix. The exact position never leaves this function.
 */
export async function readPosition() {
  const { status } = await requestForegroundPermissionsAsync();
  if (status !== 'granted') return null;

  let timer;
  const tooLate = new Promise((_, reject) => {
    timer = setTimeout(() => reject(new Error('No position in time.')), PATIENCE);
  });
  try {
    const fix = getCurrentPositionAsync({ accuracy: Accuracy.Low });
    const { coords } = await Promise.race([fix, tooLate]);
    return roundPosition({ lat: coords.latitude, lng: coords.longitude });
  } finally {
    clearTimeout(timer);
  }
}

/**
 * `granted`, `denied` or `undetermined`, which is also an iPhone that was told "allow once". Android
 * reports a lapsed "only this time" as denied.
 */
export const positionPermission = () =>
  getForegroundPermissionsAsync().then(
    ({ status }) => status,
    () => 'undetermined',
  );
