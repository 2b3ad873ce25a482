import { DELETED_NAME, FRAMES, LIMITS } from '@left-leaning-dating/rules';
import { AppError, notFound } from '../../errors.js';
import { translatorFor } from '../../languages.js';
import * as rooms from '../../models/rooms.js';
import { spend } from '../common/rateLimits.js';
import { keyedHash } from '../common/hashes.js';
import { lookOf } from '../common/lookAlikes.js';
import { inSlices } from '../common/slices.js';
import { orderedId } from '../common/ids.js';
import { asActiveMember, requireProfile } from '../members/members.js';
import { isoTime, messagePage } from '../common/pagination.js';
import { alreadyStored, onceOnly } from '../common/idempotency.js';
import { publish } from '../common/events.js';
import { transact } from '../common/transactions.js';
import { admitPost, inForce, isClosedTo, requireOpenTo } from './roomRules.js';

// No two of these look alike, and without vowels they spell no insult.
const TAG_SIGNS = 'CDFHJMNPRTWX234679';

/** Tells apart two people with one name. It cannot be chosen, and is another in every room. */
function tagOf(ctx, { roomId, senderId }) {
  const bytes = Buffer.from(keyedHash(ctx, 'room tag', roomId, senderId), 'base64url');
  return Array.from(bytes.subarray(0, 4), (byte) => TAG_SIGNS[byte % TAG_SIGNS.length]).join('');
}

const roomMessageView = (ctx, row) => ({
  id: row.id,
  roomId: row.roomId,
  seq: row.seq,
  senderId: row.senderId,
  senderName: row.senderName ?? DELETED_NAME,
  senderTag: tagOf(ctx, row),
  // Equal for names that look alike. A tag typed into a name does not make it another name.
  senderNameKey: lookOf((row.senderName ?? DELETED_NAME).normalize('NFKC').split('#')[0]),
  clientId: row.clientId,
  text: row.text,
  sentAt: isoTime(row.sentAt),
});

function roomView(ctx, room, t) {
  const { id, builtIn } = room;
  const timeIfInForce = (until) => (inForce(ctx, until) ? isoTime(until) : null);
  return {
    id,
    theme: builtIn ? t(`rooms.builtIn.${id}.theme`) : room.theme,
    description: builtIn ? t(`rooms.builtIn.${id}.description`) : room.description,
    memberCount: room.memberCount,
    joined: Boolean(room.joined),
    slowUntil: timeIfInForce(room.slowUntil),
    closedToNewUntil: timeIfInForce(room.closedToNewUntil),
    closedToYou: isClosedTo(ctx, room),
  };
}

export const listRooms = async (ctx, memberId, language) => ({
  items: (await rooms.listFor(ctx.db, memberId)).map((room) =>
    roomView(ctx, room, translatorFor(language)),
  ),
  next: null,
});

async function requireRoom(ctx, memberId, roomId) {
  const room = (await rooms.listFor(ctx.db, memberId)).find(({ id }) => id === roomId);
  if (!room) throw notFound();
  return room;
}

const notJoined = () => new AppError('forbidden', 'rooms.joinFirst');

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
    const room = await requireRoom(ctx, memberId, roomId);
    if (on && !room.joined) {
      await requireProfile(ctx, memberId);
      requireOpenTo(ctx, room);
    }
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
  await admitPost(ctx, senderId, room, text);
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
  const message = roomMessageView(ctx, { ...row, senderName: room.senderName });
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
      return earlier && roomMessageView(ctx, earlier);
    },
  );

/** A reader who has blocked a flooder steps over the flood a slice at a time, and pays for each. */
async function readShown(ctx, memberId, roomId, window) {
  const side = window.afterSeq === undefined ? 'beforeSeq' : 'afterSeq';
  const rows = [];
  await inSlices(async (size) => {
    const edge = await rooms.seqPast(ctx.db, roomId, window, size);
    rows.push(...(await rooms.messages(ctx.db, roomId, memberId, window, edge)));
    if (!edge || rows.length > LIMITS.page) return 0;
    window = { [side]: edge };
    ctx.budget.charge(memberId, 'read');
    return size;
  });
  return rows;
}

export async function roomHistory(ctx, memberId, roomId, query) {
  if (!(await requireRoom(ctx, memberId, roomId)).joined) throw notJoined();
  return messagePage(query, {
    seqOf: (id) => rooms.seqOf(ctx.db, roomId, id),
    read: (window) => readShown(ctx, memberId, roomId, window),
    view: (row) => roomMessageView(ctx, row),
  });
}
