import { hash } from 'node:crypto';

import type { FastifyReply } from 'fastify';

import { renderTemplate } from '../../platform/assets/asset-files';
import type { ServerSettings } from '../../platform/context';
import { setContentSecurityPolicy } from '../../platform/http/security-headers';
import { ICONS } from './icons';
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
  const { publicUrl, appUrl, supportEmail, termsUrl, privacyUrl } = settings;
  const commonData = {
    assets: pageAssets,
    icons: ICONS,
    publicUrl,
    appUrl,
    supportEmail,
    language,
    selectedLanguage,
    texts,
    localizeUrl: (url: string) => localizeUrl(context, url),
  };
  const body = renderTemplate(`careers/${templateName}`, Object.assign({}, commonData, data));
  const languageLinks = listLanguageLinks(context);
  return renderTemplate('careers/layout', {
    templateName,
    termsUrl,
    privacyUrl,
    languageLinks,
    body,
    ...commonData,
    ...head,
  });
}

export function sendPage({ publicUrl }: ServerSettings, reply: FastifyReply, html: string): FastifyReply {
  setContentSecurityPolicy(reply, { imgSrc: ['data:', publicUrl], ...POLICY_DIRECTIVES });
  const vary = [reply.getHeader('vary') ?? [], 'Accept-Language'].flat().join(', ');
  return reply.type('text/html; charset=utf-8').headers({ vary, 'cache-control': 'no-cache' }).send(html);
}
