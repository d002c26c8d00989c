import { join } from 'node:path';

import fastifyStatic from '@fastify/static';
import fastify from 'fastify';

import { LOOPBACK_HOST } from '../../../dev/ports';
import { projectDirectory } from '../../../dev/settings';

/** The API host that the test build contains. Each worker's browser resolves it to that worker's backend. */
export const TEST_API_HOST = 'api.localhost';

export const webAppDirectory = join(projectDirectory, '.test-output/web-app');

/** Sends the precompressed files and the cache headers that the operator's guide asks of a web server. */
export async function serveWebApp(port) {
  const app = fastify({ forceCloseConnections: true });
  await app.register(fastifyStatic, { root: webAppDirectory, preCompressed: true, cacheControl: false });
  app.addHook('onSend', async ({ url }, reply) => {
    reply.header('cache-control', /^\/(_expo|assets)\//.test(url) ? 'max-age=31536000' : 'no-cache');
  });
  app.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  await app.listen({ host: LOOPBACK_HOST, port });
  return app;
}
