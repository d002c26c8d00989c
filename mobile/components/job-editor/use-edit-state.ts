import { listChangedFields } from '@hirebell/contracts/job-edits';
import type { Job } from '@hirebell/contracts/jobs';
import { useState } from 'react';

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
  const isDeleted =
    hasErrorCode(queryError, 'not_found') || writes.some(({ failure }) => failure?.code === 'job_deleted');
  const conflictNames = (serverJob && !isDeleted ? listQueuedConflicts(writes, serverJob) : []).filter(
    (name) => isDraft || isEditableAfterPublishing(name),
  );
  const refusedWrite = writes.find(({ failure }) => failure && !EXPLAINED_FAILURE_CODES.includes(failure.code));
  // Whether unpublished changes were typed before the ad was published or before the editor opened.
  const [hasEarlierChanges] = useState(isDraft || unpublishedNames.length > 0);

  function getNoticeType() {
    if (isDeleted || !unpublishedNames.every(isEditableAfterPublishing)) return 'unsavable' as const;
    if (conflictNames.length > 0) return 'conflict' as const;
    if (refusedWrite) return 'refused' as const;
    return hasEarlierChanges && unpublishedNames.length > 0 ? ('unpublished' as const) : undefined;
  }

  return {
    queuedInput: mergeEditWrites(writes)?.input,
    /** False for a new ad that the user has not changed. */
    isStored: serverJob !== undefined || writes.length > 0,
    isDeleted,
    conflictNames,
    /** Why the server does not have what the user typed, unless it is on its way. */
    noticeType: getNoticeType(),
    /** Whether the user has tapped "Save changes" since the last change. */
    isSubmitted: writes.at(-1)?.type === publishedEditWrite.type,
    hasFailedWrite: writes.some(({ failure }) => failure),
    refusedWrite,
  };
}

export type EditState = ReturnType<typeof useEditState>;
