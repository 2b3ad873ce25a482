// What a member hears from staff. Reasons are stored as ids, and worded for each reader.
import * as notices from '../../models/notices.js';
import { markStale } from '../common/events.js';
import { orderedId } from '../common/ids.js';
import { isoTime } from '../common/pagination.js';
import { markSeen, notify } from '../notifications/notifications.js';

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

/** Has the member open the app, where the decision shows. */
export async function alert(ctx, user, decisionId) {
  if (user.status === 'deleted') return;
  await markStale(ctx, [user.id], 'account');
  await notify(ctx, { userId: user.id, kind: 'notice', ref: decisionId });
}

/** Whatever the member has not yet read of a reversed decision, they need not read. */
export async function takeBackNotices(ctx, user, decisionId) {
  await notices.dropOfDecision(ctx.db, user.id, decisionId);
  await markSeen(ctx, user.id, 'notice', decisionId);
  await markStale(ctx, [user.id], 'account');
}

/** `told` is a list of `{kind, item}`: what became of each item. The member must be locked. */
export async function tell(ctx, user, decision, told) {
  if (user.status === 'deleted' || !told.length) return;
  const { id: decisionId, reasons = [], note = '' } = decision;
  const createdAt = ctx.clock.now();
  const bySubject = new Map(told.map((it) => [subjectOf(it.item, decisionId), it]));
  for (const [subject, { kind, item }] of bySubject) {
    await notices.put(ctx.db, {
      ...{ id: orderedId(createdAt), userId: user.id, kind, content: item.kind },
      ...{ subject, decisionId, reasons, note, createdAt },
    });
  }
  await alert(ctx, user, decisionId);
}

export const noticesOf = async (ctx, t, memberId) =>
  (await notices.listFor(ctx.db, memberId)).map((notice) => ({
    ...notice,
    note: explanationOf(t, notice),
    createdAt: isoTime(notice.createdAt),
  }));

export async function dismissNotice(ctx, memberId, id) {
  const dropped = await notices.drop(ctx.db, id, memberId);
  if (dropped?.decisionId) await markSeen(ctx, memberId, 'notice', dropped.decisionId);
  await markStale(ctx, [memberId], 'account');
}
