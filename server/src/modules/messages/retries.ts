import { millisecondsInWeek } from 'date-fns/constants';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import type { MemberActor } from '../../platform/sessions/sessions';
import { assertNotSuspended, getCompanyRow } from '../companies';
import { lockConversations } from './conversations';
import { enqueueDeliveries } from './delivery';
import { getMessage } from './message-queries';
import { generateRelayToken } from './relay-addresses';
import { enforceRetryLimits } from './sending-limits';

/** An older message may no longer be true, so it is retried only from its own conversation. */
const RETRY_ALL_WINDOW_MS = millisecondsInWeek;

function createRequeueUpdate({ database }: Context) {
  return database
    .updateTable('messages')
    .set({ status: 'queued', failureReason: null, relayFailedAt: null, attemptCount: 0, nextAttemptAt: null })
    .where('status', '=', 'failed');
}

/** Queues a failed message again. In any other status it changes nothing, so a repeated request is harmless. */
export function retryMessage(context: Context, member: MemberActor, messageId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { applicantId } = await getMessage(transaction, member, messageId);
    await lockConversations(transaction, [applicantId]);
    // A new bounceToken keeps a late report about an earlier attempt from failing this one.
    const { numUpdatedRows } = await createRequeueUpdate(transaction)
      .set({ bounceToken: generateRelayToken() })
      .where('id', '=', messageId)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) return;
    await enforceRetryLimits(transaction, member.companyId, applicantId, messageId);
    await enqueueDeliveries(transaction, [applicantId]);
  });
}

/** Omits a message that a decline or a withdrawal has made obsolete, such as an invitation to an interview. */
function selectRetryableMessages({ database, clock }: Context, companyId: string) {
  return database
    .selectFrom('messages')
    .innerJoin('applicants', 'applicants.id', 'messages.applicantId')
    .where('companyId', '=', companyId)
    .where('status', '=', 'failed')
    .where((eb) => eb('withdrawnAt', 'is', null).or('withdrawnAt', '<', eb.ref('messages.createdAt')))
    .where(
      sql<boolean>`NOT EXISTS (
        SELECT 1 FROM messages AS later
        WHERE later.applicantId = messages.applicantId AND later.position > messages.position
          AND later.declineType IS NOT NULL
      )`,
    )
    .where('relayFailedAt', '>', new Date(clock.now().getTime() - RETRY_ALL_WINDOW_MS));
}

export async function countRetryableMessages(context: Context, companyId: string): Promise<number> {
  const { messageCount } = await selectRetryableMessages(context, companyId)
    .select(({ fn }) => fn.countAll<number>().as('messageCount'))
    .executeTakeFirstOrThrow();
  return messageCount;
}

/**
 * Queues the company's messages that our SMTP relay recently failed to take, and returns their number. They never left
 * the server, so they keep their bounceToken and use no sending limit again.
 */
export function retryAllMessages(context: Context, companyId: string): Promise<number> {
  return runTransaction(context, async (transaction) => {
    assertNotSuspended(await getCompanyRow(transaction, companyId));
    const rows = await selectRetryableMessages(transaction, companyId).select(['messages.id', 'applicantId']).execute();
    if (rows.length === 0) return 0;
    const messageIds = rows.map((row) => row.id);
    const applicantIds = [...new Set(rows.map((row) => row.applicantId))];
    await lockConversations(transaction, applicantIds);
    const { numUpdatedRows } = await createRequeueUpdate(transaction)
      .where('id', 'in', messageIds)
      .executeTakeFirstOrThrow();
    await enqueueDeliveries(transaction, applicantIds);
    return Number(numUpdatedRows);
  });
}
