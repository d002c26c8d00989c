import { createStore } from '@/lib/store';

// A smaller difference is indistinguishable from network latency.
const OFFSET_TOLERANCE_MS = 5000;

/** Milliseconds by which the server's clock is ahead of the device's. */
export const serverOffsetStore = createStore(0);

export function recordServerTime(serverTimeMs: number): void {
  const offsetMs = serverTimeMs - Date.now();
  if (Math.abs(offsetMs - serverOffsetStore.getState()) > OFFSET_TOLERANCE_MS) serverOffsetStore.setState(offsetMs);
}

export function getServerTime(): Date {
  return new Date(Date.now() + serverOffsetStore.getState());
}
