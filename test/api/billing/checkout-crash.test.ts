import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { TASK_LEASE_MS } from '@hirebell/server/platform/tasks/queues';
import { millisecondsInHour } from 'date-fns/constants';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';

import { TEST_CARD_NUMBERS } from '../../fake-payment-gateway';
import { startFakePaymentServer } from '../../fake-payment-server';
import {
  createCard,
  createPayableDraft,
  expectChargedOnce,
  expectNotCharged,
  listReceipts,
  PREMIUM_BOARD,
  REJECTING_BOARD,
  sendCheckout,
  startBillingEnvironment,
  startChallengedCheckout,
} from '../../support/billing-environment';
import { createTestCompany, createTestDraft, publishTestJob } from '../../support/factories';
import { waitForMail, waitUntil } from '../../support/wait';

const API_KEY = randomUUID();

let environment;
let paymentServer;
let backendProcess;
let backendExit;

async function startBackendProcess() {
  const { databaseUrl, ports, backendUrl, stateDirectory, smtpSink, boardCatalog } = environment;
  const options = {
    databaseUrl,
    ports,
    backendUrl,
    stateDirectory,
    smtpUrl: smtpSink.url,
    catalogEntries: [...boardCatalog],
    gatewayOptions: { url: paymentServer.url, apiKey: API_KEY },
  };
  backendProcess = fork(new URL('../../support/crashing-backend.ts', import.meta.url), [JSON.stringify(options)], {
    execArgv: ['--import', 'tsx'],
  });
  backendExit = once(backendProcess, 'exit');
  await once(backendProcess, 'message');
}

async function setCrashStep(step, clockAdvanceMs = 0) {
  environment.clock.advanceTime(clockAdvanceMs);
  backendProcess.send({ step, clockAdvanceMs });
  await once(backendProcess, 'message');
}

/** Starts a new process once the killed one's task leases have ended. It reads the clock's stored offset. */
async function restartAfterCrash() {
  expect(await backendExit).toEqual([null, 'SIGKILL']);
  environment.clock.advanceTime(TASK_LEASE_MS);
  await startBackendProcess();
}

async function crashDuringRequest(response) {
  await expect(response).rejects.toThrow('fetch failed');
  await restartAfterCrash();
}

function crashDuringCheckout(owner, job, fields) {
  return crashDuringRequest(sendCheckout(owner, job, fields));
}

async function expectRecoveredCheckout(owner, job, postingId) {
  await waitForMail(environment, owner.email, /receipt/);
  await waitUntil(() => environment.boards.listAds(PREMIUM_BOARD.id).some((ad) => ad.jobId === job.id));

  expect((await sendCheckout(owner, job, { postingId })).body).toMatchObject({ id: postingId, status: 'succeeded' });
  expect((await sendCheckout(owner, job)).status).toBe(409);
  await expectChargedOnce(environment, owner, job);
}

beforeAll(async () => {
  environment = await startBillingEnvironment();
  environment.clock.resumeTime();
  // Only the child process may serve requests and run tasks.
  await environment.server.stop();
  paymentServer = await startFakePaymentServer(environment.paymentGateway, { apiKey: API_KEY });
  await startBackendProcess();
});
afterEach(() => vi.restoreAllMocks());
afterAll(async () => {
  backendProcess.kill('SIGKILL');
  await backendExit;
  await Promise.all([paymentServer.stop(), environment.stop()]);
});

test('SIGKILL inside the first transaction leaves a draft, which the same request then publishes', async () => {
  const { owner, job } = await createPayableDraft(environment);
  const postingId = randomUUID();
  await setCrashStep('before the insert into posting_lines');

  await crashDuringCheckout(owner, job, { postingId });

  await expectNotCharged(environment, owner, job);
  await sendCheckout(owner, job, { postingId });
  await expectRecoveredCheckout(owner, job, postingId);
});

test.each(['before charge', 'after charge', 'before the insert into receipts', 'after the settlement commits'])(
  'SIGKILL %s ends in one charge, receipt and set of distributions after a restart',
  async (step) => {
    const { owner, job } = await createPayableDraft(environment);
    const postingId = randomUUID();
    await setCrashStep(step);

    await crashDuringCheckout(owner, job, { postingId });

    await expectRecoveredCheckout(owner, job, postingId);
  },
);

test('SIGKILL while the processor handles the charge ends in one charge after a restart', async () => {
  const { owner, job } = await createPayableDraft(environment);
  const postingId = randomUUID();
  vi.spyOn(environment.paymentGateway, 'charge').mockImplementationOnce(async (...chargeArguments) => {
    backendProcess.kill('SIGKILL');
    await backendExit;
    return environment.paymentGateway.charge(...chargeArguments);
  });

  await crashDuringCheckout(owner, job, { postingId });

  await expectRecoveredCheckout(owner, job, postingId);
});

test('SIGKILL after a decline ends in a draft and no charge after a restart', async () => {
  const { owner, job } = await createPayableDraft(environment, createCard(TEST_CARD_NUMBERS.declined));
  await setCrashStep('after charge');

  await crashDuringCheckout(owner, job);

  await waitForMail(environment, owner.email, /didn’t go through/);
  await expectNotCharged(environment, owner, job);
});

test('SIGKILL while a free post is published rolls back the trial and the distributions', async () => {
  const owner = await createTestCompany(environment);
  const job = await createTestDraft(owner);
  await setCrashStep('before the insert into receipts');

  await crashDuringCheckout(owner, job, { expectedTotal: 0 });

  await expectNotCharged(environment, owner, job);
});

test('SIGKILL after refundCharge ends in one refund after a restart', async () => {
  const owner = await createTestCompany(environment);
  const job = await publishTestJob(owner, { premiumBoardIds: [PREMIUM_BOARD.id, REJECTING_BOARD.id] });
  await waitUntil(async () =>
    (await owner.api.get(`/jobs/${job.id}`)).distributions.every(({ status }) => status !== 'pending'),
  );
  const refundSpy = vi.spyOn(environment.paymentGateway, 'refundCharge');

  await setCrashStep('after refundCharge', 72 * millisecondsInHour);
  await restartAfterCrash();

  await waitForMail(environment, owner.email, /refund/);
  expect(refundSpy).toHaveBeenCalledTimes(2);
  expect(environment.paymentGateway.listCharges(owner.company.id)).toMatchObject([{ refundedAmount: 2500 }]);
  expect(await listReceipts(owner)).toMatchObject([{ total: 4000, refundedAmount: 2500 }]);
});

test('SIGKILL before a challenge is stored, and again after its approval is read, ends in one charge', async () => {
  const { owner, job } = await createPayableDraft(environment, createCard(TEST_CARD_NUMBERS.chargeChallenge));
  const postingId = randomUUID();
  await setCrashStep('after charge');
  await crashDuringCheckout(owner, job, { postingId, challengeReturn: 'app' });
  await waitUntil(async () => (await owner.api.get(`/jobs/${job.id}/payment`)).challengeUrl);

  await setCrashStep('after getCharge');
  environment.paymentGateway.answerChallenge(postingId, true);
  await crashDuringRequest(owner.api.post(`/jobs/${job.id}/payment/refresh`));

  await expectRecoveredCheckout(owner, job, postingId);
});

test('SIGKILL before cancelChallenge ends in one charge if the bank approves meanwhile', async () => {
  const { owner, job, posting } = await startChallengedCheckout(environment);
  await setCrashStep('before cancelChallenge');

  const cancellation = owner.api.post(`/jobs/${job.id}/payment/cancel`);
  await crashDuringRequest(cancellation.finally(() => environment.paymentGateway.answerChallenge(posting.id, true)));

  await expectRecoveredCheckout(owner, job, posting.id);
});

test('SIGKILL after cancelChallenge ends in a draft and no charge', async () => {
  const { owner, job } = await startChallengedCheckout(environment);
  await setCrashStep('after cancelChallenge');

  await crashDuringRequest(owner.api.post(`/jobs/${job.id}/payment/cancel`));

  await waitUntil(async () => (await owner.api.get(`/jobs/${job.id}`)).status === 'draft');
  await expectNotCharged(environment, owner, job);
});

test.each(['after saveCard', 'before deleteCard'])(
  'SIGKILL %s leaves only the new card, which is charged once',
  async (step) => {
    const { owner, job } = await createPayableDraft(environment);
    await setCrashStep(step);

    await owner.api.put('/billing/card', createCard('5555555555554444')).catch(() => undefined);
    await restartAfterCrash();

    await waitUntil(() => environment.paymentGateway.listCards(owner.company.id).length === 1);
    await sendCheckout(owner, job);
    await expectChargedOnce(environment, owner, job);
    expect(await listReceipts(owner)).toMatchObject([{ card: { last4: '4444' } }]);
  },
);

test('SIGKILL while a chargeback is recorded ends in one chargeback', async () => {
  const { owner, job } = await createPayableDraft(environment);
  const { body: posting } = await sendCheckout(owner, job);
  environment.paymentGateway.setChargebackAmount(posting.paymentRef, 1500);

  await setCrashStep('before the insert into job_events', millisecondsInHour);
  await restartAfterCrash();

  await waitForMail(environment, owner.email, /Chargeback/);
  expect(await listReceipts(owner)).toMatchObject([{ refunds: [{ type: 'chargeback', amount: 1500 }] }]);
});

test.each([
  'before the insert into jobs',
  'before the insert into postings',
  'after charge',
  'before the insert into receipts',
])('SIGKILL %s of a scheduled repost ends in one charge and one new round', async (step) => {
  const owner = await createTestCompany(environment);
  const job = await publishTestJob(owner);
  const scheduleUrl = `/jobs/${job.id}/scheduled-repost`;
  await owner.api.put(scheduleUrl, { expectedTotal: 4900 });

  await setCrashStep(step, 720 * millisecondsInHour);
  await restartAfterCrash();
  await waitUntil(
    async () => (await listReceipts(owner)).length > 1 && !(await owner.api.get(scheduleUrl)).scheduledRepost,
  );

  expect(environment.paymentGateway.listCharges(owner.company.id)).toMatchObject([{ amount: 4900 }]);
  expect(await owner.api.get('/jobs/counts')).toEqual({ active: 1, drafts: 0, closed: 1 });
  expect((await owner.api.get(scheduleUrl)).skipReason).toBeNull();
});
