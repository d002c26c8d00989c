import { randomUUID } from 'node:crypto';

import { getDocumentFormat, type DocumentLinks } from '@hirebell/contracts/documents';
import { splitFileName } from '@hirebell/contracts/file-names';
import { normalizeSingleLineText, truncateText } from '@hirebell/contracts/text';

import type { Context } from '../../platform/context';
import { createSignedUrl } from '../../platform/http/signed-url';
import { writeDocument } from './document-files';
import { detectMimeType } from './mime-type';
import type { DocumentKey, StoredDocument } from './stored-document';

const MAX_FILE_NAME_LENGTH = 200;
// These can display "fdp.exe" as "exe.pdf".
const BIDIRECTIONAL_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;
// Google Docs and macOS allow a name such as "CV 1/8/27.pdf", which is not a path.
const DATE_SLASHES = /(?<=\d)\/(?=\d)/g;

export interface NamedFile {
  fileName: string;
  content: Buffer;
}

function normalizeFileName(fileName: string): string {
  const path = fileName.replace(BIDIRECTIONAL_CONTROLS, '').replace(DATE_SLASHES, '-');
  const baseName = normalizeSingleLineText(path.split(/[/\\]/).at(-1) ?? '');
  const { stem, extension } = splitFileName(baseName);
  return truncateText(stem || 'document', MAX_FILE_NAME_LENGTH - extension.length) + extension;
}

/** Resolves once the file is on durable storage. Call it before the transaction that stores the result. */
export async function storeDocument(
  context: Context,
  companyId: string,
  { fileName, content }: NamedFile,
): Promise<StoredDocument> {
  const document = {
    id: randomUUID(),
    companyId,
    fileName: normalizeFileName(fileName),
    mimeType: await detectMimeType(content),
    byteCount: content.length,
  };
  await writeDocument(context, document, content);
  return document;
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
export function createDocumentLinks(context: Context, userId: string, document: StoredDocument): DocumentLinks {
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
