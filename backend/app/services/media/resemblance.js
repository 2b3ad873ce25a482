// Which stored pictures a new photo is a copy of.
import { setImmediate as letOthersRun } from 'node:timers/promises';
import * as fingerprints from '../../models/fingerprints.js';

// Under half a millisecond of look-ups.
const KEYS_AT_ONCE = 100;

async function rowsWith(db, keys) {
  const rows = new Map();
  for (const [region, all] of Object.entries(keys)) {
    for (let at = 0; at < all.length; at += KEYS_AT_ONCE) {
      for (const row of await fingerprints.withKeys(db, region, all.slice(at, at + KEYS_AT_ONCE)))
        rows.set(`${row.kind} ${row.mediaId}`, row);
      await letOthersRun();
    }
  }
  return [...rows.values()];
}

const KINDS = ['removed', 'suspended', 'shown'];

/**
 * The `columns` of the photo's own fingerprint; how near it comes to a picture that staff removed,
 * and to one of a suspended account; and the id of the photo that it `resembles`, if another member
 * had that picture first.
 */
export async function resemblanceOf(ctx, photo, jpeg) {
  const { columns, keys, compare } = await ctx.likeness.search(jpeg);
  const rows = await rowsWith(ctx.db, keys);
  const lists = KINDS.map((kind) => rows.filter((row) => row.kind === kind));
  const [removed, suspended, shown] = rows.length
    ? await compare(lists.map((list) => list.map((row) => row.fingerprint)))
    : lists;
  const [first] = lists[2]
    .filter((_, at) => shown[at] <= ctx.config.thresholds.same)
    .sort((a, b) => a.createdAt - b.createdAt);
  return {
    columns,
    removedDistance: Math.min(...removed),
    suspendedDistance: Math.min(...suspended),
    resembles: first && first.userId !== photo.userId ? first.mediaId : undefined,
  };
}
