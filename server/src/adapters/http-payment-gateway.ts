import { declineReasonSchema } from '@hirebell/contracts/billing';
import { z } from 'zod';

import type { PaymentGateway } from './payment-gateway';

/** Below the app's 15 s timeout, so that the owner sees "Confirming payment" and not a network error. */
const DEFAULT_TIMEOUT_MS = 10_000;

const referenceSchema = z.string().min(1).max(200);
const declineSchema = z.object({ status: z.literal('declined'), reason: declineReasonSchema.catch('other') });
const saveCardResponseSchema = z
  .object({ status: z.literal('saved'), paymentMethodRef: referenceSchema, brand: z.string().min(1).max(40) })
  .or(declineSchema);
const chargeResponseSchema = z
  .object({ status: z.literal('succeeded'), paymentRef: referenceSchema })
  .or(declineSchema);
const refundResponseSchema = z.object({ status: z.literal('succeeded') });
const receiptListResponseSchema = z.object({
  items: z.array(
    z.object({
      paymentRef: referenceSchema,
      idempotencyKey: z.string(),
      amount: z.int(),
      refundedAmount: z.int(),
      currency: z.string(),
    }),
  ),
});

interface HttpPaymentGatewayOptions {
  url: string;
  apiKey: string;
  timeoutMs?: number;
}

/** Implements the HTTP contract in docs/payment-gateway.md. */
export function createHttpPaymentGateway({
  url,
  apiKey,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: HttpPaymentGatewayOptions): PaymentGateway {
  const baseUrl = url.replace(/\/+$/, '');

  async function sendRequest<Result>(
    path: string,
    responseSchema: z.ZodType<Result>,
    { body, idempotencyKey }: { body?: object; idempotencyKey?: string } = {},
  ): Promise<Result> {
    const response = await fetch(`${baseUrl}${path}`, {
      method: body ? 'POST' : 'GET',
      headers: {
        authorization: `Bearer ${apiKey}`,
        ...(body && { 'content-type': 'application/json' }),
        ...(idempotencyKey && { 'idempotency-key': idempotencyKey }),
      },
      body: JSON.stringify(body),
      // Following a redirect would send card details to an address that the operator did not configure.
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    // A JSON syntax error quotes the body, which may echo card details, so no error includes either.
    const result = responseSchema.safeParse(await response.json().catch(() => undefined));
    const isDecline = declineSchema.safeParse(result.data).success;
    if (result.success && (response.ok || (isDecline && response.status === 402))) return result.data;
    throw new Error(`Payment gateway answered ${path} with HTTP ${response.status} and no definite result`);
  }

  return {
    saveCard: (customerId, card) => sendRequest('/cards', saveCardResponseSchema, { body: { customerId, card } }),
    charge: (amount, currency, { customerId, paymentMethodRef, idempotencyKey }) =>
      sendRequest('/charges', chargeResponseSchema, {
        body: { amount, currency, customerId, paymentMethodRef },
        idempotencyKey,
      }),
    async listReceipts(customerId) {
      const path = `/charges?${new URLSearchParams({ customerId })}`;
      return (await sendRequest(path, receiptListResponseSchema)).items;
    },
    async refundCharge(paymentRef, amount, { idempotencyKey }) {
      await sendRequest('/refunds', refundResponseSchema, { body: { paymentRef, amount }, idempotencyKey });
    },
  };
}
