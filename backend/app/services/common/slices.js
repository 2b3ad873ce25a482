// Long work, cut so that others are served in between. Never inside a transaction: on SQLite that
// holds the only connection, and everyone would wait through the rests as well.
import { setTimeout as sleep } from 'node:timers/promises';

/** Rows in a slice: a millisecond or two of reading or deleting. */
export const SLICE = 200;

/** Runs `step`, then rests for as long as it took, so that long work takes half of the server at most. */
async function thenRest(step, isLast) {
  const start = performance.now();
  const result = await step();
  if (!isLast(result)) await sleep(performance.now() - start);
  return result;
}

/** Calls `step(size)` until it handles fewer rows than that. It gives how many it handled. */
export async function inSlices(step, size = SLICE) {
  const isLast = (count) => count < size;
  while (!isLast(await thenRest(() => step(size), isLast)));
}

/** Yields the arrays that `read(lastRow, size)` gives, until a short one. `lastRow` is undefined at first. */
export async function* slicesOf(read, size = SLICE) {
  const isLast = (rows) => rows.length < size;
  let rows = [];
  do {
    rows = await thenRest(() => read(rows.at(-1), size), isLast);
    if (rows.length) yield rows;
  } while (!isLast(rows));
}
