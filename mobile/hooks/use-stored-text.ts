import { useEffect, useState } from 'react';

import { useMembership } from '@/context/session-provider';
import { deviceStorage } from '@/lib/offline/device-storage';
import { getUserStorageKey } from '@/lib/offline/user-storage';

/** Text state that is stored on the device, so that leaving the screen or restarting the app keeps it. */
export function useStoredText(fieldId: string, defaultText = '') {
  const storageKey = getUserStorageKey(useMembership().user.id, `text:${fieldId}`);
  const [textsByKey, setTextsByKey] = useState<Record<string, string | null>>({});

  useEffect(() => {
    // Text typed before the stored value has loaded takes precedence.
    void deviceStorage
      .getItem(storageKey)
      .then((storedText) => setTextsByKey((current) => ({ [storageKey]: storedText, ...current })));
  }, [storageKey]);

  /** Null restores `defaultText`. */
  function setText(text: string | null): void {
    setTextsByKey({ [storageKey]: text });
    void (text ? deviceStorage.setItem(storageKey, text) : deviceStorage.removeItem(storageKey));
  }

  return [textsByKey[storageKey] ?? defaultText, setText] as const;
}
