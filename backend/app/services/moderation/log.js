// Every decision passes through here. Nobody sees or decides a case about themselves.
import { notFound } from '../../errors.js';
import * as cases from '../../models/cases.js';
import * as decisions from '../../models/decisions.js';
import * as users from '../../models/users.js';
import { orderedId } from '../common/ids.js';
import { withMembersLocked } from '../common/transactions.js';
import { refreshingRoomsOnce } from './roomRefreshes.js';

export function notAbout(moderatorId, record) {
  if (!record || record.targetUserId === moderatorId) throw notFound();
  return record;
}

export async function logDecision(ctx, moderatorId, moderationCase, entry) {
  const createdAt = ctx.clock.now();
  const decision = {
    ...{ id: orderedId(createdAt), caseId: moderationCase.id, moderatorId, createdAt },
    ...{ targetUserId: moderationCase.targetUserId, reasons: [], removed: [], ...entry },
  };
  await decisions.insert(ctx.db, decision);
  return decision;
}

/**
 * Runs `work` on the case as it stands once its member is locked, so no two moderators overlap.
 * Gives the log's entry for the decision that `work` gives.
 */
export async function onCase(ctx, moderatorId, caseId, work) {
  const { targetUserId } = notAbout(moderatorId, await cases.find(ctx.db, caseId));
  return withMembersLocked(ctx, [targetUserId], async (ctx) => {
    const moderationCase = notAbout(moderatorId, await cases.find(ctx.db, caseId));
    const user = await users.find(ctx.db, targetUserId);
    const { id } = await refreshingRoomsOnce(ctx, (ctx) => work(ctx, moderationCase, user));
    return decisions.find(ctx.db, id);
  });
}

/** The case's own removals and suspensions that nobody has reversed. */
export const standingIn = async (ctx, { id, targetUserId }) =>
  (await decisions.standingAgainst(ctx.db, targetUserId)).filter(({ caseId }) => caseId === id);
