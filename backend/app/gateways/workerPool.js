import pLimit from 'p-limit';

/**
 * Threads for heavy work, started on first use. A task that outlasts `timeoutMs` fails, and its
 * thread is ended and replaced. Other options go to Piscina.
 */
export function workerPool({ workers, timeoutMs, ...options }) {
  // Tasks wait here, not in Piscina, so that waiting does not count against their time limit.
  const inTurn = pLimit(workers);
  let opening;
  let closed = false;

  async function open() {
    const { Piscina } = await import('piscina');
    const pool = new Piscina({
      minThreads: 0,
      maxThreads: workers,
      // On Linux the threads give way to the one that serves chat.
      niceIncrement: 5,
      recordTiming: false,
      ...options,
    });
    // A thread that dies between tasks is reported here. The next task starts another.
    pool.on('error', () => {});
    return pool;
  }

  return {
    /** `makeInput` is called when the task's turn comes, so a queue holds no large inputs. */
    run: (makeInput) =>
      inTurn(async () => {
        const input = await makeInput();
        if (closed) throw new Error('The worker pool is closed.');
        const pool = await (opening ??= open());
        return pool.run(input, { signal: AbortSignal.timeout(timeoutMs) });
      }),

    async close() {
      closed = true;
      await (await opening)?.destroy();
    },
  };
}
