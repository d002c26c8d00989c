import { oneTimeCodeSchema } from '@hirebell/contracts/accounts';
import { z } from 'zod';

import type { Context } from '../../platform/context';
import type { HttpApp } from '../../platform/server-module';
import { getJobPageUrl } from '../ads';
import { sendErrorPage } from './error-page';
import { renderEndedPage, renderJobPage } from './job-pages';
import { renderCompanyPage, renderListingPage } from './listing-pages';
import { createPageContext, localizeUrl } from './page-context';
import { sendPage } from './page-response';
import { isVisitorRequest, recordPageView, resolveSourceId } from './page-views';
import { getCurrentRound, getPublicJob, getPublicJobByShortCode, isJobLive } from './public-jobs';
import {
  companyParamsSchema,
  JOB_PAGE_ROUTE,
  jobPageRouteSchema,
  jobSearchSchema,
  sourceQuerySchema,
} from './route-schemas';

const config = { access: 'public' } as const;

// A short code has the alphabet and length of a one-time code, and is also typed by hand.
const shortLinkParamsSchema = z.object({ shortCode: oneTimeCodeSchema.toLowerCase() });

function registerJobPageRoute(app: HttpApp, context: Context): void {
  const { settings } = context;

  // A lower level misses the JSON-LD's repetition of a long description.
  const compress = { zlibOptions: { level: 6 } };
  app.get(JOB_PAGE_ROUTE, { config, compress, schema: jobPageRouteSchema }, async (request, reply) => {
    const { companySlug, jobId } = request.params;
    const { source, preview } = request.query;
    const sourceId = resolveSourceId(context, source);
    const pageContext = createPageContext(context, request);

    const job = await getCurrentRound(context, await getPublicJob(context, jobId));
    if (job.removalReason) return sendErrorPage(context, reply, 404);
    if (!isJobLive(context, job)) return sendPage(settings, reply.code(410), await renderEndedPage(pageContext, job));
    if (job.id !== jobId || job.companySlug !== companySlug)
      return reply.redirect(
        localizeUrl(pageContext, getJobPageUrl(settings, job.companySlug, job.id, source && sourceId)),
      );
    if (!preview && isVisitorRequest(request)) await recordPageView(context, jobId, sourceId);
    return sendPage(settings, reply, renderJobPage(pageContext, job));
  });
}

export function registerPageRoutes(app: HttpApp, context: Context): void {
  const { settings } = context;

  app.get('/', { config }, (request, reply) =>
    reply.redirect(localizeUrl(createPageContext(context, request), '/careers')),
  );

  app.get('/careers', { config, schema: { querystring: jobSearchSchema } }, async (request, reply) =>
    sendPage(settings, reply, await renderListingPage(createPageContext(context, request), request.query)),
  );

  app.get(
    '/careers/:companySlug',
    { config, schema: { params: companyParamsSchema, querystring: jobSearchSchema.pick({ cursor: true }) } },
    async (request, reply) =>
      sendPage(
        settings,
        reply,
        await renderCompanyPage(createPageContext(context, request), request.params.companySlug, request.query.cursor),
      ),
  );

  registerJobPageRoute(app, context);

  app.get(
    '/j/:shortCode',
    { config, schema: { params: shortLinkParamsSchema, querystring: sourceQuerySchema } },
    async (request, reply) => {
      const job = await getPublicJobByShortCode(context, request.params.shortCode);
      const { id } = await getCurrentRound(context, job);
      const url = getJobPageUrl(settings, job.companySlug, id, resolveSourceId(context, request.query.source, 'link'));
      return reply.redirect(localizeUrl(createPageContext(context, request), url));
    },
  );

  // A browser that opens an unknown path gets a page. Other clients get the API's JSON error.
  app.get('/*', { config, schema: { hide: true } }, (request, reply) =>
    request.headers.accept?.includes('text/html') ? sendErrorPage(context, reply, 404) : reply.callNotFound(),
  );
}
