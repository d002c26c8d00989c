import { oneTimeCodeSchema } from '@hirebell/contracts/accounts';
import { z } from 'zod';

import type { Context } from '../../platform/context';
import type { HttpApp } from '../../platform/server-module';
import { getJobPageUrl } from '../ads';
import { sendErrorPage } from './error-page';
import { JobPageCache } from './job-page-cache';
import { renderEndedPage } from './job-pages';
import { jobSearchSchema } from './job-search';
import { renderCompanyPage, renderListingPage } from './listing-pages';
import { sendPage } from './page-response';
import { isVisitorRequest, PageViewCounter, resolveSourceId } from './page-views';
import { findLiveRound, getPublicJob, getPublicJobByShortCode } from './public-jobs';
import { companyParamsSchema, JOB_PAGE_ROUTE, jobPageRouteSchema, sourceQuerySchema } from './route-schemas';

const config = { access: 'public' } as const;

// A short code has the alphabet and length of a one-time code, and is also typed by hand.
const shortLinkParamsSchema = z.object({ shortCode: oneTimeCodeSchema.toLowerCase() });

function registerJobPageRoute(app: HttpApp, context: Context): void {
  const { settings } = context;
  const pageCache = new JobPageCache(context);
  const viewCounter = new PageViewCounter(context);
  app.addHook('onClose', () => viewCounter.flushViews());

  app.get(JOB_PAGE_ROUTE, { config, schema: jobPageRouteSchema }, async (request, reply) => {
    const { companySlug, jobId } = request.params;
    const { source } = request.query;
    const sourceId = resolveSourceId(context, source);

    let page = await pageCache.findPage(companySlug, jobId);
    if (!page) {
      const job = await getPublicJob(context, jobId);
      const liveRound = await findLiveRound(context, job);
      if (!liveRound) return sendPage(settings, reply.code(410), await renderEndedPage(context, job));
      if (liveRound !== job || companySlug !== job.companySlug)
        return reply.redirect(getJobPageUrl(settings, job.companySlug, liveRound.id, source && sourceId));
      page = pageCache.addPage(job);
    }
    if (isVisitorRequest(request)) viewCounter.recordView(jobId, sourceId);
    return sendPage(settings, reply, page);
  });
}

export function registerPageRoutes(app: HttpApp, context: Context): void {
  const { settings } = context;

  app.get('/', { config }, (_request, reply) => reply.redirect('/careers'));

  app.get('/careers', { config, schema: { querystring: jobSearchSchema } }, async (request, reply) =>
    sendPage(settings, reply, await renderListingPage(context, request.query)),
  );

  app.get(
    '/careers/:companySlug',
    { config, schema: { params: companyParamsSchema, querystring: jobSearchSchema.pick({ cursor: true }) } },
    async ({ params, query }, reply) =>
      sendPage(settings, reply, await renderCompanyPage(context, params.companySlug, query.cursor)),
  );

  registerJobPageRoute(app, context);

  app.get(
    '/j/:shortCode',
    { config, schema: { params: shortLinkParamsSchema, querystring: sourceQuerySchema } },
    async ({ params, query }, reply) => {
      const job = await getPublicJobByShortCode(context, params.shortCode);
      const { id } = (await findLiveRound(context, job)) ?? job;
      return reply.redirect(
        getJobPageUrl(settings, job.companySlug, id, resolveSourceId(context, query.source, 'link')),
      );
    },
  );

  // A browser that opens an unknown path gets a page. Other clients get the API's JSON error.
  app.get('/*', { config, schema: { hide: true } }, (request, reply) =>
    request.headers.accept?.includes('text/html') ? sendErrorPage(settings, reply, 404) : reply.callNotFound(),
  );
}
