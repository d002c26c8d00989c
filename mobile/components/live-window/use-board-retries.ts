import { useState } from 'react';

import { retryBoards } from '@/lib/api/boards';
import { getErrorText } from '@/lib/api/error-text';

const ERROR_TEXTS = {
  job_not_live: 'This job has ended, so it can’t be sent to boards.',
  board_not_paid: 'That board was withdrawn and refunded, so it can’t be retried.',
};

/** The latest retry of one board. Once the server has accepted it, the board's own status tells the outcome. */
export interface BoardRetry {
  isRequesting: boolean;
  errorText?: string;
}

export function useBoardRetries(jobId: string) {
  const [retriesByBoardId, setRetriesByBoardId] = useState<ReadonlyMap<string, BoardRetry>>(new Map());

  async function startRetry(boardIds: string[]): Promise<void> {
    function setRetry(retry: BoardRetry): void {
      setRetriesByBoardId((retries) => new Map([...retries, ...boardIds.map((id) => [id, retry] as const)]));
    }

    setRetry({ isRequesting: true });
    try {
      await retryBoards(jobId, boardIds);
      setRetry({ isRequesting: false });
    } catch (error) {
      setRetry({ isRequesting: false, errorText: getErrorText(error, ERROR_TEXTS) });
    }
  }

  return { retriesByBoardId, startRetry };
}

export type BoardRetries = ReturnType<typeof useBoardRetries>;
