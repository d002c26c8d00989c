import { isRetryable } from '@hirebell/contracts/distribution-summary';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { SpotIllustration } from '@/components/illustrations/spot-illustration';
import { DistributionList } from '@/components/live-window/distribution-list';
import { RetryBoardsButton } from '@/components/live-window/retry-boards-button';
import { useBoardRetries } from '@/components/live-window/use-board-retries';
import { useLiveJob } from '@/components/live-window/use-live-job';
import { NavigationHeader } from '@/components/navigation/headers';
import { EmptyState } from '@/components/ui/empty-state';
import { BroadcastIcon } from '@/components/ui/icons';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';

export default function DistributionRoute() {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const { job, query } = useLiveJob(jobId);
  const [searchText, setSearchText] = useState('');
  const retries = useBoardRetries(jobId);

  const header = (
    <NavigationHeader title="Job boards" subtitle={job?.title} fallbackHref={`/jobs/${jobId}`}>
      {Boolean(job?.distributions.length) && (
        <SearchField label="Search boards" value={searchText} onChangeText={setSearchText} />
      )}
    </NavigationHeader>
  );

  if (!job?.distributions.length) {
    return (
      <Screen header={header}>
        {job ? (
          <EmptyState
            illustration={<SpotIllustration icon={BroadcastIcon} />}
            title="Not on any boards yet"
            text="Each board’s status shows here once the job is published."
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </Screen>
    );
  }

  const failedBoardIds = job.distributions.filter(isRetryable).map(({ boardId }) => boardId);
  const footer = failedBoardIds.length > 1 && (
    <RetryBoardsButton
      label={`Retry ${failedBoardIds.length} failed boards`}
      loading={failedBoardIds.every((boardId) => retries.retriesByBoardId.get(boardId)?.isRequesting)}
      onPress={() => void retries.startRetry(failedBoardIds)}
    />
  );
  return (
    <Screen scrollable={false} header={header} footer={footer}>
      <DistributionList key={searchText} {...retries} job={job} searchText={searchText} />
    </Screen>
  );
}
