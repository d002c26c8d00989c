import { setImmediate as waitForNextTurn } from 'node:timers/promises';

import { batchQuery } from '@hirebell/server/platform/database/batched-query';
import { expect, test } from 'vitest';

const database = {};

test('batchQuery combines the calls of one turn, separately for each database', async () => {
  const selectKeys = batchQuery(async (_database, { keys }) => keys);
  const results = await Promise.all([selectKeys(database, 1), selectKeys({}, 2), selectKeys(database, 3)]);
  expect(results).toEqual([[1, 3], [2], [1, 3]]);
});

test('batchQuery never answers a call with a statement that started before it', async () => {
  let laterCall;
  const selectKeys = batchQuery(async (_database, { keys }) => {
    laterCall ??= selectKeys(database, 2);
    return waitForNextTurn(keys);
  });
  expect(await selectKeys(database, 1)).toEqual([1]);
  expect(await laterCall).toEqual([2]);
});

test('batchQuery rejects each call of a failed statement, and no later call', async () => {
  const selectKeys = batchQuery(async (_database, { keys }) =>
    keys.includes(1) ? Promise.reject(new Error('Failed')) : keys,
  );
  const results = await Promise.allSettled([selectKeys(database, 1), selectKeys(database, 2)]);
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
  expect(await selectKeys(database, 3)).toEqual([3]);
});
