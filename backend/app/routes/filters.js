import { phrase } from '@left-leaning-dating/rules';
import { dailyLimit, filtersForm } from '@left-leaning-dating/rules/schemas';
import { z } from 'zod';
import { safeExtend } from 'zod/mini';
import { filtersOf, saveFilters } from '../services/deck/filters.js';
import { clearPosition, setPosition } from '../services/deck/location.js';
import { ownProfile } from '../services/profile/profiles.js';
import { byMode } from './inputs.js';
import * as shapes from './responses.js';

const degrees = (name, most) => {
  const error = phrase('location.errors.degrees', { name, most });
  return z.number(error).min(-most, error).max(most, error);
};

const position = z.object({ lat: degrees('lat', 90), lng: degrees('lng', 180) });

const withLimit = safeExtend(filtersForm, { dailyLimit: z.optional(dailyLimit) });

export function filterRoutes(route, ctx) {
  route(
    'PUT /location',
    {
      summary: 'Set the rounded position',
      stores: { onePer: 'member' },
      body: position,
      gives: shapes.profile,
    },
    ({ caller, body }) => setPosition(ctx, caller.id, body).then(() => ownProfile(ctx, caller.id)),
  );

  route(
    'DELETE /location',
    {
      summary: 'Clear the position and distance filters',
      stores: { onePer: 'member' },
      gives: shapes.profile.nullable(),
    },
    ({ caller }) => clearPosition(ctx, caller.id).then(() => ownProfile(ctx, caller.id)),
  );

  route(
    'GET /filters',
    { summary: "A mode's filters", query: byMode, gives: shapes.filters },
    ({ caller, query }) => filtersOf(ctx, caller.id, query.mode),
  );

  route(
    'PUT /filters',
    {
      summary: "Replace a mode's filters",
      // The next deck searches afresh.
      cost: 'search',
      stores: { onePer: 'mode' },
      query: byMode,
      body: withLimit,
      gives: shapes.filters,
    },
    ({ caller, query, body }) => saveFilters(ctx, caller.id, query.mode, body),
  );
}
