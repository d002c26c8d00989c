import { ENDING_SOON_DAYS, LIVE_WINDOW_DAYS } from '@hirebell/contracts/live-window';

import { IconLabel } from '@/components/ui/icon-label';
import { HourglassIcon } from '@/components/ui/icons';
import { Column } from '@/components/ui/layout';
import { ProgressTrack } from '@/components/ui/progress-track';

export function DaysLeftBar({ daysLeft }: { daysLeft: number }) {
  const isEndingSoon = daysLeft <= ENDING_SOON_DAYS;
  return (
    <Column gap="sm">
      <IconLabel
        icon={HourglassIcon}
        color={isEndingSoon ? 'warning' : undefined}
        label={`${daysLeft} of ${LIVE_WINDOW_DAYS} days left`}
      />
      <ProgressTrack fraction={daysLeft / LIVE_WINDOW_DAYS} color={isEndingSoon ? 'star' : 'primary'} />
    </Column>
  );
}
