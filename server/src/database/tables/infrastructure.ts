import type { Generated } from 'kysely';

export interface InfrastructureTables {
  tasks: {
    id: Generated<number>;
    queue: string;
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
}
