import { fileKey } from '../app/services/common/mediaUrls.js';

/**
 * Every file that the database knows of, as `{key, needed}`. One of a deleted item may be held as
 * evidence, or may be gone already.
 */
export async function filesOf(db) {
  const items = await db.all`select id, kind, status from media`;
  return items.flatMap(({ id, kind, status }) =>
    (kind === 'photo' ? ['full', 'thumb'] : ['full']).map((size) => ({
      key: fileKey(id, size),
      needed: status !== 'deleted',
    })),
  );
}

/** Copies between two stores, adding to the set `copied`. Gives the needed keys that were not there. */
export async function copyFiles(files, from, to, copied = new Set()) {
  const missing = [];
  for (const { key, needed } of files) {
    if (copied.has(key)) continue;
    const bytes = await from.get(key);
    if (bytes) {
      await to.put(key, bytes);
      copied.add(key);
    } else if (needed) missing.push(key);
  }
  return missing;
}
