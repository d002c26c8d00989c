import type { ApplicantCounts, ApplicantSummary } from '@hirebell/contracts/applicants';

import { allApplicantsReadWrite, applicantReadWrite, ratingWrite, stageWrite } from '@/lib/api/applicant-writes';
import { getServerTime } from '@/lib/api/server-time';
import type { WriteDefinition } from '@/lib/offline/write-definition';
import { enqueueWrite, useQueuedWrites } from '@/lib/offline/write-queue';

import { replaceOwnRating } from './rating';

/** A failed write is left out, so that the screen shows what the team sees. */
function usePendingPayloads<Payload>(definition: WriteDefinition<Payload>): Payload[] {
  return useQueuedWrites(definition).flatMap(({ payload, failure }) => (failure ? [] : [payload]));
}

/** `unreadCount` is the job's count as shown, without the read marks that are already queued. */
export async function markAllApplicantsRead(jobId: string, unreadCount: number): Promise<void> {
  await enqueueWrite(allApplicantsReadWrite, { jobId, unreadCount, appliedUntil: getServerTime().toISOString() });
}

/** Counts the applicants that the user has read but that the server still counts as unread. */
export function useQueuedReadCount(jobId?: string): number {
  const singleMarks = usePendingPayloads(applicantReadWrite).map((mark) => ({ ...mark, unreadCount: 1 }));
  return [...singleMarks, ...usePendingPayloads(allApplicantsReadWrite)]
    .filter((mark) => !jobId || mark.jobId === jobId)
    .reduce((readCount, mark) => readCount + mark.unreadCount, 0);
}

/** Returns functions that apply this device's queued stages, ratings and read marks to the server's data. */
export function useQueuedApplicantChanges(jobId: string) {
  const stageChanges = usePendingPayloads(stageWrite);
  const ratings = usePendingPayloads(ratingWrite);
  const readMarks = usePendingPayloads(applicantReadWrite);
  const allReadMark = usePendingPayloads(allApplicantsReadWrite).findLast((mark) => mark.jobId === jobId);
  const readCount = useQueuedReadCount(jobId);

  function applyToApplicant<Item extends ApplicantSummary>(applicant: Item): Item {
    const stageChange = stageChanges.findLast(({ applicantIds }) => applicantIds.includes(applicant.id));
    const rating = ratings.findLast(({ applicantId }) => applicantId === applicant.id);
    const isMarkedRead =
      applicant.appliedAt <= (allReadMark?.appliedUntil ?? '') ||
      readMarks.some(({ applicantId }) => applicantId === applicant.id);
    if (!stageChange && !rating && !isMarkedRead) return applicant;
    return {
      ...applicant,
      ...(rating && replaceOwnRating(applicant, rating.stars)),
      stage: stageChange?.stage ?? applicant.stage,
      unread: applicant.unread && !isMarkedRead,
    };
  }

  function applyToCounts(counts: ApplicantCounts): ApplicantCounts {
    const stages = { ...counts.stages };
    for (const { stage, previousStages = [] } of stageChanges.filter((change) => change.jobId === jobId)) {
      for (const previousStage of previousStages) {
        const movedCount = Math.min(stages[previousStage], 1);
        stages[previousStage] -= movedCount;
        stages[stage] += movedCount;
      }
    }
    return { ...counts, stages, unread: Math.max(counts.unread - readCount, 0) };
  }

  return { applyToApplicant, applyToCounts };
}
