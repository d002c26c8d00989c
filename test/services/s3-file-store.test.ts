import { hash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createDirectoryFileStore } from '@hirebell/server/adapters/directory-file-store';
import { createS3FileStore } from '@hirebell/server/adapters/s3-file-store';
import { copyFileDirectory } from '@hirebell/server/modules/operator/copy-files';
import { createDatabase } from '@hirebell/server/platform/database/connection';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { dropDatabase } from '../../dev/database-admin';
import { defineFileStoreTests } from '../support/file-store-contract';
import { runNodeProcess, serverBundleDirectory, startProductionEnvironment } from '../support/production-server';
import {
  getSnapshotContents,
  readSnapshot,
  restoreSnapshotDatabase,
  restoreSnapshotFiles,
  snapshotFileNames,
} from '../support/release-snapshots';
import { createTestBucket } from './support/buckets';

let environment;
beforeAll(async () => void (environment = await startProductionEnvironment()));
afterAll(() => environment.stop());

function runCopyCommand(directory, variables) {
  const nodeArguments = [join(serverBundleDirectory, 'operator.js'), 'copy-files', directory];
  return runNodeProcess(nodeArguments, variables);
}

describe('the FileStore contract', () => defineFileStoreTests(async () => (await createTestBucket()).fileStore));

test('deleteFiles removes more keys than one page of a listing holds', async () => {
  const { fileStore, listKeys } = await createTestBucket();
  for (let batchIndex = 0; batchIndex < 21; batchIndex++) {
    const keys = Array.from({ length: 48 }, (_value, index) => `companies/large/${batchIndex}-${index}`);
    await Promise.all(keys.map((key) => fileStore.writeFile(key, Buffer.alloc(0))));
  }
  expect(await listKeys()).toHaveLength(1000);
  await fileStore.deleteFiles('companies/large');
  expect(await listKeys()).toEqual([]);
});

test('a wrong secret key is not mistaken for a missing file, and ends start-up with one line', async () => {
  const variables = { ...(await createTestBucket()).variables, S3_SECRET_ACCESS_KEY: 'wrong' };
  const fileStore = createS3FileStore(variables);
  await expect(fileStore.readFile('companies/file')).rejects.toMatchObject({ name: 'SignatureDoesNotMatch' });

  const instance = environment.spawnInstance(variables);
  expect(await instance.exit).toBe(1);
  expect(instance.readLog()).toMatch(/^Cannot use S3_BUCKET: .*signature.*\n$/);
});

test('copy-files refuses a directory that is not a FILE_DIRECTORY', async () => {
  expect(await runCopyCommand(environment.stateDirectory, (await createTestBucket()).variables)).toEqual({
    exitCode: 1,
    output: expect.stringContaining('pass the path of FILE_DIRECTORY'),
  });
});

test.each(snapshotFileNames)('copy-files resumes a copy of the files of %s, and the server uses them', async (name) => {
  const snapshot = readSnapshot(name);
  const expectedContents = getSnapshotContents(snapshot);
  const expectedKeys = Object.keys(expectedContents).sort();
  const directory = join(environment.stateDirectory, name);
  const source = createDirectoryFileStore(directory);
  await restoreSnapshotFiles(snapshot, source);
  await source.writeFile('temporary/upload', Buffer.from('abandoned'));
  await writeFile(join(directory, 'companies/.DS_Store'), '');
  // What a migration that was interrupted in its first write leaves.
  const legacyKey = Object.keys(snapshot.files).find((key) => key.endsWith('.document'));
  if (legacyKey) await source.writeFile(legacyKey.replace('.document', ''), Buffer.from('%P'));

  const { fileStore, listKeys, variables } = await createTestBucket();
  const writes = [];
  function writeFirstFiles(key, content) {
    if (writes.length === 3) throw new Error('Simulated interruption');
    writes.push(fileStore.writeFile(key, writes.length === 0 ? content.subarray(1) : content));
  }
  await expect(copyFileDirectory(directory, { ...fileStore, writeFile: writeFirstFiles })).rejects.toThrow('Simulated');
  await Promise.all(writes);
  const { exitCode, output } = await runCopyCommand(directory, variables);
  expect(exitCode, output).toBe(0);
  expect(JSON.parse(output)).toMatchObject({ copiedFileCount: expectedKeys.length - 2, skippedFileCount: 2 });
  expect(await listKeys()).toEqual(expectedKeys);
  for (const key of expectedKeys) expect((await fileStore.readFile(key)).equals(expectedContents[key]), key).toBe(true);

  const databaseUrl = await restoreSnapshotDatabase(snapshot, ['DELETE FROM tasks']);
  const database = createDatabase(databaseUrl, 1);
  onTestFinished(() => database.destroy().then(() => dropDatabase(databaseUrl)));
  await (await environment.startInstance({ ...variables, DATABASE_URL: databaseUrl })).stop();
  expect(await database.selectFrom('unmigrated_documents').selectAll().execute()).toEqual([]);
  const documents = await database.selectFrom('documents').selectAll().execute();
  expect(documents).not.toEqual([]);
  for (const { companyId, id, contentHash } of documents)
    expect(hash('sha256', await fileStore.readFile(`companies/${companyId}/documents/${id}`))).toBe(contentHash);
});
