import { z } from 'zod';

import type { Context } from '../../context';
import { parseJsonColumn } from '../../database/columns';
import { runTransaction } from '../../database/transaction';
import { createNotFoundError } from '../../http/http-error';
import { defineTask, enqueueTasks } from '../../tasks/task';
import { deleteDocument } from '../documents/documents';
import { adjustApplicantCounts, adjustJobApplicantCount, listCountChanges } from './applicant-counts';
import { getApplicantJobId, type ApplicantRow } from './applicant-rows';
import { deleteUnreadMark } from './read-marks';
import { deleteSearchTerms } from './search-terms';

export const deleteDocumentTask = defineTask({
  type: 'applicants.delete_document',
  queue: 'maintenance',
  payloadSchema: z.object({ companyId: z.string(), id: z.string() }),
  maxAttempts: 20,
  run: (context, document) => deleteDocument(context, document),
});

async function listDocumentIds({ database }: Context, applicant: ApplicantRow): Promise<string[]> {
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
  const documents = [
    ...[applicant, ...submissions].flatMap(({ resume }) => (resume ? [parseJsonColumn(resume)] : [])),
    ...messages.flatMap(({ attachments }) => (attachments ? parseJsonColumn(attachments) : [])),
  ];
  return [...new Set(documents.map(({ id }) => id))];
}

/** Erases one application with its files, ratings, notes and messages. */
export async function deleteApplicant(context: Context, companyId: string, applicantId: string): Promise<void> {
  const jobId = await getApplicantJobId(context, companyId, applicantId);
  await runTransaction(context, async (transaction) => {
    const { database } = transaction;
    await adjustJobApplicantCount(database, jobId, -1);
    const applicant = await database
      .selectFrom('applicants')
      .selectAll()
      .where('id', '=', applicantId)
      .forUpdate()
      .executeTakeFirstOrThrow(() => createNotFoundError('Applicant', applicantId));

    const marks = await database
      .selectFrom('unread_applicants')
      .selectAll()
      .where('applicantId', '=', applicantId)
      .execute();
    for (const mark of marks) await deleteUnreadMark(database, mark);
    await adjustApplicantCounts(database, jobId, listCountChanges(applicant, -1));
    await deleteSearchTerms(database, applicant);

    const documentIds = await listDocumentIds(transaction, applicant);
    await enqueueTasks(
      transaction,
      deleteDocumentTask,
      documentIds.map((id) => ({ companyId, id })),
    );
    await database.deleteFrom('applicants').where('id', '=', applicantId).execute();
  });
}
