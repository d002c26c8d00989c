import type { Job } from '@hirebell/contracts/jobs';
import { Redirect, useLocalSearchParams } from 'expo-router';

import { PendingPayment } from '@/components/billing/pending-payment';
import { PublishedSummary } from '@/components/billing/published-summary';
import { NavigationHeader } from '@/components/navigation/headers';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { useJob } from '@/hooks/use-job';
import { POLL_INTERVAL_MS } from '@/lib/api/query-client';

const PROGRESS_POLL_INTERVAL_MS = 1000;

function getPollIntervalMs(job: Job | undefined): number {
  const isInProgress =
    job?.status === 'pending_payment' ||
    job?.distributions.some(({ status, delivery }) => status === 'pending' && delivery === 'api');
  return isInProgress ? PROGRESS_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
}

/** The outcome of Checkout. A pending payment that fails returns there, where the quote carries the reason. */
export default function PublishedRoute() {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const { job, query } = useJob(jobId, { refetchInterval: ({ state }) => getPollIntervalMs(state.data) });

  if (!job) {
    return (
      <Screen header={<NavigationHeader fallbackHref="/" />}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  if (job.status === 'pending_payment') return <PendingPayment jobTitle={job.title} />;
  if (job.status === 'live') return <PublishedSummary job={job} />;
  return <Redirect href={job.status === 'draft' ? `/jobs/${jobId}/checkout` : `/jobs/${jobId}`} />;
}
