import { LANGUAGES } from '@left-leaning-dating/rules';
import { dailyLimit, profileFields } from '@left-leaning-dating/rules/schemas';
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
}
