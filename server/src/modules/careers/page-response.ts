import { hash } from 'node:crypto';

import type { FastifyReply } from 'fastify';

import { renderTemplate } from '../../platform/assets/asset-files';
import type { ServerSettings } from '../../platform/context';
import { pageAssets } from './page-assets';
import { listLanguageLinks, localizeUrl, type PageContext } from './page-context';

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
  /** Set on a job's page, whose footer then links to the report form. */
  jobPath?: string;
  /** Canonical and Open Graph values. A page without them is marked noindex. */
  preview?: { path: string; description: string; imageUrl?: string | null };
}

/** Renders server/assets/templates/careers/<templateName>.eta inside the layout. */
export function renderPage(context: PageContext, templateName: string, head: PageHead, data: object): string {
  const { settings, language, selectedLanguage, texts } = context;
  const { publicUrl, appUrl, supportEmail } = settings;
  const commonData = {
    assets: pageAssets,
    publicUrl,
    appUrl,
    supportEmail,
    language,
    selectedLanguage,
    texts,
    localizeUrl: (url: string) => localizeUrl(context, url),
  };
  const body = renderTemplate(`careers/${templateName}`, { ...commonData, ...data });
  return renderTemplate('careers/layout', {
    ...commonData,
    ...head,
    templateName,
    termsUrl: settings.termsUrl,
    privacyUrl: settings.privacyUrl,
    languageLinks: listLanguageLinks(context),
    body,
  });
}

export function sendPage({ publicUrl }: ServerSettings, reply: FastifyReply, html: string): FastifyReply {
  const directives = { ...POLICY_DIRECTIVES, imgSrc: ['data:', publicUrl] };
  // Helmet's default directives include upgrade-insecure-requests, which breaks every asset on plain HTTP.
  reply.helmet({ contentSecurityPolicy: { useDefaults: false, directives } });
  const vary = [reply.getHeader('vary') ?? [], 'Accept-Language'].flat().join(', ');
  return reply.type('text/html; charset=utf-8').headers({ vary, 'cache-control': 'no-cache' }).send(html);
}
