import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { request as sendHttpRequest } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { inspect } from 'node:util';

import { systemClock } from '@hirebell/server/adapters/clock';
import { createHttpPaymentGateway } from '@hirebell/server/adapters/http-payment-gateway';
import { createHyperswitchGateway } from '@hirebell/server/adapters/hyperswitch-gateway';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { FakePaymentGateway, TEST_CARD_NUMBERS } from '../../fake-payment-gateway';
import { startFakeHyperswitch } from '../../fake-payment-hyperswitch';
import { startFakePaymentServer } from '../../fake-payment-server';
import { VALID_CARD } from '../../support/factories';
import { createSaveCardOptions, startStubServer } from '../../support/payment-stubs';
import { reserveEnvironmentPorts } from '../../support/ports';
import { waitUntil } from '../../support/wait';

const UNCONFIRMED = { status: 'declined', reason: 'authentication_required' };

const apiKey = randomUUID();
const stateDirectory = await mkdtemp(join(tmpdir(), 'hirebell-test-'));
const fakeOptions = { stateDirectory, clock: systemClock, ports: await reserveEnvironmentPorts() };
const fakeGateway = new FakePaymentGateway(fakeOptions);
const ADAPTERS = [
  ['the HTTP adapter', createHttpPaymentGateway, await startFakePaymentServer(fakeGateway, { apiKey })],
  ['the Hyperswitch adapter', createHyperswitchGateway, await startFakeHyperswitch(fakeGateway, { apiKey })],
];

afterAll(() =>
  Promise.all([...ADAPTERS.map(([, , server]) => server.stop()), rm(stateDirectory, { recursive: true })]),
);

async function createChargeOptions(gateway, number = TEST_CARD_NUMBERS.approved) {
  const customerId = randomUUID();
  const { paymentMethodRef } = await gateway.saveCard(customerId, { ...VALID_CARD, number }, createSaveCardOptions());
  return { customerId, paymentMethodRef, idempotencyKey: randomUUID(), returnUrl: 'hirebell://bank-return' };
}

function createRefundOptions() {
  return { idempotencyKey: `${randomUUID()}:refund`, currency: 'USD' };
}

describe.each([
  ['the fake', fakeGateway],
  ...ADAPTERS.map(([name, createGateway, { url }]) => [name, createGateway({ url: `${url}/`, apiKey })]),
])('PaymentGateway contract of %s', (_name, gateway) => {
  test('saveCard returns a reference and the brand, or a decline', async () => {
    const options = createSaveCardOptions();
    expect((await gateway.getCardSetup(options.idempotencyKey)).status).toBe('declined');
    const refusedCard = { ...VALID_CARD, number: TEST_CARD_NUMBERS.incorrectCvc };

    const result = await gateway.saveCard('customer', VALID_CARD, options);

    expect(result).toEqual({ status: 'saved', paymentMethodRef: expect.any(String), brand: 'Visa' });
    expect(await gateway.getCardSetup(options.idempotencyKey)).toEqual(result);
    expect(await gateway.saveCard('customer', refusedCard, createSaveCardOptions())).toEqual({
      status: 'declined',
      reason: 'incorrect_cvc',
    });
  });

  test('deleteCard is idempotent, and the card is then declined', async () => {
    const options = await createChargeOptions(gateway);

    await gateway.deleteCard(options.paymentMethodRef);
    await gateway.deleteCard(options.paymentMethodRef);

    expect((await gateway.charge(4900, 'USD', options)).status).toBe('declined');
  });

  test.each([true, false])('cancelChallenge ends a challenge unless it was approved first: %s', async (isApproved) => {
    const options = await createChargeOptions(gateway, TEST_CARD_NUMBERS.chargeChallenge);
    const setupOptions = createSaveCardOptions();
    const challenge = { status: 'requires_action', challengeUrl: expect.stringContaining('/challenges/') };
    const card = { ...VALID_CARD, number: TEST_CARD_NUMBERS.setupChallenge };
    expect(await gateway.saveCard(options.customerId, card, setupOptions)).toEqual(challenge);
    expect(await gateway.charge(4900, 'USD', options)).toEqual(challenge);
    expect(await gateway.charge(4900, 'USD', options)).toEqual(challenge);
    expect(fakeGateway.listChallenges()).toMatchObject(Array(2).fill({ returnUrl: options.returnUrl }));

    for (const { idempotencyKey } of [options, setupOptions]) {
      if (isApproved) fakeGateway.answerChallenge(idempotencyKey, true);
      await gateway.cancelChallenge(idempotencyKey);
    }

    expect(await gateway.getCharge(options.idempotencyKey)).toMatchObject(
      isApproved ? { status: 'succeeded' } : UNCONFIRMED,
    );
    expect(await gateway.getCardSetup(setupOptions.idempotencyKey)).toMatchObject(
      isApproved ? { status: 'saved' } : UNCONFIRMED,
    );
    expect(await gateway.listReceipts(options.customerId)).toHaveLength(Number(isApproved));
  });

  test('listReceipts returns more than a page of charges, each once', async () => {
    const options = await createChargeOptions(gateway);
    const keys = Array.from({ length: 105 }, () => randomUUID());
    for (const idempotencyKey of keys) await gateway.charge(100, 'USD', { ...options, idempotencyKey });

    const receipts = await gateway.listReceipts(options.customerId);

    expect(receipts.map(({ idempotencyKey }) => idempotencyKey).sort()).toEqual(keys.sort());
  });

  test('a replay of a pending full refund returns its later status', async () => {
    const options = await createChargeOptions(gateway);
    const { paymentRef } = await gateway.charge(4900, 'USD', options);
    const refundOptions = createRefundOptions();
    onTestFinished(() => void (fakeGateway.refundStatus = 'succeeded'));

    for (const [status, refundedAmount] of [
      ['pending', 0],
      ['succeeded', 4900],
      ['succeeded', 4900],
    ]) {
      fakeGateway.refundStatus = status;
      expect(await gateway.refundCharge(paymentRef, 4900, refundOptions)).toEqual({ status });
      expect(await gateway.listReceipts(options.customerId)).toMatchObject([{ refundedAmount }]);
    }
  });

  test('charge is idempotent, and listReceipts shows it to its own customer only', async () => {
    const options = await createChargeOptions(gateway);

    const result = await gateway.charge(4900, 'USD', options);

    expect(result.status).toBe('succeeded');
    expect(await gateway.charge(4900, 'USD', options)).toEqual(result);
    await expect(gateway.charge(5000, 'USD', options)).rejects.toThrow();
    expect(await gateway.listReceipts(options.customerId)).toEqual([
      {
        paymentRef: result.paymentRef,
        idempotencyKey: options.idempotencyKey,
        amount: 4900,
        refundedAmount: 0,
        currency: 'USD',
      },
    ]);
    expect(await gateway.listReceipts(randomUUID())).toEqual([]);
  });

  test('charge resolves with the reason of a decline', async () => {
    const options = await createChargeOptions(gateway, TEST_CARD_NUMBERS.declined);

    expect(await gateway.charge(4900, 'USD', options)).toEqual({ status: 'declined', reason: 'insufficient_funds' });
    expect(await gateway.listReceipts(options.customerId)).toEqual([]);
  });

  test('charge rejects when the outcome is unknown, and a replay returns it', async () => {
    const options = await createChargeOptions(gateway, TEST_CARD_NUMBERS.timeout);

    await expect(gateway.charge(4900, 'USD', options)).rejects.toThrow();

    expect((await gateway.charge(4900, 'USD', options)).status).toBe('succeeded');
    expect(await gateway.listReceipts(options.customerId)).toHaveLength(1);
  });

  test('refundCharge is idempotent and limited to the amount charged', async () => {
    const options = await createChargeOptions(gateway);
    const { paymentRef } = await gateway.charge(4900, 'USD', options);
    const refundOptions = createRefundOptions();

    await gateway.refundCharge(paymentRef, 1500, refundOptions);
    await gateway.refundCharge(paymentRef, 1500, refundOptions);

    expect(await gateway.refundCharge(paymentRef, 3401, createRefundOptions())).toEqual({ status: 'failed' });
    expect(await gateway.listReceipts(options.customerId)).toMatchObject([{ refundedAmount: 1500 }]);
  });
});

test('the fake keeps its cards, charges and idempotency keys across a restart', async () => {
  const options = await createChargeOptions(fakeGateway);
  const result = await fakeGateway.charge(4900, 'USD', options);

  const restartedGateway = new FakePaymentGateway(fakeOptions);

  expect(await restartedGateway.charge(4900, 'USD', options)).toEqual(result);
  await restartedGateway.charge(1500, 'USD', { ...options, idempotencyKey: randomUUID() });
  expect(restartedGateway.listCharges(options.customerId).map(({ amount }) => amount)).toEqual([4900, 1500]);
});

test('the HTTP adapter works with a gateway that has only the four required endpoints', async () => {
  const server = await startFakePaymentServer(fakeGateway, { apiKey, hasOptionalEndpoints: false });
  onTestFinished(() => server.stop());
  const gateway = createHttpPaymentGateway({ url: server.url, apiKey });
  const options = await createChargeOptions(gateway);

  const { paymentRef } = await gateway.charge(4900, 'USD', options);
  await gateway.refundCharge(paymentRef, 1500, createRefundOptions());
  await gateway.deleteCard(options.paymentMethodRef);

  expect((await gateway.getCardSetup(randomUUID())).status).toBe('declined');
  expect(await gateway.listReceipts(options.customerId)).toMatchObject([{ amount: 4900, refundedAmount: 1500 }]);
});

test('the HTTP adapter normalizes an unknown decline reason', async () => {
  const url = await startStubServer((_request, response) =>
    response.writeHead(402).end('{"status":"declined","reason":"do_not_honor"}'),
  );
  const gateway = createHttpPaymentGateway({ url, apiKey });

  expect(await gateway.charge(4900, 'USD', { idempotencyKey: 'key' })).toEqual({ status: 'declined', reason: 'other' });
});

test.concurrent.for(ADAPTERS.flatMap(([name, ...rest]) => [0, 3000, 9000].map((delayMs) => [name, delayMs, ...rest])))(
  '%s charges once when the answer takes %i ms and a replay overtakes it',
  async ([, delayMs, createGateway, server], testContext) => {
    const proxyUrl = await startStubServer((request, response) => {
      const timer = delay(delayMs);
      const forwardAnswer = (answer) => timer.then(() => answer.pipe(response.writeHead(answer.statusCode)));
      request.pipe(
        sendHttpRequest(server.url + request.url, { method: request.method, headers: request.headers }, forwardAnswer),
      );
    }, testContext);
    const gateway = createGateway({ url: server.url, apiKey });
    const options = await createChargeOptions(gateway);

    const slowResult = createGateway({ url: proxyUrl, apiKey }).charge(4900, 'USD', options);
    await waitUntil(() => fakeGateway.listCharges(options.customerId).length > 0);
    const replayedResult = await gateway.charge(4900, 'USD', options);

    testContext.expect(await slowResult).toEqual({ status: 'succeeded', paymentRef: replayedResult.paymentRef });
    testContext.expect(await gateway.listReceipts(options.customerId)).toHaveLength(1);
  },
);

describe.each(ADAPTERS)('%s', (_name, createGateway) => {
  const chargeOptions = { customerId: 'customer', paymentMethodRef: 'card', idempotencyKey: 'key' };

  async function createStubbedGateway(handleRequest, options = {}) {
    return createGateway({ url: await startStubServer(handleRequest), apiKey, ...options });
  }

  test.each([
    [500, '{"status":"declined","reason":"other"}'],
    [402, '{"status":"succeeded","paymentRef":"charge"}'],
    [404, '{"error":"charge not found"}'],
    [401, ''],
    [402, '<html>Payment required</html>'],
    [200, '{"status":"processing"}'],
    [200, '{"status":"succeeded"}'],
  ])('treats HTTP %i with body %s as indeterminate', async (statusCode, body) => {
    const gateway = await createStubbedGateway((_request, response) => response.writeHead(statusCode).end(body));

    await expect(gateway.charge(4900, 'USD', chargeOptions)).rejects.toThrow(`HTTP ${statusCode}`);
  });

  test('rejects after timeoutMs', async () => {
    const gateway = await createStubbedGateway(() => undefined, { timeoutMs: 50 });

    await expect(gateway.charge(4900, 'USD', chargeOptions)).rejects.toMatchObject({ name: 'TimeoutError' });
  });

  test('does not follow a redirect', async () => {
    const handleRequest = vi.fn((_request, response) => response.writeHead(307, { location: '/moved' }).end());
    const gateway = await createStubbedGateway(handleRequest);

    await expect(gateway.saveCard('customer', VALID_CARD, createSaveCardOptions())).rejects.toThrow();
    expect(handleRequest).toHaveBeenCalledOnce();
  });

  test('keeps an echoed card number out of its error', async () => {
    const gateway = await createStubbedGateway((request, response) => request.pipe(response.writeHead(400)));

    const error = await gateway
      .saveCard('customer', VALID_CARD, createSaveCardOptions())
      .catch((saveError) => saveError);

    expect(inspect(error)).toContain('HTTP 400');
    expect(inspect(error)).not.toContain(VALID_CARD.number);
  });
});
