import * as profiles from '../../models/profiles.js';
import * as sessions from '../../models/sessions.js';
import { logFailure } from '../common/failures.js';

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
