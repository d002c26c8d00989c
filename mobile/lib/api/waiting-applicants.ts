import { waitingApplicantsSchema, type WaitingApplicants } from '@hirebell/contracts/declines';
import { queryOptions } from '@tanstack/react-query';

import { MAX_SELECTED_APPLICANTS } from '@/lib/applicants/batches';

import { cacheKeys } from './cache-keys';
import { requestJson } from './http-client';

async function listWaitingApplicants(jobId: string, hiredApplicantId?: string): Promise<WaitingApplicants> {
  const url = `/jobs/${jobId}/waiting-applicants`;
  let list = await requestJson(waitingApplicantsSchema, { url, params: { hiredApplicantId } });
  while (list.nextCursor && list.items.length < MAX_SELECTED_APPLICANTS) {
    const params = { hiredApplicantId, cursor: list.nextCursor };
    const page = await requestJson(waitingApplicantsSchema, { url, params });
    list = { ...page, items: [...list.items, ...page.items] };
  }
  return list;
}

/** `sendCount` is part of the key, so that a list loaded before a decline is never shown after it. */
export function createWaitingApplicantsQuery(jobId: string, sendCount: number, hiredApplicantId?: string) {
  return queryOptions({
    queryKey: ['waiting-applicants', jobId, hiredApplicantId, sendCount],
    queryFn: () => listWaitingApplicants(jobId, hiredApplicantId),
    // The user confirms these names, so they are never those of an earlier opening.
    staleTime: 0,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

export function createWaitingCountQuery(jobId: string) {
  return queryOptions({
    queryKey: [...cacheKeys.applicants, 'waiting-count', jobId],
    queryFn: async () =>
      (await requestJson(waitingApplicantsSchema, { url: `/jobs/${jobId}/waiting-applicants` })).totalCount,
  });
}
