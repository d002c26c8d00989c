import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

import { documentsModule } from '@hirebell/server/modules/documents/index';
import { createDatabase } from '@hirebell/server/platform/database/connection';
import { createLogger } from '@hirebell/server/platform/logger';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';

import { ApiClient } from '../../../dev/api-client';
import { replaceDatabaseName } from '../../../dev/database-admin';
import { createTestCompany, createTestDraft, createTestUser } from '../../support/factories';
import { buildServerBundle, runNodeProcess, serverBundleDirectory } from '../../support/production-server';
import { startAdditionalBackend, startTestEnvironment } from '../../support/test-environment';
import { waitForIdleTasks, waitForMail, waitUntil } from '../../support/wait';

let environment;
let database;
beforeAll(async () => {
  [environment] = await Promise.all([
    startTestEnvironment({ dependencies: { logger: createLogger('silent') } }),
    buildServerBundle(),
  ]);
  ({ database } = environment.server.context);
});
afterAll(() => environment.stop());

function runOperatorCommand(...commandArguments) {
  return runNodeProcess([join(serverBundleDirectory, 'operator.js'), ...commandArguments], {
    DATABASE_URL: environment.databaseUrl,
  });
}

async function readOperatorRows(...commandArguments) {
  const { exitCode, output } = await runOperatorCommand(...commandArguments);
  expect(exitCode, output).toBe(0);
  return output
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line));
}

async function advanceClockAndRunTasks(durationHours) {
  await environment.advanceClock(durationHours);
  await waitForIdleTasks(environment);
}

test('an operator lists a task that has used all of its attempts, and retries it', async () => {
  const { email } = await createTestUser(environment);
  await environment.smtpSink.stop();
  await environment.api.post('/auth/reset', { email });
  await waitUntil(async () => {
    await advanceClockAndRunTasks(1);
    return database.selectFrom('tasks').select('id').where('failedAt', 'is not', null).executeTakeFirst();
  });
  await environment.smtpSink.start();

  const tasks = await readOperatorRows('failed-tasks');
  expect(tasks).toMatchObject([
    { type: 'accounts.send_reset_code', lastError: expect.stringContaining('ECONNREFUSED'), nextAttemptAt: null },
  ]);
  expect(await readOperatorRows('retry-tasks', String(tasks[0].id + 1))).toEqual([{ retriedTaskCount: 0 }]);
  expect(await readOperatorRows('retry-tasks', String(tasks[0].id))).toEqual([{ retriedTaskCount: 1 }]);
  await waitForMail(environment, email, /reset/);
  expect(await readOperatorRows('failed-tasks')).toEqual([]);
});

test('an operator sees an unresolved payment, and can release it only after it is reported to support', async () => {
  const chargeSpy = vi.spyOn(environment.paymentGateway, 'charge').mockRejectedValue(new Error('Simulated timeout'));
  onTestFinished(() => chargeSpy.mockRestore());
  const owner = await createTestCompany(environment);
  const { id: boardId, price } = [...environment.boards.catalog.values()].find(({ premium }) => premium);
  const draft = await createTestDraft(owner, { premiumBoardIds: [boardId] });
  const postingId = randomUUID();
  await owner.api.post(`/jobs/${draft.id}/checkout`, { postingId, expectedTotal: price });
  expect(await readOperatorRows('stuck-payments')).toEqual([]);

  // The command uses the system clock.
  await database
    .updateTable('postings')
    .set({ createdAt: new Date(Date.now() - 11 * 60_000) })
    .execute();
  expect(await readOperatorRows('unresolved-payments')).toMatchObject([{ postingId, total: price, escalatedAt: null }]);
  expect((await runOperatorCommand('release-payment', postingId)).exitCode).toBe(1);

  await advanceClockAndRunTasks(25);
  expect(await readOperatorRows('release-payment', postingId)).toEqual([{ releasedPostingId: postingId }]);
  await advanceClockAndRunTasks(2);
  expect((await owner.api.get(`/jobs/${draft.id}`)).status).toBe('draft');
  expect(await readOperatorRows('unresolved-payments')).toEqual([]);
});

test.each(['', 'retry-tasks', 'retry-tasks abc', 'release-payment 1'])(
  'the command "%s" prints the usage',
  async (commandLine) => {
    expect(await runOperatorCommand(...commandLine.split(' '))).toEqual({
      exitCode: 1,
      output: expect.stringMatching(/^Usage/m),
    });
  },
);

test('sessions, reset codes and rate limit counters are deleted once they have expired', async () => {
  const countRows = () =>
    Promise.all(
      ['sessions', 'password_resets', 'rate_limits'].map(
        async (tableName) => (await database.selectFrom(tableName).selectAll().execute()).length,
      ),
    );
  const { email } = await createTestUser(environment);
  await environment.api.post('/auth/reset', { email });
  await waitForMail(environment, email, /reset/);
  await environment.advanceClock(0.1);
  expect(await countRows()).not.toContain(0);
  await environment.advanceClock(366 * 24);
  expect(await countRows()).toEqual([0, 0, 0]);
});

test('a mail task is deleted 14 days after it has failed permanently, and other failed tasks remain', async () => {
  const now = environment.clock.now();
  const failedTask = { type: 'test.retention', payload: '{}', failedAt: now, createdAt: now };
  await database
    .insertInto('tasks')
    .values(['mail', 'maintenance'].map((queue) => ({ ...failedTask, queue })))
    .execute();
  const listQueues = () => database.selectFrom('tasks').select('queue').where('type', '=', failedTask.type).execute();
  await environment.advanceClock(13 * 24);
  expect(await listQueues()).toHaveLength(2);
  await environment.advanceClock(2 * 24);
  expect(await listQueues()).toEqual([{ queue: 'maintenance' }]);
});

test('without its database an instance fails /health, and its errors hold no query', async () => {
  const logLines = [];
  const missingDatabase = createDatabase(replaceDatabaseName(environment.databaseUrl, 'hirebell_test_missing'), 2);
  const logger = createLogger('error', { write: (line) => logLines.push(line) });
  // The only step of start-up that needs the database.
  vi.spyOn(documentsModule, 'migrateFiles').mockResolvedValueOnce();
  const backend = await startAdditionalBackend(environment, { dependencies: { database: missingDatabase, logger } });
  onTestFinished(() => backend.stop().then(() => missingDatabase.destroy()));

  const api = new ApiClient(backend.url);
  expect(await api.sendRequest('GET', '/health')).toMatchObject({
    status: 503,
    body: { error: { code: 'database_unavailable' } },
  });
  const { status, headers, body } = await api.sendRequest('POST', '/auth/reset', { email: 'ada@example.com' });
  const requestId = headers.get('x-request-id');
  expect([status, body.error.message]).toEqual([500, `Request ${requestId} failed unexpectedly`]);
  const { err } = JSON.parse(logLines.find((line) => line.includes(requestId)));
  expect(Object.keys(err)).toEqual(['type', 'code', 'message', 'stack']);
});
