import { join } from 'node:path';

import fastifyStatic from '@fastify/static';
import fastify from 'fastify';

import { LOOPBACK_HOST } from '../../../dev/ports';
import { projectDirectory } from '../../../dev/settings';

/** The API host that the test build contains. Each worker's browser resolves it to that worker's backend. */
export const TEST_API_HOST = 'api.localhost';

export const webAppDirectory = join(projectDirectory, '.test-output/web-app');

export async function serveWebApp(port) {
  const app = fastify({ forceCloseConnections: true });
  await app.register(fastifyStatic, { root: webAppDirectory });
  app.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  await app.listen({ host: LOOPBACK_HOST, port });
  return app;
}
