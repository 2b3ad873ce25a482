import { MODES } from '@left-leaning-dating/rules';
import { invalid, notFound } from '../../errors.js';
import { translatorFor } from '../../languages.js';
import * as blocks from '../../models/blocks.js';
import * as swipes from '../../models/swipes.js';
import * as users from '../../models/users.js';
import { closeMatches } from '../chats/matches.js';
import { markStale } from '../common/events.js';
import { isoTime, listOf } from '../common/pagination.js';
import { requireSpace } from '../common/rateLimits.js';
import { withMembersLocked } from '../common/transactions.js';
import {
  announceSight,
  bothWays,
  conceal,
  livingAt,
  lockMailboxesOf,
  reveal,
} from '../entry/mailboxes.js';
import { wasOffered } from '../members/cards.js';
import { syncDeckRows } from '../members/deckRows.js';

/** Reporting and blocking reach anyone who ever had an account, whatever has happened since. */
export async function requireOther(ctx, memberId, otherId, field) {
  if (otherId === memberId) throw invalid({ [field]: 'blocks.ownAccount' });
  if (!(await users.find(ctx.db, otherId))) throw notFound();
}

// The other person is sent nothing of their own: a frame at that moment would give the block away.
async function announce(ctx, memberId, otherId) {
  await announceSight(ctx, bothWays(memberId, otherId));
  await markStale(ctx, [memberId], 'blocks', 'deck', 'likes', 'passes', 'matches', 'messages');
}

/** Whether the member can see this person now, so that a name in their blocked list tells them nothing new. */
async function inSight(ctx, memberId, otherId) {
  for (const mode of MODES) {
    const relation = await swipes.relation(ctx.db, memberId, otherId, mode);
    if (wasOffered(relation) || ['unstarted', 'active'].includes(relation.matchState)) return true;
  }
  return blocks.sharesRoom(ctx.db, memberId, otherId);
}

export const block = (ctx, memberId, otherId) =>
  withMembersLocked(ctx, [memberId, otherId], async (ctx) => {
    await requireOther(ctx, memberId, otherId, 'userId');
    const added = await blocks.insert(ctx.db, {
      blockerId: memberId,
      blockedId: otherId,
      named: Number(await inSight(ctx, memberId, otherId)),
      createdAt: ctx.clock.now(),
    });
    if (added) requireSpace(ctx, 'blocks', (await blocks.countBy(ctx.db, memberId)) - 1);
    await closeMatches(ctx, memberId, otherId);
    for (const id of await livingAt(ctx, await lockMailboxesOf(ctx, otherId))) {
      if (id === memberId || id === otherId) continue;
      await ctx.db.lock(id);
      await conceal(ctx, memberId, otherId, bothWays(memberId, id));
      await closeMatches(ctx, memberId, id);
    }
    await announce(ctx, memberId, otherId);
  });

export const unblock = (ctx, memberId, otherId) =>
  withMembersLocked(ctx, [memberId, otherId], async (ctx) => {
    await lockMailboxesOf(ctx, otherId);
    if (!(await blocks.drop(ctx.db, memberId, otherId))) return;
    await reveal(ctx, memberId, otherId);
    // Either deck may have run dry while the other person was out of reach.
    await syncDeckRows(ctx, [memberId, otherId]);
    await announce(ctx, memberId, otherId);
  });

/** Without a name, the day of the block is what tells one row from another. */
const blockView =
  (t) =>
  ({ id, displayName, matched, sortKey }) => ({
    id,
    displayName: displayName ?? t(matched ? 'names.pastMatch' : 'blocks.unnamed'),
    photoUrl: null,
    ...(displayName === null && { blockedAt: isoTime(sortKey) }),
  });

export const listBlocks = async (ctx, memberId, cursor, language) =>
  listOf(await blocks.page(ctx.db, memberId, cursor), blockView(translatorFor(language)));
