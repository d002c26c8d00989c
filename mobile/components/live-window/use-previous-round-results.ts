import { formatPremiumBoardResult } from '@hirebell/contracts/results';

import { useMembership } from '@/context/session-provider';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { createResultsQuery } from '@/lib/api/live-window';

/** Maps each premium board of the previous round to a line such as "Last time: 3 applicants, $5.00 each". */
export function usePreviousRoundResults(repostOfJobId: string | null): Map<string, string> {
  const { country } = useMembership().company;
  const { data: results } = useScreenQuery(createResultsQuery(repostOfJobId));
  return new Map(
    results?.premiumBoards.map((board) => [
      board.boardId,
      `Last time: ${formatPremiumBoardResult(board, results.currency, country)}`,
    ]),
  );
}
