import { simpleParser, type ParsedMail } from 'mailparser';

/** Rejects when `source` is not a MIME message within the parser's limits. An attached email stays an attachment. */
export function parseMimeMessage(source: Buffer): Promise<ParsedMail> {
  return simpleParser(source, {
    // mailparser's own conversion skips HTML that has an attachment beside it, and wraps lines.
    skipHtmlToText: true,
    skipTextToHtml: true,
    keepCidLinks: true,
    keepDeliveryStatus: true,
    ignoreEmbedded: true,
    maxChildNodes: 200,
  });
}
