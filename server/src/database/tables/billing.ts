import type { BooleanColumn } from '../columns';

export interface BillingTables {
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
    paymentRef: string | null;
    status: 'pending' | 'succeeded' | 'failed';
    createdAt: Date;
  };
  posting_lines: { postingId: string; boardId: string; boardName: string; amount: number; refundedAt: Date | null };
}
