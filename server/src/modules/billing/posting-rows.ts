import type { Posting } from '@hirebell/contracts/billing';

import type { Context } from '../../platform/context';
import type { TableRow } from '../../platform/database/schema';

export type PostingRow = TableRow<'postings'>;
export type PostingLineRow = TableRow<'posting_lines'>;

export function findPostingRow({ database }: Context, postingId: string): Promise<PostingRow | undefined> {
  return database.selectFrom('postings').selectAll().where('id', '=', postingId).executeTakeFirst();
}

export async function getPostingRow(context: Context, postingId: string): Promise<PostingRow> {
  const posting = await findPostingRow(context, postingId);
  if (!posting) throw new Error(`postingId ${postingId} does not exist`);
  return posting;
}

export async function listPostingLines({ database }: Context, postingIds: string[]): Promise<PostingLineRow[]> {
  if (postingIds.length === 0) return [];
  return database
    .selectFrom('posting_lines')
    .selectAll()
    .where('postingId', 'in', postingIds)
    .orderBy('lineIndex')
    .execute();
}

export function mapPosting(row: PostingRow): Posting {
  return { ...row, trial: row.trial === 1, createdAt: row.createdAt.toISOString() };
}

/**
 * Records an operator's finding that an escalated charge never reached the processor. The reconciler checks once
 * more, then fails the Posting. Returns false unless the Posting is pending and escalated.
 */
export async function markPostingNotCharged(
  { database }: Pick<Context, 'database'>,
  postingId: string,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('postings')
    .set({ confirmedNotCharged: true })
    .where('id', '=', postingId)
    .where('status', '=', 'pending')
    .where('escalatedAt', 'is not', null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}
