import { formatCount } from '@hirebell/contracts/text';
import { millisecondsInDay } from 'date-fns/constants';
import { sql } from 'kysely';
import { z } from 'zod';

import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { getAppUrl } from '../../platform/http/app-url';
import { defineTask, enqueueTasks } from '../../platform/tasks/task';
import { getJobLabel } from '../jobs';
import { sendNoticeMail } from '../notifications';
import { createUnsubscribeUrl } from './subscriptions';

/** The minimum interval between digests while an applicant of the previous one is still unread. */
const REPEAT_INTERVAL_DAYS = 7;
const MAX_APPLICANT_AGE_DAYS = 30;

/** Selects each subscribed user's applicants in the stage `new` that have been unread for a day, unless a digest is as recent. */
function selectOverdueApplicants({ database, clock }: Context) {
  const getTimeBefore = (days: number) => new Date(clock.now().getTime() - days * millisecondsInDay);
  return database
    .selectFrom('unread_applicants as mark')
    .innerJoin('users', 'users.id', 'mark.userId')
    .leftJoin('unread_digests as digest', 'digest.userId', 'mark.userId')
    .innerJoin('applicants', (join) =>
      join.onRef('applicants.jobId', '=', 'mark.jobId').onRef('applicants.id', '=', 'mark.applicantId'),
    )
    .where('notifyNewApplicant', '=', 1)
    .where('digest.unsubscribedAt', 'is', null)
    .where((eb) => eb('sentAt', 'is', null).or('sentAt', '<=', getTimeBefore(1)))
    .where((eb) => eb.between('submittedAt', getTimeBefore(MAX_APPLICANT_AGE_DAYS), getTimeBefore(1)))
    .where('stage', '=', 'new')
    .where('withdrawnAt', 'is', null)
    .where('possibleSpam', '=', 0);
}

async function recordDigest({ database, clock }: Context, userId: string): Promise<void> {
  const sentAt = clock.now();
  // IGNORE covers a deleted account.
  await database
    .insertInto('unread_digests')
    .ignore()
    .values({ userId, sentAt })
    .onDuplicateKeyUpdate({ sentAt })
    .execute();
}

async function sendDigest(context: Context, userId: string): Promise<void> {
  const { database, settings } = context;
  const groupColumns = ['jobs.id', 'jobs.companyId', 'title', 'location', 'users.email', 'sentAt'] as const;
  const jobs = await selectOverdueApplicants(context)
    .innerJoin('jobs', 'jobs.id', 'mark.jobId')
    .select([...groupColumns, database.fn.countAll<number>().as('applicantCount')])
    .where('mark.userId', '=', userId)
    .groupBy(groupColumns)
    .orderBy('title')
    .orderBy('location')
    .execute();
  const [firstJob] = jobs;
  if (!firstJob) return;

  const totalCount = jobs.reduce((sum, { applicantCount }) => sum + applicantCount, 0);
  const subject = `${formatCount(totalCount, 'applicant is', 'applicants are')} waiting for you`;
  const amountRows = await Promise.all(
    jobs.map(async (job) => ({ label: await getJobLabel(context, job), value: `${job.applicantCount} unread` })),
  );
  await sendNoticeMail(
    context,
    {
      to: firstJob.email,
      subject,
      heading: subject,
      paragraphs: ['They applied at least a day ago and are still unread. A quick reply helps you hire them first.'],
      amountRows,
      action: {
        label: 'Review applicants',
        url: getAppUrl(settings, jobs.length === 1 ? `/jobs/${firstJob.id}/applicants` : '/'),
      },
      footnote:
        'You get this while “New applicant” is on in Settings. If these stay unread, we’ll wait a week before the next one.',
      unsubscribeUrl: createUnsubscribeUrl(settings, userId),
    },
    // Constant until sentAt is stored, so that the recipient's server can discard a repeat after a crash.
    { messageId: `<digest.${userId}.${firstJob.sentAt?.getTime() ?? 0}@${settings.mailDomain}>` },
  );
  await recordDigest(context, userId);
}

export const sendDigestTask = defineTask({
  type: 'unread_digests.send',
  queue: 'mail',
  payloadSchema: z.object({ recipientId: z.string() }),
  maxAttempts: 5,
  getUniqueKey: ({ recipientId }) => recipientId,
  // An hourly run can queue thousands, which must not delay a message or a sign-in code.
  getPartitionKey: () => 'digests',
  run: (context, { recipientId }) => sendDigest(context, recipientId),
  // An undeliverable digest counts as sent, or each hourly run would queue it again.
  handleExhaustion: (context, { recipientId }) => recordDigest(context, recipientId),
});

/** An applicant causes a digest and one repeat, and afterward is only counted in those that newer applicants cause. */
export async function enqueueDueDigests(context: Context): Promise<void> {
  const payloads = await selectOverdueApplicants(context)
    .select('mark.userId as recipientId')
    .groupBy('mark.userId')
    // MAX(sentAt) is the user's only sentAt. A digest lists what was submitted at least a day before it.
    .having(
      sql<boolean>`MAX(sentAt) IS NULL OR MIN(submittedAt) > MAX(sentAt) - INTERVAL 1 DAY OR (
        MAX(sentAt) + INTERVAL ${REPEAT_INTERVAL_DAYS} DAY <= ${context.clock.now()}
        AND MAX(submittedAt) + INTERVAL ${REPEAT_INTERVAL_DAYS} DAY > MAX(sentAt)
      )`,
    )
    .execute();
  await runTransaction(context, (transaction) => enqueueTasks(transaction, sendDigestTask, payloads));
}
