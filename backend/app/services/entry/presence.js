import { randomInt } from 'node:crypto';
import { RESTS_AFTER_DAYS, dayNumber, mondayOf } from '@left-leaning-dating/rules';
import * as deckRows from '../../models/deckRows.js';
import * as presence from '../../models/presence.js';
import { logFailure } from '../common/failures.js';
import { withMembersLocked } from '../common/transactions.js';

export const newTurn = () => randomInt(deckRows.TURNS);

async function markPresent({ db, clock }, memberId, today) {
  await presence.countInWeek(db, memberId, mondayOf(today));
  const visit = await presence.markSeen(db, memberId, today, today - RESTS_AFTER_DAYS);
  if (!visit) return;
  await deckRows.markSeen(db, memberId, today, newTurn());
  if (visit.rested) await deckRows.markChanged(db, memberId, clock.now());
}

/**
 * Records that the member used the app today. `member` has `id` and `seenDay`, which this moves on, so it
 * writes once a day. It never fails its request, so that reading works on a full disk.
 */
export async function noteVisit(ctx, member) {
  const today = dayNumber(ctx.clock.now());
  if (member.seenDay >= today) return;
  await withMembersLocked(ctx, [member.id], (ctx) => markPresent(ctx, member.id, today)).then(
    () => (member.seenDay = today),
    logFailure(ctx, 'presence'),
  );
}
