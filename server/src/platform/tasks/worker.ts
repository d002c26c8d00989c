import { truncateText } from '@hirebell/contracts/text';
import { millisecondsInHour } from 'date-fns/constants';

import type { Context } from '../context';
import { getRedactedErrorMessage } from '../errors';
import { QUEUE_CONCURRENCY, type QueueName } from './queues';
import { PermanentTaskError, type TaskDefinition } from './task';
import { claimTasks, completeTask, listDuePartitions, releaseTask, type ClaimedTask } from './task-store';

const POLL_INTERVAL_MS = 500;

function getDefaultRetryDelayMs(attemptCount: number): number {
  return Math.min(5000 * 2 ** (attemptCount - 1), millisecondsInHour);
}

/** Runs the due tasks of one queue, refilling each free slot without waiting for the other tasks. */
export class QueueWorker {
  private readonly runningTasks = new Set<Promise<void>>();
  private readonly runningCountByPartition = new Map<string, number>();
  /** The partitions from which the next poll claims. */
  private readonly requestedPartitionKeys = new Set<string>();
  private isScanRequested = false;
  private pollTimer: NodeJS.Timeout | undefined;
  private activePoll: Promise<void> | undefined;
  private isPollRequested = false;

  constructor(
    private readonly context: Context,
    private readonly queue: QueueName,
    private readonly definitions: ReadonlyMap<string, TaskDefinition>,
  ) {}

  start(): void {
    this.pollTimer = setInterval(() => this.requestPoll(), POLL_INTERVAL_MS);
    this.requestPoll();
  }

  /** Stops claiming tasks and waits for the running ones. */
  async stop(): Promise<void> {
    clearInterval(this.pollTimer);
    this.pollTimer = undefined;
    await this.activePoll;
    await Promise.all(this.runningTasks);
  }

  /** Without `partitionKey`, the poll first scans the due tasks for their partitions, which is slow under a backlog. */
  requestPoll(partitionKey?: string): void {
    if (partitionKey === undefined) this.isScanRequested = true;
    else this.requestedPartitionKeys.add(partitionKey);
    this.startPoll();
  }

  private startPoll(): void {
    if (!this.pollTimer) return;
    this.isPollRequested = this.activePoll !== undefined;
    this.activePoll ??= this.fillSlots()
      .catch((error: unknown) => this.context.logger.error({ err: error, queue: this.queue }, 'Task claim failed'))
      .finally(() => {
        this.activePoll = undefined;
        if (this.isPollRequested) this.startPoll();
      });
  }

  private async fillSlots(): Promise<void> {
    const partitionKeys = new Set(this.requestedPartitionKeys);
    this.requestedPartitionKeys.clear();
    if (this.isScanRequested) {
      this.isScanRequested = false;
      for (const partitionKey of await listDuePartitions(this.context, this.queue)) partitionKeys.add(partitionKey);
    }
    const partitions = [...partitionKeys].map((partitionKey) => ({
      partitionKey,
      limit: QUEUE_CONCURRENCY[this.queue] - this.getRunningCount(partitionKey),
    }));
    for (const task of await claimTasks(this.context, this.queue, partitions)) this.startTask(task);
  }

  private getRunningCount(partitionKey: string): number {
    return this.runningCountByPartition.get(partitionKey) ?? 0;
  }

  private startTask(task: ClaimedTask): void {
    const { partitionKey } = task;
    this.runningCountByPartition.set(partitionKey, this.getRunningCount(partitionKey) + 1);
    const execution = this.executeTask(task)
      .catch((error: unknown) =>
        this.context.logger.error(
          { err: error, taskId: task.id },
          'Task result was not stored; it reruns when its lease ends',
        ),
      )
      .finally(() => {
        this.runningTasks.delete(execution);
        this.runningCountByPartition.set(partitionKey, this.getRunningCount(partitionKey) - 1);
        this.requestPoll(partitionKey);
      });
    this.runningTasks.add(execution);
  }

  private async runHandler(task: ClaimedTask, definition: TaskDefinition | undefined) {
    if (!definition) throw new Error(`No definition is registered for task type ${task.type}`);
    return definition.run(this.context, definition.payloadSchema.parse(JSON.parse(task.payload)), task.attemptCount);
  }

  private async executeTask(task: ClaimedTask): Promise<void> {
    const definition = this.definitions.get(task.type);
    let result;
    try {
      result = await this.runHandler(task, definition);
    } catch (error) {
      return this.recordFailure(task, definition, error);
    }
    return result ? this.deferTask(task, result.deferMs) : completeTask(this.context, task);
  }

  /** Does not use an attempt. */
  private deferTask(task: ClaimedTask, delayMs: number): Promise<void> {
    const runAt = this.getTimeAfter(delayMs);
    return releaseTask(this.context, task, { runAt, attemptCount: task.attemptCount - 1, lastError: null });
  }

  private async recordFailure(
    task: ClaimedTask,
    definition: TaskDefinition | undefined,
    error: unknown,
  ): Promise<void> {
    const { id: taskId, type, attemptCount } = task;
    const lastError = truncateText(getRedactedErrorMessage(error), 500);
    this.context.logger.warn({ taskId, type, attemptCount, lastError }, 'Task attempt failed');

    // An unknown type is retried: during a rolling deployment, a newer instance can run it.
    if (!definition || (attemptCount < definition.maxAttempts && !(error instanceof PermanentTaskError))) {
      const delayMs = definition?.getRetryDelayMs?.(attemptCount) ?? getDefaultRetryDelayMs(attemptCount);
      await releaseTask(this.context, task, { runAt: this.getTimeAfter(delayMs), lastError });
    } else if (definition.handleExhaustion) {
      await definition.handleExhaustion(this.context, definition.payloadSchema.parse(JSON.parse(task.payload)), error);
      await completeTask(this.context, task);
    } else {
      await releaseTask(this.context, task, { runAt: null, failedAt: this.context.clock.now(), lastError });
    }
  }

  private getTimeAfter(delayMs: number): Date {
    return new Date(this.context.clock.now().getTime() + delayMs);
  }
}
