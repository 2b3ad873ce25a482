// What a member hears from staff. Reasons are stored as ids, and worded for each reader.
import * as notices from '../../models/notices.js';
import { markStale } from '../common/events.js';
import { orderedId } from '../common/ids.js';
import { isoTime } from '../common/pagination.js';

/** The preset sentences in the reader's language, then the moderator's own words. */
export const explanationOf = (t, { reasons, note }) =>
  [...reasons.map((reason) => t(`decisionReasons.${reason}.text`)), note]
    .filter(Boolean)
    .join('\n\n');

/** A profile has one of most things, and a notice about it replaces any earlier one. */
function subjectOf({ id, kind, prompt }, decisionId) {
  if (kind === 'message') return `messages of ${decisionId}`;
  return kind === 'photo' || kind === 'idea' ? id : (prompt ?? kind);
}

/** `told` is a list of `{kind, item}`: what became of each item. The member must be locked. */
export async function tell(ctx, user, decision, told) {
  if (user.status === 'deleted') return;
  const { id: decisionId, reasons = [], note = '' } = decision;
  const createdAt = ctx.clock.now();
  const bySubject = new Map(told.map((it) => [subjectOf(it.item, decisionId), it]));
  for (const [subject, { kind, item }] of bySubject) {
    await notices.put(ctx.db, {
      ...{ id: orderedId(createdAt), userId: user.id, kind, content: item.kind },
      ...{ subject, decisionId, reasons, note, createdAt },
    });
  }
  await markStale(ctx, [user.id], 'account');
}

export const noticesOf = async (ctx, t, memberId) =>
  (await notices.listFor(ctx.db, memberId)).map((notice) => ({
    ...notice,
    note: explanationOf(t, notice),
    createdAt: isoTime(notice.createdAt),
  }));

export async function dismissNotice(ctx, memberId, id) {
  await notices.drop(ctx.db, id, memberId);
  await markStale(ctx, [memberId], 'account');
}
