import { ENDING_SOON_DAYS, LIVE_WINDOW_DAYS } from '@hirebell/contracts/live-window';

import { AppText } from '@/components/ui/app-text';
import { IconLabel } from '@/components/ui/icon-label';
import { HourglassIcon } from '@/components/ui/icons';
import { Column, Row } from '@/components/ui/layout';
import { ProgressTrack } from '@/components/ui/progress-track';

export function DaysLeftBar({ daysLeft, endDate }: { daysLeft: number; endDate: string }) {
  const isEndingSoon = daysLeft <= ENDING_SOON_DAYS;
  return (
    <Column gap="sm">
      <Row wrap rowGap="xs" justify="space-between">
        <IconLabel
          icon={HourglassIcon}
          color={isEndingSoon ? 'warning' : undefined}
          label={`${daysLeft} of ${LIVE_WINDOW_DAYS} days left`}
        />
        <AppText variant="metadata" weight="regular" color="onSurfaceVariant">{`Ends ${endDate}`}</AppText>
      </Row>
      <ProgressTrack fraction={daysLeft / LIVE_WINDOW_DAYS} color={isEndingSoon ? 'star' : 'primary'} />
    </Column>
  );
}
