import type { RequestOutcome } from '@hirebell/contracts/request-outcomes';
import type { Generated, Selectable } from 'kysely';

/** Each module adds the tables that it owns, in its tables.ts. Only the owner writes a table. */
export interface DatabaseSchema {
  sessions: {
    tokenHash: Buffer;
    userId: string;
    pushToken: string | null;
    pushPlatform: 'ios' | 'android' | null;
    createdAt: Date;
    expiresAt: Date;
  };
  tasks: {
    id: Generated<number>;
    queue: string;
    partitionKey: Generated<string>;
    type: string;
    payload: string;
    uniqueKey: string | null;
    /** Incremented each time that `uniqueKey` is enqueued again. */
    generation: Generated<number>;
    /** The next run or the end of the current lease; null once the task has failed permanently. */
    runAt: Date | null;
    leaseId: string | null;
    attemptCount: Generated<number>;
    lastError: string | null;
    failedAt: Date | null;
    createdAt: Date;
  };
  rate_limits: { keyHash: Buffer; hitCount: number; expiresAt: Date };
  request_outcomes: {
    keyHash: Buffer;
    state: RequestOutcome['state'];
    status: Generated<number>;
    /** The encrypted response of a write that succeeded. */
    body: Buffer | null;
    expiresAt: Date;
  };
}

export type TableRow<Table extends keyof DatabaseSchema> = Selectable<DatabaseSchema[Table]>;
