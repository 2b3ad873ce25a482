import { HOUR, LIMITS, phrase } from '@left-leaning-dating/rules';
import { AppError, notFound } from '../../errors.js';
import * as media from '../../models/media.js';
import { spend } from '../common/rateLimits.js';
import { randomId } from '../common/ids.js';
import { fileKey, mediaUrl } from '../common/mediaUrls.js';
import { asActiveMember, memberChanged } from '../members/members.js';
import { SIZES, discard, discardAll, tryErasing } from './erasure.js';
import { closeGaps } from './photos.js';
import { alreadyStored, onceOnly } from '../common/idempotency.js';
import { logFailure } from '../common/failures.js';

async function freeSlot(ctx, memberId) {
  const { length } = await media.ownedBy(ctx.db, memberId, 'photo');
  if (length >= LIMITS.photos) {
    throw new AppError('photo_limit', phrase('photos.errors.full', { most: LIMITS.photos }));
  }
  return length;
}

const KINDS = {
  photo: {
    async clean(ctx, memberId, bytes) {
      await freeSlot(ctx, memberId);
      return { contentType: 'image/jpeg', ...(await ctx.cleaner.photo(bytes)) };
    },
    place: async (ctx, memberId) => ({
      status: 'pending',
      position: await freeSlot(ctx, memberId),
      checkAt: ctx.clock.now(),
    }),
  },
  voice: {
    async clean(ctx, memberId, bytes) {
      const { bytes: full, ...clip } = await ctx.cleaner.voice(bytes);
      return { ...clip, full };
    },
    async place(ctx, memberId) {
      await discardAll(ctx, memberId, 'voice');
      return { status: 'approved' };
    },
  },
};

async function writeFiles(ctx, id, sizes, cleaned) {
  // Both writes end before a failure is passed on, so that the erasing which follows finds them all.
  const results = await Promise.allSettled(
    sizes.map((size) => ctx.files.put(fileKey(id, size), cleaned[size])),
  );
  const failed = results.find(({ status }) => status === 'rejected');
  if (failed) throw failed.reason;
}

const receipt = (ctx, { id, status }) => ({ id, url: mediaUrl(ctx, id, 'owner'), status });

async function earlierUpload(ctx, memberId, { kind, clientId }) {
  const item = clientId && (await media.findByClientId(ctx.db, memberId, kind, clientId));
  return item && receipt(ctx, item);
}

async function store(ctx, memberId, { kind, clientId = null }, readBytes) {
  const { clean, place } = KINDS[kind];
  await spend(ctx, 'uploadsAnHour', memberId);
  const cleaned = await clean(ctx, memberId, await readBytes());
  const id = randomId();
  const createdAt = ctx.clock.now();
  const { contentType, seconds = null } = cleaned;
  // The row comes first, as one to be erased, so that a crash leaves no file that nothing knows of.
  const row = { id, userId: memberId, kind, contentType, seconds, createdAt };
  await media.insert(ctx.db, { ...row, status: 'deleted', eraseAt: createdAt + HOUR });
  try {
    await writeFiles(ctx, id, SIZES[kind], cleaned);
    const status = await asActiveMember(ctx, memberId, async (ctx) => {
      if (await earlierUpload(ctx, memberId, { kind, clientId })) throw alreadyStored();
      const placed = await place(ctx, memberId);
      await media.update(ctx.db, id, { ...placed, clientId, eraseAt: null });
      await memberChanged(ctx, memberId);
      return placed.status;
    });
    if (kind === 'photo') ctx.photoChecks.wake();
    else await tryErasing(ctx, memberId);
    return receipt(ctx, { id, status });
  } catch (error) {
    await media
      .hastenErasure(ctx.db, id, createdAt)
      .then(() => tryErasing(ctx, memberId), logFailure(ctx, 'erasing media'));
    throw error;
  }
}

/**
 * `readBytes` is called only once the member's allowance has been checked. A repeated `clientId`
 * gives the item that it first stored.
 */
export const upload = (ctx, memberId, query, readBytes) =>
  onceOnly(
    () => store(ctx, memberId, query, readBytes),
    () => earlierUpload(ctx, memberId, query),
  );

/** The member's clip, which can be recorded before there is a profile. */
export async function ownVoice(ctx, memberId) {
  const [clip] = await media.ownedBy(ctx.db, memberId, 'voice');
  return clip ? { id: clip.id, url: mediaUrl(ctx, clip.id, 'owner'), seconds: clip.seconds } : null;
}

export async function deleteMedia(ctx, memberId, id) {
  await asActiveMember(ctx, memberId, async (ctx) => {
    const item = await media.find(ctx.db, id);
    if (item?.userId !== memberId || item.status === 'deleted') throw notFound();
    await discard(ctx, item);
    await closeGaps(ctx, memberId);
    await memberChanged(ctx, memberId);
  });
  await tryErasing(ctx, memberId);
}
