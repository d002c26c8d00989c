import { z } from 'zod';

import { emailSchema } from './common';
import { formatMoney } from './money';

/** Charges less refunds, in minor units. A year has several totals only if the billing currency changed. */
const statementTotalSchema = z.object({ currency: z.string(), amount: z.number() });
export type StatementTotal = z.output<typeof statementTotalSchema>;

export const bookkeepingSchema = z.object({
  /** A second address that receives each receipt. */
  receiptEmail: z.string().nullable(),
  /** The current year, then each earlier year with a charge or a refund. `isEmpty` marks a year with neither. */
  statements: z.array(
    z.object({ year: z.number(), totals: z.array(statementTotalSchema), isEmpty: z.boolean().optional() }),
  ),
});
export type Bookkeeping = z.output<typeof bookkeepingSchema>;

export const updateBookkeepingSchema = z.object({ receiptEmail: emailSchema.nullable() });

export const statementQuerySchema = z.object({
  /** Defaults to the current year. */
  year: z.coerce.number('Use a four-digit year.').int().min(2000).max(9999).optional(),
});

export const STATEMENT_MIME_TYPES = { pdf: 'application/pdf', csv: 'text/csv' };
export type StatementFormat = keyof typeof STATEMENT_MIME_TYPES;

export function getStatementFileName(year: number, format: StatementFormat): string {
  return `Hirebell statement ${year}.${format}`;
}

export function formatStatementTotals(totals: StatementTotal[], country: string): string {
  return totals.map(({ amount, currency }) => formatMoney(amount, currency, country)).join(' + ');
}
