import { FAREWELL_TEXT, FRAMES, LIFETIMES } from '@left-leaning-dating/rules';
import { AppError, notFound } from '../errors.js';
import * as matches from '../models/matches.js';
import { spend } from './allowances.js';
import { orderedId } from './keys.js';
import { announceClosed, messageView } from './matches.js';
import { messagePage } from './pages.js';
import { onceOnly } from './repeats.js';
import { pushLater, tell, transact } from './work.js';

async function refusal(ctx, matchId, senderId) {
  const exists = await matches.find(ctx.db, matchId, senderId);
  return exists ? new AppError('match_closed', 'This conversation is closed.') : notFound();
}

async function store(ctx, senderId, { clientId, matchId, kind, text }) {
  // This also locks the sender's counter, so two copies of one message are judged in turn.
  await spend(ctx, 'messagesAMinute', senderId);
  const sentAt = ctx.clock.now();
  const farewell = kind === 'farewell';
  const draft = {
    id: orderedId(sentAt),
    matchId,
    senderId,
    clientId,
    kind,
    sentAt,
    text: farewell ? FAREWELL_TEXT : text,
  };
  const match = await matches.advance(
    ctx.db,
    draft,
    farewell
      ? { state: 'closed', closedBy: senderId, remindAt: null }
      : { state: 'active', closedBy: null, remindAt: sentAt + LIFETIMES.replyReminder },
  );
  if (!match) throw await refusal(ctx, matchId, senderId);
  const row = { ...draft, seq: match.lastSeq };
  await matches.insertMessage(ctx.db, row);

  const message = messageView(row);
  const recipientId = matches.otherIn(match, senderId);
  await tell(ctx, [recipientId, senderId], { type: FRAMES.messageNew, message });
  if (farewell) await announceClosed(ctx, { ...match, id: matchId });
  pushLater(ctx, recipientId, { kind: 'message', matchId }, match.pushWanted);
  return message;
}

export const postToMatch = (ctx, senderId, draft) =>
  onceOnly(
    () => transact(ctx, (ctx) => store(ctx, senderId, { kind: 'text', ...draft })),
    async () => {
      const earlier = await matches.findMessageByClientId(ctx.db, senderId, draft.clientId);
      return earlier && messageView(earlier);
    },
  );

export async function matchHistory(ctx, memberId, matchId, query) {
  if (!(await matches.find(ctx.db, matchId, memberId))) throw notFound();
  return messagePage(query, {
    seqOf: (id) => matches.seqOf(ctx.db, matchId, id),
    read: (window) => matches.messages(ctx.db, matchId, window),
    view: messageView,
  });
}
