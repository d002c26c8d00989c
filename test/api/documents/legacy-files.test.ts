import { hash } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';

import { createDirectoryFileStore } from '@hirebell/server/adapters/directory-file-store';
import { documentsModule } from '@hirebell/server/modules/documents/index';
import { createDatabase } from '@hirebell/server/platform/database/connection';
import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';

import { dropDatabase, prepareDatabase } from '../../../dev/database-admin';
import {
  getSnapshotContents,
  readSnapshot,
  restoreSnapshotDatabase,
  restoreSnapshotFiles,
} from '../../support/release-snapshots';

/** The snapshots reference files only as résumés. These make one an earlier submission's, and two an email's attachments. */
const MOVE_REFERENCE_STATEMENTS = [
  ...[0, 1, 2].map(
    (index) =>
      `SET @resume${index} = (SELECT resume FROM applicants WHERE resume IS NOT NULL ORDER BY id LIMIT ${index}, 1)`,
  ),
  `INSERT INTO earlier_submissions (applicantId, name, answers, resume, submittedAt)
    SELECT id, name, answers, resume, submittedAt FROM applicants WHERE resume = @resume0`,
  `UPDATE messages SET attachments = CONCAT('[', @resume1, ',', @resume2, ']') LIMIT 1`,
  'UPDATE applicants SET resume = NULL WHERE resume IN (@resume0, @resume1, @resume2)',
];

function throwInterruption() {
  throw new Error('Simulated interruption');
}

describe.each(['1.0.0', '1.1.0'])('the documents of release %s', (version) => {
  const snapshot = readSnapshot(`${version}.json.gz`);
  const documents = Object.entries(getSnapshotContents(snapshot))
    .filter(([key]) => key.includes('/documents/'))
    .map(([key, content]) => ({
      key,
      id: basename(key),
      byteCount: content.length,
      contentHash: hash('sha256', content),
    }))
    .toSorted((first, second) => (first.id < second.id ? -1 : 1));
  const logger = { info: vi.fn(), error: vi.fn() };
  let databaseUrl, database, directory, fileStore;

  const migrateFiles = (overrides) => documentsModule.migrateFiles({ database, fileStore, logger, ...overrides });
  const listDocuments = () => sql.raw(documentsModule.migrations['1702_list_unmigrated_documents']).execute(database);

  beforeAll(async () => {
    databaseUrl = await restoreSnapshotDatabase(snapshot, MOVE_REFERENCE_STATEMENTS);
    await prepareDatabase(databaseUrl);
    database = createDatabase(databaseUrl);
    directory = await mkdtemp(join(tmpdir(), 'hirebell-test-'));
    fileStore = createDirectoryFileStore(directory);
  });
  beforeEach(async () => {
    logger.error.mockClear();
    for (const table of ['documents', 'unmigrated_documents']) await database.deleteFrom(table).execute();
    await listDocuments();
    await fileStore.deleteFiles('companies');
    await restoreSnapshotFiles(snapshot, fileStore);
  });
  afterAll(async () => {
    await database.destroy();
    await Promise.all([dropDatabase(databaseUrl), rm(directory, { recursive: true })]);
  });

  async function expectMigrated() {
    const fileNames = await readdir(join(directory, dirname(documents[0].key)));
    expect(fileNames.toSorted()).toEqual(documents.map(({ id }) => id));
    const rows = await database
      .selectFrom('documents')
      .select(['id', 'byteCount', 'contentHash'])
      .orderBy('id')
      .execute();
    expect(documents).toMatchObject(rows);
    for (const { key, contentHash } of documents)
      expect(hash('sha256', await fileStore.readFile(key))).toBe(contentHash);
    // The next start has nothing left to read.
    await migrateFiles({ fileStore: { readFile: throwInterruption } });
  }

  const replaceFileOperation = (name, operation) => () => ({ fileStore: { ...fileStore, [name]: operation } });
  const interruptStatement = (kind) => () => ({
    database: database.withPlugin({
      transformQuery: ({ node }) => (node.kind === kind ? throwInterruption() : node),
      transformResult: async ({ result }) => result,
    }),
  });
  const interruptWrite = (byteCount) =>
    replaceFileOperation('writeFile', (key, content) =>
      fileStore.writeFile(key, content.subarray(0, byteCount)).then(throwInterruption),
    );
  const writeInterruptions = [
    ['during the write of the new file', interruptWrite(10)],
    ['between the write and the commit', interruptWrite(Infinity)],
  ];

  test.each([
    ['before the read', replaceFileOperation('readFile', throwInterruption)],
    ['before the insert', interruptStatement('InsertQueryNode')],
    // The content of 1.0.0 is already a plain file.
    ...(version === '1.1.0' ? writeInterruptions : []),
    ['before the deletion of the old file', replaceFileOperation('deleteFiles', throwInterruption)],
    ['after the deletion of the old file', interruptStatement('DeleteQueryNode')],
  ])('are whole after an interruption %s', async (_step, createOverrides) => {
    await expect(migrateFiles(createOverrides())).rejects.toThrow('Simulated interruption');
    await migrateFiles();
    await expectMigrated();
  });

  test('are each written at most once when they are listed twice and three instances start together', async () => {
    await listDocuments();
    const writeFile = vi.fn(fileStore.writeFile);
    await Promise.all([1, 2, 3].map(() => migrateFiles({ fileStore: { ...fileStore, writeFile } })));
    expect(writeFile).toHaveBeenCalledTimes(version === '1.1.0' ? documents.length : 0);
    expect(logger.error).not.toHaveBeenCalled();
    await expectMigrated();
  });

  test('are reported when their volume is not mounted, and migrated by the next start', async () => {
    await migrateFiles({ fileStore: createDirectoryFileStore(join(directory, 'empty')) });
    expect(logger.error.mock.calls).toMatchObject([[{ missingCount: documents.length }, expect.any(String)]]);
    await migrateFiles();
    await expectMigrated();
  });
});
