import { randomUUID } from 'node:crypto';

import { afterAll, beforeEach, expect, test } from 'vitest';

import { TEST_CARD_NUMBERS } from '../../fake-payment-gateway';
import { createTestApplicant } from '../../support/applicant-factories';
import { createTestCompany, createTestDraft, createTestEmail, VALID_CARD } from '../../support/factories';
import { createBulkRequest, postTestMessage } from '../../support/message-factories';
import { startTestEnvironment } from '../../support/test-environment';
import { extractCode, waitForMail } from '../../support/wait';

const environment = await startTestEnvironment();
const premiumBoard = [...environment.boards.catalog.values()].find(({ premium }) => premium);
await environment.restartBackend({ dependencies: { boardCatalog: new Map([[premiumBoard.id, premiumBoard]]) } });
afterAll(() => environment.stop());
beforeEach(() => environment.advanceClock(25));

const DECLINED_CARD = { ...VALID_CARD, number: TEST_CARD_NUMBERS.declined };

const createOwner = (trustLevel, fields) => createTestCompany(environment, { trustLevel, ...fields });
const countAccepted = (responses) => responses.filter(({ status }) => status === 200).length;
const findQuotaDetails = (responses) => responses.find(({ status }) => status === 429).body.error.details;

function sendCheckout(owner, jobId, expectedTotal = 0) {
  return owner.api.sendRequest('POST', `/jobs/${jobId}/checkout`, { postingId: randomUUID(), expectedTotal });
}

async function checkOutConcurrently(owner, draftCount, expectedTotal) {
  const drafts = await Promise.all(Array.from({ length: draftCount }, () => createTestDraft(owner)));
  return Promise.all(drafts.map(({ id }) => sendCheckout(owner, id, expectedTotal)));
}

async function verifyEmail({ api, email }) {
  await api.post('/me/email/confirm', { code: extractCode(await waitForMail(environment, email, /Confirm/)) });
}

test('of 98 concurrent trial posts with a declining card, 3 are published, and 10 once the email is verified', async () => {
  const owner = await createOwner('unverified', { card: DECLINED_CARD });
  const responses = await checkOutConcurrently(owner, 98);
  expect(responses.filter(({ status }) => status === 429)).toHaveLength(95);
  expect(findQuotaDetails(responses)).toMatchObject({ quota: 'trial_posts', liftedBy: 'email_verification' });
  expect(await owner.api.get('/jobs/counts')).toMatchObject({ active: 3, drafts: 95 });

  await verifyEmail(owner);
  const laterResponses = await checkOutConcurrently(owner, 9);
  expect(countAccepted(laterResponses)).toBe(7);
  expect(findQuotaDetails(laterResponses)).toMatchObject({ maxCount: 10, liftedBy: 'support_approval' });
});

test('the quota resets after a day, and does not apply after the trial', async () => {
  const owner = await createOwner('unverified');
  await checkOutConcurrently(owner, 3);
  await environment.advanceClock(24);
  expect(countAccepted(await checkOutConcurrently(owner, 4))).toBe(3);
  await environment.advanceClock(31 * 24);
  expect(countAccepted(await checkOutConcurrently(owner, 5, 4900))).toBe(5);
});

test('creating the company again does not reset the quota', async () => {
  const owner = await createOwner('unverified');
  await checkOutConcurrently(owner, 3);
  await owner.api.delete('/company', { password: owner.password });
  await owner.api.post('/company', { name: 'Second Cup', city: 'Denver', region: 'CO', postcode: '80202' });
  await owner.api.put('/billing/card', VALID_CARD);
  expect(findQuotaDetails(await checkOutConcurrently(owner, 1)).quota).toBe('trial_posts');
});

test('repeated declines of one job count as one post', async () => {
  const owner = await createOwner('unverified', { card: DECLINED_CARD });
  const draft = await createTestDraft(owner, { premiumBoardIds: [premiumBoard.id] });
  for (let index = 0; index < 4; index += 1)
    expect((await sendCheckout(owner, draft.id, premiumBoard.price)).status).toBe(402);
  expect(countAccepted(await checkOutConcurrently(owner, 3))).toBe(2);
});

test('one IP address gets 100 trial posts a day, apart from those of approved companies', async () => {
  const owners = await Promise.all(Array.from({ length: 11 }, () => createOwner('verified')));
  const responsesByOwner = await Promise.all(owners.map((owner) => checkOutConcurrently(owner, 10)));
  const responses = responsesByOwner.flat();
  expect(countAccepted(responses)).toBe(100);
  expect(findQuotaDetails(responses)).toMatchObject({ quota: 'trial_posts_per_address', liftedBy: 'support_approval' });
  expect(countAccepted(await checkOutConcurrently(await createOwner('approved'), 11))).toBe(11);
});

test('an unverified owner sends 5 of 100 concurrent invites, and more once verified', async () => {
  const owner = await createOwner('unverified', { card: null });
  const sendInvite = () => owner.api.sendRequest('POST', '/invites', { email: createTestEmail() });
  const responses = await Promise.all(Array.from({ length: 100 }, sendInvite));
  expect(countAccepted(responses)).toBe(5);
  expect(findQuotaDetails(responses)).toMatchObject({ quota: 'invites', liftedBy: 'email_verification' });
  await verifyEmail(owner);
  expect((await sendInvite()).status).toBe(200);
});

test('an unverified company writes first to 20 people a day who came through no board', async () => {
  const owner = await createOwner('unverified');
  const job = await createTestDraft(owner);
  const applicants = [];
  for (let index = 0; index < 21; index += 1) applicants.push(await createTestApplicant(environment, job));
  const [lastApplicant, ...otherApplicants] = applicants;
  await owner.api.post('/messages/bulk', createBulkRequest(otherApplicants));
  await expect(postTestMessage(owner, lastApplicant, 'Hello')).rejects.toThrow(/429.*email_verification/);

  await postTestMessage(owner, otherApplicants[0], 'A second message');
  await postTestMessage(owner, await createTestApplicant(environment, job, { sourceBoardId: premiumBoard.id }), 'Hi');
  await verifyEmail(owner);
  expect(await postTestMessage(owner, lastApplicant, 'Hello')).toMatchObject({ body: 'Hello' });
});

test('changing the address of a started conversation counts as a first message', async () => {
  const owner = await createOwner('unverified');
  const applicant = await createTestApplicant(environment, await createTestDraft(owner), { sourceBoardId: 'walk-in' });
  await postTestMessage(owner, applicant, 'Hello');
  const changeAddress = () => owner.api.patch(`/applicants/${applicant.id}`, { email: createTestEmail() });
  for (let index = 0; index < 19; index += 1) await changeAddress();
  await expect(changeAddress()).rejects.toThrow(/429.*first_messages/);
});
