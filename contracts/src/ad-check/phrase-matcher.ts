import { APOSTROPHES, normalizeUnicode, removeInvisibleCharacters } from '../text';
import type { TextSelection } from './finding';

export interface AdText {
  title: string;
  description: string;
  screeningQuestions: { prompt: string; options?: string[] }[];
}

/**
 * Regular expression sources, matched without case against normalized text. Every quantifier must have an upper bound,
 * which keeps matching linear in the length of the text.
 */
export interface PhrasePattern {
  source: string;
  /** Must be found in the title or the description. */
  ifInAd?: string;
  /** Cancels every match when it is found in the title or the description. */
  unlessInAd?: string;
  /** Must be found in the sentence before the match. */
  ifBefore?: string;
  /** Cancels a match when it is found in the sentence before the match. */
  unlessBefore?: string;
  /** Cancels a match when it is found in the sentence after the match. */
  unlessAfter?: string;
  /** Limits the pattern to one field. */
  field?: keyof AdText;
}

export interface PhraseRule {
  ruleId: string;
  /** An explanation for the employer. */
  reason: string;
  patterns: PhrasePattern[];
}

export interface PhraseMatch extends Omit<PhraseRule, 'patterns'> {
  field: keyof AdText;
  /** The matched text as typed. */
  phrase: string;
  selection: TextSelection;
}

const CONTEXT_LENGTH = 100;
const SENTENCE_BOUNDARY = /(?<!\b[a-z])[.!?;](?: |$)|\n/i;

function normalizeCharacter(character: string): string {
  if (character >= ' ' && character <= '~') return character;
  if (/\s/.test(character)) return character === '\n' ? character : ' ';
  const punctuated = character.replace(APOSTROPHES, "'").replace(/[‐-―−]/, '-');
  return normalizeUnicode(removeInvisibleCharacters(punctuated), 'NFKC');
}

/** Folds spacing, dashes, apostrophes and styled letters. `offsets[index]` is the offset of `text[index]` in `typedText`. */
function normalizeWithOffsets(typedText: string): { text: string; offsets: number[] } {
  const codeUnits: string[] = [];
  const offsets: number[] = [];
  let offset = 0;
  for (const character of typedText) {
    for (const codeUnit of normalizeCharacter(character).split('')) {
      if (codeUnit === ' ' && codeUnits.at(-1) === ' ') continue;
      codeUnits.push(codeUnit);
      offsets.push(offset);
    }
    offset += character.length;
  }
  return { text: codeUnits.join(''), offsets };
}

function matchesContext(context: string | undefined, ifSource?: string, unlessSource?: string): boolean {
  const isFound = (source: string) => new RegExp(source, 'i').test(context ?? '');
  return (ifSource === undefined || isFound(ifSource)) && (unlessSource === undefined || !isFound(unlessSource));
}

function findRanges(text: string, { source, ifBefore, unlessBefore, unlessAfter }: PhrasePattern): TextSelection[] {
  return [...text.matchAll(new RegExp(String.raw`(?<!\w)(?:${source})(?!\w)`, 'gi'))]
    .map((match) => ({ start: match.index, end: match.index + match[0].length }))
    .filter(({ start, end }) => {
      const textBefore = text.slice(Math.max(0, start - CONTEXT_LENGTH), start);
      const textAfter = text.slice(end, end + CONTEXT_LENGTH);
      return (
        matchesContext(textBefore.split(SENTENCE_BOUNDARY).at(-1), ifBefore, unlessBefore) &&
        matchesContext(textAfter.split(SENTENCE_BOUNDARY)[0], undefined, unlessAfter)
      );
    });
}

function mergeRanges(ranges: TextSelection[]): TextSelection[] {
  const mergedRanges: TextSelection[] = [];
  for (const range of [...ranges].sort((left, right) => left.start - right.start)) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange && range.start < lastRange.end) lastRange.end = Math.max(lastRange.end, range.end);
    else mergedRanges.push({ ...range });
  }
  return mergedRanges;
}

function listTexts(ad: AdText): { field: keyof AdText; typedText: string; questionIndex?: number }[] {
  return [
    { field: 'title', typedText: ad.title },
    { field: 'description', typedText: ad.description },
    // A match in a choice has offsets past the end of the prompt, which a text field clamps.
    ...ad.screeningQuestions.map(({ prompt, options = [] }, questionIndex) => ({
      field: 'screeningQuestions' as const,
      typedText: [prompt, ...options].join('\n'),
      questionIndex,
    })),
  ];
}

/** Returns the matches of each rule in the title, description and questions. Matches of one rule never overlap. */
export function findPhrases(ad: AdText, rules: PhraseRule[]): PhraseMatch[] {
  const texts = listTexts(ad).map((entry) => ({ ...entry, ...normalizeWithOffsets(entry.typedText) }));
  const adText = texts.flatMap(({ field, text }) => (field === 'screeningQuestions' ? [] : text)).join('\n');
  return texts.flatMap(({ field, typedText, text, offsets, ...question }) =>
    rules.flatMap(({ patterns, ...rule }) => {
      const activePatterns = patterns.filter(
        (pattern) => (pattern.field ?? field) === field && matchesContext(adText, pattern.ifInAd, pattern.unlessInAd),
      );
      return mergeRanges(activePatterns.flatMap((pattern) => findRanges(text, pattern))).map((range) => {
        const start = offsets[range.start] ?? 0;
        const end = offsets[range.end] ?? typedText.length;
        return { ...rule, field, phrase: typedText.slice(start, end), selection: { start, end, ...question } };
      });
    }),
  );
}
