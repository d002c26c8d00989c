import type { ReviewRequest } from '@hirebell/contracts/moderation';

import { sendRequest } from './http-client';

export async function requestAdReview(jobId: string, data: ReviewRequest = {}): Promise<void> {
  await sendRequest({ method: 'POST', url: `/jobs/${jobId}/review-request`, data });
}
