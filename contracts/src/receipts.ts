import { z } from 'zod';

import { amountsSchema, lineItemSchema, sumAmounts, TRIAL_PRICE_LABEL, type LineItem, type Quote } from './billing';
import { formatCardLabel } from './cards';
import { createPageSchema, timestampSchema } from './common';
import { formatDate } from './dates';
import { calculateExpiresAt } from './live-window';
import { formatMoney } from './money';

/** A snapshot taken when the payment settled. Only a refund changes it. */
export const receiptSchema = amountsSchema.extend({
  /** The id of the Posting. */
  id: z.string(),
  number: z.string(),
  jobId: z.string(),
  jobTitle: z.string(),
  companyName: z.string(),
  companyAddress: z.string(),
  companyCountry: z.string(),
  timeZone: z.string(),
  issuedAt: timestampSchema,
  card: z.object({ brand: z.string(), last4: z.string() }),
  lineItems: z.array(lineItemSchema.extend({ refundStatus: z.enum(['pending', 'refunded']).nullable() })),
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

export function formatLineItemAmount(item: LineItem, { trial, currency }: Pick<Quote, 'trial' | 'currency'>): string {
  return trial && item.boardId === null ? TRIAL_PRICE_LABEL : formatMoney(item.amount, currency);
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
    { label: 'Ad period', value: formatAdPeriod(receipt) },
    { label: 'Billed to', value: `${receipt.companyName}, ${receipt.companyAddress}` },
    { label: 'Paid with', value: receipt.total > 0 ? formatCardLabel(receipt.card) : 'No charge' },
  ];
}

/** The itemized rows of a receipt, shared by the screen, the PDF and the email. */
export function listReceiptAmountRows(receipt: Receipt): ReceiptRow[] {
  const { lineItems, total, refundedAmount, currency } = receipt;
  const rows: ReceiptRow[] = lineItems.map((item) => ({
    label: item.label,
    value: formatLineItemAmount(item, receipt),
  }));
  rows.push({ label: 'Total paid', value: formatMoney(total, currency), isTotal: true });

  for (const { label, amount, refundStatus } of lineItems) {
    if (!refundStatus) continue;
    const prefix = refundStatus === 'pending' ? 'Refund on its way' : 'Refund';
    rows.push({ label: `${prefix} for ${label}`, value: formatMoney(-amount, currency) });
  }
  if (refundedAmount > 0)
    rows.push({ label: 'Total after refund', value: formatMoney(total - refundedAmount, currency), isTotal: true });
  return rows;
}

/** Explains the receipt's refund to the owner, or returns null when it has none. */
export function describeRefund({ lineItems, card, currency, refundedAt, timeZone }: Receipt): string | null {
  const items = lineItems.filter((item) => item.refundStatus);
  if (items.length === 0) return null;
  const cause = `Your ad never went live on ${items.map((item) => item.label).join(' or ')}`;
  const refund = `${formatMoney(sumAmounts(items), currency)} to your ${formatCardLabel(card)}`;
  return refundedAt
    ? `${cause}, so we refunded ${refund} on ${formatDate(refundedAt, timeZone)}. Your bank can take several days to show it.`
    : `${cause}, so we’re refunding ${refund}.`;
}
