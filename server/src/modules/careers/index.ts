import { idParamsSchema } from '@hirebell/contracts/common';
import { getFlyerFileName } from '@hirebell/contracts/file-names';
import { DEFAULT_LANGUAGE, languageSchema } from '@hirebell/contracts/i18n/language';
import type { FastifyError } from 'fastify';

import type { Context } from '../../platform/context';
import { getMember } from '../../platform/http/access';
import { sendDownload } from '../../platform/http/download';
import { convertToHttpError } from '../../platform/http/error-handler';
import { HttpError } from '../../platform/http/http-error';
import type { HttpApp, ServerModule } from '../../platform/server-module';
import { assertJobLive, getJobRow } from '../jobs';
import { registerApplyRoutes } from './apply-routes';
import { sendErrorPage } from './error-page';
import { renderFlyer } from './flyer';
import { careersMigrations } from './migrations';
import { registerAssetRoutes } from './page-assets';
import { registerPageRoutes } from './page-routes';
import { getPublicJob } from './public-jobs';
import { registerReportRoutes } from './report-routes';
import { flyerQuerySchema } from './route-schemas';
import { registerSitemapRoutes } from './sitemap';

export { readApplicationRequest, type ApplicationRequest, type FormValues } from './application-request';
export { createConfirmationMail } from './confirmation-mail';
export { sendErrorPage } from './error-page';
export { createCompanyCard } from './job-cards';
export { findLiveJobPath } from './job-pages';
export { createPageContext, localizeUrl, type PageContext } from './page-context';
export { renderPage, sendPage } from './page-response';
export { getPublicJob } from './public-jobs';
export { consumeFileAllowance, SUBMISSION_LIMIT } from './submit-application';

function registerFlyerRoute(app: HttpApp, context: Context): void {
  app.get(
    '/jobs/:id/flyer.pdf',
    { config: { access: 'member' }, schema: { params: idParamsSchema, querystring: flyerQuerySchema } },
    async (request, reply) => {
      const job = await getJobRow(context, getMember(request).companyId, request.params.id);
      assertJobLive(context, job);
      const languages = request.query.bilingual ? languageSchema.options : [DEFAULT_LANGUAGE];
      const content = await renderFlyer(context, await getPublicJob(context, job.id), languages);
      return sendDownload(reply, { fileName: getFlyerFileName(job.title), mimeType: 'application/pdf', content });
    },
  );
}

/** The routes that a candidate's browser opens. Their errors are pages instead of JSON. */
async function registerHtmlRoutes(app: HttpApp, context: Context): Promise<void> {
  app.setErrorHandler<FastifyError | HttpError>((error, request, reply) => {
    void sendErrorPage(context, reply, convertToHttpError(error, request).statusCode);
  });
  registerPageRoutes(app, context);
  await app.register(async (scope: HttpApp) => registerReportRoutes(scope, context));
  // In a scope of its own, so that the multipart plugin's hooks do not run for page views.
  await app.register((scope: HttpApp) => registerApplyRoutes(scope, context));
}

export const careersModule: ServerModule = {
  migrations: careersMigrations,
  async registerRoutes(app, context) {
    registerFlyerRoute(app, context);
    registerAssetRoutes(app);
    registerSitemapRoutes(app, context);
    await app.register((scope: HttpApp) => registerHtmlRoutes(scope, context));
  },
};
