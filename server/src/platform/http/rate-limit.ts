import { isIPv6 } from 'node:net';

import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';

import type { Context } from '../context';
import { hashToken } from '../crypto/secrets';
import { HttpError } from './http-error';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
  /** Added to the `details` of the 429 error. */
  details?: object;
}

/** One IPv6 subscriber holds a whole /64 network, and a dual-stack listener reports an IPv4 client as ::ffff:a.b.c.d. */
function normalizeSubject(subject: string): string {
  if (!isIPv6(subject)) return subject;
  const address = ipaddr.process(subject.replace(/%.*/, ''));
  if (address instanceof ipaddr.IPv4) return address.toString();
  return new ipaddr.IPv6([...address.parts.slice(0, 4), 0, 0, 0, 0]).toString();
}

function getKeyHash(limit: RateLimit, subject: string): Buffer {
  return hashToken(`${limit.name}:${normalizeSubject(subject)}`);
}

/**
 * Adds `cost` to the fixed-window counter of `subject` and returns whether it is within the limit. The
 * counter is in MySQL, so it is shared by every instance, and a surrounding transaction's rollback undoes it.
 */
export async function consumeRateLimit(
  { database, clock }: Context,
  limit: RateLimit,
  subject: string,
  cost = 1,
): Promise<boolean> {
  const now = clock.now();
  const expiresAt = new Date(now.getTime() + limit.windowMs);
  const { insertId } = await database
    .insertInto('rate_limits')
    .values({ keyHash: getKeyHash(limit, subject), hitCount: cost, expiresAt })
    .onDuplicateKeyUpdate({
      // LAST_INSERT_ID(expression) returns the count of an updated row in the same round trip, as `insertId`.
      hitCount: sql`LAST_INSERT_ID(IF(expiresAt > ${now}, hitCount, 0) + ${cost})`,
      expiresAt: sql`IF(expiresAt > ${now}, expiresAt, ${expiresAt})`,
    })
    .executeTakeFirstOrThrow();
  return (Number(insertId ?? 0) || cost) <= limit.maxCount;
}

function createRateLimitError(limit: RateLimit): HttpError {
  const windowSeconds = Math.ceil(limit.windowMs / 1000);
  return new HttpError(
    429,
    'rate_limited',
    `Rate limit ${limit.name} allows ${limit.maxCount} per ${windowSeconds} s`,
    {
      details: { ...limit.details, retryAfterSeconds: windowSeconds },
      headers: { 'retry-after': String(windowSeconds) },
    },
  );
}

/** Like consumeRateLimit(), but throws a 429 error over the limit. */
export async function enforceRateLimit(context: Context, limit: RateLimit, subject: string, cost = 1): Promise<void> {
  if (!(await consumeRateLimit(context, limit, subject, cost))) throw createRateLimitError(limit);
}

export async function resetRateLimit({ database }: Context, limit: RateLimit, subject: string): Promise<void> {
  await database.deleteFrom('rate_limits').where('keyHash', '=', getKeyHash(limit, subject)).execute();
}
