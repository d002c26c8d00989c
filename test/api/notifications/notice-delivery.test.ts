import { createLogger } from '@hirebell/server/platform/logger';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';

import { deliverInboundMail } from '../../../dev/mail-reply';
import { createTestCompany, createTestEmail, createTestUser } from '../../support/factories';
import { captureInvite, createTestInvite } from '../../support/team-factories';
import { startTestEnvironment } from '../../support/test-environment';
import { waitForIdleTasks, waitForMail } from '../../support/wait';

const NOTICE_ADDRESS = 'notifications@mail.hirebell.test';
const POSTMASTER_MAIL = { from: 'admin@example.com', to: 'PostMaster@mail.hirebell.test', text: 'Check your SPF.' };

let environment;
const logLines = [];
beforeAll(async () => {
  const logger = createLogger('warn', { write: (line) => logLines.push(line) });
  environment = await startTestEnvironment({ dependencies: { logger } });
});
afterEach(() => void (environment.smtpSink.failureResponse = undefined));
afterAll(() => environment.stop());

function deliverReport(to, subject = 'Undelivered Mail Returned to Sender', attachments = []) {
  return deliverInboundMail(environment, {
    envelope: { from: '', to },
    from: 'MAILER-DAEMON@example.com',
    subject,
    text: '<gone@example.com>: 550 5.1.1 User unknown',
    attachments,
  });
}

/** Returns the task after its first attempt has got `failureResponse`. */
async function requestRefusedNotice(email, failureResponse) {
  const { database } = environment.server.context;
  await waitForIdleTasks(environment);
  await database.deleteFrom('tasks').execute();
  environment.smtpSink.failureResponse = failureResponse;
  await environment.api.post('/auth/reset', { email });
  await waitForIdleTasks(environment);
  environment.smtpSink.failureResponse = undefined;
  return database.selectFrom('tasks').selectAll().where('queue', '=', 'mail').executeTakeFirstOrThrow();
}

test('a notice is not retried after a permanent refusal, and the log omits its address', async () => {
  const { email } = await createTestUser(environment, { email: createTestEmail('sender') });
  const task = await requestRefusedNotice(email, { responseCode: 550, text: `5.1.1 <${email}>: User unknown` });
  expect(task).toMatchObject({ attemptCount: 1, runAt: null, lastError: expect.stringContaining('User unknown') });
  expect(logLines.join()).not.toContain(email);
});

test.each([
  [450, '4.2.0 Greylisted'],
  [554, '5.7.1 Relay access denied'],
  [530, '5.7.0 Authentication required'],
  [554, '5.7.1 Client host rejected: Access denied'],
])('a notice is retried after %i %s', async (responseCode, text) => {
  const { email } = await createTestUser(environment);
  expect(await requestRefusedNotice(email, { responseCode, text })).toMatchObject({ attemptCount: 1, failedAt: null });
  await environment.advanceClock(0.1);
  await waitForMail(environment, email, /reset/);
});

test('only a bounce of an invite’s latest email marks it as undelivered', async () => {
  const owner = await createTestCompany(environment, { card: null });
  const isDeliveryFailed = async () => (await owner.api.get('/members')).items[1].deliveryFailed;
  const email = createTestEmail();
  const { id, mail: firstMail } = await createTestInvite(environment, owner, email);
  const { mail } = await captureInvite(environment, email, () => owner.api.post(`/invites/${id}/resend`));
  expect(mail.envelopeSender.indexOf('@')).toBeLessThanOrEqual(64);

  await deliverReport(firstMail.envelopeSender);
  await deliverReport(`notice.${id}@mail.hirebell.test`);
  await deliverReport(mail.envelopeSender, 'Delayed Mail (still being retried)');
  expect(await isDeliveryFailed()).toBe(false);
  await deliverReport(mail.envelopeSender.toUpperCase());
  expect(await isDeliveryFailed()).toBe(true);
});

test('the notice address takes bounces of any size, auto-replies and calendar replies, and refers a person to support', async () => {
  logLines.length = 0;
  await deliverReport(NOTICE_ADDRESS, undefined, [{ filename: 'receipt.pdf', content: Buffer.alloc(500_000) }]);
  const reply = { from: 'maya@example.com', to: NOTICE_ADDRESS, text: 'Back on Monday.' };
  await deliverInboundMail(environment, { ...reply, subject: 'Out of office' });
  const icalEvent = { method: 'REPLY', content: 'BEGIN:VCALENDAR\r\nMETHOD:REPLY\r\nEND:VCALENDAR' };
  await deliverInboundMail(environment, { ...reply, subject: 'Accepted: Interview', icalEvent });
  expect(logLines.map((line) => JSON.parse(line))).toMatchObject([
    { msg: 'Notice bounced', reason: 'That email address doesn’t exist.' },
  ]);
  await expect(deliverInboundMail(environment, reply)).rejects.toThrow(/550 .*write to support@hirebell.test/);
});

test('mail for postmaster reaches the support address whole', async () => {
  await deliverInboundMail(environment, POSTMASTER_MAIL);
  const { parsed } = await waitForMail(environment, 'support@hirebell.test', /postmaster@/);
  expect(String(parsed.attachments[0].content)).toMatch(/From: admin@example.com.*Check your SPF/s);
});

test('mail for postmaster is deferred while the relay fails, and refused in a loop or for another domain', async () => {
  const getResponseCode = (fields) =>
    deliverInboundMail(environment, { ...POSTMASTER_MAIL, ...fields }).catch((error) => error.responseCode);
  expect(await getResponseCode({ from: NOTICE_ADDRESS })).toBe(554);
  expect(await getResponseCode({ to: 'postmaster@example.com' })).toBe(550);
  environment.smtpSink.failureResponse = { responseCode: 451, text: '4.3.0 Queue is full' };
  expect(await getResponseCode()).toBe(451);
});
