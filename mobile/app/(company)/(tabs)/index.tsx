import { jobTabSchema, type JobTab } from '@hirebell/contracts/jobs';
import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AccountNotice } from '@/components/account/account-notice';
import { ActionItemList } from '@/components/action-items/action-item-list';
import { TrialStrip } from '@/components/billing/trial-strip';
import { JobListEmptyState } from '@/components/jobs/job-list-empty-state';
import { JobListItem } from '@/components/jobs/job-list-item';
import { UnsavedEditNotice } from '@/components/jobs/unsaved-edit-notice';
import { useJobList } from '@/components/jobs/use-job-list';
import { useOfflinePrefetch } from '@/components/jobs/use-offline-prefetch';
import { TabHeader } from '@/components/navigation/headers';
import { InitialsAvatar } from '@/components/ui/initials-avatar';
import { PagedList } from '@/components/ui/paged-list';
import { RefreshButton } from '@/components/ui/refresh-button';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useMembership } from '@/context/session-provider';
import { useRefresh } from '@/hooks/use-refresh';
import { useServerTime } from '@/hooks/use-server-time';
import { spacing } from '@/lib/theme/metrics';

const TAB_LABELS: Record<JobTab, string> = { active: 'Active', drafts: 'Drafts', closed: 'Closed' };

export default function JobsRoute() {
  const { company } = useMembership();
  const now = useServerTime();
  const tab = jobTabSchema.catch('active').parse(useLocalSearchParams().tab);
  const { jobs, counts, failedJobs, listQuery, refetchAll } = useJobList(tab);
  const refresh = useRefresh(refetchAll);
  useOfflinePrefetch();

  const header = (
    <TabHeader
      title="Jobs"
      subtitle={company.name}
      leading={<InitialsAvatar shape="square" name={company.name} imageUrl={company.logoUrl} />}
      actions={<RefreshButton {...refresh} />}
    >
      <SegmentedControl
        label="Job status"
        segments={jobTabSchema.options.map((value) => ({ value, label: TAB_LABELS[value], count: counts[value] }))}
        value={tab}
        onChange={(nextTab) => router.setParams({ tab: nextTab })}
      />
    </TabHeader>
  );
  const notices = (
    <>
      <AccountNotice style={styles.notice} />
      <TrialStrip />
      {failedJobs.map((job) => (
        <View key={job.id} style={styles.notice}>
          <UnsavedEditNotice job={job} />
        </View>
      ))}
      {tab === 'active' && <ActionItemList hasJobs={jobs.length > 0} />}
    </>
  );

  return (
    <Screen header={header} scrollable={false}>
      <PagedList
        key={tab}
        {...refresh}
        query={listQuery}
        data={jobs}
        keyExtractor={(job) => job.id}
        renderItem={({ item }) => <JobListItem job={item} now={now} timeZone={company.timeZone} />}
        ListHeaderComponent={notices}
        emptyState={<JobListEmptyState tab={tab} counts={counts} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
});
