import { normalizeSearchText } from '@hirebell/contracts/text';

const MIN_PREFIX_LENGTH = 3;
const UNSPACED_SCRIPTS = '[\\p{sc=Han}\\p{sc=Hiragana}\\p{sc=Katakana}\\p{sc=Thai}]';
// A script without spaces gives one term per character. 32 is the length of the `term` column.
const TERM_PATTERN = new RegExp(`${UNSPACED_SCRIPTS}|(?:(?!${UNSPACED_SCRIPTS})[\\p{L}\\p{N}\\p{M}]){1,32}`, 'gu');

/** Returns the distinct words of `text`, without case, accents, apostrophes or a plural "s". */
export function extractTerms(text: string): string[] {
  const words = normalizeSearchText(text).normalize('NFKC').replaceAll("'", '').match(TERM_PATTERN) ?? [];
  return [...new Set(words.map((word) => word.replace(/(?<=\w{2}[^s])s$/, '')))];
}

/** Also returns each word's prefixes, so that "clean" matches "Cleaner". */
export function extractTermsWithPrefixes(text: string): string[] {
  return extractTerms(text).flatMap((term) => {
    const characters = [...term];
    const prefixes = characters.map((_character, index) => characters.slice(0, index).join(''));
    return [...prefixes.slice(MIN_PREFIX_LENGTH), term];
  });
}
