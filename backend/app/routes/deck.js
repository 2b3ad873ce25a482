import { z } from 'zod';
import { openCard } from '../services/members/cards.js';
import { deal } from '../services/deck/deck.js';
import { listLikes, listSent, swipe, undoPass, withdrawLike } from '../services/deck/swipes.js';
import { byId, byMode, clientId, id, mode, pagedByMode } from './inputs.js';
import * as shapes from './responses.js';

const decision = z.object({
  clientId,
  toId: id,
  mode,
  action: z.enum(['like', 'pass'], 'swipes.errors.action'),
});

const undone = shapes.done.extend({ outsideFilters: z.boolean() });

export function deckRoutes(route, ctx) {
  route(
    'GET /deck',
    {
      summary: 'Deal a card and count it',
      cost: 'search',
      stores: { onePer: 'card dealt' },
      query: byMode,
      gives: shapes.deck,
    },
    ({ caller, query }) => deal(ctx, caller.id, query.mode),
  );

  route(
    'POST /swipes',
    {
      summary: 'Like or pass',
      stores: { onePer: 'decision on a card' },
      body: decision,
      gives: shapes.swipe,
    },
    ({ caller, body }) => swipe(ctx, caller.id, body),
  );

  route(
    'POST /swipes/:id/undo',
    { summary: 'Undo a pass', stores: { onePer: 'pass' }, params: byId, gives: undone },
    ({ caller, params }) => undoPass(ctx, caller.id, params.id),
  );

  route(
    'GET /passes',
    {
      summary: 'Passed people, newest first',
      query: pagedByMode,
      gives: shapes.listOf(shapes.pass),
    },
    ({ caller, query }) => listSent(ctx, caller.id, 'pass', query),
  );

  route(
    'GET /likes/sent',
    {
      summary: 'Likes that have made no match, newest first',
      query: pagedByMode,
      gives: shapes.listOf(shapes.pass),
    },
    ({ caller, query }) => listSent(ctx, caller.id, 'like', query),
  );

  route(
    'POST /swipes/:id/withdraw',
    { summary: 'Turn an unmatched like into a pass', params: byId },
    ({ caller, params }) => withdrawLike(ctx, caller.id, params.id),
  );

  route(
    'GET /likes',
    {
      summary: 'People who like the member',
      query: pagedByMode.extend({ peek: z.stringbool().optional() }),
      gives: shapes.listOf(shapes.person),
    },
    ({ caller, query }) => listLikes(ctx, caller.id, query),
  );

  route(
    'GET /people/:id',
    {
      summary: 'The card of someone dealt, liking or matched',
      params: byId,
      query: byMode,
      gives: shapes.card,
    },
    ({ caller, params, query }) => openCard(ctx, caller.id, params.id, query.mode),
  );
}
