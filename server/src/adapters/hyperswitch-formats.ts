// Hyperswitch's v1 responses, and what each means for a PaymentGateway.

import { challengeUrlSchema, sumAmounts, type DeclineReason } from '@hirebell/contracts/billing';
import { inspectCardNumber } from '@hirebell/contracts/cards';
import { getCurrencyExponent } from '@hirebell/contracts/money';
import type { RefundStatus } from '@hirebell/contracts/refunds';
import { z } from 'zod';

import type { Challenge, ChargeResult, Decline, ProcessorReceipt, SaveCardResult } from './payment-gateway';
import type { ProcessorResponse } from './processor-client';

const CURRENCIES_BY_EXPONENT = {
  0: 'BIF CLP DJF GNF IRR JPY KMF KRW MGA PYG RWF UGX VND VUV XAF XOF XPF',
  3: 'BHD IQD JOD KWD LYD OMR TND',
  4: 'CLF',
};

const DECLINE_REASONS_BY_CODE: Partial<Record<string, DeclineReason>> = {
  insufficient_funds: 'insufficient_funds',
  credit_limit_exceeded: 'insufficient_funds',
  invalid_expiry_date: 'expired_card',
  invalid_cvv: 'incorrect_cvc',
  authentication_required: 'authentication_required',
  authentication_failed: 'authentication_required',
  incorrect_authentication_code: 'authentication_required',
};

const errorSchema = z.object({ error: z.object({ code: z.string() }) });

export const refundSchema = z.object({
  amount: z.int(),
  status: z
    .string()
    .transform((status): RefundStatus => (status === 'succeeded' || status === 'failed' ? status : 'pending')),
});

const disputeSchema = z.object({
  amount: z.coerce.number().int(),
  dispute_stage: z.string(),
  dispute_status: z.string(),
});

export const paymentSchema = z.object({
  payment_id: z.string().min(1).max(64),
  status: z.string(),
  amount: z.int(),
  currency: z.string(),
  payment_method_id: z.string().max(200).nullish(),
  payment_method_data: z.object({ card: z.object({ card_isin: z.string().nullish() }).nullish() }).nullish(),
  next_action: z.object({ redirect_to_url: z.string().optional() }).nullish(),
  error_details: z
    .object({ unified_details: z.object({ standardised_code: z.string().nullish() }).nullish() })
    .nullish(),
  refunds: z.array(refundSchema).nullish(),
  disputes: z.array(disputeSchema).nullish(),
});
export type Payment = z.output<typeof paymentSchema>;

export const paymentListSchema = z.object({
  data: z.array(paymentSchema.pick({ payment_id: true, status: true, amount: true })),
});

function getResponseErrorCode({ body }: ProcessorResponse): string | undefined {
  return errorSchema.safeParse(body).data?.error.code;
}

/** The code distinguishes Hyperswitch's own answer from the 404 of a proxy or a wrong URL. */
export function isNotFound(response: ProcessorResponse): boolean {
  return response.status === 404 && getResponseErrorCode(response) === 'HE_02';
}

/** Whether Hyperswitch refused the request for its content, as it would refuse any copy that is still in flight. */
export function isRefused(response: ProcessorResponse): boolean {
  return (
    isNotFound(response) || ([400, 422].includes(response.status) && /^IR_/.test(getResponseErrorCode(response) ?? ''))
  );
}

export function isDuplicate(response: ProcessorResponse): boolean {
  return getResponseErrorCode(response) === 'HE_01';
}

/** Returns how many of Hyperswitch's minor units make one of Hirebell's: 1 for USD, 100 for HUF. */
export function getAmountScale(currency: string): number {
  const [exponent = 2] = Object.entries(CURRENCIES_BY_EXPONENT).find(([, codes]) => codes.includes(currency)) ?? [];
  return 10 ** (Number(exponent) - getCurrencyExponent(currency));
}

/** Throws for a status that is not final, such as `processing`, and for one that is unknown. */
function mapUnsuccessfulPayment(payment: Payment): Decline | Challenge {
  const { status } = payment;
  if (status === 'failed') {
    const code = payment.error_details?.unified_details?.standardised_code;
    return { status: 'declined', reason: DECLINE_REASONS_BY_CODE[code ?? ''] ?? 'other' };
  }
  if (status === 'cancelled' || status === 'expired') return { status: 'declined', reason: 'authentication_required' };
  const challengeUrl = challengeUrlSchema.safeParse(payment.next_action?.redirect_to_url).data;
  if (status === 'requires_customer_action' && challengeUrl) return { status: 'requires_action', challengeUrl };
  throw new Error(`Hyperswitch payment_id ${payment.payment_id} has status ${status} and no definite result`);
}

export function mapChargeResult(payment: Payment): ChargeResult {
  if (payment.status !== 'succeeded') return mapUnsuccessfulPayment(payment);
  return { status: 'succeeded', paymentRef: payment.payment_id };
}

export function mapSaveCardResult(payment: Payment): SaveCardResult {
  if (payment.status !== 'succeeded' || !payment.payment_method_id) return mapUnsuccessfulPayment(payment);
  // `card_network` needs a BIN table that a self-hosted Hyperswitch may lack, so the leading digits give the brand.
  const { brand } = inspectCardNumber(payment.payment_method_data?.card?.card_isin ?? '');
  return { status: 'saved', paymentMethodRef: payment.payment_method_id, brand: brand ?? 'Card' };
}

/** An inquiry moves no money, and a dispute that the merchant won or the bank dropped returns it. */
function isWithholdingFunds({ dispute_stage: stage, dispute_status: status }: z.output<typeof disputeSchema>): boolean {
  return !['pre_dispute', 'dispute_reversal'].includes(stage) && !['dispute_won', 'dispute_cancelled'].includes(status);
}

export function mapReceipt({ payment_id: id, amount, currency, refunds, disputes }: Payment): ProcessorReceipt {
  const convertAmount = (value: number) => Math.round(value / getAmountScale(currency));
  const chargebackAmount = convertAmount(sumAmounts(disputes?.filter(isWithholdingFunds) ?? []));
  const sumRefunds = (status: RefundStatus) =>
    convertAmount(sumAmounts(refunds?.filter((refund) => refund.status === status) ?? []));
  const failedRefundAmount = sumRefunds('failed');
  return {
    paymentRef: id,
    idempotencyKey: id,
    amount: convertAmount(amount),
    refundedAmount: sumRefunds('succeeded'),
    ...(failedRefundAmount > 0 && { failedRefundAmount }),
    ...(chargebackAmount > 0 && { chargebackAmount }),
    currency,
  };
}
