import type { Context } from '../context';
import { createContainsPattern } from '../database/columns';

/** Deletes the queued and failed tasks whose JSON payload contains `text`, and returns how many. */
export async function deleteTasksContaining({ database }: Context, text: string): Promise<number> {
  // Selected first, because a DELETE that scans the table would wait for every row that a worker has locked.
  const tasks = await database
    .selectFrom('tasks')
    .select('id')
    .where('payload', 'like', createContainsPattern(text))
    .execute();
  for (const { id } of tasks) await database.deleteFrom('tasks').where('id', '=', id).execute();
  return tasks.length;
}
