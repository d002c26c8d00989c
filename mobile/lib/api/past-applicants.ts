import { pastApplicantPageSchema, type PastApplicantsQuery } from '@hirebell/contracts/past-applicants';
import { queryOptions } from '@tanstack/react-query';

import { cacheKeys } from './cache-keys';
import { requestJson } from './http-client';

export function createPastApplicantsQuery(params: PastApplicantsQuery) {
  return queryOptions({
    queryKey: [...cacheKeys.applicants, 'past', params],
    queryFn: async () => (await requestJson(pastApplicantPageSchema, { url: '/past-applicants', params })).items,
    meta: { isPersisted: false },
  });
}
