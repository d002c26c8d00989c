import type { FailureType } from '@hirebell/contracts/boards';
import { sql } from 'kysely';
import { z } from 'zod';

import type { BoardMessage, BoardResult } from '../../adapters/board-client';
import type { Context } from '../../platform/context';
import { defineTask } from '../../platform/tasks/task';
import { mapBoardAd, selectBoardAds } from './board-ads';

/** About a day. During a rolling deployment, another instance may have a board that this catalog lacks. */
const MAX_UNKNOWN_BOARD_ATTEMPTS = 32;

interface DistributionKey {
  jobId: string;
  boardId: string;
}

async function sendToBoard(context: Context, boardId: string, message: BoardMessage): Promise<BoardResult> {
  const board = context.boardCatalog.get(boardId);
  if (board?.delivery === 'api') return context.boardClient.sendBoardMessage(board, message);
  return { outcome: 'unreachable', reason: 'This board isn’t available right now.', detail: 'not in the catalog' };
}

/** The board shows the ad even when `revision` is outdated, but only the current revision makes it live. */
async function recordAcceptance(
  { database, clock }: Context,
  { jobId, boardId }: DistributionKey,
  revision: number,
  externalRef: string | null,
): Promise<void> {
  await database
    .updateTable('distributions')
    .set({
      status: sql`IF(revision = ${revision}, 'live', status)`,
      error: sql`IF(revision = ${revision}, NULL, error)`,
      failureType: sql`IF(revision = ${revision}, NULL, failureType)`,
      externalRef: sql`COALESCE(${externalRef}, externalRef)`,
      firstLiveAt: sql`COALESCE(firstLiveAt, ${clock.now()})`,
    })
    .where((eb) => eb.and({ jobId, boardId }))
    .where('status', '!=', 'removed')
    .execute();
}

async function recordFailure(
  { database }: Context,
  { jobId, boardId }: DistributionKey,
  revision: number,
  { outcome, reason }: { outcome: FailureType; reason: string },
): Promise<void> {
  await database
    .updateTable('distributions')
    .set({ status: 'failed', failureType: outcome, error: reason })
    .where((eb) => eb.and({ jobId, boardId, revision }))
    .execute();
}

async function publishCurrentAd(context: Context, key: DistributionKey): Promise<BoardResult | undefined> {
  const { jobId, boardId } = key;
  const row = await selectBoardAds(context, boardId, context.clock.now())
    .where('jobs.id', '=', jobId)
    .executeTakeFirst();
  // The board is retired, or the job has ended. The transaction that ends a job enqueues its removal.
  if (!row) return undefined;

  const ad = mapBoardAd(context.settings, boardId, row);
  const result = await sendToBoard(context, boardId, { action: 'publish', jobId, revision: row.revision, ad });
  if (result.outcome === 'accepted') await recordAcceptance(context, key, row.revision, result.externalRef);
  else await recordFailure(context, key, row.revision, result);
  return result;
}

async function removeAd(context: Context, { jobId, boardId }: DistributionKey, revision: number): Promise<BoardResult> {
  const result = await sendToBoard(context, boardId, { action: 'remove', jobId, revision });
  await context.database
    .updateTable('distributions')
    .set({ failureType: result.outcome === 'accepted' ? null : result.outcome })
    .where((eb) => eb.and({ jobId, boardId, revision }))
    .execute();
  return result;
}

/** Brings one `api` board to the current state of one job. Enqueueing a removal replaces a queued publication. */
export const deliverDistributionTask = defineTask({
  type: 'boards.deliver',
  queue: 'boards',
  // A removal carries its revision, so it reads no row and outlives the deletion of its job.
  payloadSchema: z.object({ jobId: z.string(), boardId: z.string(), removalRevision: z.number().optional() }),
  maxAttempts: Infinity,
  getUniqueKey: ({ jobId, boardId }) => `${jobId}:${boardId}`,
  getPartitionKey: ({ boardId }) => boardId,
  async run(context, { jobId, boardId, removalRevision }, attemptCount) {
    const result = removalRevision
      ? await removeAd(context, { jobId, boardId }, removalRevision)
      : await publishCurrentAd(context, { jobId, boardId });

    if (!result || result.outcome === 'accepted') return undefined;
    if (result.outcome === 'rejected' && !removalRevision) return undefined;
    if (!context.boardCatalog.has(boardId) && attemptCount >= MAX_UNKNOWN_BOARD_ATTEMPTS) {
      context.logger.error({ jobId, boardId }, 'Delivery dropped: boardId is not in the catalog');
      return undefined;
    }
    throw new Error(`Delivery of jobId ${jobId} to boardId ${boardId} failed: ${result.detail}`);
  },
});
