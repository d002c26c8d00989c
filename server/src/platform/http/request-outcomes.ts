import {
  REQUEST_KEY_HEADER,
  REQUEST_OUTCOME_LIFETIME_MS,
  requestKeySchema,
  requestOutcomeSchema,
  type RequestOutcome,
} from '@hirebell/contracts/request-outcomes';
import { millisecondsInHour } from 'date-fns/constants';
import type { FastifyRequest } from 'fastify';

import type { Context } from '../context';
import { decryptText, encryptText } from '../crypto/encryption';
import { hashToken } from '../crypto/secrets';
import type { HttpApp } from '../server-module';
import { HttpError } from './http-error';
import { enforceRateLimit, type RateLimit } from './rate-limit';

const LOOKUP_LIMIT: RateLimit = { name: 'outcome_lookups_per_address', maxCount: 2000, windowMs: millisecondsInHour };
const WRITE_METHODS = ['POST', 'PUT', 'PATCH', 'DELETE'];

/** A response can hold a bearer token or personal data, so it is stored under a key that only its client has. */
function deriveEncryptionKey(requestKey: string): Buffer {
  return hashToken(`response:${requestKey}`);
}

/** Returns false if `requestKey` already has a row. */
async function insertOutcome({ database, clock }: Context, requestKey: string, state: 'pending' | 'not_applied') {
  const expiresAt = new Date(clock.now().getTime() + REQUEST_OUTCOME_LIFETIME_MS);
  const { numInsertedOrUpdatedRows } = await database
    .insertInto('request_outcomes')
    .ignore()
    .values({ keyHash: hashToken(requestKey), state, expiresAt })
    .executeTakeFirstOrThrow();
  return Boolean(numInsertedOrUpdatedRows);
}

async function recordResponse({ database }: Context, requestKey: string, status: number, payload: unknown) {
  const keyHash = hashToken(requestKey);
  const update = database.updateTable('request_outcomes').where('keyHash', '=', keyHash);
  if (status >= 500) {
    await update.set({ state: 'unknown' }).execute();
  } else if (status >= 400) {
    // Anyone can cause refusals without limit, so they keep no row.
    await database.deleteFrom('request_outcomes').where('keyHash', '=', keyHash).execute();
  } else {
    const json = typeof payload === 'string' ? payload : 'null';
    await update
      .set({ state: 'succeeded', status, body: encryptText(deriveEncryptionKey(requestKey), json) })
      .execute();
  }
}

/** A key that has no row gets one, so that its write cannot be applied after the client was told otherwise. */
async function settleOutcome(context: Context, requestKey: string): Promise<RequestOutcome> {
  await insertOutcome(context, requestKey, 'not_applied');
  const row = await context.database
    .selectFrom('request_outcomes')
    .select(['state', 'status', 'body'])
    .where('keyHash', '=', hashToken(requestKey))
    .executeTakeFirst();
  if (row?.state !== 'succeeded') return { state: row?.state ?? 'not_applied' };
  const body: unknown = row.body && JSON.parse(decryptText(deriveEncryptionKey(requestKey), row.body));
  return { state: row.state, status: row.status, body };
}

/** Records the outcome of every write that carries REQUEST_KEY_HEADER, for a client that loses the response. */
export function registerRequestOutcomes(app: HttpApp, context: Context): void {
  const requestKeys = new WeakMap<FastifyRequest, string>();

  app.addHook('preHandler', async (request) => {
    const header = request.headers[REQUEST_KEY_HEADER];
    if (header === undefined || !WRITE_METHODS.includes(request.method)) return;
    const requestKey = requestKeySchema.shape.requestKey.safeParse(header).data;
    if (!requestKey) throw new HttpError(400, 'validation_failed', `${REQUEST_KEY_HEADER} must be a version 4 UUID`);
    if (!(await insertOutcome(context, requestKey, 'pending')))
      throw new HttpError(409, 'request_key_used', `${REQUEST_KEY_HEADER} was already used or looked up`);
    requestKeys.set(request, requestKey);
  });

  app.addHook('onSend', (request, reply, payload, done) => {
    const requestKey = requestKeys.get(request);
    if (!requestKey) return done();
    const isJson = String(reply.getHeader('content-type')).startsWith('application/json');
    void recordResponse(context, requestKey, reply.statusCode, isJson ? payload : null)
      .catch((error: unknown) => request.log.error({ err: error }, 'Recording the request outcome failed'))
      .then(() => done());
  });

  app.post(
    '/request-outcomes',
    { config: { access: 'public' }, schema: { body: requestKeySchema, response: { 200: requestOutcomeSchema } } },
    async (request) => {
      await enforceRateLimit(context, LOOKUP_LIMIT, request.ip);
      return settleOutcome(context, request.body.requestKey);
    },
  );
}
