import type { JobCounts } from '@hirebell/contracts/jobs';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import { prepareQuery } from '../../platform/database/prepared-query';

/** A FROM clause for the jobs that are past `expiresAt`, but that the expiry job has not yet moved to Closed. */
export function createOverdueJobSource(companyId: string, now: Date) {
  return sql`jobs FORCE INDEX (byTabExpiry)
    WHERE companyId = ${companyId} AND storedTab = 'active' AND expiresAt <= ${now}`;
}

function selectActualCounts(database: Database) {
  return database
    .selectFrom('jobs')
    .select([
      sql<number>`COUNT(IF(storedTab = 'drafts', 1, NULL))`.as('draftCount'),
      sql<number>`COUNT(IF(storedTab = 'active', 1, NULL))`.as('activeCount'),
      sql<number>`COUNT(IF(storedTab = 'closed', 1, NULL))`.as('closedCount'),
    ]);
}

/** Call it in each transaction that inserts or deletes a job or changes its status, after that change. */
export async function refreshJobCounts({ database }: Context, companyId: string): Promise<void> {
  // The lock comes before the count, so that the count includes every transaction that held it earlier.
  const lockedRow = await database
    .selectFrom('job_counts')
    .select('companyId')
    .where('companyId', '=', companyId)
    .forUpdate()
    .executeTakeFirst();
  // Not unconditional: an insert's foreign key check would lock the company after the job.
  if (!lockedRow)
    await database.insertInto('job_counts').values({ companyId }).onDuplicateKeyUpdate({ companyId }).execute();

  const counts = await selectActualCounts(database).where('companyId', '=', companyId).executeTakeFirstOrThrow();
  await database.updateTable('job_counts').set(counts).where('companyId', '=', companyId).execute();
}

const selectJobCounts = prepareQuery((database, { companyId, now }: { companyId: string; now: Date }) =>
  database
    .selectFrom('job_counts')
    .select(['draftCount', 'activeCount', 'closedCount'])
    .select(sql<number>`(SELECT COUNT(*) FROM ${createOverdueJobSource(companyId, now)})`.as('overdueCount'))
    .where('companyId', '=', companyId),
);

export async function countJobsByTab({ database, clock }: Context, companyId: string): Promise<JobCounts> {
  const [row] = await selectJobCounts(database, { companyId, now: clock.now() });
  const { draftCount = 0, activeCount = 0, closedCount = 0, overdueCount = 0 } = row ?? {};
  return { active: activeCount - overdueCount, drafts: draftCount, closed: closedCount + overdueCount };
}
