import { createDatabase } from '@hirebell/server/platform/database/connection';
import { runTransaction } from '@hirebell/server/platform/database/transaction';
import { createLogger } from '@hirebell/server/platform/logger';
import { QUEUE_CONCURRENCY } from '@hirebell/server/platform/tasks/queues';
import { defineTask, enqueueTasks } from '@hirebell/server/platform/tasks/task';
import { claimTasks } from '@hirebell/server/platform/tasks/task-store';
import { QueueWorker } from '@hirebell/server/platform/tasks/worker';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { z } from 'zod';

import { dropDatabase, prepareDatabase } from '../../../dev/database-admin';
import { createTestDatabaseUrl } from '../../support/test-environment';
import { waitUntil } from '../../support/wait';

const databaseUrl = createTestDatabaseUrl();
await prepareDatabase(databaseUrl);
const database = createDatabase(databaseUrl, 8);
let nowMs = Date.now();
const workers = [];
const context = {
  database,
  logger: createLogger('silent'),
  clock: { now: () => new Date(nowMs) },
  runAfterCommit: (callback) => callback(),
  notifyWorker: () => workers.forEach((worker) => worker.requestPoll()),
};

function createTestTask(overrides) {
  return defineTask({
    type: 'test',
    queue: 'mail',
    payloadSchema: z.number(),
    maxAttempts: 2,
    run: vi.fn(),
    ...overrides,
  });
}

function startWorker(task) {
  const worker = new QueueWorker(context, task.queue, new Map([[task.type, task]]));
  workers.push(worker);
  worker.start();
}

const claimMailTasks = () => claimTasks(context, 'mail', [{ partitionKey: '', limit: 5 }]);
const listTaskRows = () => database.selectFrom('tasks').selectAll().execute();
const waitForEmptyQueue = () => waitUntil(async () => (await listTaskRows()).length === 0);

afterEach(async () => {
  await Promise.all(workers.splice(0).map((worker) => worker.stop()));
  await database.deleteFrom('tasks').execute();
});
afterAll(() => database.destroy().then(() => dropDatabase(databaseUrl)));

test('concurrent workers run each task once', async () => {
  const task = createTestTask();
  const payloads = Array.from({ length: 200 }, (_, index) => index);
  startWorker(task);
  startWorker(task);
  await enqueueTasks(context, task, payloads);
  await waitForEmptyQueue();
  expect(task.run.mock.calls.map(([, payload]) => payload).sort((a, b) => a - b)).toEqual(payloads);
});

test('a worker leases no more tasks than it has slots, and refills each slot as it becomes free', async () => {
  const blockedRuns = [];
  const task = createTestTask({ run: vi.fn(() => new Promise((resolve) => blockedRuns.push(resolve))) });
  await enqueueTasks(context, task, Array(40).fill(1));
  startWorker(task);
  await waitUntil(() => blockedRuns.length === QUEUE_CONCURRENCY.mail);

  blockedRuns[0]();
  await waitUntil(() => blockedRuns.length === QUEUE_CONCURRENCY.mail + 1);
  expect((await listTaskRows()).filter((row) => row.leaseId)).toHaveLength(QUEUE_CONCURRENCY.mail);

  task.run.mockResolvedValue(undefined);
  for (const finishRun of blockedRuns) finishRun();
  await waitForEmptyQueue();
  expect(task.run).toHaveBeenCalledTimes(40);
});

test('a rolled-back transaction stores no task', async () => {
  const result = runTransaction(context, async (transaction) => {
    await enqueueTasks(transaction, createTestTask(), [1]);
    throw new Error('rollback');
  });
  await expect(result).rejects.toThrow('rollback');
  expect(await listTaskRows()).toEqual([]);
});

test('a failing task is retried after its delay and kept after its last attempt', async () => {
  const task = createTestTask({ run: vi.fn().mockRejectedValue(new Error('connection refused')) });
  startWorker(task);
  await enqueueTasks(context, task, [1]);
  await waitUntil(async () => (await listTaskRows())[0].lastError);
  expect(task.run).toHaveBeenCalledTimes(1);

  nowMs += 5000;
  await waitUntil(async () => (await listTaskRows())[0].failedAt);
  expect(await listTaskRows()).toMatchObject([{ attemptCount: 2, runAt: null, lastError: 'connection refused' }]);
});

test('a task that defers after a failed attempt no longer has a lastError', async () => {
  const run = vi.fn().mockRejectedValueOnce(new Error('connection refused')).mockResolvedValue({ deferMs: 60_000 });
  const task = createTestTask({ run });
  startWorker(task);
  await enqueueTasks(context, task, [1]);
  await waitUntil(async () => (await listTaskRows())[0].lastError);

  nowMs += 5000;
  await waitUntil(async () => (await listTaskRows())[0].runAt.getTime() === nowMs + 60_000);
  expect(await listTaskRows()).toMatchObject([{ lastError: null }]);
});

test('a task whose worker died runs again when its lease ends', async () => {
  await enqueueTasks(context, createTestTask(), [1]);
  expect(await claimMailTasks()).toHaveLength(1);
  expect(await claimMailTasks()).toHaveLength(0);
  nowMs += 90_000;
  expect(await claimMailTasks()).toMatchObject([{ attemptCount: 2 }]);
});

test('enqueueing the uniqueKey of a running task reruns it afterwards with the newest payload', async () => {
  let finishFirstRun;
  const run = vi.fn().mockImplementationOnce(() => new Promise((resolve) => (finishFirstRun = resolve)));
  const task = createTestTask({ run, getUniqueKey: () => 'constant' });
  startWorker(task);
  await enqueueTasks(context, task, [1]);
  await waitUntil(() => finishFirstRun);
  await enqueueTasks(context, task, [2, 3]);
  expect(await claimMailTasks()).toEqual([]);

  finishFirstRun();
  await waitForEmptyQueue();
  expect(run.mock.calls.map(([, payload]) => payload)).toEqual([1, 3]);
});

test('concurrent claims lease each task of a partitioned queue once, up to the limit of its partition', async () => {
  const task = createTestTask({ queue: 'boards', getPartitionKey: (payload) => `board-${payload % 5}` });
  await enqueueTasks(context, task, [...Array(200).keys()]);
  const partitions = [0, 1, 2, 3, 4].map((index) => ({ partitionKey: `board-${index}`, limit: 2 }));
  const claimedTasks = await claimTasks(context, 'boards', partitions.slice(3));
  expect(claimedTasks.map(({ partitionKey }) => partitionKey)).toEqual(['board-3', 'board-3', 'board-4', 'board-4']);

  while (claimedTasks.length < 200) {
    const claims = await Promise.all(Array.from({ length: 6 }, () => claimTasks(context, 'boards', partitions)));
    claimedTasks.push(...claims.flat());
  }
  expect(claimedTasks.map(({ payload }) => Number(payload)).sort((a, b) => a - b)).toEqual([...Array(200).keys()]);
});
