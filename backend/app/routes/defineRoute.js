import { signUpFor } from '../services/entry/ageGate.js';
import { activeMemberFor, anyMemberFor, moderatorFor } from '../services/entry/sessions.js';
import { done, failure } from './responses.js';

/** Who may call a route. One that names none is for active members only. */
const GUARDS = {
  visitor: async () => null,
  signUp: signUpFor,
  anyMember: anyMemberFor,
  member: activeMemberFor,
  moderator: moderatorFor,
};

const bearerToken = (request) => /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

/** Sets `request.caller` before the body is read, on every route of `app`. */
export function closeByDefault(app, ctx) {
  app.decorateRequest('caller', null);
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    request.caller = await GUARDS[request.routeOptions.config.access ?? 'member'](
      ctx,
      bearerToken(request),
    );
  });
}

const OK = { ok: true };

/**
 * Gives `route('GET /path', {summary, access, params, query, body, gives, rateLimit, head}, handle)`.
 * A route without `gives` answers `{ok: true}`, whatever its handler returns.
 */
export const routesOn =
  (app) =>
  (
    address,
    { summary, access = 'member', params, query, body, gives, rateLimit, head = false },
    handle,
  ) => {
    const [method, url] = address.split(' ');
    const inputs = Object.entries({ params, querystring: query, body }).filter(
      ([, schema]) => schema,
    );
    app.route({
      method,
      url,
      exposeHeadRoute: head,
      config: { access, rateLimit },
      schema: {
        summary,
        security: access === 'visitor' ? [] : [{ token: [] }],
        ...Object.fromEntries(inputs),
        response: { 200: gives ?? done, default: failure },
      },
      handler: async (request) => {
        const result = await handle(request);
        return gives ? result : OK;
      },
    });
  };
