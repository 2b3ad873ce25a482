import { DAY, MODES } from '@left-leaning-dating/rules';
import * as deals from '../../models/deals.js';
import * as mailboxes from '../../models/mailboxes.js';
import { dayEnd, localDate } from '../common/calendar.js';

/** The viewer's day. It ends when both the zone it began in and the present zone say so. */
export function dayOf({ last, timeZone }, now) {
  const endsAt = last && Math.max(last.dayEndsAt, dayEnd(timeZone, last.day));
  if (last && now < endsAt) return { day: last.day, dayEndsAt: endsAt, shown: last.shown };
  const day = localDate(timeZone, now);
  return { day, dayEndsAt: dayEnd(timeZone, day), shown: 0 };
}

/** Call before an account's rows are erased, so that joining again gives no more cards today. */
export async function keepDaysCount(ctx, memberId) {
  const hashes = await mailboxes.hashesOf(ctx.db, memberId);
  for (const mode of MODES) {
    const viewer = await deals.findViewer(ctx.db, memberId, mode);
    const today = viewer && dayOf(viewer, ctx.clock.now());
    if (!today?.shown) continue;
    for (const hash of hashes) await deals.saveSpent(ctx.db, hash, mode, today);
  }
}

/** A day late, since a new account may be in a zone where the date lasts longer. */
export const forgetDaysCounts = (ctx) => deals.dropSpent(ctx.db, ctx.clock.now() - DAY);
