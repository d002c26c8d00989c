import type { DeclineReason } from '@hirebell/contracts/billing';
import type { CardDetails } from '@hirebell/contracts/cards';
import type { RefundStatus } from '@hirebell/contracts/refunds';

export interface Decline {
  status: 'declined';
  reason: DeclineReason;
}

/** The bank asks the cardholder to confirm (3-D Secure). The operation can succeed until it has been cancelled. */
export interface Challenge {
  status: 'requires_action';
  challengeUrl: string;
}

export type SaveCardResult = { status: 'saved'; paymentMethodRef: string; brand: string } | Decline | Challenge;
export type ChargeResult = { status: 'succeeded'; paymentRef: string } | Decline | Challenge;

export interface OperationOptions {
  /** Also identifies the operation's challenge. */
  idempotencyKey: string;
  /** Where the bank's page leads afterwards. Absent when no user can answer a challenge. */
  returnUrl?: string;
}

export interface SaveCardOptions extends OperationOptions {
  currency: string;
  /** Evidence of the consent to later charges. */
  cardholder: { name: string; email: string; ipAddress: string; userAgent: string };
}

export interface ChargeOptions extends OperationOptions {
  customerId: string;
  paymentMethodRef: string;
}

export interface ProcessorReceipt {
  paymentRef: string;
  idempotencyKey: string;
  amount: number;
  /** Completed refunds only. */
  refundedAmount: number;
  /** Refunds that have failed, also after they had succeeded. Without it, no recorded refund is reversed. */
  failedRefundAmount?: number;
  /** What the cardholder's bank currently withholds through open or lost disputes. */
  chargebackAmount?: number;
  currency: string;
}

/** A resolved value is the processor's own answer. A rejection is indeterminate: the operation may have taken effect. */
export interface PaymentGateway {
  saveCard(customerId: string, card: CardDetails, options: SaveCardOptions): Promise<SaveCardResult>;
  /** Returns the current result of a saveCard() call, which is a decline if the processor does not know it. */
  getCardSetup(idempotencyKey: string): Promise<SaveCardResult>;
  /** Also resolves when the card no longer exists. */
  deleteCard(paymentMethodRef: string): Promise<void>;
  charge(amount: number, currency: string, options: ChargeOptions): Promise<ChargeResult>;
  /** Returns the current result of a charge() call that was challenged. */
  getCharge(idempotencyKey: string): Promise<ChargeResult>;
  /** Also resolves when the challenge has already ended, so only the operation's next result tells the outcome. */
  cancelChallenge(idempotencyKey: string): Promise<void>;
  listReceipts(customerId: string): Promise<ProcessorReceipt[]>;
  /** A replay returns the refund's current status. */
  refundCharge(
    paymentRef: string,
    amount: number,
    options: { idempotencyKey: string; currency: string },
  ): Promise<{ status: RefundStatus }>;
}
