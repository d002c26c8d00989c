import type { FastifyReply } from 'fastify';

import type { Context } from '../../platform/context';
import { createPageContext, type PageContext } from './page-context';
import { renderPage, sendPage } from './page-response';

function getErrorPageText({ texts: { site } }: PageContext, statusCode: number) {
  if (statusCode === 404) return site.notFound;
  if (statusCode === 413) return site.tooLarge;
  if (statusCode < 500) return site.badRequest;
  // An empty URL resolves to the current page.
  const pageText = { ...site.serverError, link: { url: '', label: site.tryAgain } };
  return statusCode === 503 ? { ...pageText, heading: site.busyHeading } : pageText;
}

/** Removes the capitals and the trailing slash that a link gets when it is typed by hand. */
function normalizePageUrl(url: string): string {
  return url.replace(/^\/(careers|j)\b[\w/-]*(?=\?|$)/i, (path) => path.toLowerCase().replace(/\/$/, ''));
}

export function sendErrorPage(context: Context, reply: FastifyReply, statusCode: number): FastifyReply {
  const { method, url } = reply.request;
  const normalizedUrl = normalizePageUrl(url);
  if (statusCode === 404 && method === 'GET' && normalizedUrl !== url) return reply.redirect(normalizedUrl);

  const pageContext = createPageContext(context, reply.request);
  const pageText = getErrorPageText(pageContext, statusCode);
  const page = renderPage(pageContext, 'error', { title: pageText.heading }, pageText);
  return sendPage(context.settings, reply.code(statusCode), page);
}
