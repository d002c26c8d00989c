import type { Context } from '../context';
import { enforceRateLimit, resetRateLimit, type RateLimit } from './rate-limit';

/**
 * A limit on requests that name an email, which anybody can send. `maxCount` applies to each IP address, so that a
 * stranger cannot use up the requests of the email's holder.
 */
export interface EmailRateLimit extends RateLimit {
  /** The limit for all IP addresses together. */
  maxTotalCount: number;
}

function getAddressLimit(limit: EmailRateLimit, email: string): RateLimit {
  return { ...limit, name: `${limit.name}_and_address(${email})` };
}

/** A request that is over the limit of its IP address does not count toward the total. */
export async function enforceEmailRateLimit(
  context: Context,
  limit: EmailRateLimit,
  email: string,
  ipAddress: string,
): Promise<void> {
  await enforceRateLimit(context, getAddressLimit(limit, email), ipAddress);
  await enforceRateLimit(context, { ...limit, maxCount: limit.maxTotalCount }, email);
}

/** Resets the total and the count of `ipAddress`. Other IP addresses keep theirs. */
export async function resetEmailRateLimit(
  context: Context,
  limit: EmailRateLimit,
  email: string,
  ipAddress: string,
): Promise<void> {
  await resetRateLimit(context, getAddressLimit(limit, email), ipAddress);
  await resetRateLimit(context, limit, email);
}
