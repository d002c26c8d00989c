import type { BoardDistribution, DistributionStatus } from '@hirebell/contracts/boards';

import type { Tone } from '@/lib/theme/colors';

interface Appearance {
  label: string;
  tone: Tone;
}

/** In display order: problems first. */
const APPEARANCES: Record<DistributionStatus | 'removalFailed', Appearance> = {
  failed: { label: 'Failed', tone: 'error' },
  removalFailed: { label: 'Unconfirmed', tone: 'warning' },
  pending: { label: 'Pending', tone: 'warning' },
  removed: { label: 'Removed', tone: 'neutral' },
  live: { label: 'Live', tone: 'success' },
};

export function getDistributionAppearance({ status, removalFailed }: BoardDistribution): Appearance {
  return APPEARANCES[removalFailed ? 'removalFailed' : status];
}

/** Returns a label such as "2 failed" or "All live" for each status that occurs. */
export function listStatusCounts(distributions: BoardDistribution[]): Appearance[] {
  const appearances = distributions.map(getDistributionAppearance);
  return Object.values(APPEARANCES).flatMap((appearance) => {
    const boardCount = appearances.filter((other) => other === appearance).length;
    const countText = boardCount === distributions.length ? 'All' : boardCount;
    return boardCount > 0 ? { tone: appearance.tone, label: `${countText} ${appearance.label.toLowerCase()}` } : [];
  });
}
