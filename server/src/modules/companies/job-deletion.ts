// Cascading from a company's jobs takes seconds for 20,000 applicants, so the request deletes only the job rows, which
// makes their data unreachable, and tasks complete the cascade.

import { sql } from 'kysely';
import { z } from 'zod';

import type { Context } from '../../context';
import { retryOnDeadlock } from '../../database/transaction';
import { defineTask, enqueueTasks } from '../../tasks/task';
import { enqueueDeletedJobRemovals } from '../boards/distributions';

const JOBS_PER_TASK = 50;
export const PURGE_BATCH_SIZE = 5000;

export const purgeDeletedJobsTask = defineTask({
  type: 'companies.purge_deleted_jobs',
  queue: 'maintenance',
  payloadSchema: z.object({ jobIds: z.array(z.string()) }),
  maxAttempts: Infinity,
  async run({ database }, { jobIds }) {
    const { rows: references } = await sql<{ tableName: string; columnName: string }>`
      SELECT table_name AS tableName, column_name AS columnName FROM information_schema.key_column_usage
      WHERE table_schema = DATABASE() AND referenced_table_name = 'jobs'`.execute(database);
    let hasMoreRows = false;
    for (const { tableName, columnName } of references) {
      const deletion = sql`
        DELETE FROM ${sql.table(tableName)} WHERE ${sql.ref(columnName)} IN (${sql.val(jobIds)}) LIMIT ${PURGE_BATCH_SIZE}`;
      const { numAffectedRows } = await retryOnDeadlock(() => deletion.execute(database));
      hasMoreRows ||= Number(numAffectedRows) === PURGE_BATCH_SIZE;
    }
    return hasMoreRows ? { deferMs: 0 } : undefined;
  },
});

/** Deletes every job of a locked company, and enqueues the removal of their ads and of the rows that reference them. */
export async function deleteCompanyJobs(transaction: Context, companyId: string): Promise<void> {
  const { database } = transaction;
  const jobs = await database
    .selectFrom('jobs')
    .select(['id', 'status'])
    .where('companyId', '=', companyId)
    .forUpdate()
    .execute();
  if (jobs.length === 0) return;

  const jobIds = jobs.map(({ id }) => id);
  await enqueueDeletedJobRemovals(
    transaction,
    jobs.flatMap(({ id, status }) => (status === 'live' ? [id] : [])),
  );
  // These rows are read by user, so they would count in a member's next company until the purge.
  await database.deleteFrom('unread_applicant_counts').where('jobId', 'in', jobIds).execute();
  await database
    .deleteFrom('unread_conversations')
    .using('memberships')
    .innerJoin('unread_conversations', 'unread_conversations.userId', 'memberships.userId')
    .where('companyId', '=', companyId)
    .where('activeFlag', '=', 1)
    .execute();

  // The setting belongs to the transaction's connection, and also suspends ON DELETE CASCADE.
  await sql`SET foreign_key_checks = 0`.execute(database);
  try {
    await database.deleteFrom('jobs').where('companyId', '=', companyId).execute();
  } finally {
    await sql`SET foreign_key_checks = 1`.execute(database);
  }

  const payloads = [];
  for (let start = 0; start < jobIds.length; start += JOBS_PER_TASK)
    payloads.push({ jobIds: jobIds.slice(start, start + JOBS_PER_TASK) });
  await enqueueTasks(transaction, purgeDeletedJobsTask, payloads);
}
