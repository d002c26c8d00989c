import { isIPv6 } from 'node:net';

import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';

import { batchOperation } from '../batched-operation';
import type { Context } from '../context';
import { hashToken } from '../crypto/secrets';
import { retryOnDeadlock } from '../database/transaction';
import { HttpError } from './http-error';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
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

/** LAST_INSERT_ID(expression) returns the count of an updated row in the same round trip, as `insertId`. */
function incrementCounters({ database, clock }: Context, limit: RateLimit, costs: [keyHash: Buffer, cost: number][]) {
  const now = clock.now();
  const expiresAt = new Date(now.getTime() + limit.windowMs);
  return sql`
    INSERT INTO rate_limits (keyHash, hitCount, expiresAt) VALUES ${sql.val(costs.map((row) => [...row, expiresAt]))}
    ON DUPLICATE KEY UPDATE
      hitCount = LAST_INSERT_ID(IF(expiresAt > ${now}, hitCount, 0) + VALUES(hitCount)),
      expiresAt = IF(expiresAt > ${now}, expiresAt, VALUES(expiresAt))`.execute(database);
}

/**
 * Adds `cost` to the fixed-window counter of `subject` and returns whether it is within the limit. The
 * counter is in MySQL, so it is shared by every instance, and a surrounding transaction's rollback undoes it.
 */
export async function consumeRateLimit(
  context: Context,
  limit: RateLimit,
  subject: string,
  cost = 1,
): Promise<boolean> {
  const { insertId } = await incrementCounters(context, limit, [[getKeyHash(limit, subject), cost]]);
  return (Number(insertId ?? 0) || cost) <= limit.maxCount;
}

/**
 * Like consumeRateLimit() for each of `subjects` in order, in at most two round trips. Outside a transaction, the
 * second can also count the later hits of another instance, which errs on the side of refusing.
 */
export async function consumeRateLimits(context: Context, limit: RateLimit, subjects: string[]): Promise<boolean[]> {
  const counters = new Map<string, { keyHash: Buffer; cost: number; previousCount: number }>();
  const hits = subjects.map((subject) => {
    const keyHash = getKeyHash(limit, subject);
    const key = keyHash.toString('hex');
    const counter = counters.get(key) ?? { keyHash, cost: 0, previousCount: 0 };
    counters.set(key, counter);
    counter.cost += 1;
    return { counter, ordinal: counter.cost };
  });
  if (hits.length === 0) return [];

  // Every instance locks the rows in the same order.
  const costs = [...counters.values()]
    .sort((first, second) => first.keyHash.compare(second.keyHash))
    .map(({ keyHash, cost }): [Buffer, number] => [keyHash, cost]);
  const { insertId } = await incrementCounters(context, limit, costs);
  // Without an insertId, every row is new.
  if (insertId) {
    const keyHashes = costs.map(([keyHash]) => keyHash);
    const rows =
      keyHashes.length === 1
        ? keyHashes.map((keyHash) => ({ keyHash, hitCount: Number(insertId) }))
        : await context.database
            .selectFrom('rate_limits')
            .select(['keyHash', 'hitCount'])
            .where('keyHash', 'in', keyHashes)
            .execute();
    for (const { keyHash, hitCount } of rows) {
      const counter = counters.get(keyHash.toString('hex'));
      if (counter) counter.previousCount = hitCount - counter.cost;
    }
  }
  return hits.map(({ counter, ordinal }) => counter.previousCount + ordinal <= limit.maxCount);
}

function createRateLimitError(limit: RateLimit): HttpError {
  const windowSeconds = Math.ceil(limit.windowMs / 1000);
  return new HttpError(
    429,
    'rate_limited',
    `Rate limit ${limit.name} allows ${limit.maxCount} per ${windowSeconds} s`,
    {
      details: { retryAfterSeconds: windowSeconds },
      headers: { 'retry-after': String(windowSeconds) },
    },
  );
}

/** Like consumeRateLimit(), but throws a 429 error over the limit. */
export async function enforceRateLimit(context: Context, limit: RateLimit, subject: string, cost = 1): Promise<void> {
  if (!(await consumeRateLimit(context, limit, subject, cost))) throw createRateLimitError(limit);
}

/** Returns enforceRateLimit() for a busy route: concurrent calls share one commit. Not for use in a transaction. */
export function createBatchedRateLimiter(limit: RateLimit) {
  const consumeInBatch = batchOperation((context: Context, _limitName, subjects: string[]) =>
    retryOnDeadlock(() => consumeRateLimits(context, limit, subjects)),
  );
  return async (context: Context, subject: string): Promise<void> => {
    if (!(await consumeInBatch(context, limit.name, subject))) throw createRateLimitError(limit);
  };
}

export async function resetRateLimit({ database }: Context, limit: RateLimit, subject: string): Promise<void> {
  await database.deleteFrom('rate_limits').where('keyHash', '=', getKeyHash(limit, subject)).execute();
}
