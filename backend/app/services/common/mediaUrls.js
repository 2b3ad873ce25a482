// Signed media links. What a link opens depends on whom it was made for, and is checked on each use.
import { DAY, HOUR } from '@left-leaning-dating/rules';
import { notFound } from '../../errors.js';
import * as media from '../../models/media.js';
import { keyedHash, sameHash } from './hashes.js';

// A link stays the same for a period, so that caches keep working, and lasts until the next one ends.
const AUDIENCES = {
  member: {
    period: DAY,
    opens: (item) => item.status === 'approved' && item.ownerStatus === 'active',
  },
  owner: { period: DAY, opens: (item) => item.status === 'approved' || item.status === 'pending' },
  staff: { period: HOUR, opens: () => true },
};

export const LINK_AUDIENCES = Object.keys(AUDIENCES);

const SIGNATURE_LENGTH = 22;

const signature = (ctx, { id, size, audience, until }) =>
  keyedHash(ctx, 'media', id, size, audience, until).slice(0, SIGNATURE_LENGTH);

export const fileKey = (id, size) => (size === 'thumb' ? `${id}-thumb` : id);

export function mediaUrl(ctx, id, audience, size = 'full') {
  const { period } = AUDIENCES[audience];
  const until = (Math.floor(ctx.clock.now() / period) + 2) * period;
  return `/media/${id}/${size}?audience=${audience}&until=${until}&signature=${signature(ctx, { id, size, audience, until })}`;
}

export async function openLink(ctx, link) {
  const signed = link.until > ctx.clock.now() && sameHash(link.signature, signature(ctx, link));
  const item = signed && (await media.findWithOwner(ctx.db, link.id));
  const bytes =
    item &&
    AUDIENCES[link.audience].opens(item) &&
    (await ctx.files.get(fileKey(link.id, link.size)));
  if (!bytes) throw notFound();
  return {
    bytes,
    contentType: item.contentType,
    keepMs: link.audience === 'staff' ? 0 : link.until - ctx.clock.now(),
  };
}
