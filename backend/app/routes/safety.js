import { reportFields } from '@left-leaning-dating/rules/schemas';
import { z } from 'zod';
import { fileReport } from '../services/safety/reports.js';
import { clientId, id } from './inputs.js';
import * as shapes from './responses.js';

const report = z.object({
  targetUserId: id.nullish(),
  refId: id.nullish(),
  clientId: clientId.optional(),
  ...reportFields,
});

export function safetyRoutes(route, ctx) {
  route(
    'POST /reports',
    { summary: 'Report someone', stores: { cap: 'openReports' }, body: report, gives: shapes.made },
    ({ caller, body }) => fileReport(ctx, caller.id, body),
  );
}
