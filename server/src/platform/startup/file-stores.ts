import { accessSync, constants, mkdirSync } from 'node:fs';

import { createDirectoryFileStore } from '../../adapters/directory-file-store';
import { probeFileStore, type FileStore } from '../../adapters/file-store';
import { createS3FileStore } from '../../adapters/s3-file-store';
import { parseEnvironment, s3ConfigSchema, type Config } from './config';
import { loadSetting, throwSettingError } from './startup-errors';

export function createFileStore({ FILE_STORE_TYPE, FILE_DIRECTORY }: Config): FileStore {
  if (FILE_STORE_TYPE === 's3') return createS3FileStore(parseEnvironment(s3ConfigSchema));
  return loadSetting('FILE_DIRECTORY', () => {
    mkdirSync(FILE_DIRECTORY, { recursive: true, mode: 0o700 });
    accessSync(FILE_DIRECTORY, constants.W_OK);
    return createDirectoryFileStore(FILE_DIRECTORY);
  });
}

/** Rejects with a ConfigurationError unless the bucket accepts a write, a listing and a deletion. */
export function verifyBucket(s3FileStore: FileStore): Promise<void> {
  return probeFileStore(s3FileStore).catch((error: unknown) => throwSettingError('S3_BUCKET', error));
}
