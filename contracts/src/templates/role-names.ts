import type { JobTemplate } from './job-template';
import { isRankOnly, listRoleKinds, splitPhrases } from './role-words';

const MAX_NAME_WORD_COUNT = 5;

/** The title or an alias of a template. */
export interface RoleName {
  words: string[];
  template: JobTemplate;
  /** The kinds of all the template's names. */
  kinds: string[];
  isAlias: boolean;
}

/** Keyed by the words without spaces, so that "dish washer" is "dishwasher". */
export type RoleNames = Map<string, RoleName>;

/** Returns the title of `template`, then its aliases. */
export function listRoleNames(template: JobTemplate): RoleName[] {
  const wordLists = splitPhrases(template.aliases ? `${template.title}, ${template.aliases}` : template.title);
  const kinds = listRoleKinds(wordLists.flat());
  return wordLists.map((words, index) => ({ words, template, kinds, isAlias: index > 0 }));
}

export function indexRoleNames(names: RoleName[]): RoleNames {
  return new Map(names.map((name) => [name.words.join(''), name]));
}

/** Returns false if `words` ask for a kind of role that `name` is not. */
export function matchesKind(name: RoleName, words: string[]): boolean {
  const kinds = listRoleKinds(words);
  return kinds.length === 0 || kinds.some((kind) => name.kinds.includes(kind));
}

/**
 * Returns the names in `clause`, in its order. Skips a name inside a longer one, as in "server assistant", and one that
 * only modifies the role after it, as in "car wash manager" and "food service dishwasher".
 */
export function findExactNames(roleNames: RoleNames, clause: string[]): RoleName[] {
  const names: RoleName[] = [];
  const modifiers = new Set<RoleName>();
  let matchEnd = 0;
  for (const start of clause.keys()) {
    for (let end = Math.min(start + MAX_NAME_WORD_COUNT, clause.length); end > Math.max(start, matchEnd); end -= 1) {
      const name = roleNames.get(clause.slice(start, end).join(''));
      if (!name) continue;
      // An alias may name only a field, as in "Director of Housekeeping".
      if (!matchesKind(name, name.isAlias ? clause : clause.slice(end, end + 1))) modifiers.add(name);
      const previous = names.at(-1);
      const followsModifier = start < matchEnd || (start === matchEnd && previous?.isAlias);
      if (previous && followsModifier && !isRankOnly(name.words)) modifiers.add(previous);
      names.push(name);
      matchEnd = end;
    }
  }
  return names.filter((name) => !modifiers.has(name));
}

/** Returns the names whose words are all among `words`, longest first: "facilities director" for "Director of Facilities". */
export function findScatteredNames(roleNames: RoleNames, words: string[]): RoleName[] {
  return [...roleNames.values()]
    .filter((name) => name.words.length > 1 && name.words.every((word) => words.includes(word)))
    .filter((name) => !isRankOnly(name.words))
    .sort((left, right) => right.words.length - left.words.length);
}

/** Returns the longest of `scatteredNames` that adds a field to `name`: "hotel front desk" for "Front Desk - Hotel". */
export function narrowName(name: RoleName, scatteredNames: RoleName[]): RoleName {
  const addsField = (word: string) => !name.words.includes(word) && word !== 'assistant' && !isRankOnly([word]);
  const isNarrower = ({ words }: RoleName) => name.words.every((word) => words.includes(word)) && words.some(addsField);
  return scatteredNames.find(isNarrower) ?? name;
}
