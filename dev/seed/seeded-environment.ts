import { existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { BackendOptions } from '../backend';
import { dropDatabase, selectExistingRows } from '../database-admin';
import { startEnvironment, type Environment } from '../environment';
import type { Ports } from '../ports';
import { seedCafe } from './seed-cafe';
import { COMPETITORS, seedCompetitors } from './seed-competitors';
import { TEST_LOGINS } from './test-logins';

const SEED_EMAILS = [...Object.values(TEST_LOGINS), ...COMPETITORS].map(({ email }) => email);

async function listUserEmails(databaseUrl: string): Promise<string[]> {
  return (await selectExistingRows(databaseUrl, 'SELECT email FROM ??.users')).map(({ email }) => email);
}

/** Starts the environment, and seeds a database that has no user. An interrupted first start is discarded and repeated. */
export async function startSeededEnvironment(
  ports: Ports,
  stateDirectory: string,
  options: BackendOptions,
): Promise<Environment> {
  const { databaseUrl } = options;
  const markerPath = join(stateDirectory, 'seed-incomplete');

  if (existsSync(markerPath) && (await listUserEmails(databaseUrl)).every((email) => SEED_EMAILS.includes(email))) {
    console.log('Discarding the partial sample data of an interrupted start.');
    await dropDatabase(databaseUrl);
    rmSync(stateDirectory, { recursive: true });
  }
  // Only a database without tables gets the marker, so that discarding it loses nothing but sample data.
  if ((await selectExistingRows(databaseUrl, 'SHOW TABLES FROM ??')).length === 0) {
    mkdirSync(stateDirectory, { recursive: true });
    writeFileSync(markerPath, '');
  }

  const environment = await startEnvironment(ports, stateDirectory, options);
  if ((await listUserEmails(databaseUrl)).length === 0) {
    console.log('Seeding the empty database with a sample café.');
    await seedCafe(environment, TEST_LOGINS);
    await seedCompetitors(environment);
  }
  rmSync(markerPath, { force: true });
  return environment;
}
