import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';

import { getErrorCode } from '../errors';

/** Immutable files under generated keys. A key is a relative path, and never contains a user's file name. */
export interface FileStore {
  /** Resolves once the content is on durable storage. */
  writeFile(key: string, content: Uint8Array): Promise<void>;
  readFile(key: string): Promise<Buffer>;
  openReadStream(key: string): Promise<Readable>;
  /** Deletes the file at `key`, or every file below it. A missing key is not an error. */
  deleteFiles(key: string): Promise<void>;
}

const KEY_PATTERN = /^[\w-]+(\/[\w-]+)*(\.\w+)?$/;

/** Every file of a company is below one key, so that closing the company deletes them together. */
export function getCompanyFileKey(companyId: string, ...segments: string[]): string {
  return ['companies', companyId, ...segments].join('/');
}

export function createDirectoryFileStore(rootDirectory: string): FileStore {
  function resolveKey(key: string): string {
    if (!KEY_PATTERN.test(key)) throw new Error(`File key "${key}" does not match ${KEY_PATTERN}`);
    return join(rootDirectory, key);
  }

  return {
    async writeFile(key, content) {
      const filePath = resolveKey(key);
      const writeContent = () => writeFile(filePath, content, { flush: true });
      await writeContent().catch(async (error: unknown) => {
        if (getErrorCode(error) !== 'ENOENT') throw error;
        await mkdir(dirname(filePath), { recursive: true });
        await writeContent();
      });
    },
    readFile: (key) => readFile(resolveKey(key)),
    openReadStream: async (key) => (await open(resolveKey(key))).createReadStream(),
    deleteFiles: (key) => rm(resolveKey(key), { recursive: true, force: true }),
  };
}
