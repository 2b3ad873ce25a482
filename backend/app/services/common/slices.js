// Long work, cut so that others are served in between. Never inside a transaction: on SQLite that
// holds the only connection, and everyone would wait through the rests as well.
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

/** Rows in a slice: a millisecond or two of reading or deleting. */
export const SLICE = 200;

/** Runs `step`, then rests `rest` times as long as it took. After the last, others only get a turn. */
async function thenRest(step, isLast, rest) {
  const start = performance.now();
  const result = await step();
  await (isLast(result) ? nextTurn() : sleep(rest * (performance.now() - start)));
  return result;
}

/**
 * Calls `step(size)` until it handles fewer rows than that. It gives how many it handled. With the
 * usual `rest`, long work takes half of the server at most.
 */
export async function inSlices(step, size = SLICE, rest = 1) {
  const isLast = (count) => count < size;
  while (!isLast(await thenRest(() => step(size), isLast, rest)));
}

/** Yields the arrays that `read(lastRow, size)` gives, until a short one. `lastRow` is undefined at first. */
export async function* slicesOf(read, size = SLICE) {
  const isLast = (rows) => rows.length < size;
  let rows = [];
  do {
    rows = await thenRest(() => read(rows.at(-1), size), isLast, 1);
    if (rows.length) yield rows;
  } while (!isLast(rows));
}
