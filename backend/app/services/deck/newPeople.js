// Tells a member whose last deck was empty that it no longer is.
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { MINUTE } from '@left-leaning-dating/rules';
import * as emptyDecks from '../../models/emptyDecks.js';
import { withMembersLocked } from '../common/transactions.js';
import { markSeen } from '../notifications/notifications.js';
import { notifySpaced } from '../notifications/scheduled.js';
import { wouldDeal } from './deck.js';

const CHECK_EVERY = 15 * MINUTE;

/** With more empty decks than its runs allow for, each is checked less often. */
export async function checkEmptyDecks(ctx) {
  const now = ctx.clock.now();
  for (const deck of await emptyDecks.claim(ctx.db, {
    now,
    before: now - CHECK_EVERY,
    most: ctx.limits.emptyDecksARun,
  })) {
    const { userId, mode } = deck;
    if (await wouldDeal(ctx, userId, mode)) {
      await withMembersLocked(ctx, [userId], (ctx) =>
        notifySpaced(ctx, { userId, kind: 'new_people', mode, causedAt: now }),
      );
    } else if (deck.told) await markSeen(ctx, userId, 'new_people', mode);
    await letOthersRun();
  }
}

/** Just before these members are mailed: whoever filled a deck may have left it since. */
export async function dropEmptiedDecks(ctx, userIds) {
  for (const { userId, mode } of await emptyDecks.toldOf(ctx.db, userIds))
    if (!(await wouldDeal(ctx, userId, mode))) await markSeen(ctx, userId, 'new_people', mode);
}
