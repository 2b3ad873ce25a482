// The frames that a signed-in socket may send: each one's schema, its one service call,
// and its `cost` and `stores`, as for a route.
import { FRAMES, ROOM_RULES } from '@left-leaning-dating/rules';
import { messageText } from '@left-leaning-dating/rules/schemas';
import { z } from 'zod';
import { postToMatch } from '../services/chats/messages.js';
import { postToRoom, setMembership } from '../services/chats/rooms.js';
import { clientId, id } from './inputs.js';

const rule = (field, error, holds) => z.refine(holds, { path: [field], error });

const draft = z
  .object({
    clientId,
    matchId: id.nullish(),
    roomId: id.nullish(),
    kind: z.enum(['text', 'farewell'], 'frames.badKind').default('text'),
    text: z.optional(messageText),
  })
  .check(
    rule('matchId', 'frames.needsPlace', ({ matchId, roomId }) => !matchId !== !roomId),
    rule('kind', 'frames.farewellToRoom', ({ kind, roomId }) => kind === 'text' || !roomId),
    rule('text', 'frames.needsText', ({ kind, text }) => kind === 'farewell' || text !== undefined),
  );

const membership = (on) => ({
  cost: 'write',
  stores: { onePer: 'room' },
  schema: z.object({ clientId, roomId: id }),
  async handle(ctx, memberId, { clientId, roomId }) {
    await setMembership(ctx, memberId, roomId, on);
    return { type: FRAMES.ack, clientId };
  },
});

export const MEMBER_FRAMES = {
  [FRAMES.ping]: { cost: 'read', schema: z.object({}), handle: () => ({ type: FRAMES.pong }) },
  [FRAMES.roomJoin]: membership(true),
  [FRAMES.roomLeave]: membership(false),
  [FRAMES.roomWatch]: {
    cost: 'read',
    schema: z.object({ clientId, roomIds: z.array(id).max(ROOM_RULES.watched) }),
    handle(ctx, memberId, { clientId, roomIds }, link) {
      link.watching = roomIds;
      return { type: FRAMES.ack, clientId };
    },
  },
  [FRAMES.messageSend]: {
    cost: 'write',
    stores: { cap: 'messagesAMinute' },
    schema: z.compile(draft, { strict: true }),
    handle: async (ctx, memberId, frame) => ({
      type: FRAMES.ack,
      clientId: frame.clientId,
      message: await (frame.roomId ? postToRoom : postToMatch)(ctx, memberId, frame),
    }),
  },
};
