import { TITLE_LENGTH } from '../jobs';
import type { Locality } from '../location';
import { findRegion } from '../regions';
import { countCodePoints } from '../text';
import type { AdFinding } from './finding';

const MAX_BOARD_TITLE_LENGTH = 80;

const ACRONYMS = new Set(
  'ASE CDL CEO CFO CNA CNC CPA CPR CSR DJ EMT ESL HHA HR HVAC ICU II III IT LMT LPN LVN PCA QA RBT RN SEO'.split(' '),
);
const ROLE_NOUN =
  '(?:[a-z]{2,}(?:er|or|ist|ian|ant)|barista|cook|chef|host|nurse|aide|clerk|associate|mechanic|nanny|tech|agent|guard|representative)';
const ENDS_WITH_ROLE = new RegExp(`\\b${ROLE_NOUN}$`, 'i');
const ENDS_WITH_PLURAL_ROLE = new RegExp(`\\b${ROLE_NOUN}s$`, 'i');
// These end like an agent noun but name a department or a product.
const NON_ROLE_NOUN =
  /\b(?:counter|floor|door|indoor|outdoor|interior|exterior|water|sewer|beer|liquor|summer|winter|dinner|senior|junior|infant|toddler|restaurant|plant|color|computer|gutter|power|motor|tractor|flower|customer|order)$/i;
const QUALIFIER_START = /\s+[-–—|]\s|\s*[(,:!]/;
const PAY =
  /(?:\b(?:up to|from|earn) )?(?:[$€£¥] ?\d[\d,.]*k?(?: ?(?:[-–]|to) ?[$€£¥]?\d[\d,.]*k?)?\+?(?: ?(?:\/|per |an? )(?:hour|hr|day|week|wk|month|mo|year|yr|h)\b)?|\b\d[\d,.]*k? ?(?:\/|per |an )(?:hour|hr|year|yr)\b)/gi;
const PROMOTION =
  /\b(?:hiring (?:now|immediately)|(?:now|urgently|we['’]re|we are) hiring|help wanted|apply (?:now|today)|immediate start|urgent(?:ly)?(?! care)|asap|wanted|needed)\b/gi;

/** Removes the matches of `pattern` and the punctuation that they leave behind. */
function removeMatches(title: string, pattern: RegExp): string {
  const remainder = title.replace(pattern, ' ');
  if (remainder === title) return title;
  return remainder
    .replace(/\([\s,!]*\)/g, '')
    .replace(/\s+/g, ' ')
    .replace(/([-–—|,:])(?: [-–—|,:])+/g, '$1')
    .replace(/^[-–—|,:! ]+|[-–—|,: ]+$/g, '');
}

function removeLocality(title: string, locality: Locality): string {
  if (locality.city === '') return title;
  const escapePattern = (text: string) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  const region = findRegion(locality);
  const regionNames = region ? [region.name, region.code] : [locality.region ?? ''];
  const localityPattern = `${escapePattern(locality.city)}(?:,? (?:${regionNames.map(escapePattern).join('|')}))?`;
  // The city must end the title or follow a preposition or punctuation: "Mobile Mechanic" in Mobile, AL names a role.
  return removeMatches(
    title,
    new RegExp(`(?:\\b(?:in|near) |(?<=[-–—|,:(] ?))${localityPattern}(?![a-z])| ${localityPattern}$`, 'gi'),
  );
}

function convertCapitals(title: string): string {
  const longWords = (title.match(/\p{Lu}{4,}/gu) ?? []).filter((word) => !ACRONYMS.has(word));
  // In mixed-case text, one four-letter word in capitals is probably an acronym.
  if (longWords.join('').length < (/\p{Ll}/u.test(title) ? 5 : 4)) return title;
  return title.replace(/\p{Lu}[\p{Lu}'’]+/gu, (word) =>
    ACRONYMS.has(word) ? word : word.charAt(0) + word.slice(1).toLowerCase(),
  );
}

/** Rewrites the role and keeps a qualifier such as " - Part-time". */
function rewriteRole(title: string, rewrite: (role: string) => string): string {
  const roleLength = QUALIFIER_START.exec(title)?.index ?? title.length;
  return rewrite(title.slice(0, roleLength)) + title.slice(roleLength);
}

function convertToSingular(role: string): string {
  return ENDS_WITH_PLURAL_ROLE.test(role) && !/ (?:for|of|with|to) /i.test(role)
    ? role.slice(0, -1).replace(/^\d+ /, '')
    : role;
}

function selectFirstRole(role: string): string {
  const roles = role.split(/ ?[/&+] ?| (?:and|or) /i);
  return roles.every((name) => ENDS_WITH_ROLE.test(name) && !NON_ROLE_NOUN.test(name)) ? (roles[0] ?? role) : role;
}

/** A rule applies when `rewriteTitle` changes the title, and the result is its fix. */
const TITLE_RULES: (Pick<AdFinding, 'ruleId' | 'summary' | 'reason'> & {
  rewriteTitle(title: string, locality: Locality): string;
})[] = [
  {
    ruleId: 'capitals',
    summary: 'Avoid capitals in the title',
    reason: 'Boards treat words in capitals as spam and may hide the ad.',
    rewriteTitle: convertCapitals,
  },
  {
    ruleId: 'promotion',
    summary: 'Keep the title to the role',
    reason: 'Nobody searches for phrases like “hiring now”, and some boards reject them.',
    rewriteTitle: (title) => removeMatches(title, PROMOTION),
  },
  {
    ruleId: 'pay_in_title',
    summary: 'Take the pay out of the title',
    reason: 'Boards show pay from the pay fields, and may reject a title that includes it.',
    rewriteTitle: (title) => removeMatches(title, PAY),
  },
  {
    ruleId: 'location_in_title',
    summary: 'Take the location out of the title',
    reason: 'Boards already show the location beside the title, and may reject a title that repeats it.',
    rewriteTitle: removeLocality,
  },
  {
    ruleId: 'symbols',
    summary: 'Remove symbols from the title',
    reason: 'Boards may reject a title that contains $, !, ? or *.',
    rewriteTitle: (title) => removeMatches(title, /[!?*]|\$(?! ?\d)/g),
  },
  {
    ruleId: 'plural',
    summary: 'Make the title singular',
    reason: 'Boards expect one position in a title. You can still hire several people from one ad.',
    rewriteTitle: (title) => rewriteRole(title, convertToSingular),
  },
  {
    ruleId: 'multiple_roles',
    summary: 'Name one role in the title',
    reason: 'Boards match an ad to one role. Mention the other duties in the description.',
    rewriteTitle: (title) => rewriteRole(title, selectFirstRole),
  },
];

export function lintTitle(title: string, locality: Locality): AdFinding[] {
  // A fix's label quotes the title, so text pasted into the wrong field only gets the advice to shorten it.
  const rules = countCodePoints(title) > TITLE_LENGTH.maxLength ? [] : TITLE_RULES;
  const findings = rules.flatMap(({ rewriteTitle, ...rule }): AdFinding[] => {
    const fixedTitle = rewriteTitle(title, locality);
    if (fixedTitle === title) return [];
    const fix = fixedTitle === '' ? undefined : { label: `Use “${fixedTitle}”`, changes: { title: fixedTitle } };
    return [{ ...rule, field: 'title', fix }];
  });
  if (countCodePoints(title) > MAX_BOARD_TITLE_LENGTH) {
    findings.push({
      ruleId: 'long_title',
      field: 'title',
      summary: 'Shorten the title',
      reason: `Some boards cut off or reject a title over ${MAX_BOARD_TITLE_LENGTH} characters.`,
    });
  }
  return findings;
}
