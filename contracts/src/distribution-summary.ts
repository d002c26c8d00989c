import { PREMIUM_DEADLINE_HOURS } from './billing';
import type { BoardDistribution, DistributionStatus } from './boards';
import { REFUND_STATUS_LABELS } from './refunds';
import { formatCount, formatInteger } from './text';

export function countDistributions(distributions: BoardDistribution[]): Record<DistributionStatus, number> {
  const counts = { failed: 0, pending: 0, removed: 0, live: 0 };
  for (const { status } of distributions) counts[status] += 1;
  return counts;
}

export function hasProblem({ status, removalFailed = false, ownerEmailStatus }: BoardDistribution): boolean {
  return status === 'failed' || removalFailed || (status === 'pending' && ownerEmailStatus === 'unverified');
}

export function isRetryable({ status, boardRetired }: BoardDistribution): boolean {
  return status === 'failed' && !boardRetired;
}

/** Each group has its premium boards first, and is then ordered by name. `retriedBoardIds` stay among the problems. */
export function groupDistributions(distributions: BoardDistribution[], retriedBoardIds: string[] = []) {
  const { compare: compareNames } = new Intl.Collator('en-US');
  const sortedDistributions = [...distributions].sort(
    (left, right) => Number(right.premium) - Number(left.premium) || compareNames(left.boardName, right.boardName),
  );
  const groups: Record<'problems' | 'premium' | 'standard', BoardDistribution[]> = {
    problems: [],
    premium: [],
    standard: [],
  };
  for (const distribution of sortedDistributions) {
    if (hasProblem(distribution) || retriedBoardIds.includes(distribution.boardId)) groups.problems.push(distribution);
    else groups[distribution.premium ? 'premium' : 'standard'].push(distribution);
  }
  return groups;
}

/** A board that is receiving an edit still shows the ad, so it is live. A withdrawn board is not counted at all. */
export function countLiveBoards(distributions: BoardDistribution[]): { liveCount: number; boardCount: number } {
  const { live, removed } = countDistributions(distributions);
  const updatingCount = distributions.filter(({ status, hasBeenLive }) => status === 'pending' && hasBeenLive).length;
  return { liveCount: live + updatingCount, boardCount: distributions.length - removed };
}

/** Formats as "Live on 118 of 121 boards". */
export function formatDistributionSummary(distributions: BoardDistribution[]): string {
  const { liveCount, boardCount } = countLiveBoards(distributions);
  if (boardCount > 0 || distributions.length === 0)
    return `Live on ${formatInteger(liveCount)} of ${formatCount(boardCount, 'board')}`;
  const removedCount = distributions.filter(({ removalFailed }) => !removalFailed).length;
  const fractionText = removedCount < distributions.length ? `${formatInteger(removedCount)} of ` : '';
  return `Removed from ${fractionText}${formatCount(distributions.length, 'board')}`;
}

function explainFailure({ boardRetired, failureType }: BoardDistribution): string {
  if (boardRetired) return 'This board no longer takes new ads.';
  return failureType === 'rejected' ? 'The board turned it down. Edit the ad or retry.' : 'We’ll keep trying.';
}

/** Returns what a board's status means for the owner, or null when the status says it all. */
export function explainDistribution(distribution: BoardDistribution, isJobLive: boolean): string | null {
  const { status, delivery, hasBeenLive, premium, refundPending, removalFailed, ownerEmailStatus } = distribution;
  const emailText = ownerEmailStatus ? '. It gets the owner’s email address, to verify your business.' : '';
  switch (status) {
    case 'failed': {
      const nextStep = explainFailure(distribution);
      if (hasBeenLive) return `${nextStep} It may still show your earlier text.`;
      const refundText = `If it isn’t live ${PREMIUM_DEADLINE_HOURS} hours after posting, we refund this board.`;
      return premium ? `${nextStep} ${refundText}` : nextStep;
    }
    case 'pending': {
      if (ownerEmailStatus === 'unverified')
        return 'Waiting for the owner to confirm their email address. This board uses that address to verify your business.';
      const subject = hasBeenLive ? 'your changes' : 'your ad';
      return delivery === 'feed' ? `Picks up ${subject} within a few hours${emailText}` : `Sending ${subject}`;
    }
    case 'live':
      // A feed fetch proves pickup, not publication.
      return delivery === 'feed' ? `Picked up by the board${emailText}` : null;
    case 'removed':
      if (refundPending) return `It never went live. ${REFUND_STATUS_LABELS.pending}`;
      if (removalFailed) return 'It may still show your ad. We’ll keep asking the board to take it down.';
      return isJobLive ? 'It never went live, so its fee is refunded' : null;
  }
}
