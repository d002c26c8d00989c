import { hash } from 'node:crypto';

import type { FastifyReply } from 'fastify';

import { renderTemplate } from '../../platform/assets/asset-files';
import type { ServerSettings } from '../../platform/context';
import { CompressibleBody } from './compressible-body';
import { pageAssets } from './page-assets';

// No upgrade-insecure-requests: it would break every asset of a server on plain HTTP.
const POLICY_DIRECTIVES = [
  "default-src 'none'",
  "style-src 'self'",
  "font-src 'self'",
  `script-src 'sha256-${hash('sha256', pageAssets.applyFormScript, 'base64')}'`,
  "connect-src 'self'",
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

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
): CompressibleBody {
  const commonData = { assets: pageAssets, publicUrl, appUrl, supportEmail };
  const body = renderTemplate(`careers/${templateName}`, { ...commonData, ...data });
  return new CompressibleBody('text/html', renderTemplate('careers/layout', { ...commonData, ...head, body }));
}

export function sendPage({ publicUrl }: ServerSettings, reply: FastifyReply, page: CompressibleBody): FastifyReply {
  void reply
    .header('content-security-policy', `${POLICY_DIRECTIVES}; img-src data: ${publicUrl}`)
    .header('cache-control', 'no-cache');
  return page.sendContent(reply);
}
