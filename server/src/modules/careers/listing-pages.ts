import { formatCompanyLocation } from '@hirebell/contracts/companies';

import { createNotFoundError } from '../../platform/http/http-error';
import { SEARCH_RADIUS_MILES } from '../job-search';
import { formatToponymLabel } from '../locations';
import { createCompanyCard } from './job-cards';
import { listLiveJobs, listMatchingJobs } from './job-lists';
import type { PageContext } from './page-context';
import { renderPage } from './page-response';
import type { JobSearch } from './route-schemas';

const MAX_OTHER_TOPONYM_COUNT = 3;

function getListingPath(search: JobSearch): string {
  const entries = Object.entries(search).flatMap<[string, string]>(([name, value]) =>
    value ? [[name, String(value)]] : [],
  );
  return `/careers?${new URLSearchParams(entries)}`;
}

export async function renderListingPage(context: PageContext, search: JobSearch): Promise<string> {
  const { cursor, ...filters } = search;
  const isFiltered = Object.values(filters).some(Boolean);
  const { items, nextCursor, toponyms } = isFiltered
    ? await listMatchingJobs(context, search)
    : { ...(await listLiveJobs(context, { cursor })), toponyms: [] };
  const [toponymLabel, ...otherLabels] = new Set(toponyms.map(formatToponymLabel));
  const preview = {
    path: '/careers',
    description: context.texts.listing.description,
  };
  return renderPage(
    context,
    'listing',
    { title: context.texts.listing.title, preview },
    {
      search,
      isFiltered,
      toponymLabel,
      radiusMiles: SEARCH_RADIUS_MILES,
      otherToponyms: otherLabels
        .slice(0, MAX_OTHER_TOPONYM_COUNT)
        .map((label) => ({ label, url: getListingPath({ ...filters, location: label }) })),
      jobs: items,
      nextPageUrl: nextCursor && getListingPath({ ...filters, cursor: nextCursor }),
    },
  );
}

export async function renderCompanyPage(context: PageContext, slug: string, cursor?: string): Promise<string> {
  const row = await context.database
    .selectFrom('companies')
    .select(['id as companyId', 'name as companyName', 'slug as companySlug', 'logoId', 'city', 'region'])
    .where('slug', '=', slug)
    .executeTakeFirstOrThrow(() => createNotFoundError('Company with slug', slug));

  const { items, nextCursor } = await listLiveJobs(context, { companyId: row.companyId, cursor });
  const company = createCompanyCard(context.settings, row);
  const texts = context.texts.listing.company;
  const location = formatCompanyLocation(row);
  const preview = {
    path: company.path,
    description: texts.formatDescription(company.name, location),
    imageUrl: company.logoUrl,
  };
  return renderPage(
    context,
    'company',
    { title: texts.formatTitle(company.name), preview: items.length > 0 ? preview : undefined },
    { company, location, jobs: items, nextPageUrl: nextCursor && `${company.path}?cursor=${nextCursor}` },
  );
}
