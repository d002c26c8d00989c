import type { SupportTopic } from '@hirebell/contracts/support';
import type { Generated } from 'kysely';

import type { BooleanColumn } from '../columns';

export interface AccountTables {
  users: {
    id: string;
    email: string;
    name: string;
    phone: string | null;
    passwordHash: string;
    notifyNewApplicant: BooleanColumn;
    notifyNewMessage: BooleanColumn;
    createdAt: Date;
  };
  sessions: {
    tokenHash: Buffer;
    userId: string;
    pushToken: string | null;
    pushPlatform: 'ios' | 'android' | null;
    createdAt: Date;
    expiresAt: Date;
  };
  password_resets: { userId: string; codeHash: Buffer; expiresAt: Date };
  support_requests: {
    referenceNumber: Generated<number>;
    id: string;
    companyId: string;
    userId: string;
    jobId: string | null;
    jobTitle: string | null;
    topic: SupportTopic | null;
    body: string;
    createdAt: Date;
  };
}
