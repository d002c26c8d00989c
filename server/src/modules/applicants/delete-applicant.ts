import type { Context } from '../../platform/context';
import { parseJsonColumn } from '../../platform/database/columns';
import { runTransaction } from '../../platform/database/transaction';
import { createNotFoundError } from '../../platform/http/http-error';
import { enqueueDocumentDeletions, type StoredDocument } from '../documents';
import { adjustApplicantTotals, adjustFacetCounts, listCountChanges } from './applicant-counts';
import { getApplicantJobId, HAS_CONVERSATION, type ApplicantRow } from './applicant-rows';
import { deleteUnreadMark } from './read-marks';
import { deleteSearchTerms } from './search-terms';

async function listDocuments({ database }: Context, applicant: ApplicantRow): Promise<StoredDocument[]> {
  const submissions = await database
    .selectFrom('earlier_submissions')
    .select('resume')
    .where('applicantId', '=', applicant.id)
    .execute();
  // The lock on the conversation keeps a reply from adding an attachment after this read.
  const messages = await database
    .selectFrom('conversations')
    .innerJoin('messages', 'messages.applicantId', 'conversations.applicantId')
    .select('attachments')
    .where('conversations.applicantId', '=', applicant.id)
    .forUpdate()
    .execute();
  return [
    ...[applicant, ...submissions].flatMap(({ resume }) => (resume ? [parseJsonColumn(resume)] : [])),
    ...messages.flatMap(({ attachments }) => (attachments ? parseJsonColumn(attachments) : [])),
  ];
}

/** Erases one application with its files, ratings, notes and messages. */
export async function deleteApplicant(context: Context, companyId: string, applicantId: string): Promise<void> {
  const jobId = await getApplicantJobId(context, companyId, applicantId);
  await runTransaction(context, async (transaction) => {
    const { database } = transaction;
    await adjustApplicantTotals(database, [jobId], -1);
    const applicant = await database
      .selectFrom('applicants')
      .selectAll()
      .select(HAS_CONVERSATION.as('hasConversation'))
      .where('id', '=', applicantId)
      .forUpdate()
      .executeTakeFirstOrThrow(() => createNotFoundError('Applicant', applicantId));

    const marks = await database
      .selectFrom('unread_applicants')
      .selectAll()
      .where('applicantId', '=', applicantId)
      .execute();
    for (const mark of marks) await deleteUnreadMark(database, mark);
    await adjustFacetCounts(database, listCountChanges(applicant, -1));
    if (applicant.hasConversation) await adjustFacetCounts(database, [[jobId, 'messaged', applicant.stage, -1]]);
    await deleteSearchTerms(database, applicant);

    await enqueueDocumentDeletions(transaction, await listDocuments(transaction, applicant));
    await database.deleteFrom('applicants').where('id', '=', applicantId).execute();
  });
}
