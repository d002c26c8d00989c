import fastify from 'fastify';
import { collectDefaultMetrics, Counter, Histogram, Registry } from 'prom-client';

import type { Context } from '../../platform/context';
import type { HttpApp } from '../../platform/server-module';
import { collectBacklogMetrics } from './backlog-metrics';

function registerRequestMetrics(app: HttpApp, registry: Registry): void {
  const requestCounter = new Counter({
    name: 'hirebell_http_requests_total',
    help: 'Answered HTTP requests.',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  const durationHistogram = new Histogram({
    name: 'hirebell_http_request_duration_seconds',
    help: 'Time from the start of a request to the end of its response.',
    labelNames: ['method', 'route'],
    buckets: [0.01, 0.05, 0.25, 1, 5, 15],
    registers: [registry],
  });
  app.addHook('onResponse', (request, reply, done) => {
    // The route pattern, because a URL can hold a secret, and each distinct label is a series in memory.
    const labels = { method: request.method, route: request.routeOptions.url ?? 'unmatched' };
    requestCounter.inc({ ...labels, status: reply.statusCode });
    durationHistogram.observe(labels, reply.elapsedTime / 1000);
    done();
  });
}

/** Serves `GET /metrics` at `address`, apart from the public port, from when `app` is ready until it is closed. */
export function registerMetrics(
  { app, context }: { app: HttpApp; context: Context },
  registry: Registry,
  address: { host: string; port: number },
): void {
  collectDefaultMetrics({ register: registry });
  registerRequestMetrics(app, registry);

  const metricsApp = fastify({ forceCloseConnections: true });
  metricsApp.get('/metrics', async (_request, reply) => {
    const text = await Registry.merge([registry, await collectBacklogMetrics(context)]).metrics();
    return reply.type(registry.contentType).send(text);
  });
  app.addHook('onReady', async () => void (await metricsApp.listen(address)));
  app.addHook('onClose', async () => metricsApp.close());
}
