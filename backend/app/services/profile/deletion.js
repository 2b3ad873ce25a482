import { CLOSE_CODES, MINUTE } from '@left-leaning-dating/rules';
import * as erasure from '../../models/erasure.js';
import * as users from '../../models/users.js';
import { eraseAbandoned } from '../chats/matches.js';
import { logFailure } from '../common/failures.js';
import { inSlices } from '../common/slices.js';
import { withMembersLocked } from '../common/transactions.js';
import { keepDaysCount } from '../deck/day.js';
import { forgetAddress } from '../entry/signIn.js';
import { discardAll, tryErasing } from '../media/erasure.js';
import { withdrawCases } from '../members/cases.js';
import { cutOff } from '../moderation/suspensions.js';
import { livingUser } from './account.js';

const BARE = {
  status: 'deleted',
  role: 'member',
  email: null,
  birthDate: null,
  timeZone: null,
  createdAt: null,
  termsAcceptedAt: null,
};

/** Smaller than the usual slice, since a deleted row is overwritten in each of its indexes. */
const ROWS = 50;

async function eraseHistory({ db }, memberId) {
  for (const rows of erasure.HISTORY) {
    await inSlices((size) => erasure.eraseSome(db, rows, memberId, size), ROWS);
  }
  await inSlices((size) => erasure.unnameSomeDeals(db, memberId, size), ROWS);
  await users.update(db, memberId, { erasing: 0 });
}

/** Takes up what a crash or an outage cut short. */
export async function finishErasures(ctx) {
  for (const { id } of await erasure.unfinished(ctx.db, ctx.clock.now() - MINUTE)) {
    await eraseHistory(ctx, id);
  }
}

/** Leaves a bare id for the messages that stay, and the email's hash for a while, for late reports. */
export async function deleteAccount(ctx, memberId) {
  await withMembersLocked(ctx, [memberId], async (ctx) => {
    const user = await livingUser(ctx, memberId);
    await cutOff(ctx, memberId, CLOSE_CODES.sessionEnded);
    await discardAll(ctx, memberId, 'photo');
    await discardAll(ctx, memberId, 'voice');
    await withdrawCases(ctx, memberId, 'appeal');
    await eraseAbandoned(ctx, memberId);
    await keepDaysCount(ctx, memberId);
    await erasure.eraseOwned(ctx.db, memberId);
    await forgetAddress(ctx, user);
    await users.update(ctx.db, memberId, { ...BARE, deletedAt: ctx.clock.now() });
  });
  await eraseHistory(ctx, memberId).catch(logFailure(ctx, 'erasing'));
  await tryErasing(ctx, memberId);
  await ctx.db.scrub().catch(logFailure(ctx, 'scrubbing'));
}
