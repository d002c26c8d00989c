import { TITLE_LENGTH } from '../jobs';
import type { Locality } from '../location';
import { findRegion } from '../regions';
import { countCodePoints, normalizeSingleLineText } from '../text';
import type { AdFinding } from './finding';

const MAX_BOARD_TITLE_LENGTH = 80;

/** A word in capitals of up to this length may be an acronym, and keeps its case unless COMMON_WORDS has it. */
const MAX_ACRONYM_LENGTH = 4;
const MAX_CREDENTIAL_LENGTH = 5;
const COMMON_WORDS = new Set(
  `AIDE ALL AN AND ARE AREA ART AS AT AUTO AWAY BACK BAR BASE BEER BEST BIG BIKE BODY BONUS BOX BUS BUSY BY CAFE CAFÉ
  CAKE CALL CAR CARE CASH CHEF CLUB COOK CREW DATA DAY DAYS DELI DESK DISH DOG DOOR DRY EARN EASY END FAIR FARM FAST
  FINE FOOD FOR FREE FROM FRY FULL FUN GAS GET GOOD GYM HAIR HAND HEAD HELP HIGH HIRE HIRING HOME HOST HOT HOUR IS
  JOB JOBS JOIN LAB LAW LAWN LEAD LINE LIVE LOT LUBE MAID MAKE MEAT MORE MOVE NAIL NEED NEEDED NEW NO NOW OF OFF OIL
  ON ONLY OPEN OUR OUT OVER OWN PAID PARK PART PAY PER PEST PET POOL PREP REAL REP REQUIRED ROOF ROOM SAME SET SHOP
  SIDE SIGN SITE SOUS SPA TAX TEAM TECH THAT THE THIS TILE TIME TIPS TIRE TO TODAY TOP TOW TREE UP URGENT VAN VET
  WAIT WANTED WASH WE WEB WEEK WINE WITH WORK YARD YEAR YOGA YOU YOUR`.split(/\s+/),
);
const LONG_ACRONYMS = new Set('CISSP COBOL FINRA HACCP HIPAA HVACR LATAM LICSW SCADA STEAM TESOL'.split(' '));
/** Letters beside a digit or a lower-case letter are part of a name or a code. */
const UPPER_CASE_WORD = /(?<![\p{L}\d])\p{Lu}[\p{Lu}'’]+(?![\p{Lu}\d])(?!\p{Ll}{2})/gu;
const ROLE_NOUN =
  '(?:[a-z]{2,}(?:er|or|ist|ian|ant|man|person)|barista|cook|chef|host|nurse|aide|clerk|associate|mechanic|nanny|tech|agent|guard|representative)';
const ENDS_WITH_ROLE = new RegExp(`\\b${ROLE_NOUN}$`, 'i');
// These end like an agent noun but name a department or a product.
const NON_ROLE_NOUN =
  /\b(?:counter|floor|door|indoor|outdoor|interior|exterior|water|sewer|beer|liquor|summer|winter|dinner|senior|junior|infant|toddler|restaurant|plant|color|computer|gutter|power|motor|tractor|flower|customer|order|labor|trailer|career|offer|applicant)$/i;
const QUALIFIER_START = /\s+[-–—|]\s|\s*[(,:!]/;
const SEPARATORS = String.raw`[-–—|,:!*\s]`;
const PAY_PERIOD = String.raw`(?: ?(?:\/ ?|per |an? )?(?:hour|hr|day|week|wk|month|mo|year|yr|h)\b\.?)`;
const PAY = String.raw`(?:\b(?:pays? |earn |make )?(?:up to |from |starting at )?)?(?:[$€£¥] ?\d[\d,.]*k?(?:${PAY_PERIOD}? ?(?:[-–]|to) ?[$€£¥]?\d[\d,.]*k?)?\+?${PAY_PERIOD}?|\b\d[\d,.]*k?(?: ?[-–] ?\d[\d,.]*k?)? ?(?:\/|per |an )(?:hour|hr|year|yr)\b)`;
const PROMOTION = String.raw`\b(?:hiring (?:now|immediately)|(?:we['’]re |we are )?(?:now|urgently) hiring|(?:we['’]re|we are) hiring|^help wanted|apply (?:now|today))\b`;
const SYMBOL = /[!?*]|\$(?! ?\d)/;
const VACANCY_SUFFIX = /(?: (?:is|are))? (?:wanted|needed)\b!*/i;

function endsWithRole(text: string): boolean {
  return ENDS_WITH_ROLE.test(text) && !NON_ROLE_NOUN.test(text);
}

function endsWithRoles(text: string): boolean {
  return endsWithRole(text.replace(/s$/i, ''));
}

/**
 * Removes a match of `source` that no other word depends on: one that fills a part of the title between separators or
 * brackets, or that ends the title directly after the role.
 */
function removeSegment(title: string, source: string): string {
  const remainder = title
    .replace(
      new RegExp(String.raw` ?\((?:${source})\)|(?: [-–—|]|[,:]) (?:${source})!*(?=$| [-–—|] (?![$€£¥\d])| \()`, 'i'),
      '',
    )
    .replace(new RegExp(String.raw`^(?:${source})(?: [-–—|]|[:!]+) (?![$€£¥\d])`, 'i'), '');
  const role = remainder.replace(new RegExp(` (?:${source})!*$`, 'i'), '');
  return endsWithRoles(role) ? role : remainder;
}

/** An unknown word with no neighbor in capitals is a credential if it is short, or a brand among lower-case words. */
function isAcronym(word: string, index: number, title: string): boolean {
  if (COMMON_WORDS.has(word)) return false;
  if (word.length <= MAX_ACRONYM_LENGTH || LONG_ACRONYMS.has(word)) return true;
  if (endsWithRoles(word)) return false;
  const hasUpperCaseNeighbor =
    /\p{Lu}{2}(?:[ /-]| [/&] )$/u.test(title.slice(0, index)) ||
    /^(?:[ /-]| [/&] )\p{Lu}{2}/u.test(title.slice(index + word.length));
  return !hasUpperCaseNeighbor && (/\p{Ll}/u.test(title) || word.length <= MAX_CREDENTIAL_LENGTH);
}

function convertCapitals(title: string): string | undefined {
  const words = [...title.matchAll(UPPER_CASE_WORD)];
  if (words.every(({ 0: word, index }) => word.length < MAX_ACRONYM_LENGTH || isAcronym(word, index, title)))
    return undefined;
  return title.replace(UPPER_CASE_WORD, (word, index: number) =>
    isAcronym(word, index, title) ? word : word.charAt(0) + word.slice(1).toLowerCase(),
  );
}

function removePromotion(title: string): string | undefined {
  // "Needed" is promotion only after a role: "No Experience Needed" and "as needed" state terms.
  const [role = '', rest] = title.split(VACANCY_SUFFIX, 2);
  const hasSuffix = rest !== undefined && endsWithRoles(role) && !/\b(?:no|own|with)\b/i.test(role);
  if (!hasSuffix && !new RegExp(PROMOTION, 'i').test(title)) return undefined;
  const remainder = hasSuffix && /^(?:$| [-–—|(]|[,:])/.test(rest) ? title.replace(VACANCY_SUFFIX, '') : title;
  const prefix = new RegExp(`^${PROMOTION}${SEPARATORS}+(?:an? )?(?!${SEPARATORS}|(?:for|in|at|to|and)\\b)`, 'i');
  const fixedTitle = removeSegment(remainder, PROMOTION);
  // "Now hiring great people" says nothing without its first words.
  const namesRole = fixedTitle.split(/[^a-z]/i).some(endsWithRoles);
  return namesRole ? fixedTitle.replace(prefix, '') : fixedTitle;
}

function removePay(title: string): string | undefined {
  const pattern = new RegExp(PAY, 'i');
  if (!pattern.test(title)) return undefined;
  const remainder = removeSegment(title, PAY);
  // An amount that is left may be one end of a range.
  return pattern.test(remainder) ? title : remainder;
}

function removeSymbols(title: string): string | undefined {
  if (!SYMBOL.test(title)) return undefined;
  // An asterisk after a digit is a rating, and any other symbol within the title separates or replaces words.
  const remainder = title.replace(/^[!* ]+|(?<!\d)[!* ]+$/g, '').replace(/(?<= [-–—|] )\*+/, '');
  return SYMBOL.test(remainder) ? title : remainder;
}

function removeLocality(title: string, locality: Locality): string | undefined {
  if (locality.city === '') return undefined;
  const escapePattern = (text: string) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  const region = findRegion(locality);
  const regionNames = region ? [region.name, region.code] : [locality.region ?? ''];
  const source = `(?:in )?${escapePattern(locality.city)}(?:,? (?:${regionNames.map(escapePattern).join('|')}))?`;
  // A city anywhere else may be part of the role, as in "Mobile Mechanic" in Mobile, AL.
  const remainder = removeSegment(title, source);
  return remainder === title ? undefined : remainder;
}

/** Returns the title without a qualifier such as " - Part-time", or '' when it goes on to name a client or an employer. */
function extractRole(title: string): string {
  const role = title.slice(0, QUALIFIER_START.exec(title)?.index);
  return / (?:for|of|with|to|at|in) /i.test(role) ? '' : role;
}

function hasPluralRole(title: string): boolean {
  const role = extractRole(title);
  return /s$/i.test(role) && endsWithRoles(role);
}

function hasMultipleRoles(title: string): boolean {
  const roles = extractRole(title).split(/ ?[/&+] ?| (?:and|or) /i);
  // A single word shares the other role's words: "Washer & Dryer Technician", "Software Engineer / Developer".
  const sharesWords = roles[0]?.includes(' ') !== roles.at(-1)?.includes(' ');
  const lastNouns = new Set(roles.map((role) => role.toLowerCase().split(' ').at(-1)));
  return lastNouns.size > 1 && !sharesWords && roles.every(endsWithRole);
}

interface TitleRule extends Pick<AdFinding, 'ruleId' | 'summary' | 'reason'> {
  /** Returns undefined when the title passes, the fixed title, or `title` itself when no fix is sure to keep the meaning. */
  checkTitle(title: string, locality: Locality): string | undefined;
}

const TITLE_RULES: TitleRule[] = [
  {
    ruleId: 'capitals',
    summary: 'Avoid capitals in the title',
    reason: 'Boards treat words in capitals as spam and may hide the ad.',
    checkTitle: convertCapitals,
  },
  {
    ruleId: 'promotion',
    summary: 'Keep the title to the role',
    reason: 'Nobody searches for phrases like “hiring now”, and some boards reject them.',
    checkTitle: removePromotion,
  },
  {
    ruleId: 'pay_in_title',
    summary: 'Take the pay out of the title',
    reason: 'Boards show pay from the pay fields, and may reject a title that includes it.',
    checkTitle: removePay,
  },
  {
    ruleId: 'location_in_title',
    summary: 'Take the location out of the title',
    reason: 'Boards already show the location beside the title, and may reject a title that repeats it.',
    checkTitle: removeLocality,
  },
  {
    ruleId: 'symbols',
    summary: 'Remove symbols from the title',
    reason: 'Boards may reject a title that contains $, !, ? or *.',
    checkTitle: removeSymbols,
  },
  {
    ruleId: 'plural',
    summary: 'Make the title singular',
    reason: 'Boards expect one position in a title. To hire several people, set the number of openings.',
    checkTitle: (title) => (hasPluralRole(title) ? title : undefined),
  },
  {
    ruleId: 'multiple_roles',
    summary: 'Name one role in the title',
    reason: 'Boards match an ad to one role. Mention the other duties in the description.',
    checkTitle: (title) => (hasMultipleRoles(title) ? title : undefined),
  },
];

/** Lengthens a role such as "Cook" to the minimum title length without narrowing it. */
function padTitle(title: string): string {
  return countCodePoints(title) < TITLE_LENGTH.minLength ? `${title} Position` : title;
}

export function lintTitle(typedTitle: string, locality: Locality): AdFinding[] {
  const title = normalizeSingleLineText(typedTitle);
  // The length limit bounds the cost of the patterns. Text pasted into the wrong field only gets the advice to shorten it.
  const rules = countCodePoints(title) > TITLE_LENGTH.maxLength ? [] : TITLE_RULES;
  const findings = rules.flatMap(({ checkTitle, ...rule }): AdFinding[] => {
    const fixedTitle = checkTitle(title, locality)?.trim();
    if (fixedTitle === undefined) return [];
    const hasFix = fixedTitle !== title && fixedTitle !== '';
    return [{ ...rule, field: 'title', ...(hasFix && { fixedTitle: padTitle(fixedTitle) }) }];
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
