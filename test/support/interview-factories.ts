import { randomUUID } from 'node:crypto';

import { bookInterview } from '@hirebell/server/modules/interviews/index';
import { addDays, addMinutes, startOfHour } from 'date-fns';

import { createTestApplicant } from './applicant-factories';
import { createTestCompany, createTestDraft } from './factories';

/** Returns `count` ISO times, 30 minutes apart, that start three days from now. */
export function createStartTimes(environment, count = 4) {
  const firstTime = startOfHour(addDays(environment.clock.now(), 3));
  return Array.from({ length: count }, (_value, index) => addMinutes(firstTime, index * 30).toISOString());
}

export function createInvitationRequest(applicants, startTimes, fields = {}) {
  return { id: randomUUID(), applicantIds: applicants.map(({ id }) => id), startTimes, durationMinutes: 30, ...fields };
}

export function inviteTestApplicants(member, applicants, startTimes, fields) {
  const request = createInvitationRequest(applicants, startTimes, fields);
  return member.api.post(`/jobs/${applicants[0].jobId}/interview-invitations`, request);
}

export function getApplicantKey(member, applicant) {
  return { companyId: member.company.id, applicantId: applicant.id };
}

/** Books as the candidate's page does. */
export function bookTestInterview(environment, member, applicant, startTime) {
  return bookInterview(environment.server.context, getApplicantKey(member, applicant), new Date(startTime));
}

/** Creates a company with a job and one applicant per name, and times to offer them. */
export async function createInterviewScenario(environment, names = ['Ana Ruiz', 'Ben Cole']) {
  const owner = await createTestCompany(environment, { card: null, timeZone: 'America/Los_Angeles' });
  const job = await createTestDraft(owner);
  const applicants = [];
  for (const name of names) applicants.push(await createTestApplicant(environment, job, { name }));
  return { owner, job, applicants, startTimes: createStartTimes(environment) };
}
