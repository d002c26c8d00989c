import type { DistributeRequest } from '@hirebell/contracts/boards';

import { listActiveBoards } from '../../adapters/board-catalog';
import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { createValidationError, HttpError } from '../../platform/http/http-error';
import { insertDistributions, listDistributions, reviseDistributions } from '../boards';
import { assertJobLive, lockJobRow } from '../jobs';

/** Locks a live job, checks that it may be sent to `boardIds`, and returns the status of each of its boards. */
async function lockDistributableJob(
  transaction: Context,
  companyId: string,
  { jobId, boardIds = [] }: DistributeRequest,
) {
  assertJobLive(transaction, await lockJobRow(transaction, companyId, jobId));

  const distributions = await listDistributions(transaction, jobId, false);
  const statusByBoardId = new Map(distributions.map(({ boardId, status }) => [boardId, status]));
  for (const boardId of boardIds) {
    const status = statusByBoardId.get(boardId);
    const board = transaction.boardCatalog.get(boardId);
    if (!status && !board) throw createValidationError({ boardIds: `There is no board named “${boardId}”.` });
    if (!status && board?.retired) throw createValidationError({ boardIds: `${board.name} no longer takes new ads.` });
    // On a live job, only a refunded premium board is removed.
    if (status ? status === 'removed' : board?.premium)
      throw new HttpError(409, 'board_not_paid', `Premium boardId ${boardId} is not paid for jobId ${jobId}`);
  }
  return statusByBoardId;
}

/** Sends a live job to the boards that lack it, including standard boards added to the catalog since it was posted. */
export function distributeToMissingBoards(
  context: Context,
  companyId: string,
  request: DistributeRequest,
): Promise<void> {
  const isRequested = (boardId: string) => request.boardIds?.includes(boardId) ?? true;
  return runTransaction(context, async (transaction) => {
    const statusByBoardId = await lockDistributableJob(transaction, companyId, request);
    const retryBoardIds = [...statusByBoardId.keys()].filter(
      (id) => isRequested(id) && statusByBoardId.get(id) !== 'live',
    );
    const newBoards = listActiveBoards(transaction.boardCatalog).filter(
      ({ id, premium }) => isRequested(id) && !premium && !statusByBoardId.has(id),
    );
    await reviseDistributions(transaction, request.jobId, retryBoardIds);
    await insertDistributions(transaction, request.jobId, newBoards);
  });
}

export function distributeCurrentText(context: Context, companyId: string, request: DistributeRequest): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await lockDistributableJob(transaction, companyId, request);
    await reviseDistributions(transaction, request.jobId, request.boardIds);
  });
}
