import type { BoardDistribution } from '@hirebell/contracts/boards';
import { REMOVED_DISTRIBUTION_STATE } from '@hirebell/contracts/live-window';
import { sql } from 'kysely';

import { requiresOwnerEmail, type CatalogBoard } from '../../adapters/board-catalog';
import type { Context } from '../../platform/context';

async function hasVerifiedOwner({ database }: Context, jobId: string): Promise<boolean> {
  const owner = await database
    .selectFrom('jobs')
    .innerJoin('companies', 'companies.id', 'jobs.companyId')
    .innerJoin('users', 'users.id', 'companies.ownerId')
    .select('emailVerifiedAt')
    .where('jobs.id', '=', jobId)
    .executeTakeFirst();
  return Boolean(owner?.emailVerifiedAt);
}

/** Reports the conditions under which selectBoardAds() withholds a live job from a board. */
function getCatalogState(
  board: CatalogBoard | undefined,
  hasBeenLive: boolean,
  isOwnerVerified: boolean,
): Partial<BoardDistribution> {
  if (board?.retired && !hasBeenLive) return { status: 'failed', error: null, failureType: null, boardRetired: true };
  if (!requiresOwnerEmail(board)) return {};
  return isOwnerVerified
    ? { ownerEmailStatus: 'shared' }
    : { ownerEmailStatus: 'unverified', status: 'pending', hasBeenLive: false };
}

/** `hasEnded` reports every board as removed, which covers the time between `expiresAt` and the expiry job. */
export async function listDistributions(
  context: Context,
  jobId: string,
  hasEnded: boolean,
): Promise<BoardDistribution[]> {
  const isOwnerVerified = await hasVerifiedOwner(context, jobId);
  const rows = await context.database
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
  return rows.map((row) => {
    const hasBeenLive = row.hasBeenLive === 1;
    const distribution: BoardDistribution = {
      id: row.id,
      jobId,
      boardId: row.boardId,
      boardName: row.boardName,
      premium: row.premium === 1,
      delivery: row.delivery,
      status: row.status,
      externalRef: row.externalRef,
      error: row.error,
      failureType: row.failureType,
      hasBeenLive,
      refundPending: row.refundPending === 1 || undefined,
      removalFailed: (hasEnded && row.status === 'removed' && row.failureType !== null) || undefined,
    };
    return Object.assign(
      distribution,
      hasEnded || row.status === 'removed'
        ? REMOVED_DISTRIBUTION_STATE
        : getCatalogState(context.boardCatalog.get(row.boardId), hasBeenLive, isOwnerVerified),
    );
  });
}
