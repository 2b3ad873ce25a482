import { z } from 'zod';
import { languageOf } from '../languages.js';
import { listMatches, markRead, matchFor, removeMatch } from '../services/chats/matches.js';
import { matchHistory } from '../services/chats/messages.js';
import { byId, messageWindow, paged } from './inputs.js';
import * as shapes from './responses.js';

export function chatRoutes(route, ctx) {
  route(
    'GET /matches',
    {
      summary: 'Conversations, or only the unread ones',
      query: paged.extend({ unread: z.stringbool({ error: 'chats.errors.unread' }).optional() }),
      gives: shapes.listOf(shapes.match),
    },
    (request) => listMatches(ctx, request.caller.id, request.query, languageOf(request)),
  );

  route(
    'GET /matches/:id',
    { summary: 'One match', params: byId, gives: shapes.match },
    (request) => matchFor(ctx, request.caller.id, request.params.id, languageOf(request)),
  );

  route(
    'DELETE /matches/:id',
    { summary: "Take a closed conversation off the member's list", params: byId },
    ({ caller, params }) => removeMatch(ctx, caller.id, params.id),
  );

  route(
    'GET /matches/:id/messages',
    {
      summary: "A match's messages",
      params: byId,
      query: messageWindow,
      gives: shapes.listOf(shapes.message),
    },
    (request) =>
      matchHistory(ctx, request.caller.id, request.params.id, request.query, languageOf(request)),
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
}
