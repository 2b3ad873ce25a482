import { reportFields } from '@left-leaning-dating/rules/schemas';
import { z } from 'zod';
import { block, listBlocks, unblock } from '../services/safety/blocks.js';
import { fileReport } from '../services/safety/reports.js';
import { clientId, id, paged } from './inputs.js';
import * as shapes from './responses.js';

const byUser = z.object({ userId: id });

const report = z.object({
  targetUserId: id.nullish(),
  refId: id.nullish(),
  clientId: clientId.optional(),
  ...reportFields,
});

export function safetyRoutes(route, ctx) {
  route('POST /blocks', { summary: 'Block someone', body: byUser }, ({ caller, body }) =>
    block(ctx, caller.id, body.userId),
  );

  route(
    'GET /blocks',
    { summary: 'Blocked people', query: paged, gives: shapes.listOf(shapes.person) },
    ({ caller, query }) => listBlocks(ctx, caller.id, query.cursor),
  );

  route(
    'DELETE /blocks/:userId',
    { summary: 'Unblock someone', params: byUser },
    ({ caller, params }) => unblock(ctx, caller.id, params.userId),
  );

  route(
    'POST /reports',
    { summary: 'Report someone', stores: { cap: 'openReports' }, body: report, gives: shapes.made },
    ({ caller, body }) => fileReport(ctx, caller.id, body),
  );
}
