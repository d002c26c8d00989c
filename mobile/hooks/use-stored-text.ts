import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';

import { useMembership } from '@/context/session-provider';
import { getUserStorageKey } from '@/lib/offline/user-storage';

/** Text state that is stored on the device, so that leaving the screen or restarting the app keeps it. */
export function useStoredText(fieldId: string, defaultText = '') {
  const storageKey = getUserStorageKey(useMembership().user.id, `text:${fieldId}`);
  const [textsByKey, setTextsByKey] = useState<Record<string, string | null>>({});

  useEffect(() => {
    // Text typed before the stored value has loaded takes precedence.
    void AsyncStorage.getItem(storageKey).then((storedText) =>
      setTextsByKey((current) => ({ [storageKey]: storedText, ...current })),
    );
  }, [storageKey]);

  /** Null restores `defaultText`. */
  function setText(text: string | null): void {
    setTextsByKey({ [storageKey]: text });
    void (text ? AsyncStorage.setItem(storageKey, text) : AsyncStorage.removeItem(storageKey));
  }

  return [textsByKey[storageKey] ?? defaultText, setText] as const;
}
