import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { APP_NAME, LIMITS, MINUTE } from '@left-leaning-dating/rules';
import Fastify, { LogController } from 'fastify';
import { jsonSchemaTransform, serializerCompiler } from 'fastify-type-provider-zod';
import { loggable } from './errors.js';
import { Hub } from './gateways/hub.js';
import { sendFailure, validate } from './routes/errorHandler.js';
import { apiRoutes } from './routes/index.js';
import { pageRoutes } from './routes/staticFiles.js';
import { createBudget } from './services/common/budget.js';
import { DEFAULT_LIMITS } from './services/common/rateLimits.js';
import { createJobs } from './services/jobs.js';
import { createMessageWriter } from './services/chats/messages.js';
import { dropEmptiedDecks } from './services/deck/newPeople.js';
import { createChannels } from './services/notifications/channels.js';
import { countingMail } from './services/notifications/figures.js';
import { createPhotoChecks } from './services/media/photoChecks.js';

export const systemClock = { now: () => Date.now() };

// Addresses, ids and links all say who uses the app, so a request is logged by its route alone.
const routeOf = (request) => `${request.method} ${request.routeOptions?.url ?? ''}`;

// Not the logger's own stream, which hangs the process for good once its disk is full.
function createServer({ logLevel, trustProxy }, logStream = process.stdout) {
  const app = Fastify({
    logger: { level: logLevel, stream: logStream, serializers: { req: routeOf, err: loggable } },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy,
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: 5 * MINUTE,
    // A HEAD of the deck would deal a card that nobody sees.
    exposeHeadRoutes: false,
    return503OnClosing: false,
    frameworkErrors: sendFailure,
  });
  app.addHook('onResponse', (request, reply, done) => {
    app.log.info(
      { route: routeOf(request), status: reply.statusCode, ms: Math.round(reply.elapsedTime) },
      'request',
    );
    done();
  });
  // A connection kept alive after its last answer would hold up the shutdown.
  let closing = false;
  app.addHook('preClose', async () => void (closing = true));
  app.addHook('onSend', (request, reply, payload, done) => {
    if (closing) reply.header('connection', 'close');
    done();
  });
  app.setValidatorCompiler(
    ({ schema }) =>
      (given) =>
        validate(schema, given ?? {}),
  );
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendFailure);
  app.setNotFoundHandler((request, reply) => sendFailure({ statusCode: 404 }, request, reply));
  return app;
}

function securityHeaders({ crashOrigin, corsOrigin }) {
  const local = ["'self'", 'blob:', 'data:'];
  return {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // React Native for Web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: local,
        mediaSrc: local,
        connectSrc: crashOrigin ? [...local, crashOrigin] : local,
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    crossOriginResourcePolicy: { policy: corsOrigin ? 'cross-origin' : 'same-origin' },
  };
}

/**
 * The whole server, not yet listening. `app.ctx` is what services take, and `app.jobs` its timed work.
 * `demo`, as `{code, accounts}`, fixes the sign-in code; no setting leads to it.
 */
export async function createApp({
  config,
  gateways,
  clock = systemClock,
  limits,
  demo,
  logStream,
  onRoute,
}) {
  const app = createServer(config, logStream);
  const ctx = {
    ...gateways,
    config,
    clock,
    demo,
    log: app.log,
    limits: { ...DEFAULT_LIMITS, ...limits },
    hub: new Hub(gateways.events),
    census: {},
  };
  ctx.budget = createBudget(ctx);
  ctx.mail = countingMail(ctx, gateways.mail);
  ctx.channels = createChannels(ctx, { beforeMail: dropEmptiedDecks });
  ctx.photoChecks = createPhotoChecks(ctx);
  ctx.writeMessage = createMessageWriter(ctx);
  app.decorate('ctx', ctx).decorate('jobs', createJobs(ctx));
  app.addHook('onListen', async () => {
    ctx.ownUrl = app.listeningOrigin;
    app.jobs.start();
  });
  app.addHook('onClose', () => app.jobs.stop());
  if (config.metricsPort) (await import('./metrics.js')).serveMetrics(app, ctx, config.metricsPort);
  if (onRoute) app.addHook('onRoute', onRoute);

  await app.register(helmet, securityHeaders(config));
  if (config.corsOrigin) {
    await app.register(cors, {
      origin: config.corsOrigin,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    });
  }
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: APP_NAME, version: '1' },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
  });
  await app.register(websocket, {
    options: { maxPayload: LIMITS.frameBytes },
    preClose: () => ctx.hub.close(),
    // `ws` has already told the client of a broken or oversized frame, and is closing its socket.
    errorHandler: () => {},
  });
  await app.register(apiRoutes, { ctx });
  pageRoutes(app, config);
  return app;
}
