import { addAbortSignal } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { MailParser, type AttachmentStream, type MessageText, type ParsedMail } from 'mailparser';

import { Upload, UploadScope } from '../../platform/uploads/upload';

/** The parser keeps several copies of the headers and the text parts in memory. */
const MAX_BYTES_WITHOUT_ATTACHMENTS = 4 * 1024 * 1024;

export interface MimeMessage extends Omit<ParsedMail, 'attachments'> {
  attachments: { part: AttachmentStream; content: Upload }[];
  /** True when the parser stopped at MAX_BYTES_WITHOUT_ATTACHMENTS. */
  isTruncated: boolean;
}

/** Like mailparser's simpleParser(), but streams each attachment into an upload of `uploads`. */
export async function readMimeMessage(source: Upload, uploads: UploadScope): Promise<MimeMessage> {
  const parser = new MailParser({
    // mailparser's own conversion skips HTML that has an attachment beside it, and wraps lines.
    skipHtmlToText: true,
    skipTextToHtml: true,
    keepDeliveryStatus: true,
    ignoreEmbedded: true,
    maxChildNodes: 200,
  });
  const content: Pick<MimeMessage, 'text' | 'html' | 'attachments' | 'isTruncated'> = {
    attachments: [],
    isTruncated: false,
  };
  let isInAttachment = false;

  async function* readSource() {
    let byteCount = 0;
    for await (const chunk of source.readChunks()) {
      if (!isInAttachment) byteCount += chunk.length;
      content.isTruncated = byteCount > MAX_BYTES_WITHOUT_ATTACHMENTS;
      if (content.isTruncated) return;
      yield chunk;
    }
  }

  // An attachment's stream never ends after an error of the parser.
  const failure = new AbortController();
  parser.on('error', (error) => failure.abort(error));

  async function collectParts(parts: AsyncIterable<AttachmentStream | MessageText>) {
    for await (const part of parts) {
      if (part.type === 'text') {
        content.text = part.text;
        content.html = part.html;
        continue;
      }
      isInAttachment = true;
      content.attachments.push({
        part,
        content: await uploads.receiveUpload(addAbortSignal(failure.signal, part.content)),
      });
      isInAttachment = false;
      part.release?.();
    }
  }

  await Promise.all([pipeline(readSource, parser), collectParts(parser)]);
  const { headers, headerLines, from, subject, messageId, references, inReplyTo } = parser;
  return {
    ...content,
    headers: headers || new Map(),
    headerLines: headerLines || [],
    from,
    subject,
    messageId,
    references,
    inReplyTo,
  };
}
