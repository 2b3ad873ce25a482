// A file is erased once nothing needs it: not its owner, a second look, or a case.
import * as media from '../../models/media.js';
import { logFailure } from '../common/failures.js';
import { fileKey } from '../common/mediaUrls.js';
import { slicesOf } from '../common/slices.js';
import { withMembersLocked } from '../common/transactions.js';
import { closePhotoCases } from '../members/cases.js';
import { memberChanged } from '../members/members.js';
import { closeGaps } from './photos.js';

export const SIZES = { photo: ['full', 'thumb'], voice: ['full'] };

/** Hides the item at once. Its files go later, unless a case holds them. */
export async function discard(ctx, item) {
  await media.update(ctx.db, item.id, {
    status: 'deleted',
    checkAt: null,
    eraseAt: ctx.clock.now(),
  });
  await closePhotoCases(ctx, item);
}

export async function discardAll(ctx, memberId, kind) {
  for (const item of await media.ownedBy(ctx.db, memberId, kind)) await discard(ctx, item);
}

/** Gives false if a second look or a reversal came first. */
const discardRejected = (ctx, { id, userId }) =>
  withMembersLocked(ctx, [userId], async (ctx) => {
    const photo = await media.find(ctx.db, id);
    if (photo?.status !== 'rejected') return false;
    await discard(ctx, photo);
    await closeGaps(ctx, userId);
    await memberChanged(ctx, userId);
    return true;
  });

async function erase(ctx, item) {
  if (item.status !== 'deleted' && !(await discardRejected(ctx, item))) return;
  await Promise.all(SIZES[item.kind].map((size) => ctx.files.remove(fileKey(item.id, size))));
  await media.drop(ctx.db, item.id);
}

/** Everyone's, or one member's. An item that cannot be erased stays due, and holds up no other. */
export async function eraseDueMedia(ctx, userId) {
  const due = { now: ctx.clock.now(), userId };
  for await (const items of slicesOf((last, size) => media.dueForErasure(ctx.db, due, last, size)))
    for (const item of items) await erase(ctx, item).catch(logFailure(ctx, 'erasing media'));
}

/** For the end of a request, which a failure here must not fail: the clearing job tries again. */
export const tryErasing = (ctx, memberId) =>
  eraseDueMedia(ctx, memberId).catch(logFailure(ctx, 'erasing media'));
