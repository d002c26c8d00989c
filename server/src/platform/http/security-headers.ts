import type { FastifyHelmetOptions } from '@fastify/helmet';

/** Sends a content security policy, `no-referrer`, HSTS and `nosniff`. A route that serves HTML sets its own policy. */
export const helmetOptions: FastifyHelmetOptions = {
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
};
