import { randomUUID } from 'expo-crypto';

import { getServerTime } from '@/lib/api/server-time';
import { useStore } from '@/lib/store';

import { useIsOnline } from './connectivity';
import { unstoredKeysStore } from './device-storage';
import type { QueuedWrite, WriteDefinition } from './write-definition';
import { getEntryKey, saveWrite, updateWrite, writeStore } from './write-store';

/**
 * Resolves once the write is stored on the device. Clear the user's input only after that. While the storage is full,
 * the write is sent from memory, and `useHasUnstoredWrites` reports it if it has to wait.
 */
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

/**
 * Returns the unsent and failed writes of one type, oldest first. A screen applies them over the server's
 * data, so a change shows at once and survives both a refetch and a restart.
 */
export function useQueuedWrites<Payload>(definition: WriteDefinition<Payload>): QueuedWrite<Payload>[] {
  return filterWrites(useStore(writeStore), definition);
}

/** A failed write is left out, so that the screen shows what the team sees. */
export function usePendingPayloads<Payload>(definition: WriteDefinition<Payload>): Payload[] {
  return useQueuedWrites(definition).flatMap(({ payload, failure }) => (failure ? [] : [payload]));
}

/** Whether closing the app would lose a write that is waiting for a connection, a retry or the user. */
export function useHasUnstoredWrites(): boolean {
  const isOnline = useIsOnline();
  const unstoredKeys = useStore(unstoredKeysStore);
  return useStore(writeStore).some(
    (write) => (!isOnline || write.attemptCount > 0) && unstoredKeys.includes(getEntryKey(write)),
  );
}
