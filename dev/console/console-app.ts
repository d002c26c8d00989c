import type { HttpApp } from '@hirebell/server/platform/server-module';
import fastify, { type FastifyError } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import type { Environment } from '../environment';
import { LOOPBACK_HOST } from '../ports';
import { registerConsolePage } from './console-page';
import { registerConsoleRoutes } from './console-routes';

export async function startDevConsole(environment: Environment): Promise<HttpApp> {
  const app: HttpApp = fastify({ bodyLimit: 64 * 1024 * 1024, forceCloseConnections: true });
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler((error: FastifyError, _request, reply) =>
    reply.code(error.statusCode ?? 500).send({ error: { code: error.code, message: error.message } }),
  );
  registerConsoleRoutes(app, environment);
  registerConsolePage(app, environment);
  await app.listen({ host: LOOPBACK_HOST, port: environment.ports.console });
  return app;
}
