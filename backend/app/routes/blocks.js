import { LIMITS, phrase } from '@left-leaning-dating/rules';
import { hiddenFromForm } from '@left-leaning-dating/rules/schemas';
import { z } from 'zod';
import { languageOf } from '../languages.js';
import { block, listBlocks, unblock } from '../services/safety/blocks.js';
import { hideFrom, listHiddenFrom, stopHiding } from '../services/safety/hiddenFrom.js';
import { byId, id, paged } from './inputs.js';
import * as shapes from './responses.js';

const byUser = z.object({ userId: id });

const blocked = shapes.person.extend({ blockedAt: z.string().optional() });

const hiddenFrom = z.object({ id: z.string(), label: z.string() });

const NEEDS_PEOPLE = phrase('hideFrom.needsPeople', { most: LIMITS.hiddenFrom });
const people = z
  .array(hiddenFromForm, NEEDS_PEOPLE)
  .min(1, NEEDS_PEOPLE)
  .max(LIMITS.hiddenFrom, NEEDS_PEOPLE);

export function blockRoutes(route, ctx) {
  route(
    'POST /blocks',
    { summary: 'Block someone', stores: { cap: 'blocks' }, body: byUser },
    ({ caller, body }) => block(ctx, caller.id, body.userId),
  );

  route(
    'GET /blocks',
    { summary: 'Blocked people', query: paged, gives: shapes.listOf(blocked) },
    (request) => listBlocks(ctx, request.caller.id, request.query.cursor, languageOf(request)),
  );

  route(
    'DELETE /blocks/:userId',
    { summary: 'Unblock someone', params: byUser },
    ({ caller, params }) => unblock(ctx, caller.id, params.userId),
  );

  const stores = { cap: 'hiddenFrom' };

  route(
    'POST /hidden-from',
    { summary: 'Hide from an email', stores, body: hiddenFromForm, gives: hiddenFrom },
    async ({ caller, body }) => (await hideFrom(ctx, caller.id, [body]))[0],
  );

  route(
    'POST /hidden-from/list',
    {
      summary: 'Hide from several emails, all or none',
      cost: 'heavy',
      stores,
      body: z.object({ people }),
      gives: shapes.listOf(hiddenFrom),
    },
    async ({ caller, body }) => ({
      items: await hideFrom(ctx, caller.id, body.people),
      next: null,
    }),
  );

  route(
    'GET /hidden-from',
    { summary: 'Whom the member hides from', gives: shapes.listOf(hiddenFrom) },
    ({ caller }) => listHiddenFrom(ctx, caller.id),
  );

  route(
    'DELETE /hidden-from/:id',
    { summary: 'Stop hiding from an email', params: byId },
    ({ caller, params }) => stopHiding(ctx, caller.id, params.id),
  );
}
