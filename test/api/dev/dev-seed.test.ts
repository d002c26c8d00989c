import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { ApiClient } from '../../../dev/api-client';
import { dropDatabase, selectExistingRows } from '../../../dev/database-admin';
import { seedCafe } from '../../../dev/seed/seed-cafe';
import { startSeededEnvironment } from '../../../dev/seed/seeded-environment';
import { TEST_LOGINS } from '../../../dev/seed/test-logins';
import { reserveEnvironmentPorts } from '../../support/ports';
import { createTestDatabaseUrl } from '../../support/test-environment';

vi.mock('../../../dev/seed/seed-cafe', () => ({ seedCafe: vi.fn() }));
vi.mock('../../../dev/seed/seed-competitors', () => ({ COMPETITORS: [], seedCompetitors: vi.fn() }));
vi.spyOn(console, 'log').mockImplementation(() => undefined);

let databaseUrl;
let stateDirectory;

beforeEach(() => {
  databaseUrl = createTestDatabaseUrl();
  stateDirectory = mkdtempSync(join(tmpdir(), 'hirebell-seed-'));
});

afterEach(async () => {
  await dropDatabase(databaseUrl);
  rmSync(stateDirectory, { recursive: true, force: true });
});

/** Starts and stops the environment with a seed that signs up `login`. Returns the stored users' emails. */
async function runStartup(login, { isInterrupted = false } = {}) {
  seedCafe.mockImplementation(async (environment) => {
    await new ApiClient(environment.backendUrl).post('/auth/signup', login);
    if (!isInterrupted) return;
    await environment.stop();
    throw new Error('Interrupted');
  });
  await (await startSeededEnvironment(await reserveEnvironmentPorts(), stateDirectory, { databaseUrl })).stop();
  return (await selectExistingRows(databaseUrl, 'SELECT email FROM ??.users')).map(({ email }) => email);
}

test('the next start discards an interrupted seed, and keeps a complete one', async () => {
  await expect(runStartup(TEST_LOGINS.member, { isInterrupted: true })).rejects.toThrow('Interrupted');
  const stalePath = join(stateDirectory, 'stale.json');
  writeFileSync(stalePath, '{}');

  expect(await runStartup(TEST_LOGINS.owner)).toEqual([TEST_LOGINS.owner.email]);
  expect(existsSync(stalePath)).toBe(false);
  expect(await runStartup(TEST_LOGINS.member)).toEqual([TEST_LOGINS.owner.email]);
});

test('a database with an account that the seed does not create is never discarded', async () => {
  const otherLogin = { ...TEST_LOGINS.owner, email: 'developer@example.com' };
  await expect(runStartup(otherLogin, { isInterrupted: true })).rejects.toThrow('Interrupted');
  expect(await runStartup(TEST_LOGINS.owner)).toEqual([otherLogin.email]);
});
