import { setImmediate as waitForNextTurn } from 'node:timers/promises';

const MAX_BATCH_SIZE = 32;

interface PendingCall<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/**
 * Group commit: the calls with one `owner` and `groupKey` run one batch at a time, and those made meanwhile form the
 * next batch, so a lone call waits for no timer. `executeBatch` returns one result per item, in order. Its
 * rejection fails every call of the batch.
 */
export function batchOperation<Owner extends object, Item, Result>(
  executeBatch: (owner: Owner, groupKey: string, items: Item[]) => Promise<Result[]>,
) {
  const queuesByOwner = new WeakMap<Owner, Map<string, PendingCall<Item, Result>[]>>();

  async function settleCalls(owner: Owner, groupKey: string, calls: PendingCall<Item, Result>[]): Promise<void> {
    try {
      const items = calls.map(({ item }) => item);
      const results = await executeBatch(owner, groupKey, items);
      for (const [index, result] of results.entries()) calls[index]?.resolve(result);
    } catch (error) {
      for (const call of calls) call.reject(error);
    }
  }

  async function enqueueCall(owner: Owner, groupKey: string, call: PendingCall<Item, Result>): Promise<void> {
    const queues = queuesByOwner.get(owner) ?? new Map<string, PendingCall<Item, Result>[]>();
    const activeQueue = queues.get(groupKey);
    if (activeQueue) return void activeQueue.push(call);

    const queue = [call];
    queuesByOwner.set(owner, queues.set(groupKey, queue));
    await waitForNextTurn();
    while (queue.length > 0) await settleCalls(owner, groupKey, queue.splice(0, MAX_BATCH_SIZE));
    queues.delete(groupKey);
  }

  return (owner: Owner, groupKey: string, item: Item) =>
    new Promise<Result>((resolve, reject) => void enqueueCall(owner, groupKey, { item, resolve, reject }));
}
