import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { defineTask, enqueueTasks } from '../../platform/tasks/task';
import { MAX_MAIL_ATTEMPTS } from '../notifications';
import { enqueueCandidateMail } from './announcements';
import { listInterviewees } from './interview-rows';

const REMINDER_LEAD_MS = millisecondsInDay;

export const remindCandidateTask = defineTask({
  type: 'interviews.remind_candidate',
  queue: 'mail',
  payloadSchema: z.object({ interviewId: z.string(), startTimeMs: z.number() }),
  maxAttempts: MAX_MAIL_ATTEMPTS,
  getUniqueKey: ({ interviewId, startTimeMs }) => `${interviewId}:${startTimeMs}`,
  run: (context, { interviewId, startTimeMs }) =>
    runTransaction(context, async (transaction) => {
      const key = await transaction.database
        .selectFrom('interviews')
        .select(['companyId', 'applicantId'])
        .where('id', '=', interviewId)
        .executeTakeFirst();
      if (!key) return;
      const [interviewee] = await listInterviewees(transaction, key.companyId, [key.applicantId], { isLocking: true });
      // A booking that has moved has a task of its own.
      if (interviewee?.interview?.startTime?.getTime() === startTimeMs)
        await enqueueCandidateMail(transaction, key.applicantId, 'reminder');
    }),
});

/** A booking that starts within a day has only its confirmation. */
export async function enqueueReminder(transaction: Context, interviewId: string, startTime: Date): Promise<void> {
  const startTimeMs = startTime.getTime();
  const delayMs = startTimeMs - REMINDER_LEAD_MS - transaction.clock.now().getTime();
  if (delayMs > 0) await enqueueTasks(transaction, remindCandidateTask, [{ interviewId, startTimeMs }], { delayMs });
}
