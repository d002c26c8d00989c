import { useState, useSyncExternalStore } from 'react';

import { useMembership } from '@/context/session-provider';
import { getTextStorageKey, saveStoredText, storedTextsStore } from '@/lib/offline/stored-texts';

/** Text state that survives leaving the screen and restarting the app. Every mounted field with `fieldId` shares it. */
export function useStoredText(fieldId: string, defaultText = '') {
  const storageKey = getTextStorageKey(useMembership().user.id, fieldId);
  const storedText = useSyncExternalStore(storedTextsStore.subscribe, () =>
    storedTextsStore.getState().get(storageKey),
  );
  const [isEmptied, setIsEmptied] = useState(false);

  /** Null restores `defaultText`. */
  function setText(text: string | null): void {
    setIsEmptied(text === '');
    void saveStoredText(storageKey, text);
  }

  return [storedText ?? (isEmptied ? '' : defaultText), setText] as const;
}
