import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { ApiClient } from '../../dev/api-client';
import { startBackend } from '../../dev/backend';
import { dropDatabase, replaceDatabaseName } from '../../dev/database-admin';
import { startEnvironment } from '../../dev/environment';
import { LOOPBACK_HOST } from '../../dev/ports';
import { readDevSettings } from '../../dev/settings';
import { reserveEnvironmentPorts, reservePorts } from './ports';

export function createTestDatabaseUrl() {
  return replaceDatabaseName(readDevSettings().databaseUrl, `hirebell_test_${randomBytes(6).toString('hex')}`);
}

/** Starts an environment with a new database on ephemeral ports. `api` is a signed-out client. */
export async function startTestEnvironment({ databaseUrl = createTestDatabaseUrl(), ...backendOptions } = {}) {
  const stateDirectory = await mkdtemp(join(tmpdir(), 'hirebell-test-'));
  const environment = await startEnvironment(await reserveEnvironmentPorts(), stateDirectory, {
    databaseUrl,
    ...backendOptions,
  });
  const stopEnvironment = environment.stop;

  return Object.assign(environment, {
    api: new ApiClient(environment.backendUrl),
    async stop() {
      await stopEnvironment();
      await Promise.all([dropDatabase(databaseUrl), rm(stateDirectory, { recursive: true, force: true })]);
    },
  });
}

/** Starts another backend instance on the environment's database and stand-ins. The caller stops it. */
export async function startAdditionalBackend(environment, backendOptions = {}) {
  const [port, inboundSmtpPort] = await reservePorts();
  const server = await startBackend(environment, {
    ...backendOptions,
    databaseUrl: environment.databaseUrl,
    port,
    settings: { inboundSmtp: { host: LOOPBACK_HOST, port: inboundSmtpPort }, ...backendOptions.settings },
  });
  return { ...server, url: `http://${LOOPBACK_HOST}:${port}` };
}
