import { hash } from 'node:crypto';

import type { FastifyReply } from 'fastify';

import { renderTemplate } from '../../platform/assets/asset-files';
import type { ServerSettings } from '../../platform/context';
import { pageAssets } from './page-assets';

const POLICY_DIRECTIVES = {
  defaultSrc: "'none'",
  styleSrc: "'self'",
  fontSrc: "'self'",
  scriptSrc: `'sha256-${hash('sha256', pageAssets.applyFormScript, 'base64')}'`,
  connectSrc: "'self'",
  formAction: "'self'",
  baseUri: "'none'",
  frameAncestors: "'none'",
};

interface PageHead {
  title: string;
  /** Canonical and Open Graph values. A page without them is marked noindex. */
  preview?: { path: string; description: string; imageUrl?: string | null };
}

/** Renders server/assets/templates/careers/<templateName>.eta inside the layout. */
export function renderPage(
  { publicUrl, appUrl, supportEmail }: ServerSettings,
  templateName: string,
  head: PageHead,
  data: object,
): string {
  const commonData = { assets: pageAssets, publicUrl, appUrl, supportEmail };
  const body = renderTemplate(`careers/${templateName}`, { ...commonData, ...data });
  return renderTemplate('careers/layout', { ...commonData, ...head, body });
}

export function sendPage({ publicUrl }: ServerSettings, reply: FastifyReply, html: string): FastifyReply {
  const directives = { ...POLICY_DIRECTIVES, imgSrc: ['data:', publicUrl] };
  // Helmet's default directives include upgrade-insecure-requests, which breaks every asset on plain HTTP.
  reply.helmet({ contentSecurityPolicy: { useDefaults: false, directives } });
  return reply.type('text/html; charset=utf-8').header('cache-control', 'no-cache').send(html);
}
