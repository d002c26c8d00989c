import { hasInterviewStarted } from '@hirebell/contracts/interview-summary';
import { findOverlappingBooking } from '@hirebell/contracts/interview-times';
import { canBookInterview } from '@hirebell/contracts/interviews';
import { millisecondsInDay } from 'date-fns/constants';

import type { Context } from '../../platform/context';
import { parseJsonColumn } from '../../platform/database/columns';
import { runTransaction } from '../../platform/database/transaction';
import { HttpError } from '../../platform/http/http-error';
import { enforceRateLimit, type RateLimit } from '../../platform/http/rate-limit';
import { cancelPendingInterview, isSameBooking, listOtherBookings, saveBooking } from './bookings';
import {
  listInterviewees,
  lockInterviewee,
  type ApplicantKey,
  type Interviewee,
  type InterviewRow,
} from './interview-rows';

/** Each booking sends the interviewer a push and an email. */
const BOOKING_LIMIT: RateLimit = {
  name: 'interviews.bookings_per_applicant',
  maxCount: 20,
  windowMs: millisecondsInDay,
};

export interface BookingState extends Pick<InterviewRow, 'status' | 'startTime' | 'durationMinutes' | 'location'> {
  /** The offered times that can be booked now, earliest first, without the candidate's own. */
  freeStartTimes: Date[];
}

/** A rejected, hired or withdrawn candidate has none, which looks the same as all of them being taken. */
async function listOfferedTimes(
  { database }: Context,
  { jobId, interview, ...applicant }: Interviewee,
): Promise<Date[]> {
  if (!interview?.invitationId || !canBookInterview(applicant)) return [];
  const { startTimes } = await database
    .selectFrom('interview_invitations')
    .select('startTimes')
    .where('jobId', '=', jobId)
    .where('id', '=', interview.invitationId)
    .executeTakeFirstOrThrow();
  return parseJsonColumn(startTimes).map((startTime) => new Date(startTime));
}

/** Returns undefined when the applicant has no interview, or it has started. */
export async function getBookingState(context: Context, key: ApplicantKey): Promise<BookingState | undefined> {
  const now = context.clock.now();
  const [interviewee] = await listInterviewees(context, key.companyId, [key.applicantId]);
  if (!interviewee?.interview || hasInterviewStarted(interviewee.interview, now)) return undefined;

  const { status, startTime, durationMinutes, location } = interviewee.interview;
  const [offeredTimes, bookings] = await Promise.all([
    listOfferedTimes(context, interviewee),
    listOtherBookings(context, interviewee),
  ]);
  const freeStartTimes = offeredTimes.filter(
    (time) =>
      time > now && time.getTime() !== startTime?.getTime() && !findOverlappingBooking(bookings, time, durationMinutes),
  );
  return { status, startTime, durationMinutes, location, freeStartTimes };
}

/**
 * Books an offered time, or moves the booking to it. Repeating it changes nothing. Throws a 409 error with the code
 * `time_taken`, `time_passed` or `time_not_offered`.
 */
export function bookInterview(context: Context, key: ApplicantKey, startTime: Date): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const interviewee = await lockInterviewee(transaction, key);
    const { interview } = interviewee;
    const offeredTimes = await listOfferedTimes(transaction, interviewee);
    const isOffered = offeredTimes.some((time) => time.getTime() === startTime.getTime());
    if (!interview || !isOffered || hasInterviewStarted(interview, transaction.clock.now()))
      throw new HttpError(409, 'time_not_offered', `startTime is not offered to applicantId ${key.applicantId}`);

    const { interviewerId, durationMinutes, location } = interview;
    const booking = { startTime, interviewerId, durationMinutes, location };
    if (isSameBooking(interview, booking)) return;
    await enforceRateLimit(transaction, BOOKING_LIMIT, key.applicantId);
    await saveBooking(transaction, interviewee, booking, { actor: 'candidate' });
  });
}

/** Frees the candidate's booked time, if there is one. They can book another. */
export function cancelBooking(context: Context, key: ApplicantKey): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const interviewee = await lockInterviewee(transaction, key);
    if (interviewee.interview?.status === 'booked')
      await cancelPendingInterview(transaction, interviewee, { actor: 'candidate' });
  });
}
