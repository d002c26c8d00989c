import type { JobSummary } from '@hirebell/contracts/jobs';

import { ClockIcon, MegaphoneIcon } from '@/components/ui/icons';
import { StatusPill } from '@/components/ui/status-pill';
import { useMembership } from '@/context/session-provider';
import { publishRequestWrite } from '@/lib/api/job-writes';
import { usePendingPayloads } from '@/lib/offline/write-queue';

/** Marks a draft that a member has asked the owner to publish, also while that request is queued. */
export function PublishRequestPill({ job }: { job: Pick<JobSummary, 'id' | 'publishRequestedAt'> }) {
  const { isOwner } = useMembership();
  const isQueued = usePendingPayloads(publishRequestWrite).some(({ jobId }) => jobId === job.id);
  if (!job.publishRequestedAt && !isQueued) return null;
  return isOwner ? (
    <StatusPill tone="primary" icon={MegaphoneIcon} label="Ready for you to publish" />
  ) : (
    <StatusPill tone="info" icon={ClockIcon} label="Waiting for the owner" />
  );
}
