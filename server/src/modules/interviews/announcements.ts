import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import { enqueueTasks } from '../../platform/tasks/task';
import { signalChange } from '../changes';
import { ensureReplyAddress } from '../messages';
import { enqueuePushes, findOwner } from '../notifications';
import { findBookedEvent, formatEventTime, interviewEventSchema, type BookedEvent } from './interview-event';
import { sendInterviewMailTask, type InterviewMail } from './interview-mail';

type ChangeType = Exclude<InterviewMail['type'], 'reminder'>;

export interface ChangeOrigin {
  actor: 'candidate' | 'team';
  notifyCandidate?: boolean;
}

const PUSH_PHRASES: Record<ChangeType, string> = {
  booked: 'booked an interview',
  changed: 'moved their interview',
  canceled: 'canceled their interview',
};

function enqueueMail(transaction: Context, event: BookedEvent, mail: Omit<InterviewMail, 'event'>): Promise<void> {
  return enqueueTasks(transaction, sendInterviewMailTask, [{ ...mail, event: interviewEventSchema.parse(event) }]);
}

/** The owner takes over from an interviewer who has left the company. */
async function findInterviewer(context: Context, { companyId, interviewerId }: BookedEvent) {
  const member = await context.database
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'userId')
    .select(['users.id', 'email'])
    .where(({ and }) => and({ companyId, userId: interviewerId, activeFlag: 1 }))
    .executeTakeFirst();
  return member ?? findOwner(context, companyId);
}

/** Emails the candidate their booking, if they have one and an address. The caller holds the applicant's row lock. */
export async function enqueueCandidateMail(
  transaction: Context,
  applicantId: string,
  type: InterviewMail['type'],
): Promise<void> {
  const event = await findBookedEvent(transaction, applicantId);
  if (!event?.applicantEmail) return;
  const replyTo = await ensureReplyAddress(transaction, applicantId);
  await enqueueMail(transaction, event, { audience: 'candidate', type, to: event.applicantEmail, replyTo });
}

/** Sends both sides the next revision of the booking's calendar event. Does nothing without a booking. */
export async function announceChange(
  transaction: Context,
  applicantId: string,
  type: ChangeType,
  { actor, notifyCandidate = true }: ChangeOrigin,
): Promise<void> {
  await transaction.database
    .updateTable('interviews')
    .set({ sequence: sql`sequence + 1` })
    .where(({ and }) => and({ applicantId, latestFlag: 1, status: 'booked' }))
    .execute();
  const event = await findBookedEvent(transaction, applicantId);
  if (!event) return;
  const { companyId, jobId } = event;
  signalChange(transaction, { companyId });
  if (notifyCandidate) await enqueueCandidateMail(transaction, applicantId, type);

  const interviewer = await findInterviewer(transaction, event);
  if (!interviewer) return;
  await enqueueMail(transaction, event, { audience: 'team', type, to: interviewer.email });
  // A withdrawal has a push of its own.
  if (actor === 'team' || event.withdrawnAt) return;
  await enqueuePushes(transaction, companyId, [interviewer.id], {
    type: 'interview_changed',
    jobId,
    applicantId,
    title: `${event.applicantName} ${PUSH_PHRASES[type]}`,
    body: `${formatEventTime(event)} · ${event.jobTitle}`,
  });
}
