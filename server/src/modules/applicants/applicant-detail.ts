import type { Applicant, OtherApplication, Submission } from '@hirebell/contracts/applicants';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import { createNotFoundError } from '../../platform/http/http-error';
import type { MemberActor } from '../../platform/sessions/sessions';
import { findBookingUrl } from '../application-links';
import { createDocumentLinks } from '../documents';
import { mapApplicantSummary, selectApplicantSummaries, type ApplicantRow } from './applicant-rows';
import { listCandidateChanges } from './change-log';
import { listNotes } from './notes';
import { mapSubmission } from './submissions';

// The EXISTS flags let a typical applicant be read in one round trip.
function getDetailRow(context: Context, member: MemberActor, applicantId: string) {
  return selectApplicantSummaries(context, member)
    .innerJoin('jobs', 'jobs.id', 'applicants.jobId')
    .select([
      'applicants.jobId',
      'jobs.title as jobTitle',
      'coverLetter',
      'resume',
      'resumeTooLarge',
      sql<0 | 1>`EXISTS (SELECT 1 FROM notes WHERE applicantId = applicants.id)`.as('hasNotes'),
      sql<0 | 1>`EXISTS (SELECT 1 FROM candidate_changes WHERE applicantId = applicants.id)`.as('hasChanges'),
      sql<0 | 1>`EXISTS (SELECT 1 FROM earlier_submissions WHERE applicantId = applicants.id)`.as(
        'hasEarlierSubmissions',
      ),
      sql<0 | 1>`EXISTS (
        SELECT 1 FROM applicants AS other
        WHERE other.companyId = applicants.companyId AND other.email <=> applicants.email AND other.jobId <> jobs.id
      )`.as('hasOtherApplications'),
    ])
    .where('applicants.id', '=', applicantId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Applicant', applicantId));
}

async function listEarlierSubmissions(context: Context, userId: string, applicantId: string): Promise<Submission[]> {
  const rows = await context.database
    .selectFrom('earlier_submissions')
    .selectAll()
    .where('applicantId', '=', applicantId)
    .orderBy('submittedAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
  return rows.map((row) => mapSubmission(context, userId, row));
}

async function listOtherApplications(
  { database }: Context,
  companyId: string,
  { email, phone, jobId }: Pick<ApplicantRow, 'email' | 'phone' | 'jobId'>,
): Promise<OtherApplication[]> {
  const rows = await database
    .selectFrom('applicants')
    .innerJoin('jobs', 'jobs.id', 'jobId')
    .select(['applicants.id as applicantId', 'name', 'jobId', 'title as jobTitle', 'stage', 'appliedAt'])
    .where('applicants.companyId', '=', companyId)
    .where(({ and }) => and(email ? { email } : { email, phone }))
    .where('jobId', '!=', jobId)
    .orderBy('appliedAt', 'desc')
    .execute();
  return rows.map((row) => ({ ...row, appliedAt: row.appliedAt.toISOString() }));
}

export async function getApplicant(context: Context, member: MemberActor, applicantId: string): Promise<Applicant> {
  const { companyId, userId } = member;
  const row = await getDetailRow(context, member, applicantId);
  const submission = mapSubmission(context, userId, row);
  const changes = row.hasChanges ? await listCandidateChanges(context, [applicantId]) : [];
  return Object.assign(mapApplicantSummary(context, row), submission, {
    jobId: row.jobId,
    jobTitle: row.jobTitle,
    bookingUrl: (row.interviewStatus && (await findBookingUrl(context, applicantId))) ?? null,
    resumeFileUrl: submission.resume?.fileUrl ?? null,
    resumeViewerUrl: submission.resume?.viewerUrl ?? null,
    resumeMime: submission.resume?.mimeType ?? null,
    notes: row.hasNotes ? await listNotes(context, companyId, [applicantId]) : [],
    earlierSubmissions: row.hasEarlierSubmissions ? await listEarlierSubmissions(context, userId, applicantId) : [],
    candidateChanges: changes.map((change) => ({
      ...change,
      createdAt: change.createdAt.toISOString(),
      certificate: change.certificate && createDocumentLinks(context, userId, change.certificate),
    })),
    otherApplications: row.hasOtherApplications ? await listOtherApplications(context, companyId, row) : [],
  });
}
