import { getEffectiveStatus } from '@hirebell/contracts/live-window';
import type { PastApplicant, PastApplicantsQuery } from '@hirebell/contracts/past-applicants';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import { calculateAverageRating } from '../applicants';
import { getRoleKey } from '../nearby-pay';

const MIN_AVERAGE_RATING = 4;
const MAX_JOB_COUNT = 500;
const MAX_APPLICATION_COUNT = 50;

async function listEarlierRounds({ database }: Context, companyId: string, query: PastApplicantsQuery) {
  const jobs = await database
    .selectFrom('jobs')
    .select(['id', 'title', 'repostOfJobId', 'status', 'expiresAt'])
    .where('companyId', '=', companyId)
    .where('postedAt', 'is not', null)
    .where('removalReason', 'is', null)
    .orderBy('listedAt', 'desc')
    .limit(MAX_JOB_COUNT)
    .execute();
  const previousIds = new Map(jobs.map((job) => [job.id, job.repostOfJobId ?? undefined]));
  const roundIds = new Set<string>();
  for (let jobId = query.previousJobId; jobId; jobId = previousIds.get(jobId)) roundIds.add(jobId);

  const roleKey = getRoleKey(query.title);
  return jobs.filter((job) => roundIds.has(job.id) || (roleKey !== '' && getRoleKey(job.title) === roleKey));
}

/**
 * Lists each person once, the shortlisted first, and no one who withdrew, was hired or has an offer. A high rating
 * counts only once its job has ended, because the team is still deciding until then.
 */
export async function listPastApplicants(
  context: Context,
  companyId: string,
  query: PastApplicantsQuery,
): Promise<PastApplicant[]> {
  const rounds = await listEarlierRounds(context, companyId, query);
  if (rounds.length === 0) return [];
  const jobIds = rounds.map(({ id }) => id);
  const endedJobIds = rounds.flatMap((job) => (getEffectiveStatus(job, context.clock.now()) === 'live' ? [] : job.id));
  const isHighlyRated =
    endedJobIds.length > 0 &&
    sql`jobId IN (${sql.join(endedJobIds)}) AND ratingSum >= GREATEST(ratingCount, 1) * ${MIN_AVERAGE_RATING}`;

  const rows = await context.database
    .selectFrom('applicants')
    .select(['id', 'name', 'email', 'language', 'jobId', 'ratingSum', 'ratingCount', 'shortlistedAt', 'appliedAt'])
    .select(
      sql<Date | null>`(
        SELECT MAX(createdAt) FROM messages
        WHERE applicantId = applicants.id AND direction = 'out' AND declineType IS NULL AND status <> 'failed'
      )`.as('lastMessagedAt'),
    )
    .where('jobId', 'in', jobIds)
    .where('withdrawnAt', 'is', null)
    .where('stage', 'not in', ['offer', 'hired'])
    .where(sql<boolean>`(shortlistedAt IS NOT NULL OR ${isHighlyRated})`)
    .where(
      sql<boolean>`NOT EXISTS (
        SELECT 1 FROM applicants AS other
        WHERE other.companyId = ${companyId} AND other.email = applicants.email AND other.stage IN ('offer', 'hired')
      )`,
    )
    .orderBy(sql`shortlistedAt IS NULL`)
    .orderBy('ratingScore', 'desc')
    .orderBy('appliedAt', 'desc')
    .limit(MAX_APPLICATION_COUNT)
    .execute();

  return rows
    .filter((row, index, allRows) => !row.email || allRows.findIndex(({ email }) => email === row.email) === index)
    .map((row) => ({
      id: row.id,
      name: row.name,
      email: row.email,
      language: row.language,
      jobId: row.jobId,
      averageRating: calculateAverageRating(row),
      shortlistedAt: row.shortlistedAt?.toISOString() ?? null,
      appliedAt: row.appliedAt.toISOString(),
      lastMessagedAt: row.lastMessagedAt?.toISOString() ?? null,
    }));
}
