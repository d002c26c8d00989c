import { randomUUID } from 'node:crypto';

import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';

import { ApiClient } from '../../../dev/api-client';
import { TEST_CARD_NUMBERS } from '../../fake-payment-gateway';
import {
  advanceClockAndWait,
  createCard,
  createPayableDraft,
  expectChargedOnce,
  expectNotCharged,
  listMails,
  listReceipts,
  PREMIUM_BOARD,
  REJECTING_BOARD,
  sendCheckout,
  startBillingEnvironment,
} from '../../support/billing-environment';
import { createTestCompany, createTestDraft, publishTestJob, VALID_CARD } from '../../support/factories';
import { createTestMember } from '../../support/team-factories';
import { startAdditionalBackend } from '../../support/test-environment';

let environment;
let secondBackend;

beforeAll(async () => {
  environment = await startBillingEnvironment();
  secondBackend = await startAdditionalBackend(environment, {
    dependencies: { boardCatalog: environment.boardCatalog },
  });
});
afterEach(() => {
  vi.restoreAllMocks();
  environment.resetBoardCatalog();
});
afterAll(async () => {
  await secondBackend.stop();
  await environment.stop();
});

/** Alternates between the two server instances. */
function selectInstance(owner, index) {
  return index % 2 === 0 ? owner : { api: new ApiClient(secondBackend.url, owner.token) };
}

function expectError(response, status, code) {
  expect({ status: response.status, code: response.body.error?.code }).toEqual({ status, code });
}

describe('the quote', () => {
  test('itemizes the free standard post and each premium board', async () => {
    const owner = await createTestCompany(environment);
    const job = await createTestDraft(owner, { premiumBoardIds: [REJECTING_BOARD.id, PREMIUM_BOARD.id] });

    const { body, headers } = await owner.api.sendRequest('GET', `/jobs/${job.id}/quote`);

    expect(headers.get('cache-control')).toBe('no-store');
    expect(body).toMatchObject({
      baseAmount: 0,
      premiumAmount: 4000,
      total: 4000,
      currency: 'USD',
      trial: true,
      jobVersion: job.version,
      standardBoardCount: 2,
      card: { brand: 'Visa', last4: '4242' },
      lineItems: [
        { label: 'Standard post', amount: 0 },
        { label: REJECTING_BOARD.name, amount: 2500 },
        { label: PREMIUM_BOARD.name, amount: 1500 },
      ],
    });
  });

  test('omits a premium board that left the catalog, which is then neither charged nor posted to', async () => {
    const owner = await createTestCompany(environment);
    const job = await createTestDraft(owner, { premiumBoardIds: [REJECTING_BOARD.id, PREMIUM_BOARD.id] });
    environment.boardCatalog.delete(REJECTING_BOARD.id);

    expect(await owner.api.get(`/jobs/${job.id}/quote`)).toMatchObject({ total: 1500, unavailableBoardCount: 1 });
    await sendCheckout(owner, job);

    await expectChargedOnce(environment, owner, job);
    expect((await owner.api.get(`/jobs/${job.id}`)).premiumBoardIds).toEqual([PREMIUM_BOARD.id]);
  });
});

describe('confirmCheckout', () => {
  test('charges the total and makes the job live for 720 hours', async () => {
    const { owner, job } = await createPayableDraft(environment);

    const { status, body } = await sendCheckout(owner, job, { expectedVersion: job.version });

    expect(status).toBe(200);
    expect(body).toMatchObject({ jobId: job.id, status: 'succeeded', total: 1500, paymentRef: expect.any(String) });
    expect(body).not.toHaveProperty('paymentMethodRef');
    await expectChargedOnce(environment, owner, job);
    const { postedAt, expiresAt } = await owner.api.get(`/jobs/${job.id}`);
    expect(postedAt).toBe(environment.clock.now().toISOString());
    expect(Date.parse(expiresAt) - Date.parse(postedAt)).toBe(720 * millisecondsInHour);
  });

  test('does not call charge for a total of 0, and still issues a receipt', async () => {
    const chargeSpy = vi.spyOn(environment.paymentGateway, 'charge');
    const owner = await createTestCompany(environment);

    const job = await publishTestJob(owner);

    expect(job.status).toBe('live');
    expect(chargeSpy).not.toHaveBeenCalled();
    expect(await listReceipts(owner)).toMatchObject([{ jobId: job.id, total: 0, trial: true }]);
  });

  test('requires a saved card even for a total of 0', async () => {
    const owner = await createTestCompany(environment, { card: null });
    const job = await createTestDraft(owner);

    expectError(await sendCheckout(owner, job, { expectedTotal: 0 }), 409, 'card_required');
    await expectNotCharged(environment, owner, job);
  });

  test('names the fields of an incomplete draft', async () => {
    const owner = await createTestCompany(environment);
    const job = await createTestDraft(owner, { title: 'Cook', description: 'Too short' });

    const response = await sendCheckout(owner, job, { expectedTotal: 0 });

    expectError(response, 400, 'validation_failed');
    expect(Object.keys(response.body.error.fields).sort()).toEqual(['description', 'title']);
    await expectNotCharged(environment, owner, job);
  });

  test.each([1400, 1600])('returns 409 when a board price becomes %i after the quote', async (price) => {
    const { owner, job } = await createPayableDraft(environment);
    environment.boardCatalog.get(PREMIUM_BOARD.id).price = price;

    expectError(await sendCheckout(owner, job), 409, 'price_changed');
    await expectNotCharged(environment, owner, job);
  });

  test('returns 409 when the same total is quoted in another currency', async () => {
    const { owner, job } = await createPayableDraft(environment);

    expectError(await sendCheckout(owner, job, { expectedCurrency: 'JPY' }), 409, 'price_changed');
    await expectNotCharged(environment, owner, job);
  });

  test('returns 409 when the draft was edited after the quote', async () => {
    const { owner, job } = await createPayableDraft(environment);
    await owner.api.put(`/jobs/${job.id}`, { title: 'Evening Barista' });

    expectError(await sendCheckout(owner, job, { expectedVersion: job.version }), 409, 'version_conflict');
    await expectNotCharged(environment, owner, job);
  });

  test('returns 409 when the card was replaced after the quote', async () => {
    const { owner, job } = await createPayableDraft(environment);
    const { card: quotedCard } = await owner.api.get(`/jobs/${job.id}/quote`);
    const { card } = await owner.api.put('/billing/card', createCard('5555555555554444'));

    expectError(await sendCheckout(owner, job, { expectedCard: quotedCard }), 409, 'card_changed');
    await expectNotCharged(environment, owner, job);
    expect((await sendCheckout(owner, job, { expectedCard: card })).status).toBe(200);
  });

  test('refuses a postingId that was used for another job', async () => {
    const first = await createPayableDraft(environment);
    const second = await createPayableDraft(environment);
    const postingId = randomUUID();
    await sendCheckout(first.owner, first.job, { postingId });

    expectError(await sendCheckout(second.owner, second.job, { postingId }), 409, 'posting_id_reused');
    await expectNotCharged(environment, second.owner, second.job);
  });

  test('is refused to a member and to another company, and a member sees no card in the quote', async () => {
    const { owner, job } = await createPayableDraft(environment);
    const member = await createTestMember(environment, owner);
    const otherOwner = await createTestCompany(environment);

    expectError(await sendCheckout(member, job), 403, 'owner_required');
    expectError(await sendCheckout(otherOwner, job), 404, 'not_found');
    expectError(await otherOwner.api.sendRequest('GET', `/jobs/${job.id}/quote`), 404, 'not_found');
    expect(await member.api.get(`/jobs/${job.id}/quote`)).toMatchObject({ total: 1500, card: null });
    await expectNotCharged(environment, owner, job);
  });

  test('keeps the draft after a decline, and charges once on a retry with another card', async () => {
    const { owner, job } = await createPayableDraft(environment, createCard(TEST_CARD_NUMBERS.declined));
    const postingId = randomUUID();

    const response = await sendCheckout(owner, job, { postingId });

    expectError(response, 402, 'card_declined');
    expect(response.body.error.details).toEqual({ reason: 'insufficient_funds' });
    await expectNotCharged(environment, owner, job);
    expect(await owner.api.get(`/jobs/${job.id}`)).toEqual({ ...job, paymentFailed: true });
    expect((await owner.api.get(`/jobs/${job.id}/quote`)).failureReason).toBe('insufficient_funds');

    await owner.api.put('/billing/card', VALID_CARD);
    expect((await owner.api.get(`/jobs/${job.id}/quote`)).failureReason).toBeNull();
    expectError(await sendCheckout(owner, job, { postingId }), 402, 'card_declined');
    expect((await sendCheckout(owner, job)).status).toBe(200);
    await advanceClockAndWait(environment, 1);
    await expectChargedOnce(environment, owner, job);
  });

  test('limits the attempts on one job to 20 an hour', async () => {
    const { owner, job } = await createPayableDraft(environment, createCard(TEST_CARD_NUMBERS.declined));
    for (let index = 0; index < 20; index += 1) expect((await sendCheckout(owner, job)).status).toBe(402);

    expectError(await sendCheckout(owner, job), 429, 'rate_limited');
  });
});

describe('50 concurrent confirms across two instances', () => {
  async function sendConcurrentCheckouts(createPostingId) {
    const chargeSpy = vi.spyOn(environment.paymentGateway, 'charge');
    const { owner, job } = await createPayableDraft(environment);
    const responses = await Promise.all(
      Array.from({ length: 50 }, (_, index) =>
        sendCheckout(selectInstance(owner, index), job, { postingId: createPostingId() }),
      ),
    );
    await advanceClockAndWait(environment, 1);

    await expectChargedOnce(environment, owner, job);
    expect(chargeSpy).toHaveBeenCalledOnce();
    expect(listMails(environment, owner.email, /receipt/)).toHaveLength(1);
    return responses.map(({ status }) => status).sort();
  }

  test('with one postingId charge once and all return that Posting', async () => {
    const postingId = randomUUID();
    const statuses = await sendConcurrentCheckouts(() => postingId);

    expect(statuses[0]).toBe(200);
    expect(statuses.filter((status) => status !== 200 && status !== 202)).toEqual([]);
  });

  test('with different postingIds charge once and refuse the other 49', async () => {
    expect(await sendConcurrentCheckouts(randomUUID)).toEqual([200, ...Array(49).fill(409)]);
  });
});

describe('the trial', () => {
  test('starts once when two first jobs are confirmed at once and settle at different times', async () => {
    const { owner, job: delayedJob } = await createPayableDraft(environment, createCard(TEST_CARD_NUMBERS.timeout));
    const freeJob = await createTestDraft(owner);
    const expectedEnd = new Date(environment.clock.now().getTime() + 10 * millisecondsInDay).toISOString();

    await Promise.all([
      sendCheckout(owner, delayedJob),
      sendCheckout(selectInstance(owner, 1), freeJob, { expectedTotal: 0 }),
    ]);
    await advanceClockAndWait(environment, 2);

    expect(await listReceipts(owner)).toMatchObject([
      { baseAmount: 0, trial: true },
      { baseAmount: 0, trial: true },
    ]);
    expect((await owner.api.get('/billing')).trialEndsAt).toBe(expectedEnd);
  });

  test('applies 1 ms before trialEndsAt, and a quote from then is refused at trialEndsAt', async () => {
    const owner = await createTestCompany(environment);
    await publishTestJob(owner);
    const job = await createTestDraft(owner);
    environment.clock.freezeTime(new Date(Date.parse((await owner.api.get('/billing')).trialEndsAt) - 1));
    await publishTestJob(owner);
    expect(await owner.api.get(`/jobs/${job.id}/quote`)).toMatchObject({ trial: true, total: 0 });

    environment.clock.advanceTime(1);

    expectError(await sendCheckout(owner, job, { expectedTotal: 0 }), 409, 'price_changed');
    expect(environment.paymentGateway.listCharges(owner.company.id)).toEqual([]);
    expect(await owner.api.get('/pricing')).toMatchObject({ trial: false, basePrice: 4900 });
    expect((await sendCheckout(owner, job, { expectedTotal: 4900 })).body).toMatchObject({
      trial: false,
      baseAmount: 4900,
    });
    expect((await listReceipts(owner)).map(({ total }) => total)).toEqual([4900, 0, 0]);
    expect(environment.paymentGateway.listCharges(owner.company.id)).toMatchObject([{ amount: 4900 }]);
  });
});
