import {
  applicantCountsSchema,
  applicantPageSchema,
  applicantSchema,
  type ApplicantCriteria,
  type ApplicantSummary,
} from '@hirebell/contracts/applicants';
import { applicationReceiptSchema, type WalkInRequest } from '@hirebell/contracts/applications';
import type { Page } from '@hirebell/contracts/common';
import { getApplicantExportFileName } from '@hirebell/contracts/file-names';
import { infiniteQueryOptions, queryOptions, type InfiniteData } from '@tanstack/react-query';

import { downloadFile } from '@/lib/platform/download';

import { cacheKeys } from './cache-keys';
import { invalidateCachedQueries, updateCachedItems } from './cache-updates';
import { FILE_TIMEOUT_MS, requestJson, sendRequest } from './http-client';
import { cursorPaging, listCachedItems, queryClient } from './query-client';

export type ApplicantPages = InfiniteData<Page<ApplicantSummary>>;

export function createApplicantListQuery(jobId: string, criteria: ApplicantCriteria) {
  return infiniteQueryOptions({
    queryKey: [...cacheKeys.applicantLists(jobId), criteria],
    queryFn: ({ pageParam }) =>
      requestJson(applicantPageSchema, {
        url: `/jobs/${jobId}/applicants`,
        params: { ...criteria, cursor: pageParam },
      }),
    ...cursorPaging,
    meta: { isPersisted: !criteria.search },
  });
}

export function findCachedApplicant(jobId: string, applicantId: string): ApplicantSummary | undefined {
  return listCachedItems<ApplicantSummary>(cacheKeys.applicantLists(jobId)).find(({ id }) => id === applicantId);
}

/** Returns every cached copy of these applicants, from any job's lists and from their details. */
export function listCachedApplicants(applicantIds: string[]): ApplicantSummary[] {
  const idSet = new Set(applicantIds);
  return [
    ...listCachedItems<ApplicantSummary>(cacheKeys.allApplicantLists).filter(({ id }) => idSet.has(id)),
    ...applicantIds.flatMap((id) => queryClient.getQueryData(createApplicantQuery(id).queryKey) ?? []),
  ];
}

export function createApplicantCountsQuery(jobId: string) {
  return queryOptions({
    queryKey: [...cacheKeys.applicants, 'counts', jobId],
    queryFn: () => requestJson(applicantCountsSchema, { url: `/jobs/${jobId}/applicants/counts` }),
  });
}

export function createApplicantQuery(applicantId: string) {
  return queryOptions({
    queryKey: cacheKeys.applicant(applicantId),
    queryFn: () => requestJson(applicantSchema, { url: `/applicants/${applicantId}` }),
    meta: { hasSignedUrls: true },
  });
}

export async function addWalkIn(jobId: string, data: WalkInRequest) {
  const receipt = await requestJson(applicationReceiptSchema, {
    method: 'POST',
    url: `/jobs/${jobId}/applicants`,
    data,
    ...(data.resume && { timeout: FILE_TIMEOUT_MS }),
  });
  invalidateCachedQueries(cacheKeys.applicants, cacheKeys.jobs);
  return receipt;
}

export async function deleteApplicant(applicantId: string): Promise<void> {
  await sendRequest({ method: 'DELETE', url: `/applicants/${applicantId}` });
}

export function removeApplicantFromCache(jobId: string, applicantId: string): void {
  void updateCachedItems<ApplicantSummary>(cacheKeys.applicantLists(jobId), (items) =>
    items.filter(({ id }) => id !== applicantId),
  );
  for (const queryKey of [cacheKeys.applicant(applicantId), cacheKeys.messages(applicantId)])
    queryClient.removeQueries({ queryKey });
  void queryClient.invalidateQueries();
}

export function exportApplicants(jobId: string, jobTitle: string): Promise<void> {
  return downloadFile({
    url: `/jobs/${jobId}/applicants.csv`,
    fileName: getApplicantExportFileName(jobTitle),
    mimeType: 'text/csv',
  });
}
