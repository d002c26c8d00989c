import { randomUUID } from 'node:crypto';

import type { Stage } from '@hirebell/contracts/applicants';
import { removeContactDetails } from '@hirebell/contracts/contact-details';
import { getCatalog } from '@hirebell/contracts/i18n/catalog';
import { languageSchema } from '@hirebell/contracts/i18n/language';
import { isUpcomingBooking } from '@hirebell/contracts/interview-summary';
import type {
  InterviewInvitationRequest,
  InvitationResult,
  InvitationSkipReason,
} from '@hirebell/contracts/interviews';
import { FIRST_NAME_PLACEHOLDER } from '@hirebell/contracts/messages';
import { millisecondsInMinute } from 'date-fns/constants';
import { max as findLatestDate } from 'date-fns/max';

import type { Context } from '../../platform/context';
import { serializeJsonColumn } from '../../platform/database/columns';
import { runTransaction } from '../../platform/database/transaction';
import { createNotFoundError, createValidationError } from '../../platform/http/http-error';
import { changeStage } from '../applicants';
import { getJobRow } from '../jobs';
import { createBulkMessages, type MessageSender } from '../messages';
import { listInterviewees, savePendingInterviews, type Interviewee, type InterviewRow } from './interview-rows';

const DUPLICATE_INVITATION_WINDOW_MS = 10 * millisecondsInMinute;

/** Returns false for a replay. */
async function insertInvitation(
  { database }: Context,
  jobId: string,
  request: InterviewInvitationRequest,
): Promise<boolean> {
  const startTimes = [...new Set(request.startTimes.map((time) => new Date(time).toISOString()))].sort();
  const { numInsertedOrUpdatedRows } = await database
    .insertInto('interview_invitations')
    .ignore()
    .values({ jobId, id: request.id, startTimes: serializeJsonColumn(startTimes) })
    .executeTakeFirstOrThrow();
  return numInsertedOrUpdatedRows === 1n;
}

function findSkipReason(
  { stage, withdrawnAt, interview }: Interviewee,
  now: Date,
  fromStages?: Stage[],
): InvitationSkipReason | null {
  if (withdrawnAt) return 'withdrawn';
  if (stage === 'offer' || stage === 'hired') return 'offered_or_hired';
  if (fromStages && stage !== 'interview' && !fromStages.includes(stage)) return 'stage_changed';
  return isUpcomingBooking(interview, now) ? 'already_booked' : null;
}

/** Whether another member has just sent the same email, whose link also leads to the times of `offer`. */
function isDuplicateInvitation(
  { interview }: Interviewee,
  offer: Pick<InterviewRow, 'interviewerId' | 'durationMinutes' | 'location'>,
  now: Date,
): boolean {
  return (
    interview?.status === 'invited' &&
    interview.interviewerId !== offer.interviewerId &&
    interview.durationMinutes === offer.durationMinutes &&
    interview.location === offer.location &&
    now.getTime() - interview.createdAt.getTime() < DUPLICATE_INVITATION_WINDOW_MS
  );
}

/** The invitation is a message, so the team sees a bounce or a reply in the conversation. Its email has the link. */
async function sendInvitations(
  transaction: Context,
  sender: MessageSender,
  invitees: Interviewee[],
  { jobTitle, durationMinutes, location }: { jobTitle: string; durationMinutes: number; location: string },
): Promise<void> {
  for (const language of languageSchema.options) {
    const recipients = invitees
      .filter((invitee) => invitee.email && invitee.language === language)
      .map(({ id }) => ({ applicantId: id, messageId: randomUUID() }));
    const texts = getCatalog(language).interviews;
    const details = `${texts.location}: ${location}\n${texts.duration}: ${texts.formatDuration(durationMinutes)}`;
    const body = `${texts.formatInvitation(FIRST_NAME_PLACEHOLDER, removeContactDetails(jobTitle))}\n\n${details}`;
    if (recipients.length > 0) await createBulkMessages(transaction, sender, { recipients, body, isDecline: false });
  }
}

/** Offers the times to each applicant, in place of any earlier offer, and moves them to the stage `interview`. */
export function inviteApplicants(
  context: Context,
  sender: MessageSender,
  jobId: string,
  request: InterviewInvitationRequest,
): Promise<InvitationResult> {
  const { companyId, userId } = sender;
  return runTransaction(context, async (transaction) => {
    const now = transaction.clock.now();
    const job = await getJobRow(transaction, companyId, jobId);
    const result: InvitationResult = { id: request.id, skippedApplicants: [] };
    if (!(await insertInvitation(transaction, jobId, request))) return result;

    const lastOfferedTime = findLatestDate(request.startTimes);
    if (lastOfferedTime <= now)
      throw createValidationError({ startTimes: 'Those times have passed. Offer later ones.' });
    const lockedApplicants = await listInterviewees(transaction, companyId, request.applicantIds, { isLocking: true });
    const applicants = lockedApplicants.filter((applicant) => applicant.jobId === jobId);
    if (applicants.length === 0) throw createNotFoundError('Applicant', request.applicantIds.join(', '));

    const invitees: Interviewee[] = [];
    for (const applicantId of new Set(request.applicantIds)) {
      const applicant = applicants.find(({ id }) => id === applicantId);
      const reason = applicant && findSkipReason(applicant, now, request.fromStages);
      if (applicant && !reason) invitees.push(applicant);
      else result.skippedApplicants.push({ applicantId, reason: reason ?? 'not_found' });
    }
    if (invitees.length === 0) return result;

    const details = { durationMinutes: request.durationMinutes, location: request.location || job.location };
    const offer = { ...details, invitationId: request.id, lastOfferedTime, interviewerId: userId };
    await savePendingInterviews(transaction, invitees, { ...offer, status: 'invited' });
    await changeStage(transaction, companyId, jobId, {
      applicantIds: invitees.map(({ id }) => id),
      stage: 'interview',
    });
    const recipients = invitees.filter((invitee) => !isDuplicateInvitation(invitee, offer, now));
    await sendInvitations(transaction, sender, recipients, { ...details, jobTitle: job.title });
    return result;
  });
}
