import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { getErrorCode } from '../platform/errors';
import { FileNotFoundError, validateFileKey, type FileStore } from './file-store';

/** fsync() of a new file does not make its directory entry durable. */
async function syncDirectory(directoryPath: string): Promise<void> {
  const directory = await open(directoryPath);
  await directory.sync().finally(() => directory.close());
}

export function createDirectoryFileStore(rootDirectory: string): FileStore {
  const resolveKey = (key: string) => join(rootDirectory, validateFileKey(key));

  async function accessFile<Result>(key: string, access: (filePath: string) => Promise<Result>): Promise<Result> {
    return access(resolveKey(key)).catch((error: unknown) => {
      throw getErrorCode(error) === 'ENOENT' ? new FileNotFoundError(key) : error;
    });
  }

  return {
    async writeFile(key, content) {
      const filePath = resolveKey(key);
      await mkdir(dirname(filePath), { recursive: true });
      await writeFile(filePath, content, { flush: true });
      await syncDirectory(dirname(filePath));
    },
    readFile: (key) => accessFile(key, (filePath) => readFile(filePath)),
    openReadStream: async (key) => (await accessFile(key, open)).createReadStream(),
    deleteFiles: async (key) => rm(resolveKey(key), { recursive: true, force: true }),
  };
}
