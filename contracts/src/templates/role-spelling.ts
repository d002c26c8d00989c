import MiniSearch from 'minisearch';

import type { JobTemplate } from './job-template';

/** A word this long may have two typos. */
const LONG_WORD_LENGTH = 10;

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

function createIndexes(roleWords: Set<string>, templates: JobTemplate[]) {
  const roleWordIndex = new MiniSearch({ fields: ['id'] });
  roleWordIndex.addAll([...roleWords].map((id) => ({ id })));
  // The ads serve as a dictionary, so that "water" is not taken for "waiter".
  const adText = templates.flatMap(({ introduction, duties }) => [introduction, ...duties]).join(' ');
  return { roleWordIndex, dictionary: new Set(adText.toLowerCase().match(/[a-z]+/g)) };
}

/** Returns a function that replaces a misspelled word with the closest of `roleWords`. */
export function createSpellingCorrector(roleWords: Set<string>, templates: JobTemplate[]): (word: string) => string {
  let indexes: ReturnType<typeof createIndexes> | undefined;
  return (word) => {
    if (roleWords.has(word)) return word;
    indexes ??= createIndexes(roleWords, templates);
    const { roleWordIndex, dictionary } = indexes;
    if (dictionary.has(word) || dictionary.has(`${word}s`)) return word;
    const findWords = (fuzzy: number) => roleWordIndex.search(word, { fuzzy }).flatMap(({ terms }) => terms);
    // The edit distance counts two swapped letters as two typos.
    const isLikely = (other: string) => word.length >= LONG_WORD_LENGTH || sortLetters(other) === sortLetters(word);
    // A typo rarely changes the first letter, and "mining" is one edit from "dining".
    return [...findWords(1), ...findWords(2).filter(isLikely)].find((other) => other[0] === word[0]) ?? word;
  };
}
