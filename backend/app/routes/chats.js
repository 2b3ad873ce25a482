import { z } from 'zod';
import { listMatches, markRead, matchFor } from '../services/chats/matches.js';
import { matchHistory } from '../services/chats/messages.js';
import { listRooms, roomHistory } from '../services/chats/rooms.js';
import { byId, messageWindow, paged } from './inputs.js';
import * as shapes from './responses.js';

export function chatRoutes(route, ctx) {
  route(
    'GET /matches',
    { summary: 'Conversations', query: paged, gives: shapes.listOf(shapes.match) },
    ({ caller, query }) => listMatches(ctx, caller.id, query.cursor),
  );

  route(
    'GET /matches/:id',
    { summary: 'One match', params: byId, gives: shapes.match },
    ({ caller, params }) => matchFor(ctx, caller.id, params.id),
  );

  route(
    'GET /matches/:id/messages',
    {
      summary: "A match's messages",
      params: byId,
      query: messageWindow,
      gives: shapes.listOf(shapes.message),
    },
    ({ caller, params, query }) => matchHistory(ctx, caller.id, params.id, query),
  );

  route(
    'POST /matches/:id/read',
    {
      summary: 'Mark a match seen, and read up to a message',
      params: byId,
      body: z.object({ seq: z.int32().min(0) }),
    },
    ({ caller, params, body }) => markRead(ctx, caller.id, params.id, body.seq),
  );

  route('GET /rooms', { summary: 'The rooms', gives: shapes.listOf(shapes.room) }, ({ caller }) =>
    listRooms(ctx, caller.id),
  );

  route(
    'GET /rooms/:id/messages',
    {
      summary: "A room's messages",
      params: byId,
      query: messageWindow,
      gives: shapes.listOf(shapes.roomMessage),
    },
    ({ caller, params, query }) => roomHistory(ctx, caller.id, params.id, query),
  );
}
