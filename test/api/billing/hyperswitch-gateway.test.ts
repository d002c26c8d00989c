import { json } from 'node:stream/consumers';

import { getAmountScale } from '@hirebell/server/adapters/hyperswitch-formats';
import { createHyperswitchGateway } from '@hirebell/server/adapters/hyperswitch-gateway';
import { expect, test } from 'vitest';

import { startStubServer } from '../../support/payment-stubs';

const CHARGE_OPTIONS = { customerId: 'customer', paymentMethodRef: 'card', idempotencyKey: 'key' };
const PAYMENT = { payment_id: 'key', amount: 4900, currency: 'USD', status: 'succeeded' };
const NOT_FOUND = [404, { error: { code: 'HE_02' } }];

/** Answers each request with the next of `responses`. */
async function createStubbedGateway(...responses) {
  const requestBodies = [];
  const url = await startStubServer(async (request, response) => {
    if (request.method === 'POST') requestBodies.push(await json(request));
    const [statusCode, body] = responses.shift();
    response.writeHead(statusCode).end(JSON.stringify(body));
  });
  return { ...createHyperswitchGateway({ url, apiKey: 'key' }), requestBodies };
}

test.each([
  ...['processing', 'requires_capture', 'requires_payment_method', 'conflicted', 'added_later'].map((status) => [
    `status ${status}`,
    [[200, { ...PAYMENT, status }]],
  ]),
  [
    'a challenge that is no web page',
    [[200, { ...PAYMENT, status: 'requires_customer_action', next_action: { redirect_to_url: 'javascript:void(0)' } }]],
  ],
  ['a duplicate that cannot be retrieved', [[400, { error: { code: 'HE_01' } }], NOT_FOUND]],
  ['an invalid API key', [[401, { error: { code: 'IR_01' } }]]],
  ['the 404 of a proxy', [[404, 'Not found']]],
])('charge treats %s as indeterminate', async (_name, responses) => {
  const gateway = await createStubbedGateway(...responses);

  await expect(gateway.charge(4900, 'USD', CHARGE_OPTIONS)).rejects.toThrow('no definite result');
});

test('a refused charge is a decline only if no such payment exists', async () => {
  const gateway = await createStubbedGateway(NOT_FOUND, NOT_FOUND, NOT_FOUND, [200, PAYMENT]);

  expect(await gateway.charge(4900, 'USD', CHARGE_OPTIONS)).toEqual({ status: 'declined', reason: 'other' });
  expect(await gateway.charge(4900, 'USD', CHARGE_OPTIONS)).toEqual({ status: 'succeeded', paymentRef: 'key' });
});

test.each([
  ['JPY', 4900],
  ['KWD', 4900],
  ['HUF', 490_000],
  ['IQD', 4_900_000],
])('4900 minor units of %s are %i at Hyperswitch', async (currency, amount) => {
  const refund = { amount, status: 'succeeded' };
  const payment = { ...PAYMENT, currency, amount, refunds: [refund] };
  const gateway = await createStubbedGateway([200, payment], [200, refund], [200, { data: [payment] }], [200, payment]);

  await gateway.charge(4900, currency, CHARGE_OPTIONS);
  await gateway.refundCharge('key', 4900, { idempotencyKey: 'refund', currency });

  expect(gateway.requestBodies).toMatchObject([{ amount }, { amount }]);
  expect(await gateway.listReceipts('customer')).toMatchObject([{ amount: 4900, refundedAmount: 4900 }]);
});

test('no currency needs a fraction of a Hyperswitch minor unit', () => {
  expect(Intl.supportedValuesOf('currency').filter((currency) => getAmountScale(currency) < 1)).toEqual([]);
});

test('listReceipts counts only the refunds and disputes that moved money', async () => {
  const refunds = ['succeeded', 'pending', 'review', 'failed'].map((status) => ({ amount: 100, status }));
  const disputes = [
    ['1', 'pre_dispute', 'dispute_opened'],
    ['20', 'dispute', 'dispute_won'],
    ['300', 'arbitration', 'dispute_lost'],
  ].map(([amount, dispute_stage, dispute_status]) => ({ amount, dispute_stage, dispute_status }));
  const gateway = await createStubbedGateway([200, { data: [PAYMENT] }], [200, { ...PAYMENT, refunds, disputes }]);

  expect(await gateway.listReceipts('customer')).toMatchObject([
    { refundedAmount: 100, failedRefundAmount: 100, chargebackAmount: 300 },
  ]);
});
