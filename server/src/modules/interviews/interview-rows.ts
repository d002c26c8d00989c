// A transaction locks an applicant's row before it reads or changes that applicant's interviews.

import { randomUUID } from 'node:crypto';

import { hasInterviewStarted } from '@hirebell/contracts/interview-summary';
import type { Updateable } from 'kysely';

import type { Context } from '../../platform/context';
import type { DatabaseSchema, TableRow } from '../../platform/database/schema';
import { createNotFoundError } from '../../platform/http/http-error';
import type { ApplicantRow } from '../applicants';

export type InterviewRow = TableRow<'interviews'>;

/** An applicant with their latest interview. */
export interface Interviewee extends Pick<
  ApplicantRow,
  'id' | 'companyId' | 'jobId' | 'email' | 'stage' | 'sourceBoardId' | 'language' | 'withdrawnAt'
> {
  interview: InterviewRow | undefined;
}

export interface ApplicantKey {
  companyId: string;
  applicantId: string;
}

/** Omits an id that is not an applicant of the company. */
export async function listInterviewees(
  { database }: Context,
  companyId: string,
  applicantIds: string[],
  { isLocking = false } = {},
): Promise<Interviewee[]> {
  const applicants = await database
    .selectFrom('applicants')
    .select(['id', 'companyId', 'jobId', 'email', 'stage', 'sourceBoardId', 'language', 'withdrawnAt'])
    .where('id', 'in', applicantIds)
    .where('companyId', '=', companyId)
    .orderBy('id')
    .$if(isLocking, (query) => query.forUpdate())
    .execute();
  const interviews = await database
    .selectFrom('interviews')
    .selectAll()
    .where('applicantId', 'in', applicantIds)
    .where('latestFlag', '=', 1)
    .execute();
  return applicants.map((applicant) => ({
    ...applicant,
    interview: interviews.find(({ applicantId }) => applicantId === applicant.id),
  }));
}

export async function lockInterviewee(
  transaction: Context,
  { companyId, applicantId }: ApplicantKey,
): Promise<Interviewee> {
  const [interviewee] = await listInterviewees(transaction, companyId, [applicantId], { isLocking: true });
  if (!interviewee) throw createNotFoundError('Applicant', applicantId);
  return interviewee;
}

export async function updateInterviews(
  { database }: Context,
  interviewIds: string[],
  changes: Updateable<DatabaseSchema['interviews']>,
): Promise<void> {
  if (interviewIds.length === 0) return;
  await database.updateTable('interviews').set(changes).where('id', 'in', interviewIds).execute();
}

/**
 * Writes `fields` to each applicant's pending interview, and returns their ids. One that has started stays as it is,
 * in the export and in both calendars, and a new one follows it.
 */
export async function savePendingInterviews(
  transaction: Context,
  interviewees: Interviewee[],
  fields: Pick<InterviewRow, 'status' | 'interviewerId' | 'durationMinutes' | 'location'> & Partial<InterviewRow>,
): Promise<string[]> {
  const createdAt = transaction.clock.now();
  const pendingIds = [];
  const startedIds = [];
  const newRows = [];
  for (const { id: applicantId, companyId, interview } of interviewees) {
    if (interview && !hasInterviewStarted(interview, createdAt)) {
      pendingIds.push(interview.id);
      continue;
    }
    if (interview) startedIds.push(interview.id);
    newRows.push({ ...fields, id: randomUUID(), applicantId, companyId, createdAt });
  }
  await updateInterviews(transaction, pendingIds, fields);
  await updateInterviews(transaction, startedIds, { latestFlag: null });
  if (newRows.length > 0) await transaction.database.insertInto('interviews').values(newRows).execute();
  return [...pendingIds, ...newRows.map(({ id }) => id)];
}
