import multipart from '@fastify/multipart';
import type { FastifyError } from 'fastify';

import type { Context } from '../../platform/context';
import { convertToHttpError } from '../../platform/http/error-handler';
import { HttpError } from '../../platform/http/http-error';
import type { HttpApp } from '../../platform/server-module';
import { registerUploadReader } from '../../platform/uploads/request-uploads';
import { readApplicationRequest, type ApplicationRequest } from './application-request';
import { getJobPagePath } from './job-cards';
import {
  renderAppliedPage,
  renderEndedPage,
  renderRejectedFormPage,
  renderRemovedPage,
  type FormRejection,
} from './job-pages';
import { createPageContext, localizeUrl, type PageContext } from './page-context';
import { sendPage } from './page-response';
import { resolveSourceId } from './page-views';
import { getPendingResume } from './pending-resumes';
import { findPublicJob, getCurrentRound, getPublicJob, isJobLive } from './public-jobs';
import { JOB_PAGE_ROUTE, jobPageRouteSchema } from './route-schemas';
import { submitApplication } from './submit-application';

/** A rate limit or a server fault keeps the typed text, but stores no file. */
function convertToRejection(
  { texts }: PageContext,
  statusCode: number,
  { values, upload }: ApplicationRequest,
): FormRejection {
  return {
    statusCode,
    reason: statusCode === 429 ? texts.applyForm.rateLimited : texts.applyForm.serverError,
    errors: upload ? { resume: texts.formErrors.fileLost } : {},
    pendingResume: upload ? undefined : getPendingResume(values),
  };
}

export async function registerApplyRoutes(app: HttpApp, context: Context): Promise<void> {
  const { settings } = context;
  const routeOptions = { config: { access: 'public' }, schema: jobPageRouteSchema } as const;
  await app.register(multipart);
  const readUpload = registerUploadReader(app);

  app.post(JOB_PAGE_ROUTE, routeOptions, async (request, reply) => {
    const pageContext = createPageContext(context, request);
    const form = await readApplicationRequest(request, readUpload);
    const viewedJob = await findPublicJob(context, request.params.jobId);
    if (!viewedJob || viewedJob.removalReason)
      return sendPage(settings, reply.code(404), renderRemovedPage(pageContext, form.values));
    const job = await getCurrentRound(context, viewedJob);
    if (!isJobLive(context, job))
      return sendPage(settings, reply.code(410), await renderEndedPage(pageContext, job, form.values));

    const sourceId = resolveSourceId(context, request.query.source);
    const submission = { ...form, viewedJobId: viewedJob.id, sourceId, ipAddress: request.ip };
    const rejection = await submitApplication(pageContext, job, submission).catch((error: FastifyError | HttpError) => {
      const { statusCode, options } = convertToHttpError(error, request);
      void reply.headers(options.headers ?? {});
      return convertToRejection(pageContext, statusCode, form);
    });
    if (!rejection) return reply.redirect(localizeUrl(pageContext, `${getJobPagePath(settings, job)}/applied`), 303);

    const page = renderRejectedFormPage(pageContext, job, { ...rejection, viewedJob, sourceId, values: form.values });
    return sendPage(settings, reply.code(rejection.statusCode), page);
  });

  app.get(`${JOB_PAGE_ROUTE}/applied`, routeOptions, async (request, reply) => {
    const job = await getPublicJob(context, request.params.jobId);
    return sendPage(settings, reply, await renderAppliedPage(createPageContext(context, request), job));
  });
}
