// The app's only poll. When the company's revision differs, every query on screen is refetched and the others become
// stale. A query opts out with `staleTime: Infinity`.

import { revisionSchema } from '@hirebell/contracts/changes';
import { focusManager, onlineManager, type Query } from '@tanstack/react-query';

import { createStore } from '@/lib/store';

import { requestJson } from './http-client';
import { HttpRequestError } from './http-error';
import { queryClient } from './query-client';

/** One change is often followed by others, as when boards go live. Each check that finds none doubles the delay. */
const MIN_DELAY_MS = 1000;
const MAX_ACTIVE_DELAY_MS = 4000;
const MAX_IDLE_DELAY_MS = 20_000;
const IDLE_TIMEOUT_MS = 120_000;

const interactionTimeStore = createStore(0);

export function recordInteraction(): void {
  interactionTimeStore.setState(Date.now());
}

function isRefreshable({ observers }: Query): boolean {
  return observers.length === 0 || observers.some(({ options }) => options.staleTime !== Infinity);
}

function hasTransientError({ state: { error } }: Query): boolean {
  return error instanceof HttpRequestError && error.isTransient;
}

async function refreshQueries(predicate: (query: Query) => boolean): Promise<void> {
  const filters = { predicate: (query: Query) => isRefreshable(query) && predicate(query) };
  // A response in flight may predate the change. It is awaited, because cancelling would drop a list's next page.
  await queryClient.refetchQueries({ ...filters, fetchStatus: 'fetching' }, { cancelRefetch: false });
  await queryClient.invalidateQueries(filters, { cancelRefetch: false });
}

/** Checks for changes while the app is online and in the foreground. Returns the function that stops checking. */
export function startChangeCheck(): () => void {
  // Unknown at first, so the first check also covers a change since the first screen loaded.
  let knownRevision: string | undefined;
  let delayMs = MAX_ACTIVE_DELAY_MS;
  let lastCheckTimeMs = Date.now();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isChecking = false;
  let isStopped = false;

  async function checkRevision(): Promise<void> {
    if (!focusManager.isFocused() || !onlineManager.isOnline()) return;
    const { revision } = await requestJson(revisionSchema, { url: '/me/revision' });
    const isChanged = revision !== knownRevision;
    knownRevision = revision;
    await refreshQueries((query) => isChanged || hasTransientError(query));
  }

  async function runCheck(): Promise<void> {
    isChecking = true;
    delayMs = Math.min(2 * delayMs, MAX_IDLE_DELAY_MS);
    // The HTTP client has already acted on a lost connection or session, and the next check repeats this one.
    await checkRevision().catch(() => undefined);
    isChecking = false;
    lastCheckTimeMs = Date.now();
    scheduleCheck();
  }

  function scheduleCheck(): void {
    clearTimeout(timer);
    if (isChecking || isStopped) return;
    const isIdle = Date.now() - interactionTimeStore.getState() > IDLE_TIMEOUT_MS;
    const intervalMs = isIdle ? delayMs : Math.min(delayMs, MAX_ACTIVE_DELAY_MS);
    // The elapsed time is negative after the device's clock has been set back.
    timer = setTimeout(runCheck, intervalMs - Math.max(0, Date.now() - lastCheckTimeMs));
  }

  recordInteraction();
  scheduleCheck();
  const unsubscribers = [
    interactionTimeStore.subscribe(scheduleCheck),
    focusManager.subscribe((isFocused) => isFocused && recordInteraction()),
    queryClient.getQueryCache().subscribe((event) => {
      // A screen has opened, which a keyboard or a screen reader does without a touch.
      if (event.type === 'observerAdded') recordInteraction();
      // A check, a push or this device's own write has reported a change.
      if (event.type === 'updated' && event.action.type === 'invalidate') {
        delayMs = MIN_DELAY_MS;
        scheduleCheck();
      }
    }),
  ];
  return () => {
    isStopped = true;
    clearTimeout(timer);
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
}
