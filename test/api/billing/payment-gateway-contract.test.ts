import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inspect } from 'node:util';

import { systemClock } from '@hirebell/server/adapters/clock';
import { createHttpPaymentGateway } from '@hirebell/server/adapters/http-payment-gateway';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { LOOPBACK_HOST } from '../../../dev/ports';
import { FakePaymentGateway, TEST_CARD_NUMBERS } from '../../fake-payment-gateway';
import { startFakePaymentServer } from '../../fake-payment-server';
import { VALID_CARD } from '../../support/factories';

const apiKey = randomUUID();
const stateDirectory = await mkdtemp(join(tmpdir(), 'hirebell-test-'));
const fakeGateway = new FakePaymentGateway({ stateDirectory, clock: systemClock });
const paymentServer = await startFakePaymentServer(fakeGateway, { apiKey });

afterAll(() => Promise.all([paymentServer.stop(), rm(stateDirectory, { recursive: true })]));

async function createChargeOptions(gateway, number = TEST_CARD_NUMBERS.approved) {
  const customerId = randomUUID();
  const { paymentMethodRef } = await gateway.saveCard(customerId, { ...VALID_CARD, number });
  return { customerId, paymentMethodRef, idempotencyKey: randomUUID() };
}

describe.each([
  ['the fake', fakeGateway],
  ['the HTTP adapter', createHttpPaymentGateway({ url: `${paymentServer.url}/`, apiKey })],
])('PaymentGateway contract of %s', (_name, gateway) => {
  test('saveCard returns a reference and the brand, or a decline', async () => {
    expect(await gateway.saveCard('customer', VALID_CARD)).toEqual({
      status: 'saved',
      paymentMethodRef: expect.any(String),
      brand: 'Visa',
    });
    expect(await gateway.saveCard('customer', { ...VALID_CARD, number: TEST_CARD_NUMBERS.incorrectCvc })).toEqual({
      status: 'declined',
      reason: 'incorrect_cvc',
    });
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
    const refundOptions = { idempotencyKey: randomUUID() };

    await gateway.refundCharge(paymentRef, 1500, refundOptions);
    await gateway.refundCharge(paymentRef, 1500, refundOptions);

    await expect(gateway.refundCharge(paymentRef, 3401, { idempotencyKey: randomUUID() })).rejects.toThrow();
    expect(await gateway.listReceipts(options.customerId)).toMatchObject([{ refundedAmount: 1500 }]);
  });
});

test('the fake keeps its cards, charges and idempotency keys across a restart', async () => {
  const options = await createChargeOptions(fakeGateway);
  const result = await fakeGateway.charge(4900, 'USD', options);

  const restartedGateway = new FakePaymentGateway({ stateDirectory, clock: systemClock });

  expect(await restartedGateway.charge(4900, 'USD', options)).toEqual(result);
  await restartedGateway.charge(1500, 'USD', { ...options, idempotencyKey: randomUUID() });
  expect(restartedGateway.listCharges(options.customerId).map(({ amount }) => amount)).toEqual([4900, 1500]);
});

describe('the HTTP adapter', () => {
  const chargeOptions = { customerId: 'customer', paymentMethodRef: 'card', idempotencyKey: 'key' };

  async function createStubbedGateway(handleRequest, options = {}) {
    const server = createServer(handleRequest);
    await once(server.listen(0, LOOPBACK_HOST), 'listening');
    onTestFinished(() => server.close().closeAllConnections());
    return createHttpPaymentGateway({ url: `http://${LOOPBACK_HOST}:${server.address().port}`, apiKey, ...options });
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

  test('normalizes an unknown decline reason', async () => {
    const gateway = await createStubbedGateway((_request, response) =>
      response.writeHead(402).end('{"status":"declined","reason":"do_not_honor"}'),
    );

    expect(await gateway.charge(4900, 'USD', chargeOptions)).toEqual({ status: 'declined', reason: 'other' });
  });

  test('rejects after timeoutMs', async () => {
    const gateway = await createStubbedGateway(() => undefined, { timeoutMs: 50 });

    await expect(gateway.charge(4900, 'USD', chargeOptions)).rejects.toMatchObject({ name: 'TimeoutError' });
  });

  test('does not follow a redirect', async () => {
    const handleRequest = vi.fn((_request, response) => response.writeHead(307, { location: '/moved' }).end());
    const gateway = await createStubbedGateway(handleRequest);

    await expect(gateway.saveCard('customer', VALID_CARD)).rejects.toThrow();
    expect(handleRequest).toHaveBeenCalledOnce();
  });

  test('keeps an echoed card number out of its error', async () => {
    const gateway = await createStubbedGateway((request, response) => request.pipe(response.writeHead(400)));

    const error = await gateway.saveCard('customer', VALID_CARD).catch((saveError) => saveError);

    expect(inspect(error)).toContain('HTTP 400');
    expect(inspect(error)).not.toContain(VALID_CARD.number);
  });
});
