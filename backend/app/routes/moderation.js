import {
  CASE_ACTIONS,
  CASE_KINDS,
  DECISION_REASONS,
  MOST_CASES_TOGETHER,
  PUBLIC_CONTEXTS,
  phrase,
} from '@left-leaning-dating/rules';
import { note } from '@left-leaning-dating/rules/schemas';
import { z } from 'zod';
import { languageOf, translatorFor } from '../languages.js';
import { readCase } from '../services/moderation/caseFile.js';
import { decide } from '../services/moderation/decisions.js';
import { decideTogether, readGroup } from '../services/moderation/groups.js';
import { decideOnTheSpot, gatherCopies } from '../services/moderation/onTheSpot.js';
import * as queue from '../services/moderation/queue.js';
import { reverse } from '../services/moderation/reversals.js';
import { decisionView } from '../services/moderation/views.js';
import { asAppError } from './errorHandler.js';
import { byId, clientId, id, oneOf, paged } from './inputs.js';
import { listOf, made } from './responses.js';
import * as shapes from './staffResponses.js';

const why = { reason: oneOf(DECISION_REASONS).optional(), note };

const seen = {
  contentIds: z.array(z.string()).optional(),
  reportIds: z.array(z.string()).optional(),
  reportCount: z.int().optional(),
};

const action = oneOf(CASE_ACTIONS);

const ruling = z.object({ action, ...why, ...seen, keepOpen: z.boolean().optional() });

const SOME_CASES = phrase('staffErrors.someCases', { most: MOST_CASES_TOGETHER });
const jointRuling = z.object({
  action,
  ...why,
  cases: z
    .array(z.object({ id, ...seen }))
    .min(1, SOME_CASES)
    .max(MOST_CASES_TOGETHER, SOME_CASES),
});

const post = z.object({ context: oneOf(PUBLIC_CONTEXTS), refId: id });

const spotRuling = post.extend({
  action: oneOf(['remove', 'suspend']),
  ...why,
  clientId: clientId.optional(),
});

const caseQuery = paged.extend({
  kind: oneOf(CASE_KINDS).optional(),
  grouped: z.stringbool().optional(),
});

export function moderationRoutes(route, ctx) {
  /** A route for moderators, whose handler also gets `reader`. */
  const staffRoute = (address, options, handle) =>
    route(address, { access: 'moderator', ...options }, (request) => {
      const { caller, params, query, body } = request;
      const language = languageOf(request);
      const reader = { id: caller.id, language, t: translatorFor(language) };
      return handle({ reader, params, query, body });
    });

  /** The same, where the handler gives a decision. */
  const decisionRoute = (address, options, handle) =>
    staffRoute(address, { gives: shapes.decision, ...options }, async (call) =>
      decisionView(call.reader.t, await handle(call)),
    );

  staffRoute(
    'GET /moderation/counts',
    { summary: 'Open cases by kind', gives: shapes.caseCounts },
    ({ reader }) => queue.countCases(ctx, reader),
  );

  staffRoute(
    'GET /moderation/cases',
    { summary: 'The queue', query: caseQuery, gives: listOf(shapes.caseSummary) },
    ({ reader, query }) => queue.listCases(ctx, reader, query),
  );

  staffRoute(
    'GET /moderation/cases/:id',
    { summary: 'A case with its evidence', params: byId, gives: shapes.caseDetail },
    ({ reader, params }) => readCase(ctx, reader, params.id),
  );

  staffRoute(
    'GET /moderation/cases/:id/group',
    {
      summary: 'The open cases with the same text or picture',
      cost: 'search',
      params: byId,
      gives: shapes.group,
    },
    ({ reader, params }) => readGroup(ctx, reader, params.id),
  );

  staffRoute(
    'PUT /moderation/cases/:id/viewing',
    {
      summary: 'Have a case open, and learn who else has',
      stores: { onePer: 'moderator' },
      params: byId,
      gives: shapes.viewers,
    },
    ({ reader, params }) => queue.startViewing(ctx, reader, params.id),
  );

  staffRoute(
    'DELETE /moderation/cases/:id/viewing',
    { summary: 'Leave a case', params: byId },
    ({ reader, params }) => queue.stopViewing(ctx, reader, params.id),
  );

  decisionRoute(
    'POST /moderation/cases/:id/decision',
    { summary: 'Decide a case', stores: { onePer: 'case or item' }, params: byId, body: ruling },
    ({ reader, params, body }) => decide(ctx, reader.id, params.id, body),
  );

  staffRoute(
    'POST /moderation/decisions',
    {
      summary: 'Decide several cases alike',
      cost: 'heavy',
      stores: { onePer: 'case' },
      body: jointRuling,
      gives: shapes.outcomes,
    },
    async ({ reader, body }) => ({
      items: (await decideTogether(ctx, reader.id, body)).map(({ id, decision, error }) => ({
        id,
        decision: decision && decisionView(reader.t, decision),
        error: error && asAppError(error, ctx.log).inLanguage(reader.language),
      })),
    }),
  );

  decisionRoute(
    'POST /moderation/posts/decision',
    {
      summary: 'Remove a room message or an idea, or suspend its author',
      stores: { onePer: 'post' },
      body: spotRuling,
    },
    ({ reader, body }) => decideOnTheSpot(ctx, reader.id, body),
  );

  staffRoute(
    'POST /moderation/posts/copies',
    {
      summary: 'Open a case about everyone who posted this text',
      cost: 'heavy',
      stores: { onePer: 'post' },
      body: post,
      gives: made,
    },
    ({ reader, body }) => gatherCopies(ctx, reader.id, body),
  );

  staffRoute(
    'GET /moderation/decisions',
    { summary: 'The log', query: paged, gives: listOf(shapes.decision) },
    ({ reader, query }) => queue.listDecisions(ctx, reader, query.cursor),
  );

  decisionRoute(
    'POST /moderation/decisions/:id/reversal',
    {
      summary: 'Reverse a decision',
      stores: { onePer: 'decision' },
      params: byId,
      body: z.object({ note }),
    },
    ({ reader, params, body }) => reverse(ctx, reader.id, params.id, body.note),
  );
}
