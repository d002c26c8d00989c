import { formatCompanyLocation } from '@hirebell/contracts/companies';
import { EMPLOYMENT_TYPE_LABELS } from '@hirebell/contracts/jobs';

import type { Context } from '../../platform/context';
import { createNotFoundError } from '../../platform/http/http-error';
import { createCompanyCard } from './job-cards';
import { listCompanyJobs, searchJobs, type JobSearch } from './job-search';
import { renderPage } from './page-response';

export async function renderListingPage(context: Context, search: JobSearch): Promise<string> {
  const { items, nextCursor } = await searchJobs(context, search);
  const { cursor, ...filters } = search;
  const activeFilters = Object.entries(filters).flatMap<[string, string]>(([name, value]) =>
    value ? [[name, String(value)]] : [],
  );
  const preview = {
    path: '/careers',
    description: 'Find work at cafés, shops and other small businesses. Apply in a minute, with no account.',
  };
  return renderPage(
    context.settings,
    'listing',
    { title: 'Jobs at small businesses', preview },
    {
      search,
      employmentTypes: EMPLOYMENT_TYPE_LABELS,
      isFiltered: activeFilters.length > 0,
      jobs: items,
      nextPageUrl: nextCursor && `/careers?${new URLSearchParams([...activeFilters, ['cursor', nextCursor]])}`,
    },
  );
}

export async function renderCompanyPage(context: Context, slug: string, cursor?: string): Promise<string> {
  const row = await context.database
    .selectFrom('companies')
    .select(['id as companyId', 'name as companyName', 'slug as companySlug', 'logoId', 'city', 'region'])
    .where('slug', '=', slug)
    .executeTakeFirstOrThrow(() => createNotFoundError('Company with slug', slug));

  const { items, nextCursor } = await listCompanyJobs(context, row.companyId, cursor);
  const company = createCompanyCard(context.settings, row);
  const location = formatCompanyLocation(row);
  const preview = {
    path: company.path,
    description: `See the open jobs at ${company.name} in ${location}, and apply in a minute.`,
    imageUrl: company.logoUrl,
  };
  return renderPage(
    context.settings,
    'company',
    { title: `Jobs at ${company.name}`, preview: items.length > 0 ? preview : undefined },
    { company, location, jobs: items, nextPageUrl: nextCursor && `${company.path}?cursor=${nextCursor}` },
  );
}
