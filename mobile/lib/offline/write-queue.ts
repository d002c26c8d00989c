import { randomUUID } from 'expo-crypto';

import { getServerTime } from '@/lib/api/server-time';
import { useStore } from '@/lib/store';

import type { QueuedWrite, WriteDefinition } from './write-definition';
import { saveWrite, updateWrite, writeStore } from './write-store';

export { deleteWrite as discardWrite } from './write-store';

/** Resolves once the write is stored on the device. Clear the user's input only after that. */
export function enqueueWrite<Payload>(definition: WriteDefinition<Payload>, payload: Payload): Promise<void> {
  const writes = writeStore.getState();
  const id = randomUUID();
  const write: QueuedWrite = {
    id,
    entryId: id,
    sequence: (writes.at(-1)?.sequence ?? 0) + 1,
    type: definition.type,
    orderingKey: definition.getOrderingKey(payload),
    payload,
    createdAt: getServerTime().toISOString(),
    attemptCount: 0,
    mayBeApplied: false,
    failure: null,
  };

  const previous = writes.findLast(({ orderingKey }) => orderingKey === write.orderingKey);
  if (definition.mergePayloads && previous?.type === write.type && !previous.mayBeApplied) {
    const { entryId, sequence } = previous;
    return saveWrite({
      ...write,
      entryId,
      sequence,
      payload: definition.mergePayloads(previous.payload as Payload, payload),
    });
  }
  return saveWrite(write);
}

export function retryWrite(writeId: string): Promise<void> {
  return updateWrite(writeId, { failure: null, attemptCount: 0 });
}

function filterWrites<Payload>(writes: QueuedWrite[], { type }: WriteDefinition<Payload>): QueuedWrite<Payload>[] {
  return writes.filter((write): write is QueuedWrite<Payload> => write.type === type);
}

export function listQueuedWrites<Payload>(definition: WriteDefinition<Payload>): QueuedWrite<Payload>[] {
  return filterWrites(writeStore.getState(), definition);
}

/**
 * Returns the unsent and failed writes of one type, oldest first. A screen applies them over the server's
 * data, so a change shows at once and survives both a refetch and a restart.
 */
export function useQueuedWrites<Payload>(definition: WriteDefinition<Payload>): QueuedWrite<Payload>[] {
  return filterWrites(useStore(writeStore), definition);
}

export function useUnsentWriteCount(): number {
  return useStore(writeStore).length;
}
