import { afterAll, beforeAll, expect, test } from 'vitest';

import { TEST_CARD_NUMBERS } from '../../fake-payment-gateway';
import { createTestApplicant } from '../../support/applicant-factories';
import {
  advanceClockAndWait,
  createCard,
  createPayableDraft,
  sendCheckout,
  startBillingEnvironment,
} from '../../support/billing-environment';
import { createTestCompany, publishTestJob, VALID_CARD } from '../../support/factories';
import { createTestMember } from '../../support/team-factories';

let environment;

beforeAll(async () => {
  environment = await startBillingEnvironment();
});
afterAll(() => environment.stop());

async function listActionItems(member) {
  return (await member.api.get('/action-items')).items;
}

test('a failed payment is listed for the owner until the job is paid for', async () => {
  const { owner, job } = await createPayableDraft(environment, createCard(TEST_CARD_NUMBERS.declined));
  expect(await listActionItems(owner)).toEqual([]);
  await sendCheckout(owner, job);
  expect(await listActionItems(owner)).toEqual([{ type: 'payment_failed', jobId: job.id, jobTitle: job.title }]);
  expect(await listActionItems(await createTestMember(environment, owner))).toEqual([]);

  await owner.api.put('/billing/card', VALID_CARD);
  await sendCheckout(owner, job);
  expect(await listActionItems(owner)).toEqual([]);
});

test('a job is listed in its last 5 days until its openings are filled', async () => {
  const owner = await createTestCompany(environment);
  const job = await publishTestJob(owner, { openingCount: 2 });
  const applicants = await Promise.all(Array.from({ length: 5 }, () => createTestApplicant(environment, job)));
  await advanceClockAndWait(environment, 599);
  expect(await listActionItems(owner)).toEqual([]);

  await advanceClockAndWait(environment, 1);
  await owner.api.patch(`/applicants/${applicants[0].id}`, { stage: 'hired' });
  expect(await listActionItems(owner)).toMatchObject([
    { type: 'job_expiring', jobId: job.id, expiresAt: job.expiresAt },
  ]);
  await owner.api.patch(`/applicants/${applicants[1].id}`, { stage: 'hired' });
  expect(await listActionItems(owner)).toEqual([]);
});
