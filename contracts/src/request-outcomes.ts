import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

/** A random UUID on a write. Whoever holds it can ask for that write's outcome, so it is a secret. */
export const REQUEST_KEY_HEADER = 'x-request-key';
export const REQUEST_OUTCOME_LIFETIME_MS = millisecondsInDay;

export const requestKeySchema = z.object({ requestKey: z.uuidv4() });

export const requestOutcomeSchema = z.discriminatedUnion('state', [
  z.object({ state: z.literal('succeeded'), status: z.number(), body: z.unknown() }),
  /** `not_applied` is final: the write was refused, or will be if it still arrives. `unknown` follows a server error. */
  z.object({ state: z.enum(['pending', 'not_applied', 'unknown']) }),
]);
export type RequestOutcome = z.output<typeof requestOutcomeSchema>;
