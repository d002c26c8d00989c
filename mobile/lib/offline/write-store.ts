import { createStore } from '@/lib/store';

import { deviceStorage, retryUnstoredChanges } from './device-storage';
import { parseStoredWrite } from './stored-write';
import { getCacheStorageKey, getUserStorageKey, listUserStorageKeys } from './user-storage';
import type { QueuedWrite, WriteDefinition } from './write-definition';

const KEY_PREFIX = 'write:';

/** The signed-in user's queue, in order. Each entry is also one stored value, apart from the query cache. */
export const writeStore = createStore<QueuedWrite[]>([]);

let queueUserId: string | null = null;
let queueDefinitions: WriteDefinition[] = [];

function getQueueUserId(): string {
  if (!queueUserId) throw new Error('The write queue is not loaded');
  return queueUserId;
}

export function getEntryKey({ entryId }: QueuedWrite): string {
  return getUserStorageKey(getQueueUserId(), `${KEY_PREFIX}${entryId}`);
}

async function readStoredWrites(userId: string): Promise<QueuedWrite[]> {
  const prefixLength = getUserStorageKey(userId, KEY_PREFIX).length;
  const writes = await Promise.all(
    (await listUserStorageKeys(userId, KEY_PREFIX)).map(async (key) => {
      // Android refuses to read a value of over about 2 MB.
      const json = await deviceStorage.getItem(key).catch(() => '');
      return json === null ? [] : parseStoredWrite(key.slice(prefixLength), json, queueDefinitions);
    }),
  );
  return writes.flat().sort((first, second) => first.sequence - second.sequence);
}

export async function loadWrites(userId: string, definitions: WriteDefinition[]): Promise<void> {
  queueDefinitions = definitions;
  const writes = await readStoredWrites(userId);
  queueUserId = userId;
  writeStore.setState(writes);
}

export function isLoadedEntryKey(storageKey: string | null): boolean {
  return writeStore.getState().some((write) => getEntryKey(write) === storageKey);
}

/** Replaces the in-memory queue with the stored entries, which another browser tab may have changed. */
export async function reloadWrites({ includeNewEntries }: { includeNewEntries: boolean }): Promise<void> {
  const userId = queueUserId;
  if (!userId) return;
  const storedWrites = await readStoredWrites(userId);
  if (userId !== queueUserId) return;
  writeStore.setState(storedWrites.filter((write) => includeNewEntries || isLoadedEntryKey(getEntryKey(write))));
}

/** Empties the in-memory queue and leaves the stored entries. */
export function unloadWrites(): void {
  queueUserId = null;
  writeStore.setState([]);
}

export function findWrite(writeId: string): QueuedWrite | undefined {
  return writeStore.getState().find((write) => write.id === writeId);
}

/** Adds or replaces an entry. Memory changes synchronously; the promise resolves once storage has taken or refused it. */
export async function saveWrite(write: QueuedWrite): Promise<void> {
  const userId = getQueueUserId();
  const storing = deviceStorage.setItem(getEntryKey(write), JSON.stringify(write));
  const writes = writeStore.getState();
  const isNew = !writes.some(({ entryId }) => entryId === write.entryId);
  writeStore.setState(
    isNew ? [...writes, write] : writes.map((entry) => (entry.entryId === write.entryId ? write : entry)),
  );
  if (await storing) return;
  // The query cache can be fetched again, so it is deleted to free storage for the entry.
  await deviceStorage.removeItem(getCacheStorageKey(userId));
  await retryUnstoredChanges();
}

export async function updateWrite(writeId: string, changes: Partial<QueuedWrite>): Promise<void> {
  const write = findWrite(writeId);
  if (write) await saveWrite({ ...write, ...changes });
}

export async function deleteWrite(writeId: string): Promise<void> {
  const write = findWrite(writeId);
  if (!write) return;
  const removal = deviceStorage.removeItem(getEntryKey(write));
  writeStore.setState(writeStore.getState().filter((entry) => entry !== write));
  await removal;
}
