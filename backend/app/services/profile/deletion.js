import { setTimeout as sleep } from 'node:timers/promises';
import { CLOSE_CODES, MINUTE, SECOND } from '@left-leaning-dating/rules';
import * as erasure from '../../models/erasure.js';
import * as matches from '../../models/matches.js';
import * as users from '../../models/users.js';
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

/** Far smaller than the usual slice, and a longer rest: each row is overwritten on disk in every index. */
const [ROWS, REST] = [20, 6];

/** Years of history take longer to erase than an app waits, so the answer goes ahead of the last of it. */
const ANSWER_WITHIN = 5 * SECOND;

/** A short slice is not the end, since someone else may have deleted a few of its rows. */
const untilNone = (erase) => inSlices(async (size) => (await erase(size)) && size, ROWS, REST);

async function eraseAll(db, tables, id) {
  for (const rows of tables) await untilNone((size) => erasure.eraseSome(db, rows, id, size));
}

/** After the deletion's commit, so of two people who delete at once the second sees that the first has. */
async function eraseHistory({ db }, memberId) {
  await eraseAll(db, erasure.HISTORY, memberId);
  await untilNone((size) => erasure.unnameSomeDeals(db, memberId, size));
  for (const { id } of await matches.withDeleted(db, memberId))
    await eraseAll(db, erasure.CONVERSATION, id);
  await users.update(db, memberId, { erasing: 0 });
  await db.scrub();
}

/** Takes up what a stop, a crash or an outage cut short. */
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
    await keepDaysCount(ctx, memberId);
    await erasure.eraseOwned(ctx.db, memberId);
    await forgetAddress(ctx, user);
    await users.update(ctx.db, memberId, { ...BARE, deletedAt: ctx.clock.now() });
  });
  await tryErasing(ctx, memberId);
  await Promise.race([
    eraseHistory(ctx, memberId).catch(logFailure(ctx, 'erasing')),
    sleep(ANSWER_WITHIN, null, { ref: false }),
  ]);
}
