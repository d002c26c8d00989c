import { listChangedFields } from '@hirebell/contracts/job-edits';
import type { Job } from '@hirebell/contracts/jobs';

import { useEditWrites } from '@/hooks/use-job-sync-state';
import { hasErrorCode } from '@/lib/api/http-error';
import { autosaveWrite, publishedEditWrite } from '@/lib/api/job-writes';
import { isEditableAfterPublishing } from '@/lib/jobs/edit-actions';
import { listQueuedConflicts, mergeEditWrites } from '@/lib/jobs/queued-edits';

/** Failures that the editor explains by a field error, a conflict or a notice of their own. */
const EXPLAINED_FAILURE_CODES = ['invalid_input', 'version_conflict', 'job_not_draft', 'job_deleted'];

/** Compares the job's queued edits with the server's copy, which is undefined until the first save. */
export function useEditState(job: Job, serverJob: Job | undefined, queryError: Error | null) {
  const writes = useEditWrites(job.id);
  const isDraft = job.status === 'draft';
  const autosavedEdit = mergeEditWrites(writes.filter(({ type }) => type === autosaveWrite.type));
  const unpublishedNames = !isDraft && autosavedEdit ? listChangedFields(autosavedEdit, job) : [];
  const conflictNames = serverJob ? listQueuedConflicts(writes, serverJob) : [];
  const isDeleted =
    hasErrorCode(queryError, 'not_found') || writes.some(({ failure }) => failure?.code === 'job_deleted');

  return {
    queuedInput: mergeEditWrites(writes)?.input,
    /** False for a new ad that the user has not changed. */
    isStored: serverJob !== undefined || writes.length > 0,
    isDeleted,
    conflictNames: isDeleted ? [] : conflictNames.filter((name) => isDraft || isEditableAfterPublishing(name)),
    /** Whether the user has tapped "Save changes" since the last change. */
    isSubmitted: writes.at(-1)?.type === publishedEditWrite.type,
    hasUnpublishedChanges: unpublishedNames.length > 0,
    hasLockedChanges: !unpublishedNames.every(isEditableAfterPublishing),
    hasFailedWrite: writes.some(({ failure }) => failure),
    refusedWrite: writes.find(({ failure }) => failure && !EXPLAINED_FAILURE_CODES.includes(failure.code)),
  };
}

export type EditState = ReturnType<typeof useEditState>;
