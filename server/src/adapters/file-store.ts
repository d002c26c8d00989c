import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rm, unlink, type FileHandle } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';

import { getErrorCode } from '../platform/errors';

/** Immutable files under generated keys. A key is a relative path, and never contains a user's file name. */
export interface FileStore {
  /** Writes the concatenation of `chunks`, and resolves once it is on durable storage. */
  writeFile(key: string, ...chunks: Uint8Array[]): Promise<void>;
  readFile(key: string): Promise<Buffer>;
  /** `range.end` is inclusive. */
  openReadStream(key: string, range?: { start?: number; end?: number }): Promise<Readable>;
  /** Deletes the file at `key`, or every file below it. A missing key is not an error. */
  deleteFiles(key: string): Promise<void>;
  /** Opens a file without a key, whose space is freed when it is closed or the process ends. */
  openTemporaryFile(): Promise<FileHandle>;
}

const KEY_PATTERN = /^[\w-]+(\/[\w-]+)*(\.\w+)?$/;

/** Every file of a company is below one key, so that closing the company deletes them together. */
export function getCompanyFileKey(companyId: string, ...segments: string[]): string {
  return ['companies', companyId, ...segments].join('/');
}

function createFile(filePath: string): Promise<FileHandle> {
  return open(filePath, 'w+').catch(async (error: unknown) => {
    if (getErrorCode(error) !== 'ENOENT') throw error;
    await mkdir(dirname(filePath), { recursive: true });
    return open(filePath, 'w+');
  });
}

/** Writes `chunks` at the file's current position. */
export async function writeChunks(file: FileHandle, chunks: Uint8Array[]): Promise<void> {
  const byteCount = chunks.reduce((sum, chunk) => sum + chunk.length, 0);
  // When the disk fills up after the first byte, writev() reports a short count and no error.
  const { bytesWritten } = await file.writev(chunks);
  if (bytesWritten !== byteCount) throw new Error(`writev() wrote ${bytesWritten} of ${byteCount} bytes`);
}

export function createDirectoryFileStore(rootDirectory: string): FileStore {
  function resolveKey(key: string): string {
    if (!KEY_PATTERN.test(key)) throw new Error(`File key "${key}" does not match ${KEY_PATTERN}`);
    return join(rootDirectory, key);
  }

  return {
    async writeFile(key, ...chunks) {
      const file = await createFile(resolveKey(key));
      try {
        await writeChunks(file, chunks);
        await file.sync();
      } finally {
        await file.close();
      }
    },
    readFile: (key) => readFile(resolveKey(key)),
    openReadStream: async (key, range) => (await open(resolveKey(key))).createReadStream(range),
    deleteFiles: (key) => rm(resolveKey(key), { recursive: true, force: true }),
    async openTemporaryFile() {
      const filePath = resolveKey(`temporary/${randomUUID()}`);
      const file = await createFile(filePath);
      await unlink(filePath);
      return file;
    },
  };
}
