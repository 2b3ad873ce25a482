// How services change things and tell of it.
import { FRAMES } from '@left-leaning-dating/rules';
import { loggable } from '../../errors.js';
import * as profiles from '../../models/profiles.js';
import * as sessions from '../../models/sessions.js';

/** Runs `work` with a context whose `db` is one transaction. `outside` is the context without it. */
export const transact = (ctx, work) =>
  ctx.db.transaction((db) => work({ ...ctx, db, outside: ctx.outside ?? ctx }));

/** The same, while no one else changes these members. */
export const withMembersLocked = (ctx, ids, work) =>
  transact(ctx, async (ctx) => {
    await ctx.db.lock(...ids);
    return work(ctx);
  });

export const publish = (ctx, ...events) => ctx.events.publish(ctx.db, ...events);

export const tell = (ctx, to, frame) => publish(ctx, { to, frame });

/** Has every device of these members read the topics again. */
export const markStale = (ctx, to, ...topics) => tell(ctx, to, { type: FRAMES.stale, topics });

/** For work whose failure must not fail the request: it is logged, and whatever is owed is retried by a job. */
export const logFailure = (ctx, what) => (error) =>
  ctx.log.error({ error: loggable(error) }, `${what} failed`);

/** `wanted` is the member's setting, where the caller has already read it. */
export async function sendPush(ctx, userId, payload, wanted) {
  if (!(wanted ?? (await profiles.wantsPushes(ctx.db, userId)))) return;
  await ctx.push.send(userId, payload, {
    devices: () => sessions.devicesOf(ctx.db, userId),
    log: ctx.log,
  });
}

/** Pushes once the transaction has committed, and after its own answer has gone out. */
export function pushLater(ctx, ...push) {
  const outside = ctx.outside ?? ctx;
  ctx.db.afterCommit(() =>
    setImmediate(() => sendPush(outside, ...push).catch(logFailure(outside, 'push'))),
  );
}
