import MiniSearch from 'minisearch';

import type { JobTemplate } from './job-template';
import { findNamedTemplates, indexRoleNames, splitWords, type RoleNames } from './role-names';

const MAX_QUERY_LENGTH = 100;
const MAX_RESULT_COUNT = 8;
const MIN_FUZZY_TERM_LENGTH = 5;
const TYPOS_PER_LETTER = 0.22;
/** A result that scores below this share of the best result is dropped. */
const MIN_RELATIVE_SCORE = 0.2;

/** Words of a job title that say nothing about the role. */
const STOP_WORDS = new Set(
  `a an and at day earn entry evening experience experienced for full fulltime help hiring hour in job jr junior level
  looking make morning need needed new night no now of on or overnight part parttime pay per position remote seasonal
  seeking senior sr temporary the time to up wanted we weekend with work you your`.split(/\s+/),
);
/** These name a rank, not a role: "Radar Technician" has nothing in common with "Nail Technician". */
const RANK_WORDS = new Set(
  `administrator advisor agent analyst assistant associate attendant care clerk commercial consultant coordinator crew director executive general head helper
  lead leader management manager member officer operator person representative residential service specialist staff supervisor support team tech
  technical technician worker`.split(/\s+/),
);
const LEADERSHIP_WORD = /\b(?:mana?g|superv|director|lead|mgr|gm\b)/i;
/** Only after a number is "hr" not human resources. */
const HOURLY_RATE = /\d[ /]*(?:per |an )?hrs?\b/g;
const QUALIFIER_SEPARATOR = / [-–—|] |[(,:]| (?:at|for|in|with) /;

interface MatchOptions {
  allowsTypos: boolean;
  /** The last word of the whole query, which may be unfinished. */
  lastWord?: string;
}

function splitTerms(text: string): string[] {
  return splitWords(text).filter((word) => !STOP_WORDS.has(word));
}

/** Joins each pair of adjacent words, so that "dish washer" and "hairstylist" match either spelling. */
function listCompounds(text: string): string[] {
  const words = splitWords(text);
  return words.slice(1).map((word, index) => `${words[index]}${word}`);
}

function createIndex(templates: JobTemplate[]): MiniSearch {
  const index = new MiniSearch({ fields: ['title', 'compounds', 'keywords'], tokenize: splitTerms });
  index.addAll(
    templates.map(({ title, aliases = '', keywords }) => ({
      id: title,
      title,
      // A word of a longer alias, such as "floor" in "floor manager", does not suggest the role.
      keywords: [keywords, ...aliases.split(', ').filter((alias) => !alias.includes(' '))].join(' '),
      compounds: listCompounds(title).join(' '),
    })),
  );
  return index;
}

/** Returns the score of each matching template, by title. */
function scoreTemplates(
  index: MiniSearch,
  text: string,
  { allowsTypos, lastWord }: MatchOptions,
): Map<unknown, number> {
  const terms = splitTerms(text.replace(HOURLY_RATE, ''));
  const isIndexed = (term: string) => index.search(term).length > 0;
  const isRankOnly = (matchedTerms: string[]) => matchedTerms.every((term) => RANK_WORDS.has(term));
  const compounds = listCompounds(text).filter(isIndexed);
  const results = index.search([...terms, ...compounds].join(' '), {
    boost: { title: 1.5, compounds: 2 },
    boostDocument: (title: string) => {
      if (splitTerms(title).every((term) => terms.includes(term))) return 1.3;
      // "Kitchen positions" does not ask for a Kitchen Manager.
      return splitWords(text).length > 1 && LEADERSHIP_WORD.test(title) && !LEADERSHIP_WORD.test(text) ? 0.3 : 1;
    },
    boostTerm: (term) => (RANK_WORDS.has(term) ? 0.5 : 1) * (compounds.includes(term) ? 2 : 1),
    // A template with many keywords is not a worse match for each of them.
    bm25: { k: 1.2, b: 0, d: 0.5 },
    prefix: (term) => term === lastWord && (terms.length === 1 || term.length > 2),
    fuzzy: (term) => allowsTypos && term.length >= MIN_FUZZY_TERM_LENGTH && !isIndexed(term) && TYPOS_PER_LETTER,
    // A typo rarely changes the first letter, and "actress" is two edits from "waitress".
    filter: ({ queryTerms, terms: indexTerms }) =>
      (isRankOnly(terms) || !isRankOnly(queryTerms)) &&
      queryTerms.some((term) => indexTerms.some((indexTerm) => indexTerm.startsWith(term.charAt(0)))),
  });
  const minScore = (results[0]?.score ?? 0) * MIN_RELATIVE_SCORE;
  return new Map(results.filter(({ score }) => score >= minScore).map(({ id, score }) => [id, score]));
}

function rankTemplates(index: MiniSearch, templates: JobTemplate[], text: string): JobTemplate[] {
  // A rank alone, as in "Assistant for a daycare", or the "k" of an amount suggests no role.
  const isSpecific = (term: string) => term.length > 1 && !RANK_WORDS.has(term);
  const parts = text.split(QUALIFIER_SEPARATOR).filter((part) => splitTerms(part).some(isSpecific));
  // The first part that suggests a role decides: in "Grill at Pool Club", the rest is a qualifier.
  for (const allowsTypos of [false, true]) {
    for (const part of parts.length > 0 ? parts : [text]) {
      const scores = scoreTemplates(index, part, { allowsTypos, lastWord: splitWords(text).at(-1) });
      const getScore = ({ title }: JobTemplate) => scores.get(title) ?? 0;
      const matches = templates.filter(getScore).sort((left, right) => getScore(right) - getScore(left));
      if (matches.length > 0) return matches;
    }
  }
  return [];
}

/** Returns a search function that lists named roles before suggested ones. Its indexes are built by the first search. */
export function createRoleSearch(templates: JobTemplate[]): (query: string) => JobTemplate[] {
  let index: MiniSearch | undefined;
  let roleNames: RoleNames | undefined;
  return (query) => {
    index ??= createIndex(templates);
    roleNames ??= indexRoleNames(templates);
    const text = query.slice(0, MAX_QUERY_LENGTH).toLowerCase();
    const matches = new Set([...findNamedTemplates(roleNames, text), ...rankTemplates(index, templates, text)]);
    return [...matches].slice(0, MAX_RESULT_COUNT);
  };
}
