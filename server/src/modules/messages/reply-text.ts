import { listCatalogs } from '@hirebell/contracts/i18n/catalog';

import { removeQuotedHistory } from './quoted-history';

const MAX_QUOTE_LINES = 500;
const QUOTE_PREFIX = /^[>\s]+/;
/** Mail clients and link scanners add or rewrite these in a quote. */
const LINKS_AND_IMAGES = /<[^<>]*>|\[[^[\]]*\]|<?(?:https?|mailto|tel):\S+/g;
const DEVICE_SIGNATURE =
  /^(?:Sent (?:from|with|via) |Get Outlook for |Enviado (?:desde|do) |Envoyé de |Von meinem ).{1,100}$/;

/** Returns what survives wrapping and the conversion from HTML: the lower-case words outside links. */
export function extractWords(text: string): string[] {
  const visibleText = text.toLowerCase().replace(LINKS_AND_IMAGES, ' ');
  return visibleText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Each word stands between two spaces, so that a substring match is one of whole words. */
function normalizeWords(text: string): string {
  const words = extractWords(text);
  return words.length > 0 ? ` ${words.join(' ')} ` : '';
}

const FOOTER_OPENINGS = listCatalogs().map(({ mail }) => normalizeWords(mail.message.footerPrefix));
/** An invitation has a button between its body and its footer. */
const BUTTON_LABELS = listCatalogs().map(({ booking }) => normalizeWords(booking.pickTime));

/**
 * Returns the quoted message up to its last line that none of `sentBodies` has, which the candidate must have typed.
 * Only the other lines keep a `>` prefix. Returns '' when the quote is unchanged.
 */
function extractAnsweredQuote(text: string, ownText: string, sentBodies: string[]): string {
  const sentWords = sentBodies.map(normalizeWords).join('\n');
  const openings = sentBodies.map((body) => normalizeWords(body.split('\n', 1).join(''))).filter(Boolean);
  const ownLines = new Set(ownText.split('\n').map(normalizeWords));
  const hiddenLines = text
    .split('\n')
    .map((line) => line.replace(QUOTE_PREFIX, ''))
    .map((line) => ({ line, words: normalizeWords(line) }))
    .filter(({ words }) => words && !ownLines.has(words) && !BUTTON_LABELS.includes(words));

  const footerIndex = hiddenLines.findIndex(({ words }, index) =>
    FOOTER_OPENINGS.some(
      (opening) =>
        `${words.trimEnd()}${hiddenLines[index + 1]?.words ?? ' '}`.startsWith(opening) || words.includes(opening),
    ),
  );
  const startIndex = hiddenLines.findIndex(({ words }) =>
    openings.some((opening) => words.startsWith(opening) || opening.startsWith(words)),
  );
  if (startIndex < 0) return '';
  const quote = hiddenLines
    .slice(startIndex, footerIndex < 0 ? undefined : footerIndex)
    .slice(0, MAX_QUOTE_LINES)
    .map(({ line, words }) => ({ line, isAnswer: !sentWords.includes(words) }));
  return quote
    .slice(0, quote.findLastIndex(({ isAnswer }) => isAnswer) + 1)
    .map(({ line, isAnswer }) => (isAnswer ? line : `> ${line}`))
    .join('\n');
}

/** Returns the candidate's own words in a reply to one of `sentBodies`. */
export function extractReplyText(text: string, sentBodies: string[], hasAttachments: boolean): string {
  const ownText = removeQuotedHistory(text);
  const answeredQuote = extractAnsweredQuote(text, ownText, sentBodies);
  if (answeredQuote) return `${ownText}\n\n${answeredQuote}`.trim();
  // With neither words nor a file of their own, the candidate has probably written somewhere else in the history.
  const isEmpty = !hasAttachments && (ownText === '' || DEVICE_SIGNATURE.test(ownText));
  return isEmpty ? text : ownText;
}
