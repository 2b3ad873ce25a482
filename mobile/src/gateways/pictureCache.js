// The pictures that expo-image keeps on the phone. It can drop all of them, but not one person's.
import { DAY } from '@left-leaning-dating/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import { Platform } from 'react-native';

const CLEARED_ROW = 'device.picturesClearedAt';
const MAX_BYTES = 100 * 1024 * 1024;

async function clear() {
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  await AsyncStorage.setItem(CLEARED_ROW, String(Date.now()));
}

/** Holds the cache to its size, and empties it once it is a day old. */
async function trim() {
  // Android's has a limit of its own, and takes no other.
  if (Platform.OS === 'ios') Image.configureCache({ maxDiskSize: MAX_BYTES });
  const age = Date.now() - Number(await AsyncStorage.getItem(CLEARED_ROW));
  if (Math.abs(age) >= DAY) await clear();
}

export const pictureCache = { clear, trim };
