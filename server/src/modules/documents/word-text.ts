import { execFile } from 'node:child_process';
import { pipeline, type Readable } from 'node:stream';
import { promisify } from 'node:util';

import pLimit from 'p-limit';

import { resolveAssetPath } from '../../platform/assets/asset-files';
import { HttpError } from '../../platform/http/http-error';

const MAX_PENDING_COUNT = 4;
const MAX_OUTPUT_BYTES = 2 * 1024 * 1024;
const EXTRACTION_TIMEOUT_MS = 10_000;

const executeFile = promisify(execFile);
// One process at a time bounds the memory.
const extractionLimit = pLimit(1);

async function runExtraction(content: Readable): Promise<string> {
  try {
    const execution = executeFile(process.execPath, [resolveAssetPath('processes/extract-word-text.js')], {
      env: {},
      timeout: EXTRACTION_TIMEOUT_MS,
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
      `The Word file is damaged, or exceeds ${EXTRACTION_TIMEOUT_MS} ms, ${MAX_OUTPUT_BYTES} bytes of text or the memory limit`,
    );
  } finally {
    content.destroy();
  }
}

/**
 * Returns the text of a Word 97–2003 file. Its parser loops and allocates without bound on a cyclic sector
 * chain, so it runs in a child process: exhausting a worker thread's heap can abort the whole server.
 */
export async function extractWordText(openContent: () => Promise<Readable>): Promise<string> {
  if (extractionLimit.activeCount + extractionLimit.pendingCount >= MAX_PENDING_COUNT)
    throw new HttpError(503, 'converter_busy', `${MAX_PENDING_COUNT} Word conversions are already pending`);

  return extractionLimit(async () => runExtraction(await openContent()));
}
