import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { onTestFinished } from 'vitest';

import { LOOPBACK_HOST } from '../../dev/ports';

export function createSaveCardOptions() {
  return {
    idempotencyKey: randomUUID(),
    returnUrl: 'hirebell://bank-return',
    currency: 'USD',
    cardholder: { name: 'Maya Okafor', email: 'maya@example.com', ipAddress: '192.0.2.1', userAgent: 'Hirebell' },
  };
}

/** Serves `handleRequest` until the current test ends, and returns its URL. A concurrent test passes its own context. */
export async function startStubServer(handleRequest, testContext = { onTestFinished }) {
  const server = createServer(handleRequest);
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  testContext.onTestFinished(() => server.close().closeAllConnections());
  return `http://${LOOPBACK_HOST}:${server.address().port}`;
}
