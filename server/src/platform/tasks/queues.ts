/** Concurrent tasks per instance. Separate queues keep a backlog in one from delaying the others. */
export const QUEUE_CONCURRENCY = {
  boards: 256,
  mail: 8,
  push: 64,
  payments: 8,
  maintenance: 2,
  /** Each task starts a child process. */
  documents: 1,
};

export type QueueName = keyof typeof QUEUE_CONCURRENCY;

/** A claimed task becomes due again after this long. Every handler's timeouts must be well below it. */
export const TASK_LEASE_MS = 90_000;
