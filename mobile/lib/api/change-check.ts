// The app's only poll. When the company's revision differs, every query on screen is refetched and the others become
// stale. A query opts out with `staleTime: Infinity`. While nobody touches the app, the revision's periodic change
// refetches only the queries with `meta: { hasSignedUrls: true }`, and the next touch refetches the others.

import { revisionSchema, type Revisions } from '@hirebell/contracts/changes';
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

function isUserIdle(): boolean {
  return Date.now() - interactionTimeStore.getState() > IDLE_TIMEOUT_MS;
}

function isRefreshable({ observers }: Query): boolean {
  return observers.length === 0 || observers.some(({ options }) => options.staleTime !== Infinity);
}

function hasSignedUrls({ meta }: Query): boolean {
  return meta?.hasSignedUrls === true;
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
  let knownRevisions: Revisions | undefined;
  let refreshedRevision: string | undefined;
  let delayMs = MAX_ACTIVE_DELAY_MS;
  let lastCheckTimeMs = Date.now();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isChecking = false;
  let isStopped = false;

  async function checkRevision(): Promise<void> {
    if (!focusManager.isFocused() || !onlineManager.isOnline()) return;
    const { revision, idleRevision } = await requestJson(revisionSchema, { url: '/me/revision' });
    const isChanged = isUserIdle() ? idleRevision !== knownRevisions?.idleRevision : revision !== refreshedRevision;
    const mayUrlsExpire = revision !== knownRevisions?.revision;
    knownRevisions = { revision, idleRevision };
    if (isChanged) refreshedRevision = revision;
    await refreshQueries((query) => isChanged || (mayUrlsExpire && hasSignedUrls(query)) || hasTransientError(query));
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
    const intervalMs = isUserIdle() ? delayMs : Math.min(delayMs, MAX_ACTIVE_DELAY_MS);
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
