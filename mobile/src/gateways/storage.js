import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';

const PREFIX = 'lld.';

function readRow([key, text]) {
  try {
    return [[key.slice(PREFIX.length), JSON.parse(text)]];
  } catch {
    return []; // One damaged row must not keep the app from starting.
  }
}

/** JSON rows on the device. Calls take effect in the order made, so nothing lands after a wipe. */
export function createStorage(disk = AsyncStorage) {
  const inTurn = pLimit(1);

  // The native module refuses an empty list of keys.
  const withOwnKeys = (work, spared) =>
    inTurn(async () => {
      const all = await disk.getAllKeys();
      const keys = all.filter((key) => key.startsWith(PREFIX) && key !== spared);
      return keys.length ? work(keys) : [];
    });

  return {
    readAll: async () =>
      Object.fromEntries((await withOwnKeys((keys) => disk.multiGet(keys))).flatMap(readRow)),
    write: (key, value) => inTurn(() => disk.setItem(PREFIX + key, JSON.stringify(value))),
    remove: (key) => inTurn(() => disk.removeItem(PREFIX + key)),
    clear: (except) => withOwnKeys((keys) => disk.multiRemove(keys), except && PREFIX + except),
  };
}
