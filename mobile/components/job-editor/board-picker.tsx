import { rankBoards } from '@hirebell/contracts/board-fit';
import type { Board } from '@hirebell/contracts/boards';
import type { Job } from '@hirebell/contracts/jobs';
import { formatCompactMoney } from '@hirebell/contracts/money';

import { usePreviousRoundResults } from '@/components/live-window/use-previous-round-results';
import { ChoiceRow } from '@/components/ui/choice-row';
import { StarIcon } from '@/components/ui/icons';
import { ListGroup } from '@/components/ui/list-group';
import { StatusPill } from '@/components/ui/status-pill';
import { useMembership } from '@/context/session-provider';
import { enqueueJobEdit } from '@/lib/api/job-writes';

import { getBoardAppearance } from './category-appearance';
import { IncludedBoards } from './included-boards';

export function BoardPicker({ job, boards }: { job: Job; boards: Board[] }) {
  const { country } = useMembership().company;
  const previousResults = usePreviousRoundResults(job.repostOfJobId);
  const premiumBoards = boards.filter(({ premium }) => premium);

  function toggleBoard(boardId: string): void {
    const premiumBoardIds = premiumBoards
      .map(({ id }) => id)
      .filter((id) => job.premiumBoardIds.includes(id) !== (id === boardId));
    void enqueueJobEdit({ jobId: job.id, base: job, input: { premiumBoardIds } });
  }

  return (
    <>
      <IncludedBoards boards={boards.filter(({ premium }) => !premium)} />
      {premiumBoards.length > 0 && (
        <ListGroup caption="Premium boards (optional)">
          {rankBoards(premiumBoards, job.title).map(
            ({ board: { id, name, audience, categories, price, currency }, matchedCategory }) => (
              <ChoiceRow
                key={id}
                {...getBoardAppearance(categories)}
                role="checkbox"
                label={name}
                badge={
                  matchedCategory && (
                    <StatusPill
                      tone="primary"
                      icon={StarIcon}
                      label={`Made for ${matchedCategory.toLowerCase()} jobs`}
                    />
                  )
                }
                description={[audience, previousResults.get(id)].filter(Boolean).join('\n')}
                value={`+${formatCompactMoney(price, currency, country)}`}
                checked={job.premiumBoardIds.includes(id)}
                onPress={() => toggleBoard(id)}
              />
            ),
          )}
        </ListGroup>
      )}
    </>
  );
}
