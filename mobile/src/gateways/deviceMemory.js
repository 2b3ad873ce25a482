import pLimit from 'p-limit';
import { memoryVault } from './token';

/**
 * What the device remembers when nobody is signed in: one small object in its secure storage, which
 * signing out leaves. Where that storage fails, it lasts until the app closes.
 */
export function createDeviceMemory(vault = memoryVault) {
  const inTurn = pLimit(1);
  let unsaved = null;

  // Read each time, since another tab may have written.
  const read = async () =>
    unsaved ??
    (await vault
      .read()
      .then(JSON.parse)
      .catch(() => null)) ??
    {};

  async function change(changesTo) {
    const before = await read();
    const after = { ...before, ...changesTo(before) };
    const text = JSON.stringify(after);
    if (text === JSON.stringify(before)) return before;
    unsaved = await (text === '{}' ? vault.clear() : vault.write(text)).then(
      () => null,
      () => after,
    );
    return after;
  }

  /** `change` merges in what `changesTo(memory)` gives, and resolves to the outcome. */
  return { read: () => inTurn(read), change: (changesTo) => inTurn(change, changesTo) };
}
