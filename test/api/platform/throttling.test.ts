import { randomUUID } from 'node:crypto';

import { consumeRateLimit } from '@hirebell/server/platform/http/rate-limit';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { LOOPBACK_HOST } from '../../../dev/ports';
import { createTestApplicant } from '../../support/applicant-factories';
import { createTestCompany, createTestDraft, createTestEmail, createTestUser } from '../../support/factories';
import { startAdditionalBackend, startTestEnvironment } from '../../support/test-environment';
import { extractCode, waitForMail } from '../../support/wait';

// The client addresses in this file are from the documentation ranges, and appear only in a header.
const OWNER_ADDRESS = '203.0.113.1';
const STRANGER_ADDRESS = '203.0.113.2';

let environment;
let proxiedBackends;
let requestCount = 0;

beforeAll(async () => {
  environment = await startTestEnvironment();
  const options = { settings: { trustedProxies: [LOOPBACK_HOST] } };
  proxiedBackends = [
    await startAdditionalBackend(environment, options),
    await startAdditionalBackend(environment, options),
  ];
});
beforeEach(() => environment.advanceClock(25));
afterAll(async () => {
  await Promise.all(proxiedBackends.map((backend) => backend.stop()));
  await environment.stop();
});

/** Posts as a reverse proxy does, to the two instances in turn. Returns the status. */
async function postThroughProxy(forwardedFor, path, body, { token, backendUrl } = {}) {
  requestCount += 1;
  const response = await fetch(`${backendUrl ?? proxiedBackends[requestCount % 2].url}${path}`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      'x-forwarded-for': forwardedFor,
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  await response.arrayBuffer();
  return response.status;
}

/** Sends the requests concurrently, and returns how many got each status. */
async function countStatuses(attemptCount, sendRequest) {
  const countsByStatus = {};
  for (const status of await Promise.all(
    Array.from({ length: attemptCount }, (_item, index) => sendRequest(index + 1)),
  ))
    countsByStatus[status] = (countsByStatus[status] ?? 0) + 1;
  return countsByStatus;
}

const requestReset = (forwardedFor, options) =>
  postThroughProxy(forwardedFor, '/auth/reset', { email: createTestEmail() }, options);

test('a stranger gets 10 password attempts from one network, and the owner still signs in', async () => {
  const { email, password } = await createTestUser(environment);
  const signInAsStranger = (index, attemptedPassword = randomUUID()) =>
    postThroughProxy(`2001:db8::${index}`, '/auth/login', {
      email: index % 2 ? email : ` ${email.toUpperCase()}`,
      password: attemptedPassword,
    });
  expect(await countStatuses(110, signInAsStranger)).toEqual({ 401: 10, 429: 100 });
  expect(await postThroughProxy(OWNER_ADDRESS, '/auth/login', { email, password })).toBe(200);
  expect(await signInAsStranger(1, password)).toBe(429);
});

test('many addresses get 100 password attempts in total, and a password reset lifts that limit', async () => {
  const { email } = await createTestUser(environment);
  const password = randomUUID();
  const signIn = (address) => postThroughProxy(address, '/auth/login', { email, password });
  expect(await countStatuses(105, (index) => signIn(`192.0.2.${index}`))).toEqual({ 401: 100, 429: 5 });

  await environment.api.post('/auth/reset', { email });
  const code = extractCode(await waitForMail(environment, email, /reset/));
  await environment.api.post('/auth/reset/confirm', { email, code, password });
  expect(await signIn(OWNER_ADDRESS)).toBe(200);
});

test('a stranger gets 10 reset code attempts, a new code adds none, and the owner’s code still works', async () => {
  const { email } = await createTestUser(environment);
  const confirmReset = (address, code) =>
    postThroughProxy(address, '/auth/reset/confirm', { email, code, password: randomUUID() });
  expect(await countStatuses(30, () => confirmReset(STRANGER_ADDRESS, 'AAAA-AAAA'))).toEqual({ 400: 10, 429: 20 });

  await environment.api.post('/auth/reset', { email });
  const code = extractCode(await waitForMail(environment, email, /reset/));
  expect(await confirmReset(STRANGER_ADDRESS, code)).toBe(429);
  expect(await confirmReset(OWNER_ADDRESS, code)).toBe(200);
});

test('one account gets 5 reset emails an hour from one address, and 25 from all', async () => {
  const { email } = await createTestUser(environment);
  const requestCode = (address) => postThroughProxy(address, '/auth/reset', { email });
  expect(await countStatuses(8, () => requestCode(STRANGER_ADDRESS))).toEqual({ 204: 5, 429: 3 });
  expect(await countStatuses(23, (index) => requestCode(`192.0.2.${index}`))).toEqual({ 204: 20, 429: 3 });
});

test('a stranger’s email changes to an address do not block its holder’s', async () => {
  const [stranger, owner] = await Promise.all([createTestUser(environment), createTestUser(environment)]);
  const email = createTestEmail();
  const requestChange = (address, user) =>
    postThroughProxy(address, '/me/email', { email, password: user.password }, user);
  for (let index = 0; index < 5; index += 1) expect(await requestChange(STRANGER_ADDRESS, stranger)).toBe(204);
  expect(await requestChange(OWNER_ADDRESS, owner)).toBe(204);
});

test('a stranger’s invites to an address do not block another owner’s', async () => {
  const [stranger, owner] = await Promise.all([1, 2].map(() => createTestCompany(environment, { card: null })));
  const email = createTestEmail();
  const { id } = await stranger.api.post('/invites', { email });
  const resendInvite = () => postThroughProxy(STRANGER_ADDRESS, `/invites/${id}/resend`, {}, stranger);
  expect(await countStatuses(12, resendInvite)).toEqual({ 200: 10, 429: 2 });
  expect(await postThroughProxy(OWNER_ADDRESS, '/invites', { email }, owner)).toBe(200);
});

test('the addresses of one IPv6 /64 network share a limit', async () => {
  expect(await countStatuses(55, (index) => requestReset(`2001:db8:0:1:${index}::1`))).toEqual({ 204: 50, 429: 5 });
  expect(await requestReset('2001:db8:0:2::1')).toBe(204);
});

test('a client cannot choose its address with X-Forwarded-For, with or without a trusted proxy', async () => {
  const { backendUrl } = environment;
  expect(await countStatuses(55, (index) => requestReset(`192.0.2.${index}, 198.51.100.7`))).toEqual({
    204: 50,
    429: 5,
  });
  expect(await countStatuses(55, (index) => requestReset(`192.0.2.${index}`, { backendUrl }))).toEqual({
    204: 50,
    429: 5,
  });
});

test.each([
  ['2001:db8::1', '2001:0DB8:0000:0000:ffff:ffff:ffff:ffff', true],
  ['2001:db8::1%eth0', '2001:db8::2', true],
  ['::ffff:192.0.2.1', '192.0.2.1', true],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2', false],
  ['192.0.2.1', '192.0.2.2', false],
])('%s and %s share a counter: %s', async (firstAddress, secondAddress, isShared) => {
  const limit = { name: randomUUID(), maxCount: 1, windowMs: 3_600_000 };
  expect(await consumeRateLimit(environment.server.context, limit, firstAddress)).toBe(true);
  expect(await consumeRateLimit(environment.server.context, limit, secondAddress)).toBe(!isShared);
});

test('creating more companies does not let one client email more addresses of its choice', async () => {
  async function messageWalkInOfNewCompany(clientAddress) {
    const owner = await createTestCompany(environment, { card: null });
    const { id } = await createTestApplicant(environment, await createTestDraft(owner), { sourceBoardId: 'walk-in' });
    const recipients = [{ messageId: randomUUID(), applicantId: id }];
    return [
      await postThroughProxy(clientAddress, '/messages/bulk', { body: 'Hello', recipients }, owner),
      await postThroughProxy(clientAddress, `/applicants/${id}/messages`, { id: randomUUID(), body: 'Hello' }, owner),
    ];
  }
  const limit = { name: 'first_messages_per_address', maxCount: 500, windowMs: 3_600_000 };
  await consumeRateLimit(environment.server.context, limit, '198.51.100.7', limit.maxCount - 1);
  expect(await messageWalkInOfNewCompany('198.51.100.7')).toEqual([204, 200]);
  expect(await messageWalkInOfNewCompany('198.51.100.7')).toEqual([429, 429]);
  expect(await messageWalkInOfNewCompany('198.51.100.8')).toEqual([204, 200]);
});
