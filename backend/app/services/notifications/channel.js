// What mail and the operator's gateway share: lease some rows, deliver each by itself, record how it went.
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, SECOND } from '@left-leaning-dating/rules';
import { logFailure } from '../common/failures.js';

/** A delivery is cut off well before its lease ends, so no other node can start it meanwhile. */
export const LEASE = MINUTE;
const DEADLINE = 40 * SECOND;

/** At shutdown, time for a delivery that is nearly done. The rest are cut off, and due again. */
const GRACE = 2 * SECOND;

const SETTLE_RETRY = SECOND;

export const backoff = (tries) => Math.min(10 * SECOND * 2 ** (tries - 1), 30 * MINUTE);

const untilAborted = (signal) =>
  new Promise((_, reject) => signal.addEventListener('abort', () => reject(signal.reason)));

/**
 * `claim(room, busy)` leases up to `room` deliveries, beside those under way, and gives `{deliveries, more, rest}`: whether more may be
 * due, and how long to pause first. `deliver(delivery, signal)` sends one, and `settle(delivery, error)`
 * records it. At most `slots` are under way at once, so one that hangs holds up no other.
 */
export function createChannel(ctx, { name, slots, claim, deliver, settle }) {
  const underWay = new Map();
  const stopping = new AbortController();
  const { signal: stopped } = stopping;
  const pause = (ms) => sleep(ms, null, { signal: stopped }).catch(() => {});
  const endings = () => [...underWay.values()].map(({ done }) => done);
  let claiming = null;
  let nudged = false;

  async function run(delivery, controller) {
    const { signal } = controller;
    const deadline = setTimeout(() => controller.abort(), DEADLINE);
    const error = await Promise.race([deliver(delivery, signal), untilAborted(signal)]).then(
      () => null,
      (error) => error ?? new Error('Rejected with no reason.'),
    );
    clearTimeout(deadline);
    if (error) logFailure(ctx, name)(error);
    // What was sent and not recorded would be sent again, so the database is asked until it answers.
    for (;;) {
      try {
        return await settle(delivery, error);
      } catch (failure) {
        logFailure(ctx, `recording ${name}`)(failure);
        if (stopped.aborted) return;
        await pause(SETTLE_RETRY);
      }
    }
  }

  async function claimAll() {
    while (nudged && !stopped.aborted) {
      if (underWay.size === slots) await Promise.race(endings());
      if (stopped.aborted) return;
      nudged = false;
      const busy = [...underWay.values()].map(({ delivery }) => delivery);
      const { deliveries, more, rest } = await claim(slots - busy.length, busy);
      for (const delivery of deliveries) {
        const controller = new AbortController();
        const done = run(delivery, controller).finally(() => underWay.delete(controller));
        underWay.set(controller, { delivery, done });
      }
      nudged ||= more;
      if (nudged) await pause(rest);
    }
  }

  function nudge() {
    nudged = true;
    claiming ??= claimAll()
      .catch(logFailure(ctx, name))
      .finally(() => (claiming = null));
  }

  async function idle() {
    await claiming;
    await Promise.all(endings());
  }

  return {
    /** Has it look for what is due, and waits for nothing. */
    nudge,
    /** Resolves once all that it has found is delivered or has failed. */
    idle,
    async stop() {
      stopping.abort();
      const cutOff = setInterval(() => underWay.forEach((_, it) => it.abort()), GRACE);
      await idle();
      clearInterval(cutOff);
    },
  };
}
