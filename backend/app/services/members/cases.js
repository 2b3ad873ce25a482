// Opening and closing cases. The member whom a case is about must be locked.
import { LIFETIMES, isAboutAge } from '@left-leaning-dating/rules';
import * as cases from '../../models/cases.js';
import { orderedId } from '../common/ids.js';
import { notifyModerators } from '../notifications/scheduled.js';
import { joinGroup, pictureMarks } from './caseGroups.js';

const isOpen = (moderationCase) => moderationCase.status === 'open';

export async function openCase(ctx, fields) {
  const createdAt = ctx.clock.now();
  const underage = fields.reasons.some(isAboutAge);
  const opened = { id: orderedId(createdAt), createdAt, underage, ...fields };
  await cases.insert(ctx.db, opened);
  await notifyModerators(ctx, opened);
  return opened;
}

export async function addReasons(ctx, moderationCase, added) {
  const reasons = [...new Set([...moderationCase.reasons, ...added])];
  const underage = reasons.some(isAboutAge);
  await cases.setReasons(ctx.db, moderationCase, reasons, underage);
  if (underage && !moderationCase.underage)
    await notifyModerators(ctx, { id: moderationCase.id, underage });
}

export const closeCase = (ctx, id, status) =>
  cases.update(ctx.db, id, { status, eraseAt: ctx.clock.now() + LIFETIMES.evidence });

async function withdraw(ctx, id) {
  if (!(await cases.dropUndecided(ctx.db, id))) await closeCase(ctx, id, 'withdrawn');
}

export const openCasesAbout = async (ctx, userId, kind) =>
  (await cases.about(ctx.db, userId, kind)).filter(isOpen);

/** Takes cases that nothing is left to decide in off the queue. */
export async function withdrawCases(ctx, userId, kind, which = () => true) {
  for (const moderationCase of (await openCasesAbout(ctx, userId, kind)).filter(which))
    await withdraw(ctx, moderationCase.id);
}

/** Open reports about one person form one case, so any newer case is folded into this one. */
export async function reopenCase(ctx, moderationCase) {
  const newer =
    moderationCase.kind === 'report'
      ? await openCasesAbout(ctx, moderationCase.targetUserId, 'report')
      : [];
  for (const other of newer) {
    await cases.merge(ctx.db, other.id, moderationCase.id);
    await withdraw(ctx, other.id);
  }
  await cases.update(ctx.db, moderationCase.id, { status: 'open', eraseAt: null, groupId: null });
  await notifyModerators(ctx, moderationCase);
  await addReasons(
    ctx,
    moderationCase,
    newer.flatMap((other) => other.reasons),
  );
  await joinGroup(ctx, moderationCase.id);
}

const casesOfPhoto = async (ctx, photo) =>
  (await cases.about(ctx.db, photo.userId, 'photo')).filter(({ mediaId }) => mediaId === photo.id);

/**
 * A photo has one open case, which keeps its file and every flag that it ever had. `resembles` is the
 * id of the photo that it copies.
 */
export async function openPhotoCase(ctx, { photo, reasons, secondLook = false, resembles }) {
  const earlier = await casesOfPhoto(ctx, photo);
  const flags = [...new Set([...reasons, ...earlier.flatMap((it) => it.reasons)])];
  const fields = { kind: 'photo', targetUserId: photo.userId, mediaId: photo.id, reasons: flags };
  const moderationCase = earlier.find(isOpen) ?? (await openCase(ctx, fields));
  await addReasons(ctx, moderationCase, flags);
  await cases.update(ctx.db, moderationCase.id, {
    secondLook: Number(secondLook || Boolean(moderationCase.secondLook)),
    resemblesId: resembles ?? earlier.findLast((it) => it.resemblesId)?.resemblesId ?? null,
  });
  await cases.keepMedia(ctx.db, moderationCase.id, [photo.id]);
  await joinGroup(ctx, moderationCase.id, pictureMarks('photo', photo, resembles));
  return moderationCase;
}

/** Puts the photo's latest case back in the queue, unless one is there. */
export async function reopenPhotoCase(ctx, photo) {
  const earlier = await casesOfPhoto(ctx, photo);
  if (earlier.length && !earlier.some(isOpen)) await reopenCase(ctx, earlier.at(-1));
  await openPhotoCase(ctx, { photo, reasons: [] });
}

/** A doubt about age is about the account, so that case stays whatever becomes of the photo. */
export const closePhotoCases = (ctx, photo) =>
  photo.held &&
  withdrawCases(
    ctx,
    photo.userId,
    'photo',
    ({ mediaId, underage }) => mediaId === photo.id && !underage,
  );
