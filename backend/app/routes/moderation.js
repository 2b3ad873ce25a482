import { CASE_ACTIONS, CASE_KINDS } from '@left-leaning-dating/rules';
import { note } from '@left-leaning-dating/rules/schemas';
import { z } from 'zod';
import { decide, reverse } from '../services/moderation/decisions.js';
import { countCases, listCases, listDecisions, readCase } from '../services/moderation/queue.js';
import { byId, paged } from './inputs.js';
import * as shapes from './responses.js';

const ruling = z.object({
  action: z.enum(CASE_ACTIONS, 'The action is dismiss, remove or suspend.'),
  note,
  contentIds: z.array(z.string()).optional(),
});

const caseQuery = paged.extend({
  kind: z.enum(CASE_KINDS, 'The kind is report, photo or appeal.').optional(),
});

export function moderationRoutes(route, ctx) {
  const access = 'moderator';

  route(
    'GET /moderation/counts',
    { summary: 'Open cases by kind', access, gives: shapes.caseCounts },
    ({ caller }) => countCases(ctx, caller.id),
  );

  route(
    'GET /moderation/cases',
    { summary: 'The queue', access, query: caseQuery, gives: shapes.listOf(shapes.caseSummary) },
    ({ caller, query }) => listCases(ctx, caller.id, query),
  );

  route(
    'GET /moderation/cases/:id',
    { summary: 'A case with its evidence', access, params: byId, gives: shapes.caseDetail },
    ({ caller, params }) => readCase(ctx, caller.id, params.id),
  );

  route(
    'POST /moderation/cases/:id/decision',
    { summary: 'Decide a case', access, params: byId, body: ruling, gives: shapes.decision },
    ({ caller, params, body }) => decide(ctx, caller.id, params.id, body),
  );

  route(
    'GET /moderation/decisions',
    { summary: 'The log', access, query: paged, gives: shapes.listOf(shapes.decision) },
    ({ caller, query }) => listDecisions(ctx, caller.id, query.cursor),
  );

  route(
    'POST /moderation/decisions/:id/reversal',
    {
      summary: 'Reverse a decision',
      access,
      params: byId,
      body: z.object({ note }),
      gives: shapes.decision,
    },
    ({ caller, params, body }) => reverse(ctx, caller.id, params.id, body.note),
  );
}
