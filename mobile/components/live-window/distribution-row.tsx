import type { BoardDistribution } from '@hirebell/contracts/boards';
import { explainDistribution } from '@hirebell/contracts/distribution-summary';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { IconTile } from '@/components/ui/icon-tile';
import { CrownIcon, GlobeIcon, PencilSimpleIcon } from '@/components/ui/icons';
import { Column, Row } from '@/components/ui/layout';
import { StatusPill } from '@/components/ui/status-pill';
import { createStylesHook } from '@/lib/theme/colors';
import { radii, spacing } from '@/lib/theme/metrics';

import { DISTRIBUTION_APPEARANCE } from './distribution-appearance';
import { RetryBoardsButton } from './retry-boards-button';

const TILE_SIZE = 32;

interface DistributionRowProps {
  distribution: BoardDistribution;
  isJobLive: boolean;
  isFirst: boolean;
  isLast: boolean;
}

export function DistributionRow({ distribution, isJobLive, isFirst, isLast }: DistributionRowProps) {
  const styles = useStyles();
  const { jobId, boardId, boardName, premium, status, error, failureType } = distribution;
  const explanation = explainDistribution(distribution, isJobLive);
  const subtitle = [premium && 'Premium', status !== 'failed' && explanation].filter(Boolean).join(' · ');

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
            <AppText variant="label">{boardName}</AppText>
            {subtitle !== '' && (
              <AppText variant="metadata" weight="regular" color="onSurfaceVariant">
                {subtitle}
              </AppText>
            )}
          </Column>
          <StatusPill {...DISTRIBUTION_APPEARANCE[status]} />
        </Row>
        {status === 'failed' && (
          <Column gap="xs" style={styles.failure}>
            <AppText color="error">{error}</AppText>
            <AppText variant="metadata" weight="regular" color="onSurfaceVariant">
              {explanation}
            </AppText>
            <Row wrap style={styles.buttons}>
              <RetryBoardsButton
                compact
                variant="secondary"
                label="Retry"
                aria-label={`Retry ${boardName}`}
                jobId={jobId}
                boardIds={[boardId]}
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
