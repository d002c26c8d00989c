import { formatDate } from '@hirebell/contracts/dates';
import type { Job } from '@hirebell/contracts/jobs';
import { ENDING_SOON_DAYS, LIVE_WINDOW_DAYS } from '@hirebell/contracts/live-window';
import { formatCount } from '@hirebell/contracts/text';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { IconTile } from '@/components/ui/icon-tile';
import { FlagCheckeredIcon, HourglassIcon, PencilSimpleIcon, ShareNetworkIcon } from '@/components/ui/icons';
import { Column, flexStyles, Row } from '@/components/ui/layout';
import { ProgressTrack } from '@/components/ui/progress-track';
import { SurfaceCard } from '@/components/ui/surface-card';
import { useMembership } from '@/context/session-provider';
import { spacing } from '@/lib/theme/metrics';
import { formatDateTime } from '@/lib/time-text';

const TILE_SIZE = 44;

/** The time left on a live job, or when an ended job ended. */
export function LiveWindowCard({ job, onShare }: { job: Job; onShare(): void }) {
  const { company } = useMembership();
  if (!job.postedAt || !job.expiresAt) return null;
  const endTime = formatDateTime(job.closedAt ?? job.expiresAt, company.timeZone);

  if (job.daysLeft === null) {
    return (
      <SurfaceCard style={styles.card}>
        <Row gap="md">
          <IconTile icon={FlagCheckeredIcon} tone="neutral" size={TILE_SIZE} />
          <Column fill>
            <AppText variant="cardTitle">{`Ended ${endTime}`}</AppText>
            <AppText color="onSurfaceVariant">{`Posted ${formatDate(job.postedAt, company.timeZone)}`}</AppText>
          </Column>
        </Row>
        {!job.repostedAsJobId && !job.removalReason && (job.outcome?.hires.length ?? 0) < job.openingCount && (
          <AppText variant="metadata" weight="regular" color="onSurfaceVariant">
            {`Still hiring? Repost it for another ${LIVE_WINDOW_DAYS} days. Your old links and flyers will lead to the new ad.`}
          </AppText>
        )}
      </SurfaceCard>
    );
  }

  const isEndingSoon = job.daysLeft <= ENDING_SOON_DAYS;
  const buttonProps = { compact: true, variant: 'secondary', style: flexStyles.fill } as const;
  return (
    <SurfaceCard style={styles.card}>
      <Row gap="md">
        <IconTile icon={HourglassIcon} tone={isEndingSoon ? 'warning' : 'primary'} size={TILE_SIZE} />
        <Column fill>
          <AppText variant="section" color={isEndingSoon ? 'warning' : 'onSurface'}>
            {`${formatCount(job.daysLeft, 'day')} left`}
          </AppText>
          <AppText color="onSurfaceVariant">{`Ends ${endTime}`}</AppText>
        </Column>
      </Row>
      <ProgressTrack height={6} fraction={job.daysLeft / LIVE_WINDOW_DAYS} color={isEndingSoon ? 'star' : 'primary'} />
      {isEndingSoon && (
        <AppText variant="metadata" weight="regular" color="onSurfaceVariant">
          When it ends, you keep your applicants, notes and messages.
        </AppText>
      )}
      <Row style={styles.buttons}>
        <AppButton
          {...buttonProps}
          icon={PencilSimpleIcon}
          label="Edit"
          onPress={() => router.push(`/jobs/${job.id}/edit`)}
        />
        <AppButton {...buttonProps} icon={ShareNetworkIcon} label="Share" onPress={onShare} />
      </Row>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  buttons: { marginTop: spacing.xs },
});
