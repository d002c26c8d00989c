import { normalizeSearchText } from '@hirebell/contracts/text';

import { extractTerms } from '../job-search';

const TITLE_SEPARATOR = /[(),:|–—]| - | at /;
/** Words that do not change the role. "Lead" and "assistant" do. */
const QUALIFIERS =
  /\b(?:(?:full|part)[ -]?time|seasonal|temporary|weekends?|mornings?|evenings?|nights?|experienced|now hiring|hiring|needed|wanted|and|or)\b/g;

/** Each group names one role at one rank, unlike a template's aliases, which only share its duties. */
const SYNONYM_GROUPS = [
  ['server', 'restaurant server', 'waiter', 'waitress', 'waiter waitress', 'wait staff'],
  ['host', 'restaurant host', 'hostess', 'host hostess'],
  ['busser', 'busboy'],
  ['cook', 'line cook'],
  ['janitor', 'custodian'],
  ['house cleaner', 'maid'],
  ['hair stylist', 'hairdresser'],
  ['sales associate', 'retail associate', 'retail sales associate'],
  ['warehouse worker', 'warehouse associate'],
  ['laborer', 'general laborer'],
  ['certified nursing assistant', 'nursing assistant', 'cna'],
];

/** Returns the role in a title: "barista" for "Part-time Barista - Downtown". */
function extractRole(title: string): string {
  const parts = normalizeSearchText(title).replace(QUALIFIERS, ' ').split(TITLE_SEPARATOR);
  return parts.find((part) => /\p{L}/u.test(part)) ?? '';
}

/** Equal for titles of one role, whatever their spacing and number: "Dish Washers" and "Dishwasher". */
export function getRoleKey(title: string): string {
  return extractTerms(extractRole(title).replace(/[^\p{L}\p{M}]/gu, '')).join('');
}

/** Returns the role in `title` and its synonyms. */
export function listRoleNames(title: string): string[] {
  const roleKey = getRoleKey(title);
  return SYNONYM_GROUPS.find((names) => names.map(getRoleKey).includes(roleKey)) ?? [extractRole(title)];
}
