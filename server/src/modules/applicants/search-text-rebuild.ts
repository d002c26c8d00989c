import { createSearchText } from '@hirebell/contracts/applicant-search';
import { z } from 'zod';

import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { defineTask, enqueueTasks, type TaskDefinition } from '../../platform/tasks/task';
import type { ApplicantRow } from './applicant-rows';
import { saveSearchWords } from './search-words';
import { parseSubmission } from './submissions';

interface RebuildOptions extends Pick<TaskDefinition, 'type' | 'queue'> {
  batchSize: number;
  rebuildRow(transaction: Context, row: ApplicantRow): Promise<unknown>;
}

/** Defines a task that visits every applicant, one batch per run. A migration queues the first run. */
function defineRebuildTask({ batchSize, rebuildRow, ...options }: RebuildOptions) {
  const task: TaskDefinition<{ afterId: string }> = defineTask({
    ...options,
    payloadSchema: z.object({ afterId: z.string() }),
    maxAttempts: 10,
    run: (context, { afterId }) =>
      runTransaction(context, async (transaction) => {
        const rows = await transaction.database
          .selectFrom('applicants')
          .selectAll()
          .where('id', '>', afterId)
          .orderBy('id')
          .limit(batchSize)
          .forUpdate()
          .execute();
        for (const row of rows) await rebuildRow(transaction, row);
        const lastRow = rows[batchSize - 1];
        if (lastRow) await enqueueTasks(transaction, task, [{ afterId: lastRow.id }]);
      }),
  });
  return task;
}

export const rebuildSearchTextTask = defineRebuildTask({
  type: 'applicants.rebuild_search_text',
  queue: 'maintenance',
  batchSize: 200,
  rebuildRow: ({ database }, row) =>
    database
      .updateTable('applicants')
      .set({ searchText: createSearchText(row) })
      .where('id', '=', row.id)
      .execute(),
});

/** Each batch waits behind the résumés of the one before it, so a new résumé never waits for more than one batch. */
export const rebuildSearchWordsTask = defineRebuildTask({
  type: 'applicants.rebuild_search_words',
  queue: 'documents',
  batchSize: 50,
  rebuildRow: (transaction, row) => saveSearchWords(transaction, row, parseSubmission(row)),
});
