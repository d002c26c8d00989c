import { applicantSchema } from '@hirebell/contracts/applicants';
import { z } from 'zod';

import { defineWrite } from '@/lib/offline/write-definition';

import { updateCachedApplicants } from './applicant-writes';
import { requestJson } from './http-client';

const changesSchema = applicantSchema.pick({ name: true, email: true, phone: true }).partial();

export const contactWrite = defineWrite({
  type: 'applicant.contact',
  /** `changes` has only the edited fields, so that a queued correction leaves a teammate's other ones. */
  payloadSchema: z.object({
    jobId: z.string(),
    applicantId: z.string(),
    applicantName: z.string(),
    changes: changesSchema,
  }),
  // A message that is written after a correction must go to the corrected address.
  getOrderingKey: ({ applicantId }) => `messages:${applicantId}`,
  async send({ jobId, applicantId, changes }) {
    const url = `/applicants/${applicantId}`;
    const { name, email, phone, formattedPhone } = await requestJson(applicantSchema, {
      method: 'PATCH',
      url,
      data: changes,
    });
    await updateCachedApplicants(jobId, [applicantId], () => ({ name, email, phone, formattedPhone }));
  },
  errorTexts: { applicant_exists: 'Someone else applied to this job with that email address.' },
  describeFailure: ({ applicantName, changes }) => ({
    title: `Details of ${applicantName}`,
    text: Object.values(changes).filter(Boolean).join('\n'),
  }),
});
