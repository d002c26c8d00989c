import { afterAll, expect, test } from 'vitest';

import { createTestCompany, createTestEmail, createTestUser } from '../../support/factories';
import { createTestInvite, createTestMember } from '../../support/team-factories';
import { startTestEnvironment } from '../../support/test-environment';
import { extractCode, waitForMail } from '../../support/wait';

const environment = await startTestEnvironment();
afterAll(() => environment.stop());

function requestChange({ api, password }, email) {
  return api.sendRequest('POST', '/me/email', { email, password });
}

async function requestCode(user, email = createTestEmail()) {
  expect((await requestChange(user, email)).status).toBe(204);
  const mail = await waitForMail(environment, email, /Confirm/);
  return { email, mail, code: extractCode(mail) };
}

async function getConfirmResult({ api }, { code }) {
  const { status, body } = await api.sendRequest('POST', '/me/email/confirm', { code });
  return body.error?.code ?? status;
}

test('the code from the new address changes the email, voids a reset code and notifies the old address', async () => {
  const user = await createTestUser(environment);
  const { api, password } = user;
  await api.post('/auth/reset', { email: user.email });
  const resetCode = extractCode(await waitForMail(environment, user.email, /reset/));
  const { email, code, mail } = await requestCode(user);
  expect(mail.text).not.toMatch(new RegExp(`${user.name}|${user.email}`));
  expect((await api.get('/me')).email).toBe(user.email);

  expect(await api.post('/me/email/confirm', { code })).toEqual({ ...user.user, email });
  expect(await getConfirmResult(user, { code })).toBe('invalid_code');
  await api.post('/auth/login', { email, password });
  expect((await api.sendRequest('POST', '/auth/login', { email: user.email, password })).status).toBe(401);
  expect((await api.sendRequest('POST', '/auth/reset/confirm', { email, code: resetCode, password })).status).toBe(400);
  expect((await waitForMail(environment, user.email, /email was changed/)).text).not.toContain(email);
});

test('GET /me names the requested address until its code expires', async () => {
  const user = await createTestUser(environment);
  const { email } = await requestCode(user);
  expect((await user.api.get('/me')).pendingEmail).toBe(email);
  await environment.advanceClock(0.5);
  expect((await user.api.get('/me')).pendingEmail).toBeNull();
});

test('an incorrect password, the current email and another user’s email are field errors', async () => {
  const [user, otherUser] = await Promise.all([createTestUser(environment), createTestUser(environment)]);
  const responses = [
    await requestChange({ ...user, password: 'incorrect' }, otherUser.email),
    await requestChange(user, ` ${user.email.toUpperCase()} `),
    await requestChange(user, otherUser.email),
  ];
  expect(responses.map(({ body }) => body.error.fields)).toEqual([
    { password: 'That password isn’t right.' },
    { email: 'This is already your email.' },
    { email: 'Another account already uses this email.' },
  ]);

  const change = await requestCode(user);
  await createTestUser(environment, { email: change.email });
  expect(await getConfirmResult(user, change)).toBe('email_taken');
});

test.each([
  ['a later request', (user) => requestChange(user, createTestEmail())],
  ['30 minutes', () => environment.advanceClock(0.5)],
  [
    'a password change',
    ({ api, password }) => api.put('/me/password', { currentPassword: password, newPassword: 'another password' }),
  ],
])('a code is invalid after %s', async (_label, invalidateCode) => {
  const user = await createTestUser(environment);
  const change = await requestCode(user);
  await invalidateCode(user);
  expect(await getConfirmResult(user, change)).toBe('invalid_code');
});

test('a member’s new email replaces an invite to it, and the old email can be invited', async () => {
  const owner = await createTestCompany(environment, { card: null });
  const member = await createTestMember(environment, owner);
  const { invitedEmail: email } = await createTestInvite(environment, owner, createTestEmail());
  expect(await getConfirmResult(member, await requestCode(member, email))).toBe(200);

  expect((await owner.api.sendRequest('POST', '/invites', { email })).body.error.code).toBe('already_member');
  await owner.api.post('/invites', { email: member.email });
  expect((await owner.api.get('/members')).items).toMatchObject([
    { role: 'owner' },
    { userId: member.user.id, email },
    { invitedEmail: member.email },
  ]);
});

test('code attempts are throttled', async () => {
  const user = await createTestUser(environment);
  const change = await requestCode(user);
  await Promise.all(Array.from({ length: 10 }, () => getConfirmResult(user, { code: 'AAAA-AAAA' })));
  expect(await getConfirmResult(user, change)).toBe('rate_limited');
});

test('code emails are limited per recipient, per user and per client address', async () => {
  async function countAcceptedRequests(getEmail) {
    const user = await createTestUser(environment);
    let requestCount = 0;
    while (requestCount < 10 && (await requestChange(user, getEmail())).status === 204) requestCount += 1;
    return requestCount;
  }

  await environment.advanceClock(24);
  const getRepeatedEmail = () => 'repeated@example.com';
  const counts = [];
  for (const getEmail of [getRepeatedEmail, getRepeatedEmail, ...Array(5).fill(createTestEmail)])
    counts.push(await countAcceptedRequests(getEmail));
  expect(counts).toEqual([5, 0, 5, 5, 5, 5, 4]);
});
