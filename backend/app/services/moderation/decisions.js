import { PHOTO_FLAG_LABELS, REPORT_REASON_LABELS } from '@left-leaning-dating/rules';
import { AppError, invalid } from '../../errors.js';
import * as cases from '../../models/cases.js';
import * as decisions from '../../models/decisions.js';
import * as media from '../../models/media.js';
import * as users from '../../models/users.js';
import { closeCase, reopenCase } from '../members/cases.js';
import { evidenceIn } from './evidence.js';
import { orderedId } from '../common/keys.js';
import { APPROVED, HELD, settlePhoto } from '../media/photos.js';
import { decisionView, notAbout } from './queue.js';
import { ban, liftBan } from './suspensions.js';
import { putBack, takeDown } from './takedowns.js';
import { withMembersLocked } from '../common/work.js';

const photoIds = (items) => items.filter((item) => item.kind === 'photo').map((item) => item.id);

/** The member is always told why: without a note, by the case's own reasons. */
function reasonFrom(file) {
  const labels = file.kind === 'photo' ? PHOTO_FLAG_LABELS : REPORT_REASON_LABELS;
  return `This broke our community rules (${file.reasons.map((id) => labels[id].toLowerCase()).join('; ')}).`;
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

async function log(ctx, moderatorId, file, entry) {
  const createdAt = ctx.clock.now();
  const id = orderedId(createdAt);
  await decisions.insert(ctx.db, {
    id,
    caseId: file.id,
    targetUserId: file.targetUserId,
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
    const file = notAbout(moderatorId, await cases.find(ctx.db, caseId));
    const decisionId = await work(ctx, file, await users.find(ctx.db, targetUserId));
    return decisionView(await decisions.find(ctx.db, decisionId));
  });
}

export const decide = (ctx, moderatorId, caseId, ruling) =>
  onCase(ctx, moderatorId, caseId, async (ctx, file, user) => {
    const { action } = ruling;
    if (file.status !== 'open')
      throw new AppError('already_decided', 'This case has already been decided.');
    if (file.kind === 'appeal' && action !== 'dismiss') {
      throw invalid({ action: 'Dismiss an appeal, or grant it by reversing the suspension.' });
    }
    const { content } = await evidenceIn(ctx, file);
    const chosen = chosenContent(content, ruling);
    const note = ruling.note || (action === 'dismiss' ? '' : reasonFrom(file));
    await closeCase(ctx, file.id, action === 'dismiss' ? 'dismissed' : 'actioned');

    const removed = chosen.length ? await takeDown(ctx, user, chosen, note) : [];
    const id = await log(ctx, moderatorId, file, { action, note, removed });
    await cases.keepMedia(ctx.db, file.id, photoIds(chosen));
    await media.bar(ctx.db, id, 'removed', photoIds(chosen));
    if (action === 'suspend') await ban(ctx, user, id, photoIds(content));
    if (action === 'dismiss' && file.kind === 'photo') {
      await settlePhoto(ctx, file.mediaId, APPROVED);
      await media.unbarPicture(ctx.db, file.mediaId);
    }
    return id;
  });

/** A dismissal is reversed by putting its case back in the queue, while there is something to decide. */
async function undoDismissal(ctx, file, user) {
  const decidable = {
    report: () => file.eraseAt !== null,
    photo: async () => (await media.find(ctx.db, file.mediaId))?.status === 'approved',
    appeal: () => user.status === 'suspended' && user.suspensionId === file.suspensionId,
  };
  if (!(await decidable[file.kind]()))
    throw new AppError('already_decided', 'Nothing is left to decide in this case.');
  if (file.kind === 'photo') await settlePhoto(ctx, file.mediaId, HELD);
  await reopenCase(ctx, file);
}

async function undoAction(ctx, file, user, decision) {
  await liftBan(ctx, decision.id);
  await media.unbarDecision(ctx.db, decision.id);
  await putBack(ctx, user, decision.removed);
  await cases.update(ctx.db, file.id, { status: 'dismissed' });
}

export async function reverse(ctx, moderatorId, decisionId, note) {
  const { caseId } = notAbout(moderatorId, await decisions.find(ctx.db, decisionId));
  return onCase(ctx, moderatorId, caseId, async (ctx, file, user) => {
    const decision = await decisions.find(ctx.db, decisionId);
    if (decision.reversed)
      throw new AppError('already_decided', 'This decision has already been reversed.');
    if (decision.action === 'reverse') throw invalid({ id: 'A reversal cannot be reversed.' });
    await decisions.markReversed(ctx.db, decisionId);
    await (decision.action === 'dismiss' ? undoDismissal : undoAction)(ctx, file, user, decision);
    return log(ctx, moderatorId, file, { action: 'reverse', note, removed: [] });
  });
}
