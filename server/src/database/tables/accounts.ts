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
    /** The start of the one trial that this user has started as an owner. */
    trialStartedAt: Date | null;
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
  /** `codeHash` is null until the task has generated a code for `email`. */
  email_changes: { userId: string; email: string; codeHash: Buffer | null; expiresAt: Date };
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
