/** Concurrent tasks per partition and instance. A backlog in one queue or partition does not delay the others. */
export const QUEUE_CONCURRENCY = {
  /** Partitioned by board. */
  boards: 2,
  mail: 8,
  push: 64,
  payments: 8,
  maintenance: 2,
  /** Each task starts a child process. */
  documents: 1,
};

export type QueueName = keyof typeof QUEUE_CONCURRENCY;

/** The `runAt` order of claims, where it is not oldest first. An owner is watching the latest change reach the boards. */
export const QUEUE_CLAIM_ORDER: Partial<Record<QueueName, 'desc'>> = { boards: 'desc' };

/** A claimed task becomes due again after this long. Every handler's timeouts must be well below it. */
export const TASK_LEASE_MS = 90_000;
