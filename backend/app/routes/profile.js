import { LANGUAGES } from '@left-leaning-dating/rules';
import { dailyLimit, filtersForm, profileFields } from '@left-leaning-dating/rules/schemas';
import { z } from 'zod';
import * as profiles from '../services/profile/profiles.js';
import { byMode, timeZone } from './inputs.js';
import * as shapes from './responses.js';

// Set-up sends these with the first profile, so that one who starts hidden is never shown for a moment.
const settings = z
  .object({
    dailyLimit,
    hidden: z.boolean(),
    notifications: z.boolean(),
    mail: z.boolean(),
    language: z.enum(LANGUAGES, 'profile.errors.language'),
  })
  .partial();

const whole = settings.extend(profileFields);
const changes = whole.extend({ timeZone }).partial();

const degrees = (name, most) => {
  const error = `${name} is a number from -${most} to ${most}.`;
  return z.number(error).min(-most, error).max(most, error);
};

const position = z.object({ lat: degrees('lat', 90), lng: degrees('lng', 180) });

export function profileRoutes(route, ctx) {
  const gives = shapes.profile;

  route(
    'PUT /profile',
    { summary: 'Save the whole profile', body: whole, gives },
    ({ caller, body }) => profiles.saveProfile(ctx, caller.id, body),
  );

  route(
    'PATCH /profile',
    { summary: 'Change fields or settings', body: changes, gives },
    ({ caller, body }) => profiles.editProfile(ctx, caller.id, body),
  );

  route(
    'GET /profile/card',
    { summary: 'The own card', query: byMode, gives: shapes.card },
    ({ caller, query }) => profiles.ownCard(ctx, caller.id, query.mode),
  );

  route(
    'PUT /location',
    { summary: 'Set the rounded position', body: position, gives },
    ({ caller, body }) => profiles.setPosition(ctx, caller.id, body),
  );

  route(
    'DELETE /location',
    { summary: 'Clear the position and distance filters', gives: gives.nullable() },
    ({ caller }) => profiles.clearPosition(ctx, caller.id),
  );

  route(
    'GET /filters',
    { summary: "A mode's filters", query: byMode, gives: shapes.filters },
    ({ caller, query }) => profiles.filtersOf(ctx, caller.id, query.mode),
  );

  route(
    'PUT /filters',
    {
      summary: "Replace a mode's filters",
      query: byMode,
      body: filtersForm,
      gives: shapes.filters,
    },
    ({ caller, query, body }) => profiles.saveFilters(ctx, caller.id, query.mode, body),
  );
}
