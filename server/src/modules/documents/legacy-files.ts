// Release 1.0.0 stored a document as `<id>`, with its metadata in `<id>.json`. Release 1.1.0 stored it as
// `<id>.document`, after a metadata header of HEADER_BYTES.

import { FileNotFoundError, type FileStore } from '../../adapters/file-store';
import type { Context } from '../../platform/context';
import { parseJsonColumn } from '../../platform/database/columns';
import type { TableRow } from '../../platform/database/schema';
import { runTransaction } from '../../platform/database/transaction';
import { isDuplicateKeyError } from '../../platform/errors';
import { createDocumentRow, getDocumentFileKey } from './document-files';
import type { StoredDocument } from './stored-document';

const HEADER_BYTES = 4096;
const BATCH_SIZE = 8;

/** Returns the key under which this release stores what any release stored under `key`. */
export function getMigratedKey(key: string): string {
  return key.replace(/(\/documents\/[\w-]+)\.(?:document|json)$/, '$1');
}

/** Prefers `<key>.document`, because an interrupted migration can leave a partial `<key>` beside it. */
async function readLegacyContent(fileStore: FileStore, key: string): Promise<{ content: Buffer; isPlain: boolean }> {
  try {
    return { content: (await fileStore.readFile(`${key}.document`)).subarray(HEADER_BYTES), isPlain: false };
  } catch (error) {
    if (!(error instanceof FileNotFoundError)) throw error;
    return { content: await fileStore.readFile(key), isPlain: true };
  }
}

/** Returns what this release stores under `key`, from the files of any release. */
export async function readMigratedFile(fileStore: FileStore, key: string): Promise<Buffer> {
  return key.includes('/documents/') ? (await readLegacyContent(fileStore, key)).content : fileStore.readFile(key);
}

/** Writes the new file, commits its row, and only then deletes the old file, so it can stop and rerun at any step. */
async function migrateDocument(context: Context, document: StoredDocument): Promise<void> {
  const key = getDocumentFileKey(document);
  const { content, isPlain } = await readLegacyContent(context.fileStore, key);
  await runTransaction(context, async ({ database, fileStore }) => {
    // Another instance's insert waits for this uncommitted row and then fails, so a file has one writer.
    await database.insertInto('documents').values(createDocumentRow(document, content)).execute();
    if (!isPlain) await fileStore.writeFile(key, content);
  }).catch((error: unknown) => {
    if (!isDuplicateKeyError(error)) throw error;
  });
  await context.fileStore.deleteFiles(isPlain ? `${key}.json` : `${key}.document`);
}

/** Returns the keys of the missing files. Their row is kept, because their volume may only be unmounted. */
async function migrateRow(context: Context, { id, documents }: TableRow<'unmigrated_documents'>): Promise<string[]> {
  const missingKeys: string[] = [];
  for (const document of parseJsonColumn(documents)) {
    await migrateDocument(context, document).catch((error: unknown) => {
      if (!(error instanceof FileNotFoundError)) throw error;
      missingKeys.push(getDocumentFileKey(document));
    });
  }
  if (missingKeys.length === 0)
    await context.database.deleteFrom('unmigrated_documents').where('id', '=', id).execute();
  return missingKeys;
}

/** Converts the documents of earlier releases. Several instances may run it at once. */
export async function migrateLegacyFiles(context: Context): Promise<void> {
  const { database, logger } = context;
  const query = database.selectFrom('unmigrated_documents').selectAll().orderBy('id').limit(BATCH_SIZE);
  const missingKeys: string[] = [];
  let rows = await query.execute();
  if (rows.length > 0) logger.info('Migrating the documents of an earlier release');
  while (rows.length > 0) {
    for (const result of await Promise.allSettled(rows.map((row) => migrateRow(context, row)))) {
      if (result.status === 'rejected') throw result.reason;
      missingKeys.push(...result.value);
    }
    rows = await query.where('id', '>', Math.max(...rows.map(({ id }) => id))).execute();
  }
  if (missingKeys.length > 0) {
    const details = { missingCount: missingKeys.length, firstKey: missingKeys[0] };
    logger.error(details, 'Documents to migrate are missing from the file store; the next start tries them again');
  }
}
