import { getFieldErrors } from '@hirebell/contracts/common';
import { jobReportSchema, MAX_REPORT_DETAILS_LENGTH } from '@hirebell/contracts/job-reports';
import { z } from 'zod';

import type { Context } from '../../platform/context';
import { registerFormBodyParser } from '../../platform/http/form-body';
import type { HttpApp } from '../../platform/server-module';
import { storeJobReport } from '../moderation';
import type { FormValues } from './application-request';
import { sendErrorPage } from './error-page';
import { createJobCard, getJobPagePath } from './job-cards';
import { createPageContext, localizeUrl, type PageContext } from './page-context';
import { renderPage, sendPage } from './page-response';
import { getPublicJob, type PublicJob } from './public-jobs';
import { JOB_PAGE_ROUTE, jobPageRouteSchema } from './route-schemas';

const REPORT_ROUTE = `${JOB_PAGE_ROUTE}/report`;

interface RejectedReport {
  values?: FormValues;
  fieldErrors?: FormValues;
  isRateLimited?: boolean;
}

function renderReportPage(
  context: PageContext,
  job: PublicJob,
  { values = {}, fieldErrors = {}, isRateLimited }: RejectedReport = {},
): string {
  const texts = context.texts.jobReport;
  const errors = {
    reason: fieldErrors.reason && texts.reasonRequired,
    details: fieldErrors.details && texts.formatDetailsTooLong(MAX_REPORT_DETAILS_LENGTH),
    email: fieldErrors.email && texts.emailInvalid,
  };
  const pageData = { job: createJobCard(context, job), form: { values, errors }, isRateLimited };
  return renderPage(context, 'report', { title: texts.heading }, pageData);
}

export function registerReportRoutes(app: HttpApp, context: Context): void {
  const { settings } = context;
  const config = { access: 'public' } as const;
  const schema = { params: jobPageRouteSchema.params };
  const formSchema = { ...schema, body: z.record(z.string(), z.string()) };
  registerFormBodyParser(app);

  app.get(REPORT_ROUTE, { config, schema }, async (request, reply) => {
    const job = await getPublicJob(context, request.params.jobId);
    if (job.removalReason) return sendErrorPage(context, reply, 404);
    return sendPage(settings, reply, renderReportPage(createPageContext(context, request), job));
  });

  app.post(REPORT_ROUTE, { config, schema: formSchema }, async (request, reply) => {
    const pageContext = createPageContext(context, request);
    const job = await getPublicJob(context, request.params.jobId);
    const { data: report, error } = jobReportSchema.safeParse(request.body);
    if (report && (await storeJobReport(context, job, report, request.ip)))
      return reply.redirect(localizeUrl(pageContext, `${getJobPagePath(settings, job)}/reported`), 303);

    const rejection = { values: request.body, fieldErrors: error && getFieldErrors(error), isRateLimited: !error };
    return sendPage(settings, reply.code(error ? 400 : 429), renderReportPage(pageContext, job, rejection));
  });

  app.get(`${JOB_PAGE_ROUTE}/reported`, { config, schema }, (request, reply) => {
    const pageContext = createPageContext(context, request);
    const head = { title: pageContext.texts.jobReport.sent.heading };
    return sendPage(settings, reply, renderPage(pageContext, 'reported', head, {}));
  });
}
