import { STANDARD_POST_LABEL } from '@hirebell/contracts/billing';
import type { Page, PageQuery } from '@hirebell/contracts/common';
import { formatCompanyLocation } from '@hirebell/contracts/companies';
import type { Receipt } from '@hirebell/contracts/receipts';
import { sumCompletedRefunds } from '@hirebell/contracts/refunds';
import type { InferResult } from 'kysely';
import { z } from 'zod';

import type { Context, ServerSettings } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import type { TableRow } from '../../platform/database/schema';
import { createNotFoundError } from '../../platform/http/http-error';
import { createPage, decodeCursor } from '../../platform/http/pagination';
import { listPostingLines } from './posting-rows';
import { isRefundVisible, listRefunds, mapRefund } from './refund-rows';

const sortKeySchema = z.tuple([z.int()]);

function selectReceipts(database: Database, companyId: string) {
  return database
    .selectFrom('receipts')
    .innerJoin('postings', 'postings.id', 'receipts.postingId')
    .select(['number', 'numberSuffix', 'jobTitle', 'jobLocation', 'seller'])
    .select(['companyName', 'companyAddress', 'companyCountry', 'timeZone', 'issuedAt'])
    .select(['id', 'jobId', 'baseAmount', 'premiumAmount', 'total', 'currency', 'trial', 'cardBrand', 'cardLast4'])
    .where('receipts.companyId', '=', companyId);
}

type ReceiptRow = InferResult<ReturnType<typeof selectReceipts>>[number];

export function formatReceiptNumber({ number, numberSuffix }: { number: number; numberSuffix: number | null }): string {
  return `HB-${String(number).padStart(6, '0')}${numberSuffix ?? ''}`;
}

export function formatSeller({ seller: { name, address, taxId } }: ServerSettings): string {
  return [name, address, taxId && `Tax ID ${taxId}`].filter(Boolean).join(', ');
}

export function formatBillingAddress(company: TableRow<'companies'>): string {
  return `${formatCompanyLocation(company)} ${company.postcode}`;
}

/** Loads the lines and refunds of `rows`, and returns the function that makes a Receipt of one of them. */
async function loadReceiptMapper(context: Context, rows: ReceiptRow[]): Promise<(row: ReceiptRow) => Receipt> {
  const postingIds = rows.map((row) => row.id);
  const [allLines, allRefunds] = await Promise.all([
    listPostingLines(context, postingIds),
    listRefunds(context, postingIds),
  ]);

  return (row) => {
    const lines = allLines.filter(({ postingId }) => postingId === row.id);
    const refunds = allRefunds
      .filter(({ postingId }) => postingId === row.id)
      .filter(isRefundVisible)
      .map(mapRefund);
    return {
      ...row,
      number: formatReceiptNumber(row),
      seller: row.seller ?? formatSeller(context.settings),
      trial: row.trial === 1,
      issuedAt: row.issuedAt.toISOString(),
      card: { brand: row.cardBrand, last4: row.cardLast4 },
      lineItems: [
        { boardId: null, label: STANDARD_POST_LABEL, amount: row.baseAmount, refundStatus: null },
        ...lines.map(({ boardId, boardName, amount, withdrawnAt, refundedAt }) => ({
          boardId,
          label: boardName,
          amount,
          refundStatus: withdrawnAt && (refundedAt ? ('refunded' as const) : ('pending' as const)),
        })),
      ],
      refunds,
      refundedAmount: sumCompletedRefunds(refunds),
      refundedAt: refunds.findLast((refund) => refund.completedAt)?.completedAt ?? null,
    };
  };
}

export async function listReceipts(
  context: Context,
  companyId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Receipt>> {
  const [beforeNumber] = cursor ? decodeCursor(cursor, sortKeySchema) : [Number.MAX_SAFE_INTEGER];
  const rows = await selectReceipts(context.database, companyId)
    .where('number', '<', beforeNumber)
    .orderBy('number', 'desc')
    .limit(limit + 1)
    .execute();
  return createPage(rows, limit, (row) => [row.number], await loadReceiptMapper(context, rows));
}

export async function listPaidReceipts(context: Context, companyId: string): Promise<Receipt[]> {
  const rows = await selectReceipts(context.database, companyId).where('total', '>', 0).orderBy('number').execute();
  return rows.map(await loadReceiptMapper(context, rows));
}

export async function getReceipt(context: Context, companyId: string, postingId: string): Promise<Receipt> {
  const row = await selectReceipts(context.database, companyId)
    .where('postingId', '=', postingId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Receipt', postingId));
  const mapReceipt = await loadReceiptMapper(context, [row]);
  return mapReceipt(row);
}
