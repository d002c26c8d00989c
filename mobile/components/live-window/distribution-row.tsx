import type { BoardDistribution, DistributionStatus } from '@hirebell/contracts/boards';
import { explainDistribution, hasProblem, isRetryable } from '@hirebell/contracts/distribution-summary';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { IconTile } from '@/components/ui/icon-tile';
import { CrownIcon, GlobeIcon, PencilSimpleIcon } from '@/components/ui/icons';
import { Column, flexStyles, Row } from '@/components/ui/layout';
import { StatusPill } from '@/components/ui/status-pill';
import { useMembership } from '@/context/session-provider';
import { createStylesHook, TONE_COLORS } from '@/lib/theme/colors';
import { useHasLargeText } from '@/lib/theme/font-scale';
import { radii, spacing } from '@/lib/theme/metrics';

import { getDistributionAppearance } from './distribution-appearance';
import { RetryBoardsButton } from './retry-boards-button';
import type { BoardRetry } from './use-board-retries';

const TILE_SIZE = 32;

const RETRY_OUTCOME_TEXTS: Partial<Record<DistributionStatus, string>> = {
  live: 'The retry worked',
  failed: 'We tried again, and it still failed',
};

interface DistributionRowProps {
  distribution: BoardDistribution;
  retry: BoardRetry | undefined;
  isJobLive: boolean;
  isFirst: boolean;
  isLast: boolean;
  onRetry(): void;
}

export function DistributionRow({ distribution, retry, isJobLive, isFirst, isLast, onRetry }: DistributionRowProps) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { isOwner } = useMembership();
  const { jobId, boardName, premium, status, error, failureType, ownerEmailStatus } = distribution;
  const explanation = explainDistribution(distribution, isJobLive);
  const appearance = getDistributionAppearance(distribution);
  const retryText = retry && !retry.isRequesting && (retry.errorText ?? RETRY_OUTCOME_TEXTS[status]);

  return (
    <View
      role="group"
      aria-label={boardName}
      style={[styles.card, isFirst && styles.firstCard, isLast && styles.lastCard]}
    >
      <Column gap="xs" style={[styles.content, !isLast && styles.divider]}>
        <Row gap="md">
          <IconTile icon={premium ? CrownIcon : GlobeIcon} tone={premium ? 'warning' : 'neutral'} size={TILE_SIZE} />
          <Column fill>
            <Row wrap rowGap="xs" justify="space-between">
              <AppText variant="label" style={flexStyles.shrink}>
                {boardName}
              </AppText>
              <StatusPill {...appearance} />
            </Row>
            {retryText && (
              <AppText role="alert" variant="metadata" color={TONE_COLORS[appearance.tone].foreground}>
                {retryText}
              </AppText>
            )}
            {!hasProblem(distribution) && explanation && (
              <AppText variant="metadata" weight="regular" color="onSurfaceVariant">
                {explanation}
              </AppText>
            )}
          </Column>
        </Row>
        {hasProblem(distribution) && (
          <Column gap="xs" style={!hasLargeText && styles.failure}>
            {error && <AppText>{error}</AppText>}
            <AppText variant="metadata" weight="regular" color="onSurfaceVariant">
              {explanation}
            </AppText>
            {isOwner && ownerEmailStatus === 'unverified' && (
              <Row style={styles.buttons}>
                <AppButton
                  compact
                  variant="secondary"
                  label="Confirm email"
                  onPress={() => router.push('/verify-email')}
                />
              </Row>
            )}
            {isRetryable(distribution) && (
              <Row wrap style={styles.buttons}>
                <RetryBoardsButton
                  compact
                  variant="secondary"
                  label="Retry"
                  aria-label={`Retry ${boardName}`}
                  loading={retry?.isRequesting}
                  onPress={onRetry}
                />
                {failureType === 'rejected' && (
                  <AppButton
                    compact
                    variant="secondary"
                    icon={PencilSimpleIcon}
                    label="Edit ad"
                    onPress={() => router.push(`/jobs/${jobId}/edit`)}
                  />
                )}
              </Row>
            )}
          </Column>
        )}
      </Column>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  firstCard: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastCard: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  content: { paddingVertical: spacing.md },
  divider: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.outlineVariant },
  failure: { paddingLeft: TILE_SIZE + spacing.md },
  buttons: { marginVertical: spacing.xs },
}));
