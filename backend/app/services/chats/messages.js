import { FRAMES } from '@left-leaning-dating/rules';
import { AppError, notFound } from '../../errors.js';
import * as matches from '../../models/matches.js';
import { overspent, refund, spendAhead } from '../common/rateLimits.js';
import { batching } from '../common/batches.js';
import { orderedId } from '../common/ids.js';
import { closing, messageView } from './matches.js';
import { messagePage } from '../common/pagination.js';
import { onceOnly } from '../common/idempotency.js';
import { publish } from '../common/events.js';
import { notifyOfMessages } from '../notifications/notifications.js';
import { transact } from '../common/transactions.js';

const ALLOWANCE = 'messagesAMinute';

/** The message as it will be stored once it has a `seq`, with the `state` that it leaves its match in. */
const prepare = (senderId, { matchId, clientId, kind = 'text', text }, sentAt) => ({
  id: orderedId(sentAt),
  matchId,
  seq: null,
  senderId,
  clientId,
  kind,
  sentAt,
  text: kind === 'farewell' ? '' : text,
  state: kind === 'farewell' ? 'closed' : 'active',
});

async function refusal(ctx, { matchId, senderId }) {
  const tooMany = await overspent(ctx, ALLOWANCE, senderId);
  if (tooMany) return tooMany;
  await refund(ctx, ALLOWANCE, senderId);
  const exists = await matches.find(ctx.db, matchId, senderId);
  return exists ? new AppError('match_closed', 'chats.errors.closed') : notFound();
}

async function announce(ctx, stored) {
  const arrivals = [];
  for (const { message, recipientId } of stored) {
    const to = [recipientId, message.senderId];
    arrivals.push({ to, frame: { type: FRAMES.messageNew, message } });
    if (message.kind === 'farewell') arrivals.push(closing(to, message.matchId));
  }
  await publish(ctx, ...arrivals, ...(await notifyOfMessages(ctx, stored)));
}

/**
 * Gives each draft's message, or the error that refuses it. No two share a sender or a match. However
 * many there are, it waits for the database twice: for their numbers, and for the commit.
 */
async function storeAll(ctx, given) {
  const senderIds = given.map(({ senderId }) => senderId);
  // This also locks each sender's counter, so two copies of one message are judged in turn.
  const allowance = await spendAhead(ctx, ALLOWANCE, senderIds);
  const now = ctx.clock.now();
  const drafts = given.map(({ senderId, draft }) => prepare(senderId, draft, now));
  const advanced = await matches.advance(ctx.db, drafts, { now, allowance });

  const [outcomes, stored] = [[], []];
  for (const draft of drafts) {
    const match = advanced.get(draft.matchId);
    if (!match) {
      outcomes.push(await refusal(ctx, draft));
      continue;
    }
    draft.seq = match.seq;
    const message = messageView(draft);
    outcomes.push(message);
    stored.push({ message, recipientId: match.recipientId, wanted: match.wanted });
  }
  await matches.insertMessages(
    ctx.db,
    drafts.filter(({ seq }) => seq),
  );
  await announce(ctx, stored);
  return outcomes;
}

/** The node's one way in for messages to matches. Those that arrive together share a transaction. */
export const createMessageWriter = (ctx) =>
  batching({
    keysOf: ({ senderId, draft }) => [senderId, draft.matchId],
    run: (drafts) => transact(ctx, (ctx) => storeAll(ctx, drafts)),
  });

export const postToMatch = (ctx, senderId, draft) =>
  onceOnly(
    async () => {
      const outcome = await ctx.writeMessage({ senderId, draft });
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
