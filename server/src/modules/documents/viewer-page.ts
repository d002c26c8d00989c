import { hash } from 'node:crypto';

import { darkColors, lightColors } from '@hirebell/contracts/design-tokens';
import type { DocumentFormat } from '@hirebell/contracts/documents';
import type { FastifyReply } from 'fastify';

import { renderTemplate } from '../../platform/assets/asset-files';
import type { ServerSettings } from '../../platform/context';
import { VIEWER_ASSET_PATH } from './viewer-assets';

type ViewerPage =
  | { title: string; format: DocumentFormat; contentUrl: string }
  | { title: string; failure: 'link_expired' | 'unavailable' };

function renderColorVariables(colors: typeof lightColors): string {
  const names = ['surface', 'surfaceVariant', 'onSurface', 'outlineVariant', 'primary'] as const;
  return `:root{${names.map((name) => `--${name}:${colors[name]}`).join(';')}}`;
}

const THEME_CSS = `${renderColorVariables(lightColors)}@media(prefers-color-scheme:dark){${renderColorVariables(darkColors)}}`;
const THEME_CSS_HASH = hash('sha256', THEME_CSS, 'base64');

/** The policy admits the viewer's assets and this one document, so a document can run and fetch nothing. */
export function sendViewerPage(reply: FastifyReply, settings: ServerSettings, page: ViewerPage): FastifyReply {
  const assetUrl = `${settings.publicUrl}${VIEWER_ASSET_PATH}`;
  const contentSource = 'contentUrl' in page ? page.contentUrl.replace(/\?.*/, '') : '';
  const policy = [
    "default-src 'none'",
    `script-src ${assetUrl}`,
    `style-src ${assetUrl} 'sha256-${THEME_CSS_HASH}'`,
    `connect-src ${assetUrl} ${contentSource}`,
    `font-src ${assetUrl} data:`,
    'img-src blob: data:',
    "base-uri 'none'",
    "form-action 'none'",
    `frame-ancestors ${settings.appUrl}`,
  ];
  return reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', policy.join('; '))
    .header('x-dns-prefetch-control', 'off')
    .send(renderTemplate('document-viewer', { ...page, assetUrl, themeCss: THEME_CSS }));
}
