// The applicant search rule. The server stores createSearchText() and tests the fragments of parseSearchQuery() with
// LIKE; offline, the app tests the same fragments with includes(). Only the server has the output of createWordList().

import { normalizeSearchText } from './text';

interface SearchableFields {
  name: string;
  email: string | null;
  phone: string | null;
  formattedPhone: string | null;
}

// Letters without a Unicode decomposition, and the ʻokina and modifier apostrophe, which Unicode classifies as letters.
const KEYBOARD_EQUIVALENTS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  ʻ: "'",
  ʼ: "'",
};
// Chinese, Japanese and Korean names have no spaces, so each of their characters is a word.
const UNSPACED_CHARACTERS = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7a3\u{20000}-\u{323af}]/gu;
const WORDS = /[\p{L}\p{M}]+|\p{N}+/gu;
const EMAIL_FRAGMENT = /[^<(":,;]*@[^>)",;]*/;
const MAX_JOINED_WORDS = 4;
/** About 500 distinct words, which is a résumé of two full pages. */
const MAX_WORD_LIST_LENGTH = 4000;
/** A shorter word must match whole, or a search for Sam would find each résumé with "same" or "sample". */
const MIN_WORD_PREFIX_LENGTH = 4;

/** One word of a query. An applicant must match each. */
interface SearchTerm {
  /** The term matches when the search text contains one of these. */
  fragments: string[];
  /** It also matches when a word list contains this. */
  wordFragment?: string;
}

function normalizeText(text: string): string {
  return normalizeSearchText(text)
    .normalize('NFKC')
    .replace(/[^ -~]/g, (character) => KEYBOARD_EQUIVALENTS[character] ?? character);
}

function splitWords(token: string): string[] {
  return token.replace(UNSPACED_CHARACTERS, ' $& ').match(WORDS) ?? [];
}

/** Joins each word to those after it, so that punctuation is optional: "smith-o'neil" gives smithoneil, oneil and neil. */
function listTerms(token: string): string[] {
  return splitWords(token).map((_word, index, words) => words.slice(index, index + MAX_JOINED_WORDS).join(''));
}

/** Returns an applicant's terms, each preceded by a space. Changing it needs a rebuild of applicants.searchText. */
export function createSearchText({ name, email, phone, formattedPhone }: SearchableFields): string {
  const address = normalizeText(email ?? '');
  const tokens = [...normalizeText(name).split(' '), address.replace(/@.*/, '')];
  const phoneDigits = [phone, formattedPhone].map((number) => number?.replace(/\D/g, '') ?? '');
  return [...new Set(['', ...tokens.flatMap(listTerms), address, ...phoneDigits])].join(' ');
}

/** Returns the first distinct words of a cover letter or résumé, each between two spaces. */
export function createWordList(text: string): string {
  // The parts of an email address would let "com" find nearly everyone.
  const tokens = normalizeText(text)
    .split(' ')
    .filter((token) => !token.includes('@'));
  const words = ` ${[...new Set(tokens.flatMap(splitWords))].join(' ')} `;
  return words.slice(0, words.lastIndexOf(' ', MAX_WORD_LIST_LENGTH) + 1);
}

function parseToken(token: string): SearchTerm[] {
  const emailFragment = EMAIL_FRAGMENT.exec(token)?.[0];
  if (emailFragment) {
    const separators = emailFragment.startsWith('@') ? [''] : [...' ._-+'];
    return [{ fragments: separators.map((separator) => separator + emailFragment) }];
  }
  // Many applicants share a domain, so "gmail" and "gmail.com" match it, but "g" and "co" do not.
  const domainFragment = token.includes('.') ? `@${token}` : `@${token}.`;
  return splitWords(token).map((word) => ({
    fragments: [/^\d/.test(word) ? word : ` ${word}`, domainFragment],
    wordFragment: word.length < MIN_WORD_PREFIX_LENGTH ? ` ${word} ` : ` ${word}`,
  }));
}

/** A word must start a stored term, and digits may be anywhere in one. A query of only punctuation matches literally. */
export function parseSearchQuery(query: string): SearchTerm[] {
  const text = normalizeText(query);
  const terms = [...new Set(text.split(' '))].flatMap(parseToken);
  return terms.length > 0 ? terms : [{ fragments: [text] }];
}

export function searchApplicants<Item extends SearchableFields>(applicants: Item[], query: string): Item[] {
  const terms = parseSearchQuery(query);
  return applicants.filter((applicant) => {
    const searchText = createSearchText(applicant);
    return terms.every(({ fragments }) => fragments.some((fragment) => searchText.includes(fragment)));
  });
}
