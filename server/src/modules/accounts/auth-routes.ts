import {
  confirmResetSchema,
  requestResetSchema,
  sessionSchema,
  signInSchema,
  signUpSchema,
} from '@hirebell/contracts/accounts';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { FastifyRequest } from 'fastify';

import type { Context } from '../../platform/context';
import { getActor } from '../../platform/http/access';
import { enforceRateLimit, type RateLimit } from '../../platform/http/rate-limit';
import type { HttpApp } from '../../platform/server-module';
import { deleteSession } from '../../platform/sessions/sessions';
import { signIn, signUp } from './authentication';
import { confirmPasswordReset, requestPasswordReset } from './password-reset';

const ADDRESS_LIMIT: RateLimit = { name: 'auth_per_address', maxCount: 300, windowMs: 15 * millisecondsInMinute };
// An account's email may be unverified, so reset mail could otherwise be sent to strangers in bulk.
const RESET_ADDRESS_LIMIT: RateLimit = {
  name: 'reset_requests_per_address',
  maxCount: 50,
  windowMs: millisecondsInDay,
};

export function registerAuthRoutes(app: HttpApp, context: Context): void {
  const publicRoute = {
    config: { access: 'public' as const },
    preHandler: (request: FastifyRequest) => enforceRateLimit(context, ADDRESS_LIMIT, request.ip),
  };
  const response = { 200: sessionSchema };

  app.post('/auth/signup', { ...publicRoute, schema: { body: signUpSchema, response } }, (request) =>
    signUp(context, request.body, request.ip),
  );

  app.post('/auth/login', { ...publicRoute, schema: { body: signInSchema, response } }, (request) =>
    signIn(context, request.body, request.ip),
  );

  app.post('/auth/logout', { config: { access: 'user' } }, async (request, reply) => {
    await deleteSession(context, getActor(request));
    return reply.code(204).send();
  });

  app.post('/auth/reset', { ...publicRoute, schema: { body: requestResetSchema } }, async (request, reply) => {
    await enforceRateLimit(context, RESET_ADDRESS_LIMIT, request.ip);
    await requestPasswordReset(context, request.body.email, request.ip);
    return reply.code(204).send();
  });

  app.post('/auth/reset/confirm', { ...publicRoute, schema: { body: confirmResetSchema, response } }, (request) =>
    confirmPasswordReset(context, request.body, request.ip),
  );
}
