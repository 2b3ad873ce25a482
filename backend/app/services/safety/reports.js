import { FRAMES } from '@left-leaning-dating/rules';
import { AppError, invalid } from '../../errors.js';
import * as cases from '../../models/cases.js';
import * as reports from '../../models/reports.js';
import * as rooms from '../../models/rooms.js';
import { sendFrame } from '../common/events.js';
import { alreadyStored, onceOnly } from '../common/idempotency.js';
import { orderedId } from '../common/ids.js';
import { spend } from '../common/rateLimits.js';
import { withMembersLocked } from '../common/transactions.js';
import { joinGroup } from '../members/caseGroups.js';
import { addReasons, openCase, openCasesAbout } from '../members/cases.js';
import { requireOther } from './blocks.js';
import { authorOf, copyEvidence, marksOf } from './evidenceCopy.js';

export const earlierReport = (ctx, reporterId, clientId) =>
  clientId && reports.findByClientId(ctx.db, reporterId, clientId);

/**
 * Stores a report with its evidence, in the open case about its member or, with `apart`, in a case of
 * its own. The reporter and the member must be locked.
 */
export async function storeReport(ctx, reporterId, report, { byStaff, apart } = {}) {
  const { targetUserId, context, reason, note, clientId = null } = report;
  if (await earlierReport(ctx, reporterId, clientId)) throw alreadyStored();
  const evidence = await copyEvidence(ctx, reporterId, report);
  const [open] = apart ? [] : await openCasesAbout(ctx, targetUserId, 'report');
  const moderationCase =
    open ?? (await openCase(ctx, { kind: 'report', targetUserId, reasons: [] }));
  const createdAt = ctx.clock.now();
  const stored = { id: orderedId(createdAt), caseId: moderationCase.id };
  await reports.insert(ctx.db, {
    ...{ ...stored, reporterId, clientId, context, reason, note, evidence, createdAt },
    refId: context === 'card' ? null : report.refId,
    byStaff: byStaff ? 1 : 0,
  });
  await cases.keepMedia(
    ctx.db,
    stored.caseId,
    evidence.media.map((item) => item.id),
  );
  await addReasons(ctx, moderationCase, byStaff ? [] : [reason]);
  if (!apart) await joinGroup(ctx, stored.caseId, await marksOf(ctx, report, evidence));
  return stored;
}

async function requireRoomForReport(ctx, reporterId, targetUserId) {
  const waiting = await reports.openBy(ctx.db, reporterId);
  const [open] = await openCasesAbout(ctx, targetUserId, 'report');
  const inThisCase = waiting.filter(({ caseId }) => caseId === open?.id);
  if (waiting.length >= ctx.limits.openReports || inThisCase.length >= ctx.limits.reportsInACase)
    throw new AppError('limit_reached', 'report.errors.tooManyOpen');
}

async function hideFromReporter(ctx, reporterId, messageId) {
  const { roomId } = await rooms.findMessage(ctx.db, messageId);
  await rooms.hideFor(ctx.db, reporterId, messageId);
  await sendFrame(ctx, [reporterId], { type: FRAMES.messageHidden, messageId, roomId });
}

async function targetOf(ctx, { context, refId, targetUserId }) {
  if (context !== 'card' && !refId) throw invalid({ refId: 'report.errors.nameWhat' });
  // Members are not told who wrote an idea.
  if (context === 'idea') return authorOf(ctx, { context, refId });
  if (!targetUserId) throw invalid({ targetUserId: 'report.errors.nameWhom' });
  return targetUserId;
}

async function file(ctx, reporterId, given) {
  const targetUserId = await targetOf(ctx, given);
  return withMembersLocked(ctx, [reporterId, targetUserId], async (ctx) => {
    await requireOther(ctx, reporterId, targetUserId, 'targetUserId');
    await spend(ctx, 'reportsAnHour', reporterId);
    await requireRoomForReport(ctx, reporterId, targetUserId);
    const stored = await storeReport(ctx, reporterId, { ...given, targetUserId });
    if (given.context === 'room') await hideFromReporter(ctx, reporterId, given.refId);
    return stored;
  });
}

/** A repeated `clientId` gives the report that it first stored. */
export const fileReport = (ctx, reporterId, report) =>
  onceOnly(
    () => file(ctx, reporterId, report),
    () => earlierReport(ctx, reporterId, report.clientId),
  );
