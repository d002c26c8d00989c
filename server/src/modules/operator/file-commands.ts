import type { Command } from 'commander';

import { createS3FileStore } from '../../adapters/s3-file-store';
import { parseEnvironment, s3ConfigSchema } from '../../platform/startup/config';
import { verifyBucket } from '../../platform/startup/file-stores';
import { copyFileDirectory } from './copy-files';
import type { OperatorRuntime } from './runtime';

export function addFileCommands(program: Command, { printRows }: OperatorRuntime): void {
  program
    .command('copy-files')
    .description('copy a file directory into S3_BUCKET; run it again to resume')
    .argument('<directory>', 'the path of FILE_DIRECTORY')
    .action(async (directory: string) => {
      const fileStore = createS3FileStore(parseEnvironment(s3ConfigSchema));
      await verifyBucket(fileStore);
      printRows([await copyFileDirectory(directory, fileStore)]);
    });
}
