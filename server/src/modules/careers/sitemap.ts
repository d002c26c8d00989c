import { millisecondsInMinute } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';
import { create } from 'xmlbuilder2';
import { z } from 'zod';

import type { Context } from '../../platform/context';
import type { HttpApp } from '../../platform/server-module';
import { getCompanyPageUrl, getJobPageUrl } from '../ads';

/** Bounds the cost of one request. An index may list 50,000 sitemaps, so the limit is five million live jobs. */
export const JOBS_PER_SITEMAP = 100;

function renderXml(rootName: string, children: object): string {
  const root = { '@xmlns': 'http://www.sitemaps.org/schemas/sitemap/0.9', ...children };
  return create({ encoding: 'UTF-8' }, { [rootName]: root }).end();
}

function selectLiveJobs({ database, clock }: Context) {
  return database.selectFrom('jobs').where('status', '=', 'live').where('expiresAt', '>', clock.now());
}

async function renderSitemap(context: Context, pageNumber: number): Promise<string> {
  const { settings } = context;
  // The offset skips index entries only.
  const pageIds = selectLiveJobs(context)
    .select('id')
    .orderBy('expiresAt')
    .orderBy('id')
    .limit(JOBS_PER_SITEMAP)
    .offset((pageNumber - 1) * JOBS_PER_SITEMAP);
  const jobs = await context.database
    .selectFrom(pageIds.as('page'))
    .innerJoin('jobs', 'jobs.id', 'page.id')
    .innerJoin('companies', 'companies.id', 'jobs.companyId')
    .select(({ fn }) => ['jobs.id', 'slug', fn<Date>('GREATEST', ['postedAt', 'jobs.updatedAt']).as('modifiedAt')])
    .execute();
  const companySlugs = new Set(jobs.map(({ slug }) => slug));
  return renderXml('urlset', {
    url: [
      { loc: `${settings.publicUrl}/careers` },
      ...[...companySlugs].map((slug) => ({ loc: getCompanyPageUrl(settings, slug) })),
      ...jobs.map(({ id, slug, modifiedAt }) => ({
        loc: getJobPageUrl(settings, slug, id),
        lastmod: modifiedAt.toISOString(),
      })),
    ],
  });
}

/** Returns undefined when the sitemap has only one page. */
async function renderSitemapIndex(context: Context): Promise<string | undefined> {
  const { jobCount } = await selectLiveJobs(context)
    .select(({ fn }) => fn.countAll<number>().as('jobCount'))
    .executeTakeFirstOrThrow();
  if (jobCount <= JOBS_PER_SITEMAP) return undefined;
  const urls = Array.from(
    { length: Math.ceil(jobCount / JOBS_PER_SITEMAP) },
    (_value, index) => `${context.settings.publicUrl}/sitemap.xml?page=${index + 1}`,
  );
  return renderXml('sitemapindex', { sitemap: urls.map((loc) => ({ loc })) });
}

function renderRobotsFile({ settings }: Context): string {
  const disallowLines = ['/careers?', '/documents/'].map((prefix) => `Disallow: ${prefix}`);
  return ['User-agent: *', ...disallowLines, '', `Sitemap: ${settings.publicUrl}/sitemap.xml`, ''].join('\n');
}

export function registerSitemapRoutes(app: HttpApp, context: Context): void {
  const config = { access: 'public' } as const;
  const querystring = z.object({ page: z.coerce.number().int().min(1).max(50_000).optional() });
  // The index only says how many pages there are, and counting them reads an index entry of every live job.
  const indexCache = new LRUCache<'index', string>({
    max: 1,
    ttl: millisecondsInMinute,
    fetchMethod: () => renderSitemapIndex(context),
  });

  app.get('/sitemap.xml', { config, schema: { querystring } }, async ({ query: { page } }, reply) => {
    const indexXml = page ? undefined : await indexCache.fetch('index');
    const xml = indexXml ?? (await renderSitemap(context, page ?? 1));
    return reply.type('application/xml; charset=utf-8').send(xml);
  });
  app.get('/robots.txt', { config }, () => renderRobotsFile(context));
}
