import type { Recipient } from '@hirebell/contracts/messages';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { stageWrite } from '@/lib/api/applicant-writes';
import { bulkMessageWrite } from '@/lib/api/message-writes';
import { createWaitingApplicantsQuery } from '@/lib/api/messages';
import { useMarkAllRead } from '@/lib/applicants/queued-changes';
import { enqueueWrite, listQueuedWrites, useQueuedWrites } from '@/lib/offline/write-queue';

function listQueuedDecisions(): string[] {
  return listQueuedWrites(stageWrite).flatMap(({ payload: { stage, applicantIds } }) =>
    stage === 'offer' || stage === 'hired' ? applicantIds : [],
  );
}

/** Loads the next batch of applicants who await a decision. `totalCount` is undefined until a current list arrives. */
export function useWaitingApplicants(jobId: string, options: { enabled?: boolean; hiredApplicantId?: string }) {
  const { enabled = true, hiredApplicantId } = options;
  const markAllRead = useMarkAllRead(jobId, { enabled });
  // Until the server has an earlier decline, it would list that decline's recipients again.
  const hasPendingWrites = [...useQueuedWrites(stageWrite), ...useQueuedWrites(bulkMessageWrite)].some(
    ({ failure }) => !failure,
  );
  const query = useQuery({
    ...createWaitingApplicantsQuery(jobId, hiredApplicantId),
    enabled: enabled && !hasPendingWrites,
  });
  // Decisions that the loaded list may lack: offers and hires that failed to save, and declines sent since.
  const [decidedIds, setDecidedIds] = useState(listQueuedDecisions);
  const data = query.isFetchedAfterMount && query.isSuccess ? query.data : undefined;
  const applicants = data?.items.filter(({ id }) => !decidedIds.includes(id)) ?? [];

  async function rejectApplicants(recipients: Recipient[]): Promise<void> {
    const applicantIds = recipients.map(({ id }) => id);
    await enqueueWrite(stageWrite, { jobId, applicantIds, stage: 'rejected' });
    // The round is over, so unopened applicants would only leave a badge behind.
    await markAllRead();
    setDecidedIds([...decidedIds, ...applicantIds]);
  }

  return {
    query,
    applicants,
    totalCount: data && data.totalCount - data.items.length + applicants.length,
    rejectApplicants,
  };
}

export type WaitingApplicantList = ReturnType<typeof useWaitingApplicants>;
