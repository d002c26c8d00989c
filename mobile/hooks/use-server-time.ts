import { useEffect, useState } from 'react';

import { getServerTime, serverOffsetStore } from '@/lib/api/server-time';

const UPDATE_INTERVAL_MS = 30_000;

/** Returns the server's current time for relative dates. Call it once per screen and pass it to the rows. */
export function useServerTime(): Date {
  const [now, setNow] = useState(getServerTime);
  useEffect(() => {
    const updateTime = () => setNow(getServerTime());
    const timer = setInterval(updateTime, UPDATE_INTERVAL_MS);
    const unsubscribe = serverOffsetStore.subscribe(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, []);
  return now;
}
