import { randomUUID } from 'node:crypto';

import { createPushRelayService } from '@hirebell/server/adapters/push-relay';
import { afterAll, describe, expect, test } from 'vitest';

import { ApiClient } from '../../../dev/api-client';
import { startFakePushRelay } from '../../../dev/fake-push-relay';
import { createTestApplicant } from '../../support/applicant-factories';
import { createTestCompany, createTestDraft, createTestUser } from '../../support/factories';
import { createTestMember } from '../../support/team-factories';
import { startTestEnvironment } from '../../support/test-environment';
import { waitForIdleTasks } from '../../support/wait';

const environment = await startTestEnvironment();
const relay = await startFakePushRelay();
const { pushService } = environment;
afterAll(() => Promise.all([environment.stop(), relay.stop()]));

function countPushes(pushes, account) {
  return pushes.filter(({ userId }) => userId === account.user.id).length;
}

async function receiveApplicant(owner) {
  await createTestApplicant(environment, await createTestDraft(owner));
  await waitForIdleTasks(environment);
}

async function runRetries() {
  for (let round = 0; round < 4; round += 1) {
    await environment.advanceClock(1);
    await waitForIdleTasks(environment);
  }
}

describe('delivery', () => {
  test('a toggle stops only its own pushes for its own user, and not the unread count', async () => {
    const owner = await createTestCompany(environment, { card: null });
    const member = await createTestMember(environment, owner);
    await owner.api.patch('/me', { notifyNewApplicant: false });
    await member.api.patch('/me', { notifyNewMessage: false });
    await receiveApplicant(owner);

    expect(countPushes(pushService.sentPushes, owner)).toBe(0);
    expect(countPushes(pushService.sentPushes, member)).toBe(1);
    expect(await owner.api.get('/me/unread-counts')).toMatchObject({ unreadApplicantCount: 1 });
  });

  test.each([
    { failureCount: 2, expectedFailedCount: 2, expectedSentCount: 1 },
    { failureCount: 3, expectedFailedCount: 3, expectedSentCount: 0 },
  ])('a push is retried twice and then dropped: $failureCount failures', async (testCase) => {
    const owner = await createTestCompany(environment, { card: null });
    pushService.failNextSends(owner.user.id, testCase.failureCount);
    await receiveApplicant(owner);
    await runRetries();

    expect(countPushes(pushService.failedPushes, owner)).toBe(testCase.expectedFailedCount);
    expect(countPushes(pushService.sentPushes, owner)).toBe(testCase.expectedSentCount);
  });

  test('removing a member stops a push that is waiting for its retry', async () => {
    const owner = await createTestCompany(environment, { card: null });
    const member = await createTestMember(environment, owner);
    pushService.failNextSends(member.user.id, 1);
    await receiveApplicant(owner);
    await owner.api.delete(`/members/${member.user.id}`);
    await runRetries();

    expect(countPushes(pushService.failedPushes, member)).toBe(1);
    expect(countPushes(pushService.sentPushes, member)).toBe(0);
  });
});

describe('tokens and the relay adapter', () => {
  const { database } = environment.server.context;
  const relayService = createPushRelayService({ url: relay.url, iosBundleId: 'com.example.app', database });
  const data = { type: 'new_applicant', jobId: randomUUID(), applicantId: randomUUID() };
  const payload = { ...data, title: 'New applicant', body: 'Sam applied' };

  async function registerDevice({ email, password }, platform, token = randomUUID()) {
    const session = await environment.api.post('/auth/login', { email, password });
    const api = new ApiClient(environment.backendUrl, session.token);
    await api.put('/me/push-token', { token, platform });
    return { token, api };
  }

  function listNotifications({ token }) {
    return relay.notifications.filter(({ tokens }) => tokens.includes(token));
  }

  test('each device of the user gets the format of its platform', async () => {
    const account = await createTestUser(environment);
    const iosDevice = await registerDevice(account, 'ios');
    const androidDevice = await registerDevice(account, 'android');
    expect(pushService.registeredTokens).toContainEqual({ token: iosDevice.token, platform: 'ios' });
    await relayService.send(account.user.id, payload);

    const alert = { title: payload.title, message: payload.body };
    expect(listNotifications(iosDevice)).toMatchObject([
      { ...alert, platform: 1, topic: 'com.example.app', data: { body: data } },
    ]);
    const [androidNotification] = listNotifications(androidDevice);
    expect(androidNotification).toMatchObject({ ...alert, platform: 2, data: { body: JSON.stringify(data) } });
    expect(androidNotification).not.toHaveProperty('topic');
  });

  test('concurrent pushes to one device all arrive', async () => {
    const account = await createTestUser(environment);
    const device = await registerDevice(account, 'ios');
    const bodies = Array.from({ length: 40 }, (_, index) => `Applicant ${index}`);
    await Promise.all(bodies.map((body) => relayService.send(account.user.id, { ...payload, body })));
    expect(
      listNotifications(device)
        .map(({ message }) => message)
        .toSorted(),
    ).toEqual(bodies.toSorted());
  });

  test('a long message stays within the 4 KB payload limit', async () => {
    const account = await createTestUser(environment);
    const device = await registerDevice(account, 'ios');
    await relayService.send(account.user.id, { ...payload, title: '😂'.repeat(500), body: '😂'.repeat(5000) });
    expect(Buffer.byteLength(JSON.stringify(listNotifications(device)[0]))).toBeLessThan(4096);
  });

  test('a token moves to the next user of the phone, and ends with the session', async () => {
    const [firstAccount, secondAccount] = await Promise.all([createTestUser(environment), createTestUser(environment)]);
    const { token } = await registerDevice(firstAccount, 'ios');
    const device = await registerDevice(secondAccount, 'ios', token);
    await device.api.put('/me/push-token', { token, platform: 'ios' });

    await relayService.send(firstAccount.user.id, payload);
    expect(listNotifications(device)).toHaveLength(0);
    await relayService.send(secondAccount.user.id, payload);
    expect(listNotifications(device)).toHaveLength(1);
    await device.api.post('/auth/logout');
    await relayService.send(secondAccount.user.id, payload);
    expect(listNotifications(device)).toHaveLength(1);
  });

  test.each([
    ['ios', 'Unregistered'],
    ['android', 'Requested entity was not found.'],
    ['android', 'NotRegistered'],
  ])('a dead %s token is pruned without a retry, and its session stays valid', async (platform, error) => {
    const account = await createTestUser(environment);
    const device = await registerDevice(account, platform);
    relay.errorsByToken.set(device.token, error);
    await relayService.send(account.user.id, payload);

    relay.errorsByToken.delete(device.token);
    await relayService.send(account.user.id, payload);
    expect(listNotifications(device)).toHaveLength(0);
    expect((await device.api.get('/me')).id).toBe(account.user.id);
  });

  test('any other failure rejects, keeps the token, and a retry replaces the notification on other devices', async () => {
    const account = await createTestUser(environment);
    const failingDevice = await registerDevice(account, 'ios');
    const otherDevice = await registerDevice(account, 'ios');
    relay.errorsByToken.set(failingDevice.token, 'ServiceUnavailable');
    await expect(relayService.send(account.user.id, payload)).rejects.toThrow('ServiceUnavailable');

    relay.errorsByToken.delete(failingDevice.token);
    await relayService.send(account.user.id, payload);
    const [{ collapse_id: collapseId }] = listNotifications(failingDevice);
    expect(collapseId).toMatch(/^.{1,64}$/);
    expect(listNotifications(otherDevice)).toMatchObject([{ collapse_id: collapseId }, { collapse_id: collapseId }]);
  });

  test('a push to a platform that the relay has disabled rejects, and keeps the token', async () => {
    const account = await createTestUser(environment);
    const device = await registerDevice(account, 'ios');
    relay.disabledPlatforms.add(1);
    const send = relayService.send(account.user.id, payload).finally(() => relay.disabledPlatforms.clear());
    await expect(send).rejects.toThrow('ios.enabled');

    await relayService.send(account.user.id, payload);
    expect(listNotifications(device)).toHaveLength(1);
  });

  test('an error status from the relay rejects', async () => {
    const account = await createTestUser(environment);
    await registerDevice(account, 'ios');
    const service = createPushRelayService({ url: `${relay.url}/missing`, iosBundleId: 'com.example.app', database });
    await expect(service.send(account.user.id, payload)).rejects.toThrow('status 404');
  });

  test.each([
    { token: '', platform: 'ios' },
    { token: 'é', platform: 'ios' },
    { token: 'abc', platform: 'web' },
  ])('PUT /me/push-token refuses %j', async (body) => {
    const account = await createTestUser(environment);
    expect((await account.api.sendRequest('PUT', '/me/push-token', body)).status).toBe(400);
  });
});
