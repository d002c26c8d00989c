// A statement is derived from the receipts alone, so it holds no applicant data.

import type { StatementTotal } from '@hirebell/contracts/bookkeeping';
import { formatCardLabel } from '@hirebell/contracts/cards';
import { formatDate } from '@hirebell/contracts/dates';
import { convertToMajorUnits, getCurrencyExponent } from '@hirebell/contracts/money';
import type { Receipt } from '@hirebell/contracts/receipts';
import { getRefundLabel } from '@hirebell/contracts/refunds';
import { stringify } from 'csv-stringify/sync';

import type { Context } from '../../platform/context';
import type { TableRow } from '../../platform/database/schema';
import { getCompanyRow } from '../companies';
import { listPaidReceipts } from './receipt-queries';

/** A charge, or a completed refund with a negative amount. */
interface StatementEntry {
  receipt: Receipt;
  type: string;
  amount: number;
  occurredAt: string;
}

export interface Statement {
  company: TableRow<'companies'>;
  year: number;
  entries: StatementEntry[];
  totals: StatementTotal[];
}

function getYear(time: Date | string, timeZone: string): number {
  return Number(formatDate(time, timeZone, 'isoDate').slice(0, 4));
}

function listReceiptEntries(receipt: Receipt): StatementEntry[] {
  const refundEntries = receipt.refunds.flatMap(({ completedAt, ...refund }) =>
    completedAt ? { receipt, type: getRefundLabel(refund), amount: -refund.amount, occurredAt: completedAt } : [],
  );
  return [{ receipt, type: 'Charge', amount: receipt.total, occurredAt: receipt.issuedAt }, ...refundEntries];
}

function createStatement(
  { settings }: Context,
  company: Statement['company'],
  year: number,
  entries: StatementEntry[] = [],
): Statement {
  const amounts = new Map(entries.length === 0 ? [[settings.billingCurrency, 0]] : []);
  for (const { receipt, amount } of entries)
    amounts.set(receipt.currency, (amounts.get(receipt.currency) ?? 0) + amount);
  return { company, year, entries, totals: Array.from(amounts, ([currency, amount]) => ({ currency, amount })) };
}

/** Groups by the year in each receipt's own time zone, so that a closed year does not change when the company moves. */
async function loadEntriesByYear(context: Context, companyId: string) {
  const [company, receipts] = await Promise.all([
    getCompanyRow(context, companyId),
    listPaidReceipts(context, companyId),
  ]);
  const currentYear = getYear(context.clock.now(), company.timeZone);
  const entriesByYear = new Map<number, StatementEntry[]>([[currentYear, []]]);
  const entries = receipts.flatMap(listReceiptEntries);
  for (const entry of entries.sort((left, right) => left.occurredAt.localeCompare(right.occurredAt))) {
    const year = getYear(entry.occurredAt, entry.receipt.timeZone);
    if (!entriesByYear.has(year)) entriesByYear.set(year, []);
    entriesByYear.get(year)?.push(entry);
  }
  return { company, currentYear, entriesByYear };
}

/** Returns the statements of the current year and of each earlier year with an entry, newest first. */
export async function listStatements(context: Context, companyId: string): Promise<Statement[]> {
  const { company, entriesByYear } = await loadEntriesByYear(context, companyId);
  const statements = Array.from(entriesByYear, ([year, entries]) => createStatement(context, company, year, entries));
  return statements.sort((left, right) => right.year - left.year);
}

export async function getStatement(context: Context, companyId: string, requestedYear?: number): Promise<Statement> {
  const { company, currentYear, entriesByYear } = await loadEntriesByYear(context, companyId);
  const year = requestedYear ?? currentYear;
  return createStatement(context, company, year, entriesByYear.get(year));
}

export function renderStatementCsv({ entries }: Statement): Buffer {
  const records = entries.map(({ receipt, type, amount, occurredAt }) => [
    formatDate(occurredAt, receipt.timeZone, 'isoDate'),
    type,
    receipt.number,
    receipt.jobTitle,
    receipt.jobLocation,
    receipt.seller,
    formatCardLabel(receipt.card),
    { decimal: convertToMajorUnits(amount, receipt.currency).toFixed(getCurrencyExponent(receipt.currency)) },
    receipt.currency,
  ]);
  const headings = ['Date', 'Type', 'Receipt', 'Job', 'Location', 'Seller', 'Card', 'Amount', 'Currency'];
  const text = stringify([headings, ...records], {
    bom: true,
    record_delimiter: 'windows',
    quoted_match: '\n',
    escape_formulas: true,
    // The minus sign of an amount must not be escaped as the start of a formula.
    cast: { object: ({ decimal }) => ({ value: String(decimal), escape_formulas: false }) },
  });
  return Buffer.from(text);
}
