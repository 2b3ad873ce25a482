import { PHOTO_FLAG_LABELS, REPORT_REASON_LABELS } from '@left-leaning-dating/rules';
import { AppError, invalid } from '../../errors.js';
import * as cases from '../../models/cases.js';
import * as decisions from '../../models/decisions.js';
import * as media from '../../models/media.js';
import * as users from '../../models/users.js';
import { closeCase, reopenCase } from '../members/cases.js';
import { evidenceIn } from './evidence.js';
import { orderedId } from '../common/ids.js';
import { APPROVED, HELD, settlePhoto } from '../media/photos.js';
import { decisionView, notAbout } from './queue.js';
import { ban, liftBan } from './suspensions.js';
import { putBack, takeDown } from './takedowns.js';
import { withMembersLocked } from '../common/transactions.js';

const photoIds = (items) => items.filter((item) => item.kind === 'photo').map((item) => item.id);

/** The member is always told why: without a note, by the case's own reasons. */
function reasonFrom(moderationCase) {
  const labels = moderationCase.kind === 'photo' ? PHOTO_FLAG_LABELS : REPORT_REASON_LABELS;
  return `This broke our community rules (${moderationCase.reasons.map((id) => labels[id].toLowerCase()).join('; ')}).`;
}

function chosenContent(content, { action, contentIds }) {
  if (action === 'dismiss') return [];
  const unknown = contentIds?.find((id) => !content.some((item) => item.id === id));
  if (unknown) throw invalid({ contentIds: 'Only content from this case can be removed.' });
  const chosen = content.filter((item) =>
    contentIds?.length ? contentIds.includes(item.id) : item.reported,
  );
  if (action === 'remove' && !chosen.length)
    throw invalid({ contentIds: 'Choose what to remove.' });
  return chosen;
}

async function log(ctx, moderatorId, moderationCase, entry) {
  const createdAt = ctx.clock.now();
  const id = orderedId(createdAt);
  await decisions.insert(ctx.db, {
    id,
    caseId: moderationCase.id,
    targetUserId: moderationCase.targetUserId,
    moderatorId,
    createdAt,
    ...entry,
  });
  return id;
}

/** Runs `work` on the case as it stands once its member is locked, so no two moderators overlap. */
async function onCase(ctx, moderatorId, caseId, work) {
  const { targetUserId } = notAbout(moderatorId, await cases.find(ctx.db, caseId));
  return withMembersLocked(ctx, [targetUserId], async (ctx) => {
    const moderationCase = notAbout(moderatorId, await cases.find(ctx.db, caseId));
    const decisionId = await work(ctx, moderationCase, await users.find(ctx.db, targetUserId));
    return decisionView(await decisions.find(ctx.db, decisionId));
  });
}

export const decide = (ctx, moderatorId, caseId, ruling) =>
  onCase(ctx, moderatorId, caseId, async (ctx, moderationCase, user) => {
    const { action } = ruling;
    if (moderationCase.status !== 'open')
      throw new AppError('already_decided', 'This case has already been decided.');
    if (moderationCase.kind === 'appeal' && action !== 'dismiss') {
      throw invalid({ action: 'Dismiss an appeal, or grant it by reversing the suspension.' });
    }
    const { content } = await evidenceIn(ctx, moderationCase);
    const chosen = chosenContent(content, ruling);
    const note = ruling.note || (action === 'dismiss' ? '' : reasonFrom(moderationCase));
    await closeCase(ctx, moderationCase.id, action === 'dismiss' ? 'dismissed' : 'actioned');

    const removed = chosen.length ? await takeDown(ctx, user, chosen, note) : [];
    const id = await log(ctx, moderatorId, moderationCase, { action, note, removed });
    await cases.keepMedia(ctx.db, moderationCase.id, photoIds(chosen));
    await media.bar(ctx.db, id, 'removed', photoIds(chosen));
    if (action === 'suspend') await ban(ctx, user, id, photoIds(content));
    if (action === 'dismiss' && moderationCase.kind === 'photo') {
      await settlePhoto(ctx, moderationCase.mediaId, APPROVED);
      await media.unbarPicture(ctx.db, moderationCase.mediaId);
    }
    return id;
  });

/** A dismissal is reversed by putting its case back in the queue, while there is something to decide. */
async function undoDismissal(ctx, moderationCase, user) {
  const decidable = {
    report: () => moderationCase.eraseAt !== null,
    photo: async () => (await media.find(ctx.db, moderationCase.mediaId))?.status === 'approved',
    appeal: () => user.status === 'suspended' && user.suspensionId === moderationCase.suspensionId,
  };
  if (!(await decidable[moderationCase.kind]()))
    throw new AppError('already_decided', 'Nothing is left to decide in this case.');
  if (moderationCase.kind === 'photo') await settlePhoto(ctx, moderationCase.mediaId, HELD);
  await reopenCase(ctx, moderationCase);
}

async function undoAction(ctx, moderationCase, user, decision) {
  await liftBan(ctx, decision.id);
  await media.unbarDecision(ctx.db, decision.id);
  await putBack(ctx, user, decision.removed);
  await cases.update(ctx.db, moderationCase.id, { status: 'dismissed' });
}

export async function reverse(ctx, moderatorId, decisionId, note) {
  const { caseId } = notAbout(moderatorId, await decisions.find(ctx.db, decisionId));
  return onCase(ctx, moderatorId, caseId, async (ctx, moderationCase, user) => {
    const decision = await decisions.find(ctx.db, decisionId);
    if (decision.reversed)
      throw new AppError('already_decided', 'This decision has already been reversed.');
    if (decision.action === 'reverse') throw invalid({ id: 'A reversal cannot be reversed.' });
    await decisions.markReversed(ctx.db, decisionId);
    await (decision.action === 'dismiss' ? undoDismissal : undoAction)(
      ctx,
      moderationCase,
      user,
      decision,
    );
    return log(ctx, moderatorId, moderationCase, { action: 'reverse', note, removed: [] });
  });
}
