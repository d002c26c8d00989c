import type { Applicant, OtherApplication, Submission } from '@hirebell/contracts/applicants';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import { prepareQuery } from '../../platform/database/prepared-query';
import { createNotFoundError } from '../../platform/http/http-error';
import type { MemberActor } from '../../platform/sessions/sessions';
import { mapApplicantSummary, type ApplicantRow } from './applicant-rows';
import { listNotes } from './notes';
import { mapSubmission } from './submissions';

// The EXISTS flags let a typical applicant be read in one round trip.
const selectApplicant = prepareQuery(
  (database, { companyId, userId, applicantId }: { companyId: string; userId: string; applicantId: string }) =>
    database
      .selectFrom('applicants')
      .innerJoin('jobs', 'jobs.id', 'applicants.jobId')
      .leftJoin('ratings', (join) => join.on('ratings.applicantId', '=', applicantId).on('ratings.userId', '=', userId))
      .leftJoin('unread_applicants as mark', (join) =>
        join
          .on('mark.userId', '=', userId)
          .onRef('mark.jobId', '=', 'jobs.id')
          .on('mark.applicantId', '=', applicantId),
      )
      .select([
        'applicants.jobId',
        'name',
        'email',
        'sourceBoardId',
        'stage',
        'ratingSum',
        'ratingCount',
        'appliedAt',
        'phone',
        'formattedPhone',
        'hasCoverLetter',
        'coverLetter',
        'answers',
        'resume',
        'resumeTooLarge',
        'submittedAt',
        'jobs.title as jobTitle',
        'ratings.stars as myRating',
        sql<0 | 1>`mark.userId IS NOT NULL`.as('unread'),
        sql<0 | 1>`EXISTS (SELECT 1 FROM notes WHERE notes.applicantId = applicants.id)`.as('hasNotes'),
        'hasEarlierSubmissions',
        sql<0 | 1>`EXISTS (
          SELECT 1 FROM applicants AS other FORCE INDEX (byEmail)
          WHERE other.companyId = ${companyId} AND other.email = applicants.email AND other.jobId <> jobs.id)`.as(
          'hasOtherApplications',
        ),
      ])
      .where('applicants.id', '=', applicantId)
      .where('applicants.companyId', '=', companyId),
);

async function listEarlierSubmissions(context: Context, userId: string, applicantId: string): Promise<Submission[]> {
  const rows = await context.database
    .selectFrom('earlier_submissions')
    .selectAll()
    .where('applicantId', '=', applicantId)
    .orderBy('id', 'desc')
    .execute();
  return rows.map((row) => mapSubmission(context, userId, row));
}

async function listOtherApplications(
  { database }: Context,
  companyId: string,
  { email, jobId }: Pick<ApplicantRow, 'email' | 'jobId'>,
): Promise<OtherApplication[]> {
  const rows = await database
    .selectFrom('applicants')
    .innerJoin('jobs', 'jobs.id', 'jobId')
    .select(['applicants.id as applicantId', 'jobId', 'title as jobTitle', 'stage', 'appliedAt'])
    .where('applicants.companyId', '=', companyId)
    .where('email', '=', email)
    .where('jobId', '!=', jobId)
    .orderBy('appliedAt', 'desc')
    .execute();
  return rows.map((row) => ({ ...row, appliedAt: row.appliedAt.toISOString() }));
}

export async function getApplicant(
  context: Context,
  { companyId, userId }: MemberActor,
  applicantId: string,
): Promise<Applicant> {
  const [row] = await selectApplicant(context.database, { companyId, userId, applicantId });
  if (!row) throw createNotFoundError('Applicant', applicantId);

  const submission = mapSubmission(context, userId, row);
  return Object.assign(mapApplicantSummary(context, { ...row, id: applicantId }), submission, {
    jobId: row.jobId,
    jobTitle: row.jobTitle,
    resumeFileUrl: submission.resume?.fileUrl ?? null,
    resumeViewerUrl: submission.resume?.viewerUrl ?? null,
    resumeMime: submission.resume?.mimeType ?? null,
    notes: row.hasNotes ? await listNotes(context, companyId, [applicantId]) : [],
    earlierSubmissions: row.hasEarlierSubmissions ? await listEarlierSubmissions(context, userId, applicantId) : [],
    otherApplications: row.hasOtherApplications ? await listOtherApplications(context, companyId, row) : [],
  });
}
