import { idSchema, type Page } from '@hirebell/contracts/common';
import type { NotNull } from 'kysely';
import { z } from 'zod';

import { createPage, decodeCursor } from '../../platform/http/pagination';
import { JOB_TERM_COLUMNS } from '../ads';
import { searchJobs } from '../job-search';
import { createJobCard, type JobCard } from './job-cards';
import type { PageContext } from './page-context';
import type { JobSearch } from './route-schemas';

const PAGE_SIZE = 20;

const sortKeySchema = z.tuple([z.coerce.date(), idSchema]);

/** Leaves out a job that was deleted after `page` was read. */
async function loadJobCards<Item extends { jobId: string }>(
  context: PageContext,
  { items, nextCursor }: Page<Item>,
): Promise<Page<JobCard & Item>> {
  if (items.length === 0) return { items: [], nextCursor };
  const jobIds = items.map(({ jobId }) => jobId);
  const rows = await context.database
    .selectFrom('jobs')
    .innerJoin('companies', 'companies.id', 'jobs.companyId')
    .select(['jobs.id', 'title', 'location', 'remote', 'employmentType', 'postedAt'])
    .select(['payMin', 'payMax', 'payPeriod', 'jobs.currency', ...JOB_TERM_COLUMNS])
    .select(['companyId', 'name as companyName', 'slug as companySlug', 'logoId', 'timeZone'])
    .where('jobs.id', 'in', jobIds)
    .$narrowType<{ postedAt: NotNull }>()
    .execute();
  const cards = items.flatMap((item) => {
    const row = rows.find(({ id }) => id === item.jobId);
    return row ? [Object.assign(createJobCard(context, row), item)] : [];
  });
  return { items: cards, nextCursor };
}

/** Lists the live jobs of one company or of all, newest first. */
export async function listLiveJobs(
  context: PageContext,
  { companyId, cursor }: { companyId?: string; cursor?: string },
): Promise<Page<JobCard>> {
  let query = context.database
    .selectFrom('jobs')
    .select(['id', 'expiresAt'])
    .where('status', '=', 'live')
    .where('expiresAt', '>', context.clock.now());
  if (companyId) query = query.where('companyId', '=', companyId);
  if (cursor) {
    const [expiresAt, id] = decodeCursor(cursor, sortKeySchema);
    query = query.where((eb) => eb('expiresAt', '<', expiresAt).or(eb('expiresAt', '=', expiresAt).and('id', '<', id)));
  }
  const rows = await query
    .orderBy('expiresAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return loadJobCards(
    context,
    createPage(
      rows,
      PAGE_SIZE,
      ({ expiresAt, id }) => [expiresAt, id],
      ({ id }) => ({ jobId: id }),
    ),
  );
}

export async function listMatchingJobs(context: PageContext, search: JobSearch) {
  const { toponyms, ...page } = await searchJobs(context, search, PAGE_SIZE);
  return { ...(await loadJobCards(context, page)), toponyms };
}
