import { z } from 'zod';

import { getCompanyFileKey } from '../../adapters/file-store';
import { defineTask } from '../../tasks/task';

export function getLogoKey(companyId: string, logoId: string): string {
  return getCompanyFileKey(companyId, 'logos', `${logoId}.png`);
}

/** Queued in the transaction that drops the last reference to `key`, so that a crash leaves no file behind. */
export const deleteFilesTask = defineTask({
  type: 'companies.delete_files',
  queue: 'maintenance',
  payloadSchema: z.object({ key: z.string() }),
  maxAttempts: 16,
  run: ({ fileStore }, { key }) => fileStore.deleteFiles(key),
});
