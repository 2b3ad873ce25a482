import { LIMITS } from '@left-leaning-dating/rules';
import { notFound } from '../../errors.js';

export const isoTime = (time) => new Date(time).toISOString();

/** The date in UTC. */
export const isoDate = (time) => isoTime(time).slice(0, 10);

/** A list from up to one row more than a page. Each row has the `sortKey` and `id` that order it. */
export function listOf(rows, view) {
  const last = rows.length > LIMITS.page && rows[LIMITS.page - 1];
  return {
    items: rows.slice(0, LIMITS.page).map(view),
    next: last ? { key: last.sortKey, id: last.id } : null,
  };
}

/**
 * A page of messages, oldest first. A cursor carries on in the direction of the page that gave it.
 * `source` has `seqOf(messageId)`, `read(window)` and `view(row)`.
 */
export async function messagePage({ after, before, cursor }, source) {
  const [direction, id] = cursor ?? (after ? ['after', after] : ['before', before]);
  const seq = id && (await source.seqOf(id));
  if (id && !seq) throw notFound();
  const rows = await source.read({ [`${direction}Seq`]: seq });
  const page = rows.slice(0, LIMITS.page);
  const next = rows.length > LIMITS.page ? [direction, page.at(-1).id] : null;
  return { items: (direction === 'after' ? page : page.reverse()).map(source.view), next };
}
