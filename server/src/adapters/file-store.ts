import { randomBytes, randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';

/** Immutable files under generated keys. A key is segments joined by `/`, and never contains a user's file name. */
export interface FileStore {
  /** Creates or replaces the file, and resolves once it is on durable storage. */
  writeFile(key: string, content: Buffer): Promise<void>;
  /** Rejects with FileNotFoundError when `key` is missing. */
  readFile(key: string): Promise<Buffer>;
  /** Rejects with FileNotFoundError when `key` is missing. */
  openReadStream(key: string): Promise<Readable>;
  /** Deletes the file at `key`, and every file whose key starts with `key/`. A missing key is not an error. */
  deleteFiles(key: string): Promise<void>;
}

export class FileNotFoundError extends Error {
  constructor(key: string) {
    super(`File key "${key}" is not in the file store`);
  }
}

const KEY_PATTERN = /^[\w-]+(\/[\w-]+)*(\.\w+)?$/;
/** More than a file system stores inside an inode, so that the write needs free blocks. */
const PROBE_BYTES = 8192;

export const COMPANIES_KEY = 'companies';

export function isFileKey(key: string): boolean {
  return KEY_PATTERN.test(key);
}

export function validateFileKey(key: string): string {
  if (!isFileKey(key)) throw new Error(`File key "${key}" does not match ${KEY_PATTERN}`);
  return key;
}

/** Rejects unless a new file can be stored and deleted. Replacing a file would also succeed on a full disk. */
export async function probeFileStore(fileStore: FileStore): Promise<void> {
  const key = `health/${randomUUID()}`;
  await fileStore.writeFile(key, randomBytes(PROBE_BYTES)).finally(() => fileStore.deleteFiles(key));
}

/** Every file of a company is below one key, so that closing the company deletes them together. */
export function getCompanyFileKey(companyId: string, ...segments: string[]): string {
  return [COMPANIES_KEY, companyId, ...segments].join('/');
}
