import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { createConnection } from 'mysql2/promise';

import { prepareDatabase } from '../../dev/database-admin';
import { createTestDatabaseUrl } from './test-environment';

const DOCUMENT_HEADER_BYTES = 4096;

const snapshotDirectory = join(import.meta.dirname, '../releases');
export const snapshotFileNames = readdirSync(snapshotDirectory).filter((fileName) => fileName.endsWith('.json.gz'));

export function readSnapshot(fileName) {
  return JSON.parse(gunzipSync(readFileSync(join(snapshotDirectory, fileName))));
}

/** Returns the URL of a new database with the release's schema and rows. `extraStatements` run after its inserts. */
export async function restoreSnapshotDatabase(snapshot, extraStatements = []) {
  const databaseUrl = createTestDatabaseUrl();
  await prepareDatabase(databaseUrl, snapshot.lastMigrationName);
  const connection = await createConnection({ uri: databaseUrl, multipleStatements: true });
  await connection.query(['SET foreign_key_checks = 0', ...snapshot.insertStatements, ...extraStatements].join(';'));
  await connection.end();
  return databaseUrl;
}

export async function restoreSnapshotFiles(snapshot, fileStore) {
  await Promise.all(
    Object.entries(snapshot.files).map(([key, base64]) => fileStore.writeFile(key, Buffer.from(base64, 'base64'))),
  );
}

/** Returns the bytes that users sent, by the key that the current release gives them. */
export function getSnapshotContents(snapshot) {
  return Object.fromEntries(
    Object.entries(snapshot.files)
      .filter(([key]) => !key.endsWith('.json'))
      .map(([key, base64]) => [
        key.replace('.document', ''),
        Buffer.from(base64, 'base64').subarray(key.endsWith('.document') ? DOCUMENT_HEADER_BYTES : 0),
      ]),
  );
}
