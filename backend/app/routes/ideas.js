import { IDEA_STATUSES } from '@left-leaning-dating/rules';
import { ideaForm } from '@left-leaning-dating/rules/schemas';
import { z } from 'zod';
import { listIdeas, setIdeaStatus, setVote, submitIdea } from '../services/ideas/ideas.js';
import { byId, paged } from './inputs.js';
import * as shapes from './responses.js';

const marking = z.object({
  status: z.enum(IDEA_STATUSES, 'The status is open, planned, built or hidden.'),
});

export function ideaRoutes(route, ctx) {
  const gives = shapes.idea;

  route(
    'GET /ideas',
    { summary: 'Ideas, most voted first', query: paged, gives: shapes.listOf(gives) },
    ({ caller, query }) => listIdeas(ctx, caller, query.cursor),
  );

  route('POST /ideas', { summary: 'Submit an idea', body: ideaForm, gives }, ({ caller, body }) =>
    submitIdea(ctx, caller, body),
  );

  route(
    'PUT /ideas/:id/vote',
    { summary: 'Vote for an idea', params: byId, gives },
    ({ caller, params }) => setVote(ctx, caller, params.id, true),
  );

  route(
    'DELETE /ideas/:id/vote',
    { summary: 'Take a vote back', params: byId, gives },
    ({ caller, params }) => setVote(ctx, caller, params.id, false),
  );

  route(
    'PATCH /ideas/:id',
    { summary: 'Mark or hide an idea', access: 'moderator', params: byId, body: marking, gives },
    ({ caller, params, body }) => setIdeaStatus(ctx, caller, params.id, body.status),
  );
}
