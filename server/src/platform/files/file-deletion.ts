import { z } from 'zod';

import type { Context } from '../context';
import { defineTask, enqueueTasks } from '../tasks/task';

export const deleteFilesTask = defineTask({
  type: 'companies.delete_files',
  queue: 'maintenance',
  payloadSchema: z.object({ key: z.string() }),
  maxAttempts: 20,
  run: ({ fileStore }, { key }) => fileStore.deleteFiles(key),
});

/** Call it in the transaction that drops the last reference to `keys`, so that a crash leaves no file behind. */
export function enqueueFileDeletions(context: Context, keys: string[], { delayMs = 0 } = {}): Promise<void> {
  const payloads = keys.map((key) => ({ key }));
  return enqueueTasks(context, deleteFilesTask, payloads, { delayMs });
}
