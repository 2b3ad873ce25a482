import {
  CAUSES,
  INTENTIONS,
  LANGUAGES,
  LIFESTYLE,
  MINUTE,
  PROMPTS,
} from '@left-leaning-dating/rules';
import { code, email } from '@left-leaning-dating/rules/schemas';
import { z } from 'zod';
import { languageOf } from '../languages.js';
import { passGate } from '../services/entry/ageGate.js';
import { checkHealth } from '../services/operator/operator.js';
import { statesIn } from '../services/common/regions.js';
import { revoke, signOut } from '../services/entry/sessions.js';
import { sendCode, verifyCode } from '../services/entry/signIn.js';
import { clientId, printable, timeZone } from './inputs.js';
import { networkOf } from './network.js';
import * as shapes from './responses.js';

const DATE_MESSAGE = 'gate.dateFormat';

const asking = z.object({ email, clientId: clientId.optional() });

const answering = asking.extend({ code, platform: printable('platform', 20).optional() });

const revocation = z.object({
  tokenSha256: z.string('signIn.needsDigest').regex(/^[\da-f]{64}$/i, 'signIn.needsDigest'),
});

const declaration = z.object({
  birthDate: z
    .string(DATE_MESSAGE)
    .trim()
    .regex(/^\d{4}-\d{2}-\d{2}$/, DATE_MESSAGE),
  timeZone,
  acceptTerms: z.literal(true, 'gate.needsTerms'),
  storeSaysMinor: z.boolean().optional(),
});

export function entryRoutes(route, ctx) {
  const { region, ideasUrl, publicUrl, operator } = ctx.config;

  route(
    'GET /health',
    { summary: 'Whether the server can serve', access: 'visitor', cost: 'free', head: true },
    () => checkHealth(ctx),
  );

  route(
    'GET /config',
    { summary: 'The fixed lists and the operator', access: 'visitor', gives: shapes.config },
    ({ protocol, host, headers }) => ({
      languages: LANGUAGES,
      states: statesIn(region, languageOf({ headers })),
      intentions: INTENTIONS,
      lifestyle: LIFESTYLE,
      causes: CAUSES,
      prompts: PROMPTS,
      ideasUrl: ideasUrl ?? `${publicUrl ?? `${protocol}://${host}`}/site/ideas.html`,
      region,
      operator,
      demo: ctx.demo ?? null,
    }),
  );

  route(
    'POST /auth/code',
    {
      summary: 'Mail a one-time code',
      access: 'visitor',
      stores: { cap: 'codesAnHour' },
      body: asking,
      rateLimit: {
        max: ctx.limits.addressCodesInTenMinutes,
        timeWindow: 10 * MINUTE,
        keyGenerator: networkOf,
      },
    },
    (request) =>
      sendCode(ctx, {
        ...request.body,
        network: networkOf(request),
        language: languageOf(request),
      }),
  );

  route(
    'POST /auth/verify',
    {
      summary: 'Trade a code for a token',
      access: 'visitor',
      stores: { cap: 'sessions' },
      body: answering,
      gives: shapes.entry,
    },
    (request) => verifyCode(ctx, { ...request.body, network: networkOf(request) }),
  );

  route(
    'POST /auth/birthdate',
    {
      summary: 'Pass the age gate',
      access: 'signUp',
      stores: { onePer: 'email' },
      body: declaration,
      gives: shapes.entry,
    },
    ({ caller, body }) => passGate(ctx, caller, body),
  );

  route('POST /auth/signout', { summary: 'End this session', access: 'anyMember' }, ({ caller }) =>
    signOut(ctx, caller),
  );

  route(
    'POST /auth/revoke',
    { summary: "End a session by its token's hash", access: 'visitor', body: revocation },
    ({ body }) => revoke(ctx, body.tokenSha256),
  );
}
