// Prometheus metrics, on a port of their own that only this machine can reach.
import { SECOND } from '@left-leaning-dating/rules';
import Fastify from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { SetupError } from './errors.js';
import { mailByDay } from './services/notifications/figures.js';
import { allBacklogAges } from './services/operator/figures.js';

function measure(app, ctx) {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  const requests = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    registers,
  });
  app.addHook('onResponse', (request, reply, done) => {
    const route = request.routeOptions?.url ?? '';
    requests.observe(
      { method: request.method, route, status: reply.statusCode },
      reply.elapsedTime / SECOND,
    );
    done();
  });

  /** `read()` gives the values by label. While the database is down they are left out, and the rest still served. */
  const gauge = (name, help, label, read) =>
    new Gauge({
      name,
      help,
      labelNames: [label],
      registers,
      async collect() {
        const values = await read().catch(() => ({}));
        this.reset();
        for (const [key, value] of Object.entries(values)) this.labels(key).set(value);
      },
    });

  gauge('sockets', 'Sockets on this node', 'state', async () => ({ open: ctx.hub.socketCount }));
  gauge('backlog_age_seconds', 'How long the oldest item has waited', 'backlog', async () =>
    Object.fromEntries(
      Object.entries(await allBacklogAges(ctx)).map(([name, ms]) => [name, ms / SECOND]),
    ),
  );
  gauge(
    'mail_today',
    'Tries at sending mail since midnight UTC, on all nodes',
    'outcome',
    async () => {
      const [{ sent = 0, failed = 0 } = {}] = await mailByDay(ctx, 1);
      return { sent, failed };
    },
  );
  return registry;
}

/** Call it before the app's routes are added. */
export function serveMetrics(app, ctx, port) {
  const registry = measure(app, ctx);
  const server = Fastify({ forceCloseConnections: true });
  server.get('/metrics', async (request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
  app.addHook('onClose', () => server.close());
  app.decorate('listenForMetrics', () =>
    server.listen({ host: '127.0.0.1', port }).catch((error) => {
      throw new SetupError(`METRICS_PORT (${port}) cannot be used (${error.code}).`);
    }),
  );
}
