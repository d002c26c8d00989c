import { cardDetailsSchema } from '@hirebell/contracts/cards';
import type { PaymentGateway } from '@hirebell/server/adapters/payment-gateway';
import fastify, { type FastifyRequest } from 'fastify';
import { z } from 'zod';

import { LOOPBACK_HOST } from '../dev/ports';

const customerSchema = z.object({ customerId: z.string() });
const cardRequestSchema = customerSchema.extend({ card: cardDetailsSchema });
const chargeRequestSchema = customerSchema.extend({
  amount: z.int(),
  currency: z.string(),
  paymentMethodRef: z.string(),
});
const refundRequestSchema = z.object({ paymentRef: z.string(), amount: z.int() });

function getIdempotencyKey(request: FastifyRequest): string {
  return z.string().parse(request.headers['idempotency-key']);
}

/** Serves `gateway` over the HTTP contract in docs/payment-gateway.md. */
export async function startFakePaymentServer(
  gateway: PaymentGateway,
  { port = 0, apiKey }: { port?: number; apiKey: string },
): Promise<{ url: string; stop(): Promise<void> }> {
  const app = fastify({ forceCloseConnections: true });

  app.addHook('onRequest', async (request, reply) => {
    if (request.headers.authorization !== `Bearer ${apiKey}`) return reply.code(401).send();
  });

  app.post('/cards', async (request, reply) => {
    const { customerId, card } = cardRequestSchema.parse(request.body);
    const result = await gateway.saveCard(customerId, card);
    return reply.code(result.status === 'declined' ? 402 : 200).send(result);
  });

  app.post('/charges', async (request, reply) => {
    const { amount, currency, ...options } = chargeRequestSchema.parse(request.body);
    const result = await gateway.charge(amount, currency, { ...options, idempotencyKey: getIdempotencyKey(request) });
    return reply.code(result.status === 'declined' ? 402 : 200).send(result);
  });

  app.get('/charges', async (request) => ({
    items: await gateway.listReceipts(customerSchema.parse(request.query).customerId),
  }));

  app.post('/refunds', async (request) => {
    const { paymentRef, amount } = refundRequestSchema.parse(request.body);
    await gateway.refundCharge(paymentRef, amount, { idempotencyKey: getIdempotencyKey(request) });
    return { status: 'succeeded' };
  });

  return { url: await app.listen({ host: LOOPBACK_HOST, port }), stop: () => app.close() };
}
