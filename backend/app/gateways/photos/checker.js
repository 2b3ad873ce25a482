import { SECOND } from '@left-leaning-dating/rules';
import pLimit from 'p-limit';
import { pixelsOf } from './pixels.js';

const WORKER_URL = new URL('./worker.js', import.meta.url).href;

/**
 * Runs the models in worker threads, which start on first use. A check that outlasts `timeoutMs`
 * fails, and its thread is ended and replaced.
 */
export function createPhotoChecker({
  workers = 1,
  timeoutMs = 30 * SECOND,
  workerUrl = WORKER_URL,
} = {}) {
  // Photos wait here, not in the pool: still compressed, and with their time limit not yet running.
  const inTurn = pLimit(workers);
  let opening;
  let closed = false;

  async function openPool() {
    const { Piscina } = await import('piscina');
    const pool = new Piscina({
      filename: workerUrl,
      minThreads: 0,
      maxThreads: workers,
      idleTimeout: Infinity,
      // On Linux the threads give way to the one that serves chat.
      niceIncrement: 10,
      recordTiming: false,
    });
    // A thread that dies between tasks is reported here. The next task starts another.
    pool.on('error', () => {});
    return pool;
  }

  async function run(pixels) {
    if (closed) throw new Error('The photo checker is closed.');
    const pool = await (opening ??= openPool());
    return pool.run(pixels, { signal: AbortSignal.timeout(timeoutMs) });
  }

  return {
    // Decoding stays out of the workers: ending a thread inside native code can end the process.
    inspect: (jpeg) => inTurn(async () => run(await pixelsOf(jpeg))),

    async warm() {
      await Promise.all(Array.from({ length: workers }, () => inTurn(() => run(null))));
    },

    async close() {
      closed = true;
      await (await opening)?.destroy();
    },
  };
}
