import { suspendCompany } from '@hirebell/server/modules/moderation/index';
import { afterAll, afterEach, expect, test, vi } from 'vitest';

import { createTestApplicant, withdrawTestApplicant } from '../../support/applicant-factories';
import { createTestRecipient, listReceivedLines, listThread, postTestMessage } from '../../support/message-factories';
import { startTestEnvironment } from '../../support/test-environment';
import { waitForIdleTasks } from '../../support/wait';

const environment = await startTestEnvironment();
const { smtpSink } = environment;
// A retry becomes due only when a test moves the clock.
environment.clock.freezeTime();
afterEach(() => (smtpSink.failureResponse = undefined));
afterAll(() => environment.stop());

const LOCAL_ERROR = { responseCode: 451, text: '4.3.0 Temporary local problem' };

async function advanceMinutes(...durations) {
  await waitForIdleTasks(environment);
  for (const minuteCount of durations) {
    await environment.advanceClock(minuteCount / 60);
    await waitForIdleTasks(environment);
  }
}

test('a message goes out after an outage of 70 seconds', async () => {
  const { owner, applicant } = await createTestRecipient(environment);
  smtpSink.failureResponse = LOCAL_ERROR;
  await postTestMessage(owner, applicant, 'Hello');
  await advanceMinutes(0.25, 1);
  smtpSink.failureResponse = undefined;
  await advanceMinutes(1);
  expect(listReceivedLines(environment, applicant)).toEqual(['Hello']);
});

test.each([
  LOCAL_ERROR,
  { responseCode: 554, text: '5.7.1 Relay access denied' },
  { responseCode: 450, text: '4.1.8 Sender address rejected: Domain not found' },
])('three attempts answered with $text span 15 minutes, and the reason names our server', async (response) => {
  const { owner, applicant } = await createTestRecipient(environment);
  const sendMail = vi.spyOn(environment.server.context.mailTransport, 'sendMail');
  smtpSink.failureResponse = response;
  await postTestMessage(owner, applicant, 'Hello');
  await advanceMinutes(1, 1, 1, 11.9);
  expect(await listThread(owner, applicant)).toMatchObject([{ status: 'queued' }]);
  await advanceMinutes(5);
  expect(await listThread(owner, applicant)).toMatchObject([
    { status: 'failed', failureReason: expect.stringMatching(/^Our mail server/) },
  ]);
  expect(sendMail.mock.calls.filter(([{ to }]) => to.address === applicant.email)).toHaveLength(3);
});

test('Retry all sends the company’s messages that failed on our side, once, and no refused address', async () => {
  const { owner, job, applicant } = await createTestRecipient(environment);
  const applicants = [applicant, await createTestApplicant(environment, job)];
  const refusedApplicant = await createTestApplicant(environment, job);
  const other = await createTestRecipient(environment);
  smtpSink.refusedAddresses.add(refusedApplicant.email);
  await postTestMessage(owner, refusedApplicant, 'Hello');
  await advanceMinutes(1, 1);
  smtpSink.failureResponse = LOCAL_ERROR;
  for (const recipient of applicants) await postTestMessage(owner, recipient, 'Hello');
  await postTestMessage(other.owner, other.applicant, 'Hello');
  await advanceMinutes(20, 20);
  smtpSink.failureResponse = undefined;
  expect((await owner.api.get('/conversations')).retryableMessageCount).toBe(2);

  const results = await Promise.all([1, 2].map(() => owner.api.post('/messages/retry')));
  await waitForIdleTasks(environment);
  expect(results.map(({ retriedCount }) => retriedCount).sort()).toEqual([0, 2]);
  expect(applicants.map((recipient) => listReceivedLines(environment, recipient))).toEqual([['Hello'], ['Hello']]);
  expect(await listThread(owner, refusedApplicant)).toMatchObject([{ status: 'failed' }]);
  expect((await owner.api.get('/conversations')).retryableMessageCount).toBe(0);
  expect((await other.owner.api.get('/conversations')).retryableMessageCount).toBe(1);
});

test('Retry all omits a message that precedes a decline or a withdrawal', async () => {
  const { owner, job, applicant: declined } = await createTestRecipient(environment);
  const [withdrawn, waiting] = [
    await createTestApplicant(environment, job),
    await createTestApplicant(environment, job),
  ];
  const applicants = [declined, withdrawn, waiting];
  smtpSink.failureResponse = LOCAL_ERROR;
  for (const applicant of applicants) await postTestMessage(owner, applicant, 'Can you come in?');
  await advanceMinutes(20, 20);
  smtpSink.failureResponse = undefined;
  await owner.api.post(`/applicants/${declined.id}/messages`, {
    id: crypto.randomUUID(),
    body: 'Sorry',
    isDecline: true,
  });
  await withdrawTestApplicant(environment, owner, withdrawn);

  expect(await owner.api.post('/messages/retry')).toEqual({ retriedCount: 1 });
  await waitForIdleTasks(environment);
  const receivedLines = applicants.map((applicant) => listReceivedLines(environment, applicant));
  expect(receivedLines).toEqual([['Sorry'], [], ['Can you come in?']]);
});

test('Retry all is refused for a suspended company', async () => {
  const { owner } = await createTestRecipient(environment);
  await suspendCompany(environment.server.context, owner.company.id, 'Asked candidates for money');
  expect((await owner.api.sendRequest('POST', '/messages/retry')).status).toBe(403);
});
