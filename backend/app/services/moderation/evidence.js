// What staff can read and remove in a case: only what was reported or held, as it was then.
import * as cases from '../../models/cases.js';
import * as decisions from '../../models/decisions.js';
import * as matches from '../../models/matches.js';
import * as rooms from '../../models/rooms.js';
import { mediaUrl } from '../common/mediaUrls.js';
import { isoTime } from '../common/pagination.js';
import { TEXT_FIELDS } from './takedowns.js';
import { withMembersLocked } from '../common/transactions.js';

/** Each different wording of a field is an item of its own: `bio`, then `bio:2`. */
const wordings = (kind, texts) =>
  [...new Set(texts.filter(Boolean))].map((text, index) => ({
    id: index ? `${kind}:${index + 1}` : kind,
    kind,
    text,
  }));

function contentIn(moderationCase, reports) {
  if (moderationCase.kind === 'photo')
    return [{ id: moderationCase.mediaId, kind: 'photo', reported: true }];
  const copies = reports.map((report) => report.evidence).filter(Boolean);
  const reportedIds = new Set(reports.map((report) => report.refId));
  const messages = copies
    .flatMap((copy) => copy.messages)
    .filter((message) => message.senderId === moderationCase.targetUserId)
    .map(({ id, text }) => ({ id, kind: 'message', text, reported: reportedIds.has(id) }));
  const items = [
    ...copies.flatMap((copy) => copy.media),
    ...Object.entries(TEXT_FIELDS).flatMap(([kind, { field }]) =>
      wordings(
        kind,
        copies.map((copy) => copy.profile?.[field]),
      ),
    ),
    ...messages,
  ];
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

export async function evidenceIn(ctx, moderationCase) {
  const reports = await cases.reportsIn(ctx.db, moderationCase.id);
  const erased = moderationCase.status !== 'open' && moderationCase.eraseAt === null;
  return { reports, content: erased ? [] : contentIn(moderationCase, reports) };
}

/** Numbers the people who speak in a case, so that staff can follow a room without learning who. */
function pseudonyms(moderationCase, reports) {
  const bystanders = reports.flatMap(({ evidence, reporterId }) =>
    (evidence?.messages ?? [])
      .map(({ senderId }) => senderId)
      .filter((id) => id !== moderationCase.targetUserId && id !== reporterId),
  );
  return new Map([...new Set(bystanders)].map((id, index) => [id, `Member ${index + 1}`]));
}

function reportView(moderationCase, { evidence, ...report }, others) {
  const nameFor = (senderId) => {
    if (senderId === moderationCase.targetUserId)
      return evidence.profile?.displayName ?? 'Reported member';
    return senderId === report.reporterId ? 'Reporter' : others.get(senderId);
  };
  return {
    ...report,
    createdAt: isoTime(report.createdAt),
    profile: evidence?.profile ?? null,
    messages: (evidence?.messages ?? []).map(({ id, senderId, text, sentAt }) => ({
      id,
      senderName: nameFor(senderId),
      fromTarget: senderId === moderationCase.targetUserId,
      reported: id === report.refId,
      text,
      sentAt: isoTime(sentAt),
    })),
  };
}

export async function evidenceView(ctx, moderationCase) {
  const { reports, content } = await evidenceIn(ctx, moderationCase);
  const others = pseudonyms(moderationCase, reports);
  return {
    reports: reports.map((report) => reportView(moderationCase, report, others)),
    content: content.map(({ id, kind, text = null }) => ({
      id,
      kind,
      text,
      url: kind === 'photo' || kind === 'voice' ? mediaUrl(ctx, id, 'staff') : null,
    })),
  };
}

export async function eraseOldEvidence(ctx) {
  for (;;) {
    const due = await cases.dueForErasure(ctx.db, ctx.clock.now());
    if (!due.length) return;
    for (const { id, targetUserId } of due) {
      await withMembersLocked(ctx, [targetUserId], async ({ db }) => {
        if (!(await cases.find(db, id))?.eraseAt) return;
        await cases.eraseEvidence(db, id);
        const removedIds = (await decisions.forgetRemoved(db, id)).map((item) => item.id);
        await matches.eraseRemovedText(db, removedIds);
        await rooms.eraseRemovedText(db, removedIds);
      });
    }
  }
}
