import type { Context, ServerEvents } from './context';

/** Runs every module's handler of the event in `transaction`, so that they commit or roll back with its cause. */
export async function publishEvent<Name extends keyof ServerEvents>(
  transaction: Context,
  name: Name,
  payload: ServerEvents[Name],
): Promise<void> {
  for (const handlers of transaction.eventHandlers) await handlers[name]?.(transaction, payload);
}
