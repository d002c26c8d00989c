import { formatDate } from '@hirebell/contracts/dates';
import { formatMoney } from '@hirebell/contracts/money';
import { listReceiptAmountRows, listReceiptDetailRows, type Receipt } from '@hirebell/contracts/receipts';

import type { Context } from '../../platform/context';
import { renderBillingPdf } from './pdf-layout';

export function renderReceiptPdf({ settings }: Context, receipt: Receipt): Promise<Buffer> {
  const { total, refundedAmount, refundedAt, companyCountry } = receipt;
  const createFigure = (verb: string, date: string, amount: number) => ({
    label: `${verb} on ${formatDate(date, receipt.timeZone)}`,
    value: formatMoney(amount, receipt.currency, companyCountry),
  });
  return renderBillingPdf({
    title: `Receipt ${receipt.number}`,
    country: companyCountry,
    figures: [
      createFigure(total > 0 ? 'Paid' : 'Issued', receipt.issuedAt, total),
      ...(refundedAt && refundedAmount > 0 ? [createFigure('Refunded', refundedAt, refundedAmount)] : []),
    ],
    detailRows: listReceiptDetailRows(receipt),
    itemRows: listReceiptAmountRows(receipt),
    footer: `This post does not renew. Questions? Write to ${settings.supportEmail}.`,
  });
}
