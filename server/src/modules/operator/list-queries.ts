import { findScamPhrases } from '@hirebell/contracts/ad-check/scam-rules';
import { subMinutes } from 'date-fns/subMinutes';

import { parseJsonColumn } from '../../platform/database/columns';
import { mapSupportRequest } from '../support';
import type { OperatorContext } from './runtime';

export const MAX_LISTED_ROWS = 200;
const OVERDUE_PAYMENT_MINUTES = 10;

/** Returns tasks whose last attempt failed: those that have stopped first, then those that are still retried. */
export function listFailedTasks({ database }: OperatorContext) {
  return database
    .selectFrom('tasks')
    .select(['id', 'type', 'uniqueKey', 'attemptCount', 'lastError', 'failedAt', 'runAt as nextAttemptAt'])
    .where('lastError', 'is not', null)
    .orderBy('failedAt', 'desc')
    .orderBy('attemptCount', 'desc')
    .limit(MAX_LISTED_ROWS)
    .execute();
}

export function listUnresolvedPayments({ database, clock }: OperatorContext) {
  return database
    .selectFrom('postings')
    .select(['id as postingId', 'companyId', 'jobId', 'total', 'currency', 'createdAt', 'escalatedAt'])
    .where('status', '=', 'pending')
    .where('createdAt', '<', subMinutes(clock.now(), OVERDUE_PAYMENT_MINUTES))
    .orderBy('createdAt')
    .limit(MAX_LISTED_ROWS)
    .execute();
}

export function listJobReports({ database }: OperatorContext) {
  return database
    .selectFrom('job_reports')
    .innerJoin('jobs', 'jobs.id', 'job_reports.jobId')
    .innerJoin('companies', 'companies.id', 'jobs.companyId')
    .selectAll('job_reports')
    .select(['title', 'status as jobStatus', 'removalReason', 'companyId', 'name as companyName'])
    .orderBy('job_reports.id', 'desc')
    .limit(MAX_LISTED_ROWS)
    .execute();
}

export async function listPendingReviews({ database }: OperatorContext) {
  const rows = await database
    .selectFrom('ad_reviews')
    .innerJoin('companies', 'companies.id', 'ad_reviews.companyId')
    .select([
      'ad_reviews.id as reviewId',
      'ad_reviews.createdAt',
      'jobId',
      'companyId',
      'name as companyName',
      'adText',
    ])
    .where('ad_reviews.approvedAt', 'is', null)
    .orderBy('ad_reviews.createdAt', 'desc')
    .limit(MAX_LISTED_ROWS)
    .execute();
  return rows.map(({ adText, ...row }) => {
    const ad = parseJsonColumn(adText);
    return { ...row, phrases: findScamPhrases(ad).map(({ phrase }) => phrase), ...ad };
  });
}

export async function listSupportRequests({ database }: OperatorContext) {
  const rows = await database
    .selectFrom('support_requests')
    .innerJoin('users', 'users.id', 'support_requests.userId')
    .innerJoin('companies', 'companies.id', 'support_requests.companyId')
    .selectAll('support_requests')
    .select(['email', 'companies.name as companyName'])
    .orderBy('referenceNumber', 'desc')
    .limit(MAX_LISTED_ROWS)
    .execute();
  return rows.map(mapSupportRequest);
}

export function listOperatorActions({ database }: OperatorContext) {
  return database.selectFrom('operator_actions').selectAll().orderBy('id', 'desc').limit(MAX_LISTED_ROWS).execute();
}
