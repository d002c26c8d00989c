import { hasInterviewStarted, isUpcomingBooking } from '@hirebell/contracts/interview-summary';
import { BOOKABLE_STAGES, type ScheduleInterviewRequest } from '@hirebell/contracts/interviews';

import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { HttpError } from '../../platform/http/http-error';
import { changeStage, clearDeclines } from '../applicants';
import { createJobRemovedError, getJobRow } from '../jobs';
import { enforceSendingLimits, type MessageSender } from '../messages';
import { selectBookedInterviews } from './booked-interviews';
import { cancelPendingInterview, isSameBooking, saveBooking } from './bookings';
import {
  listInterviewees,
  lockInterviewee,
  updateInterviews,
  type ApplicantKey,
  type Interviewee,
} from './interview-rows';

/** A request that waited offline can arrive after a withdrawal, or after a teammate's rejection. */
function assertSchedulable({ id, stage, withdrawnAt, interview }: Interviewee, now: Date): void {
  if (withdrawnAt) throw new HttpError(409, 'withdrawn', `applicantId ${id} has withdrawn`);
  if (stage === 'rejected' && !isUpcomingBooking(interview, now))
    throw new HttpError(409, 'applicant_rejected', `applicantId ${id} has stage rejected and no booking to move`);
}

/** Books a time that was agreed with the candidate. Repeating it changes nothing. */
export function scheduleInterview(
  context: Context,
  sender: MessageSender,
  applicantId: string,
  request: ScheduleInterviewRequest,
): Promise<void> {
  const { companyId, userId } = sender;
  return runTransaction(context, async (transaction) => {
    const interviewee = await lockInterviewee(transaction, { companyId, applicantId });
    const { jobId, email, sourceBoardId, interview } = interviewee;
    const job = await getJobRow(transaction, companyId, jobId);
    const booking = {
      startTime: new Date(request.startTime),
      durationMinutes: request.durationMinutes,
      location: request.location || job.location,
      // A change must reach the calendar that has the event.
      interviewerId:
        interview && isUpcomingBooking(interview, transaction.clock.now()) ? interview.interviewerId : userId,
    };
    if (isSameBooking(interview, booking)) return;
    if (job.removalReason) throw createJobRemovedError(jobId);
    assertSchedulable(interviewee, transaction.clock.now());

    if (email)
      await enforceSendingLimits(transaction, sender, [{ applicantId, sourceBoardId, isFirstMessage: !interview }]);
    await saveBooking(transaction, interviewee, booking, { actor: 'team' });
    await changeStage(transaction, companyId, jobId, {
      applicantIds: [applicantId],
      stage: 'interview',
      fromStages: BOOKABLE_STAGES,
    });
    await clearDeclines(transaction, [applicantId]);
  });
}

export function cancelInterview(context: Context, key: ApplicantKey, notifyCandidate: boolean): Promise<void> {
  return runTransaction(context, async (transaction) =>
    cancelPendingInterview(transaction, await lockInterviewee(transaction, key), { actor: 'team', notifyCandidate }),
  );
}

/** Someone who was told that they did not get the job must not be reminded of an interview, or hold its time. */
export async function cancelDeclinedInterviews(
  transaction: Context,
  companyId: string,
  applicantIds: string[],
): Promise<void> {
  for (const interviewee of await listInterviewees(transaction, companyId, applicantIds))
    await cancelPendingInterview(transaction, interviewee, { actor: 'team' });
}

/** Nobody must travel to an interview whose booking is about to be deleted with its company. */
export async function cancelCompanyInterviews(
  transaction: Context,
  { companyId }: { companyId: string },
): Promise<void> {
  for (const { applicantId } of await selectBookedInterviews(transaction, companyId).execute())
    await cancelInterview(transaction, { companyId, applicantId }, true);
}

/** Leaves the applicant without a latest interview. A pending one is canceled, and both sides are told of a booking. */
export async function detachInterview(transaction: Context, key: ApplicantKey): Promise<void> {
  const interviewee = await lockInterviewee(transaction, key);
  if (!interviewee.interview) return;
  await cancelPendingInterview(transaction, interviewee, { actor: 'team' });
  await updateInterviews(transaction, [interviewee.interview.id], { latestFlag: null });
}

export function setNoShow(context: Context, key: ApplicantKey, isNoShow: boolean): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { interview } = await lockInterviewee(transaction, key);
    if (!interview || !hasInterviewStarted(interview, transaction.clock.now()))
      throw new HttpError(
        409,
        'interview_not_started',
        `applicantId ${key.applicantId} has no interview that has started`,
      );
    await updateInterviews(transaction, [interview.id], { status: isNoShow ? 'no_show' : 'booked' });
  });
}
