// Pending photos are their own queue: a node leases one by moving its `checkAt` ahead, so a check
// that dies with its node is taken up again when the lease ends.
import { SECOND } from '@left-leaning-dating/rules';
import * as media from '../../models/media.js';
import { openPhotoCase } from '../members/cases.js';
import { fileKey } from '../common/mediaUrls.js';
import { photoVerdict } from './photoVerdict.js';
import { APPROVED, HELD, rejectedFor, settlePhoto } from './photos.js';
import { resemblanceOf } from './resemblance.js';
import { logFailure } from '../common/failures.js';
import { withMembersLocked } from '../common/transactions.js';

const LEASE = 15 * SECOND;
const STORE_RETRY = 3 * SECOND;
const MOST_ATTEMPTS = 3;
const GAVE_UP = { outcome: 'held', flags: ['check_failed'] };

async function judge(ctx, photo) {
  const jpeg = await ctx.files.get(fileKey(photo.id, 'full'));
  const [signals, found] = await Promise.all([
    ctx.checker.inspect(jpeg),
    resemblanceOf(ctx, photo, jpeg),
  ]);
  return { ...found, ...photoVerdict({ ...signals, ...found }, ctx.config.thresholds) };
}

const applyVerdict = (ctx, { id, userId }, { outcome, flags, columns, resembles }) =>
  withMembersLocked(ctx, [userId], async (ctx) => {
    if (!(await media.find(ctx.db, id))?.checkAt) return;
    const state = { approved: APPROVED, held: HELD, rejected: rejectedFor(...flags) }[outcome];
    await settlePhoto(ctx, id, { ...state, ...columns });
    // A doubt about age concerns the account, so staff see it even if the photo is rejected.
    if (state === HELD || flags.includes('looks_underage')) {
      const photo = { id, userId, fingerprint: columns?.fingerprint };
      await openPhotoCase(ctx, { photo, reasons: flags, resembles });
    }
  });

async function check(ctx, photo) {
  if (photo.attempts > MOST_ATTEMPTS) return applyVerdict(ctx, photo, GAVE_UP);
  const retry = (delay, attempts) =>
    media.postponeCheck(ctx.db, photo.id, { checkAt: ctx.clock.now() + delay, attempts });
  const renewal = setInterval(
    () => retry(LEASE, photo.attempts).catch(logFailure(ctx, 'lease')),
    LEASE / 3,
  );
  try {
    await applyVerdict(ctx, photo, await judge(ctx, photo));
  } catch (error) {
    logFailure(ctx, 'photo check')(error);
    // A store or a database that is down says nothing about the photo, so it costs no attempt.
    await (error.code === 'unavailable'
      ? retry(STORE_RETRY, photo.attempts - 1)
      : retry(0, photo.attempts));
  } finally {
    clearInterval(renewal);
  }
}

/** Checks as many photos at a time as the checker has workers. */
export function createPhotoChecks(ctx) {
  const running = new Set();
  let stopped = false;
  let wakes = 0;

  async function drain() {
    while (!stopped) {
      const seen = wakes;
      const now = ctx.clock.now();
      const photo = await media.claimCheck(ctx.db, now, now + LEASE);
      if (photo) await check(ctx, photo);
      else if (wakes === seen) return;
    }
  }

  const idle = async () => void (await Promise.all(running));

  return {
    /** Resolves when nothing is left to check. */
    wake() {
      wakes += 1;
      while (!stopped && running.size < ctx.config.checkerWorkers) {
        const loop = drain()
          .catch(logFailure(ctx, 'photo checks'))
          .finally(() => running.delete(loop));
        running.add(loop);
      }
      return idle();
    },
    stop() {
      stopped = true;
      return idle();
    },
  };
}
