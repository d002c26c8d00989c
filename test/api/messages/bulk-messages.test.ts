import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { replyToMail } from '../../../dev/mail-reply';
import { createTestApplicant } from '../../support/applicant-factories';
import {
  createBulkRequest,
  createTestConversation,
  createTestRecipient,
  listReceivedLines,
  listThread,
  postTestMessage,
} from '../../support/message-factories';
import { startTestEnvironment } from '../../support/test-environment';
import { waitForIdleTasks, waitForMail } from '../../support/wait';

const environment = await startTestEnvironment();
afterAll(() => environment.stop());

async function createApplicants(job, applicantCount, fields) {
  const applicants = [];
  while (applicants.length < applicantCount) applicants.push(await createTestApplicant(environment, job, fields));
  return applicants;
}

test('a bulk message reaches each applicant separately, by name, and once when it is replayed', async () => {
  const { owner, job, applicant } = await createTestRecipient(environment, { name: "D'Andre Cole" });
  const secondApplicant = await createTestApplicant(environment, job, { name: '李娜' });
  const request = createBulkRequest([applicant, secondApplicant]);
  await Promise.all([1, 2, 3].map(() => owner.api.post('/messages/bulk', request)));
  await waitForIdleTasks(environment);

  expect(listReceivedLines(environment, applicant)).toEqual(["Hi D'Andre, thanks for applying."]);
  expect(listReceivedLines(environment, secondApplicant)).toEqual(['Hi 李娜, thanks for applying.']);
  const { parsed } = await waitForMail(environment, applicant.email);
  expect(JSON.stringify(parsed.headerLines)).not.toContain(secondApplicant.email);
});

test('an invalid bulk message stores nothing and names the cause', async () => {
  const { owner, applicant } = await createTestRecipient(environment, { name: 'Wolfeschlegelsteinhausen' });
  const unknownApplicants = Array.from({ length: 200 }, () => ({ id: randomUUID() }));
  for (const [request, expectedError] of [
    [createBulkRequest([applicant, ...unknownApplicants]), /400.*at most 200/],
    [createBulkRequest([applicant, applicant]), /400.*unique/],
    [createBulkRequest([applicant], 'Hi {last name}'), /400.*Replace \{last name\}/],
    [createBulkRequest([applicant], '{first name}'.padEnd(5000, '.')), /400.*5,000/],
    [createBulkRequest([unknownApplicants[0]]), /404/],
  ]) {
    await expect(owner.api.post('/messages/bulk', request)).rejects.toThrow(expectedError);
  }
  expect((await owner.api.get('/conversations')).items).toEqual([]);
});

test('the waiting applicants exclude the named hire, other hires and offers', async () => {
  const { owner, job, applicant: hire } = await createTestRecipient(environment);
  for (const stage of ['new', 'interview', 'offer', 'hired', 'rejected']) {
    const { id } = await createTestApplicant(environment, job, { name: stage });
    await owner.api.patch(`/applicants/${id}`, { stage });
  }

  expect(await owner.api.get(`/jobs/${job.id}/waiting-applicants?hiredApplicantId=${hire.id}`)).toMatchObject({
    items: [{ name: 'interview' }, { name: 'new' }, { name: 'rejected' }],
    totalCount: 3,
  });
});

test('a conversation accepts 150 outbound messages a day, and that limit neither counts nor refuses a reply', async () => {
  const { owner, applicant, mail } = await createTestConversation(environment);
  await replyToMail(environment, mail, { text: 'Before the limit' });
  for (let index = 1; index < 150; index += 1) await postTestMessage(owner, applicant, 'Hello');
  await expect(postTestMessage(owner, applicant, 'Hello')).rejects.toThrow(/429.*150 messages per day/);

  await replyToMail(environment, mail, { text: 'After the limit' });
  expect((await listThread(owner, applicant)).at(-1)).toMatchObject({ body: 'After the limit', position: 152 });
  await environment.advanceClock(24);
  expect((await postTestMessage(owner, applicant, 'Hello')).position).toBe(153);
});

test('a company may contact 200 new walk-ins and send 3,000 messages a day, and a refusal uses no quota', async () => {
  const { owner, job, applicant } = await createTestRecipient(environment);
  const [lastWalkIn, ...walkIns] = await createApplicants(job, 201, { sourceBoardId: 'walk-in' });
  const firstRequest = createBulkRequest(walkIns);
  await owner.api.post('/messages/bulk', firstRequest);
  await expect(postTestMessage(owner, lastWalkIn, 'Hello')).rejects.toThrow(/429.*walk_ins allows 200/);
  expect(await listThread(owner, lastWalkIn)).toEqual([]);

  for (let index = 0; index < 14; index += 1) await owner.api.post('/messages/bulk', createBulkRequest(walkIns));
  await expect(postTestMessage(owner, applicant, 'Hello')).rejects.toThrow(/429.*company allows 3000/);
  expect((await owner.api.sendRequest('POST', '/messages/bulk', firstRequest)).status).toBe(204);

  await environment.advanceClock(24);
  expect((await postTestMessage(owner, lastWalkIn, 'Hello')).position).toBe(1);
});
