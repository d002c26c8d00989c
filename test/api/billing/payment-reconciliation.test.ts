import { EventEmitter, once } from 'node:events';

import { markPostingNotCharged } from '@hirebell/server/modules/billing/posting-rows';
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
  listReceipts,
  sendCheckout,
  startBillingEnvironment,
} from '../../support/billing-environment';

let environment;

beforeAll(async () => {
  environment = await startBillingEnvironment();
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => environment.stop());

/** Makes the next charge time out before it reaches the processor. */
function dropNextCharge() {
  return vi.spyOn(environment.paymentGateway, 'charge').mockRejectedValueOnce(new Error('Charge request timed out'));
}

describe('a timeout', () => {
  test('whose charge succeeded locks the job, then settles with one charge', async () => {
    const { owner, job } = await createPayableDraft(environment, createCard(TEST_CARD_NUMBERS.timeout));

    const { status, body: posting } = await sendCheckout(owner, job);

    expect([status, posting.status]).toEqual([202, 'pending']);
    expect((await owner.api.get('/jobs?tab=active')).items).toMatchObject([{ id: job.id, status: 'pending_payment' }]);
    expect((await sendCheckout(owner, job, { postingId: posting.id })).status).toBe(202);
    expect((await sendCheckout(owner, job)).body.error.code).toBe('payment_pending');
    expect((await owner.api.sendRequest('PUT', `/jobs/${job.id}`, { premiumBoardIds: [] })).status).toBe(409);
    expect((await owner.api.sendRequest('DELETE', `/jobs/${job.id}`)).status).toBe(409);

    await advanceClockAndWait(environment, 0.1);

    await expectChargedOnce(environment, owner, job);
    expect((await owner.api.get(`/jobs/${job.id}`)).postedAt).toBe(environment.clock.now().toISOString());
    expect(listPushTypes(environment, owner)).toEqual(['payment_succeeded']);
    expect(listMails(environment, owner.email, /receipt/)).toHaveLength(1);
  });

  test('whose charge never arrived is charged by the replay, and the late original changes nothing', async () => {
    const { owner, job } = await createPayableDraft(environment);
    const chargeSpy = dropNextCharge();

    expect((await sendCheckout(owner, job)).status).toBe(202);
    await expectNotCharged(environment, owner, job, 'pending_payment');
    await advanceClockAndWait(environment, 0.1);
    await environment.paymentGateway.charge(...chargeSpy.mock.calls[0]);

    await expectChargedOnce(environment, owner, job);
  });

  test('whose replay is declined returns the job to a draft and tells the owner why', async () => {
    const { owner, job } = await createPayableDraft(environment, createCard(TEST_CARD_NUMBERS.declined));
    dropNextCharge();
    await sendCheckout(owner, job);

    await advanceClockAndWait(environment, 0.1);

    await expectNotCharged(environment, owner, job);
    expect(listPushTypes(environment, owner)).toEqual(['payment_failed']);
    expect(listMails(environment, owner.email, /didn’t go through/)).toMatchObject([
      { text: expect.stringContaining('enough funds') },
    ]);
  });

  test('stays pending throughout a processor outage', async () => {
    const { owner, job } = await createPayableDraft(environment);
    const chargeSpy = vi.spyOn(environment.paymentGateway, 'charge').mockRejectedValue(new Error('HTTP 503'));
    await sendCheckout(owner, job);
    for (let index = 0; index < 4; index += 1) await advanceClockAndWait(environment, 1);
    expect(chargeSpy).toHaveBeenCalledTimes(5);
    await expectNotCharged(environment, owner, job, 'pending_payment');

    chargeSpy.mockRestore();
    await advanceClockAndWait(environment, 1);

    await expectChargedOnce(environment, owner, job);
  });
});

test('a decline that answers the request itself is also emailed, pushed and marked on the draft, once', async () => {
  const { owner, job } = await createPayableDraft(environment, createCard(TEST_CARD_NUMBERS.declined));

  expect((await sendCheckout(owner, job)).status).toBe(402);
  await advanceClockAndWait(environment, 0.1);

  expect(listPushTypes(environment, owner)).toEqual(['payment_failed']);
  expect(listMails(environment, owner.email, /didn’t go through/)).toHaveLength(1);
  expect((await owner.api.get('/jobs?tab=drafts')).items).toMatchObject([{ id: job.id, paymentFailed: true }]);
});

test('the reconciler and a slow charge settle a Posting once between them', async () => {
  const { owner, job } = await createPayableDraft(environment);
  const { paymentGateway } = environment;
  const chargeEvents = new EventEmitter();
  vi.spyOn(paymentGateway, 'charge').mockImplementationOnce(async (...chargeArguments) => {
    chargeEvents.emit('started');
    await once(chargeEvents, 'resumed');
    return paymentGateway.charge(...chargeArguments);
  });
  const checkout = sendCheckout(owner, job);
  await once(chargeEvents, 'started');

  await advanceClockAndWait(environment, 0.1);
  const settledJob = await owner.api.get(`/jobs/${job.id}`);
  await advanceClockAndWait(environment, 0.1);
  chargeEvents.emit('resumed');

  expect((await checkout).body.status).toBe('succeeded');
  await advanceClockAndWait(environment, 0.1);
  await expectChargedOnce(environment, owner, job);
  expect(await owner.api.get(`/jobs/${job.id}`)).toEqual(settledJob);
  expect(listMails(environment, owner.email, /receipt/)).toHaveLength(1);
});

test('a card replaced during a pending payment does not change the replay or the receipt', async () => {
  const { owner, job } = await createPayableDraft(environment, createCard(TEST_CARD_NUMBERS.timeout));
  await sendCheckout(owner, job);

  await owner.api.put('/billing/card', createCard('5555555555554444'));
  await advanceClockAndWait(environment, 0.1);

  await expectChargedOnce(environment, owner, job);
  expect(await listReceipts(owner)).toMatchObject([{ card: { brand: 'Visa', last4: '0119' } }]);
});

describe('a Posting whose idempotency key has expired', () => {
  function listEscalations(postingId) {
    return listMails(environment, environment.server.context.settings.supportEmail, new RegExp(postingId));
  }

  test('is settled from listReceipts, also when that list lags at first', async () => {
    const { owner, job } = await createPayableDraft(environment, createCard(TEST_CARD_NUMBERS.timeout));
    await sendCheckout(owner, job);
    const chargeSpy = vi.spyOn(environment.paymentGateway, 'charge');
    const listSpy = vi.spyOn(environment.paymentGateway, 'listReceipts').mockResolvedValue([]);

    await advanceClockAndWait(environment, 25);
    expect((await owner.api.get(`/jobs/${job.id}`)).status).toBe('pending_payment');
    listSpy.mockRestore();
    await advanceClockAndWait(environment, 1);

    expect(chargeSpy).not.toHaveBeenCalled();
    await expectChargedOnce(environment, owner, job);
  });

  test('without a charge is reported to support once, and fails only after an operator confirms that', async () => {
    const { owner, job } = await createPayableDraft(environment);
    const chargeSpy = dropNextCharge();
    const { body: posting } = await sendCheckout(owner, job);
    expect(await markPostingNotCharged(environment.server.context, posting.id)).toBe(false);

    await advanceClockAndWait(environment, 25);
    await advanceClockAndWait(environment, 25);

    expect(listEscalations(posting.id)).toHaveLength(1);
    expect(listMails(environment, owner.email, /support team is checking/)).toHaveLength(1);
    expect((await owner.api.get(`/jobs/${job.id}/payment`)).pendingReason).toBe('support');
    await expectNotCharged(environment, owner, job, 'pending_payment');

    expect(await markPostingNotCharged(environment.server.context, posting.id)).toBe(true);
    await advanceClockAndWait(environment, 1);

    expect(chargeSpy).toHaveBeenCalledOnce();
    await expectNotCharged(environment, owner, job);
    expect(listPushTypes(environment, owner)).toEqual(['payment_pending', 'payment_failed']);
  });
});
