// Brings media that an earlier release stored up to date, a few at a time. Each item is leased, so
// one whose file cannot be read is tried again later and holds up no other.
import { HOUR } from '@left-leaning-dating/rules';
import * as fingerprints from '../../models/fingerprints.js';
import * as media from '../../models/media.js';
import { fileKey } from '../common/mediaUrls.js';

const AT_ONCE = 5;

const REFRESH = {
  async photo(ctx, { id }, jpeg) {
    const columns = await ctx.likeness.columns(jpeg);
    if (columns.fingerprint) await fingerprints.replace(ctx.db, id, columns);
  },

  async voice(ctx, { id, contentType }, stored) {
    const clip = await ctx.cleaner.voice(stored).catch((error) => {
      // One that cannot be converted still plays wherever it played before.
      if (error.code !== 'invalid') throw error;
    });
    if (!clip || clip.contentType === contentType) return;
    await ctx.files.put(fileKey(id, 'full'), clip.bytes);
    const stillThere = await media.update(ctx.db, id, { contentType: clip.contentType });
    if (!stillThere) await ctx.files.remove(fileKey(id, 'full'));
  },
};

/** One step of the job. Gives whether more may be waiting. */
export async function refreshMedia(ctx) {
  for (let done = 0; done < AT_ONCE; done++) {
    const now = ctx.clock.now();
    const item = await media.claimRefresh(ctx.db, now, now + HOUR);
    if (!item) return false;
    const bytes = await ctx.files.get(fileKey(item.id, 'full'));
    if (bytes) await REFRESH[item.kind](ctx, item, bytes);
    await media.update(ctx.db, item.id, { refreshAt: null });
  }
  return true;
}
