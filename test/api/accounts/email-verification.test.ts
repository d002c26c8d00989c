import { afterAll, expect, test } from 'vitest';

import { createTestCompany, createTestEmail, createTestUser } from '../../support/factories';
import { createTestInvite, createTestMember } from '../../support/team-factories';
import { startTestEnvironment } from '../../support/test-environment';
import { extractCode, waitForIdleTasks, waitForMail } from '../../support/wait';

const environment = await startTestEnvironment();
afterAll(() => environment.stop());

const signUpUser = (fields) => createTestUser(environment, { emailVerified: false, ...fields });
const confirmCode = (user, code) => user.api.sendRequest('POST', '/me/email/confirm', { code });
const waitForCode = async (email, pattern = /Confirm/) => extractCode(await waitForMail(environment, email, pattern));

test('sign-up emails a code and a link, which verify only their own user', async () => {
  const [user, otherUser] = await Promise.all([signUpUser(), signUpUser()]);
  const mail = await waitForMail(environment, user.email);
  const code = extractCode(mail);
  expect(mail.text).toContain(`/verify-email?code=${code}`);
  expect(mail.text).not.toContain(user.name);

  expect((await confirmCode(otherUser, code)).status).toBe(400);
  expect(await user.api.get('/me')).toMatchObject({ emailVerified: false, pendingEmail: null });
  expect((await confirmCode(user, code.toLowerCase())).body).toMatchObject({ email: user.email, emailVerified: true });
});

test('sign-up sends no code to an address with a pending invite, whose own code verifies it', async () => {
  const email = createTestEmail();
  const { code } = await createTestInvite(environment, await createTestCompany(environment), email);
  const user = await signUpUser({ email });
  await waitForIdleTasks(environment);
  await user.api.post('/invites/accept', { code });

  expect(environment.smtpSink.mails.filter(({ to }) => to === email)).toHaveLength(1);
  expect((await user.api.get('/me')).emailVerified).toBe(true);
});

test('a code expires after 7 days, and a resent one replaces it', async () => {
  const user = await signUpUser();
  const firstCode = await waitForCode(user.email);
  await environment.advanceClock(7 * 24 + 2);
  expect((await confirmCode(user, firstCode)).status).toBe(400);

  await user.api.post('/me/email/resend');
  await waitForIdleTasks(environment);
  expect((await confirmCode(user, firstCode)).status).toBe(400);
  expect((await confirmCode(user, await waitForCode(user.email))).status).toBe(200);
});

test('one address gets at most 10 codes a day', async () => {
  const user = await signUpUser();
  for (let index = 0; index < 9; index += 1) await user.api.post('/me/email/resend');
  expect((await user.api.sendRequest('POST', '/me/email/resend')).status).toBe(429);
});

test('correcting a mistyped address verifies the new one', async () => {
  const user = await signUpUser();
  const email = createTestEmail();
  await user.api.post('/me/email', { email, password: user.password });
  expect((await confirmCode(user, await waitForCode(email))).body).toMatchObject({ email, emailVerified: true });
});

test('a password reset verifies the address', async () => {
  const { email } = await signUpUser();
  await environment.api.post('/auth/reset', { email });
  const reset = { email, code: await waitForCode(email, /reset/), password: 'another password' };
  expect((await environment.api.post('/auth/reset/confirm', reset)).user.emailVerified).toBe(true);
});

test('an accepted invite verifies the address', async () => {
  const member = await createTestMember(environment, await createTestCompany(environment), { emailVerified: false });
  expect((await member.api.get('/me')).emailVerified).toBe(true);
});
