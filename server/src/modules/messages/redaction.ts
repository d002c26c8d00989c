// A reply quotes the candidate's link and the conversation's addresses, with which the team could act as the candidate.

import type { Attachment } from 'mailparser';
import MailComposer from 'nodemailer/lib/mail-composer';

import { APPLICATION_LINK_PATTERNS } from '../application-links';
import { parseMimeMessage } from './mime-message';
import { RELAY_TOKEN_PATTERN } from './relay-addresses';

const TOKEN_PATTERNS = [...APPLICATION_LINK_PATTERNS, RELAY_TOKEN_PATTERN];
const CHUNK_BYTES = 64 * 1024;
/** Exceeds the longest match, in UTF-16. */
const CHUNK_OVERLAP_BYTES = 4096;
/** Per email, at any depth. A further one is redacted like any other file. */
const MAX_DECODED_MAIL_COUNT = 20;
const MAIL_CONTENT_TYPES = ['message/rfc822', 'message/global'];

/** Also masks a line break within the token, whose second line would otherwise read as the candidate's words. */
function maskToken(match: string, prefix: string): string {
  return prefix.padEnd(match.length, 'x');
}

/** Keeps the length, so that the offsets within a file stay valid. */
export function redactText(text: string): string {
  return TOKEN_PATTERNS.reduce((result, pattern) => result.replace(pattern, maskToken), text);
}

/** Finds only uncompressed text. Returns `content` itself when it has nothing to redact. */
function redactBytes(content: Buffer): Buffer {
  let result = content;
  for (const encoding of ['latin1', 'utf16le'] as const) {
    for (let offset = 0; offset < content.length; offset += CHUNK_BYTES) {
      const text = result.toString(encoding, offset, offset + CHUNK_BYTES + CHUNK_OVERLAP_BYTES);
      const redactedText = redactText(text);
      if (redactedText === text) continue;
      if (result === content) result = Buffer.from(content);
      result.write(redactedText, offset, encoding);
    }
  }
  return result;
}

/** Composes the email again only if a decoded part changes, because that drops most of its headers. */
async function redactAttachedMail(source: Buffer, budget: { mailCount: number }): Promise<Buffer> {
  const mail = await parseMimeMessage(source).catch(() => undefined);
  if (!mail) return source;
  const texts = [mail.subject ?? '', mail.text ?? '', mail.html || ''];
  const [subject, text, html] = texts.map(redactText);
  const attachments = await redactAttachments(mail.attachments, budget);
  const isChanged =
    [subject, text, html].some((value, index) => value !== texts[index]) ||
    attachments.some(({ content }, index) => content !== mail.attachments[index]?.content);
  if (!isChanged) return source;

  return new MailComposer({
    from: mail.from?.text,
    to: [mail.to ?? []].flat().map((addresses) => addresses.text),
    date: mail.date,
    subject,
    text,
    html,
    attachments: attachments.map(({ filename, contentType, cid, content }) => ({
      filename,
      contentType,
      cid,
      content,
    })),
  })
    .compile()
    .build();
}

export async function redactAttachments(
  attachments: Attachment[],
  budget = { mailCount: MAX_DECODED_MAIL_COUNT },
): Promise<Attachment[]> {
  const results = [];
  for (const attachment of attachments) {
    let { content } = attachment;
    const isMail = MAIL_CONTENT_TYPES.includes(attachment.contentType) || /\.eml$/i.test(attachment.filename ?? '');
    if (isMail && budget.mailCount > 0) {
      budget.mailCount -= 1;
      content = await redactAttachedMail(content, budget);
    }
    results.push({ ...attachment, content: redactBytes(content) });
  }
  return results;
}
