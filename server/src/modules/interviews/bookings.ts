import assert from 'node:assert/strict';

import { hasInterviewStarted, type InterviewStatus } from '@hirebell/contracts/interview-summary';
import { findOverlappingBooking } from '@hirebell/contracts/interview-times';
import { addMinutes } from 'date-fns/addMinutes';

import type { Context } from '../../platform/context';
import { HttpError } from '../../platform/http/http-error';
import { announceChange, type ChangeOrigin } from './announcements';
import { selectBookedInterviews } from './booked-interviews';
import { savePendingInterviews, updateInterviews, type Interviewee, type InterviewRow } from './interview-rows';
import { enqueueReminder } from './reminders';

interface Booking extends Pick<InterviewRow, 'interviewerId' | 'durationMinutes' | 'location'> {
  startTime: Date;
}

export function listOtherBookings(context: Context, { id, companyId }: Interviewee) {
  return selectBookedInterviews(context, companyId).where('applicantId', '!=', id).execute();
}

export function isSameBooking(interview: InterviewRow | undefined, booking: Booking): boolean {
  return (
    interview?.startTime?.getTime() === booking.startTime.getTime() &&
    interview.durationMinutes === booking.durationMinutes &&
    interview.location === booking.location
  );
}

/** Every time is taken here, under the company's lock, so that no two of its bookings overlap. */
export async function saveBooking(
  transaction: Context,
  interviewee: Interviewee,
  booking: Booking,
  origin: ChangeOrigin,
): Promise<void> {
  const { companyId, interview } = interviewee;
  const { startTime, durationMinutes } = booking;
  await transaction.database
    .insertInto('interview_locks')
    .values({ companyId })
    .onDuplicateKeyUpdate({ companyId })
    .execute();
  if (startTime <= transaction.clock.now())
    throw new HttpError(409, 'time_passed', `startTime ${startTime.toISOString()} is not in the future`);
  if (findOverlappingBooking(await listOtherBookings(transaction, interviewee), startTime, durationMinutes))
    throw new HttpError(409, 'time_taken', `startTime ${startTime.toISOString()} overlaps another interview`);

  const endTime = addMinutes(startTime, durationMinutes);
  const fields = { ...booking, endTime, status: 'booked' } as const;
  const [interviewId] = await savePendingInterviews(transaction, [interviewee], fields);
  assert.ok(interviewId);
  const isChange = interview?.id === interviewId && interview.status === 'booked';
  await announceChange(transaction, interviewee.id, isChange ? 'changed' : 'booked', origin);
  await enqueueReminder(transaction, interviewId, startTime);
}

/** Cancels a booking or an open invitation. Does nothing once the interview has started. */
export async function cancelPendingInterview(
  transaction: Context,
  { interview }: Interviewee,
  origin: ChangeOrigin,
): Promise<void> {
  if (!interview || hasInterviewStarted(interview, transaction.clock.now())) return;
  // First, because the cancellation names the time.
  await announceChange(transaction, interview.applicantId, 'canceled', origin);
  const status: InterviewStatus = origin.actor === 'candidate' ? 'candidate_canceled' : 'canceled';
  await updateInterviews(transaction, [interview.id], {
    status,
    startTime: null,
    endTime: null,
    ...(status === 'canceled' && { invitationId: null, lastOfferedTime: null }),
  });
}
