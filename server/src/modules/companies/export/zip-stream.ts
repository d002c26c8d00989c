import { addAbortSignal, PassThrough, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

import { ZipFile } from 'yazl';

export interface ZipEntry {
  path: string;
  content: string | Buffer | AsyncIterable<string | Buffer>;
  /** Set for a format that is already compressed. */
  isStored?: boolean;
}

/**
 * Requests an entry only after the previous one has been read, so a slow client holds one open file and one batch
 * of rows. A failure destroys the stream, so that a partial archive never looks complete.
 */
export function createZipStream(entries: AsyncIterable<ZipEntry>, mtime: Date): Readable {
  const zipFile = new ZipFile();
  const output = zipFile.outputStream.pipe(new PassThrough());
  const abortController = new AbortController();
  output.once('close', () => abortController.abort());
  const destroyOutput = (error: Error) => output.destroy(error);
  zipFile.on('error', destroyOutput);

  // yazl keeps each entry's callback until the end, so one shared callback lets finished streams be collected.
  let source: Readable;
  const provideSource = (callback: (error: null, stream: Readable) => void) => callback(null, source);

  async function addEntries(): Promise<void> {
    for await (const { path, content, isStored } of entries) {
      source = addAbortSignal(
        abortController.signal,
        content instanceof Readable ? content : Readable.from(content, { objectMode: false }),
      );
      zipFile.addReadStreamLazy(path, { mtime, compress: !isStored }, provideSource);
      await finished(source);
    }
    zipFile.end();
  }

  addEntries().catch(destroyOutput);
  return output;
}
