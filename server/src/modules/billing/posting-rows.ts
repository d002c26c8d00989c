import type { Posting } from '@hirebell/contracts/billing';

import type { Context } from '../../platform/context';
import type { TableRow } from '../../platform/database/schema';
import { isChallengeAbandoned } from './challenges';

export type PostingRow = TableRow<'postings'>;
type PostingLineRow = TableRow<'posting_lines'>;

export function findPostingRow({ database }: Context, postingId: string): Promise<PostingRow | undefined> {
  return database.selectFrom('postings').selectAll().where('id', '=', postingId).executeTakeFirst();
}

export async function getPostingRow(context: Context, postingId: string): Promise<PostingRow> {
  const posting = await findPostingRow(context, postingId);
  if (!posting) throw new Error(`postingId ${postingId} does not exist`);
  return posting;
}

/** A Posting that has not failed is always the job's last, even if a failed one has the same time. */
export function findLatestPosting(
  { database }: Context,
  companyId: string,
  jobId: string,
): Promise<PostingRow | undefined> {
  return database
    .selectFrom('postings')
    .selectAll()
    .where((eb) => eb.and({ jobId, companyId }))
    .orderBy((eb) => eb('status', '=', 'failed'))
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export function updatePendingPosting({ database }: Pick<Context, 'database'>, postingId: string) {
  return database.updateTable('postings').where('id', '=', postingId).where('status', '=', 'pending');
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

function getPendingReason(row: PostingRow, now: Date): Posting['pendingReason'] {
  if (row.status !== 'pending') return null;
  if (row.escalatedAt) return 'support';
  if (!row.challengeUrl) return 'processor';
  return isChallengeAbandoned(row, now) ? 'cancellation' : 'challenge';
}

export function mapPosting({ clock }: Context, row: PostingRow, reader: { userId: string }): Posting {
  const pendingReason = getPendingReason(row, clock.now());
  return {
    ...row,
    trial: row.trial === 1,
    pendingReason,
    challengeUrl: pendingReason === 'challenge' && reader.userId === row.payerId ? row.challengeUrl : null,
    createdAt: row.createdAt.toISOString(),
  };
}

/**
 * Records an operator's finding that an escalated charge never reached the processor. The reconciler checks once
 * more, then fails the Posting. Returns false unless the Posting is pending and escalated.
 */
export async function markPostingNotCharged(context: Pick<Context, 'database'>, postingId: string): Promise<boolean> {
  const { numUpdatedRows } = await updatePendingPosting(context, postingId)
    .set({ confirmedNotCharged: true })
    .where('escalatedAt', 'is not', null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}
