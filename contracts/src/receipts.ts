import { z } from 'zod';

import { amountsSchema, lineItemSchema, TRIAL_PRICE_LABEL, type LineItem, type Quote } from './billing';
import { formatCardLabel } from './cards';
import { createPageSchema, timestampSchema } from './common';
import { formatDate } from './dates';
import { calculateExpiresAt } from './live-window';
import { formatMoney } from './money';
import { getRefundLabel, refundSchema, type Refund } from './refunds';

/** A snapshot taken when the payment settled. Only a refund changes it. */
export const receiptSchema = amountsSchema.extend({
  /** The id of the Posting. */
  id: z.string(),
  number: z.string(),
  jobId: z.string(),
  jobTitle: z.string(),
  /** Null on an early receipt whose job no longer exists. */
  jobLocation: z.string().nullable(),
  seller: z.string(),
  companyName: z.string(),
  companyAddress: z.string(),
  companyCountry: z.string(),
  timeZone: z.string(),
  issuedAt: timestampSchema,
  card: z.object({ brand: z.string(), last4: z.string() }),
  lineItems: z.array(lineItemSchema.extend({ refundStatus: z.enum(['pending', 'refunded']).nullable() })),
  /** Oldest first. */
  refunds: z.array(refundSchema),
  /** The sum of the completed refunds, chargebacks included. */
  refundedAmount: z.number(),
  refundedAt: timestampSchema.nullable(),
});
export type Receipt = z.output<typeof receiptSchema>;

export const receiptPageSchema = createPageSchema(receiptSchema);

export function getReceiptFileName({ number }: Pick<Receipt, 'number'>): string {
  return `Hirebell receipt ${number}.pdf`;
}

export interface ReceiptRow {
  label: string;
  value: string;
  isTotal?: boolean;
}

export function formatLineItemAmount(
  item: LineItem,
  { trial, currency }: Pick<Quote, 'trial' | 'currency'>,
  country: string,
): string {
  return trial && item.boardId === null ? TRIAL_PRICE_LABEL : formatMoney(item.amount, currency, country);
}

/** Writes the year once, unless the period spans two. */
export function formatAdPeriod({ issuedAt, timeZone }: Pick<Receipt, 'issuedAt' | 'timeZone'>): string {
  const startDate = formatDate(issuedAt, timeZone);
  const startDay = formatDate(issuedAt, timeZone, 'day');
  const endDate = formatDate(calculateExpiresAt(new Date(issuedAt)), timeZone);
  const startYearSuffix = startDate.slice(startDay.length);
  return `${endDate.endsWith(startYearSuffix) ? startDay : startDate} – ${endDate}`;
}

/** The descriptive rows of a receipt, shared by the screen, the PDF and the email. */
export function listReceiptDetailRows(receipt: Receipt): ReceiptRow[] {
  return [
    { label: 'Job', value: receipt.jobTitle },
    ...(receipt.jobLocation ? [{ label: 'Location', value: receipt.jobLocation }] : []),
    { label: 'Ad period', value: formatAdPeriod(receipt) },
    { label: 'Sold by', value: receipt.seller },
    { label: 'Billed to', value: `${receipt.companyName}, ${receipt.companyAddress}` },
    { label: 'Paid with', value: receipt.total > 0 ? formatCardLabel(receipt.card) : 'No charge' },
  ];
}

function listWithdrawnItems({ lineItems }: Receipt): LineItem[] {
  return lineItems.filter((item) => item.refundStatus);
}

/** The itemized rows of a receipt, shared by the screen, the PDF and the email. */
export function listReceiptAmountRows(receipt: Receipt): ReceiptRow[] {
  const { total, refundedAmount, currency, companyCountry } = receipt;
  const formatAmount = (amount: number) => formatMoney(amount, currency, companyCountry);
  const refundRows = receipt.refunds.flatMap((refund) => {
    const label = getRefundLabel(refund);
    if (refund.type !== 'undelivered_boards') return { label, value: formatAmount(-refund.amount) };
    return listWithdrawnItems(receipt).map((item) => ({
      label: `${label} for ${item.label}`,
      value: formatAmount(-item.amount),
    }));
  });
  const netRow = { label: 'Total after refund', value: formatAmount(total - refundedAmount), isTotal: true };
  return [
    ...receipt.lineItems.map((item) => ({
      label: item.label,
      value: formatLineItemAmount(item, receipt, companyCountry),
    })),
    { label: 'Total paid', value: formatAmount(total), isTotal: true },
    ...refundRows,
    ...(refundedAmount > 0 ? [netRow] : []),
  ];
}

/** Explains a refund. The card is never called "your", because the reader may have taken the company over since. */
export function describeRefund(receipt: Receipt, { type, amount, status, completedAt }: Refund): string {
  const amountText = formatMoney(Math.abs(amount), receipt.currency, receipt.companyCountry);
  const transfer = `${amountText} to the ${formatCardLabel(receipt.card)}`;
  const date = completedAt && formatDate(completedAt, receipt.timeZone);
  if (type === 'chargeback')
    return amount > 0
      ? `This payment was disputed, and the bank returned ${transfer} on ${date}.`
      : `The dispute is closed, and the bank restored the charge of ${transfer} on ${date}.`;
  if (amount < 0)
    return `The bank couldn’t deliver a refund of ${transfer}, so it was reversed on ${date}. Our support team has been told.`;

  const boardNames = listWithdrawnItems(receipt).map((item) => item.label);
  const subject = type === 'undelivered_boards' ? `The ad never went live on ${boardNames.join(' or ')}, so we` : 'We';
  if (date) return `${subject} refunded ${transfer} on ${date}. The bank can take several days to show it.`;
  const delayText = status === 'failed' ? ' It didn’t go through at first, and our support team is on it.' : '';
  return `${subject}’re refunding ${transfer}.${delayText}`;
}
