import { SECOND } from '@left-leaning-dating/rules';
import { workerPool } from '../workerPool.js';
import { pixelsOf } from './pixels.js';

const WORKER_URL = new URL('./worker.js', import.meta.url).href;

/** Runs the models in worker threads. They load on first use, or on `warm`, and then stay. */
export function createPhotoChecker({
  workers = 1,
  timeoutMs = 30 * SECOND,
  workerUrl = WORKER_URL,
} = {}) {
  const pool = workerPool({
    workers,
    timeoutMs,
    filename: workerUrl,
    idleTimeout: Infinity,
    // The models live outside the JavaScript heap. A small one is swept often, and frees pixels sooner.
    resourceLimits: { maxYoungGenerationSizeMb: 4, maxOldGenerationSizeMb: 256 },
  });
  return {
    // Decoding stays out of the workers: ending a thread inside native code can end the process.
    inspect: (jpeg) => pool.run(() => pixelsOf(jpeg)),
    async warm() {
      await Promise.all(Array.from({ length: workers }, () => pool.run(() => null)));
    },
    close: pool.close,
  };
}
