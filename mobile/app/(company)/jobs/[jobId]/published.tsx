import { Redirect, useLocalSearchParams } from 'expo-router';

import { PendingPayment } from '@/components/billing/pending-payment';
import { PublishedSummary } from '@/components/billing/published-summary';
import { useLiveJob } from '@/components/live-window/use-live-job';
import { NavigationHeader } from '@/components/navigation/headers';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';

/** The outcome of Checkout. A pending payment that fails returns there, where the quote carries the reason. */
export default function PublishedRoute() {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const { job, query } = useLiveJob(jobId);

  if (!job) {
    return (
      <Screen header={<NavigationHeader fallbackHref="/" />}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  if (job.status === 'pending_payment') return <PendingPayment jobId={jobId} />;
  if (job.status === 'live') return <PublishedSummary job={job} />;
  return <Redirect href={job.status === 'draft' ? `/jobs/${jobId}/checkout` : `/jobs/${jobId}`} />;
}
