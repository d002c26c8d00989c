import MiniSearch from 'minisearch';

import type { JobTemplate } from './job-template';
import {
  findExactNames,
  findScatteredNames,
  indexRoleNames,
  listRoleNames,
  matchesKind,
  narrowName,
  type RoleName,
} from './role-names';
import { createSpellingCorrector } from './role-spelling';
import { isRankOnly, listRoleKinds, splitClauses, splitPhrases } from './role-words';

const MAX_QUERY_LENGTH = 100;
const MAX_RESULT_COUNT = 8;
const MAX_SHORT_QUERY_TERM_COUNT = 3;
const MIN_CORRECTION_LENGTH = 5;
const MIN_SAFE_CORRECTION_LENGTH = 8;
/** A keyword result that scores below this share of the best result is dropped. */
const MIN_RELATIVE_SCORE = 0.3;

/** Keywords that name a workplace with many roles. */
const WORKPLACE_WORDS = new Set(
  'bar cafe clinic dealership hotel office restaurant retail salon school shop spa store winery'.split(' '),
);
/** Words of a query that say nothing about the role. */
const STOP_WORDS = new Set('an available experienced full ft job needed now position pt time wanted'.split(' '));

function createIndexes(templates: JobTemplate[]) {
  const allNames = templates.flatMap(listRoleNames);
  const titles = allNames.filter(({ isAlias }) => !isAlias);
  // A title precedes every alias, so that it wins a tie.
  const names = [...titles, ...allNames.filter(({ isAlias }) => isAlias)];
  const nameIndex = new MiniSearch({ fields: ['text'] });
  nameIndex.addAll(names.map(({ words }, id) => ({ id, text: words.join(' ') })));
  const keywordLists = templates.map(({ keywords = '' }) => splitPhrases(keywords).flat());
  const keywordIndex = new MiniSearch({ fields: ['text'] });
  keywordIndex.addAll(keywordLists.map((words, id) => ({ id, text: words.join(' ') })));
  const correctSpelling = createSpellingCorrector(
    new Set([...names.map(({ words }) => words), ...keywordLists].flat()),
    templates,
  );
  return { titles, names, roleNames: indexRoleNames(names), nameIndex, keywordIndex, correctSpelling };
}
type Indexes = ReturnType<typeof createIndexes>;

/** Returns the names that hold all `terms`, of which the last may be unfinished. */
function findCompletions({ nameIndex, names }: Indexes, terms: string[]): RoleName[] {
  // "Intern" does not ask for the "harvest intern" of a winery.
  const isCompletion = ({ isAlias, words }: RoleName) =>
    !isAlias || terms.length > 1 || words.join(' ').startsWith(terms.join(' '));
  return nameIndex
    .search(terms.join(' '), { combineWith: 'AND', prefix: (_, index) => index === terms.length - 1 })
    .sort((left, right) => left.id - right.id)
    .flatMap(({ id }) => names[id] ?? [])
    .filter(isCompletion);
}

/** Returns the titles of the kind that `clauses` ask for, ranked by their keywords. */
function findKeywordMatches({ keywordIndex, titles }: Indexes, clauses: string[][]): RoleName[] {
  const words = clauses.flat();
  const compounds = words.slice(1).map((word, index) => `${words[index]}${word}`);
  // "Kitchen positions" asks for no Kitchen Manager, nor "Driving jobs" for a Driving Instructor.
  const needsKind = (title: RoleName) =>
    listRoleKinds(title.words).includes('manager') || title.words.includes('instructor');
  const hasKind = listRoleKinds(words).length > 0;
  const isEligible = (title?: RoleName) =>
    title !== undefined && (hasKind ? matchesKind(title, words) : !needsKind(title));
  const results = keywordIndex.search([...words, ...compounds].join(' '), {
    // A template with many keywords is not a worse match for each of them.
    bm25: { k: 1.2, b: 0, d: 0.5 },
    boostTerm: (term) => (WORKPLACE_WORDS.has(term) ? 0.4 : 1) * (clauses[0]?.includes(term) ? 1.5 : 1),
    filter: ({ id }) => isEligible(titles[id]),
  });
  const minScore = (results[0]?.score ?? 0) * MIN_RELATIVE_SCORE;
  return results
    .filter(({ score }) => score >= minScore)
    .sort((left, right) => right.score - left.score || left.id - right.id)
    .flatMap(({ id }) => titles[id] ?? []);
}

/** Corrects short words only in a short query that names no role: "Crooks Road" is one edit from "cooks". */
function correctClauses({ roleNames, correctSpelling }: Indexes, clauses: string[][], isShortQuery: boolean) {
  const hasName = clauses.some((clause) => findExactNames(roleNames, clause).some(({ words }) => !isRankOnly(words)));
  const minLength = isShortQuery && !hasName ? MIN_CORRECTION_LENGTH : MIN_SAFE_CORRECTION_LENGTH;
  return clauses.map((clause) => clause.map((word) => (word.length >= minLength ? correctSpelling(word) : word)));
}

function findMatches(indexes: Indexes, query: string): RoleName[] {
  const { roleNames } = indexes;
  const typedClauses = splitClauses(query);
  const terms = typedClauses.flat().filter((word) => !STOP_WORDS.has(word));
  const isShortQuery = terms.length <= MAX_SHORT_QUERY_TERM_COUNT;
  const clauses = correctClauses(indexes, typedClauses, isShortQuery);

  const exactNames = clauses.flatMap((clause) => findExactNames(roleNames, clause));
  const scatteredNames = findScatteredNames(roleNames, clauses.flat());
  const specificNames = exactNames
    .filter(({ words }) => !isRankOnly(words))
    .flatMap((name) => [narrowName(name, scatteredNames), name]);
  const clauseNames = clauses.flatMap((clause) =>
    scatteredNames.filter((name) => name.words.every((word) => clause.includes(word)) && matchesKind(name, clause)),
  );
  const keywordMatches = findKeywordMatches(indexes, terms.length === 1 ? clauses : typedClauses);
  return [
    ...specificNames,
    ...(isRankOnly(terms) ? exactNames : []),
    // "Bar" is a whole keyword before it is the start of "Barista".
    ...(terms.length === 1 ? keywordMatches : []),
    ...findCompletions(indexes, terms),
    ...clauseNames,
    ...keywordMatches,
    ...scatteredNames.filter((name) => matchesKind(name, clauses.flat())),
    // A rank alone, as in "Teacher", decides only where no other word gives the field.
    ...exactNames,
  ];
}

/** Returns a search function that lists named roles before suggested ones. Its indexes are built by the first search. */
export function createRoleSearch(templates: JobTemplate[]): (query: string) => JobTemplate[] {
  let indexes: Indexes | undefined;
  return (query) => {
    indexes ??= createIndexes(templates);
    const matches = findMatches(indexes, query.slice(0, MAX_QUERY_LENGTH));
    return [...new Set(matches.map(({ template }) => template))].slice(0, MAX_RESULT_COUNT);
  };
}
