import type { FastifyReply } from 'fastify';

import type { ServerSettings } from '../../platform/context';
import { renderPage, sendPage } from './page-response';

const NOT_FOUND_TEXT = {
  heading: 'We can’t find that page',
  text: 'The link may be mistyped, or the job may have been removed.',
};
const TOO_LARGE_TEXT = {
  heading: 'That file is too large',
  text: 'Your application wasn’t sent. Go back and choose a résumé of at most 10 MB.',
};
const BAD_REQUEST_TEXT = {
  heading: 'That didn’t come through',
  text: 'Part of the link or form was missing. Go back and try again.',
};
const SERVER_ERROR_TEXT = {
  heading: 'Something went wrong on our side',
  text: 'Please wait a moment, then try again.',
  // An empty URL resolves to the current page.
  link: { url: '', label: 'Try again' },
};

const BUSY_TEXT = { ...SERVER_ERROR_TEXT, heading: 'We’re very busy right now' };

function getErrorPageText(statusCode: number) {
  if (statusCode === 404) return NOT_FOUND_TEXT;
  if (statusCode === 413) return TOO_LARGE_TEXT;
  if (statusCode === 503) return BUSY_TEXT;
  return statusCode < 500 ? BAD_REQUEST_TEXT : SERVER_ERROR_TEXT;
}

/** Removes the capitals and the trailing slash that a link gets when it is typed by hand. */
function normalizePageUrl(url: string): string {
  return url.replace(/^\/(careers|j)\b[\w/-]*(?=\?|$)/i, (path) => path.toLowerCase().replace(/\/$/, ''));
}

export function sendErrorPage(settings: ServerSettings, reply: FastifyReply, statusCode: number): FastifyReply {
  const { method, url } = reply.request;
  const normalizedUrl = normalizePageUrl(url);
  if (statusCode === 404 && method === 'GET' && normalizedUrl !== url) return reply.redirect(normalizedUrl);

  const pageText = getErrorPageText(statusCode);
  const page = renderPage(settings, 'error', { title: pageText.heading }, pageText);
  return sendPage(settings, reply.code(statusCode), page);
}
