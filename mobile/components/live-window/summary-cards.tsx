import {
  countDistributions,
  DISTRIBUTION_STATUS_ORDER,
  formatDistributionSummary,
  sortDistributions,
} from '@hirebell/contracts/distribution-summary';
import type { Job } from '@hirebell/contracts/jobs';
import { formatCount, formatInteger } from '@hirebell/contracts/text';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { BroadcastIcon, ChartBarIcon, UsersIcon } from '@/components/ui/icons';
import { Column, Row } from '@/components/ui/layout';
import { StatusPill } from '@/components/ui/status-pill';
import { SurfaceCard } from '@/components/ui/surface-card';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { createResultsQuery } from '@/lib/api/live-window';
import { spacing } from '@/lib/theme/metrics';

import { CardTitleRow } from './card-title-row';
import { DISTRIBUTION_APPEARANCE } from './distribution-appearance';
import { ResultFigures } from './result-figures';

const MAX_PREVIEWED_FAILURES = 2;

export function ApplicantsSummaryCard({ job }: { job: Job }) {
  const emptyTitle = job.status === 'live' ? 'No applicants yet' : 'No applicants';
  return (
    <SurfaceCard onPress={() => router.push(`/jobs/${job.id}/applicants`)}>
      <CardTitleRow
        icon={UsersIcon}
        title={job.applicantCount > 0 ? formatCount(job.applicantCount, 'applicant') : emptyTitle}
      >
        {job.newApplicantCount > 0 && (
          <StatusPill tone="primary" label={`${formatInteger(job.newApplicantCount)} unread`} />
        )}
      </CardTitleRow>
    </SurfaceCard>
  );
}

export function BoardsSummaryCard({ job: { id, status, distributions } }: { job: Job }) {
  if (distributions.length === 0) return null;
  const counts = countDistributions(distributions);
  const presentStatuses = DISTRIBUTION_STATUS_ORDER.filter((boardStatus) => counts[boardStatus] > 0);
  const failures = sortDistributions(distributions.filter((distribution) => distribution.status === 'failed'));

  return (
    <SurfaceCard style={styles.card} onPress={() => router.push(`/jobs/${id}/distribution`)}>
      <CardTitleRow
        icon={BroadcastIcon}
        tone={status === 'live' ? 'success' : 'neutral'}
        title={formatDistributionSummary(distributions)}
      />
      {(presentStatuses.length > 1 || counts.pending > 0) && (
        <Row wrap>
          {presentStatuses.map((boardStatus) => {
            const { label, tone } = DISTRIBUTION_APPEARANCE[boardStatus];
            return <StatusPill key={boardStatus} tone={tone} label={`${counts[boardStatus]} ${label.toLowerCase()}`} />;
          })}
        </Row>
      )}
      {failures.slice(0, MAX_PREVIEWED_FAILURES).map(({ boardId, boardName, error }) => (
        <Column key={boardId}>
          <AppText variant="label">{boardName}</AppText>
          <AppText variant="metadata" weight="regular" color="error" numberOfLines={2}>
            {error}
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
      <ResultFigures results={results} />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
