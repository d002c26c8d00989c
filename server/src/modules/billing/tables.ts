import type { CardSetup, FailureReason, Posting } from '@hirebell/contracts/billing';
import type { Refund } from '@hirebell/contracts/refunds';
import type { Generated } from 'kysely';
import type { BooleanColumn } from '../../platform/database/columns';
import type { ChallengeColumns } from './challenges';

declare module '../../platform/database/schema' {
  interface DatabaseSchema {
    payment_methods: {
      companyId: string;
      paymentMethodRef: string;
      brand: string;
      last4: string;
      expiryMonth: number;
      expiryYear: number;
    };
    card_setups: ChallengeColumns & {
      companyId: string;
      last4: string;
      expiryMonth: number;
      expiryYear: number;
      status: CardSetup['status'];
      failureReason: CardSetup['failureReason'];
    };
    postings: ChallengeColumns & {
      companyId: string;
      jobId: string;
      baseAmount: number;
      premiumAmount: number;
      total: number;
      currency: string;
      trial: BooleanColumn;
      /** The card at confirmation. A replay must send the same parameters, even after the card is replaced. */
      paymentMethodRef: string;
      cardBrand: string;
      cardLast4: string;
      /** The owner at confirmation. Null on an early Posting whose card had been replaced before this was recorded. */
      payerId: string | null;
      paymentRef: string | null;
      status: Posting['status'];
      failureReason: FailureReason | null;
      /** When the unresolved charge was reported to support. */
      escalatedAt: Date | null;
      /** Set by an operator who has confirmed with the processor that an escalated charge does not exist. */
      confirmedNotCharged: BooleanColumn;
      createdAt: Date;
    };
    posting_lines: {
      postingId: string;
      boardId: string;
      boardName: string;
      amount: number;
      lineIndex: number;
      /** When the board was withdrawn for never going live. The refund is owed from then on. */
      withdrawnAt: Date | null;
      refundedAt: Date | null;
    };
    refunds: Omit<Refund, 'status' | 'completedAt'> & {
      /** The idempotency key at the processor. */
      id: string;
      postingId: string;
      refundIndex: number;
      /** `canceled` while a chargeback has returned the money instead. The API omits such a refund. */
      status: Refund['status'] | 'canceled';
      /** When the failed or unresolved refund was reported to support. */
      escalatedAt: Date | null;
      createdAt: Date;
      completedAt: Date | null;
    };
    receipt_recipients: { companyId: string; email: string };
    receipts: {
      number: Generated<number>;
      /** Six random digits, because restoring a backup rewinds `number`. Null on early receipts, as is `seller`. */
      numberSuffix: number | null;
      seller: string | null;
      postingId: string;
      companyId: string;
      jobTitle: string;
      jobLocation: string | null;
      companyName: string;
      companyAddress: string;
      companyCountry: string;
      timeZone: string;
      issuedAt: Date;
    };
  }
}
