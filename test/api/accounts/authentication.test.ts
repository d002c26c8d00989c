import { confirmResetSchema } from '@hirebell/contracts/accounts';
import { confirmPasswordReset } from '@hirebell/server/modules/accounts/password-reset';
import { runTransaction } from '@hirebell/server/platform/database/transaction';
import { sql } from 'kysely';
import { afterAll, describe, expect, test } from 'vitest';

import { ApiClient } from '../../../dev/api-client';
import { createTestEmail, createTestUser } from '../../support/factories';
import { startAdditionalBackend, startTestEnvironment } from '../../support/test-environment';
import { extractCode, waitForIdleTasks, waitForMail, waitUntil } from '../../support/wait';

const environment = await startTestEnvironment();
const { api } = environment;
afterAll(() => environment.stop());

async function requestResetCode(email) {
  await api.post('/auth/reset', { email });
  await waitForIdleTasks(environment);
  return extractCode(await waitForMail(environment, email, /reset/));
}

describe('sign-up and sign-in', () => {
  test('an email matches regardless of case and surrounding spaces', async () => {
    const { password, user } = await createTestUser(environment, { email: ' Sam@Example.com ' });
    expect(user).toMatchObject({ email: 'sam@example.com', role: null, company: null });
    expect((await api.post('/auth/login', { email: 'SAM@example.com', password })).user.id).toBe(user.id);

    const duplicate = await api.sendRequest('POST', '/auth/signup', {
      name: 'Sam',
      email: 'sam@example.com',
      password,
    });
    expect(duplicate).toMatchObject({ status: 409, body: { error: { code: 'email_taken' } } });
  });

  test('emails that differ by an accent are different users', async () => {
    const first = await createTestUser(environment, { email: 'josé@example.com' });
    const second = await createTestUser(environment, { email: 'jose@example.com' });
    expect(first.user.id).not.toBe(second.user.id);
  });

  test('invalid input returns a message for each field', async () => {
    const { status, body } = await api.sendRequest('POST', '/auth/signup', {
      name: ' ',
      email: 'sam@',
      password: 'short',
    });
    expect(status).toBe(400);
    expect(Object.keys(body.error.fields)).toEqual(['name', 'email', 'password']);
  });

  test('a wrong password and an unknown email return the same error', async () => {
    const { email } = await createTestUser(environment);
    const wrongPassword = await api.sendRequest('POST', '/auth/login', { email, password: 'incorrect' });
    const unknownEmail = await api.sendRequest('POST', '/auth/login', {
      email: createTestEmail(),
      password: 'incorrect',
    });
    expect(wrongPassword.status).toBe(401);
    expect(unknownEmail.body).toEqual(wrongPassword.body);
  });

  test('password attempts are throttled across instances until the window ends', async () => {
    const { email, password } = await createTestUser(environment);
    const secondBackend = await startAdditionalBackend(environment);
    const clients = [api, new ApiClient(secondBackend.url)];
    const responses = await Promise.all(
      Array.from({ length: 16 }, (_, index) =>
        clients[index % 2].sendRequest('POST', '/auth/login', { email, password: 'incorrect' }),
      ),
    );
    await secondBackend.stop();
    expect(responses.filter(({ status }) => status === 401)).toHaveLength(10);
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(6);

    await environment.advanceClock(0.25);
    expect((await api.sendRequest('POST', '/auth/login', { email, password })).status).toBe(200);
  });

  test('sign-out revokes only its own bearer token', async () => {
    const account = await createTestUser(environment);
    const { token } = await api.post('/auth/login', { email: account.email, password: account.password });
    await account.api.post('/auth/logout');
    expect((await account.api.sendRequest('GET', '/me')).status).toBe(401);
    expect((await new ApiClient(api.baseUrl, token).get('/me')).id).toBe(account.user.id);
  });

  test.each(['application/json', 'application/x-www-form-urlencoded'])(
    'sign-out accepts an empty body that is declared as %s',
    async (contentType) => {
      const { token } = await createTestUser(environment);
      const headers = { authorization: `Bearer ${token}`, 'content-type': contentType };
      expect((await fetch(`${environment.backendUrl}/auth/logout`, { method: 'POST', headers })).status).toBe(204);
    },
  );

  test('passwords are stored as argon2id hashes', async () => {
    const { user } = await createTestUser(environment);
    const row = await environment.server.context.database
      .selectFrom('users')
      .selectAll()
      .where('id', '=', user.id)
      .executeTakeFirst();
    expect(row.passwordHash).toMatch(/^\$argon2id\$/);
  });
});

describe('password reset', () => {
  test('a code works once, as typed in lower case, and revokes every bearer token', async () => {
    const account = await createTestUser(environment);
    const code = await requestResetCode(account.email);
    const request = {
      email: account.email,
      code: ` ${code.toLowerCase().replace('-', ' ')} `,
      password: 'a new password',
    };

    await api.post('/auth/reset/confirm', request);
    expect((await account.api.sendRequest('GET', '/me')).status).toBe(401);
    expect((await api.sendRequest('POST', '/auth/login', request)).status).toBe(200);
    expect((await api.sendRequest('POST', '/auth/reset/confirm', request)).body.error.code).toBe('invalid_code');
  });

  test('a sign-in with the previous password that overlaps the reset gets no bearer token', async () => {
    const { email, password } = await createTestUser(environment);
    const reset = confirmResetSchema.parse({ email, code: await requestResetCode(email), password: 'a new password' });
    const { signIn } = await runTransaction(environment.server.context, async (transaction) => {
      await confirmPasswordReset(transaction, reset, '192.0.2.1');
      const pendingSignIn = api.sendRequest('POST', '/auth/login', { email, password });
      const blockedQueries = sql`
        SELECT 1 FROM information_schema.processlist
        WHERE db = DATABASE() AND info REGEXP '^insert into .sessions|^select .* for update$'`;
      await waitUntil(async () => (await blockedQueries.execute(transaction.database)).rows.length > 0);
      return { signIn: pendingSignIn };
    });
    expect((await signIn).status).toBe(401);
  });

  test('a code is invalid after 30 minutes or after a newer request', async () => {
    const { email } = await createTestUser(environment);
    const confirmCode = (code) =>
      api.sendRequest('POST', '/auth/reset/confirm', { email, code, password: 'a new password' });
    const firstCode = await requestResetCode(email);
    const secondCode = await requestResetCode(email);
    expect((await confirmCode(firstCode)).status).toBe(400);
    await environment.advanceClock(0.5);
    expect((await confirmCode(secondCode)).status).toBe(400);
  });

  test('an unknown email gets the same response and no mail', async () => {
    const email = createTestEmail();
    expect((await api.sendRequest('POST', '/auth/reset', { email })).status).toBe(204);
    await waitForIdleTasks(environment);
    expect(environment.smtpSink.mails.filter((mail) => mail.to === email)).toEqual([]);
  });
});
