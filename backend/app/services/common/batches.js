import { setImmediate as letOthersArrive } from 'node:timers/promises';

const MOST_IN_A_BATCH = 200;

/**
 * Gives `add(item)`. Items that arrive while `run` is busy share its next call, so a lone one waits
 * for nobody and a crowd shares one commit. Two that have a key in common go in separate batches.
 * `run(items)` gives a result for each, in order.
 */
export function batching({ keysOf, run }) {
  let waiting = [];
  let busy = false;

  function take() {
    const [batch, later, taken] = [[], [], new Set()];
    for (const entry of waiting) {
      const keys = keysOf(entry.item);
      const fits = batch.length < MOST_IN_A_BATCH && !keys.some((key) => taken.has(key));
      (fits ? batch : later).push(entry);
      for (const key of keys) taken.add(key);
    }
    waiting = later;
    return batch;
  }

  async function drain() {
    busy = true;
    while (waiting.length) {
      await letOthersArrive();
      const batch = take();
      await run(batch.map(({ item }) => item)).then(
        (results) => batch.forEach(({ resolve }, index) => resolve(results[index])),
        (error) => batch.forEach(({ reject }) => reject(error)),
      );
    }
    busy = false;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      if (!busy) drain();
    });
}
