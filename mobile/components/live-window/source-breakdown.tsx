import type { JobResults } from '@hirebell/contracts/results';
import { formatCount } from '@hirebell/contracts/text';
import { useState } from 'react';

import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { Column } from '@/components/ui/layout';
import { ProgressTrack } from '@/components/ui/progress-track';

const COLLAPSED_SOURCE_COUNT = 5;

export function SourceBreakdown({ sources }: Pick<JobResults, 'sources'>) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleSources = isExpanded ? sources : sources.slice(0, COLLAPSED_SOURCE_COUNT);
  const maxCount = Math.max(1, ...sources.map((source) => source.applicantCount));

  return (
    <Column gap="lg">
      {visibleSources.map(({ sourceId, name, applicantCount, pageViewCount }) => (
        <Column key={sourceId} gap="sm">
          <Column>
            <AppText variant="label">{name}</AppText>
            <AppText variant="metadata" weight="regular" color="onSurfaceVariant">
              {formatCount(applicantCount, 'applicant')}
              {pageViewCount > 0 && ` · ${formatCount(pageViewCount, 'view')}`}
            </AppText>
          </Column>
          <ProgressTrack height={6} fraction={applicantCount / maxCount} />
        </Column>
      ))}
      {visibleSources.length < sources.length && (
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
