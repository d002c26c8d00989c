import { randomUUID } from 'node:crypto';

import type { Context } from '../../platform/context';
import { hashToken } from '../../platform/crypto/secrets';
import { runTransaction } from '../../platform/database/transaction';
import { isDuplicateKeyError } from '../../platform/errors';
import { lockApplicantRow } from '../applicants';
import type { ApplicationAccess } from '../application-links';
import { lockActiveMemberIds } from '../notifications';
import { appendMessages, createMissingConversations, incrementUnreadCounts, lockConversations } from './conversations';
import { enqueueMessagePushes } from './inbound-mail';
import { redactText } from './redaction';

/** Stores a message written on the candidate's page. The same `body` from the same `formId` is stored once. */
export async function receivePageMessage(
  context: Context,
  { applicantId }: ApplicationAccess,
  form: { body: string; formId?: string },
): Promise<void> {
  const { formId = randomUUID() } = form;
  const body = redactText(form.body);
  await runTransaction(context, async (transaction) => {
    const { name: applicantName, companyId, jobId } = await lockApplicantRow(transaction, applicantId);
    await createMissingConversations(transaction, [applicantId]);
    const deduplicationHash = hashToken(`${applicantId}:${formId}:${body}`);
    await appendMessages(transaction, await lockConversations(transaction, [applicantId]), [
      { id: randomUUID(), applicantId, direction: 'in', body, status: 'delivered', deduplicationHash },
    ]);
    const memberIds = await lockActiveMemberIds(transaction, companyId);
    await incrementUnreadCounts(transaction, applicantId, memberIds);
    await enqueueMessagePushes(transaction, { applicantId, applicantName, companyId, jobId }, memberIds, body);
  }).catch((error: unknown) => {
    if (!isDuplicateKeyError(error)) throw error;
  });
}
