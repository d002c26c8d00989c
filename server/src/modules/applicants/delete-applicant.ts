import type { Context } from '../../platform/context';
import { parseJsonColumn } from '../../platform/database/columns';
import { runTransaction } from '../../platform/database/transaction';
import { enqueueDocumentDeletions, type StoredDocument } from '../documents';
import { lockJobRow } from '../jobs';
import { getApplicantJobId, lockApplicantRow, type ApplicantRow } from './applicant-rows';
import { listCandidateChanges } from './change-log';

async function listDocuments(transaction: Context, applicant: ApplicantRow): Promise<StoredDocument[]> {
  const { database } = transaction;
  const changes = await listCandidateChanges(transaction, [applicant.id]);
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
    ...changes.flatMap(({ certificate }) => certificate ?? []),
    ...messages.flatMap(({ attachments }) => (attachments ? parseJsonColumn(attachments) : [])),
  ];
}

/** Erases one application with its files, ratings, notes and messages. */
export async function deleteApplicant(context: Context, companyId: string, applicantId: string): Promise<void> {
  const jobId = await getApplicantJobId(context, companyId, applicantId);
  await runTransaction(context, async (transaction) => {
    const { database } = transaction;
    await lockJobRow(transaction, companyId, jobId);
    const applicant = await lockApplicantRow(transaction, applicantId);

    await enqueueDocumentDeletions(transaction, await listDocuments(transaction, applicant));
    await database.deleteFrom('applicants').where('id', '=', applicantId).execute();
  });
}
