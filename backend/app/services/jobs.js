// Work that falls due with time. Every node runs all of it: each job claims its own rows.
import { DAY, LIFETIMES, MINUTE, SECOND } from '@left-leaning-dating/rules';
import * as counters from '../models/counters.js';
import * as entry from '../models/entry.js';
import * as users from '../models/users.js';
import { markBirthdays } from './members/deckRows.js';
import { eraseOldEvidence } from './moderation/evidence.js';
import { sendReminders } from './chats/matches.js';
import { endIdleSessions } from './entry/sessions.js';
import { eraseDeletedMedia } from './media/uploads.js';
import { logFailure } from './common/failures.js';

const TICK = 3 * SECOND;

async function clearExpired(ctx) {
  const now = ctx.clock.now();
  // A late code is told apart from a wrong one for a day.
  await entry.dropExpired(ctx.db, { now, codesBefore: now - DAY });
  await counters.dropExpired(ctx.db, now);
  await users.forgetDeleted(ctx.db, now - LIFETIMES.deletedEmailHash);
  await endIdleSessions(ctx);
  await eraseOldEvidence(ctx);
  await ctx.db.scrub();
  await eraseDeletedMedia(ctx);
}

const JOBS = [
  { name: 'photo checks', every: 0, run: (ctx) => ctx.photoChecks.wake() },
  { name: 'reminders', every: 0, run: sendReminders },
  { name: 'birthdays', every: 0, run: markBirthdays },
  { name: 'clearing', every: 5 * MINUTE, run: clearExpired },
];

export function createJobs(ctx) {
  const jobs = JOBS.map((job) => ({ ...job, ranAt: -Infinity, running: null }));
  let timer;

  function launch(job) {
    job.ranAt = ctx.clock.now();
    job.running ??= job
      .run(ctx)
      .catch(logFailure(ctx, job.name))
      .finally(() => (job.running = null));
    return job.running;
  }

  const tick = () => jobs.filter((job) => ctx.clock.now() - job.ranAt >= job.every).forEach(launch);
  const settled = () => Promise.all(jobs.map((job) => job.running));

  return {
    start() {
      timer = setInterval(tick, TICK);
      tick();
    },
    /** Runs every job from its beginning, due or not. */
    async runAll() {
      await settled();
      await Promise.all(jobs.map(launch));
    },
    async stop() {
      clearInterval(timer);
      await ctx.photoChecks.stop();
      await settled();
    },
  };
}
