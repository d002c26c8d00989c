import type { ApplicantCounts, ApplicantSummary } from '@hirebell/contracts/applicants';

import { applicantReadWrite, ratingWrite, stageWrite } from '@/lib/api/applicant-writes';
import type { WriteDefinition } from '@/lib/offline/write-definition';
import { useQueuedWrites } from '@/lib/offline/write-queue';

import { replaceOwnRating } from './rating';

/** A failed write is left out, so that the screen shows what the team sees. */
function usePendingPayloads<Payload>(definition: WriteDefinition<Payload>): Payload[] {
  return useQueuedWrites(definition).flatMap(({ payload, failure }) => (failure ? [] : [payload]));
}

/** Counts the applicants that the user has opened but that the server still counts as unread. */
export function useQueuedReadCount(jobId?: string): number {
  return usePendingPayloads(applicantReadWrite).filter((mark) => !jobId || mark.jobId === jobId).length;
}

/** Returns functions that apply this device's queued stages, ratings and read marks to the server's data. */
export function useQueuedApplicantChanges() {
  const stageChanges = usePendingPayloads(stageWrite);
  const ratings = usePendingPayloads(ratingWrite);
  const readMarks = usePendingPayloads(applicantReadWrite);

  function applyToApplicant<Item extends ApplicantSummary>(applicant: Item): Item {
    const stageChange = stageChanges.findLast(({ applicantIds }) => applicantIds.includes(applicant.id));
    const rating = ratings.findLast(({ applicantId }) => applicantId === applicant.id);
    const isMarkedRead = readMarks.some(({ applicantId }) => applicantId === applicant.id);
    if (!stageChange && !rating && !isMarkedRead) return applicant;
    return {
      ...applicant,
      ...(rating && replaceOwnRating(applicant, rating.stars)),
      stage: stageChange?.stage ?? applicant.stage,
      unread: applicant.unread && !isMarkedRead,
    };
  }

  function applyToCounts(jobId: string, counts: ApplicantCounts): ApplicantCounts {
    const stages = { ...counts.stages };
    for (const { stage, previousStages = [] } of stageChanges.filter((change) => change.jobId === jobId)) {
      for (const previousStage of previousStages) {
        const movedCount = Math.min(stages[previousStage], 1);
        stages[previousStage] -= movedCount;
        stages[stage] += movedCount;
      }
    }
    const readCount = readMarks.filter((mark) => mark.jobId === jobId).length;
    return { ...counts, stages, unread: Math.max(counts.unread - readCount, 0) };
  }

  return { applyToApplicant, applyToCounts };
}
