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
import { sendPage } from './page-response';
import { resolveSourceId } from './page-views';
import { getPendingResume } from './pending-resumes';
import { findPublicJob, getCurrentRound, getPublicJob, isJobLive } from './public-jobs';
import { JOB_PAGE_ROUTE, jobPageRouteSchema } from './route-schemas';
import { submitApplication } from './submit-application';

/** A rate limit or a server fault keeps the typed text, but stores no file. */
function convertToRejection(statusCode: number, { values, upload }: ApplicationRequest): FormRejection {
  return {
    statusCode,
    reason:
      statusCode === 429
        ? 'Too many applications came from your network. We kept your answers: try again in an hour, or on mobile data.'
        : 'Something went wrong on our side. We kept your answers: please send them again in a moment.',
    errors: upload ? { resume: 'Choose your file again.' } : {},
    pendingResume: upload ? undefined : getPendingResume(values),
  };
}

export async function registerApplyRoutes(app: HttpApp, context: Context): Promise<void> {
  const { settings } = context;
  const routeOptions = { config: { access: 'public' }, schema: jobPageRouteSchema } as const;
  await app.register(multipart);
  const readUpload = registerUploadReader(app);

  app.post(JOB_PAGE_ROUTE, routeOptions, async (request, reply) => {
    const form = await readApplicationRequest(request, readUpload);
    const viewedJob = await findPublicJob(context, request.params.jobId);
    if (!viewedJob) return sendPage(settings, reply.code(404), renderRemovedPage(settings, form.values));
    const job = await getCurrentRound(context, viewedJob);
    if (!isJobLive(context, job))
      return sendPage(settings, reply.code(410), await renderEndedPage(context, job, form.values));

    const sourceId = resolveSourceId(context, request.query.source);
    const submission = { ...form, viewedJobId: viewedJob.id, sourceId, ipAddress: request.ip };
    const rejection = await submitApplication(context, job, submission).catch((error: FastifyError | HttpError) => {
      const { statusCode, options } = convertToHttpError(error, request);
      void reply.headers(options.headers ?? {});
      return convertToRejection(statusCode, form);
    });
    if (!rejection) return reply.redirect(`${getJobPagePath(settings, job)}/applied`, 303);

    const page = renderRejectedFormPage(settings, job, { ...rejection, viewedJob, sourceId, values: form.values });
    return sendPage(settings, reply.code(rejection.statusCode), page);
  });

  app.get(`${JOB_PAGE_ROUTE}/applied`, routeOptions, async (request, reply) =>
    sendPage(settings, reply, await renderAppliedPage(context, await getPublicJob(context, request.params.jobId))),
  );
}
