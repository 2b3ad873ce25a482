// Work that falls due with time. Every node runs all of it: each job claims its own rows.
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, SECOND } from '@left-leaning-dating/rules';
import * as counters from '../models/counters.js';
import { settleRoomPosts } from './chats/roomStanding.js';
import { inSlices } from './common/slices.js';
import { logFailure } from './common/failures.js';
import { checkEmptyDecks } from './deck/newPeople.js';
import { forgetDaysCounts } from './deck/day.js';
import { clearExpiredEntry } from './entry/signIn.js';
import { eraseDueMedia } from './media/erasure.js';
import { refreshMedia } from './media/refresh.js';
import { markBirthdays } from './members/deckRows.js';
import { eraseOldEvidence } from './moderation/evidence.js';
import { raiseReminders, raiseScheduled } from './notifications/scheduled.js';
import { announceCorrections } from './operator/corrections.js';
import { finishEmailChanges } from './profile/waitingChanges.js';
import { finishErasures } from './profile/deletion.js';

const TICK = 3 * SECOND;

/** Between the steps of a backlog, so that it takes a small share of the node's time. */
const REST = 50;

/** In this order. One that fails does not keep the rest from running. */
const CLEARING = [
  (ctx) => clearExpiredEntry(ctx),
  ({ db }, now) => inSlices((size) => counters.dropExpired(db, now, size)),
  (ctx) => forgetDaysCounts(ctx),
  (ctx) => finishErasures(ctx),
  (ctx) => eraseOldEvidence(ctx),
  ({ db }) => db.scrub(),
  (ctx) => eraseDueMedia(ctx),
];

async function clearExpired(ctx) {
  for (const clear of CLEARING)
    await clear(ctx, ctx.clock.now()).catch(logFailure(ctx, 'clearing'));
}

/** A job has `run`, or a `step` that is repeated for as long as it gives true. */
const JOBS = [
  { name: 'photo checks', every: 0, run: (ctx) => ctx.photoChecks.wake() },
  { name: 'reminders', every: 0, step: raiseReminders },
  { name: 'room posts', every: 0, run: settleRoomPosts },
  { name: 'scheduled notifications', every: 0, step: raiseScheduled },
  { name: 'refreshing media', every: MINUTE, step: refreshMedia },
  { name: 'empty decks', every: 0, run: checkEmptyDecks },
  { name: 'birthdays', every: 0, run: markBirthdays },
  { name: 'changes of email', every: MINUTE, run: finishEmailChanges },
  { name: 'corrections', every: 0, run: announceCorrections },
  { name: 'clearing', every: 5 * MINUTE, run: clearExpired },
];

export function createJobs(ctx) {
  const jobs = JOBS.map((job) => ({ ...job, ranAt: -Infinity, running: null }));
  const channels = Object.values(ctx.channels);
  let timer;
  let stopped = false;

  async function repeat(step) {
    while (!stopped && (await step(ctx))) await sleep(REST);
  }

  function launch(job) {
    job.ranAt = ctx.clock.now();
    job.running ??= (job.step ? repeat(job.step) : job.run(ctx))
      .catch(logFailure(ctx, job.name))
      .finally(() => (job.running = null));
    return job.running;
  }

  function tick() {
    jobs.filter((job) => ctx.clock.now() - job.ranAt >= job.every).forEach(launch);
    for (const channel of channels) channel.nudge();
  }

  const settled = () => Promise.all(jobs.map((job) => job.running));

  return {
    start() {
      timer = setInterval(tick, TICK);
      tick();
    },
    /** Runs every job from its beginning, due or not, and delivers what is due then. */
    async runAll() {
      await settled();
      await Promise.all(jobs.map(launch));
      for (const channel of channels) channel.nudge();
      await Promise.all(channels.map((channel) => channel.idle()));
    },
    async stop() {
      stopped = true;
      clearInterval(timer);
      await Promise.all([ctx.photoChecks, ...channels].map((worker) => worker.stop()));
      await settled();
    },
  };
}
