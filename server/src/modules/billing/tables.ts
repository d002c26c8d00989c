import type { FailureReason, Posting } from '@hirebell/contracts/billing';
import type { Generated } from 'kysely';
import type { BooleanColumn } from '../../platform/database/columns';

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
    postings: {
      id: string;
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
      paymentRef: string | null;
      status: Posting['status'];
      failureReason: FailureReason | null;
      /** When the unresolved charge or refund was reported to support. */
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
    receipts: {
      number: Generated<number>;
      postingId: string;
      companyId: string;
      jobTitle: string;
      companyName: string;
      companyAddress: string;
      companyCountry: string;
      timeZone: string;
      issuedAt: Date;
    };
  }
}
