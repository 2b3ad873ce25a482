import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';
import { createCipher } from './cipher';

const PREFIX = 'lld.';

function parse(text) {
  try {
    return JSON.parse(text) ?? undefined;
  } catch {
    return undefined; // One damaged row must not keep the app from starting.
  }
}

/**
 * JSON rows on the device, encrypted on a phone. Calls take effect in the order made, so nothing
 * lands after a wipe.
 */
export function createStorage(disk = AsyncStorage, cipher = createCipher()) {
  const inTurn = pLimit(1);
  const put = async (key, text) => disk.setItem(key, await cipher.seal(key, text));

  // The native module refuses an empty list of keys.
  async function withOwnKeys(work, spared) {
    const all = await disk.getAllKeys();
    const keys = all.filter((key) => key.startsWith(PREFIX) && key !== spared);
    return keys.length ? work(keys) : [];
  }

  async function readAll() {
    const rows = {};
    for (const [key, stored] of await withOwnKeys((keys) => disk.multiGet(keys))) {
      rows[key.slice(PREFIX.length)] = parse(await cipher.open(key, stored ?? ''));
      // In place, so that no moment has two copies or none. A failure leaves it for the next start.
      if (stored && cipher.isDue(stored)) await put(key, stored).catch(() => {});
    }
    return rows;
  }

  async function clear(except) {
    await withOwnKeys((keys) => disk.multiRemove(keys), except && PREFIX + except);
    // What the disk still holds of them is then noise, and a key that will not be read is replaced.
    if (!except) await cipher.forgetKey();
  }

  return {
    /** A row that is there but cannot be opened has its name, and the value undefined. */
    readAll: () => inTurn(readAll),
    write: (key, value) => inTurn(put, PREFIX + key, JSON.stringify(value)),
    remove: (key) => inTurn(() => disk.removeItem(PREFIX + key)),
    clear: (except) => inTurn(clear, except),
  };
}
