// A document is a file with the sender's bytes, and a row of `documents`. A row is committed only after its file is durable.

import { hash } from 'node:crypto';
import type { Readable } from 'node:stream';

import { getCompanyFileKey } from '../../adapters/file-store';
import type { Context } from '../../platform/context';
import type { TableRow } from '../../platform/database/schema';
import { enqueueFileDeletions } from '../../platform/files/file-deletion';
import { createNotFoundError, HttpError } from '../../platform/http/http-error';
import type { DocumentKey, StoredDocument } from './stored-document';

export function getDocumentFileKey({ companyId, id }: DocumentKey): string {
  return getCompanyFileKey(companyId, 'documents', id);
}

export function createDocumentRow(document: StoredDocument, content: Buffer): TableRow<'documents'> {
  return { ...document, contentHash: hash('sha256', content) };
}

export async function writeDocument(context: Context, document: StoredDocument, content: Buffer): Promise<void> {
  await context.fileStore.writeFile(getDocumentFileKey(document), content);
  await context.database.insertInto('documents').values(createDocumentRow(document, content)).execute();
}

function selectDocument({ database }: Context, { companyId, id }: DocumentKey) {
  return database.selectFrom('documents').where(({ and }) => and({ companyId, id }));
}

export function getDocument(context: Context, key: DocumentKey): Promise<StoredDocument> {
  return selectDocument(context, key)
    .select(['id', 'companyId', 'fileName', 'mimeType', 'byteCount'])
    .executeTakeFirstOrThrow(() => createNotFoundError('Document', key.id));
}

/** Returns the SHA-256 of the content, or undefined when the document is missing. */
export async function findContentHash(context: Context, key: DocumentKey): Promise<string | undefined> {
  return (await selectDocument(context, key).select('contentHash').executeTakeFirst())?.contentHash;
}

export function openDocument({ fileStore }: Context, key: DocumentKey): Promise<Readable> {
  return fileStore.openReadStream(getDocumentFileKey(key));
}

export function readDocument({ fileStore }: Context, key: DocumentKey): Promise<Buffer> {
  return fileStore.readFile(getDocumentFileKey(key));
}

async function deleteRows({ database }: Context, keys: DocumentKey[]): Promise<void> {
  await database
    .deleteFrom('documents')
    .where(({ and, or }) => or(keys.map(({ companyId, id }) => and({ companyId, id }))))
    .execute();
}

/** Deletes a document that no other row references. Call it outside a transaction. */
export async function deleteDocument(context: Context, key: DocumentKey): Promise<void> {
  await deleteRows(context, [key]);
  await context.fileStore.deleteFiles(getDocumentFileKey(key));
}

/** Runs `commit`, which may reference the new `document`, and deletes the document when it certainly did not. */
export async function commitOrDeleteDocument<Result extends { isStored: boolean }>(
  context: Context,
  document: DocumentKey | null,
  commit: () => Promise<Result>,
): Promise<Result> {
  const result = await commit().catch(async (error: unknown) => {
    // After a database error the commit may have succeeded, so the file must stay.
    if (document && error instanceof HttpError) await deleteDocument(context, document);
    throw error;
  });
  if (document && !result.isStored) await deleteDocument(context, document);
  return result;
}

/** Call it in the transaction that drops the last reference to the documents. */
export async function enqueueDocumentDeletions(transaction: Context, keys: DocumentKey[]): Promise<void> {
  await deleteRows(transaction, keys);
  await enqueueFileDeletions(transaction, [...new Set(keys.map(getDocumentFileKey))]);
}
