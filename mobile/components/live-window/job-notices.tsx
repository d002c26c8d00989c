import type { Job } from '@hirebell/contracts/jobs';

import { PendingPaymentNotice } from '@/components/billing/pending-payment-notice';
import { UnsavedEditNotice } from '@/components/jobs/unsaved-edit-notice';
import { ClockIcon } from '@/components/ui/icons';
import { Notice } from '@/components/ui/notice';
import { useJobSyncState } from '@/hooks/use-job-sync-state';
import { useIsOnline } from '@/lib/offline/connectivity';

export function JobNotices({ job }: { job: Job }) {
  const syncState = useJobSyncState(job.id);
  const isOnline = useIsOnline();
  return (
    <>
      {job.removalReason && <Notice tone="error" title="Support removed this ad" text={job.removalReason} />}
      {job.status === 'pending_payment' && <PendingPaymentNotice jobId={job.id} />}
      {syncState === 'pending' && !isOnline && (
        <Notice
          tone="info"
          icon={ClockIcon}
          text="Your changes are saved on this device and go out when you’re back online."
        />
      )}
      {syncState === 'failed' && <UnsavedEditNotice job={job} />}
    </>
  );
}
