import type { BoardDistribution } from '@hirebell/contracts/boards';
import { formatDistributionSummary, sortDistributions } from '@hirebell/contracts/distribution-summary';
import type { Job } from '@hirebell/contracts/jobs';
import { normalizeSearchText } from '@hirebell/contracts/text';
import { useEffect, useRef } from 'react';
import { FlatList, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SpotIllustration } from '@/components/illustrations/spot-illustration';
import { AppText } from '@/components/ui/app-text';
import { EmptyState } from '@/components/ui/empty-state';
import { MagnifyingGlassIcon } from '@/components/ui/icons';
import { Column } from '@/components/ui/layout';
import { spacing } from '@/lib/theme/metrics';

import { DistributionRow } from './distribution-row';

export function DistributionList({ job, searchText }: { job: Job; searchText: string }) {
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList<BoardDistribution>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchText]);

  const isJobLive = job.status === 'live';
  const searchTerms = normalizeSearchText(searchText).split(' ');
  const matches = sortDistributions(job.distributions).filter(({ boardName }) => {
    const normalizedName = normalizeSearchText(boardName);
    return searchTerms.every((term) => normalizedName.includes(term));
  });

  return (
    <FlatList
      ref={listRef}
      // Lets a keyboard user scroll while no row has a Retry button.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      data={matches}
      keyExtractor={({ boardId }) => boardId}
      renderItem={({ item, index }) => (
        <DistributionRow
          distribution={item}
          isJobLive={isJobLive}
          isFirst={index === 0}
          isLast={index === matches.length - 1}
        />
      )}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      contentContainerStyle={{ padding: spacing.lg, paddingBottom: insets.bottom + spacing.lg }}
      ListHeaderComponent={
        <Column gap="xs" style={styles.heading}>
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
  heading: { paddingBottom: spacing.lg },
});
