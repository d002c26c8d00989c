import { onlineManager } from '@tanstack/react-query';

import { getErrorText } from '@/lib/api/error-text';
import { hasErrorCode, HttpRequestError } from '@/lib/api/http-error';

import { verifyConnection } from './connectivity';
import type { QueuedWrite, WriteDefinition } from './write-definition';
import { deleteWrite, findWrite, updateWrite, writeStore } from './write-store';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Sends the loaded queue, one request at a time, while online. Returns the function that stops it. */
export function startWriteSender(definitions: WriteDefinition[]): () => void {
  const definitionsByType = new Map(definitions.map((definition) => [definition.type, definition]));
  const retryTimersByOrderingKey = new Map<string, ReturnType<typeof setTimeout>>();
  let isSending = false;
  let isStopped = false;

  function delayOrderingKey(orderingKey: string, attemptCount: number, firstDelayMs = FIRST_RETRY_DELAY_MS): void {
    const timer = setTimeout(
      () => {
        retryTimersByOrderingKey.delete(orderingKey);
        void sendDueWrites();
      },
      Math.min(firstDelayMs * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS),
    );
    retryTimersByOrderingKey.set(orderingKey, timer);
  }

  async function recordError(
    write: QueuedWrite,
    definition: WriteDefinition | undefined,
    error: unknown,
  ): Promise<void> {
    const isOffline = hasErrorCode(error, 'timeout')
      ? !(await verifyConnection())
      : hasErrorCode(error, 'network_error');
    // Neither uses an attempt: the write waits for a connection, or for the same user's next sign-in.
    if (isOffline || hasErrorCode(error, 'unauthenticated')) return delayOrderingKey(write.orderingKey, 0);

    const attemptCount = write.attemptCount + 1;
    const requestError = error instanceof HttpRequestError ? error : undefined;
    if (requestError?.isTransient && attemptCount < (definition?.maxAttempts ?? Infinity)) {
      delayOrderingKey(write.orderingKey, attemptCount, definition?.firstRetryDelayMs);
      return updateWrite(write.id, { attemptCount });
    }
    const failure = {
      code: requestError?.code ?? 'internal_error',
      text: getErrorText(error, definition?.errorTexts),
      details: requestError?.details,
    };
    return updateWrite(write.id, { attemptCount, failure, mayBeApplied: requestError?.isTransient ?? true });
  }

  async function sendWrite(write: QueuedWrite): Promise<void> {
    const definition = definitionsByType.get(write.type);
    try {
      if (!definition) throw new Error(`No definition is registered for write type ${write.type}`);
      await updateWrite(write.id, { mayBeApplied: true });
      if (isStopped || !findWrite(write.id)) return;
      await definition.send(definition.payloadSchema.parse(write.payload), write.id);
      await deleteWrite(write.id);
    } catch (error) {
      if (!isStopped) await recordError(write, definition, error);
    }
  }

  function findDueWrite(): QueuedWrite | undefined {
    if (isStopped || !onlineManager.isOnline()) return undefined;
    const blockedKeys = new Set(retryTimersByOrderingKey.keys());
    for (const write of writeStore.getState().filter(({ failure }) => !failure)) {
      const keys = [write.orderingKey, ...(definitionsByType.get(write.type)?.listRelatedKeys?.(write.payload) ?? [])];
      if (!keys.some((key) => blockedKeys.has(key))) return write;
      for (const key of keys) blockedKeys.add(key);
    }
    return undefined;
  }

  async function sendDueWrites(): Promise<void> {
    if (isSending) return;
    isSending = true;
    try {
      for (let write = findDueWrite(); write; write = findDueWrite()) await sendWrite(write);
    } finally {
      isSending = false;
    }
  }

  const unsubscribers = [writeStore.subscribe(sendDueWrites), onlineManager.subscribe(sendDueWrites)];
  void sendDueWrites();

  return () => {
    isStopped = true;
    for (const unsubscribe of unsubscribers) unsubscribe();
    for (const timer of retryTimersByOrderingKey.values()) clearTimeout(timer);
  };
}
