import type { EmploymentType } from '@hirebell/contracts/jobs';
import { searchTemplates } from '@hirebell/contracts/templates/catalog';
import { normalizeSearchText } from '@hirebell/contracts/text';
import { stemmer } from 'stemmer';

const MIN_PART_LENGTH = 3;
const MAX_WORD_LENGTH = 32;
const UNSPACED_SCRIPTS = '[\\p{sc=Han}\\p{sc=Hiragana}\\p{sc=Katakana}\\p{sc=Thai}]';
// A script without spaces gives one word per character.
const WORD_PATTERN = new RegExp(
  `${UNSPACED_SCRIPTS}|(?:(?!${UNSPACED_SCRIPTS})[\\p{L}\\p{N}\\p{M}]){1,${MAX_WORD_LENGTH}}`,
  'gu',
);

// A filter is a term too, with a character that no word has.
export const ANY_JOB_TERM = 'is:live';
export const REMOTE_TERM = 'is:remote';
export const getTypeTerm = (type: EmploymentType) => `is:${type}`;
export const getLocationTerm = (term: string) => `in:${term}`;

/** Returns the words of `text` without case, accents or apostrophes. */
function extractWords(text: string): string[] {
  return normalizeSearchText(text).normalize('NFKC').replaceAll("'", '').match(WORD_PATTERN) ?? [];
}

function stemWords(words: string[]): string[] {
  return [...new Set([...new Set(words)].map((word) => stemmer(word)))];
}

/** Returns the distinct stems of `text`, so that "nannies" matches "Nanny". */
export function extractTerms(text: string): string[] {
  return stemWords(extractWords(text));
}

function listSplits(word: string): [prefix: string, suffix: string][] {
  const characters = [...word];
  return characters.map((_character, index) => [characters.slice(0, index).join(''), characters.slice(index).join('')]);
}

const isLongEnough = (part: string) => part.length >= MIN_PART_LENGTH;

/** Also returns each word's prefixes, so that "clean" matches "Cleaner". */
export function extractTermsWithPrefixes(text: string): string[] {
  const words = extractWords(text);
  const prefixes = words.flatMap(listSplits).map(([prefix]) => prefix);
  return stemWords([...words, ...prefixes.filter(isLongEnough)]);
}

/** Returns the terms by which "dish washer" matches "Dishwasher", and "parttime" matches "Part-time". */
export function extractCompoundTerms(text: string): string[] {
  const words = extractWords(text);
  const parts = words.flatMap(listSplits).filter((split) => split.every(isLongEnough));
  const pairs = words.slice(1).map((word, index) => words[index] + word);
  return stemWords([...parts.flat(), ...pairs.filter((pair) => pair.length <= MAX_WORD_LENGTH)]);
}

/** Returns the one-word names of the role that `title` names, so that "waiter" matches "Server". */
export function extractSynonymTerms(title: string): string[] {
  const [template] = searchTemplates(title);
  if (!template) return [];
  const names = [template.title, ...(template.aliases?.split(',') ?? [])].map(extractTerms);
  const titleTerms = extractTerms(title);
  // The search also suggests roles that the title does not name.
  const isNamed = names.some((terms) => terms.every((term) => titleTerms.includes(term)));
  return isNamed ? names.filter((terms) => terms.length === 1).flat() : [];
}
