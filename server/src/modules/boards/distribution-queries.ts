import type { BoardDistribution } from '@hirebell/contracts/boards';
import { REMOVED_DISTRIBUTION_STATE } from '@hirebell/contracts/live-window';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';

/** `hasEnded` reports every board as removed, which covers the time between `expiresAt` and the expiry job. */
export async function listDistributions(
  { database }: Context,
  jobId: string,
  hasEnded: boolean,
): Promise<BoardDistribution[]> {
  const rows = await database
    .selectFrom('distributions')
    .select(['id', 'boardId', 'boardName', 'premium', 'delivery', 'status', 'externalRef', 'error', 'failureType'])
    .select((eb) => eb('firstLiveAt', 'is not', null).as('hasBeenLive'))
    .select(
      sql<number>`premium AND EXISTS (
        SELECT 1 FROM postings JOIN posting_lines ON postingId = postings.id
        WHERE postings.jobId = ${jobId} AND posting_lines.boardId = distributions.boardId
          AND withdrawnAt IS NOT NULL AND refundedAt IS NULL)`.as('refundPending'),
    )
    .where('jobId', '=', jobId)
    .orderBy('boardId')
    .execute();
  return rows.map((row) => ({
    ...row,
    jobId,
    premium: row.premium === 1,
    hasBeenLive: row.hasBeenLive === 1,
    refundPending: row.refundPending === 1 || undefined,
    removalFailed: (hasEnded && row.status === 'removed' && row.failureType !== null) || undefined,
    ...((hasEnded || row.status === 'removed') && REMOVED_DISTRIBUTION_STATE),
  }));
}
