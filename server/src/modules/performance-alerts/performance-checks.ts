import { ENDING_SOON_DAYS, LIVE_WINDOW_DAYS } from '@hirebell/contracts/live-window';
import { describeAlert } from '@hirebell/contracts/performance-alert-text';
import {
  formatAlertHeading,
  PERFORMANCE_CHECKPOINTS,
  type PerformanceAlert,
} from '@hirebell/contracts/performance-alerts';
import { formatInteger } from '@hirebell/contracts/text';
import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { getAppUrl } from '../../platform/http/app-url';
import { defineTask, enqueueTasks } from '../../platform/tasks/task';
import { getJobLabel, type JobRow } from '../jobs';
import { notifyOwner } from '../notifications';
import { findPerformanceAlert } from './alert-queries';

async function sendAlert(transaction: Context, job: JobRow, alert: PerformanceAlert): Promise<void> {
  const subject = `Check-up on your ${await getJobLabel(transaction, job)} ad`;
  const heading = formatAlertHeading(alert);
  const { evidence, advice } = describeAlert(alert, job.title);
  return notifyOwner(transaction, job.companyId, {
    push: { type: 'performance_alert', jobId: job.id, title: subject, body: `${heading}. ${evidence} ${advice}` },
    mail: {
      subject: `${subject}: ${heading.toLowerCase()}`,
      heading,
      paragraphs: [evidence, advice],
      amountRows: [
        { label: 'Applicants', value: formatInteger(alert.applicantCount) },
        { label: 'Views on Hirebell', value: formatInteger(alert.pageViewCount) },
        { label: 'Boards showing it', value: formatInteger(alert.liveBoardCount) },
      ],
      action: { label: 'Take the next step', url: getAppUrl(transaction.settings, `/jobs/${job.id}`) },
      footnote: 'We only send a check-up when an ad is slow to bring applicants.',
    },
  });
}

async function checkJobOnce(transaction: Context, jobId: string, checkpointDay: number): Promise<void> {
  const { database } = transaction;
  const job = await database.selectFrom('jobs').selectAll().where('id', '=', jobId).forUpdate().executeTakeFirst();
  if (!job) return;
  const currentAlert = await findPerformanceAlert(transaction, job);
  // A task that was delayed past the next checkpoint leaves the alert to that checkpoint's own task.
  const alert = currentAlert?.checkpointDay === checkpointDay ? currentAlert : null;
  const { numInsertedOrUpdatedRows } = await database
    .insertInto('performance_checks')
    .ignore()
    .values({ jobId, checkpointDay, recommendation: alert?.recommendation })
    .executeTakeFirstOrThrow();
  if (alert && numInsertedOrUpdatedRows) await sendAlert(transaction, job, alert);
}

export const checkPerformanceTask = defineTask({
  type: 'performance_alerts.check_job',
  queue: 'maintenance',
  payloadSchema: z.object({ jobId: z.string(), checkpointDay: z.number() }),
  maxAttempts: 10,
  getUniqueKey: ({ jobId }) => jobId,
  run: (context, { jobId, checkpointDay }) =>
    runTransaction(context, (transaction) => checkJobOnce(transaction, jobId, checkpointDay)),
});

/** Queues only each job's latest checkpoint, and none once the expiry reminders have begun. */
export async function enqueueDueChecks(context: Context): Promise<void> {
  const now = context.clock.now();
  const getExpiryOnDay = (day: number) => new Date(now.getTime() + (LIVE_WINDOW_DAYS - day) * millisecondsInDay);
  for (const [index, { day }] of PERFORMANCE_CHECKPOINTS.entries()) {
    const endDay = PERFORMANCE_CHECKPOINTS[index + 1]?.day ?? LIVE_WINDOW_DAYS - ENDING_SOON_DAYS;
    const jobs = await context.database
      .selectFrom('jobs')
      .leftJoin('performance_checks', (join) => join.onRef('jobId', '=', 'id').on('checkpointDay', '=', day))
      .select('id')
      .where('status', '=', 'live')
      .where('expiresAt', '>', getExpiryOnDay(endDay))
      .where('expiresAt', '<=', getExpiryOnDay(day))
      .where('checkpointDay', 'is', null)
      .execute();
    const payloads = jobs.map(({ id }) => ({ jobId: id, checkpointDay: day }));
    await runTransaction(context, (transaction) => enqueueTasks(transaction, checkPerformanceTask, payloads));
  }
}

/** Hides the job's current alert from the whole team until the next checkpoint. */
export async function dismissPerformanceAlert(context: Context, job: JobRow, checkpointDay?: number): Promise<void> {
  const alert = await findPerformanceAlert(context, job);
  if (!alert || (checkpointDay && checkpointDay !== alert.checkpointDay)) return;
  const dismissedAt = context.clock.now();
  await context.database
    .insertInto('performance_checks')
    .values({ jobId: job.id, checkpointDay: alert.checkpointDay, recommendation: alert.recommendation, dismissedAt })
    .onDuplicateKeyUpdate({ dismissedAt })
    .execute();
}
