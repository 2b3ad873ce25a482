import { IDEA_STATUSES } from '@left-leaning-dating/rules';
import { ideaForm } from '@left-leaning-dating/rules/schemas';
import { z } from 'zod';
import { listIdeas, setVote, submitIdea } from '../services/ideas/ideas.js';
import { markIdea } from '../services/moderation/onTheSpot.js';
import { byId, clientId, oneOf, paged } from './inputs.js';
import { listOf } from './responses.js';

const submission = z.object({ ...ideaForm.shape, clientId: clientId.optional() });

const marking = z.object({ status: oneOf(IDEA_STATUSES) });

const gives = z.object({
  id: z.string(),
  title: z.string(),
  text: z.string(),
  votes: z.number(),
  voted: z.boolean(),
  own: z.boolean(),
  status: z.enum(IDEA_STATUSES),
  author: z.object({ id: z.string(), displayName: z.string().nullable() }).optional(),
});

export function ideaRoutes(route, ctx) {
  route(
    'GET /ideas',
    { summary: 'Ideas, most voted first and built ones last', query: paged, gives: listOf(gives) },
    ({ caller, query }) => listIdeas(ctx, caller, query.cursor),
  );

  route(
    'POST /ideas',
    { summary: 'Submit an idea', stores: { cap: 'ideas' }, body: submission, gives },
    ({ caller, body }) => submitIdea(ctx, caller, body),
  );

  route(
    'PUT /ideas/:id/vote',
    { summary: 'Vote for an idea', stores: { cap: 'votes' }, params: byId, gives },
    ({ caller, params }) => setVote(ctx, caller, params.id, true),
  );

  route(
    'DELETE /ideas/:id/vote',
    { summary: 'Take a vote back', params: byId, gives },
    ({ caller, params }) => setVote(ctx, caller, params.id, false),
  );

  route(
    'PATCH /ideas/:id',
    {
      summary: 'Mark or hide an idea',
      access: 'moderator',
      stores: { onePer: 'change of status' },
      params: byId,
      body: marking,
      gives,
    },
    ({ caller, params, body }) => markIdea(ctx, caller, params.id, body.status),
  );
}
