import { normalizeSearchText } from '../text';

/** Maps abbreviations and other spellings of a word to one form. */
const CANONICAL_WORDS = new Map(
  Object.entries({
    accounting: 'acctg',
    advisor: 'adviser',
    assistant: 'aide assist assistance asst asistente ayudante helper',
    associate: 'assoc',
    behavior: 'behavioral',
    coordinator: 'coord',
    customer: 'cust',
    director: 'dir',
    education: 'ed',
    executive: 'exec',
    finance: 'financial',
    intern: 'internship',
    maintenance: 'maint',
    manager: 'gerente manger mgr mngr',
    management: 'mgmt',
    representative: 'rep',
    service: 'svc',
    teacher: 'educator teach teaching',
    technician: 'tech',
    warehouse: 'whse',
  }).flatMap(([word, variants]) => variants.split(' ').map((variant) => [variant, word])),
);

/** Each kind of role with the nouns that name it. A title with such a noun does not ask for a role of another kind. */
const ROLE_KINDS = new Map(
  Object.entries({
    manager: 'controller director foreman management manager principal superintendent supervisor',
    teacher: 'coach faculty instructor lecturer professor teacher trainer tutor',
    analyst: 'analyst',
    designer: 'designer',
    engineer: 'engineer',
    inspector: 'inspector',
    sales: 'sale salesman salesperson',
  }).flatMap(([kind, nouns]) => nouns.split(' ').map((noun) => [noun, kind])),
);

/** These name a rank, not a role: "Radar Technician" has nothing in common with "Nail Technician". */
const RANK_WORDS = new Set(
  `agent associate center clerk coach coordinator crew department director foreman general head installer instructor lead manager member
  representative service site specialist staff supervisor support teacher team technician worker`.split(/\s+/),
);

/** Phrases with a word that would suggest a role: parts, makeup, events and, after an amount, human resources. */
const MISLEADING_PHRASE =
  /\bpart[ -]time|\bmake up to\b|\b(?:hiring|interview) events?|(?:\d[^a-z]{0,4}|\b(?:per|an) )hrs?\b/g;
const CLAUSE_SEPARATOR = /[/,;:&+()|!*~–—]|\s-|-\s|--|\s(?:and|or|at|for|in|with)\s/;
/** In "Chef’s Table seeks a host", the employer precedes the verb and the role follows it. */
const HIRING_VERB = /\b(?:hiring|seek(?:s|ing)|needs(?= an? )|looking for|in need of)\b/;

function convertToSingular(word: string): string {
  return word
    .replace(/(?<=..)ies$/, 'y')
    .replace(/(?<=ch|ss)es$/, '')
    .replace(/(?<=...)men$/, 'man')
    .replace(/(?<=..[^s])s$/, '');
}

function cleanText(text: string): string {
  return (
    normalizeSearchText(text)
      .replace(/'s\b|\bthe\b/g, '')
      .replace(MISLEADING_PHRASE, ' ')
      // A preschool is no school, and day care is no shift.
      .replace(/\b(pre|after|child|day)[ -](?=school|care\b)/g, '$1')
      // Joins "A/P" and "FP&A".
      .replace(/\b([a-z]{1,2})[/&](?=[a-z]\b)/g, '$1')
  );
}

function listCanonicalWords(cleanedText: string): string[] {
  const words = cleanedText.match(/[a-z]+/g) ?? [];
  return words.map(convertToSingular).map((word) => CANONICAL_WORDS.get(word) ?? word);
}

/** Returns the canonical, singular words of each comma-separated phrase in `text`. */
export function splitPhrases(text: string): string[][] {
  return cleanText(text).split(',').map(listCanonicalWords);
}

/** Returns the words of each clause of a job title, with the clauses about the employer last. */
export function splitClauses(title: string): string[][] {
  const [employer = '', ...roles] = cleanText(title).split(HIRING_VERB);
  return [...roles, employer]
    .flatMap((part) => part.split(CLAUSE_SEPARATOR))
    .map(listCanonicalWords)
    .filter((words) => words.length > 0);
}

export function listRoleKinds(words: string[]): string[] {
  return words.flatMap((word) => ROLE_KINDS.get(word) ?? []);
}

export function isRankOnly(words: string[]): boolean {
  return words.every((word) => RANK_WORDS.has(word));
}
