import { randomUUID } from 'node:crypto';

import type { ApiClient } from '../api-client';

const DECLINE_TEXT = 'Thank you for applying. We’re pausing this hire for now, and hope to be in touch.';

/**
 * Reviews an earlier round's applicants, so that its repost lists a highly rated and a shortlisted one, and the Inbox
 * has unanswered declines.
 */
export async function reviewPastApplicants(owner: ApiClient, applicantIds: string[]): Promise<void> {
  for (const id of applicantIds) await owner.put(`/applicants/${id}/read`);
  await owner.put(`/applicants/${applicantIds[1]}/rating`, { stars: 5 });
  await owner.put(`/applicants/${applicantIds[3]}/shortlist`);
  await owner.post('/messages/bulk', {
    body: DECLINE_TEXT,
    isDecline: true,
    recipients: applicantIds.slice(2).map((applicantId) => ({ messageId: randomUUID(), applicantId })),
  });
}
