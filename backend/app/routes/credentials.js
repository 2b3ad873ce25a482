// How a member signs in: their email and their devices.
import { code, email } from '@left-leaning-dating/rules/schemas';
import { z } from 'zod';
import { languageOf } from '../languages.js';
import { askToChangeEmail, verifyEmailChange } from '../services/profile/emailChange.js';
import { endSessionOf, listSessions } from '../services/profile/signedInDevices.js';
import { canCancel, cancelByLink, cancelChange } from '../services/profile/waitingChanges.js';
import { byId, clientId } from './inputs.js';
import { linkPage } from './linkPage.js';
import { networkOf } from './network.js';
import { listOf } from './responses.js';

const session = z.object({
  id: z.string(),
  current: z.boolean(),
  platform: z.string().nullable(),
  lastUsedAt: z.string(),
});

const outcome = z.object({ status: z.enum(['changed', 'waiting']), dueAt: z.string().nullable() });

export function credentialRoutes(route, ctx) {
  route(
    'GET /sessions',
    { summary: 'The signed-in devices', access: 'anyMember', gives: listOf(session) },
    ({ caller }) => listSessions(ctx, caller),
  );

  route(
    'DELETE /sessions/:id',
    { summary: 'Sign a device out', access: 'anyMember', params: byId },
    ({ caller, params }) => endSessionOf(ctx, caller, params.id),
  );

  route(
    'POST /account/email',
    {
      summary: 'Mail a code to the new address and to the present one',
      stores: { cap: 'codesAnHour' },
      body: z.object({ email }),
    },
    (request) =>
      askToChangeEmail(ctx, request.caller.id, {
        ...request.body,
        network: networkOf(request),
        language: languageOf(request),
      }),
  );

  route(
    'POST /account/email/verify',
    {
      summary: 'Change the email: at once, or without currentCode in seven days',
      stores: { cap: 'guessesInTenMinutes' },
      body: z.object({ email, code, currentCode: z.nullish(code), clientId: clientId.optional() }),
      gives: outcome,
    },
    (request) =>
      verifyEmailChange(ctx, request.caller, { ...request.body, network: networkOf(request) }),
  );

  route(
    'DELETE /account/email',
    { summary: 'Cancel a change of email that is waiting', access: 'anyMember' },
    ({ caller }) => cancelChange(ctx, caller.id),
  );
}

export const keepEmailRoutes = linkPage('/keep-email/:id', {
  isOpen: canCancel,
  act: cancelByLink,
  words: (t, key) => t(`keepEmailMail.${key}`),
});
