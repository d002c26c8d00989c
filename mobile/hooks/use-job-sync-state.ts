import { filterEditWrites } from '@/lib/api/job-writes';
import { getSyncState, type EditWrite, type JobSyncState } from '@/lib/jobs/queued-edits';
import { writeStore } from '@/lib/offline/write-store';
import { useStore } from '@/lib/store';

/** Returns the queued edits of one job, or of all jobs, oldest first. */
export function useEditWrites(jobId?: string): EditWrite[] {
  return filterEditWrites(useStore(writeStore), jobId);
}

/** Whether the server has everything typed into the job on this device. The editor resolves `failed`. */
export function useJobSyncState(jobId: string): JobSyncState {
  return getSyncState(useEditWrites(jobId));
}
