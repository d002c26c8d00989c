import { challengeUrlSchema, declineReasonSchema } from '@hirebell/contracts/billing';
import { refundStatusSchema } from '@hirebell/contracts/refunds';
import { z } from 'zod';

import type { Challenge, Decline, OperationOptions, PaymentGateway } from './payment-gateway';
import {
  assertStatus,
  createProcessorClient,
  parseResponse,
  type ProcessorOptions,
  type ProcessorResponse,
} from './processor-client';

/** The record does not exist, or the gateway lacks an optional endpoint. */
const ABSENT_STATUSES = [404, 405, 501];

const referenceSchema = z.string().min(1).max(200);
const declineSchema = z.object({ status: z.literal('declined'), reason: declineReasonSchema.catch('other') });
const challengeSchema = z.object({ status: z.literal('requires_action'), challengeUrl: challengeUrlSchema });
const savedCardSchema = z.object({
  status: z.literal('saved'),
  paymentMethodRef: referenceSchema,
  brand: z.string().min(1).max(40),
});
const succeededChargeSchema = z.object({ status: z.literal('succeeded'), paymentRef: referenceSchema });
const refundResponseSchema = z.object({ status: refundStatusSchema });
const receiptListResponseSchema = z.object({
  items: z.array(
    z.object({
      paymentRef: referenceSchema,
      idempotencyKey: z.string(),
      amount: z.int(),
      refundedAmount: z.int(),
      failedRefundAmount: z.int().optional(),
      chargebackAmount: z.int().optional(),
      currency: z.string(),
    }),
  ),
});

function parseResult<Success>(
  response: ProcessorResponse,
  successSchema: z.ZodType<Success>,
): Success | Decline | Challenge {
  const decline = response.status === 402 && declineSchema.safeParse(response.body).data;
  return decline || parseResponse(response, z.union([successSchema, declineSchema, challengeSchema]));
}

// The return URL is a header, which a gateway without challenges ignores even if it validates bodies strictly.
function createOperationHeaders({ idempotencyKey, returnUrl }: OperationOptions): Record<string, string> {
  return { 'idempotency-key': idempotencyKey, ...(returnUrl && { 'return-url': returnUrl }) };
}

/** Implements the HTTP contract in docs/integrations.md#custom-gateway. */
export function createHttpPaymentGateway(processorOptions: ProcessorOptions): PaymentGateway {
  const sendRequest = createProcessorClient(processorOptions, { authorization: `Bearer ${processorOptions.apiKey}` });

  return {
    async saveCard(customerId, card, options) {
      const response = await sendRequest('POST', '/cards', { customerId, card }, createOperationHeaders(options));
      return parseResult(response, savedCardSchema);
    },
    async getCardSetup(idempotencyKey) {
      const response = await sendRequest('GET', `/card-setups/${idempotencyKey}`);
      if (ABSENT_STATUSES.includes(response.status)) return { status: 'declined', reason: 'other' };
      return parseResult(response, savedCardSchema);
    },
    async deleteCard(paymentMethodRef) {
      assertStatus(await sendRequest('DELETE', `/cards/${encodeURIComponent(paymentMethodRef)}`), ABSENT_STATUSES);
    },
    async charge(amount, currency, { customerId, paymentMethodRef, ...options }) {
      const body = { amount, currency, customerId, paymentMethodRef };
      const response = await sendRequest('POST', '/charges', body, createOperationHeaders(options));
      return parseResult(response, succeededChargeSchema);
    },
    async getCharge(idempotencyKey) {
      return parseResult(await sendRequest('GET', `/charges/${idempotencyKey}`), succeededChargeSchema);
    },
    async cancelChallenge(idempotencyKey) {
      assertStatus(await sendRequest('DELETE', `/challenges/${idempotencyKey}`));
    },
    async listReceipts(customerId) {
      const response = await sendRequest('GET', `/charges?${new URLSearchParams({ customerId })}`);
      return parseResponse(response, receiptListResponseSchema).items;
    },
    async refundCharge(paymentRef, amount, options) {
      const response = await sendRequest('POST', '/refunds', { paymentRef, amount }, createOperationHeaders(options));
      return parseResponse(response, refundResponseSchema);
    },
  };
}
