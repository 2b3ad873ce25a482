// A reversal puts things back as they were before the decision, and is logged like one.
import { AppError, invalid } from '../../errors.js';
import * as cases from '../../models/cases.js';
import * as decisions from '../../models/decisions.js';
import * as media from '../../models/media.js';
import * as users from '../../models/users.js';
import { closeCase, reopenCase, reopenPhotoCase } from '../members/cases.js';
import { holdAgain } from './content.js';
import { logDecision, notAbout, onCase, standingIn } from './log.js';
import { takeBackNotices, tell } from './notices.js';
import { liftBan } from './suspensions.js';
import { lists, putBack } from './takedowns.js';

const nothingLeft = () => new AppError('already_decided', 'staffErrors.nothingLeft');

async function undoApproval(ctx, moderationCase, user, decision) {
  const photo = await media.find(ctx.db, moderationCase.mediaId);
  if (photo?.status !== 'approved') {
    if (!photo || !moderationCase.underage || moderationCase.evidenceErased) throw nothingLeft();
    return reopenPhotoCase(ctx, photo);
  }
  await holdAgain(ctx, photo);
  // Approving it at a second look had let its copies in.
  for (const removal of await decisions.standingAgainst(ctx.db, user.id))
    if (lists(removal, photo)) await media.bar(ctx.db, removal.id, 'removed', [photo.id]);
  await tell(ctx, user, { id: decision.id }, [{ kind: 'held', item: photo }]);
}

/** A dismissal is reversed by putting its case back in the queue, while there is something to decide. */
async function undoDismissal(ctx, moderationCase, user, decision) {
  const { kind, status, evidenceErased, suspensionId } = moderationCase;
  if (kind === 'photo') return undoApproval(ctx, moderationCase, user, decision);
  const lapsed =
    kind === 'appeal' && (user.status !== 'suspended' || user.suspensionId !== suspensionId);
  if (status === 'open' || evidenceErased || lapsed) throw nothingLeft();
  await reopenCase(ctx, moderationCase);
}

/** Lifting a suspension grants the appeal against it, which it gives if there is one. */
async function lift(ctx, moderatorId, decision) {
  const before = await users.find(ctx.db, decision.targetUserId);
  await liftBan(ctx, decision.id);
  const appeals = await cases.openAppealsAgainst(ctx.db, decision.id);
  for (const appeal of appeals) {
    await closeCase(ctx, notAbout(moderatorId, appeal).id, 'granted');
    const appellant = await users.find(ctx.db, appeal.targetUserId);
    await tell(ctx, appellant, { id: decision.id }, [
      { kind: 'granted', item: { kind: 'appeal' } },
    ]);
  }
  const after = await users.find(ctx.db, decision.targetUserId);
  if (!appeals.length && before.status === 'suspended' && after.status === 'active')
    await tell(ctx, after, { id: decision.id }, [{ kind: 'restored', item: { kind: 'account' } }]);
  return appeals[0];
}

async function undoAction(ctx, moderationCase, user, decision) {
  await media.unbarDecision(ctx.db, decision.id);
  if (moderationCase.status === 'actioned' && !(await standingIn(ctx, moderationCase)).length)
    await cases.update(ctx.db, moderationCase.id, { status: 'dismissed' });
  const told = moderationCase.evidenceErased ? [] : await putBack(ctx, user, decision);
  await tell(ctx, user, { id: decision.id }, told);
}

export async function reverse(ctx, moderatorId, decisionId, note = '') {
  const { caseId } = notAbout(moderatorId, await decisions.find(ctx.db, decisionId));
  return onCase(ctx, moderatorId, caseId, async (ctx, moderationCase, user) => {
    const decision = await decisions.find(ctx.db, decisionId);
    if (decision.reversed) throw new AppError('already_decided', 'staffErrors.alreadyReversed');
    if (decision.action === 'reverse') throw invalid({ id: 'staffErrors.reversalIsFinal' });
    await decisions.markReversed(ctx.db, decisionId);
    await takeBackNotices(ctx, user, decisionId);
    const undo = decision.action === 'dismiss' ? undoDismissal : undoAction;
    await undo(ctx, moderationCase, user, decision);
    const granted = decision.action === 'suspend' && (await lift(ctx, moderatorId, decision));
    const entry = { action: 'reverse', reverses: decisionId, note };
    return logDecision(ctx, moderatorId, granted || moderationCase, entry);
  });
}
