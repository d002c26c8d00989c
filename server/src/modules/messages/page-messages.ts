import { randomUUID } from 'node:crypto';

import type { Context } from '../../platform/context';
import { hashToken } from '../../platform/crypto/secrets';
import { runTransaction } from '../../platform/database/transaction';
import { isDuplicateKeyError } from '../../platform/errors';
import { lockApplicantRow } from '../applicants';
import type { ApplicationAccess } from '../application-links';
import { createMissingConversations } from './conversations';
import { appendInboundMessage } from './inbound-messages';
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
    await appendInboundMessage(
      transaction,
      { applicantId, applicantName, companyId, jobId },
      { body, deduplicationHash },
    );
  }).catch((error: unknown) => {
    if (!isDuplicateKeyError(error)) throw error;
  });
}
