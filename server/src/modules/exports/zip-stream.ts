import { once } from 'node:events';
import { addAbortSignal, PassThrough, Readable } from 'node:stream';
import { promisify } from 'node:util';

import ZipStream from 'zip-stream';

const BLOCK_BYTES = 64 * 1024;

export interface ZipEntry {
  path: string;
  content: string | Buffer | Readable;
  /** Set for a format that is already compressed. */
  isStored?: boolean;
}

/**
 * Requests an entry only after the previous one has been read, so a slow client holds one open file and one batch
 * of rows. A failure destroys the stream, so that a partial archive never looks complete.
 */
export function createZipStream(entries: AsyncIterable<ZipEntry>, date: Date): Readable {
  const archive = new ZipStream();
  const addEntry = promisify(archive.entry.bind(archive));
  const output = new PassThrough();
  const abortController = new AbortController();
  const { signal } = abortController;

  // The archive emits each header field as a chunk, which would cost one socket write each.
  const chunks: Buffer[] = [];
  let byteCount = 0;
  let isFinishing = false;
  archive.on('data', (chunk: Buffer) => {
    chunks.push(chunk);
    byteCount += chunk.length;
    if (byteCount < BLOCK_BYTES) return;
    byteCount = 0;
    // The central directory is written synchronously, so a pause would only buffer it in its far larger unjoined form.
    if (!output.write(Buffer.concat(chunks.splice(0))) && !isFinishing) archive.pause();
  });
  const destroyOutput = (error: Error) => output.destroy(error);
  archive.on('end', () => output.end(Buffer.concat(chunks))).on('error', destroyOutput);
  output.on('drain', () => archive.resume());
  output.once('close', () => {
    abortController.abort();
    // Lets the current entry fail, which ends the iteration of `entries`.
    archive.removeAllListeners('data').resume();
  });

  async function addEntries(): Promise<void> {
    for await (const { path, content, isStored } of entries) {
      const source = content instanceof Readable ? addAbortSignal(signal, content) : content;
      await addEntry(source, { name: path, date, store: isStored });
      signal.throwIfAborted();
      while (output.writableNeedDrain) await once(output, 'drain', { signal });
    }
    isFinishing = true;
    archive.finalize();
  }

  addEntries().catch(destroyOutput);
  return output;
}
