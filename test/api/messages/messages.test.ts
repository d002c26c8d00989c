import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { replyToMail } from '../../../dev/mail-reply';
import { createTestApplicant } from '../../support/applicant-factories';
import { createTestCompany, createTestDraft } from '../../support/factories';
import {
  createTestConversation,
  createTestRecipient,
  listReceivedLines,
  listThread,
  postTestMessage,
  sendTestMessage,
  waitForMessageStatus,
} from '../../support/message-factories';
import { createTestMember } from '../../support/team-factories';
import { startAdditionalBackend, startTestEnvironment } from '../../support/test-environment';
import { waitForIdleTasks } from '../../support/wait';

const environment = await startTestEnvironment();
// A retry becomes due only when a test moves the clock.
environment.clock.freezeTime();
afterAll(() => environment.stop());

async function runNextAttempt() {
  await environment.advanceClock(1);
  await waitForIdleTasks(environment);
}

async function runWithoutSmtp(operation) {
  await environment.smtpSink.stop();
  try {
    return await operation();
  } finally {
    await environment.smtpSink.start();
  }
}

test('a message is emailed from the relay address, and later messages continue its thread', async () => {
  const { owner, applicant, mail, message } = await createTestConversation(environment);
  expect(message).toMatchObject({ direction: 'out', senderUserId: owner.user.id, senderName: 'Maya Okafor' });
  expect(mail.subject).toBe('Your application: Morning Barista at Larkspur Coffee');
  expect(mail.parsed.from.value[0].name).toBe('Maya Okafor at Larkspur Coffee');
  expect(mail.parsed.replyTo.value[0].address).toMatch(/^larkspur-coffee[\w-]*\+[a-z0-9]{24}@mail\.hirebell\.test$/);
  expect(JSON.stringify(mail.parsed.headerLines)).not.toContain(owner.email);

  await replyToMail(environment, mail, { text: 'Yes.' });
  const { mail: nextMail } = await sendTestMessage(environment, owner, applicant, 'See you then.');
  expect(nextMail.subject).toBe(`Re: ${mail.subject}`);
  expect(nextMail.parsed.references).toEqual([mail.parsed.messageId, nextMail.parsed.inReplyTo]);
  expect(nextMail.parsed.replyTo.text).toBe(mail.parsed.replyTo.text);
  expect(nextMail.envelopeSender).not.toBe(mail.envelopeSender);
});

test('names, titles and bodies stay text in headers and HTML', async () => {
  const owner = await createTestCompany(environment, {
    card: null,
    name: `Café "O’Neil", <Sons> & ${'Partners '.repeat(6)}`,
    ownerFields: { name: 'Maya\r\nBcc: copy@example.com' },
  });
  const job = await createTestDraft(owner, { title: 'Barista & Cashier - Part-time' });
  const applicant = await createTestApplicant(environment, job, { name: '李娜\r\nCc: copy@example.com' });
  const { mail } = await sendTestMessage(environment, owner, applicant, 'Bring <b>ID</b> & a pen 😂\n.\nThanks');

  expect(mail.subject).toBe(`Your application: Barista & Cashier - Part-time at ${owner.company.name}`);
  expect(mail.parsed.from.value).toMatchObject([{ name: `Maya Bcc: … at ${owner.company.name}` }]);
  expect(mail.parsed.to.value).toMatchObject([{ address: applicant.email, name: expect.stringContaining('李娜') }]);
  expect([mail.parsed.cc, mail.parsed.bcc]).toEqual([undefined, undefined]);
  expect(listReceivedLines(environment, { email: 'copy@example.com' })).toEqual([]);
  expect(mail.parsed.replyTo.value[0].address.indexOf('@')).toBeLessThanOrEqual(64);
  expect(mail.text).toContain('Bring <b>ID</b> & a pen 😂\n.\nThanks');
  expect(mail.parsed.html).toContain('Bring &lt;b&gt;ID&lt;/b&gt; &amp; a pen 😂');

  await replyToMail(environment, mail, { text: 'Will do.' });
  expect((await listThread(owner, applicant)).at(-1).body).toBe('Will do.');
});

test('concurrent and repeated requests with one id store and email one message', async () => {
  const { owner, applicant } = await createTestRecipient(environment);
  const id = randomUUID();
  await Promise.all(Array.from({ length: 6 }, () => postTestMessage(owner, applicant, 'Hello', id)));
  await waitForIdleTasks(environment);
  expect(await postTestMessage(owner, applicant, 'Hello', id)).toMatchObject({ id, status: 'sent' });
  await waitForIdleTasks(environment);
  expect(await listThread(owner, applicant)).toHaveLength(1);
  expect(listReceivedLines(environment, applicant)).toEqual(['Hello']);
});

test('a body may have 5,000 code points, and a blank or longer one answers 400', async () => {
  const { owner, applicant } = await createTestRecipient(environment);
  expect((await postTestMessage(owner, applicant, '😂'.repeat(5000))).body).toBe('😂'.repeat(5000));
  await expect(postTestMessage(owner, applicant, 'a'.repeat(5001))).rejects.toThrow(/400.*5,000/);
  await expect(postTestMessage(owner, applicant, ' \n ')).rejects.toThrow(/400.*Write a message/);
  await waitForIdleTasks(environment);
});

test('messages queued while SMTP is down go out once and in order after a restart, on two instances', async () => {
  const { owner, applicant } = await createTestRecipient(environment);
  const bodies = ['One', 'Two', 'Three', 'Four', 'Five'];
  await runWithoutSmtp(async () => {
    for (const body of bodies) {
      await postTestMessage(owner, applicant, body);
      await waitForIdleTasks(environment);
    }
    expect((await listThread(owner, applicant)).map(({ status }) => status)).toEqual(bodies.map(() => 'queued'));
    await environment.restartBackend();
  });

  const secondBackend = await startAdditionalBackend(environment);
  await runNextAttempt();
  await secondBackend.stop();
  expect(listReceivedLines(environment, applicant)).toEqual(bodies);
  expect(await listThread(owner, applicant)).toMatchObject(bodies.map((body) => ({ body, status: 'sent' })));
});

test('the third failed attempt fails a message and makes it unread for its sender, and a retry sends it once', async () => {
  const { owner, applicant } = await createTestRecipient(environment);
  const message = await runWithoutSmtp(async () => {
    const queuedMessage = await postTestMessage(owner, applicant, 'Hello');
    await waitForIdleTasks(environment);
    await runNextAttempt();
    expect(await listThread(owner, applicant)).toMatchObject([{ status: 'queued' }]);
    await runNextAttempt();
    return queuedMessage;
  });
  expect(await listThread(owner, applicant)).toMatchObject([
    { status: 'failed', failureReason: 'Our mail server couldn’t send it. Please try again.' },
  ]);
  expect(await owner.api.get('/me/unread-counts')).toMatchObject({ unreadConversationCount: 1 });

  await sendTestMessage(environment, owner, applicant, 'Not blocked');
  await Promise.all([1, 2].map(() => owner.api.post(`/messages/${message.id}/retry`)));
  expect(await waitForMessageStatus(owner, message, 'sent')).toMatchObject({ failureReason: null });
  expect(await owner.api.post(`/messages/${message.id}/retry`)).toMatchObject({ status: 'sent' });
  await waitForIdleTasks(environment);
  expect(listReceivedLines(environment, applicant)).toEqual(['Not blocked', 'Hello']);
});

test('a refused recipient delays only its own conversation, and fails with the reason', async () => {
  const { owner, job, applicant } = await createTestRecipient(environment);
  environment.smtpSink.refusedAddresses.add(applicant.email);
  await postTestMessage(owner, applicant, 'Hello');
  await sendTestMessage(environment, owner, await createTestApplicant(environment, job));
  await waitForIdleTasks(environment);
  await runNextAttempt();
  await runNextAttempt();
  expect(await listThread(owner, applicant)).toMatchObject([
    { status: 'failed', failureReason: 'That email address doesn’t exist.' },
  ]);
});

test('messages are paged newest first, each once', async () => {
  const { owner, applicant } = await createTestRecipient(environment);
  await Promise.all(Array.from({ length: 5 }, (_, index) => postTestMessage(owner, applicant, `Message ${index}`)));
  const path = `/applicants/${applicant.id}/messages?limit=3`;
  const firstPage = await owner.api.get(path);
  const secondPage = await owner.api.get(`${path}&cursor=${firstPage.nextCursor}`);
  expect([...firstPage.items, ...secondPage.items].map(({ position }) => position)).toEqual([5, 4, 3, 2, 1]);
  expect(secondPage.nextCursor).toBeNull();
});

test('a message outlives the membership and the account of its sender, without the name', async () => {
  const { owner, applicant } = await createTestRecipient(environment);
  const member = await createTestMember(environment, owner);
  await sendTestMessage(environment, member, applicant, 'Hello');
  await owner.api.delete(`/members/${member.user.id}`);
  expect(await listThread(owner, applicant)).toMatchObject([{ body: 'Hello', senderName: null }]);
  await member.api.delete('/me', { password: member.password });
  expect(await listThread(owner, applicant)).toMatchObject([{ body: 'Hello', senderUserId: null }]);
});

test('another company can neither read nor change a conversation', async () => {
  const { owner, job, applicant, message } = await createTestConversation(environment);
  const other = await createTestRecipient(environment);
  const recipients = [{ messageId: randomUUID(), applicantId: applicant.id }];
  for (const [method, path, body] of [
    ['GET', `/applicants/${applicant.id}/messages`],
    ['POST', `/applicants/${applicant.id}/messages`, { id: randomUUID(), body: 'Hello' }],
    ['PUT', `/applicants/${applicant.id}/messages/read`, { position: 1 }],
    ['POST', '/messages/bulk', { recipients, body: 'Hello' }],
    ['POST', `/messages/${message.id}/retry`],
    ['GET', `/messages/${message.id}/full-text`],
    ['GET', `/jobs/${job.id}/waiting-applicants`],
  ]) {
    expect((await other.owner.api.sendRequest(method, path, body)).status, path).toBe(404);
  }
  await expect(postTestMessage(other.owner, other.applicant, 'Hello', message.id)).rejects.toThrow('409');
  expect((await other.owner.api.get('/conversations')).items).toEqual([]);
  expect(await listThread(owner, applicant)).toEqual([message]);
});
