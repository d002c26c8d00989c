import { router } from 'expo-router';
import { useState } from 'react';

import { SpotIllustration } from '@/components/illustrations/spot-illustration';
import { InboxRow } from '@/components/messages/inbox-row';
import { RetryAllNotice } from '@/components/messages/retry-all-notice';
import { useInbox } from '@/components/messages/use-inbox';
import { TabHeader } from '@/components/navigation/headers';
import { EmptyState } from '@/components/ui/empty-state';
import { ChatCircleIcon, MagnifyingGlassIcon } from '@/components/ui/icons';
import { PagedList } from '@/components/ui/paged-list';
import { RefreshButton } from '@/components/ui/refresh-button';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useMembership } from '@/context/session-provider';
import { useJobLabel } from '@/hooks/use-job-label';
import { useRefresh } from '@/hooks/use-refresh';
import { useServerTime } from '@/hooks/use-server-time';

export default function InboxRoute() {
  const { company } = useMembership();
  const getJobLabel = useJobLabel();
  const now = useServerTime();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<'conversations' | 'declined'>('conversations');
  const { query, search, entries, declineCount } = useInbox(searchText, filter === 'declined');
  const isFilterShown = !search && (declineCount > 0 || filter === 'declined');
  const refresh = useRefresh(query.refetch);

  const header = (
    <TabHeader title="Inbox" subtitle={company.name} actions={<RefreshButton {...refresh} />}>
      <SearchField label="Search by name or job" value={searchText} onChangeText={setSearchText} />
      {isFilterShown && (
        <SegmentedControl
          label="Inbox filter"
          segments={[
            { value: 'conversations', label: 'Conversations' },
            { value: 'declined', label: 'Declined', count: declineCount },
          ]}
          value={filter}
          onChange={(value) => setFilter(value)}
        />
      )}
    </TabHeader>
  );
  const emptyState = search ? (
    <EmptyState
      illustration={<SpotIllustration icon={MagnifyingGlassIcon} />}
      title="No conversations found"
      text="Check the spelling, or try part of a name or job title."
    />
  ) : (
    <EmptyState
      illustration={<SpotIllustration icon={ChatCircleIcon} />}
      title={isFilterShown ? 'Nothing here right now' : 'No messages yet'}
      text="Open an applicant and tap Message. They get it by email, and their reply comes back here."
      action={{ label: 'Go to Jobs', variant: 'secondary', onPress: () => router.navigate('/') }}
    />
  );

  return (
    <Screen header={header} scrollable={false}>
      <PagedList
        {...refresh}
        query={query}
        data={entries}
        keyExtractor={(entry) => entry.applicantId}
        renderItem={({ item }) => <InboxRow entry={item} jobLabel={getJobLabel(item.jobId, item.jobTitle)} now={now} />}
        ListHeaderComponent={<RetryAllNotice messageCount={query.data?.pages[0]?.retryableMessageCount ?? 0} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
