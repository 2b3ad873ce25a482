import { SECOND } from '@left-leaning-dating/rules';
import { workerPool } from '../workerPool.js';
import { columnsOf } from './fingerprintKeys.js';
import { smallGreyOf } from './pixels.js';

// A search is too long for the thread that serves chat. This one leaves when idle, so nothing needs closing.
const pool = workerPool({
  filename: new URL('./likenessWorker.js', import.meta.url).href,
  workers: 1,
  timeoutMs: 30 * SECOND,
  idleTimeout: 60 * SECOND,
  resourceLimits: { maxYoungGenerationSizeMb: 4, maxOldGenerationSizeMb: 128 },
});

const run = (name, picture, lists) => pool.run(() => ({ name, picture, lists }));

export const likeness = {
  /** The columns that a photo's fingerprint is stored in. They are null for a flat picture. */
  columns: async (jpeg) => columnsOf(await run('fingerprint', await smallGreyOf(jpeg))),

  /**
   * Those `columns`; by region, the `keys` that the photo's originals would have; and `compare`,
   * which gives a distance for each fingerprint in each of its lists.
   */
  async search(jpeg) {
    const picture = await smallGreyOf(jpeg);
    const { fingerprint, keys = {}, looks } = await run('search', picture);
    const compare = (lists) => run('compare', { ...picture, fingerprint, looks }, lists);
    return { columns: columnsOf(fingerprint), keys, compare };
  },
};
