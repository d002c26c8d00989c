import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';

import { TEST_CARD_NUMBERS } from '../../fake-payment-gateway';
import {
  advanceClockAndWait,
  createCard,
  createPayableDraft,
  expectChargedOnce,
  expectNotCharged,
  listMails,
  listPushTypes,
  sendCheckout,
  startBillingEnvironment,
  startChallengedCheckout,
} from '../../support/billing-environment';
import { createTestCompany } from '../../support/factories';
import { createTestMember } from '../../support/team-factories';

let environment;
let gateway;

beforeAll(async () => {
  environment = await startBillingEnvironment();
  gateway = environment.paymentGateway;
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => environment.stop());

function findChallenge(id) {
  return gateway.listChallenges().find(({ idempotencyKey }) => idempotencyKey === id);
}

describe('a challenged payment', () => {
  test('stays pending until the processor reports the approval', async () => {
    const { owner, job, posting } = await startChallengedCheckout(environment);
    const member = await createTestMember(environment, owner);
    const { challengeUrl, returnUrl } = findChallenge(posting.id);
    expect(posting).toMatchObject({ status: 'pending', pendingReason: 'challenge', challengeUrl });
    expect(returnUrl).toBe('hirebell://bank-return');
    expect((await member.api.get(`/jobs/${job.id}/payment`)).challengeUrl).toBeNull();

    expect((await owner.api.post(`/jobs/${job.id}/payment/refresh?status=succeeded`)).status).toBe('pending');
    await expectNotCharged(environment, owner, job, 'pending_payment');
    gateway.answerChallenge(posting.id, true);

    expect((await owner.api.post(`/jobs/${job.id}/payment/refresh`)).status).toBe('succeeded');
    await expectChargedOnce(environment, owner, job);
  });

  test.each([0.1, 30])('that is approved while the app is closed goes live %d hours later', async (delayHours) => {
    const { owner, job, posting } = await startChallengedCheckout(environment);
    gateway.answerChallenge(posting.id, true);

    await advanceClockAndWait(environment, delayHours);

    await expectChargedOnce(environment, owner, job);
    expect(listPushTypes(environment, owner)).toEqual(['payment_succeeded']);
  });

  test('is cancelled after 30 minutes, and the owner is told', async () => {
    const { owner, job, posting } = await startChallengedCheckout(environment);
    await advanceClockAndWait(environment, 0.49);
    await expectNotCharged(environment, owner, job, 'pending_payment');

    await advanceClockAndWait(environment, 0.02);
    gateway.answerChallenge(posting.id, true);

    await expectNotCharged(environment, owner, job);
    expect((await owner.api.get(`/jobs/${job.id}`)).paymentFailed).toBe(true);
    expect(listMails(environment, owner.email, /didn’t go through/)).toHaveLength(1);
  });

  test('that the owner cancels stays pending until the processor confirms, and leaves no failure', async () => {
    const { owner, job } = await startChallengedCheckout(environment);
    vi.spyOn(gateway, 'cancelChallenge').mockRejectedValueOnce(new Error('HTTP 503'));

    const posting = await owner.api.post(`/jobs/${job.id}/payment/cancel`);

    expect(posting).toMatchObject({ status: 'pending', pendingReason: 'cancellation', challengeUrl: null });
    await advanceClockAndWait(environment, 0.01);
    await expectNotCharged(environment, owner, job);
    expect((await owner.api.get(`/jobs/${job.id}`)).paymentFailed).toBe(false);
    expect((await owner.api.get(`/jobs/${job.id}/quote`)).failureReason).toBeNull();
    expect(listPushTypes(environment, owner)).toEqual([]);
  });

  test('goes live when the approval arrives just before the cancellation', async () => {
    const { owner, job } = await startChallengedCheckout(environment);
    vi.spyOn(gateway, 'cancelChallenge').mockImplementationOnce(async (key) => gateway.answerChallenge(key, true));

    expect((await owner.api.post(`/jobs/${job.id}/payment/cancel`)).status).toBe('succeeded');
    await expectChargedOnce(environment, owner, job);
  });

  test('that the reconciler discovers is pushed to the owner once', async () => {
    vi.spyOn(gateway, 'charge').mockRejectedValueOnce(new Error('Charge request timed out'));
    const { owner, job } = await startChallengedCheckout(environment);
    expect((await owner.api.sendRequest('POST', `/jobs/${job.id}/payment/cancel`)).status).toBe(409);

    for (const durationHours of [0.01, 0.01]) await advanceClockAndWait(environment, durationHours);

    expect((await owner.api.get(`/jobs/${job.id}/payment`)).pendingReason).toBe('challenge');
    expect(listPushTypes(environment, owner)).toEqual(['payment_pending']);
  });

  test('is cancelled and declined at once without challengeReturn', async () => {
    const { owner, job } = await createPayableDraft(environment, createCard(TEST_CARD_NUMBERS.chargeChallenge));

    const { status, body } = await sendCheckout(owner, job);

    expect([status, body.error.details.reason]).toEqual([402, 'authentication_required']);
    expect(findChallenge((await owner.api.get(`/jobs/${job.id}/payment`)).id)).toBeUndefined();
    await expectNotCharged(environment, owner, job);
  });
});

describe('a challenged card', () => {
  const CHALLENGED_CARD = createCard(TEST_CARD_NUMBERS.setupChallenge);

  async function startCardSetup() {
    const owner = await createTestCompany(environment);
    const { status, body } = await owner.api.sendRequest('PUT', '/billing/card', {
      ...CHALLENGED_CARD,
      challengeReturn: 'web',
    });
    expect([status, body.challengeUrl]).toEqual([202, findChallenge(body.id).challengeUrl]);
    return { owner, setupId: body.id, path: `/billing/card-setups/${body.id}` };
  }

  async function expectOnlyCard(owner, last4) {
    for (const durationHours of [0.1, 0.1]) await advanceClockAndWait(environment, durationHours);
    expect((await owner.api.get('/billing')).card.last4).toBe(last4);
    expect(gateway.listCards(owner.company.id)).toHaveLength(1);
  }

  test('replaces the old card only after the approval', async () => {
    const { owner, setupId, path } = await startCardSetup();
    expect((await owner.api.post(`${path}/refresh`)).status).toBe('pending');
    await expectOnlyCard(owner, '4242');

    gateway.answerChallenge(setupId, true);

    expect((await owner.api.post(`${path}/refresh`)).status).toBe('saved');
    await expectOnlyCard(owner, '3155');
  });

  test('is cancelled after 30 minutes, and its record is deleted after a day', async () => {
    const { owner, setupId, path } = await startCardSetup();

    await advanceClockAndWait(environment, 0.5);

    expect(await owner.api.get(path)).toMatchObject({ status: 'failed', failureReason: 'authentication_required' });
    expect(findChallenge(setupId)).toBeUndefined();
    await advanceClockAndWait(environment, 24);
    expect((await owner.api.sendRequest('GET', path)).status).toBe(404);
  });

  test.each([
    ['cancelled it', '4242', ({ owner, path }) => owner.api.post(`${path}/cancel`)],
    ['saved another card', '4444', ({ owner }) => owner.api.put('/billing/card', createCard('5555555555554444'))],
  ])('is deleted despite its approval when the owner has %s', async (_name, expectedLast4, abandonSetup) => {
    const setup = await startCardSetup();
    gateway.answerChallenge(setup.setupId, true);

    await abandonSetup(setup);

    await expectOnlyCard(setup.owner, expectedLast4);
  });

  test('is declined at once without challengeReturn', async () => {
    const owner = await createTestCompany(environment);

    const { status, body } = await owner.api.sendRequest('PUT', '/billing/card', CHALLENGED_CARD);

    expect([status, body.error.details.reason]).toEqual([402, 'authentication_required']);
    await expectOnlyCard(owner, '4242');
  });
});
