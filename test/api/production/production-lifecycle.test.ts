import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { connect, createServer } from 'node:net';

import { afterAll, afterEach, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { ApiClient } from '../../../dev/api-client';
import { replaceDatabaseName } from '../../../dev/database-admin';
import { LOOPBACK_HOST } from '../../../dev/ports';
import { createTestCompany, createTestDraft } from '../../support/factories';
import { reservePorts } from '../../support/ports';
import { runNodeProcess, startProductionEnvironment } from '../../support/production-server';
import { waitUntil } from '../../support/wait';

let environment;
beforeAll(async () => {
  environment = await startProductionEnvironment();
});
afterEach(() => environment.killInstances());
afterAll(() => environment.stop());

async function createUnreachableDatabaseUrl() {
  const [port] = await reservePorts();
  return `mysql://hirebell:database-password@${LOOPBACK_HOST}:${port}/hirebell`;
}

function createRefusedDatabaseUrl() {
  return Object.assign(new URL(environment.databaseUrl), { username: 'unknown_user', password: 'database-password' })
    .href;
}

async function bindUnusedPort() {
  const server = createServer().listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return server.address().port;
}

function expectSingleErrorLine({ exitCode, output }, expectedText) {
  expect(output.trimEnd().split('\n')).toEqual([expect.stringContaining(expectedText)]);
  expect(output).not.toContain('database-password');
  expect(exitCode).toBe(1);
}

test('instances that start together on an empty database all serve it', async () => {
  const instances = await Promise.all([
    environment.startInstance(),
    environment.startAdditionalInstance(),
    environment.startAdditionalInstance(),
  ]);
  const { token, company } = await createTestCompany(environment);
  for (const { url } of instances) expect((await new ApiClient(url, token).get('/company')).id).toBe(company.id);
});

test('a migration that ran but was not recorded before a crash runs again, and keeps the data', async () => {
  const instance = await environment.startInstance();
  const owner = await createTestCompany(environment);
  await instance.stop('SIGKILL');
  await environment.database.deleteFrom('kysely_migration').orderBy('name', 'desc').limit(1).execute();
  await environment.startInstance();
  expect((await owner.api.get('/company')).id).toBe(owner.company.id);
});

test('a release starts on a database that a later release has migrated', async () => {
  await (await environment.startInstance()).stop();
  const laterMigration = { name: '9999_add_column', timestamp: new Date().toISOString() };
  await environment.database.insertInto('kysely_migration').values(laterMigration).execute();
  onTestFinished(() =>
    environment.database.deleteFrom('kysely_migration').where('name', '=', laterMigration.name).execute(),
  );
  await environment.startInstance();
  expect(await environment.api.get('/health')).toEqual({ status: 'ok' });
});

describe('SIGTERM refuses new connections, and exits with code 0', () => {
  /** Sends SIGTERM while the charge of a checkout is in progress, and lets it finish once the port is closed. */
  async function stopDuringCheckout({ isClientDisconnected }) {
    const instance = await environment.startInstance();
    const { paymentGateway, boards, ports } = environment;
    const owner = await createTestCompany(environment);
    const premiumBoard = [...boards.catalog.values()].find(({ premium }) => premium);
    const draft = await createTestDraft(owner, { premiumBoardIds: [premiumBoard.id] });
    const unusedConnection = connect(ports.backend, LOOPBACK_HOST).on('error', () => undefined);
    onTestFinished(() => void unusedConnection.destroy());

    const chargeEvents = new EventEmitter();
    vi.spyOn(paymentGateway, 'charge').mockImplementationOnce(async (...chargeArguments) => {
      chargeEvents.emit('start');
      await once(chargeEvents, 'resume');
      return paymentGateway.charge(...chargeArguments);
    });
    const abortController = new AbortController();
    const responseStatus = fetch(`${instance.url}/jobs/${draft.id}/checkout`, {
      method: 'POST',
      headers: { authorization: `Bearer ${owner.token}`, 'content-type': 'application/json' },
      body: JSON.stringify({ postingId: randomUUID(), expectedTotal: premiumBoard.price }),
      signal: abortController.signal,
    }).then(
      ({ status }) => status,
      ({ name }) => name,
    );
    await once(chargeEvents, 'start');
    if (isClientDisconnected) abortController.abort();

    const exitCode = instance.stop('SIGTERM');
    await waitUntil(() =>
      environment.api.get('/health').then(
        () => false,
        ({ cause }) => cause?.code === 'ECONNREFUSED',
      ),
    );
    chargeEvents.emit('resume');
    expect(await exitCode).toBe(0);
    const job = await environment.database
      .selectFrom('jobs')
      .select('status')
      .where('id', '=', draft.id)
      .executeTakeFirst();
    return { responseStatus: await responseStatus, jobStatus: job.status };
  }

  test('after answering a checkout in progress and finishing the tasks that it has claimed', async () => {
    const startedAt = new Date();
    expect(await stopDuringCheckout({ isClientDisconnected: false })).toEqual({
      responseStatus: 200,
      jobStatus: 'live',
    });
    const tasks = environment.database.selectFrom('tasks').select('type').where('createdAt', '>', startedAt);
    expect(await tasks.where('leaseId', 'is not', null).execute()).toEqual([]);
  });

  test('after settling a checkout whose client has disconnected', async () => {
    expect(await stopDuringCheckout({ isClientDisconnected: true })).toEqual({
      responseStatus: 'AbortError',
      jobStatus: 'live',
    });
  });
});

describe('a start-up failure is one line', () => {
  const commonFailures = [
    ['Cannot reach MySQL at', async () => ({ DATABASE_URL: await createUnreachableDatabaseUrl() })],
    ['refused the login of user "unknown_user"', () => ({ DATABASE_URL: createRefusedDatabaseUrl() })],
    ['A port is in use', async () => ({ PORT: await bindUnusedPort() })],
    ['DATABASE_URL must end with the name', () => ({ DATABASE_URL: replaceDatabaseName(environment.databaseUrl, '') })],
  ];

  test.each([
    ...commonFailures,
    ['INBOUND_SMTP_PORT', async () => ({ INBOUND_SMTP_PORT: await bindUnusedPort() })],
    [
      '"hirebell_test_missing"',
      () => ({ DATABASE_URL: replaceDatabaseName(environment.databaseUrl, 'hirebell_test_missing') }),
    ],
    ['BOARD_CATALOG_FILE', () => ({ BOARD_CATALOG_FILE: 'missing.json' })],
    ['FILE_DIRECTORY', () => ({ FILE_DIRECTORY: environment.variables.BOARD_CATALOG_FILE })],
    [
      'INBOUND_SMTP_CERT_FILE',
      () => ({ INBOUND_SMTP_KEY_FILE: import.meta.filename, INBOUND_SMTP_CERT_FILE: import.meta.filename }),
    ],
    ['SIGNING_SECRET is required; SMTP_URL is required', () => ({ SIGNING_SECRET: '', SMTP_URL: undefined })],
  ])('in production: %s', async (expectedText, createVariables) => {
    const instance = environment.spawnInstance(await createVariables());
    expectSingleErrorLine({ exitCode: await instance.exit, output: instance.readLog() }, expectedText);
  });

  test.each(commonFailures)('in development: %s', async (expectedText, createVariables) => {
    // Below the ephemeral range, where no other test holds one of the consecutive ports.
    const variables = {
      PORT: 20_000 + (process.pid % 1000) * 10,
      DATABASE_URL: environment.databaseUrl,
      ...(await createVariables()),
    };
    const nodeArguments = ['--import', 'tsx', 'dev/main.ts', '--server-only'];
    expectSingleErrorLine(await runNodeProcess(nodeArguments, variables), expectedText);
  });
});
