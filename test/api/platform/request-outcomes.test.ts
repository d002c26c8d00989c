import { randomUUID } from 'node:crypto';

import { afterAll, expect, test, vi } from 'vitest';

import { createTestCompany, createTestEmail, VALID_CARD } from '../../support/factories';
import { startTestEnvironment } from '../../support/test-environment';

const environment = await startTestEnvironment();
const { app, context } = environment.server;
afterAll(() => environment.stop());

function sendWrite(requestKey, method, url, payload, account) {
  const headers = { 'x-request-key': requestKey, ...(account && { authorization: `Bearer ${account.token}` }) };
  return app.inject({ method, url, payload, headers });
}

function fetchOutcome(requestKey) {
  return environment.api.post('/request-outcomes', { requestKey });
}

test('the outcome repeats the response, which is stored encrypted for a day', async () => {
  const requestKey = randomUUID();
  const user = { name: 'Ada Obi', email: createTestEmail(), password: randomUUID() };
  const body = (await sendWrite(requestKey, 'POST', '/auth/signup', user)).json();

  expect(await fetchOutcome(requestKey)).toEqual({ state: 'succeeded', status: 200, body });
  const rowQuery = context.database.selectFrom('request_outcomes').selectAll();
  expect((await rowQuery.executeTakeFirst()).body.includes(body.token)).toBe(false);
  await environment.advanceClock(25);
  expect(await rowQuery.execute()).toEqual([]);
});

test('a write is applied neither twice nor after its lookup', async () => {
  const owner = await createTestCompany(environment, { card: null });
  const [usedKey, lookedUpKey] = [randomUUID(), randomUUID()];
  const sendInvite = (requestKey) => sendWrite(requestKey, 'POST', '/invites', { email: createTestEmail() }, owner);
  await sendInvite(usedKey);
  expect(await fetchOutcome(lookedUpKey)).toEqual({ state: 'not_applied' });

  for (const requestKey of [usedKey, lookedUpKey])
    expect((await sendInvite(requestKey)).json().error.code).toBe('request_key_used');
  expect((await sendInvite('1')).statusCode).toBe(400);
  expect((await owner.api.get('/members')).items).toHaveLength(2);
});

test('a refused write is not applied, and one without a response body succeeds', async () => {
  const owner = await createTestCompany(environment, { card: null });
  const outcomes = [];
  for (const currentPassword of [randomUUID(), owner.password]) {
    const requestKey = randomUUID();
    await sendWrite(requestKey, 'PUT', '/me/password', { currentPassword, newPassword: randomUUID() }, owner);
    outcomes.push(await fetchOutcome(requestKey));
  }
  expect(outcomes).toEqual([{ state: 'not_applied' }, { state: 'succeeded', status: 204, body: null }]);
});

test('the outcome is pending while the write runs', async () => {
  const owner = await createTestCompany(environment, { card: null });
  const requestKey = randomUUID();
  const { paymentGateway } = context;
  const saveCard = paymentGateway.saveCard.bind(paymentGateway);
  let earlyOutcome;
  vi.spyOn(paymentGateway, 'saveCard').mockImplementationOnce(async (...parameters) => {
    earlyOutcome = await fetchOutcome(requestKey);
    return saveCard(...parameters);
  });

  await sendWrite(requestKey, 'PUT', '/billing/card', VALID_CARD, owner);

  expect(earlyOutcome).toEqual({ state: 'pending' });
  expect(await fetchOutcome(requestKey)).toMatchObject({ state: 'succeeded', body: { card: { last4: '4242' } } });
});
