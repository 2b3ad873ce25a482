import { FRAMES, LIFETIMES } from '@left-leaning-dating/rules';
import { notFound } from '../../errors.js';
import * as matches from '../../models/matches.js';
import { personView } from '../members/cards.js';
import { isoTime, listOf } from '../common/pagination.js';
import { logFailure } from '../common/failures.js';
import { markStale, sendFrame } from '../common/events.js';
import { pushLater, sendPush } from '../notifications/pushes.js';

export const messageView = (row) => ({
  id: row.id,
  matchId: row.matchId,
  seq: row.seq,
  senderId: row.senderId,
  clientId: row.clientId,
  kind: row.kind,
  text: row.removed ? '' : row.text,
  removed: Boolean(row.removed),
  sentAt: isoTime(row.sentAt),
});

// A closed match looks the same however it closed, so a block cannot be told from any other ending.
function matchView(ctx, row) {
  const theirsIsLast = row.senderId === row.personId;
  return {
    id: row.id,
    mode: row.mode,
    state: row.state,
    createdAt: isoTime(row.createdAt),
    person: personView(ctx, row.state === 'closed' ? { ...row, photoId: null } : row),
    lastMessage:
      row.messageId &&
      messageView({ ...row, id: row.messageId, matchId: row.id, seq: row.lastSeq }),
    seen: row.ownRead !== null,
    unread: row.lastSeq > (row.ownRead ?? 0),
    waitingForReply:
      row.state === 'active' &&
      theirsIsLast &&
      ctx.clock.now() - row.sentAt >= LIFETIMES.replyReminder,
  };
}

export async function matchFor(ctx, memberId, id) {
  const row = await matches.detailFor(ctx.db, memberId, id);
  if (!row) throw notFound();
  return matchView(ctx, row);
}

export const listMatches = async (ctx, memberId, cursor) =>
  listOf(await matches.pageFor(ctx.db, memberId, cursor), (row) => matchView(ctx, row));

/** Gives the match as the member whose like completed it sees it. */
export async function formMatch(ctx, { id, mode, memberId, personId }) {
  await matches.insert(ctx.db, {
    id,
    mode,
    pair: [memberId, personId],
    createdAt: ctx.clock.now(),
  });
  const announce = async (userId) => {
    const match = await matchFor(ctx, userId, id);
    await sendFrame(ctx, [userId], { type: FRAMES.matchNew, match });
    pushLater(ctx, userId, { kind: 'match', matchId: id });
    return match;
  };
  await announce(personId);
  return announce(memberId);
}

export const announceClosed = (ctx, match) =>
  sendFrame(ctx, matches.pairOf(match), { type: FRAMES.matchClosed, matchId: match.id });

/** Closes all of the member's open matches, or those with one person. */
export async function closeMatches(ctx, memberId, personId) {
  for (const match of await matches.close(ctx.db, { memberId, personId, now: ctx.clock.now() })) {
    await announceClosed(ctx, match);
  }
}

export async function markRead(ctx, memberId, id, seq) {
  if (!(await matches.markRead(ctx.db, id, memberId, seq))) throw notFound();
  await markStale(ctx, [memberId], 'matches');
}

export async function sendReminders(ctx) {
  for (;;) {
    const due = await matches.claimReminders(ctx.db, ctx.clock.now());
    if (!due.length) return;
    const remind = async (match) => {
      const userId = matches.otherIn(match, match.senderId);
      await markStale(ctx, [userId], 'matches');
      await sendPush(ctx, userId, { kind: 'reminder', matchId: match.id });
    };
    await Promise.all(due.map((match) => remind(match).catch(logFailure(ctx, 'reminder'))));
  }
}
