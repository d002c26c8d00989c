import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { createHttpBoardClient } from '@hirebell/server/adapters/board-client';
import { expect, test } from 'vitest';

const SECRET = 's'.repeat(32);
const MESSAGE = { action: 'remove', jobId: crypto.randomUUID(), revision: 2 };
const clock = { now: () => new Date('2027-08-14T02:30:00Z') };

/** Sends MESSAGE to a board that `handleRequest` implements. */
async function sendTestMessage(handleRequest, requestTimeoutMs) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  try {
    const board = { id: 'one', secret: SECRET, endpointUrl: `http://127.0.0.1:${server.address().port}/` };
    return await createHttpBoardClient(clock, requestTimeoutMs).sendBoardMessage(board, MESSAGE);
  } finally {
    server.close().closeAllConnections();
  }
}

test('a request is signed with HMAC-SHA256 over its timestamp and raw body', async () => {
  let received;
  await sendTestMessage(async (request, response) => {
    received = { headers: request.headers, body: await text(request) };
    response.end();
  });
  expect(JSON.parse(received.body)).toEqual(MESSAGE);
  expect(received.headers).toMatchObject({
    'x-hirebell-board': 'one',
    'x-hirebell-timestamp': '1818210600',
    'x-hirebell-signature': createHmac('sha256', SECRET).update(`1818210600.${received.body}`).digest('hex'),
  });
});

test.each([
  [201, '{"externalRef":4711}', { outcome: 'accepted', externalRef: '4711' }],
  [204, '', { outcome: 'accepted', externalRef: null }],
  [422, '{"reason":"Pay is\\nrequired"}', { outcome: 'rejected', reason: 'Pay is required' }],
  [422, JSON.stringify({ reason: 'x'.repeat(400) }), { outcome: 'rejected', reason: `${'x'.repeat(299)}…` }],
  [400, '<html>', { outcome: 'rejected', reason: expect.stringContaining('gave no reason') }],
  [302, '', { outcome: 'unreachable', detail: 'HTTP 302' }],
  [401, '', { outcome: 'unreachable', detail: 'HTTP 401' }],
  [429, '', { outcome: 'unreachable', detail: 'HTTP 429' }],
  [503, '{"reason":"stack trace"}', { outcome: 'unreachable', reason: 'The board is having technical problems.' }],
])('status %i is interpreted (case %#)', async (statusCode, body, expectedResult) => {
  expect(await sendTestMessage((_request, response) => response.writeHead(statusCode).end(body))).toMatchObject(
    expectedResult,
  );
});

test('a board that never answers is unreachable after the timeout', async () => {
  expect(await sendTestMessage(() => {}, 50)).toMatchObject({
    outcome: 'unreachable',
    reason: 'The board took too long to answer.',
  });
});
