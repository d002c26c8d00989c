// A document is one file, `<id>.document`: its metadata as JSON padded to HEADER_BYTES, then its content. The routes
// read that copy of the metadata, so they do not depend on the table that references the document.
// Release 1.0.0 stored two files, `<id>.json` and `<id>`, which are still read and deleted.

import type { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';

import { getCompanyFileKey } from '../../adapters/file-store';
import type { Context } from '../../platform/context';
import { getErrorCode } from '../../platform/errors';
import { enqueueFileDeletions } from '../../platform/files/file-deletion';
import { createNotFoundError } from '../../platform/http/http-error';
import { storedDocumentSchema, type StoredDocument } from './stored-document';

const HEADER_BYTES = 4096;

export type DocumentKey = Pick<StoredDocument, 'companyId' | 'id'>;

function getFileKeys({ companyId, id }: DocumentKey) {
  const baseKey = getCompanyFileKey(companyId, 'documents', id);
  return { key: `${baseKey}.document`, legacyMetadataKey: `${baseKey}.json`, legacyContentKey: baseKey };
}

function handleMissingFile<Result>(getFallback: () => Result) {
  return (error: unknown): Result => {
    if (getErrorCode(error) !== 'ENOENT') throw error;
    return getFallback();
  };
}

export function writeDocument({ fileStore }: Context, document: StoredDocument, content: Buffer): Promise<void> {
  const header = Buffer.alloc(HEADER_BYTES, ' ');
  header.set(Buffer.from(JSON.stringify(document)));
  return fileStore.writeFile(getFileKeys(document).key, header, content);
}

export async function getDocument({ fileStore }: Context, document: DocumentKey): Promise<StoredDocument> {
  const { key, legacyMetadataKey } = getFileKeys(document);
  const metadata = await fileStore
    .openReadStream(key, { end: HEADER_BYTES - 1 })
    .catch(handleMissingFile(() => fileStore.openReadStream(legacyMetadataKey)))
    .catch(handleMissingFile(() => Promise.reject(createNotFoundError('Document', document.id))));
  return storedDocumentSchema.parse(await json(metadata));
}

export function openDocument({ fileStore }: Context, document: DocumentKey): Promise<Readable> {
  const { key, legacyContentKey } = getFileKeys(document);
  return fileStore
    .openReadStream(key, { start: HEADER_BYTES })
    .catch(handleMissingFile(() => fileStore.openReadStream(legacyContentKey)));
}

export function readDocument({ fileStore }: Context, document: DocumentKey): Promise<Buffer> {
  const { key, legacyContentKey } = getFileKeys(document);
  return fileStore.readFile(key).then(
    (file) => file.subarray(HEADER_BYTES),
    handleMissingFile(() => fileStore.readFile(legacyContentKey)),
  );
}

/** Deletes a document that was just written and that no row references. */
export function deleteDocument({ fileStore }: Context, document: DocumentKey): Promise<void> {
  return fileStore.deleteFiles(getFileKeys(document).key);
}

export function enqueueDocumentDeletions(transaction: Context, documents: DocumentKey[]): Promise<void> {
  const keys = documents.flatMap((document) => Object.values(getFileKeys(document)));
  return enqueueFileDeletions(transaction, [...new Set(keys)]);
}
