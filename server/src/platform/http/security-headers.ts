import type { FastifyReply, onRequestHookHandler } from 'fastify';
import helmet, { contentSecurityPolicy } from 'helmet';

// Helmet itself, because @fastify/helmet parses the options again for every request.
const applyHelmet = helmet({
  contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] } },
  // The operator's other subdomains are not ours to restrict.
  strictTransportSecurity: { includeSubDomains: false },
  // The app, mail clients and boards load logos and fonts from other origins.
  crossOriginResourcePolicy: false,
  // The app frames the document viewer, which `frame-ancestors` allows and this header cannot.
  xFrameOptions: false,
  // These protect nothing on an origin without cookies or plug-ins, and would add 170 bytes to every response.
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
});

/** Sends a content security policy, `no-referrer`, HSTS and `nosniff`. */
export const setSecurityHeaders: onRequestHookHandler = (request, reply, done) =>
  applyHelmet(request.raw, reply.raw, () => done());

/** Replaces the default policy, for a route that serves HTML. */
export function setContentSecurityPolicy(reply: FastifyReply, directives: Record<string, string | string[]>): void {
  // Helmet's default directives include upgrade-insecure-requests, which breaks every asset on plain HTTP.
  contentSecurityPolicy({ useDefaults: false, directives })(reply.request.raw, reply.raw, () => undefined);
}
