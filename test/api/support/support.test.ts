import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { createTestCompany, createTestDraft } from '../../support/factories';
import { createTestMember } from '../../support/team-factories';
import { startTestEnvironment } from '../../support/test-environment';
import { waitForIdleTasks, waitForMail } from '../../support/wait';

const environment = await startTestEnvironment();
const { supportEmail } = environment.server.context.settings;
afterAll(() => environment.stop());

function createOwner() {
  return createTestCompany(environment, { card: null });
}

function sendSupportRequest(account, fields = {}) {
  return account.api.sendRequest('POST', '/support-requests', {
    id: randomUUID(),
    body: 'Is the pay too low?',
    ...fields,
  });
}

test('support gets the request with the ad, and the user gets the reference', async () => {
  const owner = await createOwner();
  const job = await createTestDraft(owner, { title: 'Barista & Cashier', payMin: 1800 });
  const { body: request } = await sendSupportRequest(owner, { jobId: job.id, topic: 'wording', body: 'Is <b> ok? 😂' });
  expect(request).toMatchObject({
    jobId: job.id,
    jobTitle: job.title,
    reference: expect.stringMatching(/^HELP-\d{4}$/),
  });

  const mail = await waitForMail(environment, supportEmail, new RegExp(request.reference));
  expect(mail.parsed.replyTo.text).toBe(owner.email);
  for (const text of [request.body, job.title, job.description, 'Improve my ad', '$18'])
    expect(mail.text).toContain(text);
  expect(mail.parsed.html).toContain('Is &lt;b&gt; ok?');
  expect((await waitForMail(environment, owner.email, /We got your request/)).text).toContain(request.reference);
});

test('concurrent replays store and email one request', async () => {
  const owner = await createOwner();
  const id = randomUUID();
  const responses = await Promise.all(Array.from({ length: 5 }, () => sendSupportRequest(owner, { id })));
  await waitForIdleTasks(environment);

  const { items } = await owner.api.get('/support-requests');
  expect(items).toHaveLength(1);
  for (const { body } of responses) expect(body).toEqual(items[0]);
  expect(environment.smtpSink.mails.filter(({ parsed }) => parsed.replyTo.text === owner.email)).toHaveLength(1);
});

test('the job and the request id of another company answer 404', async () => {
  const [owner, otherOwner] = await Promise.all([createOwner(), createOwner()]);
  const job = await createTestDraft(owner);
  const { body: request } = await sendSupportRequest(owner);
  expect((await sendSupportRequest(otherOwner, { jobId: job.id })).status).toBe(404);
  expect((await sendSupportRequest(otherOwner, { id: request.id })).status).toBe(404);
});

test('a queued request whose draft was deleted meanwhile is stored without the job', async () => {
  const owner = await createOwner();
  const job = await createTestDraft(owner);
  await owner.api.delete(`/jobs/${job.id}`);
  expect(await sendSupportRequest(owner, { jobId: job.id })).toMatchObject({ status: 200, body: { jobId: null } });
});

test('a member pages through only their own requests, newest first', async () => {
  const owner = await createOwner();
  const member = await createTestMember(environment, owner);
  await sendSupportRequest(owner);
  for (const body of ['First', 'Second', 'Third']) await sendSupportRequest(member, { body });

  const firstPage = await member.api.get('/support-requests?limit=2');
  const secondPage = await member.api.get(`/support-requests?limit=2&cursor=${firstPage.nextCursor}`);
  expect([...firstPage.items, ...secondPage.items].map(({ body }) => body)).toEqual(['Third', 'Second', 'First']);
});

test('body holds 1 to 5,000 code points', async () => {
  const owner = await createOwner();
  expect((await sendSupportRequest(owner, { body: '😂'.repeat(5000) })).status).toBe(200);
  expect((await sendSupportRequest(owner, { body: 'a'.repeat(5001) })).body.error.fields.body).toContain('5,000');
  expect((await sendSupportRequest(owner, { body: ' \n' })).status).toBe(400);
});

test('creating more accounts does not let one client send more than 100 requests a day', async () => {
  await environment.advanceClock(24);
  const owners = await Promise.all(Array.from({ length: 6 }, createOwner));
  const responses = await Promise.all(Array.from({ length: 101 }, (_, index) => sendSupportRequest(owners[index % 6])));
  expect(responses.map(({ status }) => status).filter((status) => status !== 200)).toEqual([429]);
});
