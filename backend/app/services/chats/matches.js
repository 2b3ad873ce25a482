import { FRAMES, LIFETIMES } from '@left-leaning-dating/rules';
import { AppError, notFound } from '../../errors.js';
import { translatorFor } from '../../languages.js';
import * as matches from '../../models/matches.js';
import { personView } from '../members/cards.js';
import { isoTime, listOf } from '../common/pagination.js';
import { markStale, publish, sendFrame } from '../common/events.js';
import { markMatchSeen, notify } from '../notifications/notifications.js';
import { UNSTARTED_WAIT } from '../notifications/scheduled.js';

// A farewell is stored as its kind alone. Its text is for clients that do not word it themselves.
const textOf = ({ kind, text }, language) =>
  kind === 'farewell' ? translatorFor(language)('chats.farewell.text') : text;

export const messageView = (row, language) => ({
  id: row.id,
  matchId: row.matchId,
  seq: row.seq,
  senderId: row.senderId,
  clientId: row.clientId,
  kind: row.kind,
  text: row.removed ? '' : textOf(row, language),
  removed: Boolean(row.removed),
  sentAt: isoTime(row.sentAt),
});

// To the other person a closed match looks the same however it closed, so a block cannot be told
// from any other ending. The blocker is spared the preview and the dot.
function matchView(ctx, row, language) {
  const theirsIsLast = row.senderId === row.personId;
  const readSeq = row.readSeq ?? 0;
  return {
    id: row.id,
    mode: row.mode,
    state: row.state,
    createdAt: isoTime(row.createdAt),
    person: personView(ctx, row.state === 'closed' ? { ...row, photoId: null } : row),
    lastMessage: row.messageId && {
      ...messageView({ ...row, id: row.messageId, matchId: row.id, seq: row.lastSeq }, language),
      ...(row.blocked && theirsIsLast && { text: '' }),
    },
    ...(row.blocked && { blocked: true }),
    seen: row.readSeq !== null,
    readSeq,
    receivedSeq: row.receivedSeq,
    unread: row.receivedSeq > readSeq && !row.blocked,
    waitingForReply:
      row.state === 'active' &&
      theirsIsLast &&
      ctx.clock.now() - row.sentAt >= LIFETIMES.replyReminder,
  };
}

export async function matchFor(ctx, memberId, id, language) {
  const row = await matches.detailFor(ctx.db, memberId, id);
  if (!row) throw notFound();
  return matchView(ctx, row, language);
}

export const listMatches = async (ctx, memberId, query, language) =>
  listOf(await matches.pageFor(ctx.db, memberId, query), (row) => matchView(ctx, row, language));

/** Gives the match as the member whose like completed it sees it. */
export async function formMatch(ctx, { id, mode, memberId, personId }) {
  await matches.insert(ctx.db, {
    id,
    mode,
    pair: [memberId, personId],
    createdAt: ctx.clock.now(),
    remindAt: ctx.clock.now() + UNSTARTED_WAIT,
  });
  const announce = async (userId) => {
    const match = await matchFor(ctx, userId, id);
    await sendFrame(ctx, [userId], { type: FRAMES.matchNew, match });
    await notify(ctx, { userId, kind: 'match', ref: id });
    return match;
  };
  await announce(personId);
  return announce(memberId);
}

/** The event that tells a pair of their match's end. */
export const closing = (to, matchId) => ({ to, frame: { type: FRAMES.matchClosed, matchId } });

/** Closes all of the member's open matches, or those with one person. */
export async function closeMatches(ctx, memberId, personId) {
  for (const match of await matches.close(ctx.db, { memberId, personId, now: ctx.clock.now() })) {
    await publish(ctx, closing(matches.pairOf(match), match.id));
  }
}

/** `read` is all that has changed, so a device that knows the field need not ask for the list again. */
export async function markRead(ctx, memberId, matchId, seq) {
  const mark = await matches.markRead(ctx.db, matchId, memberId, seq);
  if (!mark) throw notFound();
  await markMatchSeen(ctx, memberId, matchId, seq);
  const read = { matchId, seq: mark.readSeq };
  await sendFrame(ctx, [memberId], { type: FRAMES.stale, topics: ['matches'], read });
}

export async function removeMatch(ctx, memberId, id) {
  if (await matches.unlist(ctx.db, memberId, id)) {
    await markMatchSeen(ctx, memberId, id);
    return markStale(ctx, [memberId], 'matches');
  }
  if (!(await matches.find(ctx.db, id, memberId))) throw notFound();
  throw new AppError('match_open', 'chats.errors.stillOpen');
}
