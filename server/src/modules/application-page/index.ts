// The candidate's own page. Its path holds the credential, so no response may be cached, indexed or logged.

import multipart from '@fastify/multipart';
import { DEFAULT_LANGUAGE } from '@hirebell/contracts/i18n/language';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { Context } from '../../platform/context';
import { sendDownload } from '../../platform/http/download';
import { convertToHttpError } from '../../platform/http/error-handler';
import { registerFormBodyParser } from '../../platform/http/form-body';
import type { HttpError } from '../../platform/http/http-error';
import type { HttpApp, ServerModule } from '../../platform/server-module';
import { registerUploadReader } from '../../platform/uploads/request-uploads';
import { findApplicationUrl } from '../application-links';
import {
  createPageContext,
  localizeUrl,
  readApplicationRequest,
  renderPage,
  sendErrorPage,
  sendPage,
} from '../careers';
import { findCalendarFile } from '../interviews';
import { getApplication } from './application-rows';
import { describeFailure, formNameSchema, isBookingForm, submitForm } from './page-forms';
import { renderApplicationPage } from './page-view';

const PAGE_ROUTE = '/applications/:token';
const config = { access: 'public' } as const;
const params = z.object({ token: z.string().regex(/^[\w-]+$/) });
const formValuesSchema = z.record(z.string(), z.string()).catch({});

type PageRequest = FastifyRequest & { params: z.output<typeof params> };

async function openApplication(context: Context, request: PageRequest, { requiresFullScope = false } = {}) {
  const application = await getApplication(context, request.params.token, requiresFullScope);
  // The default is also the language of an applicant who never saw a page, so it says nothing about them.
  const knownLanguage = application.language === DEFAULT_LANGUAGE ? undefined : application.language;
  return { application, pageContext: createPageContext(context, request, knownLanguage) };
}

function redirectToPage(context: Context, request: PageRequest, reply: FastifyReply): FastifyReply {
  const url = localizeUrl(createPageContext(context, request), `/applications/${request.params.token}`);
  return reply.redirect(url, 303);
}

function registerReadRoutes(app: HttpApp, context: Context): void {
  const querystring = z.object({ saved: formNameSchema.optional().catch(undefined) });
  app.get(PAGE_ROUTE, { config, schema: { params, querystring } }, async (request, reply) => {
    const { application, pageContext } = await openApplication(context, request);
    const page = await renderApplicationPage(pageContext, application, { savedFormName: request.query.saved });
    return sendPage(context.settings, reply, page);
  });

  app.get(`${PAGE_ROUTE}/interview.ics`, { config, schema: { params } }, async (request, reply) => {
    const { application } = await openApplication(context, request);
    const file = await findCalendarFile(context, application, 'candidate');
    return file ? sendDownload(reply, file) : redirectToPage(context, request, reply);
  });

  // A rejected form is shown at its action, which the language switch or a restored tab then requests.
  app.get(`${PAGE_ROUTE}/*`, { config, schema: { params, hide: true } }, (request, reply) =>
    redirectToPage(context, request, reply),
  );
}

async function registerFormRoutes(app: HttpApp, context: Context): Promise<void> {
  await app.register(multipart);
  registerFormBodyParser(app);
  const readUpload = registerUploadReader(app);

  for (const formName of formNameSchema.options) {
    const options = { requiresFullScope: !isBookingForm(formName) };
    app.post(`${PAGE_ROUTE}/${formName}`, { config, schema: { params } }, async (request, reply) => {
      // Before a file is read, and again after it, because the link can be revoked during a slow upload.
      if (request.isMultipart()) await openApplication(context, request, options);
      const form = request.isMultipart()
        ? await readApplicationRequest(request, readUpload)
        : { values: formValuesSchema.parse(request.body), isUploadTooLarge: false };
      const { application, pageContext } = await openApplication(context, request, options);

      const failure = await submitForm(pageContext, application, formName, { ...form, ipAddress: request.ip }).catch(
        (error: FastifyError | HttpError) => convertToHttpError(error, request),
      );
      if (!failure) {
        const { applicantId, email } = application;
        const newUrl = formName === 'person' && email && (await findApplicationUrl(context, applicantId, email));
        const pageUrl = newUrl || `/applications/${application.token}`;
        return reply.redirect(localizeUrl(createPageContext(context, request), `${pageUrl}?saved=${formName}`), 303);
      }

      const rejection = { formName, text: describeFailure(pageContext, failure), values: form.values };
      void reply.code(failure.statusCode).headers(failure.options.headers ?? {});
      return sendPage(context.settings, reply, await renderApplicationPage(pageContext, application, { rejection }));
    });
  }
}

export const applicationPageModule: ServerModule = {
  async registerRoutes(app, context) {
    app.addHook('onSend', (_request, reply, _payload, done) => {
      // robots.txt must allow the path: a crawler that cannot read this header may still list the URL.
      void reply.headers({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex, nofollow' });
      done();
    });
    app.setErrorHandler<FastifyError | HttpError>((error, request, reply) => {
      const { statusCode } = convertToHttpError(error, request);
      if (statusCode !== 404) return void sendErrorPage(context, reply, statusCode);
      const pageContext = createPageContext(context, request);
      const texts = pageContext.texts.applicationPage.invalidLink;
      void sendPage(
        context.settings,
        reply.code(404),
        renderPage(pageContext, 'error', { title: texts.heading }, texts),
      );
    });
    registerReadRoutes(app, context);
    await registerFormRoutes(app, context);
  },
};
