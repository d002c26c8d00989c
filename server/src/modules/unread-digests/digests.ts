import { formatCount } from '@hirebell/contracts/text';
import { millisecondsInDay } from 'date-fns/constants';
import { sql } from 'kysely';
import { z } from 'zod';

import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { getAppUrl } from '../../platform/http/app-url';
import { defineTask, enqueueTasks } from '../../platform/tasks/task';
import { sendNoticeMail } from '../notifications';
import { createUnsubscribeUrl } from './subscriptions';

/** An applicant causes no digest after this many, but is still counted in those that newer applicants cause. */
const MAX_DIGESTS_PER_APPLICANT = 3;
const MAX_APPLICANT_AGE_DAYS = 30;

/** Selects each subscribed user's undecided applicants that have been unread for a day, unless a digest is as recent. */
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
    .where('stage', 'not in', ['hired', 'rejected'])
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
  const jobs = await selectOverdueApplicants(context)
    .innerJoin('jobs', 'jobs.id', 'mark.jobId')
    .select(['jobs.id', 'title', 'users.email', 'sentAt', database.fn.countAll<number>().as('applicantCount')])
    .where('mark.userId', '=', userId)
    .groupBy(['jobs.id', 'title', 'users.email', 'sentAt'])
    .orderBy('title')
    .execute();
  const [firstJob] = jobs;
  if (!firstJob) return;

  const totalCount = jobs.reduce((sum, { applicantCount }) => sum + applicantCount, 0);
  const subject = `${formatCount(totalCount, 'applicant is', 'applicants are')} waiting for you`;
  await sendNoticeMail(
    context,
    {
      to: firstJob.email,
      subject,
      heading: subject,
      paragraphs: ['They applied at least a day ago and are still unread. A quick reply helps you hire them first.'],
      amountRows: jobs.map(({ title, applicantCount }) => ({ label: title, value: `${applicantCount} unread` })),
      action: {
        label: 'Review applicants',
        url: getAppUrl(settings, jobs.length === 1 ? `/jobs/${firstJob.id}/applicants` : '/'),
      },
      footnote: 'You get this at most once a day, while “New applicant” is on in Settings.',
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

export async function enqueueDueDigests(context: Context): Promise<void> {
  const payloads = await selectOverdueApplicants(context)
    .select('mark.userId as recipientId')
    .distinct()
    .where(sql<boolean>`(sentAt IS NULL OR submittedAt > sentAt - INTERVAL ${MAX_DIGESTS_PER_APPLICANT} DAY)`)
    .execute();
  await runTransaction(context, (transaction) => enqueueTasks(transaction, sendDigestTask, payloads));
}
