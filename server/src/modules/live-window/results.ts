import { sumCompletedRefunds } from '@hirebell/contracts/refunds';
import { calculateCostPerPerson, type JobResults } from '@hirebell/contracts/results';

import { getSourceName } from '../../adapters/board-catalog';
import type { Context } from '../../platform/context';
import { listJobRefunds } from '../billing';
import type { JobRow } from '../jobs';
import { countDailyApplicants } from './daily-applicants';

type SourceResult = JobResults['sources'][number];

function countApplicantsBySource({ database }: Context, jobId: string) {
  return database
    .selectFrom('applicants')
    .select((eb) => [
      'sourceBoardId',
      eb.fn.countAll<number>().as('applicantCount'),
      eb.fn.sum<number>('reachedInterview').as('interviewCount'),
      eb.fn.sum<number>(eb('stage', '=', 'hired')).as('hiredCount'),
    ])
    .where('jobId', '=', jobId)
    .groupBy('sourceBoardId')
    .execute();
}

function listPaidLines({ database }: Context, jobId: string) {
  return database
    .selectFrom('postings')
    .leftJoin('posting_lines', 'posting_lines.postingId', 'postings.id')
    .select(['baseAmount', 'total', 'currency', 'boardId', 'boardName', 'amount', 'withdrawnAt', 'refundedAt'])
    .where('jobId', '=', jobId)
    .where('postings.status', '=', 'succeeded')
    .orderBy('boardName')
    .execute();
}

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

export async function calculateJobResults(context: Context, job: JobRow, timeZone: string): Promise<JobResults> {
  const { database, boardCatalog, settings } = context;
  const [sourceRows, viewRows, postingRows, refunds, dailyApplicants] = await Promise.all([
    countApplicantsBySource(context, job.id),
    database.selectFrom('page_views').select(['sourceId', 'viewCount']).where('jobId', '=', job.id).execute(),
    listPaidLines(context, job.id),
    listJobRefunds(context, job.id),
    countDailyApplicants(context, job, timeZone),
  ]);

  const applicantCounts = new Map(sourceRows.map((row) => [row.sourceBoardId, row.applicantCount]));
  const hiredCounts = new Map(sourceRows.map((row) => [row.sourceBoardId, row.hiredCount]));
  const viewCounts = new Map(viewRows.map((row) => [row.sourceId, row.viewCount]));
  const sources = Array.from(new Set([...applicantCounts.keys(), ...viewCounts.keys()]), (sourceId) => ({
    sourceId,
    name: getSourceName(boardCatalog, sourceId),
    applicantCount: applicantCounts.get(sourceId) ?? 0,
    hiredCount: hiredCounts.get(sourceId) ?? 0,
    pageViewCount: viewCounts.get(sourceId) ?? 0,
  }));

  const premiumBoards = postingRows.flatMap(({ boardId, boardName, amount, withdrawnAt, refundedAt }) => {
    if (boardId === null || boardName === null || amount === null) return [];
    const applicantCount = applicantCounts.get(boardId) ?? 0;
    const costPerApplicant = calculateCostPerPerson(refundedAt ? 0 : amount, applicantCount);
    const refundState = { refunded: refundedAt !== null, refundPending: withdrawnAt !== null && refundedAt === null };
    return [{ boardId, boardName, amount, ...refundState, applicantCount, costPerApplicant }];
  });

  const [posting] = postingRows;
  const totalCost = (posting?.total ?? 0) - sumCompletedRefunds(refunds);
  const applicantCount = sumValues([...applicantCounts.values()]);
  const hiredCount = sumValues([...hiredCounts.values()]);
  return {
    pageViewCount: sumValues([...viewCounts.values()]),
    applicantCount,
    interviewCount: sumValues(sourceRows.map((row) => row.interviewCount)),
    hiredCount,
    currency: posting?.currency ?? settings.billingCurrency,
    baseAmount: posting?.baseAmount ?? 0,
    totalCost,
    refunds,
    costPerApplicant: calculateCostPerPerson(totalCost, applicantCount),
    costPerHire: calculateCostPerPerson(totalCost, hiredCount),
    dailyApplicants,
    sources: sources.sort(compareSources),
    premiumBoards,
  };
}
