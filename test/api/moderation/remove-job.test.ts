import { afterAll, expect, test, vi } from 'vitest';

import { TEST_CARD_NUMBERS } from '../../fake-payment-gateway';
import { createTestApplicant } from '../../support/applicant-factories';
import { createCard, sendCheckout } from '../../support/billing-environment';
import { findAd, restrictCatalog, STANDARD_BOARD_IDS } from '../../support/board-support';
import { createTestCompany, publishDraft, publishTestJob, VALID_JOB_FIELDS } from '../../support/factories';
import { createStartTimes, inviteTestApplicants } from '../../support/interview-factories';
import { createBulkRequest, listThread, postTestMessage, waitForMessageStatus } from '../../support/message-factories';
import { applyOperatorCommand, runOperator } from '../../support/operator';
import { startTestEnvironment } from '../../support/test-environment';
import { waitForIdleTasks, waitForMail, waitUntil } from '../../support/wait';

const environment = await startTestEnvironment();
afterAll(() => environment.stop());

const REASON = 'It uses another company’s name.';

test('a removal is previewed, reaches the listing and all 120 boards, tells the owner why and is recorded', async () => {
  const owner = await createTestCompany(environment);
  const job = await publishTestJob(owner);
  const countBoardAds = () =>
    [...environment.boards.catalog.keys()].filter((id) => findAd(environment, id, job.id)).length;
  await waitUntil(() => countBoardAds() >= 120 && countBoardAds() === job.distributions.length);

  expect(await runOperator(environment, 'remove-job', job.id, '--reason', REASON)).toMatchObject([
    { preview: { removedJobs: [{ jobId: job.id, previousStatus: 'live' }], notifiedEmail: owner.email } },
  ]);
  expect(await environment.api.get('/careers')).toContain(job.id);
  expect(await runOperator(environment, 'list-actions')).toEqual([]);

  await applyOperatorCommand(environment, 'remove-job', job.id, '--reason', REASON, '--by', 'Dana');
  await waitUntil(() => countBoardAds() === 0);
  for (const path of ['/careers', '/careers?q=barista', '/sitemap.xml'])
    expect(await environment.api.get(path)).not.toContain(job.id);
  expect((await fetch(job.shortUrl)).status).toBe(404);
  expect(await owner.api.get(`/jobs/${job.id}`)).toMatchObject({ status: 'closed', removalReason: REASON });
  expect((await waitForMail(environment, owner.email, /We removed/)).text).toContain(REASON);
  expect(await runOperator(environment, 'list-actions')).toMatchObject([
    { command: 'remove-job', target: job.id, operatorName: 'Dana', reason: REASON },
  ]);
});

test('a removed job returns through no repost, replacement, scheduled repost, copy or edit', async () => {
  await restrictCatalog(environment, STANDARD_BOARD_IDS);
  const owner = await createTestCompany(environment);
  const { api } = owner;
  const firstRound = await publishTestJob(owner);
  await api.post(`/jobs/${firstRound.id}/close`);
  const job = await publishDraft(owner, (await api.post(`/jobs/${firstRound.id}/repost`)).id);
  const otherJob = await publishTestJob(owner, {
    description: `${VALID_JOB_FIELDS.description}\nWash dishes on weekends.`,
  });
  const replacement = await api.post(`/jobs/${job.id}/replace`);
  await api.patch(`/jobs/${replacement.id}`, { description: `${VALID_JOB_FIELDS.description}\nReworded.` });
  const { quote } = await api.get(`/jobs/${job.id}/scheduled-repost`);
  await api.put(`/jobs/${job.id}/scheduled-repost`, { expectedTotal: quote.total });

  await applyOperatorCommand(environment, 'remove-job', job.id);
  const description = `${VALID_JOB_FIELDS.description.toUpperCase()}!`;
  const attempts = [
    () => api.post(`/jobs/${job.id}/repost`),
    () => api.post(`/jobs/${firstRound.id}/repost`),
    () => api.patch(`/jobs/${job.id}`, { description: `${VALID_JOB_FIELDS.description}\nReworded.` }),
    () => publishDraft(owner, replacement.id),
    () => publishTestJob(owner, { description, location: 'Boulder, CO' }),
    () => api.patch(`/jobs/${otherJob.id}`, { description }),
  ];
  for (const sendAttempt of attempts) await expect(sendAttempt()).rejects.toThrow(/job_removed/);
  await expect(api.post(`/jobs/${job.id}/replace`)).rejects.toThrow(/job_not_live/);

  await environment.advanceClock(31 * 24);
  await waitForIdleTasks(environment);
  expect((await api.get('/jobs/counts')).active).toBe(0);
});

test('removing an ended round also removes the live round that its link leads to', async () => {
  const owner = await createTestCompany(environment);
  const job = await publishTestJob(owner);
  await owner.api.post(`/jobs/${job.id}/close`);
  const repost = await publishDraft(owner, (await owner.api.post(`/jobs/${job.id}/repost`)).id);
  await applyOperatorCommand(environment, 'remove-job', job.id);
  expect((await fetch(repost.publicUrl)).status).toBe(404);
});

test('a replacement that awaits payment is removed with its source, and is closed and refunded when the payment settles', async () => {
  const owner = await createTestCompany(environment, { card: createCard(TEST_CARD_NUMBERS.chargeChallenge) });
  const job = await publishTestJob(owner);
  await environment.advanceClock(20 * 24);
  const replacement = await owner.api.post(`/jobs/${job.id}/replace`);
  const { total } = await owner.api.get(`/jobs/${replacement.id}/quote`);
  const { body: posting } = await sendCheckout(owner, replacement, { expectedTotal: total, challengeReturn: 'app' });
  expect(posting.status).toBe('pending');

  await applyOperatorCommand(environment, 'remove-job', job.id, '--reason', REASON);
  environment.paymentGateway.answerChallenge(posting.id, true);
  await owner.api.post(`/jobs/${replacement.id}/payment/refresh`);

  const settledJob = await owner.api.get(`/jobs/${replacement.id}`);
  expect(settledJob).toMatchObject({ status: 'closed', removalReason: REASON });
  expect((await fetch(settledJob.publicUrl)).status).toBe(404);
  await waitForIdleTasks(environment);
  expect(environment.paymentGateway.listCharges(owner.company.id)).toMatchObject([{ refundedAmount: total }]);
});

test('the applicants of a removed job get no message or invitation, and are not offered for a new round', async () => {
  const owner = await createTestCompany(environment);
  const job = await publishTestJob(owner);
  const applicant = await createTestApplicant(environment, job);
  await owner.api.put(`/applicants/${applicant.id}/shortlist`);
  vi.spyOn(environment.server.context.mailTransport, 'sendMail').mockRejectedValue(new Error('Relay outage'));
  const heldMessage = await postTestMessage(owner, applicant, 'Hello');
  await waitForIdleTasks(environment);
  vi.restoreAllMocks();
  await applyOperatorCommand(environment, 'remove-job', job.id, '--reason', REASON);
  await environment.advanceClock(1);
  await waitForMessageStatus(owner, heldMessage, 'failed');

  for (const sendRequest of [
    () => owner.api.post(`/messages/${heldMessage.id}/retry`),
    () => postTestMessage(owner, applicant, 'Hello'),
    () => owner.api.post('/messages/bulk', createBulkRequest([applicant])),
    () => inviteTestApplicants(owner, [applicant], createStartTimes(environment)),
  ])
    await expect(sendRequest()).rejects.toThrow(/409.*job_removed/);
  expect(await listThread(owner, applicant)).toHaveLength(1);
  expect((await owner.api.get('/past-applicants?title=Barista')).items).toEqual([]);
});
