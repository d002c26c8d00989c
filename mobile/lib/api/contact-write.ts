import { applicantPageSchema, applicantSchema, type ApplicantSummary } from '@hirebell/contracts/applicants';
import { onlineManager } from '@tanstack/react-query';
import { z } from 'zod';

import { defineWrite } from '@/lib/offline/write-definition';

import { updateCachedApplicants } from './applicant-writes';
import { cacheKeys } from './cache-keys';
import { requestJson } from './http-client';
import { HttpRequestError } from './http-error';
import { getConversationOrderingKey } from './ordering-keys';
import { listCachedItems } from './query-client';

const EMAIL_LOOKUP_TIMEOUT_MS = 3000;
const EMAIL_CONFLICT_TEXT = 'Someone else applied to this job with that email address.';

const changesSchema = applicantSchema.pick({ name: true, email: true, phone: true }).partial();

/** Returns the cached applicants while offline, and none after a failed request, so that the correction is queued. */
async function searchApplicants(jobId: string, search: string): Promise<ApplicantSummary[]> {
  if (!onlineManager.isOnline()) return listCachedItems(cacheKeys.applicantLists(jobId));
  const request = { url: `/jobs/${jobId}/applicants`, params: { search }, timeout: EMAIL_LOOKUP_TIMEOUT_MS };
  return requestJson(applicantPageSchema, request).then(
    ({ items }) => items,
    () => [],
  );
}

/** Rejects with a field error for `email` if another applicant of the job has it, as the queued write would later. */
export async function assertEmailAvailable(jobId: string, applicantId: string, email: string): Promise<void> {
  const matches = await searchApplicants(jobId, email);
  if (matches.some((match) => match.id !== applicantId && match.email === email))
    throw new HttpRequestError(409, 'applicant_exists', `Job ${jobId} has another applicant with this email`, {
      email: EMAIL_CONFLICT_TEXT,
    });
}

export const contactWrite = defineWrite({
  type: 'applicant.contact',
  /** `changes` has only the edited fields, so that a queued correction leaves a teammate's other ones. */
  payloadSchema: z.object({
    jobId: z.string(),
    applicantId: z.string(),
    applicantName: z.string(),
    changes: changesSchema,
  }),
  getOrderingKey: getConversationOrderingKey,
  async send({ jobId, applicantId, changes }) {
    const url = `/applicants/${applicantId}`;
    const { name, email, phone, formattedPhone } = await requestJson(applicantSchema, {
      method: 'PATCH',
      url,
      data: changes,
    });
    await updateCachedApplicants(jobId, [applicantId], () => ({ name, email, phone, formattedPhone }));
  },
  errorTexts: { applicant_exists: EMAIL_CONFLICT_TEXT },
  describeFailure: ({ applicantName, changes }) => ({
    title: `Details of ${applicantName}`,
    text: Object.values(changes).filter(Boolean).join('\n'),
  }),
});
