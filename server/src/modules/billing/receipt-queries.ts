import { STANDARD_POST_LABEL, sumAmounts } from '@hirebell/contracts/billing';
import type { Page, PageQuery } from '@hirebell/contracts/common';
import type { Receipt } from '@hirebell/contracts/receipts';
import type { InferResult } from 'kysely';
import { z } from 'zod';

import type { Context } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import { createNotFoundError } from '../../platform/http/http-error';
import { createPage, decodeCursor } from '../../platform/http/pagination';
import { listPostingLines, type PostingLineRow } from './posting-rows';

const sortKeySchema = z.tuple([z.int()]);

function selectReceipts(database: Database, companyId: string) {
  return database
    .selectFrom('receipts')
    .innerJoin('postings', 'postings.id', 'receipts.postingId')
    .select(['number', 'jobTitle', 'companyName', 'companyAddress', 'companyCountry', 'timeZone', 'issuedAt'])
    .select(['id', 'jobId', 'baseAmount', 'premiumAmount', 'total', 'currency', 'trial', 'cardBrand', 'cardLast4'])
    .where('receipts.companyId', '=', companyId);
}

function mapReceipt(row: InferResult<ReturnType<typeof selectReceipts>>[number], pageLines: PostingLineRow[]): Receipt {
  const lines = pageLines.filter((line) => line.postingId === row.id);
  const refundedLines = lines.filter((line) => line.refundedAt);
  return {
    ...row,
    number: `HB-${String(row.number).padStart(6, '0')}`,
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
    refundedAmount: sumAmounts(refundedLines),
    refundedAt: refundedLines[0]?.refundedAt?.toISOString() ?? null,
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
  const postingIds = rows.map((row) => row.id);
  const lines = await listPostingLines(context, postingIds);
  return createPage(
    rows,
    limit,
    (row) => [row.number],
    (row) => mapReceipt(row, lines),
  );
}

export async function getReceipt(context: Context, companyId: string, postingId: string): Promise<Receipt> {
  const row = await selectReceipts(context.database, companyId)
    .where('postingId', '=', postingId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Receipt', postingId));
  return mapReceipt(row, await listPostingLines(context, [postingId]));
}
