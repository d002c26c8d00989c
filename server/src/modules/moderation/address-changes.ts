import type { Context, ServerEvents } from '../../platform/context';
import { enforceQuota } from '../companies';

/** A started conversation could otherwise be pointed at one stranger after another, with no first message. */
export async function countAddressChange(
  transaction: Context,
  { applicantId, reason }: ServerEvents['applicantIdentityChanged'],
): Promise<void> {
  if (reason !== 'email_corrected') return;
  const conversation = await transaction.database
    .selectFrom('conversations')
    .select('companyId')
    .where('applicantId', '=', applicantId)
    .where('lastPosition', '>', 0)
    .executeTakeFirst();
  if (conversation) await enforceQuota(transaction, conversation.companyId, 'first_messages');
}
