import { randomUUID } from 'node:crypto';

import compress from '@fastify/compress';
import cors from '@fastify/cors';
import etag from '@fastify/etag';
import { MAX_JSON_BYTES, SERVER_TIME_HEADER } from '@hirebell/contracts/common';
import fastify, { LogController, type FastifyBaseLogger } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import type { Context } from '../context';
import type { HttpApp, ServerModule } from '../server-module';
import { registerAccessControl } from './access';
import { handleRequestError } from './error-handler';
import { HttpError } from './http-error';
import { registerOpenApi } from './openapi';
import { registerRequestOutcomes } from './request-outcomes';
import { compileResponseSerializer } from './response-serializer';
import { setSecurityHeaders } from './security-headers';

/** Long enough for a 10 MB résumé on a slow connection. Without it, a stalled upload would hold its buffer forever. */
const REQUEST_TIMEOUT_MS = 300_000;
/** Compressing this much takes about a millisecond. A larger body goes through the thread pool. */
const MAX_SYNC_COMPRESSION_BYTES = 64 * 1024;

export async function createHttpApp(context: Context, modules: ServerModule[]): Promise<HttpApp> {
  const { settings, clock } = context;
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app: HttpApp = fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleRequestError,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
  });

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(compileResponseSerializer);
  app.setErrorHandler(handleRequestError);
  app.setNotFoundHandler((request) => {
    throw new HttpError(404, 'not_found', `No ${request.method} route matches this path`);
  });

  app.addHook('onRequest', setSecurityHeaders);
  await app.register(cors, {
    origin: [settings.appUrl],
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [SERVER_TIME_HEADER, 'etag'],
    maxAge: 7200,
  });
  // Weak, because one tag covers every content encoding.
  await app.register(etag, { weak: true });
  // Compression can be asynchronous, so an async handler that calls reply.send() must return or await the reply.
  await app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: 3 },
    syncThreshold: MAX_SYNC_COMPRESSION_BYTES,
    // A stored file that is itself gzip must reach the client unchanged.
    detectAlreadyCompressed: false,
    globalDecompression: false,
  });
  app.addHook('onRequest', (request, reply, done) => {
    void reply.header('x-request-id', request.id).header(SERVER_TIME_HEADER, clock.now().getTime());
    // Many HTTP clients send a default Content-Type on a request without a body, which Fastify would refuse.
    const { headers } = request.raw;
    if (headers['content-type'] && !headers['transfer-encoding'] && !Number(headers['content-length']))
      delete headers['content-type'];
    // Many also send an unset filter as an empty parameter: `?stage=&limit=`.
    if (/=(?:&|$)/.test(request.url))
      request.query = Object.fromEntries(Object.entries(request.query as object).filter(([, value]) => value !== ''));
    done();
  });
  app.addHook('onResponse', (request, reply, done) => {
    // The route pattern, not the URL: a URL can hold a signature, a feed key or a file name.
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        statusCode: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
        userId: request.actor?.userId,
      },
      'Request completed',
    );
    done();
  });
  registerAccessControl(app, context);
  await registerOpenApi(app);
  registerRequestOutcomes(app, context);

  for (const module of modules) {
    await app.register(async (scope: HttpApp) => module.registerRoutes?.(scope, context));
  }
  return app;
}
