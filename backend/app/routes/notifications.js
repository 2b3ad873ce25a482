import { LIMITS, MODES, NOTIFICATION_KINDS } from '@left-leaning-dating/rules';
import { z } from 'zod';
import { languageOf } from '../languages.js';
import { mailPreview } from '../services/notifications/mailText.js';
import { listUnseen, markSeenByIds } from '../services/notifications/notifications.js';
import { id, paged } from './inputs.js';
import { listOf } from './responses.js';

const notification = z.object({
  id: z.string(),
  kind: z.enum(NOTIFICATION_KINDS),
  matchId: z.string().nullable(),
  mode: z.enum(MODES).optional(),
  createdAt: z.string(),
});

const mail = z.object({ from: z.string(), subject: z.string(), text: z.string() });

export function notificationRoutes(route, ctx) {
  route(
    'GET /notifications',
    {
      summary: 'What the member has not seen, newest first. Asking is not a visit',
      access: 'background',
      query: paged,
      gives: listOf(notification),
    },
    ({ caller, query }) => listUnseen(ctx, caller.id, query.cursor),
  );

  route(
    'POST /notifications/seen',
    {
      summary: 'Say that the member has opened what these are about',
      access: 'anyMember',
      body: z.object({ ids: z.array(id).max(LIMITS.page) }),
    },
    ({ caller, body }) => markSeenByIds(ctx, caller.id, body.ids),
  );

  route(
    'GET /notifications/mail',
    { summary: 'What a notification mail looks like', gives: mail },
    (request) => mailPreview(ctx, languageOf(request)),
  );
}
