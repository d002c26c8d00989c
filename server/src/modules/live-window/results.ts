import { calculateCostPerApplicant, type JobResults } from '@hirebell/contracts/results';

import { getSourceName } from '../../adapters/board-catalog';
import type { Context } from '../../platform/context';
import { prepareQuery } from '../../platform/database/prepared-query';
import { createNotFoundError } from '../../platform/http/http-error';
import { countDailyApplicants, type JobDates } from './daily-applicants';

type SourceResult = JobResults['sources'][number];

const selectJobDates = prepareQuery((database, { companyId, jobId }: { companyId: string; jobId: string }) =>
  database
    .selectFrom('jobs')
    .innerJoin('companies', 'companies.id', 'jobs.companyId')
    .select(['jobs.id', 'postedAt', 'expiresAt', 'closedAt', 'timeZone'])
    .where('jobs.id', '=', jobId)
    .where('companyId', '=', companyId),
);

const selectApplicantCounts = prepareQuery((database, { jobId }: { jobId: string }) =>
  database
    .selectFrom('applicant_counts')
    .select(['facet', 'facetValue', 'applicantCount'])
    .where('jobId', '=', jobId)
    .where('facet', 'in', ['stage', 'source'])
    .where('applicantCount', '>', 0),
);

const selectPageViews = prepareQuery((database, { jobId }: { jobId: string }) =>
  database.selectFrom('page_views').select(['sourceId', 'viewCount']).where('jobId', '=', jobId),
);

const selectPostingLines = prepareQuery((database, { jobId }: { jobId: string }) =>
  database
    .selectFrom('postings')
    .leftJoin('posting_lines', 'posting_lines.postingId', 'postings.id')
    .select(['baseAmount', 'total', 'currency', 'boardId', 'boardName', 'amount', 'posting_lines.refundedAt'])
    .where('jobId', '=', jobId)
    .where('postings.status', '=', 'succeeded')
    .orderBy('boardName'),
);

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function compareSources(left: SourceResult, right: SourceResult): number {
  return (
    right.applicantCount - left.applicantCount ||
    right.pageViewCount - left.pageViewCount ||
    left.name.localeCompare(right.name)
  );
}

export async function calculateJobResults(context: Context, job: JobDates, timeZone: string): Promise<JobResults> {
  const { database, boardCatalog, settings } = context;
  const parameters = { jobId: job.id };
  const [countRows, viewRows, postingRows, dailyApplicants] = await Promise.all([
    selectApplicantCounts(database, parameters),
    selectPageViews(database, parameters),
    selectPostingLines(database, parameters),
    countDailyApplicants(context, job, timeZone),
  ]);

  const sourceRows = countRows.filter(({ facet }) => facet === 'source');
  const hiredRow = countRows.find(({ facet, facetValue }) => facet === 'stage' && facetValue === 'hired');
  const applicantCounts = new Map(sourceRows.map((row) => [row.facetValue, row.applicantCount]));
  const viewCounts = new Map(viewRows.map((row) => [row.sourceId, row.viewCount]));
  const sources = Array.from(new Set([...applicantCounts.keys(), ...viewCounts.keys()]), (sourceId) => ({
    sourceId,
    name: getSourceName(boardCatalog, sourceId),
    applicantCount: applicantCounts.get(sourceId) ?? 0,
    pageViewCount: viewCounts.get(sourceId) ?? 0,
  }));

  const premiumBoards = postingRows.flatMap(({ boardId, boardName, amount, refundedAt }) => {
    if (boardId === null || boardName === null || amount === null) return [];
    const applicantCount = applicantCounts.get(boardId) ?? 0;
    const costPerApplicant = calculateCostPerApplicant(refundedAt ? 0 : amount, applicantCount);
    return [{ boardId, boardName, amount, refunded: refundedAt !== null, applicantCount, costPerApplicant }];
  });

  const [posting] = postingRows;
  const totalCost =
    (posting?.total ?? 0) - sumValues(premiumBoards.map((board) => (board.refunded ? board.amount : 0)));
  const applicantCount = sumValues([...applicantCounts.values()]);
  return {
    pageViewCount: sumValues([...viewCounts.values()]),
    applicantCount,
    hiredCount: hiredRow?.applicantCount ?? 0,
    currency: posting?.currency ?? settings.billingCurrency,
    baseAmount: posting?.baseAmount ?? 0,
    totalCost,
    costPerApplicant: calculateCostPerApplicant(totalCost, applicantCount),
    dailyApplicants,
    sources: sources.sort(compareSources),
    premiumBoards,
  };
}

export async function getJobResults(context: Context, companyId: string, jobId: string): Promise<JobResults> {
  const [job] = await selectJobDates(context.database, { companyId, jobId });
  if (!job) throw createNotFoundError('Job', jobId);
  return calculateJobResults(context, job, job.timeZone);
}
