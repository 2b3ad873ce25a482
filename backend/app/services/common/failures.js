import { loggable } from '../../errors.js';

/** For work whose failure must not fail the request: it is logged, and whatever is owed is retried by a job. */
export const logFailure = (ctx, what) => (error) =>
  ctx.log.error({ error: loggable(error) }, `${what} failed`);
