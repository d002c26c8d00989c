import type { HttpApp } from '@hirebell/server/server-module';
import fastify from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { Environment } from '../environment';
import { LOOPBACK_HOST } from '../ports';

export async function startDevConsole(environment: Environment): Promise<HttpApp> {
  const app: HttpApp = fastify({ bodyLimit: 64 * 1024 * 1024, forceCloseConnections: true });
  app.setValidatorCompiler(validatorCompiler);

  app.post('/clock/advance', { schema: { body: z.object({ durationHours: z.number().min(0) }) } }, async (request) => {
    await environment.advanceClock(request.body.durationHours);
    return { now: environment.clock.now() };
  });

  app.get('/mail', () => ({
    items: environment.smtpSink.mails.map(({ id, to, subject, text }) => ({ id, to, subject, text })),
    nextCursor: null,
  }));
  app.get('/pushes', () => ({ items: environment.pushService.sentPushes, nextCursor: null }));

  await app.listen({ host: LOOPBACK_HOST, port: environment.ports.console });
  return app;
}
