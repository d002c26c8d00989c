import { getZonedTime, listDays } from '@hirebell/contracts/interview-times';
import { cancelBooking, getBookingState } from '@hirebell/server/modules/interviews/index';
import { addMinutes } from 'date-fns';
import { strFromU8, unzipSync } from 'fflate';
import { afterAll, expect, test } from 'vitest';

import { createTestApplicant, withdrawTestApplicant } from '../../support/applicant-factories';
import { createTestDraft } from '../../support/factories';
import {
  bookTestInterview,
  createInterviewScenario,
  createStartTimes,
  getApplicantKey,
  inviteTestApplicants,
} from '../../support/interview-factories';
import { listTablesContaining } from '../../support/table-scan';
import { startTestEnvironment } from '../../support/test-environment';
import { waitForIdleTasks } from '../../support/wait';

const environment = await startTestEnvironment();
afterAll(() => environment.stop());
const { context } = environment.server;

async function listBookings(owner) {
  return (await owner.api.get('/interviews')).items.map(({ applicantName, startTime }) => [applicantName, startTime]);
}

function scheduleInterview(owner, applicant, startTime, durationMinutes = 30) {
  return owner.api.sendRequest('PUT', `/applicants/${applicant.id}/interview`, { startTime, durationMinutes });
}

test('a booking takes its time, and a change or a cancellation frees it', async () => {
  const { owner, applicants, startTimes } = await createInterviewScenario(environment);
  const [ana, ben] = applicants;
  await inviteTestApplicants(owner, applicants, startTimes);

  await bookTestInterview(environment, owner, ana, startTimes[0]);
  const { freeStartTimes } = await getBookingState(context, getApplicantKey(owner, ben));
  expect(freeStartTimes.map((time) => time.toISOString())).toEqual(startTimes.slice(1));
  await expect(bookTestInterview(environment, owner, ben, startTimes[0])).rejects.toMatchObject({ code: 'time_taken' });
  await expect(bookTestInterview(environment, owner, ben, addMinutes(startTimes[3], 30))).rejects.toMatchObject({
    code: 'time_not_offered',
  });

  await bookTestInterview(environment, owner, ana, startTimes[1]);
  await bookTestInterview(environment, owner, ben, startTimes[0]);
  expect(await listBookings(owner)).toEqual([
    [ben.name, startTimes[0]],
    [ana.name, startTimes[1]],
  ]);
  const { nextCursor } = await owner.api.get('/interviews?limit=1');
  expect((await owner.api.get(`/interviews?cursor=${nextCursor}`)).items).toMatchObject([{ applicantId: ana.id }]);

  await cancelBooking(context, getApplicantKey(owner, ben));
  expect(await listBookings(owner)).toEqual([[ana.name, startTimes[1]]]);
  await bookTestInterview(environment, owner, ben, startTimes[2]);
  await owner.api.delete(`/applicants/${ben.id}/interview`);
  expect(await getBookingState(context, getApplicantKey(owner, ben))).toMatchObject({
    status: 'canceled',
    freeStartTimes: [],
  });
});

test('of concurrent overlapping bookings across jobs, exactly one succeeds', async () => {
  const { owner, applicants, startTimes } = await createInterviewScenario(environment);
  const offers = [];
  for (let index = 0; index < 10; index += 1) {
    const applicant = await createTestApplicant(environment, await createTestDraft(owner));
    const startTime = addMinutes(startTimes[0], (index % 5) * 5).toISOString();
    await inviteTestApplicants(owner, [applicant], [startTime]);
    offers.push({ applicant, startTime });
  }

  const codes = await Promise.all([
    ...applicants.map(async (applicant) => (await scheduleInterview(owner, applicant, startTimes[0])).body.error?.code),
    ...offers.map(({ applicant, startTime }) =>
      bookTestInterview(environment, owner, applicant, startTime).catch(({ code }) => code),
    ),
  ]);

  expect(codes.filter(Boolean)).toEqual(Array(11).fill('time_taken'));
  expect(await listBookings(owner)).toHaveLength(1);
});

test('an agreed time may adjoin another interview or equal another company’s, but not overlap or be past', async () => {
  const { owner, job, applicants, startTimes } = await createInterviewScenario(environment);
  const other = await createInterviewScenario(environment);
  const [ana, ben] = applicants;

  expect((await scheduleInterview(owner, ana, startTimes[1], 60)).status).toBe(204);
  expect((await scheduleInterview(other.owner, other.applicants[0], startTimes[1])).status).toBe(204);
  expect((await scheduleInterview(owner, ben, startTimes[2])).body.error.code).toBe('time_taken');
  expect((await scheduleInterview(owner, ben, startTimes[0], 31)).body.error.code).toBe('time_taken');
  expect((await scheduleInterview(owner, ben, '2020-01-01T10:00:00Z')).body.error.code).toBe('time_passed');
  expect((await scheduleInterview(owner, ben, startTimes[0])).status).toBe(204);

  expect((await owner.api.get('/interviews')).items).toMatchObject([
    { applicantId: ben.id, jobId: job.id, location: job.location, endTime: startTimes[1] },
    { applicantId: ana.id, durationMinutes: 60 },
  ]);
  expect((await owner.api.get(`/applicants/${ana.id}`)).stage).toBe('interview');
  expect((await other.owner.api.sendRequest('GET', `/applicants/${ana.id}/interview.ics`)).status).toBe(404);
});

test('a no-show can be marked only after the start, and the applicant can then be invited again', async () => {
  const { owner, applicants, startTimes } = await createInterviewScenario(environment);
  const [ana, ben] = applicants;
  const noShowPath = `/applicants/${ana.id}/interview/no-show`;
  const getStatus = async () => (await owner.api.get(`/applicants/${ana.id}`)).interview.status;
  await inviteTestApplicants(owner, applicants, startTimes);
  await bookTestInterview(environment, owner, ana, startTimes[0]);
  expect((await owner.api.sendRequest('PUT', noShowPath)).body.error.code).toBe('interview_not_started');

  environment.clock.advanceTime(addMinutes(startTimes[0], 10) - environment.clock.now());
  await expect(bookTestInterview(environment, owner, ana, startTimes[3])).rejects.toMatchObject({ statusCode: 409 });
  await owner.api.put(noShowPath);
  expect([await getStatus(), await listBookings(owner)]).toEqual(['no_show', []]);
  await expect(bookTestInterview(environment, owner, ben, startTimes[0])).rejects.toMatchObject({
    code: 'time_passed',
  });
  await owner.api.delete(noShowPath);
  expect(await getStatus()).toBe('booked');

  await inviteTestApplicants(owner, [ana], createStartTimes(environment));
  expect(await getStatus()).toBe('invited');
});

test('sort=interview pages by interview time, and ends with those who have not booked', async () => {
  const { owner, job, applicants, startTimes } = await createInterviewScenario(environment, [
    'Ana R',
    'Ben C',
    'Cy D',
    'Di E',
  ]);
  await inviteTestApplicants(owner, applicants.slice(0, 3), startTimes);
  await bookTestInterview(environment, owner, applicants[2], startTimes[0]);
  await bookTestInterview(environment, owner, applicants[1], startTimes[3]);

  const rows = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await owner.api.get(`/jobs/${job.id}/applicants?sort=interview&limit=1&cursor=${cursor}`);
    rows.push(...page.items);
    cursor = page.nextCursor;
  }

  expect(rows).toMatchObject([
    { name: 'Cy D', interview: { status: 'booked', startTime: startTimes[0] } },
    { name: 'Ben C', interview: { status: 'booked', startTime: startTimes[3] } },
    { name: 'Ana R', interview: { status: 'invited', startTime: null, lastOfferedTime: startTimes[3] } },
    { name: 'Di E', interview: null },
  ]);
});

test('deleting an applicant, and closing the company, cancel and erase their interviews', async () => {
  const { owner, applicants, startTimes } = await createInterviewScenario(environment);
  const [ana, ben] = applicants;
  const { id: invitationId } = await inviteTestApplicants(owner, applicants, startTimes, {
    location: 'The old boathouse',
  });
  await bookTestInterview(environment, owner, ana, startTimes[0]);

  await owner.api.delete(`/applicants/${ana.id}`);
  await bookTestInterview(environment, owner, ben, startTimes[0]);
  await waitForIdleTasks(environment);
  expect(await listTablesContaining(environment, ana.id, ana.email)).toEqual([]);

  await owner.api.delete('/company', { password: owner.password });
  await waitForIdleTasks(environment);
  expect(environment.smtpSink.mails.findLast(({ to }) => to === ben.email).subject).toMatch(/canceled/);
  expect(await listTablesContaining(environment, ben.id, invitationId, 'The old boathouse')).toEqual([]);
  expect(await listTablesContaining(environment, owner.company.id)).not.toContain('interview_locks');
});

test('the action items list the interviews that are left on the company’s own day', async () => {
  const { owner, job, applicants } = await createInterviewScenario(environment, ['Ana R', 'Ben C', 'Cy D']);
  const { timeZone } = owner.company;
  const [, day] = listDays(environment.clock.now(), 2, timeZone);
  const getTime = (hour) => getZonedTime(day, hour * 60, timeZone);
  for (const [index, hour] of [9, 23, 24].entries()) await scheduleInterview(owner, applicants[index], getTime(hour));
  const listItems = async () =>
    (await owner.api.get('/action-items')).items.filter(({ type }) => type === 'interviews_today');
  expect(await listItems()).toEqual([]);

  environment.clock.advanceTime(getTime(10) - environment.clock.now());

  expect(await listItems()).toMatchObject([{ jobId: job.id, interviews: [{ applicantName: 'Ben C' }] }]);
});

test('the company export has each applicant’s past and pending interviews', async () => {
  const { owner, applicants, startTimes } = await createInterviewScenario(environment, ['Ana Ruiz']);
  await scheduleInterview(owner, applicants[0], startTimes[0]);
  environment.clock.advanceTime(new Date(startTimes[1]) - environment.clock.now());
  await owner.api.put(`/applicants/${applicants[0].id}/interview/no-show`);
  await inviteTestApplicants(owner, applicants, createStartTimes(environment), { location: 'Back office' });

  const response = await fetch((await owner.api.post('/company/export')).url);
  const entries = Object.entries(unzipSync(new Uint8Array(await response.arrayBuffer())));
  const [record] = JSON.parse(strFromU8(entries.find(([path]) => path.endsWith('applicants.json'))[1]));

  expect(record.interviews).toMatchObject([
    { status: 'no_show', startTime: startTimes[0] },
    { status: 'invited', location: 'Back office' },
  ]);
});

test('an agreed time is refused after a withdrawal or a decline, and a reconsidered person waits again', async () => {
  const { owner, job, applicants, startTimes } = await createInterviewScenario(environment);
  const [ana, ben] = applicants;
  await withdrawTestApplicant(environment, owner, ana);
  await owner.api.post(`/applicants/${ben.id}/messages`, { id: crypto.randomUUID(), body: 'Sorry', isDecline: true });
  const responses = [
    await scheduleInterview(owner, ana, startTimes[0]),
    await scheduleInterview(owner, ben, startTimes[1]),
  ];
  expect(responses.map(({ status }) => status)).toEqual([409, 409]);
  expect(await listBookings(owner)).toEqual([]);

  await owner.api.patch(`/applicants/${ben.id}`, { stage: 'reviewing' });
  await scheduleInterview(owner, ben, startTimes[1]);
  expect(await listBookings(owner)).toEqual([[ben.name, startTimes[1]]]);
  expect((await owner.api.get(`/jobs/${job.id}/waiting-applicants`)).items).toMatchObject([{ id: ben.id }]);
});
