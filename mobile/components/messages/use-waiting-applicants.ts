import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { bulkMessageWrite } from '@/lib/api/message-writes';
import { stageWrite } from '@/lib/api/stage-write';
import { createWaitingApplicantsQuery } from '@/lib/api/waiting-applicants';
import { useMarkAllRead } from '@/lib/applicants/queued-changes';
import { useQueuedWrites } from '@/lib/offline/write-queue';

/** Loads the applicants who await a decision. `totalCount` is undefined until a current list arrives. */
export function useWaitingApplicants(jobId: string, options: { enabled?: boolean; hiredApplicantId?: string }) {
  const { enabled = true, hiredApplicantId } = options;
  const markAllRead = useMarkAllRead(jobId, { enabled });
  const [sendCount, setSendCount] = useState(0);
  const stageWrites = useQueuedWrites(stageWrite);
  const messageWrites = useQueuedWrites(bulkMessageWrite);
  // Until the server has an earlier decline, it would list that decline's recipients again.
  const hasPendingWrites = [...stageWrites, ...messageWrites].some(({ failure }) => !failure);
  const query = useQuery({
    ...createWaitingApplicantsQuery(jobId, sendCount, hiredApplicantId),
    enabled: enabled && !hasPendingWrites,
  });
  const data = query.isFetchedAfterMount && query.isSuccess ? query.data : undefined;
  // The server does not know of an offer or a hire that failed to save.
  const decidedIds = stageWrites.flatMap(({ payload: { stage, applicantIds } }) =>
    stage === 'offer' || stage === 'hired' ? applicantIds : [],
  );
  const applicants = data?.items.filter(({ id }) => !decidedIds.includes(id)) ?? [];
  const waitingIds = new Set(applicants.map(({ id }) => id));
  const failedDeclines = messageWrites.filter(
    ({ failure, payload }) =>
      failure && payload.isDecline && payload.recipients.some(({ applicantId }) => waitingIds.has(applicantId)),
  );

  async function finishRound(): Promise<void> {
    setSendCount(sendCount + 1);
    // The round is over, so unopened applicants would only leave a badge behind.
    await markAllRead();
  }

  return {
    query,
    applicants,
    totalCount: data && data.totalCount - data.items.length + applicants.length,
    failedWriteIds: failedDeclines.map(({ id }) => id),
    finishRound,
  };
}

export type WaitingApplicantList = ReturnType<typeof useWaitingApplicants>;
