import { cardDetailsSchema } from '@hirebell/contracts/cards';
import type { OperationOptions } from '@hirebell/server/adapters/payment-gateway';
import fastify, { type FastifyInstance, type FastifyRequest } from 'fastify';
import { z } from 'zod';

import { LOOPBACK_HOST } from '../dev/ports';
import type { FakePaymentGateway } from './fake-payment-gateway';

// Strict, because a gateway may refuse a field that the contract does not list.
const customerSchema = z.strictObject({ customerId: z.string() });
const cardRequestSchema = customerSchema.extend({ card: cardDetailsSchema });
const chargeRequestSchema = customerSchema.extend({
  amount: z.int(),
  currency: z.string(),
  paymentMethodRef: z.string(),
});
const refundRequestSchema = z.strictObject({ paymentRef: z.string(), amount: z.int() });
const paramsSchema = z.object({ id: z.string() });

function parseOperationOptions({ headers }: FastifyRequest): OperationOptions {
  return {
    idempotencyKey: z.string().parse(headers['idempotency-key']),
    returnUrl: z.string().optional().parse(headers['return-url']),
  };
}

function registerOptionalEndpoints(app: FastifyInstance, gateway: FakePaymentGateway): void {
  const parseId = (request: FastifyRequest) => paramsSchema.parse(request.params).id;
  app.get('/card-setups/:id', (request) => gateway.getCardSetup(parseId(request)));
  app.get('/charges/:id', (request) => gateway.getCharge(parseId(request)));
  app.delete('/challenges/:id', (request) => gateway.cancelChallenge(parseId(request)));
  app.delete('/cards/:id', (request) => gateway.deleteCard(parseId(request)));
}

/** Serves `gateway` over the HTTP contract in docs/integrations.md#custom-gateway. */
export async function startFakePaymentServer(
  gateway: FakePaymentGateway,
  { port = 0, apiKey, hasOptionalEndpoints = true }: { port?: number; apiKey: string; hasOptionalEndpoints?: boolean },
): Promise<{ url: string; stop(): Promise<void> }> {
  const app = fastify({ forceCloseConnections: true });

  app.addHook('onRequest', async (request, reply) => {
    if (request.headers.authorization !== `Bearer ${apiKey}`) return reply.code(401).send();
  });

  app.post('/cards', async (request, reply) => {
    const { customerId, card } = cardRequestSchema.parse(request.body);
    const result = await gateway.saveCard(customerId, card, parseOperationOptions(request));
    return reply.code(result.status === 'declined' ? 402 : 200).send(result);
  });

  app.post('/charges', async (request, reply) => {
    const { amount, currency, ...options } = chargeRequestSchema.parse(request.body);
    const result = await gateway.charge(amount, currency, { ...options, ...parseOperationOptions(request) });
    return reply.code(result.status === 'declined' ? 402 : 200).send(result);
  });

  app.get('/charges', async (request) => ({
    items: await gateway.listReceipts(customerSchema.parse(request.query).customerId),
  }));

  app.post('/refunds', async (request) => {
    const { paymentRef, amount } = refundRequestSchema.parse(request.body);
    return gateway.refundCharge(paymentRef, amount, parseOperationOptions(request));
  });

  if (hasOptionalEndpoints) registerOptionalEndpoints(app, gateway);

  return { url: await app.listen({ host: LOOPBACK_HOST, port }), stop: () => app.close() };
}
