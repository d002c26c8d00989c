import { setImmediate as waitForNextTurn } from 'node:timers/promises';

import type { Database } from './connection';

/**
 * Combines the calls made until `waitForCalls` resolves into one statement, whose result every caller receives. The
 * statement starts after the last of them, so a read is as current as a query of the caller's own.
 */
export function batchQuery<Key, Result>(
  executeQuery: (database: Database, parameters: { keys: Key[] }) => Promise<Result>,
  waitForCalls: () => Promise<void> = waitForNextTurn,
) {
  const openBatches = new WeakMap<Database, { keys: Key[]; result: Promise<Result> }>();

  async function executeBatch(database: Database, keys: Key[]): Promise<Result> {
    await waitForCalls();
    openBatches.delete(database);
    return executeQuery(database, { keys });
  }

  return (database: Database, key: Key): Promise<Result> => {
    let batch = openBatches.get(database);
    if (!batch) {
      const keys: Key[] = [];
      batch = { keys, result: executeBatch(database, keys) };
      openBatches.set(database, batch);
    }
    batch.keys.push(key);
    return batch.result;
  };
}
