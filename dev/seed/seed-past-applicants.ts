import type { ApiClient } from '../api-client';

/** Reviews an earlier round's applicants, so that its repost lists a shortlisted and a highly rated one. */
export async function reviewPastApplicants(owner: ApiClient, applicantIds: string[]): Promise<void> {
  for (const id of applicantIds) await owner.put(`/applicants/${id}/read`);
  await owner.put(`/applicants/${applicantIds[0]}/shortlist`);
  await owner.put(`/applicants/${applicantIds[1]}/rating`, { stars: 5 });
}
