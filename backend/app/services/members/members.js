import { AppError, signedOut } from '../../errors.js';
import * as profiles from '../../models/profiles.js';
import * as users from '../../models/users.js';
import { syncDeckRows } from './deckRows.js';
import { suspendedError } from '../entry/sessions.js';
import { markStale } from '../common/events.js';
import { withMembersLocked } from '../common/transactions.js';

/** Runs `work` with the member locked, unless a deletion or a suspension overtook their request. */
export const asActiveMember = (ctx, memberId, work) =>
  withMembersLocked(ctx, [memberId], async (ctx) => {
    const { status } = await users.find(ctx.db, memberId);
    if (status !== 'active') throw status === 'deleted' ? signedOut() : suspendedError();
    return work(ctx);
  });

/** Follows any change to a locked member's profile, filters, photos or standing. */
export async function memberChanged(ctx, memberId) {
  await syncDeckRows(ctx, [memberId]);
  await markStale(ctx, [memberId], 'account', 'deck');
}

export async function requireProfile(ctx, memberId) {
  const profile = await profiles.find(ctx.db, memberId);
  if (!profile) throw new AppError('profile_needed', 'errors.profileNeeded');
  return profile;
}
