import type { FastifyReply } from 'fastify';
import { z } from 'zod';

import type { Context, ServerSettings } from '../../platform/context';
import { setContentSecurityPolicy } from '../../platform/http/security-headers';
import { renderMailHtml } from '../../platform/mail/mail-html';
import type { HttpApp } from '../../platform/server-module';
import { createUnsubscribeUrl, isValidSignature, setSubscribed } from './subscriptions';

const querySchema = z.object({
  userId: z.string().catch(''),
  signature: z.string().catch(''),
  undo: z.stringbool().catch(false),
});

interface PageText {
  heading: string;
  text: string;
  submitButton?: { label: string; url: string };
}

const INVALID_LINK_PAGE: PageText = {
  heading: 'This link doesn’t work',
  text: 'Part of it may be missing. You can also turn off “New applicant” in the app’s Settings.',
};

function createPages(url: string) {
  const submitButton = { label: 'Unsubscribe', url };
  return {
    question: {
      heading: 'Stop emails about unread applicants?',
      text: 'Notifications on your phone won’t change.',
      submitButton,
    },
    unsubscribed: {
      heading: 'You’re unsubscribed',
      text: 'We won’t email you about unread applicants again. Notifications on your phone haven’t changed.',
      submitButton: { label: 'Turn these emails back on', url: `${url}&undo=true` },
    },
    subscribed: {
      heading: 'These emails are back on',
      text: 'We’ll email you when an applicant has been unread for a day.',
      submitButton,
    },
  } satisfies Record<string, PageText>;
}

/** The page looks like the email that links to it. */
function sendPage(settings: ServerSettings, reply: FastifyReply, { heading, text, submitButton }: PageText) {
  setContentSecurityPolicy(reply, {
    defaultSrc: "'self'",
    scriptSrc: "'none'",
    styleSrc: ["'self'", "'unsafe-inline'"],
    formAction: "'self'",
    frameAncestors: "'none'",
  });
  const html = renderMailHtml(settings, 'notice', { subject: heading, heading, paragraphs: [text], submitButton });
  return reply.type('text/html; charset=utf-8').header('cache-control', 'no-store').send(html);
}

/** POST is the one-click request of RFC 8058. GET changes nothing, because mail scanners open every link. */
export function registerUnsubscribeRoutes(app: HttpApp, context: Context): void {
  const { settings } = context;
  // A mail provider posts a URL-encoded or multipart form, whose content is constant.
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) => done(null));

  for (const method of ['get', 'post'] as const) {
    const options = { config: { access: 'public' }, schema: { querystring: querySchema, hide: true } } as const;
    app[method]('/unsubscribe', options, async (request, reply) => {
      const { userId, signature, undo } = request.query;
      if (!isValidSignature(settings, userId, signature)) return sendPage(settings, reply.code(403), INVALID_LINK_PAGE);
      const pages = createPages(createUnsubscribeUrl(settings, userId));
      if (method === 'get') return sendPage(settings, reply, pages.question);
      await setSubscribed(context, userId, undo);
      return sendPage(settings, reply, undo ? pages.subscribed : pages.unsubscribed);
    });
  }
}
