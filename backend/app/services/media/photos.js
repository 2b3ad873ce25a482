import { FRAMES, LIFETIMES } from '@left-leaning-dating/rules';
import { AppError, invalid, notFound } from '../../errors.js';
import * as media from '../../models/media.js';
import { closePhotoCases, openPhotoCase } from '../members/cases.js';
import { mediaUrl } from '../common/mediaUrls.js';
import { asActiveMember, memberChanged } from '../members/members.js';
import { sendFrame } from '../common/events.js';

const canAskReview = (photo) => photo.status === 'rejected' && !photo.reviewAsked;

function photoView(ctx, photo) {
  const url = (size) =>
    photo.status === 'rejected' ? null : mediaUrl(ctx, photo.id, 'owner', size);
  return {
    id: photo.id,
    clientId: photo.clientId,
    url: url('full'),
    thumbUrl: url('thumb'),
    order: photo.position,
    status: photo.status,
    reason: photo.reason,
    held: Boolean(photo.held),
    canAskReview: canAskReview(photo),
  };
}

export const ownPhotos = async (ctx, memberId) =>
  (await media.ownedBy(ctx.db, memberId, 'photo')).map((photo) => photoView(ctx, photo));

export const APPROVED = { status: 'approved', held: 0, reason: null, flags: null };
export const HELD = { status: 'pending', held: 1, reason: null, flags: null };

/** The owner reads the reason. The other flags wait for staff, in case a second look is asked for. */
export const rejectedFor = (reason, ...flags) => ({
  status: 'rejected',
  held: 0,
  reason,
  flags: JSON.stringify(flags),
});

/** The one way a photo's status changes. Its owner must be locked. A deleted photo stays deleted. */
export async function settlePhoto(ctx, id, outcome) {
  const before = await media.find(ctx.db, id);
  if (!before || before.status === 'deleted') return null;
  const eraseAt = outcome.status === 'rejected' ? ctx.clock.now() + LIFETIMES.secondLook : null;
  await media.update(ctx.db, id, { ...outcome, checkAt: null, eraseAt });
  if (!outcome.held) await closePhotoCases(ctx, before);
  const photo = photoView(ctx, { ...before, ...outcome });
  await memberChanged(ctx, before.userId);
  await sendFrame(ctx, [before.userId], { type: FRAMES.photoStatus, photo });
  return photo;
}

async function numberPhotos(ctx, ids) {
  for (const [position, id] of ids.entries()) await media.update(ctx.db, id, { position });
}

export async function closeGaps(ctx, memberId) {
  const photos = await media.ownedBy(ctx.db, memberId, 'photo');
  await numberPhotos(
    ctx,
    photos.map(({ id }) => id),
  );
}

export const orderPhotos = (ctx, memberId, ids) =>
  asActiveMember(ctx, memberId, async (ctx) => {
    const photos = await media.ownedBy(ctx.db, memberId, 'photo');
    if (ids.length !== photos.length || !photos.every(({ id }) => ids.includes(id))) {
      throw invalid({
        ids: 'photos.errors.order',
      });
    }
    await numberPhotos(ctx, ids);
    await memberChanged(ctx, memberId);
    return { items: await ownPhotos(ctx, memberId), next: null };
  });

export const askReview = (ctx, memberId, id) =>
  asActiveMember(ctx, memberId, async (ctx) => {
    const photo = (await media.ownedBy(ctx.db, memberId, 'photo')).find((own) => own.id === id);
    if (!photo) throw notFound();
    if (!canAskReview(photo)) throw new AppError('already_decided', 'photos.errors.oneSecondLook');
    const reason = photo.reason === 'removed' ? 'removed_before' : photo.reason;
    const reasons = [reason, ...JSON.parse(photo.flags)];
    await openPhotoCase(ctx, { photo, reasons, secondLook: true });
    return settlePhoto(ctx, id, { ...HELD, reviewAsked: 1 });
  });
