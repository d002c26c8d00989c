import { createStore } from '@/lib/store';

import { deviceStorage } from './device-storage';
import { getUserStorageKey, listUserStorageKeys } from './user-storage';

const KEY_PREFIX = 'text:';

/** What the signed-in user has typed and not yet sent, by storage key. */
export const storedTextsStore = createStore<ReadonlyMap<string, string>>(new Map());

export function getTextStorageKey(userId: string, fieldId: string): string {
  return getUserStorageKey(userId, `${KEY_PREFIX}${fieldId}`);
}

export async function loadStoredTexts(userId: string): Promise<void> {
  const keys = await listUserStorageKeys(userId, KEY_PREFIX);
  const texts = await Promise.all(keys.map((key) => deviceStorage.getItem(key).catch(() => null)));
  storedTextsStore.setState(new Map(keys.flatMap((key, index) => (texts[index] ? [[key, texts[index]]] : []))));
}

export function unloadStoredTexts(): void {
  storedTextsStore.setState(new Map());
}

/** Memory changes synchronously. An empty `text` deletes the entry. */
export async function saveStoredText(storageKey: string, text: string | null): Promise<void> {
  const texts = new Map(storedTextsStore.getState());
  if (text) texts.set(storageKey, text);
  else texts.delete(storageKey);
  storedTextsStore.setState(texts);
  await (text ? deviceStorage.setItem(storageKey, text) : deviceStorage.removeItem(storageKey));
}
