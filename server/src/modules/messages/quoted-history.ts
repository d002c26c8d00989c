// Hiding a candidate's own words is worse than showing a quote, so each rule requires several patterns to match.
// Sentences such as "On Monday, I sent my résumé" and "From: 9am" match only one pattern of a quote header.

import { listCatalogs } from '@hirebell/contracts/i18n/catalog';

import { REPLY_ADDRESS_PATTERN } from './relay-addresses';

const MESSAGE_TEXTS = listCatalogs().map(({ mail }) => mail.message);

const MAX_HEADER_LENGTH = 400;
const MAX_ATTRIBUTION_LINES = 4;
const MAX_HEADER_BLOCK_LINES = 8;

const QUOTED_LINE = /^>/;
const ADDRESS = /\w@[\w-]+\.\w/;
const YEAR = /\b20\d\d/;
const TIME_OF_DAY = /\d[:.]\d\d/;
/** The start of an attribution, up to its year or numeric date. */
const DATED_OPENING =
  /^(?:-{1,8} ?)?(?:(?:On|Le|El|Em|Il|Am|Op|Den|På|W dniu|Vào) |在|\p{L}{2,4}\.?, |(?=\d))(?:(?! On ).){0,36}?(?:\b20\d\d|\b\d\d?[/.-]\d\d?[/.-]\d\d)/u;
/** Some languages name the sender before the date. */
const SENDER_OPENING = /^[^<>]{1,220}<[^<>@ ]+@[^<> ]+> (?:schrieb am |于|escreveu )/;
/** A converted HTML reply can have the attribution at the end of its last line. */
const TRAILING_ATTRIBUTION =
  /(?<=[^\s>]) {0,8}(?=On [A-Z][a-z]{2,8},? (?:(?! On )[^\n]){1,16}20\d\d(?:(?! On )[^\n]){1,300}> wrote: *$)/gm;
/** It can also continue with the quote. The sender is then an address or "Name at Company", or a `>` follows. */
const ATTRIBUTION_BEFORE_QUOTE =
  /(@[\w.-]{1,253}\s?>\)?\s(?:wrote|a écrit ?|escribió|escreveu|ha scritto):|\d:\d\d(?:\s[AP]M)?,? [^\n:]{1,120} (?:at|de) [^\n:]{1,120} wrote:| wrote:(?= ?>))[^\S\n]{0,8}(?=\S)/g;
/** Wrapping can move the bracket that closes the address to the next line. */
const WRAPPED_ATTRIBUTION_END = /^>(?: wrote)?:$/;
const ATTRIBUTION_VERB =
  /(?:wrote|a écrit|escribió|ha scritto|geschreven|napisał(?:\(a\))?|писал(?:\(а\))?|пишет|đã viết|写道|작성|のメール)\s?[:：]$|wrote ?-{2,}$|\b(?:schrieb|schreef|skrev|escreveu)\b.*:$/;
const SEPARATOR_LINE =
  /^-{2,} ?(?:Original Message|Reply Message|Mensaje original|Mensagem original|Message d['’]origine|Messaggio originale|Ursprüngliche Nachricht|Oorspronkelijk bericht|原始邮件) ?-{2,}/i;
const FORWARD_LINE = /^(?:-{2,} ?Forwarded message ?-{2,}|Begin forwarded message:)$/i;
const FROM_HEADER = /^\*?(?:From|De|Von|Van|Da|Fra|Från|Od|От|发件人|差出人|보낸 사람)\s?[:：]/i;
const SUBJECT_HEADER =
  /^\*?(?:Subject|Asunto|Assunto|Objet|Oggetto|Betreff|Onderwerp|Emne|Ämne|Temat|Тема|主题|件名|제목)\s?[:：]/i;
const DATE_HEADER = /^Date: /;
/** A blank line, a quote or an attribution. */
const HEADER_BLOCK_END = /\n(?:\n|>|On )/;
const ANY_HEADER = /^\*?[\p{L}\p{M} ]{1,20}[:：]/u;
const COLON_AT_END = /[:：]\p{Cf}*$/u;
const RULE_OR_BLANK_LINE = /^(?:[_-]{8,})?$/;

/** Whether a quote starts at `index`, or after one blank line. */
function isQuoteNext(lines: string[], index: number): boolean {
  return QUOTED_LINE.test(lines.slice(index, index + 2).join(''));
}

/** Returns the line count of the attribution ("On …, … wrote:") that starts at `startIndex`, or 0. */
function measureAttribution(lines: string[], startIndex: number): number {
  let text = '';
  for (let lineCount = 1; lineCount <= MAX_ATTRIBUTION_LINES; lineCount += 1) {
    const line = lines[startIndex + lineCount - 1];
    if (!line || (QUOTED_LINE.test(line) && !WRAPPED_ATTRIBUTION_END.test(line))) return 0;
    const isOpening = DATED_OPENING.test(line) || SENDER_OPENING.test(line);
    if (isOpening !== (lineCount === 1)) return 0;

    text += ` ${line}`;
    const matchCount = [ADDRESS, TIME_OF_DAY, ATTRIBUTION_VERB].filter((pattern) => pattern.test(text)).length;
    const isAboveQuote = isQuoteNext(lines, startIndex + lineCount);
    if (matchCount >= (isAboveQuote ? 1 : 2) && (ATTRIBUTION_VERB.test(text) || />\s?[:：]$/.test(text)))
      return lineCount;
  }
  return 0;
}

/** Like measureAttribution(), in any language: a date and our reply address, up to a colon directly above a quote. */
function measureRelayAttribution(lines: string[], startIndex: number): number {
  const nextLines = lines.slice(startIndex, startIndex + MAX_ATTRIBUTION_LINES + 1);
  const [firstLine = '', secondLine = ''] = nextLines;
  const isAddressWrapped = firstLine.endsWith('<') || (YEAR.test(firstLine) && secondLine.startsWith('<'));
  if (!REPLY_ADDRESS_PATTERN.test(isAddressWrapped ? secondLine : firstLine)) return 0;

  const lineCount = nextLines.findIndex((line) => line === '' || QUOTED_LINE.test(line));
  if (lineCount < 1 || !isQuoteNext(lines, startIndex + lineCount)) return 0;
  const text = nextLines.slice(0, lineCount).join(' ');
  // With two addresses, the first is in the candidate's own sentence.
  const hasOneAddress = text.split(REPLY_ADDRESS_PATTERN).length === 2;
  return hasOneAddress && [YEAR, TIME_OF_DAY, COLON_AT_END].every((pattern) => pattern.test(text)) ? lineCount : 0;
}

/** Matches a header block in any language: our reply address, then the date, then the recipient. */
function isRelayHeaderBlock(lines: string[], startIndex: number): boolean {
  return [REPLY_ADDRESS_PATTERN, YEAR, ANY_HEADER].every((pattern, offset) => {
    const line = lines[startIndex + offset] ?? '';
    return pattern.test(line) && ANY_HEADER.test(line);
  });
}

/** Matches the From, Date, To and Subject lines that some clients write instead of an attribution. */
function isHeaderBlock(lines: string[], startIndex: number): boolean {
  const firstHeader = [FROM_HEADER, SUBJECT_HEADER, DATE_HEADER].find((header) => header.test(lines[startIndex] ?? ''));
  if (!firstHeader) return false;
  const [block = ''] = lines
    .slice(startIndex, startIndex + MAX_HEADER_BLOCK_LINES)
    .join('\n')
    .split(HEADER_BLOCK_END);
  const countHeaders = (header: RegExp) => block.split('\n').filter((line) => header.test(line)).length;
  return (
    [firstHeader, FROM_HEADER, SUBJECT_HEADER].every((header) => countHeaders(header) === 1) &&
    (ADDRESS.test(block) || (YEAR.test(block) && TIME_OF_DAY.test(block)))
  );
}

/** Returns the index of the first line from `startIndex` that does not match `pattern`. */
function skipLines(lines: string[], startIndex: number, pattern: RegExp): number {
  let index = startIndex;
  while (index < lines.length && pattern.test(lines[index] ?? '')) index += 1;
  return index;
}

/** Whether a run of `>` lines holds its own attribution or header block, or the footer of our mail. */
function isRecognizedQuote(quotedLines: string[]): boolean {
  const lines = quotedLines.map((line) => line.replace(/^[> ]+/, '')).filter(Boolean);
  const hasFooter = MESSAGE_TEXTS.some(({ footerSuffix }) => lines.join(' ').includes(footerSuffix));
  return hasFooter || measureAttribution(lines, 0) > 0 || isHeaderBlock(lines, 0);
}

interface Section {
  type: 'text' | 'quote' | 'spacing';
  text: string;
}

/** Puts an attribution that shares its line with the reply or the quote on a line of its own. */
function isolateAttributions(text: string): string {
  return text
    .replace(ATTRIBUTION_BEFORE_QUOTE, (match, ending: string, index: number) => {
      const attribution = text.slice(Math.max(index - MAX_HEADER_LENGTH, 0), index) + ending;
      if (!TIME_OF_DAY.test(attribution) && !YEAR.test(attribution)) return match;
      const isQuoted = QUOTED_LINE.test(attribution.slice(attribution.lastIndexOf('\n') + 1));
      return `${ending}\n${isQuoted ? '> ' : ''}`;
    })
    .replace(TRAILING_ATTRIBUTION, '\n');
}

/** Omits attributions, and stops where history without a `>` prefix begins. */
function splitSections(text: string): Section[] {
  const originalLines = isolateAttributions(text).split('\n');
  const lines = originalLines.map((line) => line.trim().slice(0, MAX_HEADER_LENGTH));
  const sections: Section[] = [];
  let hasSeenQuote = false;

  for (let index = 0; index < lines.length;) {
    const line = lines[index] ?? '';
    if (SEPARATOR_LINE.test(line) || isHeaderBlock(lines, index) || isRelayHeaderBlock(lines, index)) break;
    const attributionLineCount = measureAttribution(lines, index) || measureRelayAttribution(lines, index);
    if (attributionLineCount > 0) {
      index = skipLines(lines, index + attributionLineCount, /^$/);
      // The part of a quote that shared the attribution's line has no prefix.
      if (QUOTED_LINE.test(lines[index + 1] ?? '') && !QUOTED_LINE.test(lines[index] ?? '')) index += 1;
      if (!QUOTED_LINE.test(lines[index] ?? '')) break;
      hasSeenQuote = true;
      continue;
    }

    let type: Section['type'] = RULE_OR_BLANK_LINE.test(line) ? 'spacing' : 'text';
    let endIndex = FORWARD_LINE.test(line) ? lines.length : index + 1;
    if (QUOTED_LINE.test(line)) {
      endIndex = skipLines(lines, index, QUOTED_LINE);
      // Any other run may be the candidate's own list, or a line such as "> 5 years".
      hasSeenQuote ||= isRecognizedQuote(lines.slice(index, endIndex));
      if (hasSeenQuote) type = 'quote';
    }
    sections.push({ type, text: originalLines.slice(index, endIndex).join('\n') });
    index = endIndex;
  }
  return sections;
}

/** Returns the text of a reply without its quoted history, in time linear in the text's length. */
export function removeQuotedHistory(text: string): string {
  const allSections = splitSections(text);
  const sections = allSections.slice(0, allSections.findLastIndex(({ type }) => type === 'text') + 1);
  const types = sections.map(({ type }) => type);
  // Answers written between quotes need those quotes as context.
  const hasInlineAnswers = types.slice(types.indexOf('quote'), types.lastIndexOf('quote')).includes('text');
  return sections
    .flatMap((section) => (section.type !== 'quote' || hasInlineAnswers ? section.text : []))
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

/** Whether a mail client wrote the subject. Its "Re:" depends on the language, but the text after it is ours. */
export function isQuotedSubject(subject: string): boolean {
  return MESSAGE_TEXTS.some(({ subjectPrefix }) => subject.includes(subjectPrefix)) || /^re ?:/i.test(subject);
}
