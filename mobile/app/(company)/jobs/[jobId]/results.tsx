import { isFirstDay } from '@hirebell/contracts/live-window';
import { getShareAdvice } from '@hirebell/contracts/share-advice';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { SpotIllustration } from '@/components/illustrations/spot-illustration';
import { CostBreakdown } from '@/components/live-window/cost-breakdown';
import { DailyApplicantsChart } from '@/components/live-window/daily-applicants-chart';
import { ResultFigureGrid } from '@/components/live-window/result-figures';
import { HireSourcesNotice, SourceBreakdown } from '@/components/live-window/source-breakdown';
import { NavigationHeader } from '@/components/navigation/headers';
import { PerformanceAlertCard } from '@/components/performance-alerts/performance-alert-card';
import { ShareJobSheet } from '@/components/share/share-job-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { ChartBarIcon } from '@/components/ui/icons';
import { Column } from '@/components/ui/layout';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { SurfaceCard } from '@/components/ui/surface-card';
import { useJob } from '@/hooks/use-job';
import { useRefresh } from '@/hooks/use-refresh';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { createResultsQuery } from '@/lib/api/live-window';

export default function ResultsRoute() {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const { job, query: jobQuery } = useJob(jobId);
  const resultsQuery = useScreenQuery(createResultsQuery(jobId));
  const refresh = useRefresh(resultsQuery.refetch);
  const [isSharing, setIsSharing] = useState(false);

  const results = resultsQuery.data;
  const header = <NavigationHeader title="Results" subtitle={job?.title} fallbackHref={`/jobs/${jobId}`} />;
  const illustration = <SpotIllustration icon={ChartBarIcon} />;

  if (!job?.postedAt || !results) {
    return (
      <Screen header={header}>
        {job && !job.postedAt ? (
          <EmptyState
            illustration={illustration}
            title="No results yet"
            text="Results start once the job is published."
          />
        ) : (
          <QueryFallback query={job ? resultsQuery : jobQuery} />
        )}
      </Screen>
    );
  }

  const emptyStateProps =
    job.status === 'live'
      ? {
          title: 'No applicants yet',
          text: `${isFirstDay(job) ? 'Boards can take up to a day. ' : ''}${getShareAdvice(job.title)}`,
          action: { label: 'Share this job', onPress: () => setIsSharing(true) },
        }
      : {
          title: 'Nobody applied',
          text: 'We can look over your ad with you before you repost it.',
          action: { label: 'Get help with my listing', onPress: () => router.push(`/support?jobId=${jobId}`) },
        };

  return (
    <Screen gap="xl" header={header} refresh={refresh}>
      <PerformanceAlertCard
        job={job}
        fallback={results.applicantCount === 0 && <EmptyState illustration={illustration} {...emptyStateProps} />}
      />
      {results.applicantCount > 0 && (
        <Column gap="md">
          <ResultFigureGrid results={results} />
          <HireSourcesNotice results={results} />
        </Column>
      )}
      {results.sources.length > 0 && (
        <Section title="Sources">
          <SurfaceCard>
            <SourceBreakdown sources={results.sources} />
          </SurfaceCard>
        </Section>
      )}
      {results.applicantCount > 0 && (
        <Section title="Applicants per day">
          <SurfaceCard>
            <DailyApplicantsChart days={results.dailyApplicants} />
          </SurfaceCard>
        </Section>
      )}
      <Section title="What it cost">
        <CostBreakdown results={results} />
      </Section>
      <ShareJobSheet job={job} visible={isSharing} onClose={() => setIsSharing(false)} />
    </Screen>
  );
}
