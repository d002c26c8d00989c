import { normalizeSearchText } from '../text';
import type { JobTemplate } from './job-template';

const MAX_NAME_WORD_COUNT = 4;

/** The title or an alias of a template. */
interface RoleName {
  words: string[];
  template: JobTemplate;
}

/** Keyed by the words without spaces, so that "dish washer" is "dishwasher". */
export type RoleNames = Map<string, RoleName>;

/** Returns the words of `text` in the singular. */
export function splitWords(text: string): string[] {
  return (
    normalizeSearchText(text)
      .replace(/['’]s\b/g, '')
      .match(/\p{L}[\p{L}\p{N}]*/gu) ?? []
  ).map((word) => word.replace(/(?<=..[^s])s$/, ''));
}

export function indexRoleNames(templates: JobTemplate[]): RoleNames {
  const names = templates.flatMap((template) =>
    [template.title, ...(template.aliases?.split(', ') ?? [])].map((name) => ({ words: splitWords(name), template })),
  );
  return new Map(names.map((name) => [name.words.join(''), name]));
}

/** Returns the longest name that extends `name` by other `queryWords`: "infant teacher" for "Teacher - Infant Room". */
function narrowName(roleNames: RoleNames, name: RoleName, queryWords: string[]): RoleName {
  const containsAll = (words: string[], subset: string[]) => subset.every((word) => words.includes(word));
  return [...roleNames.values()]
    .filter(({ words }) => containsAll(words, name.words) && containsAll(queryWords, words))
    .reduce((longest, other) => (other.words.length > longest.words.length ? other : longest), name);
}

/** Returns the templates that `text` names, in its order. A name inside a longer one, as in "server assistant", is skipped. */
export function findNamedTemplates(roleNames: RoleNames, text: string): JobTemplate[] {
  const words = splitWords(text);
  const templates: JobTemplate[] = [];
  let matchEnd = 0;
  for (const start of words.keys()) {
    for (let end = Math.min(start + MAX_NAME_WORD_COUNT, words.length); end > Math.max(start, matchEnd); end -= 1) {
      const name = roleNames.get(words.slice(start, end).join(''));
      if (!name) continue;
      templates.push(narrowName(roleNames, name, words).template, name.template);
      matchEnd = end;
    }
  }
  return templates;
}
