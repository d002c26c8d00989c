import type { Company } from '@hirebell/contracts/companies';
import { listConflictingFields, mergeJobEdits, type JobEdit } from '@hirebell/contracts/job-edits';
import { applyJobInput, type JobContent, type JobInputName } from '@hirebell/contracts/job-input';
import type { Job } from '@hirebell/contracts/jobs';

import { publishedEditWrite } from '@/lib/api/job-writes';
import type { QueuedWrite } from '@/lib/offline/write-definition';

export type EditWrite = QueuedWrite<JobEdit>;
export type JobSyncState = 'synced' | 'pending' | 'failed';

/** The last write decides, because it takes over the input of the failed writes before it. */
export function getSyncState(writes: EditWrite[]): JobSyncState {
  if (writes.length === 0) return 'synced';
  return writes.at(-1)?.failure ? 'failed' : 'pending';
}

export function mergeEditWrites(writes: EditWrite[]): JobEdit | undefined {
  return writes.length > 0 ? writes.map(({ payload }) => payload).reduce(mergeJobEdits) : undefined;
}

/** A server value that one of the writes produced or started from is this user's own, and no conflict. */
export function listQueuedConflicts(writes: EditWrite[], serverJob: Job): JobInputName[] {
  const edit = mergeEditWrites(writes);
  return (edit ? listConflictingFields(edit, serverJob) : []).filter((name) =>
    writes.every(({ payload }) => !(name in payload.input) || listConflictingFields(payload, serverJob).includes(name)),
  );
}

/** Creates the job for a draft that exists only on this device. */
export function createLocalDraft(jobId: string, content: JobContent, company: Company, updatedAt: string): Job {
  return {
    ...content,
    // The server resolves the location when it stores the draft.
    city: company.city,
    region: company.region,
    country: company.country,
    id: jobId,
    companyId: company.id,
    status: 'draft',
    version: 0,
    updatedAt,
    postedAt: null,
    expiresAt: null,
    closedAt: null,
    publishRequestedAt: null,
    daysLeft: null,
    applicantCount: 0,
    newApplicantCount: 0,
    newestApplicantNames: [],
    repostOfJobId: null,
    replacesJobId: null,
    repostedAsJobId: null,
    publicUrl: '',
    shortUrl: '',
    distributions: [],
  };
}

/** Applies one job's queued edits. A published ad shows only the edits that are on their way to candidates. */
export function applyEditWrites(serverJob: Job | undefined, writes: EditWrite[], company: Company): Job | undefined {
  // Such a job is published, and only missing from the cache.
  if (!serverJob && writes.some(({ type }) => type === publishedEditWrite.type)) return undefined;
  const isPublished = serverJob !== undefined && serverJob.status !== 'draft';
  const edit = mergeEditWrites(
    isPublished ? writes.filter(({ type, failure }) => type === publishedEditWrite.type && !failure) : writes,
  );
  const lastWrite = writes.at(-1);
  if (!edit || !lastWrite) return serverJob;
  return applyJobInput(serverJob ?? createLocalDraft(edit.jobId, edit.base, company, lastWrite.createdAt), edit.input);
}
