import type { DistributionStatus } from '@hirebell/contracts/boards';

import type { Tone } from '@/lib/theme/colors';

export const DISTRIBUTION_APPEARANCE: Record<DistributionStatus, { label: string; tone: Tone }> = {
  failed: { label: 'Failed', tone: 'error' },
  pending: { label: 'Pending', tone: 'warning' },
  live: { label: 'Live', tone: 'success' },
  removed: { label: 'Removed', tone: 'neutral' },
};
