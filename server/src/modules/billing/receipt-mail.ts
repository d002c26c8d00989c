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
import { getRefundLabel, type Refund } from '@hirebell/contracts/refunds';
import { z } from 'zod';

import type { Context } from '../../platform/context';
import { hashToken } from '../../platform/crypto/secrets';
import { getAppUrl } from '../../platform/http/app-url';
import { defineTask, enqueueTasks } from '../../platform/tasks/task';
import { findOwner, MAX_MAIL_ATTEMPTS, sendNoticeMail, type NoticeMail } from '../notifications';
import { findReceiptEmail } from './bookkeeping';
import type { PostingRow } from './posting-rows';
import { renderReceiptPdf } from './receipt-pdf';
import { getReceipt } from './receipt-queries';
import { isRefundVisible, listRefunds, mapRefund } from './refund-rows';

type MailText = Pick<NoticeMail, 'subject' | 'heading' | 'paragraphs'>;

function createPaymentText(receipt: Receipt, isCopy: boolean): MailText {
  const { number, jobTitle, companyName } = receipt;
  if (isCopy)
    return {
      subject: `Hirebell receipt ${number} for ${companyName}`,
      heading: `Receipt for ${companyName}`,
      paragraphs: [`This is your copy of the receipt for a job that ${companyName} posted. The PDF is attached.`],
    };

  const endTime = formatDateTime(calculateExpiresAt(new Date(receipt.issuedAt)), receipt.timeZone);
  return {
    subject: `Your Hirebell receipt ${number}`,
    heading: 'Your job is live',
    paragraphs: [`${jobTitle} runs until ${endTime}. It won’t renew, and you won’t be charged for it again.`],
  };
}

function createRefundText(receipt: Receipt, refund: Refund): MailText {
  const amount = formatMoney(Math.abs(refund.amount), receipt.currency, receipt.companyCountry);
  const paragraphs = [describeRefund(receipt, refund)];
  if (refund.type === 'chargeback' || refund.amount < 0) {
    const heading = `${getRefundLabel(refund)}: ${amount}`;
    return { subject: `${heading} for ${receipt.jobTitle}`, heading, paragraphs };
  }
  if (refund.type === 'undelivered_boards') paragraphs.push('The other boards aren’t affected.');
  return { subject: `${amount} refund for ${receipt.jobTitle}`, heading: `We’ve refunded ${amount}`, paragraphs };
}

export const sendReceiptMailTask = defineTask({
  type: 'billing.send_receipt',
  queue: 'mail',
  payloadSchema: z.object({
    companyId: z.string(),
    postingId: z.string(),
    to: z.string(),
    event: z.enum(['payment', 'refund']),
    refundIndex: z.int().optional(),
    /** For someone other than the owner, who cannot open the receipt in the app. */
    isCopy: z.boolean().optional(),
  }),
  maxAttempts: MAX_MAIL_ATTEMPTS,
  async run(context, { companyId, postingId, to, event, refundIndex = 0, isCopy = false }) {
    const { settings } = context;
    const receipt = await getReceipt(context, companyId, postingId);
    const refundRow = event === 'refund' && (await listRefunds(context, [postingId]))[refundIndex];
    const refund = refundRow && isRefundVisible(refundRow) && mapRefund(refundRow);
    const mailKey = hashToken(`${event} ${refundIndex} ${to}`).toString('hex', 0, 8);
    await sendNoticeMail(
      context,
      {
        to,
        ...(refund ? createRefundText(receipt, refund) : createPaymentText(receipt, isCopy)),
        rows: [{ label: 'Receipt', value: receipt.number }, ...listReceiptDetailRows(receipt)],
        amountRows: listReceiptAmountRows(receipt),
        verbatimTexts: [receipt.number, receipt.seller, ...receipt.lineItems.map(({ label }) => label)],
        action: isCopy
          ? undefined
          : { label: 'View receipt', url: getAppUrl(settings, `/billing/receipts/${postingId}`) },
      },
      {
        messageId: `<${mailKey}.${postingId}@${settings.mailDomain}>`,
        attachments: [{ filename: getReceiptFileName(receipt), content: await renderReceiptPdf(context, receipt) }],
      },
    );
  },
});

/** Queues the receipt, or its refund at `refundIndex`, for the current owner, the payer and the second address. */
export async function enqueueReceiptMail(
  transaction: Context,
  { id: postingId, companyId, payerId }: PostingRow,
  refundIndex?: number,
): Promise<void> {
  const owner = await findOwner(transaction, companyId);
  const payerQuery = transaction.database.selectFrom('users').select('email').where('id', '=', payerId);
  const payer = payerId === owner?.id ? owner : await payerQuery.executeTakeFirst();
  const addresses = new Set([owner?.email, payer?.email, await findReceiptEmail(transaction, companyId)]);

  const event = refundIndex === undefined ? 'payment' : 'refund';
  const payloads = [...addresses].flatMap((to) =>
    to ? ({ companyId, postingId, to, event, refundIndex, isCopy: to !== owner?.email } as const) : [],
  );
  await enqueueTasks(transaction, sendReceiptMailTask, payloads);
}
