import { setWithdrawal } from '@hirebell/server/modules/applicants/candidate-changes';
import { receiveApplication } from '@hirebell/server/modules/applicants/receive-application';
import { getJobRow } from '@hirebell/server/modules/jobs/job-rows';

import { createTestEmail } from './factories';

/**
 * Stores an application as the public form does, with its unread marks and pushes. `job` may be a draft.
 * Returns the submitted fields with `id`, `jobId` and `isNew`.
 */
export async function createTestApplicant(environment, job, fields = {}) {
  const { context } = environment.server;
  const submission = { name: 'Sam Rivera', email: createTestEmail('sam'), sourceBoardId: 'hirebell', ...fields };
  const jobRow = await getJobRow(context, job.companyId, job.id);
  const { applicantId, isNew } = await receiveApplication(context, jobRow, submission);
  return { ...submission, id: applicantId, jobId: job.id, isNew };
}

/** Withdraws an applicant of `member`'s company, as the candidate's page does. */
export function withdrawTestApplicant(environment, member, { id: applicantId, jobId }) {
  return setWithdrawal(environment.server.context, { companyId: member.company.id, jobId, applicantId }, true);
}

export async function listApplicantDetails({ api }, jobId) {
  const { items } = await api.get(`/jobs/${jobId}/applicants`);
  return Promise.all(items.map(({ id }) => api.get(`/applicants/${id}`)));
}
