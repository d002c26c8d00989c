import { randomUUID } from 'node:crypto';
import { open, unlink, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import pLimit, { type LimitFunction } from 'p-limit';

const MAX_BUFFERED_BYTES = 256 * 1024;
/** A body sent one byte at a time would otherwise hold an object per byte. */
const MAX_BUFFERED_CHUNK_COUNT = 512;

export const largeUploadLimit = pLimit(2);

/** The file is unlinked, so its space is freed when it is closed or the process ends. */
async function openTemporaryFile(): Promise<FileHandle> {
  const filePath = join(tmpdir(), `hirebell-upload-${randomUUID()}`);
  const file = await open(filePath, 'wx+', 0o600);
  await unlink(filePath);
  return file;
}

/** Holds an upload in memory while it is small, and otherwise in a temporary file. */
class Spool {
  file: FileHandle | undefined;
  private readonly chunks: Buffer[] = [];
  private byteCount = 0;
  private writtenByteCount = 0;
  private writeFailure: { error: unknown } | undefined;

  /** readContent() throws a write error instead, because a sender can be answered only after its last byte. */
  async appendChunk(chunk: Buffer): Promise<void> {
    if (this.writeFailure) return;
    this.chunks.push(chunk);
    this.byteCount += chunk.length;
    if (this.byteCount - this.writtenByteCount > MAX_BUFFERED_BYTES || this.chunks.length > MAX_BUFFERED_CHUNK_COUNT)
      await this.flushChunks().catch((error: unknown) => (this.writeFailure = { error }));
  }

  async readContent(): Promise<Buffer> {
    if (this.writeFailure) throw this.writeFailure.error;
    if (!this.file) return Buffer.concat(this.chunks);
    await this.flushChunks();
    return this.file.readFile();
  }

  private async flushChunks(): Promise<void> {
    this.file ??= await openTemporaryFile();
    // A positional write leaves the file offset at 0, where readFile() starts.
    this.writtenByteCount += (await this.file.writev(this.chunks.splice(0), this.writtenByteCount)).bytesWritten;
    // When the disk fills up after the first byte, writev() reports a short count and no error.
    if (this.writtenByteCount !== this.byteCount)
      throw new Error(`writev() wrote ${this.writtenByteCount} of ${this.byteCount} bytes to ${tmpdir()}`);
  }
}

/**
 * Reads `source` to its end, then calls `operation` with its content. `limit` bounds the number of large uploads in
 * memory. An upload joins that queue only after its last byte, so a slow or stalled sender delays nobody.
 */
export async function processUpload<Result>(
  source: AsyncIterable<Buffer>,
  operation: (content: Buffer) => Promise<Result>,
  limit: LimitFunction = largeUploadLimit,
): Promise<Result> {
  const spool = new Spool();
  try {
    for await (const chunk of source) await spool.appendChunk(chunk);
    const runOperation = async () => operation(await spool.readContent());
    return await (spool.file ? limit(runOperation) : runOperation());
  } finally {
    await spool.file?.close();
  }
}
