import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import type { TableRow } from '../../platform/database/schema';
import { runTransaction } from '../../platform/database/transaction';
import type { MemberActor } from '../../platform/sessions/sessions';
import { lockJobRow } from '../jobs';
import { getApplicantJobId } from './applicant-rows';

/** Marks applicants that were just inserted as unread for each of `userIds`. */
export async function insertUnreadMarks(
  database: Database,
  userIds: string[],
  applicants: { jobId: string; id: string }[],
): Promise<void> {
  const marks = userIds.flatMap((userId) => applicants.map(({ jobId, id }) => [userId, jobId, id]));
  if (marks.length === 0) return;
  await sql`INSERT INTO unread_applicants (userId, jobId, applicantId) VALUES ${sql.val(marks)}`.execute(database);
  await sql`
    INSERT INTO unread_applicant_counts (userId, jobId, unreadCount)
    VALUES ${sql.val(marks.map(([userId, jobId]) => [userId, jobId, 1]))}
    ON DUPLICATE KEY UPDATE unreadCount = unreadCount + VALUES(unreadCount)`.execute(database);
}

async function decrementUnreadCount(
  database: Database,
  userId: string,
  jobId: string,
  markCount: bigint,
): Promise<void> {
  if (markCount === 0n) return;
  await database
    .updateTable('unread_applicant_counts')
    .set((eb) => ({ unreadCount: eb('unreadCount', '-', Number(markCount)) }))
    .where(({ and }) => and({ userId, jobId }))
    .execute();
}

/** `database` must be a transaction. Does nothing when the mark is already gone. */
export async function deleteUnreadMark(database: Database, mark: TableRow<'unread_applicants'>): Promise<void> {
  const { numDeletedRows } = await database
    .deleteFrom('unread_applicants')
    .where(({ and }) => and(mark))
    .executeTakeFirst();
  await decrementUnreadCount(database, mark.userId, mark.jobId, numDeletedRows);
}

export async function markApplicantRead(
  context: Context,
  { companyId, userId }: MemberActor,
  applicantId: string,
): Promise<void> {
  const jobId = await getApplicantJobId(context, companyId, applicantId);
  await runTransaction(context, ({ database }) => deleteUnreadMark(database, { userId, jobId, applicantId }));
}

/** Applicants who arrived after `appliedUntil` stay unread, because the request may have been queued offline. */
export function markAllApplicantsRead(
  context: Context,
  { companyId, userId }: MemberActor,
  jobId: string,
  appliedUntil: Date,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { database } = transaction;
    await lockJobRow(transaction, companyId, jobId);
    // A subquery of the DELETE would lock the applicants' rows.
    const laterApplicants = await database
      .selectFrom('applicants')
      .select('id')
      .where('jobId', '=', jobId)
      .where('appliedAt', '>', appliedUntil)
      .execute();
    const laterIds = laterApplicants.map(({ id }) => id);
    const { numDeletedRows } = await database
      .deleteFrom('unread_applicants')
      .where(({ and }) => and({ userId, jobId }))
      .$if(laterIds.length > 0, (query) => query.where('applicantId', 'not in', laterIds))
      .executeTakeFirst();
    await decrementUnreadCount(database, userId, jobId, numDeletedRows);
  });
}
