import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { filterEditWrites } from '@/lib/api/job-writes';
import { getSyncState, type EditWrite, type JobSyncState } from '@/lib/jobs/queued-edits';
import { writeStore } from '@/lib/offline/write-store';

const skipSubscription = () => () => undefined;

/** Returns the queued edits of one job, or of all jobs, oldest first. An autosave does not render the screens beneath the editor. */
export function useEditWrites(jobId?: string): EditWrite[] {
  const writes = useSyncExternalStore(useIsFocused() ? writeStore.subscribe : skipSubscription, writeStore.getState);
  return filterEditWrites(writes, jobId);
}

/** Whether the server has everything typed into the job on this device. The editor resolves `failed`. */
export function useJobSyncState(jobId: string): JobSyncState {
  return getSyncState(useEditWrites(jobId));
}
