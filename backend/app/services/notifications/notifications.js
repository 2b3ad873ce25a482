// Raising notifications, and seeing them. Each is a row written in the transaction that causes it.
import { FRAMES, MINUTE } from '@left-leaning-dating/rules';
import * as notifications from '../../models/notifications.js';
import { publish } from '../common/events.js';
import { logFailure } from '../common/failures.js';
import { orderedId } from '../common/ids.js';
import { isoTime, listOf } from '../common/pagination.js';

/** How long a notification stays unseen before it is mailed. */
export const MAIL_DELAY = 15 * MINUTE;

const MATCH_KINDS = ['match', 'message', 'reminder', 'unstarted'];
const MODE_KINDS = ['like', 'new_people'];

/** All that leaves the server by a push. A mode would say "dating". */
export const payloadOf = ({ kind, ref }) => ({
  kind,
  matchId: MATCH_KINDS.includes(kind) ? ref : null,
});

/** One of each push, where several notifications would make the same. */
export const distinctPushes = (rows) => [
  ...new Map(
    rows.map((row) => [`${row.userId} ${row.kind} ${payloadOf(row).matchId}`, row]),
  ).values(),
];

async function store(ctx, write, list) {
  if (!list.length) return;
  const now = ctx.clock.now();
  const rows = list.map(({ userId, kind, ref = '', seq = 0 }) => ({
    userId,
    kind,
    ref,
    seq,
    id: orderedId(now),
  }));
  await write(ctx.db, rows, { now, mailAt: now + MAIL_DELAY, pushAt: ctx.push ? now : null });
  if (ctx.push) ctx.db.afterCommit(ctx.channels.push.nudge);
}

/** The banner on an open socket leaves with the transaction, so it needs no lease. */
function bannerFor(ctx, item) {
  ctx.log.debug({ kind: item.kind }, 'push');
  return { to: [item.userId], frame: { type: FRAMES.push, payload: payloadOf(item) } };
}

/** Each of `list` is `{userId, kind, ref?, seq?}`, and no two are the same. Call it in the cause's transaction. */
export async function notify(ctx, ...list) {
  if (!list.length) return;
  await store(ctx, notifications.raise, list);
  const userIds = list.map(({ userId }) => userId);
  const wanting = new Set(await notifications.whoWants(ctx.db, userIds));
  const shown = distinctPushes(list.filter(({ userId }) => wanting.has(userId)));
  if (shown.length) await publish(ctx, ...shown.map((item) => bannerFor(ctx, item)));
}

/**
 * Each of `stored` is `{message, recipientId, wanted}`, where `wanted` is the recipient's switch.
 * Every message passes through, so this is one statement whose answer nobody waits for, and it gives
 * its banners to be published with the messages' own events.
 */
export async function notifyOfMessages(ctx, stored) {
  const list = stored.map(({ message, recipientId, wanted }) => ({
    userId: recipientId,
    kind: 'message',
    ref: message.matchId,
    seq: message.seq,
    wanted,
  }));
  await store(ctx, notifications.join, list);
  return list.filter(({ wanted }) => wanted).map((item) => bannerFor(ctx, item));
}

/** The member has opened what a kind is about: all of it, or the one `ref`. */
export const markSeen = (ctx, memberId, kind, ref) =>
  notifications.dropSeen(ctx.db, memberId, { kinds: [kind], ref });

/** The same, as part of a read, which must also work where nothing can be written. */
export const noteSeen = (ctx, ...what) => markSeen(ctx, ...what).catch(logFailure(ctx, 'seeing'));

/** The member has a conversation open, and has read it up to `seq`. */
export const markMatchSeen = (ctx, memberId, matchId, seq) =>
  notifications.dropSeen(ctx.db, memberId, { kinds: MATCH_KINDS, ref: matchId, seq });

export const markSeenByIds = (ctx, memberId, ids) => notifications.dropByIds(ctx.db, memberId, ids);

export const listUnseen = async (ctx, memberId, cursor) =>
  listOf(await notifications.unseenPage(ctx.db, memberId, cursor), (row) => ({
    id: row.id,
    ...payloadOf(row),
    ...(MODE_KINDS.includes(row.kind) && { mode: row.ref }),
    createdAt: isoTime(row.createdAt),
  }));
