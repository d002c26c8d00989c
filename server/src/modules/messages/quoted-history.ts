// Hiding a candidate's own words is worse than showing a quote, so each rule requires several signs at once.
// Sentences such as "On Monday, I sent my résumé" and "From: 9am" resemble a quote header by one sign only.

/** Ends every outbound message. */
export const FOOTER_SUFFIX = 'sent it with Hirebell.';

const MAX_HEADER_LENGTH = 400;
const MAX_ATTRIBUTION_LINES = 4;
const MAX_HEADER_BLOCK_LINES = 8;

const QUOTED_LINE = /^>/;
const ADDRESS = /[\w.+-]{1,64}@[\w-]+\.[\w.-]+/;
const TIME_OF_DAY = /\d[:.]\d\d/;
/** The start of an attribution, up to its year or numeric date. */
const DATED_OPENING =
  /^(?:(?:On|Le|El|Em|Il|Am|Op|Den|På|W dniu|Vào) |在|\p{L}{2,4}\.?, |(?=\d))(?:(?! On ).){0,36}?(?:\b20\d\d|\b\d\d?[/.-]\d\d?[/.-]\d\d)/u;
const ATTRIBUTION_VERB =
  /(?:wrote|a écrit|escribió|escreveu|ha scritto|geschreven|napisał(?:\(a\))?|писал(?:\(а\))?|пишет|đã viết|写道|작성|のメール)\s?[:：]$|\b(?:schrieb|schreef|skrev)\b.*:$/;
const SEPARATOR_LINE =
  /^-{2,} ?(?:Original Message|Reply Message|Mensaje original|Mensagem original|Message d['’]origine|Messaggio originale|Ursprüngliche Nachricht|Oorspronkelijk bericht) ?-{2,}/i;
const FORWARD_LINE = /^(?:-{2,} ?Forwarded message ?-{2,}|Begin forwarded message:)$/i;
const FROM_HEADER = /^\*?(?:From|De|Von|Van|Da|Fra|Från|Od|От|发件人|差出人|보낸 사람)\s?[:：]/i;
const OTHER_HEADER = /^\*?[\p{L} ]{1,14}\s?[:：]/u;
const SUBJECT_HEADER =
  /^\*?(?:Subject|Asunto|Assunto|Objet|Oggetto|Betreff|Onderwerp|Emne|Ämne|Temat|Тема|主题|件名|제목)\s?[:：]/i;
const RULE_OR_BLANK_LINE = /^(?:[_-]{8,})?$/;

/** Returns the line count of the attribution ("On …, … wrote:") that starts at `startIndex`, or 0. */
function measureAttribution(lines: string[], startIndex: number): number {
  if (!DATED_OPENING.test(lines[startIndex] ?? '')) return 0;
  let text = '';
  for (const [offset, line] of lines.slice(startIndex, startIndex + MAX_ATTRIBUTION_LINES).entries()) {
    if (line === '' || QUOTED_LINE.test(line.replace(/^> ?(?=wrote:$)/, ''))) return 0;
    if (offset > 0 && !/^\S+@/.test(line) && DATED_OPENING.test(line)) return 0;
    text += ` ${line}`;
    const signCount = [ADDRESS, TIME_OF_DAY, ATTRIBUTION_VERB].filter((sign) => sign.test(text)).length;
    if (signCount >= 2 && (ATTRIBUTION_VERB.test(text) || />\s?[:：]$/.test(text))) return offset + 1;
  }
  return 0;
}

/** Matches the From, Sent, To and Subject lines above history that has no `>` prefix. */
function isHeaderBlock(lines: string[], startIndex: number): boolean {
  if (!FROM_HEADER.test(lines[startIndex] ?? '')) return false;
  const blockLines = lines.slice(startIndex + 1, startIndex + MAX_HEADER_BLOCK_LINES);
  const subjectIndex = blockLines.findIndex((line) => SUBJECT_HEADER.test(line));
  const innerLines = blockLines.slice(0, Math.max(subjectIndex, 0));
  return innerLines.some((line) => OTHER_HEADER.test(line)) && !innerLines.some((line) => FROM_HEADER.test(line));
}

/** Whether a run of `>` lines holds an attribution, as Apple Mail writes it, or the footer of our own mail. */
function isRecognizedQuote(quotedLines: string[]): boolean {
  const lines = quotedLines.map((line) => line.replace(/^[> ]+/, ''));
  return lines.join(' ').includes(FOOTER_SUFFIX) || lines.some((_line, index) => measureAttribution(lines, index) > 0);
}

/** Returns the index after the run of quoted and blank lines that starts at `startIndex`. */
function findQuoteEnd(lines: string[], startIndex: number): number {
  let index = startIndex;
  while (lines[index] === '' || QUOTED_LINE.test(lines[index] ?? '')) index += 1;
  return index;
}

/** Returns the text of a reply without its quoted history, in time linear in the text's length. */
export function removeQuotedHistory(text: string): string {
  const originalLines = text.split('\n');
  const lines = originalLines.map((line) => line.trim().slice(0, MAX_HEADER_LENGTH));
  const sections: { isQuote: boolean; text: string }[] = [];
  let hasAttribution = false;

  for (let index = 0; index < lines.length;) {
    const line = lines[index] ?? '';
    const attributionLineCount = measureAttribution(lines, index);
    if (attributionLineCount > 0) {
      index += attributionLineCount;
      hasAttribution = true;
      if (lines.slice(index, findQuoteEnd(lines, index)).some(Boolean)) continue;
      break;
    }
    if (SEPARATOR_LINE.test(line) || isHeaderBlock(lines, index)) break;

    const hasQuotePrefix = QUOTED_LINE.test(line);
    let endIndex = hasQuotePrefix ? findQuoteEnd(lines, index) : index + 1;
    if (FORWARD_LINE.test(line)) endIndex = lines.length;
    // Any other run may be the candidate's own list, or a line such as "> 5 years".
    const isQuote: boolean = hasQuotePrefix && (hasAttribution || isRecognizedQuote(lines.slice(index, endIndex)));
    sections.push({ isQuote, text: originalLines.slice(index, endIndex).join('\n') });
    hasAttribution ||= isQuote;
    index = endIndex;
  }

  // Answers written between quotes need those quotes as context, so only the last quote is hidden.
  const lastQuoteIndex = sections.findLastIndex((section) => section.isQuote);
  const visibleTexts = sections.flatMap((section, index) => (index === lastQuoteIndex ? [] : [section.text]));
  const lastTextIndex = visibleTexts.findLastIndex((sectionText) => !RULE_OR_BLANK_LINE.test(sectionText.trim()));
  return visibleTexts
    .slice(0, lastTextIndex + 1)
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
