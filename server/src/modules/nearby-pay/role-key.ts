import { normalizeSearchText } from '@hirebell/contracts/text';

import { extractTerms } from '../job-search';

const TITLE_SEPARATOR = /[(),:|–—]| - | at /;
/** Words that do not change the role. "Lead" and "assistant" do. */
const QUALIFIERS =
  /\b(?:(?:full|part)[ -]?time|seasonal|temporary|weekends?|mornings?|evenings?|nights?|experienced|now hiring|hiring|needed|wanted|and|or)\b/g;

/** Returns the role in a title: "barista" for "Part-time Barista - Downtown". */
export function extractRole(title: string): string {
  const parts = normalizeSearchText(title).replace(QUALIFIERS, ' ').split(TITLE_SEPARATOR);
  return parts.find((part) => /\p{L}/u.test(part)) ?? '';
}

/** Equal for titles of one role, whatever their spacing and number: "Dish Washers" and "Dishwasher". */
export function getRoleKey(title: string): string {
  return extractTerms(extractRole(title).replace(/[^\p{L}\p{M}]/gu, '')).join('');
}
