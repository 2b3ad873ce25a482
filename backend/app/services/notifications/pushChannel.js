// Notifications through the operator's PUSH_GATEWAY.
import * as notifications from '../../models/notifications.js';
import * as sessions from '../../models/sessions.js';
import { batching } from '../common/batches.js';
import { LEASE, backoff, createChannel } from './channel.js';
import { distinctPushes, payloadOf } from './notifications.js';

const SLOTS = 100;
const BATCH = 25;
const REST = 20;

/** With `backoff`, about a day of trying. */
const MOST_TRIES = 56;

export function createPushChannel(ctx) {
  const release = batching({
    keysOf: () => [],
    run: (rows) => notifications.releasePushes(ctx.db, rows).then(() => []),
  });

  async function claim(room) {
    const now = ctx.clock.now();
    const [most, until] = [Math.min(room, BATCH), now + LEASE];
    const claimed = await notifications.claimPushes(ctx.db, { now, until, most });
    const rows = (claimed.length ? await notifications.judge(ctx.db, claimed) : []).filter(
      // One that was raised again since the claim is due again, and goes then.
      (row) => row.pushAt === until,
    );
    const deliveries = distinctPushes(rows.filter((row) => row.live && row.wanted));
    const needless = rows.filter((row) => !deliveries.includes(row));
    await Promise.all(needless.map((row) => release({ ...row, nextPushAt: null })));
    return { deliveries, more: claimed.length === most, rest: REST };
  }

  return createChannel(ctx, {
    name: 'push',
    slots: SLOTS,
    claim,
    deliver: async (row, signal) =>
      ctx.push.send(row.userId, payloadOf(row), {
        devices: () => sessions.devicesOf(ctx.db, row.userId),
        log: ctx.log,
        signal,
      }),
    settle(row, error) {
      const again = error && row.pushTries < MOST_TRIES;
      return release({
        ...row,
        nextPushAt: again ? ctx.clock.now() + backoff(row.pushTries) : null,
      });
    },
  });
}
