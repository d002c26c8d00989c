import { formatDistributionSummary, groupDistributions, hasProblem } from '@hirebell/contracts/distribution-summary';
import type { Job } from '@hirebell/contracts/jobs';
import { formatCount, normalizeSearchText } from '@hirebell/contracts/text';
import { useState } from 'react';
import { Platform, SectionList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SpotIllustration } from '@/components/illustrations/spot-illustration';
import { AppText } from '@/components/ui/app-text';
import { EmptyState } from '@/components/ui/empty-state';
import { BroadcastIcon, MagnifyingGlassIcon } from '@/components/ui/icons';
import { Column } from '@/components/ui/layout';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { spacing } from '@/lib/theme/metrics';

import { listStatusCounts } from './distribution-appearance';
import { DistributionRow } from './distribution-row';
import type { BoardRetries } from './use-board-retries';

interface DistributionListProps extends BoardRetries {
  job: Job;
  searchText: string;
}

/** Problems and premium boards come first. The standard boards are collapsed, except in a search. */
export function DistributionList({ job, searchText, retriesByBoardId, startRetry }: DistributionListProps) {
  const insets = useSafeAreaInsets();
  const [isExpanded, setIsExpanded] = useState(false);

  const isJobLive = job.status === 'live';
  const searchTerms = normalizeSearchText(searchText).split(' ').filter(Boolean);
  const isSearching = searchTerms.length > 0;
  const matches = job.distributions.filter(({ boardName }) =>
    searchTerms.every((term) => normalizeSearchText(boardName).includes(term)),
  );
  const { problems, premium, standard } = groupDistributions(matches, [...retriesByBoardId.keys()]);
  const sections = [
    { key: 'problems', title: problems.some(hasProblem) ? 'Problems' : 'Retried', data: problems },
    { key: 'premium', title: 'Premium boards', data: premium },
    { key: 'standard', title: 'Standard boards', data: standard, isCollapsible: !isSearching },
  ]
    .filter(({ data }) => data.length > 0)
    .map((section) => (section.isCollapsible && !isExpanded ? { ...section, data: [] } : section));

  return (
    <SectionList
      // Lets a keyboard user scroll while no row has a button.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      sections={sections}
      stickySectionHeadersEnabled={false}
      keyExtractor={({ boardId }) => boardId}
      renderSectionHeader={({ section }) => (
        <Column gap="sm" style={styles.sectionHeader}>
          <AppText role="heading" aria-level={3} variant="caption" color="onSurfaceVariant">
            {section.title}
          </AppText>
          {section.isCollapsible && (
            <ListGroup>
              <ListRow
                icon={BroadcastIcon}
                tone={isJobLive ? 'success' : 'neutral'}
                label={formatCount(standard.length, 'board')}
                description={listStatusCounts(standard)
                  .map(({ label }) => label)
                  .join(' · ')}
                actionLabel={isExpanded ? 'Hide' : 'Show'}
                onPress={() => setIsExpanded(!isExpanded)}
              />
            </ListGroup>
          )}
        </Column>
      )}
      renderItem={({ item, index, section }) => (
        <DistributionRow
          distribution={item}
          retry={retriesByBoardId.get(item.boardId)}
          isJobLive={isJobLive}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          onRetry={() => void startRetry([item.boardId])}
        />
      )}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      contentContainerStyle={{ padding: spacing.lg, paddingBottom: insets.bottom + spacing.lg }}
      ListHeaderComponent={
        <Column gap="xs">
          <AppText role="heading" aria-level={2} variant="section">
            {formatDistributionSummary(job.distributions)}
          </AppText>
          <AppText color="onSurfaceVariant">
            {isJobLive
              ? 'Your ad is also on Hirebell’s own job listing.'
              : 'Some boards take a few hours to clear an ad from their site.'}
          </AppText>
        </Column>
      }
      ListEmptyComponent={
        <EmptyState
          illustration={<SpotIllustration icon={MagnifyingGlassIcon} />}
          title="No board matches"
          text="Check the spelling, or try part of the name."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingTop: spacing.xl, paddingBottom: spacing.sm },
});
