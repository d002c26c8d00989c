import { z } from 'zod';

import type { ErrorTexts } from '@/lib/api/error-text';

/** A kind of write that can wait for a connection. `type` and the payload are a stored format. */
export interface WriteDefinition<Payload = unknown> {
  type: string;
  payloadSchema: z.ZodType<Payload>;
  /** Writes with one ordering key are sent in order. A write that waits for a retry delays no other key. */
  getOrderingKey(payload: NoInfer<Payload>): string;
  /** Other ordering keys within which the write also keeps its order. They are not stored. */
  listRelatedKeys?(payload: Payload): string[];
  /**
   * Combines a new write with the last one of its ordering key, when that one has the same type and the
   * server cannot have applied it. Return `next` to replace it.
   */
  mergePayloads?(previous: Payload, next: Payload): Payload;
  /**
   * Sends the request and updates the query cache. It can run more than once, always with the same
   * `writeId`, which is a UUID. The write stays in the queue until it resolves.
   */
  send(payload: Payload, writeId: string): Promise<void>;
  /** Attempts that may end in a timeout or a 5xx. Unlimited by default; time offline uses none. */
  maxAttempts?: number;
  /** Doubles after each attempt. Defaults to one second. */
  firstRetryDelayMs?: number;
  errorTexts?: ErrorTexts;
  /**
   * Names a failed write in the app-wide "couldn’t be saved" sheet, with the text that the user typed.
   * Omit it when the write's own screen shows the failure.
   */
  describeFailure?(payload: Payload): { title: string; text?: string };
}

export function defineWrite<Payload>(definition: WriteDefinition<Payload>): WriteDefinition<Payload> {
  return definition;
}

export const queuedWriteSchema = z.object({
  id: z.string(),
  /** Identifies the stored entry. It outlives `id`, which a merge replaces. */
  entryId: z.string(),
  sequence: z.number(),
  type: z.string(),
  orderingKey: z.string(),
  payload: z.unknown(),
  createdAt: z.string(),
  attemptCount: z.number(),
  /** True from the start of a request until the server definitely refuses it. */
  mayBeApplied: z.boolean(),
  /** Set once the write has failed. It is then skipped until it is retried or discarded. */
  failure: z.object({ code: z.string(), text: z.string(), details: z.unknown().optional() }).nullable(),
});

export type QueuedWrite<Payload = unknown> = Omit<z.output<typeof queuedWriteSchema>, 'payload'> & { payload: Payload };
