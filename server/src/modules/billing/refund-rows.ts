import type { Refund } from '@hirebell/contracts/refunds';

import type { Context } from '../../platform/context';
import type { TableRow } from '../../platform/database/schema';

export type RefundRow = TableRow<'refunds'>;
export type VisibleRefundRow = RefundRow & Pick<Refund, 'status'>;

export async function listRefunds({ database }: Context, postingIds: string[]): Promise<RefundRow[]> {
  if (postingIds.length === 0) return [];
  return database
    .selectFrom('refunds')
    .selectAll()
    .where('postingId', 'in', postingIds)
    .orderBy('refundIndex')
    .execute();
}

export function isRefundOwed({ status }: RefundRow): boolean {
  return status === 'pending' || status === 'failed';
}

export function isRefundVisible(row: RefundRow): row is VisibleRefundRow {
  return row.status !== 'canceled';
}

export function mapRefund({ type, amount, status, completedAt }: VisibleRefundRow): Refund {
  return { type, amount, status, completedAt: completedAt?.toISOString() ?? null };
}

export async function listJobRefunds({ database }: Context, jobId: string): Promise<Refund[]> {
  const rows = await database
    .selectFrom('refunds')
    .innerJoin('postings', 'postings.id', 'refunds.postingId')
    .selectAll('refunds')
    .where('jobId', '=', jobId)
    .orderBy('refundIndex')
    .execute();
  return rows.filter(isRefundVisible).map(mapRefund);
}
