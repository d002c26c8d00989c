import { randomBytes } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';

import { afterAll, expect, test, vi } from 'vitest';

import { createReplyHeaders, deliverInboundMail, replyToMail } from '../../../dev/mail-reply';
import { createTestConversation, listThread, sendTestMessage } from '../../support/message-factories';
import { startTestEnvironment } from '../../support/test-environment';
import { waitForIdleTasks } from '../../support/wait';

const environment = await startTestEnvironment();
afterAll(() => environment.stop());

function deliverReply(mail, fields) {
  return deliverInboundMail(environment, { ...createReplyHeaders(mail), ...fields });
}

/** Delivers as a mail server's own notice does: from the null sender, to the envelope sender. */
function deliverNotice(mail, lines) {
  return deliverInboundMail(environment, { envelope: { from: '', to: mail.envelopeSender }, raw: lines.join('\r\n') });
}

function createDeliveryReport(action, status) {
  return [
    'From: Mail Delivery System <mailer-daemon@mx.example.com>',
    'Subject: Delivery report',
    'Auto-Submitted: auto-replied',
    'Content-Type: multipart/report; report-type=delivery-status; boundary=part',
    '',
    '--part',
    'Content-Type: text/plain',
    '',
    'This report concerns a message that you sent.',
    '--part',
    'Content-Type: message/delivery-status',
    '',
    'Reporting-MTA: dns; mx.example.com',
    '',
    'Final-Recipient: rfc822; sam@example.com',
    `Action: ${action}`,
    `Status: ${status}`,
    '--part--',
  ];
}

async function countMessagePushes(applicant) {
  await waitForIdleTasks(environment);
  return environment.pushService.sentPushes.filter(
    ({ payload }) => payload.type === 'new_message' && payload.applicantId === applicant.id,
  ).length;
}

test('a reply above a wrapped quote header shows its own sentence, and marks the message delivered', async () => {
  const { owner, applicant, mail } = await createTestConversation(environment);
  const text = [
    'On Tuesday I can come at 3.',
    '',
    'On Mon, Jan 4, 2027 at 9:12 AM Maya Okafor at Larkspur Coffee <',
    `${mail.parsed.replyTo.value[0].address}> wrote:`,
    '',
    '> Can you come in this week?',
  ].join('\n');
  await sendTestMessage(environment, owner, applicant, 'A later message');
  await deliverReply(mail, { text });

  const thread = await listThread(owner, applicant);
  expect(thread).toMatchObject([
    { status: 'delivered' },
    { status: 'sent' },
    { direction: 'in', body: 'On Tuesday I can come at 3.', hasFullText: true, senderEmail: null },
  ]);
  expect(await owner.api.get(`/messages/${thread[2].id}/full-text`)).toEqual({
    text: text.replace(/\w{24}@/, `${'x'.repeat(24)}@`),
  });
});

test.each([
  ['Yes, Tuesday at 3:30 works', 'Yes, Tuesday at 3:30 works'],
  ['Yes: 3pm', 'Yes: 3pm'],
  ['AW: Your application', ''],
])('a reply with no text and the subject %j has the body %j', async (subject, expectedBody) => {
  const { owner, applicant, mail } = await createTestConversation(environment);
  await deliverReply(mail, { subject, text: '' });
  expect((await listThread(owner, applicant))[1].body).toBe(expectedBody);
});

test.each([
  ['alone', []],
  ['beside an attachment', [{ filename: 'notes.txt', content: 'Notes' }]],
])('an HTML-only reply %s becomes readable text', async (_description, attachments) => {
  const { owner, applicant, mail } = await createTestConversation(environment);
  const sentence = 'I can do any morning next week, and I am also happy to come in on the weekend if that helps.';
  await deliverReply(mail, {
    attachments,
    html: `<style>p{color:red}</style><div>Tea &amp; <b>coffee</b></div><div>${sentence}</div><script>run()</script>
      <div>On Mon, Jan 4, 2027 at 9:12&#8239;AM Maya &lt;<a href="mailto:a@example.com">a@example.com</a>&gt; wrote:</div>
      <blockquote>Can you come in this week?</blockquote>`,
  });
  expect((await listThread(owner, applicant))[1].body).toBe(`Tea & coffee\n${sentence}`);
});

test.each([
  ['mixed', 'This email is confidential.', 'I can come at 3.\n\nThis email is confidential.'],
  ['alternative', 'Open this email as HTML.', 'I can come at 3.\n\nOpen this email as HTML.'],
  ['alternative', 'I can come at *3*.', 'I can come at *3*.'],
])(
  'a multipart/%s reply with HTML and the plain text %j keeps all of its words',
  async (subtype, text, expectedBody) => {
    const { owner, applicant, mail } = await createTestConversation(environment);
    const lines = [
      `Content-Type: multipart/${subtype}; boundary=part`,
      '',
      ...['--part', 'Content-Type: text/html', '', '<p>I can come at <b>3</b>.</p>'],
      ...['--part', 'Content-Type: text/plain', '', text],
      '--part--',
    ];
    await replyToMail(environment, mail, { raw: Buffer.from(lines.join('\r\n')) });
    expect((await listThread(owner, applicant))[1].body).toBe(expectedBody);
  },
);

test('an attachment without text downloads with identical bytes', async () => {
  const { owner, applicant, mail } = await createTestConversation(environment);
  const content = randomBytes(300_000);
  await deliverReply(mail, { attachments: [{ filename: 'резюме "final".pages', content }] });

  const { body, attachments } = (await listThread(owner, applicant))[1];
  expect(body).toBe('');
  expect(attachments).toMatchObject([{ fileName: 'резюме "final".pages', byteCount: content.length }]);
  expect(Buffer.from(await (await fetch(attachments[0].fileUrl)).arrayBuffer()).equals(content)).toBe(true);
});

test('a reply in a legacy charset, from another address and to an upper-cased relay address is threaded', async () => {
  const { owner, applicant, mail } = await createTestConversation(environment);
  await deliverInboundMail(environment, {
    envelope: { from: 'work@example.com', to: mail.parsed.replyTo.value[0].address.toUpperCase() },
    raw: Buffer.from(
      'From: Work@example.com\r\nContent-Type: text/plain; charset=iso-8859-1\r\n\r\nSí, mañana.',
      'latin1',
    ),
  });
  expect((await listThread(owner, applicant))[1]).toMatchObject({
    body: 'Sí, mañana.',
    senderEmail: 'work@example.com',
    hasFullText: false,
  });
});

test('text beyond the stored length is kept as an attachment', async () => {
  const { owner, applicant, mail } = await createTestConversation(environment);
  const text = `${'All about me.\n'.repeat(20_000)}The end.`;
  await deliverReply(mail, { text });
  const { body, attachments } = (await listThread(owner, applicant))[1];
  expect(body).toHaveLength(10_000);
  expect((await (await fetch(attachments[0].fileUrl)).text()).trim()).toBe(text);
});

test('HTML beyond the tag limit is kept as an attachment', async () => {
  const { owner, applicant, mail } = await createTestConversation(environment);
  await deliverReply(mail, { html: `<p>Hello</p>${'<div>'.repeat(50_000)}` });
  expect((await listThread(owner, applicant))[1]).toMatchObject({
    body: expect.stringMatching(/^Hello/),
    attachments: [{ fileName: 'Full email.html', viewerUrl: null }],
  });
});

test('the same reply delivered repeatedly is stored, counted and pushed once', async () => {
  const { owner, applicant, mail } = await createTestConversation(environment);
  const reply = { messageId: '<one@example.com>', text: 'Yes.', attachments: [{ filename: 'a.txt', content: 'A' }] };
  await Promise.all([deliverReply(mail, reply), deliverReply(mail, reply)]);
  await deliverReply(mail, reply);

  const { items, unreadCount } = await owner.api.get(`/applicants/${applicant.id}/messages`);
  expect([items.length, unreadCount, await countMessagePushes(applicant)]).toEqual([2, 1, 1]);
  const fileNames = await readdir(join(environment.stateDirectory, 'files/companies', owner.company.id, 'documents'));
  expect(fileNames.filter((fileName) => !fileName.startsWith(items[0].attachments[0].id))).toEqual([]);

  await deliverReply(mail, { ...reply, messageId: '<two@example.com>' });
  expect(await listThread(owner, applicant)).toHaveLength(3);
  const other = await createTestConversation(environment);
  await deliverReply(other.mail, reply);
  expect(await listThread(other.owner, other.applicant)).toHaveLength(2);
});

test('replies without a Message-ID are distinguished by their date and content', async () => {
  const { owner, applicant, mail } = await createTestConversation(environment);
  for (const day of [4, 4, 5])
    await replyToMail(environment, mail, { raw: Buffer.from(`Date: ${day} Jan 2027 09:00 +0000\r\n\r\nYes.`) });
  expect(await listThread(owner, applicant)).toHaveLength(3);
});

test.each([
  ['a failure report', createDeliveryReport('failed', '5.1.1'), 'failed', 'That email address doesn’t exist.'],
  [
    'a plain-text bounce',
    ['From: MAILER-DAEMON@mx.example.com', 'Subject: failure notice', '', 'The user is over quota.'],
    'failed',
    'Their mailbox is full.',
  ],
  [
    'a report with a nonstandard action',
    createDeliveryReport('expired', ''),
    'failed',
    'Their mail server didn’t accept it.',
  ],
  ['a delay report', createDeliveryReport('delayed', '4.4.1'), 'sent', null],
  [
    'a plain-text delay notice',
    ['From: MAILER-DAEMON@mx.example.com', 'Subject: Warning: message delayed 4 hours', '', 'Still trying.'],
    'sent',
    null,
  ],
  ['a relay report', createDeliveryReport('relayed', '2.0.0'), 'sent', null],
  ['a success report', createDeliveryReport('delivered', '2.0.0'), 'delivered', null],
])('%s affects only the status of its own message', async (_description, lines, status, failureReason) => {
  const { owner, applicant, mail } = await createTestConversation(environment);
  await sendTestMessage(environment, owner, applicant, 'A later message');
  await deliverNotice(mail, lines);
  await deliverNotice(mail, lines);
  expect(await listThread(owner, applicant)).toMatchObject([{ status, failureReason }, { status: 'sent' }]);
  expect(await countMessagePushes(applicant)).toBe(0);
});

test('a repeated bounce at the reply address fails only the last message', async () => {
  const { owner, applicant, mail } = await createTestConversation(environment);
  await sendTestMessage(environment, owner, applicant, 'A later message');
  const raw = Buffer.from(createDeliveryReport('failed', '5.1.1').join('\r\n'));
  await replyToMail(environment, mail, { raw });
  await replyToMail(environment, mail, { raw });
  expect(await listThread(owner, applicant)).toMatchObject([{ status: 'sent' }, { status: 'failed' }]);
});

test('a bounce of an earlier attempt does not fail a retried message', async () => {
  const { owner, applicant, mail, message } = await createTestConversation(environment);
  const bounce = createDeliveryReport('failed', '5.2.2');
  await deliverNotice(mail, bounce);
  await owner.api.post(`/messages/${message.id}/retry`);
  await waitForIdleTasks(environment);
  await expect(deliverNotice(mail, bounce)).rejects.toMatchObject({ responseCode: 550 });
  expect(await listThread(owner, applicant)).toMatchObject([{ status: 'sent' }]);
});

test.each([
  ['its Auto-Submitted header', { headers: { 'Auto-Submitted': 'auto-replied' } }],
  ['its subject', { subject: 'Automatic reply: Your application' }],
])('an auto-reply recognized by %s is shown without a push or a status change', async (_description, fields) => {
  const { owner, applicant, mail } = await createTestConversation(environment);
  await deliverReply(mail, { ...fields, text: 'Back on Monday.' });
  expect(await listThread(owner, applicant)).toMatchObject([
    { status: 'sent' },
    { isAutoReply: true, body: 'Back on Monday.' },
  ]);
  expect(await countMessagePushes(applicant)).toBe(0);
});

test('a reply that uses the words of a bounce or an auto-reply is a reply', async () => {
  const { owner, applicant, mail } = await createTestConversation(environment);
  await deliverReply(mail, {
    subject: 'Delivery failed, so I am writing again',
    headers: { 'Auto-Submitted': 'no' },
    text: 'I was out of office.\nAction: failed',
  });
  expect(await listThread(owner, applicant)).toMatchObject([{ status: 'delivered' }, { isAutoReply: false }]);
});

test('the listener refuses unknown recipients at RCPT TO and relays nothing', async () => {
  const { mail } = await createTestConversation(environment);
  const mailCount = environment.smtpSink.mails.length;
  for (const to of [
    'someone@example.com',
    `larkspur-coffee+${'0'.repeat(24)}@mail.hirebell.test`,
    mail.parsed.replyTo.value[0].address.replace(/@.*/, '@example.com'),
  ]) {
    await expect(deliverReply(mail, { envelope: { from: mail.to, to }, text: 'Hello' })).rejects.toMatchObject({
      command: 'RCPT TO',
      responseCode: 550,
    });
  }
  expect(environment.smtpSink.mails).toHaveLength(mailCount);
});

test('an email over 25 MB answers 552, and one just under it is stored afterwards', async () => {
  const { owner, applicant, mail } = await createTestConversation(environment);
  const megabyte = Buffer.alloc(1024 * 1024, `${'a'.repeat(62)}\r\n`);
  for (const megabyteCount of [25, 60]) {
    const raw = Readable.from(['Subject: Large\r\n\r\n', ...Array(megabyteCount).fill(megabyte)]);
    await expect(deliverReply(mail, { raw })).rejects.toMatchObject({ responseCode: 552 });
  }
  const content = Buffer.alloc(18 * 1024 * 1024);
  await deliverReply(mail, { attachments: [{ filename: 'portfolio.bin', content }] });
  expect(await listThread(owner, applicant)).toMatchObject([{}, { attachments: [{ byteCount: content.length }] }]);
});

test('a storage failure answers 451, and the next delivery is stored', async () => {
  const { owner, applicant, mail } = await createTestConversation(environment);
  const reply = { messageId: '<retried@example.com>', attachments: [{ filename: 'a.pdf', content: 'A' }] };
  vi.spyOn(environment.server.context.fileStore, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(deliverReply(mail, reply)).rejects.toMatchObject({ responseCode: 451 });
  expect(await listThread(owner, applicant)).toHaveLength(1);
  await deliverReply(mail, reply);
  expect(await listThread(owner, applicant)).toHaveLength(2);
});

test('an HTML reply that quotes our HTML without an attribution shows only the answer', async () => {
  const { owner, applicant, mail } = await createTestConversation(environment);
  await deliverReply(mail, { html: `<body><p>Thursday works.</p><blockquote>${mail.parsed.html}</blockquote></body>` });
  expect((await listThread(owner, applicant)).at(-1).body).toBe('Thursday works.');
});

const QUESTIONS = 'Hi Sam,\n\nWhich days can you work?\nWhen could you start?\nSee larkspur.example/menu\n\nMaya';
const IPHONE_ATTRIBUTION = '> On Jan 4, 2027, at 9:12 AM, Maya <maya@example.com> wrote:\n>';
const OUTLOOK_HEADERS = 'From: Maya <maya@example.com>\nSent: Monday\nTo: Sam\nSubject: Your application\n';

async function replyWithEditedQuote(textAboveQuote, linePrefix, editQuote) {
  const { owner, applicant } = await createTestConversation(environment);
  const { mail } = await sendTestMessage(environment, owner, applicant, QUESTIONS);
  await deliverReply(mail, { text: `${textAboveQuote}\n${editQuote(mail.text).replace(/^/gm, linePrefix)}` });
  return (await listThread(owner, applicant)).at(-1).body;
}

test.each([
  ['Sent from my iPhone', IPHONE_ATTRIBUTION, '> '],
  ['My answers are below.', IPHONE_ATTRIBUTION, '> '],
  ['See below, in red.', OUTLOOK_HEADERS, ''],
])('answers typed inside the quote under %j are shown with their questions', async (ownText, header, linePrefix) => {
  const body = await replyWithEditedQuote(`${ownText}\n\n${header}`, linePrefix, (quote) =>
    quote.replace('work?', 'work? Weekends').replace('start?', 'start?\nMay'),
  );
  expect(body).toBe(`${ownText}\n\n> Hi Sam,\nWhich days can you work? Weekends\n> When could you start?\nMay`);
});

test('a quote that a mail client has only wrapped and linked stays hidden', async () => {
  const body = await replyWithEditedQuote(`Weekends.\n\n${OUTLOOK_HEADERS}`, '', (quote) =>
    `${quote}\nThis email is confidential.`
      .replace('days can', 'days\ncan')
      .replace('this email', 'this\nemail')
      .replace('/menu', '/menu<https://links.example.com/?id=7>'),
  );
  expect(body).toBe('Weekends.');
});

test('an unrecognized quote under only a device signature is shown whole', async () => {
  const body = await replyWithEditedQuote(`Sent from my iPhone\n\n${IPHONE_ATTRIBUTION}`, '> ', () => 'Weekends');
  expect(body).toContain('Weekends');
});
