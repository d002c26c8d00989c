import type { BooleanColumn } from '../../platform/database/columns';

declare module '../../platform/database/schema' {
  interface DatabaseSchema {
    users: {
      id: string;
      email: string;
      emailVerifiedAt: Date | null;
      name: string;
      phone: string | null;
      passwordHash: string;
      notifyNewApplicant: BooleanColumn;
      notifyNewMessage: BooleanColumn;
      /** The start of the one trial that this user has started as an owner. */
      trialStartedAt: Date | null;
      createdAt: Date;
    };
    email_verifications: { userId: string; codeHash: Buffer; expiresAt: Date };
    password_resets: { userId: string; codeHash: Buffer; expiresAt: Date };
    /** `codeHash` is null until the task has generated a code for `email`. */
    email_changes: { userId: string; email: string; codeHash: Buffer | null; expiresAt: Date };
  }
}
