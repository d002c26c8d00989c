// Serves the fake processor through the part of Hyperswitch's v1 API that the adapter uses.

import { sumAmounts } from '@hirebell/contracts/billing';
import fastify from 'fastify';

import { LOOPBACK_HOST } from '../dev/ports';

const MERCHANT_ID = 'merchant_test';
const CONNECTOR = 'fauxpay';
const CREATION_TIME = '2027-01-01T00:00:00.000Z';
const STATUSES_BY_RESULT = {
  saved: 'succeeded',
  succeeded: 'succeeded',
  declined: 'failed',
  requires_action: 'requires_customer_action',
};
const CODES_BY_REASON = {
  insufficient_funds: 'insufficient_funds',
  expired_card: 'invalid_expiry_date',
  incorrect_cvc: 'invalid_cvv',
  authentication_required: 'authentication_failed',
  other: 'do_not_honor',
};

function sendError(reply, statusCode, code, message) {
  return reply.code(statusCode).send({ error: { type: 'invalid_request', message, code } });
}

function sendNotFound(reply) {
  return sendError(reply, 404, 'HE_02', 'No such record');
}

/** A payment without a `result` is one whose connector has not answered. */
function formatPayment({ fields, result, isCancelled }) {
  return {
    ...fields,
    merchant_id: MERCHANT_ID,
    processor_merchant_id: MERCHANT_ID,
    status: isCancelled ? 'cancelled' : (STATUSES_BY_RESULT[result?.status] ?? result?.status ?? 'processing'),
    net_amount: fields.amount,
    amount_capturable: 0,
    attempt_count: 1,
    payment_method: 'card',
    payment_method_id: result?.paymentMethodRef ?? null,
    next_action: result?.challengeUrl ? { type: 'redirect_to_url', redirect_to_url: result.challengeUrl } : null,
    error_details:
      result?.reason && !isCancelled
        ? { unified_details: { standardised_code: CODES_BY_REASON[result.reason] } }
        : null,
    refunds: null,
    disputes: null,
  };
}

function formatReversals({ idempotencyKey: payment_id, currency, refundedAmount, chargebackAmount, amount }) {
  const refund = {
    refund_id: 'ref_1',
    payment_id,
    currency,
    amount: refundedAmount,
    status: 'succeeded',
    connector: CONNECTOR,
  };
  const dispute = {
    dispute_id: 'dp_1',
    amount: String(chargebackAmount || amount),
    dispute_stage: 'dispute',
    dispute_status: chargebackAmount ? 'dispute_opened' : 'dispute_won',
    connector_status: 'reported',
    connector_dispute_id: 'dp_1',
    created_at: CREATION_TIME,
  };
  return { refunds: refundedAmount ? [refund] : null, disputes: chargebackAmount === undefined ? null : [dispute] };
}

export async function startFakeHyperswitch(gateway, { apiKey }) {
  const app = fastify({ forceCloseConnections: true });
  const payments = new Map();
  const refunds = new Map();

  function authorizePayment({
    payment_id,
    return_url,
    amount,
    currency,
    customer,
    recurring_details,
    payment_method_data,
  }) {
    const options = { idempotencyKey: payment_id, returnUrl: return_url, customerId: customer.id };
    if (recurring_details)
      return gateway.charge(amount, currency, { ...options, paymentMethodRef: recurring_details.data });
    const { card_number: number, card_exp_month: month, card_exp_year: year, card_cvc: cvc } = payment_method_data.card;
    return gateway.saveCard(
      customer.id,
      { number, expiryMonth: Number(month), expiryYear: Number(year), cvc },
      options,
    );
  }

  async function syncPayment(payment) {
    const { payment_id: paymentId, amount } = payment.fields;
    if (['succeeded', 'failed', 'cancelled'].includes(formatPayment(payment).status)) return;
    const lookup = amount === 0 ? gateway.getCardSetup(paymentId) : gateway.getCharge(paymentId);
    payment.result = await lookup.catch(() => payment.result);
  }

  async function syncRefund(refund) {
    if (refund.status !== 'pending') return refund;
    const { paymentRef } = payments.get(refund.payment_id).result;
    return Object.assign(
      refund,
      await gateway.refundCharge(paymentRef, refund.amount, { idempotencyKey: refund.refund_id }),
    );
  }

  app.addHook('onRequest', async (request, reply) => {
    if (request.headers['api-key'] !== apiKey) return sendError(reply, 401, 'IR_01', 'Invalid API key');
  });

  app.post('/payments', async ({ body }, reply) => {
    const { payment_id, amount, currency, customer, payment_method_data: data } = body;
    if (payments.has(payment_id)) return sendError(reply, 400, 'HE_01', 'Duplicate payment_id');
    const payment_method_data = data ? { card: { card_isin: data.card.card_number.slice(0, 6) } } : null;
    const payment = { fields: { payment_id, amount, currency, customer_id: customer.id, payment_method_data } };
    payments.set(payment_id, payment);
    payment.result = await authorizePayment(body).catch(() => undefined);
    return formatPayment(payment);
  });

  app.get('/payments/list', ({ query }) => {
    const matches = [...payments.values()].filter(({ fields }) => fields.customer_id === query.customer_id).reverse();
    const startIndex = Math.max(0, matches.indexOf(payments.get(query.ending_before)));
    const data = matches.slice(startIndex, startIndex + Math.min(100, Number(query.limit ?? 10))).map(formatPayment);
    return { size: data.length, data };
  });

  app.get('/payments/:id', async ({ params, query }, reply) => {
    const payment = payments.get(params.id);
    if (!payment) return sendNotFound(reply);
    if (query.force_sync === 'true') await syncPayment(payment);
    const charge = gateway
      .listCharges(payment.fields.customer_id)
      .find(({ idempotencyKey }) => idempotencyKey === params.id);
    return { ...formatPayment(payment), ...(charge && formatReversals(charge)) };
  });

  app.post('/payments/:id/cancel', async ({ params }, reply) => {
    const payment = payments.get(params.id);
    if (!payment) return sendNotFound(reply);
    await syncPayment(payment);
    if (formatPayment(payment).status !== 'requires_customer_action')
      return sendError(reply, 400, 'IR_14', 'Not cancellable');
    await gateway.cancelChallenge(params.id);
    return formatPayment(Object.assign(payment, { isCancelled: true, result: undefined }));
  });

  app.delete('/payment_methods/:id', async ({ params }, reply) => {
    const setup = [...payments.values()].find(({ result }) => result?.paymentMethodRef === params.id);
    if (!setup || setup.isCardDeleted) return sendNotFound(reply);
    await gateway.deleteCard(params.id);
    setup.isCardDeleted = true;
    return { payment_method_id: params.id, deleted: true };
  });

  app.post('/refunds', async ({ body: { refund_id, payment_id, amount } }, reply) => {
    const fields = payments.get(payment_id)?.fields;
    if (!fields) return sendNotFound(reply);
    const activeRefunds = [...refunds.values()].filter(
      (refund) => refund.payment_id === payment_id && refund.status !== 'failed',
    );
    if (sumAmounts(activeRefunds) + amount > fields.amount) return sendError(reply, 400, 'IR_13', 'Amount is too high');
    if (refunds.has(refund_id)) return sendError(reply, 400, 'HE_01', 'Duplicate refund_id');
    refunds.set(refund_id, {
      refund_id,
      payment_id,
      amount,
      currency: fields.currency,
      status: 'pending',
      connector: CONNECTOR,
    });
    return syncRefund(refunds.get(refund_id));
  });

  app.get('/refunds/:id', async ({ params, query }, reply) => {
    const refund = refunds.get(params.id);
    if (!refund) return sendNotFound(reply);
    return query.force_sync === 'true' ? syncRefund(refund) : refund;
  });

  return { url: await app.listen({ host: LOOPBACK_HOST, port: 0 }), stop: () => app.close() };
}
