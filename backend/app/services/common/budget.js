// One budget for each member, across their requests, sockets and nodes. See docs/limits.md.
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, SECOND } from '@left-leaning-dating/rules';
import pLimit from 'p-limit';
import { logFailure } from './failures.js';
import { randomId } from './ids.js';
import { rateLimited } from './rateLimits.js';

/** In points, of which a member has `requestsAMinute`. One is about half a millisecond of the server. */
export const COSTS = { file: 0.2, read: 1, write: 3, page: 4, search: 10, heavy: 50, bulk: 300 };

const AT_ONCE = 2;
const MOST_WAITING = 1000;
/** A slow upload or mail server goes on without keeping the member's other work waiting. */
const LONGEST_TURN = 100;
/** How far ahead of its pace work may run, so that opening the app waits for nothing. */
const BURST = SECOND / 2;
/** A flood rests this many times as long as each piece of it took, so a slow machine is spared as a fast one is. */
const REST = 6;
/** Waiting work is a flood at this length, or once this share is spent. Opening the app reaches neither. */
const LENGTH_OF_A_FLOOD = 12;
const SHARE_OF_A_FLOOD = 1 / 50;
/** Other nodes are told once a member has spent this share here, which ordinary use never does. */
const SHARE_WORTH_TELLING = 1 / 20;

export function createBudget(ctx) {
  const { requestsAMinute: most, requestsASecond: pace } = ctx.limits;
  const node = randomId();
  const accounts = new Map();
  let sweptAt = performance.now();

  /** What was spent is forgiven at a steady rate: all of a budget in one minute. */
  function settle(account) {
    const now = ctx.clock.now();
    const forgiven = (Math.max(0, now - account.settledAt) * most) / MINUTE;
    account.spent = Math.max(0, account.spent - forgiven);
    account.untold = Math.min(account.untold, account.spent);
    account.settledAt = now;
    return account;
  }

  function sweep() {
    sweptAt = performance.now();
    for (const [subject, account] of accounts) {
      if (!settle(account).spent && !account.line.activeCount) accounts.delete(subject);
    }
  }

  function accountOf(subject) {
    if (performance.now() - sweptAt > 10 * SECOND) sweep();
    if (!accounts.has(subject)) {
      const line = pLimit(AT_ONCE);
      accounts.set(subject, { spent: 0, untold: 0, settledAt: 0, pacedUntil: 0, line });
    }
    return settle(accounts.get(subject));
  }

  function slowDown(account, points) {
    account.pacedUntil = Math.max(account.pacedUntil, performance.now()) + (points * SECOND) / pace;
  }

  function charge(subject, cost) {
    const account = accountOf(subject);
    account.spent += COSTS[cost];
    account.untold += COSTS[cost];
    slowDown(account, COSTS[cost]);
    if (account.untold < most * SHARE_WORTH_TELLING) return;
    const spent = { node, subject, points: account.untold };
    account.untold = 0;
    ctx.events.publish(ctx.db, { spent }).catch(logFailure(ctx, 'budget'));
  }

  ctx.events.on('event', ({ spent }) => {
    if (spent && spent.node !== node) accountOf(spent.subject).spent += spent.points;
  });

  async function admit(subject, cost) {
    const account = accountOf(subject);
    const early = account.pacedUntil - performance.now() - BURST;
    const short = account.spent + Math.min(COSTS[cost], most) - most;
    // Refusals are paced too, or answering them would be the flood.
    if (short > 0) slowDown(account, COSTS.read);
    else charge(subject, cost);
    if (early > 0) await sleep(early);
    if (short > 0) throw rateLimited('requests', (short * MINUTE) / most);
  }

  /** Gives how long the turn took, or 0 where the work has outlasted it. */
  function holdTurn(begin) {
    const start = performance.now();
    return new Promise((end) => {
      const timer = setTimeout(end, LONGEST_TURN, 0);
      begin(() => {
        clearTimeout(timer);
        end(performance.now() - start);
      });
    });
  }

  /**
   * Waits for the subject's turn and pays for it, or refuses. Gives the function that ends the turn.
   * `moreWaiting` counts further work of theirs that the caller holds, as a socket does.
   */
  function takeTurn(subject, cost, moreWaiting = 0) {
    const account = accountOf(subject);
    const { line } = account;
    if (line.pendingCount >= MOST_WAITING) return Promise.reject(rateLimited('requests', SECOND));
    return new Promise((begin, refuse) =>
      line(async () => {
        const took = await admit(subject, cost).then(() => holdTurn(begin), refuse);
        const waiting = line.pendingCount + moreWaiting;
        const isFlood =
          waiting >= (account.spent > most * SHARE_OF_A_FLOOD ? 1 : LENGTH_OF_A_FLOOD);
        // Never straight on: SQLite answers without leaving this thread, so nobody else would be read.
        await (isFlood && took ? sleep(REST * took) : nextTurn());
      }),
    );
  }

  return {
    takeTurn,
    /** For work that turned out costlier than its route declares. It delays what the member asks next. */
    charge,
    async inTurn(subject, cost, work, moreWaiting) {
      const endTurn = await takeTurn(subject, cost, moreWaiting);
      try {
        return await work();
      } finally {
        endTurn();
      }
    },
  };
}
