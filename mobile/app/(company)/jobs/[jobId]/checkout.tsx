import { publishableJobSchema } from '@hirebell/contracts/jobs';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { CheckoutReview } from '@/components/billing/checkout-review';
import { SpotIllustration } from '@/components/illustrations/spot-illustration';
import { describeUnfinishedJob } from '@/components/job-editor/field-text';
import { NavigationHeader } from '@/components/navigation/headers';
import { EmptyState } from '@/components/ui/empty-state';
import { CrownIcon, NotePencilIcon } from '@/components/ui/icons';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { useMembership } from '@/context/session-provider';
import { useJob } from '@/hooks/use-job';
import { useJobSyncState } from '@/hooks/use-job-sync-state';

export default function CheckoutRoute() {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const { isOwner } = useMembership();
  const { job, query, isDeleted } = useJob(jobId);
  const syncState = useJobSyncState(jobId);

  // The job's status decides, not the response to Confirm, which may be lost or go to another device.
  const isConfirmed = job !== undefined && job.status !== 'draft';
  useFocusEffect(
    useCallback(() => {
      if (!isConfirmed) return;
      // Removes the posting steps from the history.
      router.dismissTo('/');
      router.push(`/jobs/${jobId}/published`);
    }, [isConfirmed, jobId]),
  );

  let content;
  if (!job || isDeleted) {
    content = <QueryFallback query={query} />;
  } else if (!isOwner) {
    content = (
      <EmptyState
        illustration={<SpotIllustration icon={CrownIcon} />}
        title="Only the owner can publish"
        text="The draft is saved. You can ask the owner to publish it."
        action={{ label: 'Open the draft', onPress: () => router.dismissTo(`/jobs/${jobId}/boards`) }}
      />
    );
  } else if (syncState === 'failed' || !publishableJobSchema.safeParse(job).success) {
    content = (
      <EmptyState
        illustration={<SpotIllustration icon={NotePencilIcon} />}
        title={syncState === 'failed' ? 'Your last changes aren’t saved' : 'This ad isn’t finished'}
        text={describeUnfinishedJob(job)}
        action={{ label: 'Open the ad', onPress: () => router.dismissTo(`/jobs/${jobId}/edit`) }}
      />
    );
  } else {
    return <CheckoutReview job={job} isSynced={syncState === 'synced'} />;
  }
  return <Screen header={<NavigationHeader title="Checkout" fallbackHref="/" />}>{content}</Screen>;
}
