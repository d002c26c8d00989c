import { applicationLinksMigrations } from '@hirebell/server/modules/application-links/migrations';
import { messagesMigrations } from '@hirebell/server/modules/messages/migrations';
import { sql } from 'kysely';
import { simpleParser } from 'mailparser';
import MailComposer from 'nodemailer/lib/mail-composer';
import { afterAll, expect, test } from 'vitest';

import { createReplyHeaders, deliverInboundMail, replyToMail } from '../../../dev/mail-reply';
import { createTestConversation, listThread } from '../../support/message-factories';
import { extractApplicationUrl, fetchPage, submitApplyForm } from '../../support/public-pages';
import { listTablesContaining } from '../../support/table-scan';
import { startTestEnvironment } from '../../support/test-environment';

const environment = await startTestEnvironment();
afterAll(() => environment.stop());

/** `secrets` are the signature of the candidate's link, and the tokens of the reply and bounce addresses. */
async function createConversation() {
  const { owner, applicant, mail } = await createTestConversation(environment);
  const url = extractApplicationUrl(mail);
  const headers = createReplyHeaders(mail);
  const secrets = [
    url.slice(-20),
    ...[headers.to, mail.envelopeSender].map((address) => address.match(/\w{24}(?=@)/)[0]),
  ];

  /** Returns all that the team can read of the last message, with each attached email decoded. */
  async function readLastMessage() {
    const { id, body, attachments } = (await listThread(owner, applicant)).at(-1);
    const files = await Promise.all(
      attachments.map(async ({ fileName, fileUrl }) => ({
        filename: fileName,
        content: Buffer.from(await (await fetch(fileUrl)).arrayBuffer()),
      })),
    );
    const { text } = await owner.api.get(`/messages/${id}/full-text`);
    return { files, text: [body, text, ...(await Promise.all(files.map(decodeFile)))].join('\n') };
  }
  const deliverReply = (fields) => deliverInboundMail(environment, { ...headers, ...fields });
  return { applicant, mail, url, replyAddress: headers.to, secrets, deliverReply, readLastMessage };
}

async function decodeFile({ filename, content }) {
  const rawText = `${content}\n${content.toString('utf16le')}`;
  if (!filename?.endsWith('.eml')) return rawText;
  const { text, html, attachments } = await simpleParser(content, { ignoreEmbedded: true });
  return [rawText, text, html, ...(await Promise.all(attachments.map(decodeFile)))].join('\n');
}

function composeAttachedMail(fields) {
  return new MailComposer({ subject: 'Forwarded', textEncoding: 'base64', ...fields }).compile().build();
}

function expectNoSecrets(text, secrets) {
  const unwrappedText = text.replace(/\r?\n[> ]*/g, '');
  expect(secrets.filter((secret) => unwrappedText.includes(secret))).toEqual([]);
}

test('quoted history, a subject and a message from the page show neither the link nor a relay address', async () => {
  const { mail, url, secrets, deliverReply, readLastMessage } = await createConversation();
  const rewrittenUrls = [encodeURIComponent(encodeURIComponent(url)), url.replaceAll('/', '_')];
  for (const sendMessage of [
    () => replyToMail(environment, mail, { text: `Yes. Or ${mail.envelopeSender}?` }),
    () => deliverReply({ text: rewrittenUrls.join('\n') }),
    () => deliverReply({ subject: url, text: '' }),
    () => submitApplyForm(`${url}/message`, { body: `Is ${url} my link?` }),
  ]) {
    await sendMessage();
    expectNoSecrets((await readLastMessage()).text, secrets);
  }
  expect(await listTablesContaining(environment, secrets[0])).toEqual([]);
});

test('an attached email, at any depth, keeps its words and files without the secrets', async () => {
  const { mail, replyAddress, secrets, deliverReply, readLastMessage } = await createConversation();
  const original = await composeAttachedMail({ from: replyAddress, text: mail.text, html: mail.parsed.html });
  const attachments = [
    { filename: 'original.eml', content: original },
    { filename: 'card.txt', content: 'Food handler card' },
  ];
  const forward = await composeAttachedMail({ text: 'Look at this', attachments });
  const reference = await composeAttachedMail({ text: 'She is great' });
  await deliverReply({
    attachments: [
      { filename: 'forward.eml', content: forward },
      { filename: 'reference.eml', content: reference, contentType: 'application/octet-stream' },
    ],
  });

  const { files, text } = await readLastMessage();
  expectNoSecrets(text, secrets);
  for (const words of ['Look at this', 'Can you come in this week?', 'Food handler card'])
    expect(text).toContain(words);
  expect(files).toEqual([
    { filename: 'forward.eml', content: expect.any(Buffer) },
    { filename: 'reference.eml', content: reference },
  ]);
});

test('other attachments keep their size without the secrets', async () => {
  const { mail, url, replyAddress, secrets, deliverReply, readLastMessage } = await createConversation();
  const attachments = [
    { filename: 'ATT00001.htm', content: Buffer.from(mail.parsed.html) },
    { filename: 'reply.ics', content: Buffer.from(`ORGANIZER:mailto:${replyAddress.replace(/\w{9}@/, '\r\n $&')}`) },
    { filename: 'saved.msg', content: Buffer.from(url, 'utf16le') },
    // The link straddles two chunks.
    {
      filename: 'printed.pdf',
      content: Buffer.concat([Buffer.alloc(65_536 - 50, 0xff), Buffer.from(`/URI (${url})`)]),
    },
  ];
  await deliverReply({ attachments });

  const { files, text } = await readLastMessage();
  expectNoSecrets(text, secrets);
  expect(files.map(({ content }) => content.length)).toEqual(attachments.map(({ content }) => content.length));
});

test('an email with over 4 MB of text is attached in full without the secrets', async () => {
  const { mail, secrets, deliverReply, readLastMessage } = await createConversation();
  await deliverReply({ text: `${'I can come on Tuesday.\n'.repeat(200_000)}${mail.text}`, textEncoding: 'base64' });

  const { text } = await readLastMessage();
  expectNoSecrets(text, secrets);
  expect(text.includes('Can you come in this week?')).toBe(true);
});

test('the migrations mask a stored reply address, and revoke only a link that a stored email file may show', async () => {
  const [quoting, attaching] = [await createConversation(), await createConversation()];
  await quoting.deliverReply({ text: 'Yes' });
  await attaching.deliverReply({ attachments: [{ filename: 'Forward.EML', content: 'Subject: Hello' }] });
  const { database } = environment.server.context;
  await database
    .updateTable('messages')
    .set({ body: quoting.replyAddress, fullEmailText: `José <${quoting.replyAddress}>` })
    .where(({ and }) => and({ applicantId: quoting.applicant.id, direction: 'in' }))
    .execute();

  await sql.raw(messagesMigrations['2831_redact_quoted_reply_addresses']).execute(database);
  await sql.raw(applicationLinksMigrations['2832_revoke_links_of_attached_emails']).execute(database);
  expectNoSecrets((await quoting.readLastMessage()).text, quoting.secrets);
  expect([(await fetchPage(quoting.url)).status, (await fetchPage(attaching.url)).status]).toEqual([200, 404]);
});
