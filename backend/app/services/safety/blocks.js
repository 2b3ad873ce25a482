import { invalid, notFound } from '../../errors.js';
import * as blocks from '../../models/blocks.js';
import * as users from '../../models/users.js';
import { personView } from '../members/cards.js';
import { syncDeckRows } from '../members/deckRows.js';
import { closeMatches } from '../chats/matches.js';
import { listOf } from '../common/pagination.js';
import { markStale, publish } from '../common/events.js';
import { withMembersLocked } from '../common/transactions.js';

/** Reporting and blocking reach anyone who ever had an account, whatever has happened since. */
export async function requireOther(ctx, memberId, otherId, field) {
  if (otherId === memberId) throw invalid({ [field]: 'That is your own account.' });
  if (!(await users.find(ctx.db, otherId))) throw notFound();
}

// The other person is sent nothing of their own: a frame at that moment would give the block away.
async function announce(ctx, memberId, otherId, on) {
  await publish(ctx, { blocked: { pair: [memberId, otherId], on } });
  await markStale(ctx, [memberId], 'blocks', 'deck', 'likes', 'passes', 'messages');
}

export const block = (ctx, memberId, otherId) =>
  withMembersLocked(ctx, [memberId, otherId], async (ctx) => {
    await requireOther(ctx, memberId, otherId, 'userId');
    await blocks.insert(ctx.db, {
      blockerId: memberId,
      blockedId: otherId,
      createdAt: ctx.clock.now(),
    });
    await closeMatches(ctx, memberId, otherId);
    await announce(ctx, memberId, otherId, true);
  });

export const unblock = (ctx, memberId, otherId) =>
  withMembersLocked(ctx, [memberId, otherId], async (ctx) => {
    if (!(await blocks.drop(ctx.db, memberId, otherId))) return;
    // Either deck may have run dry while the other person was out of reach.
    await syncDeckRows(ctx, [memberId, otherId]);
    await announce(ctx, memberId, otherId, await blocks.exists(ctx.db, otherId, memberId));
  });

export const listBlocks = async (ctx, memberId, cursor) =>
  listOf(await blocks.page(ctx.db, memberId, cursor), (row) => personView(ctx, row));
