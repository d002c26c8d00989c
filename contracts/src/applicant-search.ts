// The applicant search rule. The server stores createSearchText() and tests the fragments of parseSearchQuery() with
// LIKE; offline, the app tests the same fragments with includes().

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

function parseToken(token: string): string[][] {
  const emailFragment = EMAIL_FRAGMENT.exec(token)?.[0];
  if (emailFragment)
    return [
      emailFragment.startsWith('@') ? [emailFragment] : [...' ._-+'].map((separator) => separator + emailFragment),
    ];
  // Many applicants share a domain, so "gmail" and "gmail.com" match it, but "g" and "co" do not.
  const domainFragment = token.includes('.') ? `@${token}` : `@${token}.`;
  return splitWords(token).map((word) => [/^\d/.test(word) ? word : ` ${word}`, domainFragment]);
}

/**
 * Returns groups of fragments: a matching search text contains one of each group. A word must start a term, and
 * digits may be anywhere in one. A query of only punctuation matches literally.
 */
export function parseSearchQuery(query: string): string[][] {
  const text = normalizeText(query);
  const groups = text.split(' ').flatMap(parseToken);
  return groups.length > 0 ? groups : [[text]];
}

export function searchApplicants<Item extends SearchableFields>(applicants: Item[], query: string): Item[] {
  const groups = parseSearchQuery(query);
  return applicants.filter((applicant) => {
    const searchText = createSearchText(applicant);
    return groups.every((fragments) => fragments.some((fragment) => searchText.includes(fragment)));
  });
}
