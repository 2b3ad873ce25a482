import { setImmediate as nextTurn } from 'node:timers/promises';

/** The rows that the price of a deck request covers: a few milliseconds. */
const USUAL_ROWS = 4000;

/**
 * Gives `read(rows)`, to call for each query of one search. A search that runs long pays extra from
 * the viewer's budget, and lets others be served between its queries.
 */
export function meterFor(ctx, viewer) {
  let unpaid = 0;
  return async (rows) => {
    unpaid += rows;
    if (unpaid <= USUAL_ROWS) return;
    for (; unpaid > USUAL_ROWS; unpaid -= USUAL_ROWS) ctx.budget.charge(viewer.userId, 'search');
    await nextTurn();
  };
}
