import { execFile } from 'node:child_process';
import { pipeline, Readable } from 'node:stream';
import { promisify } from 'node:util';

import { getDocumentFormat } from '@hirebell/contracts/documents';
import pLimit from 'p-limit';

import { resolveAssetPath } from '../../platform/assets/asset-files';
import type { Context } from '../../platform/context';
import { HttpError } from '../../platform/http/http-error';
import { highMemoryLimit } from '../../platform/uploads/memory-limit';
import { largeUploadLimit } from '../../platform/uploads/process-upload';
import { readDocument } from './document-files';
import type { StoredDocument } from './stored-document';

const MAX_PENDING_COUNT = 4;
const MAX_OUTPUT_BYTES = 2 * 1024 * 1024;
const VIEWER_TIMEOUT_MS = 10_000;
/** Nobody waits for this extraction, and it is not repeated, so it allows for a busy server. */
const BACKGROUND_TIMEOUT_MS = 30_000;
const MAX_SEARCHABLE_LENGTH = 50_000;
const SEARCHABLE_FORMATS = ['pdf', 'docx', 'doc', 'text'];

type Parser = 'pdf' | 'word';

const executeFile = promisify(execFile);
// One process at a time bounds the memory.
const viewerLimit = pLimit(1);

/**
 * A parser can loop and allocate without bound on a crafted file, so it runs in a child process: exhausting a worker
 * thread's heap can abort the whole server.
 */
async function runExtraction(content: Readable, parser: Parser, timeoutMs: number): Promise<string> {
  try {
    const execution = executeFile(process.execPath, [resolveAssetPath('processes/extract-text.js'), parser], {
      env: {},
      timeout: timeoutMs,
      killSignal: 'SIGKILL',
      maxBuffer: MAX_OUTPUT_BYTES,
    });
    // EPIPE means that the process ended early, which `execution` reports.
    if (execution.child.stdin) pipeline(content, execution.child.stdin, () => undefined);
    return (await execution).stdout;
  } catch {
    throw new HttpError(
      422,
      'document_unreadable',
      `The file is damaged, or exceeds ${timeoutMs} ms, ${MAX_OUTPUT_BYTES} bytes of text or the memory limit`,
    );
  } finally {
    content.destroy();
  }
}

/** Returns the text of a Word 97–2003 file, for the viewer. */
export async function extractWordText(openContent: () => Promise<Readable>): Promise<string> {
  if (viewerLimit.activeCount + viewerLimit.pendingCount >= MAX_PENDING_COUNT)
    throw new HttpError(503, 'converter_busy', `${MAX_PENDING_COUNT} Word conversions are already pending`);

  return viewerLimit(async () => runExtraction(await openContent(), 'word', VIEWER_TIMEOUT_MS));
}

/** Queues behind the waiting uploads, so that its process does not add to the memory of a burst. */
function runBackgroundExtraction(content: Buffer, parser: Parser): Promise<string> {
  return largeUploadLimit(() => highMemoryLimit(runExtraction, Readable.from(content), parser, BACKGROUND_TIMEOUT_MS));
}

export function hasSearchableText({ mimeType }: StoredDocument): boolean {
  return SEARCHABLE_FORMATS.includes(getDocumentFormat(mimeType) ?? '');
}

/**
 * Returns the start of a document's text, or '' when it cannot be parsed. It rejects only when the file store does.
 */
export async function extractSearchableText(context: Context, document: StoredDocument): Promise<string> {
  const format = getDocumentFormat(document.mimeType);
  const content = await readDocument(context, document);
  try {
    const text =
      format === 'text'
        ? content.toString()
        : await runBackgroundExtraction(content, format === 'pdf' ? 'pdf' : 'word');
    return text.slice(0, MAX_SEARCHABLE_LENGTH);
  } catch {
    context.logger.info({ documentId: document.id }, 'Text extraction failed, so the document is not searchable');
    return '';
  }
}
