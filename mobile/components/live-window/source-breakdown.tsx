import type { JobResults } from '@hirebell/contracts/results';
import { formatCount } from '@hirebell/contracts/text';
import { useState } from 'react';

import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { ProgressTrack } from '@/components/ui/progress-track';
import { StatusPill } from '@/components/ui/status-pill';
import { formatNameList } from '@/lib/applicants/name-list';

const COLLAPSED_SOURCE_COUNT = 5;

function sortByHires(sources: JobResults['sources']): JobResults['sources'] {
  return [...sources].sort((left, right) => right.hiredCount - left.hiredCount);
}

export function HireSourcesNotice({ results: { hiredCount, sources } }: { results: JobResults }) {
  if (hiredCount === 0) return null;
  const sourceNames = sortByHires(sources).flatMap((source) => (source.hiredCount > 0 ? source.name : []));
  return (
    <Notice
      tone="success"
      title={`Where your ${hiredCount === 1 ? 'hire' : 'hires'} came from`}
      text={formatNameList(sourceNames)}
    />
  );
}

export function SourceBreakdown({ sources }: Pick<JobResults, 'sources'>) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && sources.length > COLLAPSED_SOURCE_COUNT + 1;
  const visibleSources = sortByHires(sources).slice(0, isCollapsed ? COLLAPSED_SOURCE_COUNT : undefined);
  const maxCount = Math.max(1, ...sources.map((source) => source.applicantCount));

  return (
    <Column gap="lg">
      {visibleSources.map(({ sourceId, name, applicantCount, hiredCount, pageViewCount }) => (
        <Column key={sourceId} gap="sm">
          <Row>
            <Column fill>
              <AppText variant="label">{name}</AppText>
              <AppText variant="metadata" weight="regular" color="onSurfaceVariant">
                {formatCount(applicantCount, 'applicant')}
                {pageViewCount > 0 && ` · ${formatCount(pageViewCount, 'page view')}`}
              </AppText>
            </Column>
            {hiredCount > 0 && <StatusPill tone="success" label={formatCount(hiredCount, 'hire')} />}
          </Row>
          <ProgressTrack height={6} fraction={applicantCount / maxCount} />
        </Column>
      ))}
      {isCollapsed && (
        <AppButton
          compact
          variant="secondary"
          label={`Show all ${sources.length} sources`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Column>
  );
}
