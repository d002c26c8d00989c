import { applicantSchema } from '@hirebell/contracts/applicants';
import { queryOptions } from '@tanstack/react-query';

import { cacheKeys } from './cache-keys';
import { requestJson } from './http-client';

export function createApplicantQuery(applicantId: string) {
  return queryOptions({
    queryKey: cacheKeys.applicant(applicantId),
    queryFn: () => requestJson(applicantSchema, { url: `/applicants/${applicantId}` }),
  });
}
