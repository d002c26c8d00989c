import { formatStatementTotals } from '@hirebell/contracts/bookkeeping';
import { formatDate } from '@hirebell/contracts/dates';
import { formatMoney } from '@hirebell/contracts/money';

import type { Context } from '../../platform/context';
import { renderBillingPdf } from './pdf-layout';
import { formatBillingAddress, formatSeller } from './receipt-queries';
import type { Statement } from './statements';

export function renderStatementPdf(
  { settings, clock }: Context,
  { company, year, entries, totals }: Statement,
): Promise<Buffer> {
  const totalText = formatStatementTotals(totals, company.country);
  const entryRows = entries.map(({ receipt, type, amount, occurredAt }) => ({
    label: [formatDate(occurredAt, receipt.timeZone, 'day'), type, receipt.jobTitle, receipt.number].join(' · '),
    value: formatMoney(amount, receipt.currency, company.country),
  }));
  return renderBillingPdf({
    title: `Statement ${year}`,
    country: company.country,
    figures: [{ label: `Spent in ${year}, after refunds`, value: totalText }],
    detailRows: [
      { label: 'Sold by', value: formatSeller(settings) },
      { label: 'Billed to', value: `${company.name}, ${formatBillingAddress(company)}` },
      { label: 'Issued', value: formatDate(clock.now(), company.timeZone) },
    ],
    itemRows: [...entryRows, { label: 'Total', value: totalText, isTotal: true }],
    footer: `Free posts are not listed. Questions? Write to ${settings.supportEmail}.`,
  });
}
