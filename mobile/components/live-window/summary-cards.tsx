import {
  explainDistribution,
  formatDistributionSummary,
  groupDistributions,
} from '@hirebell/contracts/distribution-summary';
import type { Job } from '@hirebell/contracts/jobs';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { BroadcastIcon, ChartBarIcon } from '@/components/ui/icons';
import { Column, Row } from '@/components/ui/layout';
import { StatusPill } from '@/components/ui/status-pill';
import { SurfaceCard } from '@/components/ui/surface-card';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { createResultsQuery } from '@/lib/api/live-window';
import { spacing } from '@/lib/theme/metrics';

import { CardTitleRow } from './card-title-row';
import { listStatusCounts } from './distribution-appearance';
import { ResultFigureRow } from './result-figures';

const MAX_PREVIEWED_PROBLEMS = 2;

export function BoardsSummaryCard({ job: { id, status, distributions } }: { job: Job }) {
  if (distributions.length === 0) return null;
  const statusCounts = listStatusCounts(distributions);
  const { problems } = groupDistributions(distributions);

  return (
    <SurfaceCard style={styles.card} onPress={() => router.push(`/jobs/${id}/distribution`)}>
      <CardTitleRow
        icon={BroadcastIcon}
        tone={status === 'live' ? 'success' : 'neutral'}
        title={formatDistributionSummary(distributions)}
      />
      {(statusCounts.length > 1 || distributions[0]?.status === 'pending') && (
        <Row wrap>
          {statusCounts.map((pillProps) => (
            <StatusPill key={pillProps.label} {...pillProps} />
          ))}
        </Row>
      )}
      {problems.slice(0, MAX_PREVIEWED_PROBLEMS).map((distribution) => (
        <Column key={distribution.boardId}>
          <AppText variant="label">{distribution.boardName}</AppText>
          <AppText variant="metadata" weight="regular" color="onSurfaceVariant" numberOfLines={2}>
            {distribution.error ?? explainDistribution(distribution, status === 'live')}
          </AppText>
        </Column>
      ))}
    </SurfaceCard>
  );
}

export function ResultsSummaryCard({ job: { id: jobId } }: { job: Job }) {
  const { data: results } = useScreenQuery(createResultsQuery(jobId));

  return (
    <SurfaceCard style={styles.card} onPress={() => router.push(`/jobs/${jobId}/results`)}>
      <CardTitleRow icon={ChartBarIcon} tone="info" title="Results" />
      <ResultFigureRow results={results} />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
