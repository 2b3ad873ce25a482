import { FRAMES } from '@left-leaning-dating/rules';
import { invalid, notFound } from '../../errors.js';
import * as cases from '../../models/cases.js';
import * as matches from '../../models/matches.js';
import * as profiles from '../../models/profiles.js';
import * as rooms from '../../models/rooms.js';
import { spend } from '../common/rateLimits.js';
import { requireOther } from './blocks.js';
import { describe } from '../members/cards.js';
import { addReasons, openCase, openCasesAbout } from '../members/cases.js';
import { orderedId } from '../common/ids.js';
import { sendFrame } from '../common/events.js';
import { withMembersLocked } from '../common/transactions.js';

const ROOM_MESSAGES_EACH_SIDE = 5;

const MESSAGES_AROUND = {
  card: async () => [],

  async conversation({ db }, reporterId, { targetUserId, refId }) {
    const match = await matches.find(db, refId, reporterId);
    if (!match || matches.otherIn(match, reporterId) !== targetUserId) throw notFound();
    // The reported person's own latest words are there even if the reporter has written much since.
    const rows = [
      ...(await matches.messages(db, refId, {})),
      ...(await matches.latestMessagesBy(db, refId, targetUserId)),
    ];
    return [...new Map(rows.map((row) => [row.id, row])).values()].sort((a, b) => a.seq - b.seq);
  },

  async room(ctx, reporterId, { targetUserId, refId }) {
    const message = await rooms.findMessage(ctx.db, refId);
    if (message?.senderId !== targetUserId) throw notFound();
    await rooms.hideFor(ctx.db, reporterId, refId);
    await sendFrame(ctx, [reporterId], {
      type: FRAMES.messageHidden,
      messageId: refId,
      roomId: message.roomId,
    });
    return rooms.messagesAround(ctx.db, message, ROOM_MESSAGES_EACH_SIDE);
  },
};

/** A copy, which later edits and deletion do not change. Of other people it holds only ids. */
async function gatherEvidence(ctx, reporterId, report) {
  const messages = await MESSAGES_AROUND[report.context](ctx, reporterId, report);
  const profile = await profiles.findShown(ctx.db, report.targetUserId);
  return {
    profile: profile ? describe(ctx, profile) : null,
    media: profile?.media.map(({ id, kind }) => ({ id, kind })) ?? [],
    messages: messages.map(({ id, senderId, text, sentAt }) => ({ id, senderId, text, sentAt })),
  };
}

export function fileReport(ctx, reporterId, report) {
  const { targetUserId, context, reason, note } = report;
  if (context !== 'card' && !report.refId)
    throw invalid({ refId: 'Name the conversation or the room message.' });
  return withMembersLocked(ctx, [targetUserId], async (ctx) => {
    await requireOther(ctx, reporterId, targetUserId, 'targetUserId');
    await spend(ctx, 'reportsAnHour', reporterId);
    const evidence = await gatherEvidence(ctx, reporterId, report);
    const [open] = await openCasesAbout(ctx, targetUserId, 'report');
    const moderationCase =
      open ?? (await openCase(ctx, { kind: 'report', targetUserId, reasons: [] }));
    const createdAt = ctx.clock.now();
    const id = orderedId(createdAt);
    const refId = context === 'card' ? null : report.refId;
    await cases.insertReport(ctx.db, {
      id,
      caseId: moderationCase.id,
      reporterId,
      context,
      refId,
      reason,
      note,
      evidence,
      createdAt,
    });
    await cases.keepMedia(
      ctx.db,
      moderationCase.id,
      evidence.media.map((item) => item.id),
    );
    await addReasons(ctx, moderationCase, [reason]);
    return { id };
  });
}
