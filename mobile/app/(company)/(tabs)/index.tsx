import { jobTabSchema, type JobTab } from '@hirebell/contracts/jobs';
import { router, useLocalSearchParams } from 'expo-router';

import { SpotIllustration } from '@/components/illustrations/spot-illustration';
import { JobListItem } from '@/components/jobs/job-list-item';
import { TabHeader } from '@/components/navigation/headers';
import { EmptyState } from '@/components/ui/empty-state';
import { MegaphoneIcon } from '@/components/ui/icons';
import { InitialsAvatar } from '@/components/ui/initials-avatar';
import { PagedList } from '@/components/ui/paged-list';
import { RefreshButton } from '@/components/ui/refresh-button';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useMembership } from '@/context/session-provider';
import { useRefresh } from '@/hooks/use-refresh';
import { useScreenInfiniteQuery, useScreenQuery } from '@/hooks/use-screen-query';
import { createJobListQuery, jobCountsQuery } from '@/lib/api/jobs';
import { flattenPages, POLL_INTERVAL_MS } from '@/lib/api/query-client';

const TAB_LABELS: Record<JobTab, string> = { active: 'Active', drafts: 'Drafts', closed: 'Closed' };

export default function JobsRoute() {
  const { company } = useMembership();
  const tab = jobTabSchema.catch('active').parse(useLocalSearchParams().tab);
  const jobsQuery = useScreenInfiniteQuery({ ...createJobListQuery(tab), refetchInterval: POLL_INTERVAL_MS });
  const countsQuery = useScreenQuery({ ...jobCountsQuery, refetchInterval: POLL_INTERVAL_MS });
  const refresh = useRefresh(() => Promise.all([jobsQuery.refetch(), countsQuery.refetch()]));

  const header = (
    <TabHeader
      title="Jobs"
      subtitle={company.name}
      leading={<InitialsAvatar shape="square" name={company.name} imageUrl={company.logoUrl} />}
      actions={<RefreshButton {...refresh} />}
    >
      <SegmentedControl
        label="Job status"
        segments={jobTabSchema.options.map((value) => ({
          value,
          label: TAB_LABELS[value],
          count: countsQuery.data?.[value],
        }))}
        value={tab}
        onChange={(nextTab) => router.setParams({ tab: nextTab })}
      />
    </TabHeader>
  );

  return (
    <Screen header={header} scrollable={false}>
      <PagedList
        {...refresh}
        query={jobsQuery}
        data={flattenPages(jobsQuery.data)}
        keyExtractor={(job) => job.id}
        renderItem={({ item }) => <JobListItem job={item} />}
        emptyState={
          <EmptyState
            illustration={<SpotIllustration icon={MegaphoneIcon} />}
            title="No jobs yet"
            text="Pick a role and we’ll write the first draft of your ad."
            action={{ label: 'Post a job', onPress: () => router.push('/post') }}
          />
        }
      />
    </Screen>
  );
}
