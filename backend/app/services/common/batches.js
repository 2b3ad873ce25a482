import { setImmediate as letOthersArrive } from 'node:timers/promises';

const MOST_IN_A_BATCH = 200;
/** While the database works on one batch, this thread prepares or answers the other. */
const LANES = 2;

/**
 * Gives `add(item)`. Items that arrive while `run` is busy share its next call, so a lone one waits
 * for nobody and a crowd shares one commit. Two that have a key in common are never run at once, and
 * keep their order. `run(items)` gives a result for each, in order.
 */
export function batching({ keysOf, run }) {
  let waiting = [];
  let lanes = 0;
  const running = new Set();

  function take() {
    const [batch, later, taken] = [[], [], new Set(running)];
    for (const entry of waiting) {
      const fits = batch.length < MOST_IN_A_BATCH && !entry.keys.some((key) => taken.has(key));
      (fits ? batch : later).push(entry);
      for (const key of entry.keys) taken.add(key);
    }
    waiting = later;
    return batch;
  }

  async function runBatch(batch) {
    const keys = batch.flatMap((entry) => entry.keys);
    for (const key of keys) running.add(key);
    await run(batch.map(({ item }) => item)).then(
      (results) => batch.forEach(({ resolve }, index) => resolve(results[index])),
      (error) => batch.forEach(({ reject }) => reject(error)),
    );
    for (const key of keys) running.delete(key);
  }

  // What a lane leaves waiting shares a key with another lane's batch, and that lane comes back for it.
  async function drain() {
    lanes += 1;
    for (;;) {
      await letOthersArrive();
      const batch = take();
      if (!batch.length) break;
      await runBatch(batch);
    }
    lanes -= 1;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({ item, keys: keysOf(item), resolve, reject });
      if (lanes < LANES) drain();
    });
}
