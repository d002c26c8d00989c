import { randomUUID } from 'node:crypto';

import { applicantsMigrations } from '@hirebell/server/modules/applicants/migrations';
import { messagesMigrations } from '@hirebell/server/modules/messages/migrations';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';

import { createTestApplicant } from '../../support/applicant-factories';
import {
  createBulkRequest,
  createTestRecipient,
  listReceivedLines,
  listThread,
  postTestMessage,
} from '../../support/message-factories';
import { insertSyntheticApplicants } from '../../support/synthetic-applicants';
import { startTestEnvironment } from '../../support/test-environment';
import { waitForIdleTasks } from '../../support/wait';

const environment = await startTestEnvironment();
afterAll(() => environment.stop());

async function createHiringRound() {
  const { owner, job, applicant: ana } = await createTestRecipient(environment, { name: 'Ana Silva' });
  const ben = await createTestApplicant(environment, job, { name: 'Ben Ortiz' });
  const listPath = `/jobs/${job.id}/applicants`;
  return {
    ...{ owner, job, ana, ben, listPath },
    setStage: ({ id }, stage) => owner.api.patch(`/applicants/${id}`, { stage }),
    listStages: async () => (await owner.api.get(`${listPath}?sort=name`)).items.map(({ stage }) => stage),
    listWaitingNames: async () =>
      (await owner.api.get(`/jobs/${job.id}/waiting-applicants`)).items.map(({ name }) => name),
  };
}

function createDeclineRequest(applicants) {
  return { ...createBulkRequest(applicants, 'Sorry, {first name}.'), isDecline: true };
}

function postDecline(member, applicant, id = randomUUID()) {
  return member.api.post(`/applicants/${applicant.id}/messages`, { id, body: 'Not this time.', isDecline: true });
}

async function listDeliveries(...applicants) {
  await waitForIdleTasks(environment);
  return applicants.map((applicant) => listReceivedLines(environment, applicant));
}

test('an applicant who was invited to interview and then rejected is still waiting', async () => {
  const { owner, ana, setStage, listWaitingNames } = await createHiringRound();
  await postTestMessage(owner, ana, 'Can you come in for an interview?');
  await setStage(ana, 'rejected');
  expect(await listWaitingNames()).toEqual(['Ana Silva', 'Ben Ortiz']);
});

test('a single decline rejects the applicant, and a later bulk or single decline skips them', async () => {
  const { owner, ana, ben, listStages, listWaitingNames } = await createHiringRound();
  const { id } = await postDecline(owner, ana);
  expect(await listStages()).toEqual(['rejected', 'new']);
  expect(await listWaitingNames()).toEqual(['Ben Ortiz']);

  expect(await postDecline(owner, ana, id)).toMatchObject({ id, declineType: 'single' });
  await expect(postDecline(owner, ana)).rejects.toThrow(/409.*already_declined/);
  expect(await owner.api.post('/messages/bulk', createDeclineRequest([ana, ben]))).toEqual({
    skippedRecipients: [{ applicantId: ana.id, reason: 'already_declined' }],
  });
  expect(await listDeliveries(ana, ben)).toEqual([['Not this time.'], ['Sorry, Ben.']]);
  expect(await listThread(owner, ben)).toMatchObject([{ declineType: 'bulk' }]);
  expect(await listWaitingNames()).toEqual([]);
});

test('concurrent bulk declines with different ids send one decline each', async () => {
  const { owner, ana, ben } = await createHiringRound();
  await Promise.all([1, 2, 3].map(() => owner.api.post('/messages/bulk', createDeclineRequest([ben, ana]))));
  expect(await listDeliveries(ana, ben)).toEqual([['Sorry, Ana.'], ['Sorry, Ben.']]);
});

test.each(['offer', 'hired'])(
  'a decline skips an applicant at the stage %s, also when it is replayed',
  async (stage) => {
    const { owner, ana, ben, setStage, listStages } = await createHiringRound();
    const request = createDeclineRequest([ana, ben]);
    await setStage(ana, stage);
    const expectedResult = { skippedRecipients: [{ applicantId: ana.id, reason: 'offered_or_hired' }] };
    expect(await owner.api.post('/messages/bulk', request)).toEqual(expectedResult);
    expect(await owner.api.post('/messages/bulk', request)).toEqual(expectedResult);
    await expect(postDecline(owner, ana)).rejects.toThrow(/409.*offered_or_hired/);
    expect(await listDeliveries(ana, ben)).toEqual([[], ['Sorry, Ben.']]);
    expect(await listStages()).toEqual([stage, 'rejected']);
  },
);

test('without isDecline, the standard decline sentence marks a decline', async () => {
  const { owner, ana, ben, listWaitingNames } = await createHiringRound();
  const body = 'Thank you for applying. We’ve decided to move forward with someone else this time.';
  await owner.api.post('/messages/bulk', createBulkRequest([ana], body));
  await owner.api.post('/messages/bulk', { ...createBulkRequest([ben], body), isDecline: false });
  expect(await listWaitingNames()).toEqual(['Ben Ortiz']);
});

test('a declined applicant waits again only after being moved back and written to', async () => {
  const { owner, ana, setStage, listWaitingNames } = await createHiringRound();
  await postDecline(owner, ana);
  await postTestMessage(owner, ana, 'You’re welcome.');
  await setStage(ana, 'interview');
  expect(await listWaitingNames()).toEqual(['Ben Ortiz']);
  await postTestMessage(owner, ana, 'The job is open again. Can you come in?');
  expect(await listWaitingNames()).toEqual(['Ana Silva', 'Ben Ortiz']);
});

test('a decline that waits for SMTP is not sent to someone who is hired meanwhile', async () => {
  const { owner, ana, ben, setStage } = await createHiringRound();
  await waitForIdleTasks(environment);
  await environment.smtpSink.stop();
  await owner.api.post('/messages/bulk', createDeclineRequest([ana, ben]));
  await waitForIdleTasks(environment);
  await environment.smtpSink.start();
  await setStage(ana, 'hired');
  await environment.advanceClock(1);
  expect(await listDeliveries(ana, ben)).toEqual([[], ['Sorry, Ben.']]);
  expect(await listThread(owner, ana)).toMatchObject([{ status: 'failed' }]);
});

test('a bulk message reaches the others when one recipient was deleted', async () => {
  const { owner, ana, ben } = await createHiringRound();
  await owner.api.delete(`/applicants/${ana.id}`);
  expect(await owner.api.post('/messages/bulk', createBulkRequest([ana, ben], 'Hello'))).toEqual({
    skippedRecipients: [{ applicantId: ana.id, reason: 'not_found' }],
  });
  expect(await listDeliveries(ana, ben)).toEqual([[], ['Hello']]);
});

test('a stage change with fromStages leaves and reports an applicant whom a teammate has moved', async () => {
  const { owner, ana, ben, listPath, setStage, listStages } = await createHiringRound();
  await setStage(ana, 'hired');
  const request = { applicantIds: [ana.id, ben.id], stage: 'rejected' };
  for (let attemptCount = 1; attemptCount <= 2; attemptCount += 1) {
    expect(await owner.api.patch(listPath, { ...request, fromStages: ['new'] })).toMatchObject({
      stages: { new: 0, hired: 1, rejected: 1 },
      skippedApplicants: [{ id: ana.id, name: 'Ana Silva', stage: 'hired' }],
    });
  }
  await owner.api.patch(listPath, request);
  expect(await listStages()).toEqual(['rejected', 'rejected']);
});

test('the pages of a long waiting list hold every waiting applicant once', async () => {
  const { owner, job } = await createHiringRound();
  const options = { companyId: owner.company.id, jobId: job.id, memberIds: [], count: 260 };
  const applicants = await insertSyntheticApplicants(environment.server.context.database, options);
  const expectedCount = applicants.filter(({ stage }) => stage !== 'offer' && stage !== 'hired').length + 2;

  const firstPage = await owner.api.get(`/jobs/${job.id}/waiting-applicants`);
  const lastPage = await owner.api.get(`/jobs/${job.id}/waiting-applicants?cursor=${firstPage.nextCursor}`);
  expect([firstPage.items.length, firstPage.totalCount, lastPage.nextCursor]).toEqual([200, expectedCount, null]);
  const ids = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
  expect([ids.length, new Set(ids).size]).toEqual([expectedCount, expectedCount]);
});

test('the migrations recognize the declines that an earlier release sent', async () => {
  const { owner, job, ana, ben, setStage, listWaitingNames } = await createHiringRound();
  const body = 'We’ve decided to move forward with someone else this time.';
  await owner.api.post('/messages/bulk', { ...createBulkRequest([ana, ben], body), isDecline: false });
  for (const [name, text] of [
    ['Cleo Marsh', 'Sorry, not this time.'],
    ['Dev Patel', 'We’d like to invite you to an interview.'],
  ]) {
    const applicant = await createTestApplicant(environment, job, { name });
    await postTestMessage(owner, applicant, text);
    await setStage(applicant, 'rejected');
  }
  await waitForIdleTasks(environment);

  const { database } = environment.server.context;
  await sql.raw(messagesMigrations['1654_fill_message_decline_type']).execute(database);
  await sql.raw(applicantsMigrations['1655_fill_applicant_declined_at']).execute(database);
  expect(await listWaitingNames()).toEqual(['Dev Patel']);
  expect(await listThread(owner, ana)).toMatchObject([{ declineType: 'bulk' }]);
});
