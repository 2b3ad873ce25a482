import { signUpFor } from '../services/entry/ageGate.js';
import {
  activeMemberFor,
  anyMemberFor,
  backgroundMemberFor,
  moderatorFor,
} from '../services/entry/sessions.js';
import { withSealedCursors } from './cursors.js';
import { networkOf } from './network.js';
import { done, failure } from './responses.js';

/** Who may call a route. One that names none is for active members only. */
const GUARDS = {
  visitor: async () => null,
  signUp: signUpFor,
  background: backgroundMemberFor,
  anyMember: anyMemberFor,
  member: activeMemberFor,
  moderator: moderatorFor,
};

const bearerToken = (request) => /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

const usualCost = (method) => (method === 'GET' ? 'read' : 'write');

/** On every route of `app`, before the body is read: sets `request.caller`, and waits for their turn. */
export function closeByDefault(app, ctx) {
  app.decorateRequest('caller', null);
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const { access = 'member', cost = usualCost(request.method) } = request.routeOptions.config;
    try {
      request.caller = await GUARDS[access](ctx, bearerToken(request));
    } finally {
      if (cost !== 'free') await pay(ctx, request, reply, cost);
    }
  });
}

async function pay({ budget }, request, reply, cost) {
  const { caller } = request;
  if (caller?.id) return reply.raw.once('close', await budget.takeTurn(caller.id, cost));
  // Many people share an address, so its requests do not wait for one another to end.
  await budget.inTurn(networkOf(request), cost, () => {});
}

const isPage = (shape) => Boolean(shape?.shape?.next);

const OK = { ok: true };

/**
 * Gives `route('GET /path', {summary, access, cost, stores, params, query, body, gives, rateLimit, head}, handle)`.
 * `cost` is one of COSTS. `stores` says what bounds the rows that it adds: `{cap}`, a limit's name, or `{onePer}`.
 * A route without `gives` answers `{ok: true}`, whatever its handler returns.
 */
export const routesOn =
  (app, ctx) =>
  (
    address,
    {
      summary,
      access = 'member',
      cost,
      stores,
      params,
      query,
      body,
      gives,
      rateLimit,
      head = false,
    },
    handle,
  ) => {
    const [method, url] = address.split(' ');
    const inputs = Object.entries({ params, querystring: query, body }).filter(
      ([, schema]) => schema,
    );
    const answer = query?.shape?.cursor ? withSealedCursors(ctx, handle) : handle;
    app.route({
      method,
      url,
      exposeHeadRoute: head,
      config: { access, cost: cost ?? (isPage(gives) ? 'page' : undefined), stores, rateLimit },
      schema: {
        summary,
        security: access === 'visitor' ? [] : [{ token: [] }],
        ...Object.fromEntries(inputs),
        response: { 200: gives ?? done, default: failure },
      },
      handler: async (request, reply) => {
        const result = await answer(request, reply);
        return gives ? result : OK;
      },
    });
  };
