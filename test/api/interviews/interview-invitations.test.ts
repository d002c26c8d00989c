import { randomUUID } from 'node:crypto';

import { getBookingState } from '@hirebell/server/modules/interviews/index';
import { afterAll, expect, test } from 'vitest';

import { createTestCompany, publishTestJob } from '../../support/factories';
import {
  bookTestInterview,
  createInterviewScenario,
  createInvitationRequest,
  createStartTimes,
  getApplicantKey,
  inviteTestApplicants,
} from '../../support/interview-factories';
import { listThread } from '../../support/message-factories';
import { createTestMember } from '../../support/team-factories';
import { startTestEnvironment } from '../../support/test-environment';
import { waitForMail } from '../../support/wait';

const environment = await startTestEnvironment();
afterAll(() => environment.stop());

async function listFreeTimes(owner, applicant) {
  const state = await getBookingState(environment.server.context, getApplicantKey(owner, applicant));
  return state?.freeStartTimes.map((time) => time.toISOString());
}

test('an invitation emails each applicant once, moves them to interview, and defaults to the job location', async () => {
  const { owner, job, applicants, startTimes } = await createInterviewScenario(environment);
  const id = randomUUID();
  const unorderedTimes = [...startTimes.toReversed(), startTimes[0].replace('.000Z', '+00:00')];

  const results = await Promise.all([1, 2].map(() => inviteTestApplicants(owner, applicants, unorderedTimes, { id })));

  expect(results).toEqual([1, 2].map(() => ({ id, skippedApplicants: [] })));
  for (const applicant of applicants) {
    const { text } = await waitForMail(environment, applicant.email);
    expect(text).toContain(`Hi ${applicant.name.split(' ')[0]},`);
    expect(text).toContain(`Where: ${job.location}\nLength: 30 minutes`);
    expect(await listThread(owner, applicant)).toHaveLength(1);
    expect((await owner.api.get(`/applicants/${applicant.id}`)).stage).toBe('interview');
    expect(await listFreeTimes(owner, applicant)).toEqual(startTimes);
  }
});

test('two members who invite one applicant at the same time send one email', async () => {
  const { owner, applicants, startTimes } = await createInterviewScenario(environment, ['Ana Ruiz']);
  const members = [owner, await createTestMember(environment, owner)];
  await Promise.all(members.map((member) => inviteTestApplicants(member, applicants, startTimes)));
  expect(await listThread(owner, applicants[0])).toHaveLength(1);

  await environment.advanceClock(1);
  for (const member of members) await inviteTestApplicants(member, applicants, startTimes);
  expect(await listThread(owner, applicants[0])).toHaveLength(3);
});

test('a later invitation replaces the offered times, and skips a booking, a hire, a rejection and an unknown id', async () => {
  const { owner, applicants, startTimes } = await createInterviewScenario(environment, [
    'Ana R',
    'Ben C',
    'Cy D',
    'Di E',
  ]);
  const [waiting, booked, hired, rejected] = applicants;
  const [foreign] = (await createInterviewScenario(environment, ['Eve F'])).applicants;
  await inviteTestApplicants(owner, applicants, startTimes.slice(0, 2));
  await bookTestInterview(environment, owner, booked, startTimes[0]);
  await owner.api.patch(`/applicants/${hired.id}`, { stage: 'hired' });
  await owner.api.patch(`/applicants/${rejected.id}`, { stage: 'rejected' });

  const result = await inviteTestApplicants(owner, [...applicants, foreign], startTimes.slice(2), {
    fromStages: ['new'],
  });

  expect(result.skippedApplicants).toEqual([
    { applicantId: booked.id, reason: 'already_booked' },
    { applicantId: hired.id, reason: 'offered_or_hired' },
    { applicantId: rejected.id, reason: 'stage_changed' },
    { applicantId: foreign.id, reason: 'not_found' },
  ]);
  expect(await listFreeTimes(owner, waiting)).toEqual(startTimes.slice(2));
  expect(await listFreeTimes(owner, rejected)).toEqual([]);
  await expect(bookTestInterview(environment, owner, rejected, startTimes[1])).rejects.toMatchObject({
    statusCode: 409,
  });
  expect((await owner.api.get(`/applicants/${hired.id}`)).stage).toBe('hired');
});

test('an applicant who withdrew has no free times, and is not invited again', async () => {
  const { owner, applicants, startTimes } = await createInterviewScenario(environment, ['Ana Ruiz']);
  const [applicant] = applicants;
  await inviteTestApplicants(owner, applicants, startTimes);
  const { database, clock } = environment.server.context;
  await database.updateTable('applicants').set({ withdrawnAt: clock.now() }).where('id', '=', applicant.id).execute();

  const { skippedApplicants } = await inviteTestApplicants(owner, applicants, startTimes);

  expect(skippedApplicants).toEqual([{ applicantId: applicant.id, reason: 'withdrawn' }]);
  expect(await listFreeTimes(owner, applicant)).toEqual([]);
});

test('a walk-in without an email address is invited without a message, and can book', async () => {
  const owner = await createTestCompany(environment);
  const job = await publishTestJob(owner);
  const startTimes = createStartTimes(environment);
  await owner.api.post(`/jobs/${job.id}/applicants`, { name: 'Luz Vega', phone: '503 555 0177' });
  const [walkIn] = (await owner.api.get(`/jobs/${job.id}/applicants`)).items;

  await inviteTestApplicants(owner, [{ ...walkIn, jobId: job.id }], startTimes);
  await bookTestInterview(environment, owner, walkIn, startTimes[0]);

  expect(await listThread(owner, walkIn)).toEqual([]);
  expect((await owner.api.get('/interviews')).items).toMatchObject([{ applicantName: 'Luz Vega' }]);
});

test.each([
  ['startTimes', { startTimes: [] }],
  ['startTimes', { startTimes: ['2020-01-01T10:00:00Z'] }],
  ['startTimes.0', { startTimes: ['2099-01-01T10:00:00'] }],
  ['durationMinutes', { durationMinutes: 0 }],
  ['location', { location: 'x'.repeat(501) }],
])('an invalid %s answers 400 and moves nobody (%#)', async (fieldName, fields) => {
  const { owner, job, applicants, startTimes } = await createInterviewScenario(environment, ['Ana Ruiz']);
  const request = createInvitationRequest(applicants, startTimes, fields);

  const { status, body } = await owner.api.sendRequest('POST', `/jobs/${job.id}/interview-invitations`, request);

  expect([status, Object.keys(body.error.fields)]).toEqual([400, [fieldName]]);
  expect((await owner.api.get(`/applicants/${applicants[0].id}`)).stage).toBe('new');
});
