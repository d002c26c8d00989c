import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import {
  expectNotCharged,
  listMails,
  PREMIUM_BOARD,
  sendCheckout,
  startBillingEnvironment,
} from '../../support/billing-environment';
import {
  createTestCompany,
  createTestDraft,
  publishDraft,
  publishTestJob,
  VALID_JOB_FIELDS,
} from '../../support/factories';
import { applyOperatorCommand, runOperator } from '../../support/operator';
import { waitForIdleTasks, waitForMail } from '../../support/wait';

const environment = await startBillingEnvironment();
const { supportEmail } = environment.server.context.settings;
afterAll(() => environment.stop());

const SCAM_TEXT = `${VALID_JOB_FIELDS.description}\nTo apply, send your Social Security number.`;

async function requestReview(owner, jobId, changes = {}) {
  await owner.api.post(`/jobs/${jobId}/review-request`, changes);
  return (await runOperator(environment, 'list-reviews')).find((review) => review.jobId === jobId);
}

test.each([
  ['identity_number', { description: SCAM_TEXT }],
  ['candidate_fee', { description: `${VALID_JOB_FIELDS.description}\nA registration fee of $40 applies.` }],
  ['gift_cards', { title: 'Text me the gift card codes' }],
  ['forwarding', { description: `${VALID_JOB_FIELDS.description}\nReceive packages at your home and send them on.` }],
  [
    'bank_details',
    {
      screeningQuestions: [
        { id: randomUUID(), type: 'yes_no', prompt: 'Send your bank account details.', required: true },
      ],
    },
  ],
])('checkout refuses %s before any charge', async (ruleId, fields) => {
  const owner = await createTestCompany(environment);
  const job = await createTestDraft(owner, { ...fields, premiumBoardIds: [PREMIUM_BOARD.id] });
  expect(await sendCheckout(owner, job)).toMatchObject({
    status: 422,
    body: { error: { code: 'ad_needs_review', details: { phrases: [{ ruleId, field: Object.keys(fields)[0] }] } } },
  });
  await expectNotCharged(environment, owner, job);
});

test('an ad that sells gift cards and requires a driver’s license is published', async () => {
  const description = `${VALID_JOB_FIELDS.description}\nYou will sell gift cards. A valid driver’s license is required.`;
  expect((await publishTestJob(await createTestCompany(environment), { description })).status).toBe('live');
});

test('an approval covers the exact text that was reviewed, in that company, and its reposts', async () => {
  const owner = await createTestCompany(environment, { name: 'Reviewed Payroll' });
  const draft = await createTestDraft(owner, { description: SCAM_TEXT });
  await requestReview(owner, draft.id);
  const { reviewId, description } = await requestReview(owner, draft.id);
  expect(description).toBe(SCAM_TEXT);
  await waitForIdleTasks(environment);
  expect(listMails(environment, supportEmail, /Reviewed Payroll/)).toMatchObject([
    { text: expect.stringContaining(reviewId) },
  ]);
  await expect(publishDraft(owner, draft.id)).rejects.toThrow(/ad_needs_review/);

  await applyOperatorCommand(environment, 'approve-ad', reviewId);
  await waitForMail(environment, owner.email, /Support approved/);
  await expect(publishTestJob(owner, { description: `${SCAM_TEXT} Hurry.` })).rejects.toThrow(/ad_needs_review/);
  await expect(publishTestJob(await createTestCompany(environment), { description })).rejects.toThrow(
    /ad_needs_review/,
  );
  await publishDraft(owner, draft.id);
  await owner.api.post(`/jobs/${draft.id}/close`);
  const repost = await publishDraft(owner, (await owner.api.post(`/jobs/${draft.id}/repost`)).id);

  const editDescription = (text) => owner.api.sendRequest('PATCH', `/jobs/${repost.id}`, { description: text });
  expect((await editDescription(`Weekends are off. ${SCAM_TEXT}`)).status).toBe(200);
  const { body } = await editDescription(`${SCAM_TEXT} Text me the gift card codes.`);
  expect(body.error.details.phrases).toMatchObject([{ ruleId: 'gift_cards' }]);
});

test('a refused edit leaves the live ad unchanged, until support approves it', async () => {
  const owner = await createTestCompany(environment);
  const { id, description, version } = await publishTestJob(owner);
  const changes = { description: `${description}\r\n${SCAM_TEXT} ` };
  await expect(owner.api.patch(`/jobs/${id}`, changes)).rejects.toThrow(/422.*ad_needs_review/);
  expect(await owner.api.get(`/jobs/${id}`)).toMatchObject({ description, version });

  await applyOperatorCommand(environment, 'approve-ad', (await requestReview(owner, id, changes)).reviewId);
  expect((await owner.api.patch(`/jobs/${id}`, changes)).description).toContain(SCAM_TEXT);
});
