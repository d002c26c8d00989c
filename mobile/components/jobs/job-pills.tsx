import type { JobSummary } from '@hirebell/contracts/jobs';
import { formatInteger } from '@hirebell/contracts/text';

import { ClockIcon, WarningIcon } from '@/components/ui/icons';
import { StatusPill } from '@/components/ui/status-pill';
import { useQueuedReadCount } from '@/lib/applicants/queued-changes';
import type { JobSyncState } from '@/lib/jobs/queued-edits';

export function UnreadPill({ job }: { job: JobSummary }) {
  const unreadCount = job.newApplicantCount - useQueuedReadCount(job.id);
  return unreadCount > 0 && <StatusPill tone="primary" label={`${formatInteger(unreadCount)} unread`} />;
}

export function SyncStatePill({ syncState }: { syncState: JobSyncState | undefined }) {
  if (syncState === 'pending') return <StatusPill tone="info" icon={ClockIcon} label="Waiting to sync" />;
  return syncState === 'failed' && <StatusPill tone="warning" icon={WarningIcon} label="Unsaved changes" />;
}
