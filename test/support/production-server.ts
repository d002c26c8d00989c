import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { closeSync, openSync, readFileSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { createDatabase } from '@hirebell/server/platform/database/connection';
import { createConnection } from 'mysql2/promise';

import { ApiClient } from '../../dev/api-client';
import { dropDatabase, getDatabaseName, replaceDatabaseName } from '../../dev/database-admin';
import { startFakePushRelay } from '../../dev/fake-push-relay';
import { LOOPBACK_HOST } from '../../dev/ports';
import { projectDirectory } from '../../dev/settings';
import { startStandIns } from '../../dev/stand-ins';
import { startFakeHyperswitch } from '../fake-payment-hyperswitch';
import { startFakePaymentServer } from '../fake-payment-server';
import { reserveEnvironmentPorts, reservePorts } from './ports';
import { createTestDatabaseUrl } from './test-environment';
import { waitUntil } from './wait';

export const serverBundleDirectory = join(projectDirectory, 'server/dist');

let serverBuild;

/** Builds server/dist, once per process. */
export function buildServerBundle() {
  serverBuild ??= promisify(execFile)(process.execPath, ['--import', 'tsx', 'server/build.ts'], {
    cwd: projectDirectory,
  });
  return serverBuild;
}

/** Runs Node.js in the project's directory with only `variables`, and returns its exit code and all of its output. */
export function runNodeProcess(nodeArguments, variables) {
  return new Promise((resolve) => {
    const options = { cwd: projectDirectory, env: variables, timeout: 80_000 };
    execFile(process.execPath, nodeArguments, options, (error, stdout, stderr) =>
      resolve({ exitCode: error ? error.code : 0, output: stdout + stderr }),
    );
  });
}

async function createEmptyDatabase(databaseUrl) {
  const connection = await createConnection(replaceDatabaseName(databaseUrl, ''));
  await connection.query('CREATE DATABASE ??', [getDatabaseName(databaseUrl)]).finally(() => connection.end());
}

/**
 * Builds the server, and starts the stand-in servers and an empty database, but no instance. `variables` is the
 * complete environment of an instance: none of this process's variables is inherited.
 */
export async function startProductionEnvironment(variableOverrides = {}) {
  await buildServerBundle();
  const databaseUrl = createTestDatabaseUrl();
  await createEmptyDatabase(databaseUrl);
  const stateDirectory = await mkdtemp(join(tmpdir(), 'hirebell-production-'));
  const standIns = await startStandIns(await reserveEnvironmentPorts(), stateDirectory);
  const { ports, backendUrl } = standIns;
  const apiKey = randomBytes(16).toString('hex');
  const startPaymentServer =
    variableOverrides.PAYMENT_GATEWAY_TYPE === 'hyperswitch' ? startFakeHyperswitch : startFakePaymentServer;
  const paymentServer = await startPaymentServer(standIns.paymentGateway, { apiKey });
  const pushRelay = await startFakePushRelay();
  const catalogPath = join(stateDirectory, 'board-catalog.json');
  await writeFile(catalogPath, JSON.stringify({ boards: [...standIns.boards.catalog.values()] }));

  const variables = {
    NODE_ENV: 'production',
    DATABASE_URL: databaseUrl,
    HOST: LOOPBACK_HOST,
    PORT: ports.backend,
    PUBLIC_URL: backendUrl,
    APP_URL: `http://localhost:${ports.app}`,
    SIGNING_SECRET: randomBytes(32).toString('hex'),
    FILE_DIRECTORY: join(stateDirectory, 'files'),
    BOARD_CATALOG_FILE: catalogPath,
    PAYMENT_GATEWAY_URL: paymentServer.url,
    PAYMENT_GATEWAY_API_KEY: apiKey,
    PUSH_RELAY_URL: pushRelay.url,
    SMTP_URL: standIns.smtpSink.url,
    MAIL_DOMAIN: 'mail.hirebell.test',
    SUPPORT_EMAIL: 'support@hirebell.test',
    PRIVACY_URL: 'https://example.com/privacy',
    INBOUND_SMTP_HOST: LOOPBACK_HOST,
    INBOUND_SMTP_PORT: ports.inboundSmtp,
    ...variableOverrides,
  };
  const database = createDatabase(databaseUrl, 4);
  const instances = [];

  /** Spawns an instance without waiting for it. It logs to a file, so that a busy parent cannot slow it down. */
  function spawnInstance(instanceVariables = {}, nodeArguments = []) {
    const env = { ...variables, ...instanceVariables };
    const logPath = join(stateDirectory, `instance-${instances.length}.log`);
    const logDescriptor = openSync(logPath, 'a');
    const child = spawn(process.execPath, [...nodeArguments, join(serverBundleDirectory, 'main.js')], {
      env,
      cwd: stateDirectory,
      stdio: ['ignore', logDescriptor, logDescriptor],
    });
    closeSync(logDescriptor);
    const instance = {
      url: `http://${LOOPBACK_HOST}:${env.PORT}`,
      pid: child.pid,
      /** Resolves with the exit code, which is null after an unhandled signal. */
      exit: once(child, 'exit').then(([exitCode]) => exitCode),
      isRunning: () => child.exitCode === null && child.signalCode === null,
      readLog: () => readFileSync(logPath, 'utf8'),
      stop(signal = 'SIGTERM') {
        child.kill(signal);
        return instance.exit;
      },
    };
    instances.push(instance);
    return instance;
  }

  /** Starts the instance at `backendUrl`, unless `instanceVariables` sets other ports. */
  async function startInstance(instanceVariables, nodeArguments) {
    const instance = spawnInstance(instanceVariables, nodeArguments);
    await waitUntil(() => !instance.isRunning() || instance.readLog().includes('Server started'), {
      timeoutMs: 80_000,
    });
    if (!instance.isRunning()) throw new Error(`The server exited during start-up: ${instance.readLog()}`);
    return instance;
  }

  const killInstances = () => Promise.all(instances.map((instance) => instance.stop('SIGKILL')));

  return {
    ...standIns,
    api: new ApiClient(backendUrl),
    databaseUrl,
    database,
    pushRelay,
    variables,
    spawnInstance,
    startInstance,
    killInstances,
    async startAdditionalInstance(instanceVariables = {}) {
      const [PORT, INBOUND_SMTP_PORT] = await reservePorts();
      return startInstance({ PORT, INBOUND_SMTP_PORT, ...instanceVariables });
    },
    async stop() {
      await killInstances();
      await Promise.all([standIns.stop(), paymentServer.stop(), pushRelay.stop(), database.destroy()]);
      await Promise.all([dropDatabase(databaseUrl), rm(stateDirectory, { recursive: true, force: true })]);
    },
  };
}

/** Starts server/dist/main.js as `instance`, with its real adapters pointed at the stand-in servers. */
export async function startProductionServer({ variables = {}, nodeArguments = [] } = {}) {
  const environment = await startProductionEnvironment(variables);
  try {
    return { ...environment, instance: await environment.startInstance({}, nodeArguments) };
  } catch (error) {
    await environment.stop();
    throw error;
  }
}
