import { emailSchema } from '@hirebell/contracts/common';
import { normalizeMultilineText } from '@hirebell/contracts/text';
import { compile as compileHtmlConverter } from 'html-to-text';
import type { ParsedMail } from 'mailparser';
import { detectExtension } from 'nodemailer/lib/mime-funcs';

import type { NamedFile } from '../documents';
import { classifyMail, type MailClassification } from './mail-classification';
import { parseMimeMessage } from './mime-message';
import { isQuotedSubject } from './quoted-history';
import { redactAttachments, redactText } from './redaction';
import { extractWords } from './reply-text';

// Longer content is kept whole as an attachment, so that the time and row size per email stay bounded.
const MAX_TEXT_LENGTH = 100_000;
const MAX_HTML_LENGTH = 500_000;
// The HTML parser's time is quadratic in the number of unclosed tags.
const MAX_HTML_TAG_COUNT = 5000;
const COMPARED_WORD_COUNT = 20;
const MIN_SHARED_WORD_FRACTION = 0.75;
const MAX_REFERENCE_COUNT = 50;
const MESSAGE_ID_PATTERN = /^<[\x21-\x7e]{1,253}>$/;

export interface InboundMail {
  classification: MailClassification;
  senderEmail: string | null;
  messageId: string | null;
  /** Equal for repeated deliveries of one email. */
  deduplicationKey: string;
  /** The Message-IDs that the email answers or reports on. */
  references: string[];
  text: string;
  attachments: NamedFile[];
}

const convertHtmlToText = compileHtmlConverter({
  wordwrap: false,
  limits: { maxDepth: 200 },
  selectors: [
    { selector: 'img', format: 'skip' },
    { selector: 'title', format: 'skip' },
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true } },
    { selector: 'a[href^="mailto:"]', format: 'inline' },
    { selector: 'a[href^="tel:"]', format: 'inline' },
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'td', 'th'].map((selector) => ({
      selector,
      format: 'block',
      options: { leadingLineBreaks: 1, trailingLineBreaks: 1 },
    })),
  ],
});

function createDeduplicationKey({ messageId, headerLines, from, text, html, attachments }: ParsedMail): string {
  const dateLine = headerLines.find(({ key }) => key === 'date')?.line;
  return messageId ?? JSON.stringify([dateLine, from?.text, text, html, attachments.map((part) => part.checksum)]);
}

/** The parser does not report whether the two are alternatives: the plain text may be only a gateway's disclaimer. */
function isPlainTextVersion(plainText: string, htmlText: string): boolean {
  const plainWords = new Set(extractWords(plainText.slice(0, MAX_TEXT_LENGTH)));
  const firstHtmlWords = extractWords(htmlText.slice(0, MAX_TEXT_LENGTH)).slice(0, COMPARED_WORD_COUNT);
  const sharedWordCount = firstHtmlWords.filter((word) => plainWords.has(word)).length;
  return plainText.trim() !== '' && sharedWordCount >= firstHtmlWords.length * MIN_SHARED_WORD_FRACTION;
}

export async function parseInboundMail(source: Buffer, hasNullSender: boolean): Promise<InboundMail> {
  const mail = await parseMimeMessage(source);
  const attachments: NamedFile[] = (await redactAttachments(mail.attachments)).map(
    ({ filename, contentType, content }, index) => ({
      fileName: filename ?? `Attachment ${index + 1}.${detectExtension(contentType)}`,
      content,
    }),
  );

  let wholeText = mail.text ?? '';
  if (mail.html) {
    const html = mail.html.slice(0, MAX_HTML_LENGTH).split('<', MAX_HTML_TAG_COUNT).join('<');
    const htmlText = convertHtmlToText(html);
    if (!isPlainTextVersion(wholeText, htmlText)) {
      wholeText = `${htmlText}\n\n${wholeText.trim()}`;
      if (html.length < mail.html.length)
        attachments.push({ fileName: 'Full email.html', content: Buffer.from(redactText(mail.html)) });
    }
  }
  wholeText = redactText(wholeText);
  if (wholeText.length > MAX_TEXT_LENGTH)
    attachments.push({ fileName: 'Full email.txt', content: Buffer.from(wholeText) });
  const text = normalizeMultilineText(wholeText.slice(0, MAX_TEXT_LENGTH));
  const subject = normalizeMultilineText(redactText(mail.subject ?? ''));

  return {
    classification: classifyMail(mail, text, hasNullSender),
    senderEmail: emailSchema.safeParse(mail.from?.value[0]?.address).data ?? null,
    messageId: mail.messageId && MESSAGE_ID_PATTERN.test(mail.messageId) ? mail.messageId : null,
    deduplicationKey: createDeduplicationKey(mail),
    references: [mail.references ?? [], mail.inReplyTo ?? []]
      .flat()
      .filter((messageId) => MESSAGE_ID_PATTERN.test(messageId))
      .slice(-MAX_REFERENCE_COUNT),
    // Some people type a short answer as the subject.
    text: text || (isQuotedSubject(subject) ? '' : subject.slice(0, MAX_TEXT_LENGTH)),
    attachments,
  };
}
