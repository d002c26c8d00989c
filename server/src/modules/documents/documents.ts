import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';

import { getDocumentFormat, type DocumentLinks } from '@hirebell/contracts/documents';
import { splitFileName } from '@hirebell/contracts/file-names';
import { normalizeSingleLineText, truncateText } from '@hirebell/contracts/text';

import { getCompanyFileKey } from '../../adapters/file-store';
import { enqueueFileDeletions } from '../../company-files';
import type { Context } from '../../context';
import { storedDocumentSchema, type StoredDocument } from '../../database/stored-document';
import { getErrorCode } from '../../errors';
import { createNotFoundError } from '../../http/http-error';
import { createSignedUrl } from '../../http/signed-url';
import { detectMimeType } from './mime-type';

const MAX_FILE_NAME_LENGTH = 200;
// These can display "fdp.exe" as "exe.pdf".
const BIDIRECTIONAL_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;

type DocumentKey = Pick<StoredDocument, 'companyId' | 'id'>;

function getContentKey({ companyId, id }: DocumentKey): string {
  return getCompanyFileKey(companyId, 'documents', id);
}

// The routes read this copy, so they do not depend on the table that references the document.
function getMetadataKey(document: DocumentKey): string {
  return `${getContentKey(document)}.json`;
}

function normalizeFileName(fileName: string): string {
  const baseName = normalizeSingleLineText(fileName.replace(BIDIRECTIONAL_CONTROLS, '').split(/[/\\]/).at(-1) ?? '');
  const { stem, extension } = splitFileName(baseName);
  return truncateText(stem || 'document', MAX_FILE_NAME_LENGTH - extension.length) + extension;
}

/** Resolves once the file is on durable storage. Call it before the transaction that stores the result. */
export async function storeDocument(
  { fileStore }: Context,
  companyId: string,
  { fileName, content }: { fileName: string; content: Buffer },
): Promise<StoredDocument> {
  const document = {
    id: randomUUID(),
    companyId,
    fileName: normalizeFileName(fileName),
    mimeType: await detectMimeType(content),
    byteCount: content.length,
  };
  await Promise.all([
    fileStore.writeFile(getContentKey(document), content),
    fileStore.writeFile(getMetadataKey(document), Buffer.from(JSON.stringify(document))),
  ]);
  return document;
}

export async function deleteDocument({ fileStore }: Context, document: DocumentKey): Promise<void> {
  await fileStore.deleteFiles(getMetadataKey(document));
  await fileStore.deleteFiles(getContentKey(document));
}

export function enqueueDocumentDeletions(transaction: Context, documents: DocumentKey[]): Promise<void> {
  const keys = documents.flatMap((document) => [getMetadataKey(document), getContentKey(document)]);
  return enqueueFileDeletions(transaction, [...new Set(keys)]);
}

export function openDocument({ fileStore }: Context, document: DocumentKey): Promise<Readable> {
  return fileStore.openReadStream(getContentKey(document));
}

export function readDocument({ fileStore }: Context, document: DocumentKey): Promise<Buffer> {
  return fileStore.readFile(getContentKey(document));
}

export async function getDocument({ fileStore }: Context, key: DocumentKey): Promise<StoredDocument> {
  const metadata = await fileStore.readFile(getMetadataKey(key)).catch((error: unknown) => {
    throw getErrorCode(error) === 'ENOENT' ? createNotFoundError('Document', key.id) : error;
  });
  return storedDocumentSchema.parse(JSON.parse(metadata.toString()));
}

export function createDocumentUrl(
  context: Context,
  userId: string,
  { companyId, id }: DocumentKey,
  resource: 'file' | 'viewer' | 'text',
): string {
  return createSignedUrl(context, userId, `/documents/${companyId}/${id}/${resource}`);
}

/** The links work only while `userId` is an active member of the document's company. */
export function describeDocument(context: Context, userId: string, document: StoredDocument): DocumentLinks {
  const { id, fileName, mimeType, byteCount } = document;
  return {
    id,
    fileName,
    mimeType,
    byteCount,
    fileUrl: createDocumentUrl(context, userId, document, 'file'),
    viewerUrl: getDocumentFormat(mimeType) ? createDocumentUrl(context, userId, document, 'viewer') : null,
  };
}
