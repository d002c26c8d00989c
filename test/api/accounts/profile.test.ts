import { afterAll, describe, expect, test } from 'vitest';

import { ApiClient } from '../../../dev/api-client';
import { createTestUser } from '../../support/factories';
import { startTestEnvironment } from '../../support/test-environment';
import { waitForMail } from '../../support/wait';

const environment = await startTestEnvironment();
afterAll(() => environment.stop());

describe('PATCH /me', () => {
  test('changes only the fields that it names', async () => {
    const { api, user } = await createTestUser(environment);
    await api.patch('/me', { name: '  Nguyễn  Thị An ', phone: '(303) 555-0142' });
    const expectedUser = { ...user, name: 'Nguyễn Thị An', phone: '(303) 555-0142', notifyNewMessage: false };
    expect(await api.patch('/me', { notifyNewMessage: false })).toEqual(expectedUser);
    expect(await api.patch('/me', { email: 'other@example.com', passwordHash: 'x' })).toEqual(expectedUser);
    expect(await api.patch('/me', { phone: ' ' })).toEqual({ ...expectedUser, phone: null });
  });

  test('names each invalid field and stores nothing', async () => {
    const { api, user } = await createTestUser(environment);
    const { status, body } = await api.sendRequest('PATCH', '/me', {
      name: ' ',
      phone: 'none',
      notifyNewMessage: false,
    });
    expect(status).toBe(400);
    expect(Object.keys(body.error.fields)).toEqual(['name', 'phone']);
    expect(await api.get('/me')).toEqual(user);
  });
});

describe('PUT /me/password', () => {
  const newPassword = 'a different password';

  test('replaces the password, revokes only the other sessions and emails the user', async () => {
    const { api, email, password } = await createTestUser(environment);
    const otherSession = await environment.api.post('/auth/login', { email, password });
    await api.put('/me/password', { currentPassword: password, newPassword });

    expect((await api.get('/me')).email).toBe(email);
    expect((await new ApiClient(environment.backendUrl, otherSession.token).sendRequest('GET', '/me')).status).toBe(
      401,
    );
    expect((await environment.api.sendRequest('POST', '/auth/login', { email, password })).status).toBe(401);
    await environment.api.post('/auth/login', { email, password: newPassword });
    expect((await waitForMail(environment, email, /password was changed/)).text).not.toContain(newPassword);
  });

  test('a user can change it 10 times an hour, which also limits the emails', async () => {
    const { api, password } = await createTestUser(environment);
    const statuses = [];
    for (let index = 0; index < 11; index += 1) {
      const passwords = {
        currentPassword: password + '!'.repeat(index),
        newPassword: password + '!'.repeat(index + 1),
      };
      statuses.push((await api.sendRequest('PUT', '/me/password', passwords)).status);
    }
    expect(statuses).toEqual([...Array(10).fill(204), 429]);
  });

  test('an incorrect current password is a field error that changes nothing', async () => {
    const { api, email, password } = await createTestUser(environment);
    expect(await api.sendRequest('PUT', '/me/password', { currentPassword: 'incorrect', newPassword })).toMatchObject({
      status: 400,
      body: { error: { fields: { currentPassword: expect.any(String) } } },
    });
    await environment.api.post('/auth/login', { email, password });
  });
});
