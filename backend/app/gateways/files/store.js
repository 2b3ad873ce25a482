import { AppError } from '../../errors.js';

// No part starts with a dot, so a key cannot leave its folder or bucket.
const KEY = /^[\w-][\w.-]*(?:\/[\w-][\w.-]*)*$/;

/** Gives a store's operations what all stores share: checked keys, and one error for any fault. */
export function fileStore({ put, get, remove }) {
  const guarded = (operation) => async (key, bytes) => {
    if (!KEY.test(key)) throw new Error(`Not a media key: ${key}`);
    try {
      return await operation(key, bytes);
    } catch (cause) {
      throw new AppError('unavailable', 'errors.files', { cause });
    }
  };
  return { put: guarded(put), get: guarded(get), remove: guarded(remove) };
}
