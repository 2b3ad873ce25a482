import { FRAMES, LIFETIMES } from '@left-leaning-dating/rules';
import { AppError, notFound } from '../../errors.js';
import * as matches from '../../models/matches.js';
import { refund, spendEach } from '../common/rateLimits.js';
import { batching } from '../common/batches.js';
import { orderedId } from '../common/ids.js';
import { announceClosed, messageView } from './matches.js';
import { messagePage } from '../common/pagination.js';
import { onceOnly } from '../common/idempotency.js';
import { publish } from '../common/events.js';
import { notifyOfMessages } from '../notifications/notifications.js';
import { transact } from '../common/transactions.js';

const ALLOWANCE = 'messagesAMinute';

/** The message as it will be stored, with what it makes of its match. */
const prepare = ({ senderId, matchId, clientId, kind = 'text', text }, sentAt) => ({
  id: orderedId(sentAt),
  matchId,
  senderId,
  clientId,
  kind,
  sentAt,
  ...(kind === 'farewell'
    ? { text: '', state: 'closed', closedBy: senderId, remindAt: null }
    : { text, state: 'active', closedBy: null, remindAt: sentAt + LIFETIMES.replyReminder }),
});

async function refusal(ctx, { matchId, senderId }) {
  await refund(ctx, ALLOWANCE, senderId);
  const exists = await matches.find(ctx.db, matchId, senderId);
  return exists ? new AppError('match_closed', 'chats.errors.closed') : notFound();
}

async function announce(ctx, stored) {
  const arrivals = stored.map(({ match, message }) => ({
    to: [match.recipientId, message.senderId],
    frame: { type: FRAMES.messageNew, message },
  }));
  const banners = await notifyOfMessages(
    ctx,
    stored.map(({ match, message: { matchId, seq } }) => ({
      userId: match.recipientId,
      matchId,
      seq,
      wanted: match.pushWanted,
    })),
  );
  await publish(ctx, ...arrivals, ...banners);
  for (const { match, message } of stored) {
    if (message.kind === 'farewell') await announceClosed(ctx, match);
  }
}

/** Gives each draft's message, or the error that refuses it. No two share a sender or a match. */
async function storeAll(ctx, drafts) {
  const senderIds = drafts.map(({ senderId }) => senderId);
  // This also locks each sender's counter, so two copies of one message are judged in turn.
  const outcomes = await spendEach(ctx, ALLOWANCE, senderIds);
  const now = ctx.clock.now();
  const allowed = drafts.filter((it) => !outcomes.has(it.senderId)).map((it) => prepare(it, now));
  const advanced = await matches.advance(ctx.db, allowed);

  const stored = [];
  for (const draft of allowed) {
    const match = advanced.get(draft.matchId);
    const row = match && { ...draft, seq: match.lastSeq };
    const outcome = row ? messageView(row) : await refusal(ctx, draft);
    outcomes.set(draft.senderId, outcome);
    if (row) stored.push({ match, row, message: outcome });
  }
  await matches.insertMessages(
    ctx.db,
    stored.map(({ row }) => row),
  );
  await announce(ctx, stored);
  return senderIds.map((id) => outcomes.get(id));
}

/** The node's one way in for messages to matches. Those that arrive together share a transaction. */
export const createMessageWriter = (ctx) =>
  batching({
    keysOf: ({ senderId, matchId }) => [senderId, matchId],
    run: (drafts) => transact(ctx, (ctx) => storeAll(ctx, drafts)),
  });

export const postToMatch = (ctx, senderId, draft) =>
  onceOnly(
    async () => {
      const outcome = await ctx.writeMessage({ ...draft, senderId });
      if (outcome instanceof AppError) throw outcome;
      return outcome;
    },
    async () => {
      const earlier = await matches.findMessageByClientId(ctx.db, senderId, draft.clientId);
      return earlier && messageView(earlier);
    },
  );

export async function matchHistory(ctx, memberId, matchId, query, language) {
  if (!(await matches.findListed(ctx.db, matchId, memberId))) throw notFound();
  return messagePage(query, {
    seqOf: (id) => matches.seqOf(ctx.db, matchId, id),
    read: (window) => matches.messages(ctx.db, matchId, window),
    view: (row) => messageView(row, language),
  });
}
