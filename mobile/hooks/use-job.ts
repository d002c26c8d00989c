import { useMembership } from '@/context/session-provider';
import { hasErrorCode } from '@/lib/api/http-error';
import { createJobQuery } from '@/lib/api/jobs';
import { applyEditWrites, getSyncState } from '@/lib/jobs/queued-edits';

import { useEditWrites } from './use-job-sync-state';
import { useScreenQuery } from './use-screen-query';

/** Returns the server's job with this device's queued edits applied, or the draft that only this device has. */
export function useJob(jobId: string, { enabled = true } = {}) {
  const { company } = useMembership();
  const writes = useEditWrites(jobId);
  const isSaving = getSyncState(writes) === 'pending';
  const query = useScreenQuery({
    ...createJobQuery(jobId),
    // Until its first save arrives, a new draft would answer 404.
    enabled: ({ state }) => state.data !== undefined || (enabled && !isSaving),
  });
  return {
    job: applyEditWrites(query.data, writes, company),
    query,
    /** False while this device has edits, which the editor can keep as a new draft. */
    isDeleted: writes.length === 0 && hasErrorCode(query.error, 'not_found'),
  };
}
