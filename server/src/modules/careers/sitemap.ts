import { z } from 'zod';

import { renderTemplate } from '../../assets';
import type { Context } from '../../context';
import type { HttpApp } from '../../server-module';
import { getCompanyPageUrl, getJobPageUrl } from '../../urls';
import { CompressibleBody } from './compressible-body';

/** Bounds the cost of one request. robots.txt lists every sitemap page. */
const JOBS_PER_SITEMAP = 5000;

function selectLiveJobs({ database, clock }: Context) {
  return database.selectFrom('jobs').where('status', '=', 'live').where('expiresAt', '>', clock.now());
}

async function renderSitemap(context: Context, pageNumber: number): Promise<string> {
  const { settings } = context;
  const jobs = await selectLiveJobs(context)
    .innerJoin('companies', 'companies.id', 'jobs.companyId')
    .select(({ fn }) => ['jobs.id', 'slug', fn<Date>('GREATEST', ['postedAt', 'jobs.updatedAt']).as('modifiedAt')])
    .orderBy('expiresAt')
    .orderBy('jobs.id')
    .limit(JOBS_PER_SITEMAP)
    .offset((pageNumber - 1) * JOBS_PER_SITEMAP)
    .execute();
  const companySlugs = new Set(jobs.map(({ slug }) => slug));
  return renderTemplate('careers/sitemap', {
    entries: [
      { url: `${settings.publicUrl}/careers` },
      ...[...companySlugs].map((slug) => ({ url: getCompanyPageUrl(settings, slug) })),
      ...jobs.map(({ id, slug, modifiedAt }) => ({ url: getJobPageUrl(settings, slug, id), modifiedAt })),
    ],
  });
}

async function renderRobotsFile(context: Context): Promise<string> {
  const { jobCount } = await selectLiveJobs(context)
    .select(({ fn }) => fn.countAll<number>().as('jobCount'))
    .executeTakeFirstOrThrow();
  const sitemapLines = Array.from(
    { length: Math.max(1, Math.ceil(jobCount / JOBS_PER_SITEMAP)) },
    (_value, index) => `Sitemap: ${context.settings.publicUrl}/sitemap.xml${index > 0 ? `?page=${index + 1}` : ''}`,
  );
  const disallowLines = ['/careers?', '/documents/'].map((prefix) => `Disallow: ${prefix}`);
  return ['User-agent: *', ...disallowLines, '', ...sitemapLines, ''].join('\n');
}

export function registerSitemapRoutes(app: HttpApp, context: Context): void {
  const config = { access: 'public' } as const;
  const querystring = z.object({ page: z.coerce.number().int().min(1).max(10_000).default(1) });

  app.get('/sitemap.xml', { config, schema: { querystring } }, async (request, reply) =>
    new CompressibleBody('application/xml', await renderSitemap(context, request.query.page)).sendContent(reply),
  );
  app.get('/robots.txt', { config }, () => renderRobotsFile(context));
}
