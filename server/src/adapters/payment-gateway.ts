import type { DeclineReason } from '@hirebell/contracts/billing';
import type { CardDetails } from '@hirebell/contracts/cards';

export interface Decline {
  status: 'declined';
  reason: DeclineReason;
}

export type SaveCardResult = { status: 'saved'; paymentMethodRef: string; brand: string } | Decline;
export type ChargeResult = { status: 'succeeded'; paymentRef: string } | Decline;

export interface ChargeOptions {
  customerId: string;
  paymentMethodRef: string;
  idempotencyKey: string;
}

export interface ProcessorReceipt {
  paymentRef: string;
  idempotencyKey: string;
  amount: number;
  refundedAmount: number;
  currency: string;
}

/** A resolved value is a definite outcome. A rejection is indeterminate: the operation may have taken effect. */
export interface PaymentGateway {
  saveCard(customerId: string, card: CardDetails): Promise<SaveCardResult>;
  charge(amount: number, currency: string, options: ChargeOptions): Promise<ChargeResult>;
  listReceipts(customerId: string): Promise<ProcessorReceipt[]>;
  refundCharge(paymentRef: string, amount: number, options: { idempotencyKey: string }): Promise<void>;
}
