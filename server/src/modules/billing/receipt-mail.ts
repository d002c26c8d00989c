import { formatDateTime } from '@hirebell/contracts/dates';
import { calculateExpiresAt } from '@hirebell/contracts/live-window';
import { formatMoney } from '@hirebell/contracts/money';
import {
  describeRefund,
  getReceiptFileName,
  listReceiptAmountRows,
  listReceiptDetailRows,
  type Receipt,
} from '@hirebell/contracts/receipts';
import { z } from 'zod';

import type { Context } from '../../platform/context';
import { getAppUrl } from '../../platform/http/app-url';
import { defineTask, enqueueTasks } from '../../platform/tasks/task';
import { findOwner, MAX_MAIL_ATTEMPTS, sendNoticeMail, type NoticeMail } from '../notifications';
import type { PostingRow } from './posting-rows';
import { renderReceiptPdf } from './receipt-pdf';
import { getReceipt } from './receipt-queries';

const receiptEventSchema = z.enum(['payment', 'refund']);
type ReceiptEvent = z.output<typeof receiptEventSchema>;

function createMailText(receipt: Receipt, event: ReceiptEvent): Pick<NoticeMail, 'subject' | 'heading' | 'paragraphs'> {
  const refundText = event === 'refund' && describeRefund(receipt);
  if (!refundText) {
    const endTime = formatDateTime(calculateExpiresAt(new Date(receipt.issuedAt)), receipt.timeZone);
    return {
      subject: `Your Hirebell receipt ${receipt.number}`,
      heading: 'Your job is live',
      paragraphs: [`${receipt.jobTitle} runs until ${endTime}. It won’t renew, and you won’t be charged for it again.`],
    };
  }

  const amount = formatMoney(receipt.refundedAmount, receipt.currency);
  return {
    subject: `Your ${amount} refund for ${receipt.jobTitle}`,
    heading: `We’ve refunded ${amount}`,
    paragraphs: [refundText, 'Your other boards aren’t affected.'],
  };
}

export const sendReceiptMailTask = defineTask({
  type: 'billing.send_receipt',
  queue: 'mail',
  payloadSchema: z.object({ companyId: z.string(), postingId: z.string(), to: z.string(), event: receiptEventSchema }),
  maxAttempts: MAX_MAIL_ATTEMPTS,
  async run(context, { companyId, postingId, to, event }) {
    const receipt = await getReceipt(context, companyId, postingId);
    await sendNoticeMail(
      context,
      {
        to,
        ...createMailText(receipt, event),
        rows: [{ label: 'Receipt', value: receipt.number }, ...listReceiptDetailRows(receipt)],
        amountRows: listReceiptAmountRows(receipt),
        action: { label: 'View receipt', url: getAppUrl(context.settings, `/billing/receipts/${postingId}`) },
      },
      {
        messageId: `<${event}.${postingId}@${context.settings.mailDomain}>`,
        attachments: [{ filename: getReceiptFileName(receipt), content: await renderReceiptPdf(context, receipt) }],
      },
    );
  },
});

/** Queues the receipt for the company's current owner. A closed company has none. */
export async function enqueueReceiptMail(
  transaction: Context,
  { id: postingId, companyId }: PostingRow,
  event: ReceiptEvent,
): Promise<void> {
  const owner = await findOwner(transaction, companyId);
  if (owner) await enqueueTasks(transaction, sendReceiptMailTask, [{ companyId, postingId, to: owner.email, event }]);
}
