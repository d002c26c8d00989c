import { existsSync } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';

import { createDirectoryFileStore } from '../../adapters/directory-file-store';
import { COMPANIES_KEY, isFileKey } from '../../adapters/file-store';
import type { S3FileStore } from '../../adapters/s3-file-store';
import { ConfigurationError } from '../../platform/startup/startup-errors';
import { getMigratedKey, readMigratedFile } from '../documents';

const COPY_CONCURRENCY = 8;

/** Yields the key that each file below `parentKey` has in this release. Foreign files, such as .DS_Store, have none. */
async function* listFileKeys(directory: string, parentKey: string): AsyncGenerator<string> {
  const fileKeys = new Set<string>();
  const names = await readdir(join(directory, parentKey));
  for (const key of names.map((name) => `${parentKey}/${name}`).filter(isFileKey)) {
    if ((await stat(join(directory, key))).isDirectory()) yield* listFileKeys(directory, key);
    else fileKeys.add(getMigratedKey(key));
  }
  yield* fileKeys;
}

/**
 * Copies a FILE_DIRECTORY of any release into `target` in the current format, and leaves the directory unchanged.
 * Files are immutable and S3 stores an object whole or not at all, so a rerun skips each one of the right size.
 */
export async function copyFileDirectory(directory: string, target: S3FileStore) {
  if (!existsSync(join(directory, COMPANIES_KEY)))
    throw new ConfigurationError(`${directory} has no "${COMPANIES_KEY}" directory: pass the path of FILE_DIRECTORY`);
  const fileStore = createDirectoryFileStore(directory);
  const keys = listFileKeys(directory, COMPANIES_KEY);
  const totals = { copiedFileCount: 0, copiedByteCount: 0, skippedFileCount: 0 };

  async function copyRemainingFiles(): Promise<void> {
    for await (const key of keys) {
      const content = await readMigratedFile(fileStore, key);
      if ((await target.findByteCount(key)) === content.length) {
        totals.skippedFileCount += 1;
        continue;
      }
      await target.writeFile(key, content);
      totals.copiedFileCount += 1;
      totals.copiedByteCount += content.length;
    }
  }

  await Promise.all(Array.from({ length: COPY_CONCURRENCY }, copyRemainingFiles));
  return totals;
}
