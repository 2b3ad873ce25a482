import { DELETED_NAME, FRAMES } from '@left-leaning-dating/rules';
import { AppError, notFound } from '../../errors.js';
import * as rooms from '../../models/rooms.js';
import { spend } from '../common/rateLimits.js';
import { orderedId } from '../common/ids.js';
import { asActiveMember, requireProfile } from '../members/members.js';
import { isoTime, messagePage } from '../common/pagination.js';
import { alreadyStored, onceOnly } from '../common/idempotency.js';
import { publish } from '../common/events.js';
import { transact } from '../common/transactions.js';

const roomMessageView = (row) => ({
  id: row.id,
  roomId: row.roomId,
  seq: row.seq,
  senderId: row.senderId,
  senderName: row.senderName ?? DELETED_NAME,
  clientId: row.clientId,
  text: row.text,
  sentAt: isoTime(row.sentAt),
});

export const listRooms = async (ctx, memberId) => ({
  items: (await rooms.listFor(ctx.db, memberId)).map((room) => ({
    ...room,
    joined: Boolean(room.joined),
  })),
  next: null,
});

async function requireRoom(ctx, memberId, roomId) {
  const room = (await rooms.listFor(ctx.db, memberId)).find(({ id }) => id === roomId);
  if (!room) throw notFound();
  return room;
}

const notJoined = () => new AppError('forbidden', 'Join this room first.');

async function saveMembership(ctx, userId, roomId, on) {
  await rooms.setMembership(ctx.db, userId, roomId, on);
  await publish(ctx, {
    membership: { userId, roomId, on },
    to: [userId],
    frame: { type: FRAMES.stale, topics: ['rooms'] },
  });
}

export const setMembership = (ctx, memberId, roomId, on) =>
  asActiveMember(ctx, memberId, async (ctx) => {
    await requireRoom(ctx, memberId, roomId);
    if (on) await requireProfile(ctx, memberId);
    await saveMembership(ctx, memberId, roomId, on);
  });

/** Gives the rooms that were left. */
export async function leaveAllRooms(ctx, memberId) {
  const roomIds = await rooms.joinedIds(ctx.db, memberId);
  for (const roomId of roomIds) await saveMembership(ctx, memberId, roomId, false);
  return roomIds;
}

/** Has everyone in the room read its history again. */
export const refreshRoom = (ctx, room) =>
  publish(ctx, { room, frame: { type: FRAMES.stale, topics: ['messages'], roomId: room } });

async function store(ctx, senderId, { clientId, roomId, text }) {
  await spend(ctx, 'messagesAMinute', senderId);
  const room = await rooms.advance(ctx.db, roomId, senderId);
  if (!room) {
    await requireRoom(ctx, senderId, roomId);
    throw notJoined();
  }
  const sentAt = ctx.clock.now();
  const row = {
    id: orderedId(sentAt),
    roomId,
    seq: room.lastSeq,
    senderId,
    clientId,
    text,
    sentAt,
  };
  if (!(await rooms.insertMessage(ctx.db, row))) throw alreadyStored();
  const message = roomMessageView({ ...row, senderName: room.senderName });
  await publish(ctx, {
    room: roomId,
    from: senderId,
    frame: { type: FRAMES.roomMessage, message },
  });
  return message;
}

export const postToRoom = (ctx, senderId, draft) =>
  onceOnly(
    () => transact(ctx, (ctx) => store(ctx, senderId, draft)),
    async () => {
      const earlier = await rooms.findMessageByClientId(ctx.db, senderId, draft.clientId);
      return earlier && roomMessageView(earlier);
    },
  );

export async function roomHistory(ctx, memberId, roomId, query) {
  if (!(await requireRoom(ctx, memberId, roomId)).joined) throw notJoined();
  return messagePage(query, {
    seqOf: (id) => rooms.seqOf(ctx.db, roomId, id),
    read: (window) => rooms.messages(ctx.db, roomId, memberId, window),
    view: roomMessageView,
  });
}
