import { isBuiltInSourceId } from '@hirebell/contracts/sources';
import { millisecondsInDay } from 'date-fns/constants';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import { HttpError } from '../../platform/http/http-error';
import { enforceRateLimit, type RateLimit } from '../../platform/http/rate-limit';
import type { MemberActor } from '../../platform/sessions/sessions';
import { assertNotSuspended, enforceQuota, getCompanyRow } from '../companies';
import { createJobRemovedError } from '../jobs';

const COMPANY_LIMIT: RateLimit = { name: 'messages_per_company', maxCount: 3000, windowMs: millisecondsInDay };
// A company can enter any address as a walk-in or on its own public form. It cannot forge a board's applicant.
const WALK_IN_LIMIT: RateLimit = { name: 'first_messages_to_walk_ins', maxCount: 200, windowMs: millisecondsInDay };
const DIRECT_LIMIT: RateLimit = {
  name: 'first_messages_to_direct_applicants',
  maxCount: 500,
  windowMs: millisecondsInDay,
};
// One client can create any number of companies.
const IP_ADDRESS_LIMIT: RateLimit = { ...DIRECT_LIMIT, name: 'first_messages_per_address' };
const RETRY_LIMIT: RateLimit = { name: 'retries_per_message', maxCount: 10, windowMs: millisecondsInDay };
const MAX_DAILY_MESSAGES_PER_CONVERSATION = 150;

export interface MessageSender extends MemberActor {
  ipAddress: string;
}

async function assertNoRemovedJob({ database }: Context, applicantIds: string[]): Promise<void> {
  const removedJob = await database
    .selectFrom('applicants')
    .innerJoin('jobs', 'jobs.id', 'jobId')
    .select('jobId')
    .where('applicants.id', 'in', applicantIds)
    .where('removalReason', 'is not', null)
    .limit(1)
    .executeTakeFirst();
  if (removedJob) throw createJobRemovedError(removedJob.jobId);
}

/** Only outbound messages count, so that a candidate's mail cannot block the company's. */
async function enforceConversationLimit({ database, clock }: Context, applicantIds: string[]): Promise<void> {
  const windowStart = new Date(clock.now().getTime() - millisecondsInDay);
  // One row lookup by position rules out a conversation that has too few recent messages in both directions together.
  const busyConversations = await database
    .selectFrom('conversations')
    .innerJoin('messages', 'messages.applicantId', 'conversations.applicantId')
    .select('conversations.applicantId')
    .where('conversations.applicantId', 'in', applicantIds)
    .where('messages.position', '=', sql<number>`lastPosition - ${MAX_DAILY_MESSAGES_PER_CONVERSATION - 1}`)
    .where('createdAt', '>', windowStart)
    .execute();
  if (busyConversations.length === 0) return;

  const fullConversation = await database
    .selectFrom('messages')
    .select('applicantId')
    .where(
      'applicantId',
      'in',
      busyConversations.map(({ applicantId }) => applicantId),
    )
    .where('direction', '=', 'out')
    .where('createdAt', '>', windowStart)
    .groupBy('applicantId')
    .having(({ fn }) => fn.countAll(), '>=', MAX_DAILY_MESSAGES_PER_CONVERSATION)
    .executeTakeFirst();
  if (!fullConversation) return;
  throw new HttpError(
    429,
    'rate_limited',
    `applicantId ${fullConversation.applicantId} has reached the limit of ${MAX_DAILY_MESSAGES_PER_CONVERSATION} messages per day`,
  );
}

/** Call it in the transaction that appends the messages, so that a refused request uses none of any limit. */
export async function enforceSendingLimits(
  transaction: Context,
  { companyId, ipAddress }: MessageSender,
  recipients: { applicantId: string; sourceBoardId: string; isFirstMessage: boolean }[],
): Promise<void> {
  const applicantIds = recipients.map(({ applicantId }) => applicantId);
  await assertNoRemovedJob(transaction, applicantIds);
  await enforceConversationLimit(transaction, applicantIds);
  const sourceIds = recipients.flatMap(({ isFirstMessage, sourceBoardId }) => (isFirstMessage ? [sourceBoardId] : []));
  const directCount = sourceIds.filter(isBuiltInSourceId).length;
  await enforceQuota(transaction, companyId, 'first_messages', { cost: directCount });
  const costs = [
    [COMPANY_LIMIT, companyId, recipients.length],
    [DIRECT_LIMIT, companyId, directCount],
    [WALK_IN_LIMIT, companyId, sourceIds.filter((sourceId) => sourceId === 'walk-in').length],
    [IP_ADDRESS_LIMIT, ipAddress, directCount],
  ] as const;
  for (const [limit, subject, cost] of costs) {
    if (cost > 0) await enforceRateLimit(transaction, limit, subject, cost);
  }
}

export async function enforceRetryLimits(
  transaction: Context,
  companyId: string,
  applicantId: string,
  messageId: string,
): Promise<void> {
  assertNotSuspended(await getCompanyRow(transaction, companyId));
  await assertNoRemovedJob(transaction, [applicantId]);
  await enforceRateLimit(transaction, COMPANY_LIMIT, companyId);
  await enforceRateLimit(transaction, RETRY_LIMIT, messageId);
}
