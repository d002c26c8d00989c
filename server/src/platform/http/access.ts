import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { Context } from '../context';
import { findActor, type Actor, type MemberActor } from '../sessions/sessions';
import { HttpError } from './http-error';
import { verifySignedUrl } from './signed-url';

/**
 * Who may call a route: anyone, the holder of a signed URL, any signed-in user, an active member of a
 * company, or its owner.
 */
export type AccessLevel = 'public' | 'signed' | 'user' | 'member' | 'owner';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: AccessLevel;
  }
  interface FastifyRequest {
    actor: Actor | null;
    /** The member that the URL was signed for. Empty unless the route has `access: 'signed'`. */
    signedUserId: string;
  }
}

const signedParamsSchema = z.object({ companyId: z.string() });

export function getActor(request: FastifyRequest): Actor {
  if (!request.actor) throw new HttpError(401, 'unauthenticated', 'The bearer token is missing, expired or revoked');
  return request.actor;
}

export function getMember(request: FastifyRequest): MemberActor {
  const { userId, tokenHash, companyId, role } = getActor(request);
  if (!companyId || !role) throw new HttpError(403, 'membership_required', `userId ${userId} has no active membership`);
  return { userId, tokenHash, companyId, role };
}

/** For an operation that sends email, which is also limited per IP address. */
export function getSender(request: FastifyRequest): MemberActor & { ipAddress: string } {
  return { ...getMember(request), ipAddress: request.ip };
}

/** Enforces each route's `config.access` before its body is read. A route without one cannot be registered. */
export function registerAccessControl(app: FastifyInstance, context: Context): void {
  app.decorateRequest('actor', null);
  app.decorateRequest('signedUserId', '');

  app.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access) throw new Error(`Route ${String(method)} ${url} does not declare config.access`);
  });

  app.addHook('onRequest', async (request, reply) => {
    const { access } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;

    void reply.header('cache-control', 'no-store');
    if (access === 'signed') {
      const { companyId } = signedParamsSchema.parse(request.params);
      request.signedUserId = await verifySignedUrl(context, request.url, companyId);
      return;
    }

    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    request.actor = (token && (await findActor(context, token))) || null;
    const { role } = access === 'user' ? getActor(request) : getMember(request);
    if (access === 'owner' && role !== 'owner')
      throw new HttpError(403, 'owner_required', `This route requires role owner, not ${role}`);
  });
}
