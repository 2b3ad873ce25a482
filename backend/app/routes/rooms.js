import { ROOM_RULES, phrase } from '@left-leaning-dating/rules';
import { z } from 'zod';
import { languageOf } from '../languages.js';
import { restrictRoom } from '../services/chats/roomRules.js';
import { listRooms, roomHistory } from '../services/chats/rooms.js';
import { byId, messageWindow } from './inputs.js';
import * as shapes from './responses.js';

const BAD_HOURS = phrase('rooms.badHours', { most: ROOM_RULES.longestHours });
const hours = z.number(BAD_HOURS).min(0, BAD_HOURS).max(ROOM_RULES.longestHours, BAD_HOURS);

const restrictions = z
  .object({ slowHours: hours, closedToNewHours: hours })
  .partial()
  .refine((given) => Object.keys(given).length, { path: ['slowHours'], error: 'rooms.nameOne' });

export function roomRoutes(route, ctx) {
  route('GET /rooms', { summary: 'The rooms', gives: shapes.listOf(shapes.room) }, (request) =>
    listRooms(ctx, request.caller.id, languageOf(request)),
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

  route(
    'PATCH /rooms/:id',
    {
      summary: 'Slow a room, or close it to new accounts, for some hours',
      access: 'moderator',
      params: byId,
      body: restrictions,
    },
    ({ params, body }) => restrictRoom(ctx, params.id, body),
  );
}
