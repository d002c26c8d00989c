import { createSearchText } from '@hirebell/contracts/applicant-search';
import { z } from 'zod';

import { runTransaction } from '../../platform/database/transaction';
import { defineTask, enqueueTasks, type TaskDefinition } from '../../platform/tasks/task';

const BATCH_SIZE = 200;

/** Recomputes applicants.searchText, one batch per run. A migration queues the first run when the search rule changes. */
export const rebuildSearchTextTask: TaskDefinition<{ afterId: string }> = defineTask({
  type: 'applicants.rebuild_search_text',
  queue: 'maintenance',
  payloadSchema: z.object({ afterId: z.string() }),
  maxAttempts: 10,
  run: (context, { afterId }) =>
    runTransaction(context, async (transaction) => {
      const { database } = transaction;
      const rows = await database
        .selectFrom('applicants')
        .select(['id', 'name', 'email', 'phone', 'formattedPhone'])
        .where('id', '>', afterId)
        .orderBy('id')
        .limit(BATCH_SIZE)
        .forUpdate()
        .execute();
      for (const row of rows) {
        const searchText = createSearchText(row);
        await database.updateTable('applicants').set({ searchText }).where('id', '=', row.id).execute();
      }
      const lastRow = rows[BATCH_SIZE - 1];
      if (lastRow) await enqueueTasks(transaction, rebuildSearchTextTask, [{ afterId: lastRow.id }]);
    }),
});
