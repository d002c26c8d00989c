import type { Context } from '../../platform/context';
import { retryOnDeadlock } from '../../platform/database/transaction';
import type { MemberActor } from '../../platform/sessions/sessions';

export async function insertUnreadMarks(
  { database }: Context,
  userIds: string[],
  jobId: string,
  applicantId: string,
): Promise<void> {
  if (userIds.length === 0) return;
  await database
    .insertInto('unread_applicants')
    .values(userIds.map((userId) => ({ userId, jobId, applicantId })))
    .onDuplicateKeyUpdate({ jobId })
    .execute();
}

interface ReadScope {
  jobId: string;
  applicantId?: string;
  /** A request may have been queued offline, so anyone who applied, or applied again, after this time stays unread. */
  appliedUntil?: string;
}

export async function deleteUnreadMarks(
  { database }: Context,
  { userId }: MemberActor,
  { jobId, applicantId, appliedUntil }: ReadScope,
): Promise<void> {
  let applicantIds = database.selectFrom('applicants').select('id').where('applicants.jobId', '=', jobId);
  if (applicantId) applicantIds = applicantIds.where('id', '=', applicantId);
  if (appliedUntil) applicantIds = applicantIds.where('submittedAt', '<=', new Date(appliedUntil));
  const deletion = database
    .deleteFrom('unread_applicants')
    .where(({ and }) => and({ userId, jobId, applicantId }))
    .where('applicantId', 'in', applicantIds);
  await retryOnDeadlock(() => deletion.execute());
}
