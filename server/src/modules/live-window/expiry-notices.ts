import { ENDING_SOON_DAYS, getDaysLeft } from '@hirebell/contracts/live-window';
import type { RepostSchedule } from '@hirebell/contracts/scheduled-reposts';
import { formatCount } from '@hirebell/contracts/text';
import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { defineTask, enqueueTasks } from '../../platform/tasks/task';
import { getCompanyRow } from '../companies';
import { getJobLabel, recordJobEvent, type JobRow } from '../jobs';
import { notifyOwner } from '../notifications';
import { createExpiredNotice, createReminderNotice, type HiringRound } from './notice-content';
import { calculateJobResults } from './results';
import { getRepostSchedule } from './scheduled-reposts';

/** Days before expiry, in ascending order. */
const REMINDER_DAYS = [1, ENDING_SOON_DAYS];

export async function getHiringRound(context: Context, job: JobRow): Promise<HiringRound> {
  const { id: jobId, expiresAt } = job;
  if (!expiresAt) throw new Error(`jobId ${jobId} has no expiresAt`);
  const { timeZone, country } = await getCompanyRow(context, job.companyId);
  const title = await getJobLabel(context, job);
  return { jobId, title, expiresAt, timeZone, country, results: await calculateJobResults(context, job, timeZone) };
}

/** A filled job leaves nothing to decide, and a confirmed repost needs only the last reminder before its charge. */
function isReminderNeeded({ isFilled, scheduledRepost, quote }: RepostSchedule, daysLeft: number): boolean {
  return !isFilled && (daysLeft === 1 || scheduledRepost?.expectedTotal !== quote.total);
}

/** Sends only the latest notice that is due, and only once. */
async function sendDueNotice(transaction: Context, jobId: string): Promise<void> {
  const { database, clock, settings } = transaction;
  const job = await database.selectFrom('jobs').selectAll().where('id', '=', jobId).forUpdate().executeTakeFirst();
  if (!job?.expiresAt || job.status === 'closed') return;

  const daysLeft = getDaysLeft(job.expiresAt, clock.now());
  const daysBefore = [0, ...REMINDER_DAYS].find((days) => daysLeft <= days);
  if (daysBefore === undefined) return;
  const { numInsertedOrUpdatedRows } = await database
    .insertInto('expiry_notices')
    .ignore()
    .values({ jobId, daysBefore })
    .executeTakeFirstOrThrow();
  if (!numInsertedOrUpdatedRows) return;

  const schedule = await getRepostSchedule(transaction, job.companyId, jobId);
  if (daysLeft > 0 && !isReminderNeeded(schedule, daysLeft)) return;
  const round = await getHiringRound(transaction, job);
  if (daysLeft === 0)
    return notifyOwner(transaction, job.companyId, createExpiredNotice(settings, round, schedule.isFilled));
  await notifyOwner(transaction, job.companyId, createReminderNotice(settings, round, daysLeft, schedule));
  await recordJobEvent(transaction, jobId, 'reminded', `${formatCount(daysLeft, 'day')} left`);
}

export const sendExpiryNoticeTask = defineTask({
  type: 'live_window.send_notice',
  // On the mail queue, a mass expiry would delay every other email.
  queue: 'maintenance',
  payloadSchema: z.object({ jobId: z.string() }),
  maxAttempts: 20,
  getUniqueKey: ({ jobId }) => jobId,
  run: (context, { jobId }) => runTransaction(context, (transaction) => sendDueNotice(transaction, jobId)),
});

export async function enqueueDueReminders(context: Context): Promise<void> {
  const now = context.clock.now();
  let rangeStart = now;
  for (const daysBefore of REMINDER_DAYS) {
    const rangeEnd = new Date(now.getTime() + daysBefore * millisecondsInDay);
    const payloads = await context.database
      .selectFrom('jobs')
      .leftJoin('expiry_notices', (join) => join.onRef('jobId', '=', 'id').on('daysBefore', '=', daysBefore))
      .select('id as jobId')
      .where('status', '=', 'live')
      .where('expiresAt', '>', rangeStart)
      .where('expiresAt', '<=', rangeEnd)
      .where('daysBefore', 'is', null)
      .execute();
    await runTransaction(context, (transaction) => enqueueTasks(transaction, sendExpiryNoticeTask, payloads));
    rangeStart = rangeEnd;
  }
}
