import { ENDING_SOON_DAYS } from '@hirebell/contracts/live-window';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { HiringProgressCard } from '@/components/live-window/hiring-progress-card';
import { JobAdSection } from '@/components/live-window/job-ad-section';
import { JobDetailFooter } from '@/components/live-window/job-detail-footer';
import { JobDetailSheets, type JobSheetName } from '@/components/live-window/job-detail-sheets';
import { JobHeading } from '@/components/live-window/job-heading';
import { JobNotices } from '@/components/live-window/job-notices';
import { JobTimeline } from '@/components/live-window/job-timeline';
import { LiveWindowCard } from '@/components/live-window/live-window-card';
import { NewestApplicantsCard } from '@/components/live-window/newest-applicants-card';
import { RoundLinks } from '@/components/live-window/round-links';
import { BoardsSummaryCard, ResultsSummaryCard } from '@/components/live-window/summary-cards';
import { useLiveJob } from '@/components/live-window/use-live-job';
import { usePaymentOutcomeToast } from '@/components/live-window/use-payment-outcome-toast';
import { NavigationHeader } from '@/components/navigation/headers';
import { PerformanceAlertCard } from '@/components/performance-alerts/performance-alert-card';
import { ScheduledRepostRow } from '@/components/repost/scheduled-repost-row';
import { AppButton } from '@/components/ui/app-button';
import { Column } from '@/components/ui/layout';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { useRefresh } from '@/hooks/use-refresh';
import { refreshJob } from '@/lib/api/live-window';

export default function JobDetailRoute() {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const { job, query } = useLiveJob(jobId);
  const refresh = useRefresh(() => refreshJob(jobId));
  const [visibleSheet, setVisibleSheet] = useState<JobSheetName | null>(null);
  usePaymentOutcomeToast(job?.status);

  if (!job || job.status === 'draft') {
    // A cached draft may have been published since, so the redirect waits for the fetch.
    if (job && !query.isFetching) return <Redirect href={`/jobs/${jobId}/edit`} />;
    return (
      <Screen header={<NavigationHeader title="Job details" />}>
        <QueryFallback query={query} />
      </Screen>
    );
  }

  const isPosted = job.postedAt !== null;
  const isEndingSoon = (job.daysLeft ?? 0) <= ENDING_SOON_DAYS;
  const actionsButton = <AppButton compact variant="text" label="Actions" onPress={() => setVisibleSheet('actions')} />;
  return (
    <Screen
      gap="xl"
      refresh={refresh}
      header={<NavigationHeader title="Job details" actions={actionsButton} />}
      footer={isPosted && <JobDetailFooter job={job} />}
    >
      <Column gap="lg">
        <JobHeading job={job} />
        <JobNotices job={job} />
        {isPosted && (
          <Column gap="md">
            <LiveWindowCard job={job} onShare={() => setVisibleSheet('share')} />
            <PerformanceAlertCard job={job} />
            {isEndingSoon && <ScheduledRepostRow job={job} />}
            <HiringProgressCard job={job} onCloseJob={() => setVisibleSheet('close')} />
            <NewestApplicantsCard job={job} />
            {!isEndingSoon && <ScheduledRepostRow job={job} />}
            <BoardsSummaryCard job={job} />
            <ResultsSummaryCard job={job} />
            <RoundLinks job={job} />
          </Column>
        )}
      </Column>
      {isPosted && <JobTimeline job={job} />}
      <JobAdSection job={job} />
      <JobDetailSheets job={job} visibleSheet={visibleSheet} onChange={setVisibleSheet} />
    </Screen>
  );
}
