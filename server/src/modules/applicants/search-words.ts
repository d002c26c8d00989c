import { createWordList } from '@hirebell/contracts/applicant-search';
import { z } from 'zod';

import type { Context } from '../../platform/context';
import { parseJsonColumn } from '../../platform/database/columns';
import { defineTask, enqueueTasks } from '../../platform/tasks/task';
import { extractSearchableText, hasSearchableText } from '../documents';
import type { ApplicantRow } from './applicant-rows';
import type { SubmissionRecord } from './submissions';

/** Updates nothing once the applicant is deleted or has another résumé. */
export const extractResumeWordsTask = defineTask({
  type: 'applicants.extract_resume_words',
  queue: 'documents',
  payloadSchema: z.object({ jobId: z.string(), applicantId: z.string(), resumeId: z.string() }),
  maxAttempts: 10,
  async run(context, rowKey) {
    const row = await context.database
      .selectFrom('applicants')
      .select('resume')
      .where('id', '=', rowKey.applicantId)
      .executeTakeFirst();
    const resume = row?.resume && parseJsonColumn(row.resume);
    if (resume?.id !== rowKey.resumeId) return;
    await context.database
      .updateTable('applicant_words')
      .set({ resumeWords: createWordList(await extractSearchableText(context, resume)) })
      .where(({ and }) => and(rowKey))
      .execute();
  },
});

/** Call it in the transaction that stores an applicant's name, answers, cover letter or résumé. */
export async function saveSearchWords(
  transaction: Context,
  { jobId, id: applicantId }: Pick<ApplicantRow, 'jobId' | 'id'>,
  { name, answers, coverLetter, resume }: SubmissionRecord,
): Promise<void> {
  const formWords = createWordList([name, ...answers.map(({ answer }) => answer), coverLetter].join(' '));
  const columns = { formWords, resumeId: resume?.id ?? null, resumeWords: '' };
  await transaction.database
    .insertInto('applicant_words')
    .values({ jobId, applicantId, ...columns })
    .onDuplicateKeyUpdate(columns)
    .execute();
  if (resume && hasSearchableText(resume))
    await enqueueTasks(transaction, extractResumeWordsTask, [{ jobId, applicantId, resumeId: resume.id }]);
}
