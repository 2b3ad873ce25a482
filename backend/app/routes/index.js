import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import { LIMITS } from '@left-leaning-dating/rules';
import { rateLimited } from '../services/common/rateLimits.js';
import { accountRoutes } from './account.js';
import { blockRoutes } from './blocks.js';
import { closeByDefault, routesOn } from './defineRoute.js';
import { chatRoutes } from './chats.js';
import { credentialRoutes, keepEmailRoutes } from './credentials.js';
import { deckRoutes } from './deck.js';
import { entryRoutes } from './entry.js';
import { filterRoutes } from './filters.js';
import { exportRoutes } from './export.js';
import { figureRoutes } from './figures.js';
import { ideaRoutes } from './ideas.js';
import { mediaRoutes } from './media.js';
import { mediaLinkRoute } from './mediaLinks.js';
import { moderationRoutes } from './moderation.js';
import { notificationRoutes } from './notifications.js';
import { profileRoutes } from './profile.js';
import { roomRoutes } from './rooms.js';
import { safetyRoutes } from './safety.js';
import { socketRoute } from './socket.js';
import { unsubscribeRoutes } from './unsubscribePage.js';

const ROUTE_GROUPS = [
  entryRoutes,
  accountRoutes,
  exportRoutes,
  credentialRoutes,
  profileRoutes,
  mediaRoutes,
  deckRoutes,
  filterRoutes,
  chatRoutes,
  roomRoutes,
  notificationRoutes,
  blockRoutes,
  safetyRoutes,
  moderationRoutes,
  figureRoutes,
  ideaRoutes,
];

/** Many clients name JSON on every request, also on those that have no body. */
function allowEmptyJson(app) {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body ? parse(request, body, done) : done(null, undefined),
  );
}

export async function apiRoutes(app, { ctx }) {
  closeByDefault(app, ctx);
  allowEmptyJson(app);
  await app.register(multipart, {
    limits: { fileSize: LIMITS.uploadBytes, files: 1, fields: 10, fieldSize: 1024 },
  });
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: (request, { ttl }) => rateLimited('requests', ttl),
  });

  for (const addRoutes of ROUTE_GROUPS) addRoutes(routesOn(app, ctx), ctx);
  mediaLinkRoute(app, ctx);
  socketRoute(app, ctx);
  await app.register(unsubscribeRoutes, { ctx });
  await app.register(keepEmailRoutes, { ctx });
  app.get('/openapi.json', { schema: { hide: true }, config: { access: 'visitor' } }, () =>
    app.swagger(),
  );
}
