import type { FileHandle } from 'node:fs/promises';

import type { FileStore } from '../../adapters/file-store';
import { createMutex } from '../mutex';
import { openTemporaryFile } from './process-upload';

const MAX_SMALL_UPLOAD_BYTES = 512 * 1024;
/** Across all uploads of the process. */
const MAX_TOTAL_BUFFERED_BYTES = 8 * 1024 * 1024;
/** Counted for each buffered chunk, so that a body sent one byte at a time cannot hold millions of objects. */
const CHUNK_OVERHEAD_BYTES = 512;
const READ_CHUNK_BYTES = 64 * 1024;

type ContentOperation<Result> = (content: Buffer) => Result | Promise<Result>;

const loadExclusively = createMutex();
let totalBufferedBytes = 0;

/**
 * Bytes from a client. They stay in memory while they are few, and otherwise go to a temporary file as they arrive,
 * so neither large nor slow senders hold memory or wait for each other.
 */
export class Upload {
  length = 0;
  private readonly chunks: Buffer[] = [];
  private bufferedBytes = 0;
  private file: FileHandle | undefined;
  private writeFailure: { error: unknown } | undefined;

  constructor(private readonly fileStore: FileStore) {}

  get isLarge(): boolean {
    return this.length > MAX_SMALL_UPLOAD_BYTES;
  }

  /** A write error is thrown by the first read instead, so that the caller still receives the rest of its request. */
  async appendChunk(chunk: Buffer): Promise<void> {
    this.length += chunk.length;
    if (this.writeFailure) return;
    this.chunks.push(chunk);
    this.bufferedBytes += chunk.length + CHUNK_OVERHEAD_BYTES;
    totalBufferedBytes += chunk.length + CHUNK_OVERHEAD_BYTES;
    if (!this.file && !this.isLarge && totalBufferedBytes <= MAX_TOTAL_BUFFERED_BYTES) return;

    const chunks = this.removeChunks();
    try {
      this.file ??= await openTemporaryFile();
      await this.file.writeFile(Buffer.concat(chunks));
    } catch (error) {
      this.writeFailure = { error };
    }
  }

  assertWritten(): void {
    if (this.writeFailure) throw this.writeFailure.error;
  }

  async *readChunks(): AsyncGenerator<Buffer> {
    this.assertWritten();
    if (!this.file) return yield* this.chunks;
    for (let position = 0; position < this.length; position += READ_CHUNK_BYTES) {
      const byteCount = Math.min(READ_CHUNK_BYTES, this.length - position);
      yield await fillBuffer(this.file, Buffer.allocUnsafe(byteCount), position);
    }
  }

  /**
   * loadContent(), for one temporary file of the process at a time. Every other upload waits meanwhile, so
   * `operation` must be short and must not call useContent().
   */
  useContent<Result>(operation: ContentOperation<Result>): Promise<Result> {
    return this.file ? loadExclusively(() => this.loadContent(operation)) : this.loadContent(operation);
  }

  /**
   * Calls `operation` with the whole content, and then frees it without waiting for garbage collection, so
   * `operation` must not keep `content`. The caller limits the number of concurrent calls.
   */
  async loadContent<Result>(operation: ContentOperation<Result>): Promise<Result> {
    this.assertWritten();
    const { file, length } = this;
    if (!file) return operation(Buffer.concat(this.chunks));

    const memory = new ArrayBuffer(length, { maxByteLength: length });
    try {
      return await operation(await fillBuffer(file, Buffer.from(memory, 0, length), 0));
    } finally {
      memory.resize(0);
    }
  }

  async dispose(): Promise<void> {
    this.writeFailure = { error: new Error('The upload was read after dispose()') };
    this.removeChunks();
    await this.file?.close();
  }

  private removeChunks(): Buffer[] {
    totalBufferedBytes -= this.bufferedBytes;
    this.bufferedBytes = 0;
    return this.chunks.splice(0);
  }
}

async function fillBuffer(file: FileHandle, buffer: Buffer, position: number): Promise<Buffer> {
  for (let offset = 0; offset < buffer.length;) {
    const { bytesRead } = await file.read(buffer, offset, buffer.length - offset, position + offset);
    if (bytesRead === 0) throw new Error(`The temporary file ends at byte ${position + offset}`);
    offset += bytesRead;
  }
  return buffer;
}

export type FileContent = Buffer | Upload;

/** The uploads of one request or email, which are disposed together. */
export class UploadScope {
  private readonly uploads: Upload[] = [];

  constructor(private readonly fileStore: FileStore) {}

  createUpload(): Upload {
    const upload = new Upload(this.fileStore);
    this.uploads.push(upload);
    return upload;
  }

  async receiveUpload(source: AsyncIterable<Buffer>): Promise<Upload> {
    const upload = this.createUpload();
    for await (const chunk of source) await upload.appendChunk(chunk);
    return upload;
  }

  async dispose(): Promise<void> {
    await Promise.allSettled(this.uploads.splice(0).map((upload) => upload.dispose()));
  }
}
