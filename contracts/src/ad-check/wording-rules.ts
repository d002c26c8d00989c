import type { JobContent } from '../job-input';
import type { AdChanges, AdFinding } from './finding';

interface WordingRule {
  ruleId: string;
  /** Has the `g` flag, so it is used only with match(), search() and replace(), which keep no state. */
  pattern: RegExp;
  reason: string;
  /** Returns the text that replaces a match. Without it, the fix removes the sentence. */
  getReplacement?(match: string): string;
}

const NEUTRAL_TITLES: Record<string, string> = {
  waitress: 'server',
  waitresses: 'servers',
  hostess: 'host',
  hostesses: 'hosts',
  barmaid: 'bartender',
  barman: 'bartender',
  busboy: 'busser',
  salesman: 'salesperson',
  salesmen: 'salespeople',
  saleswoman: 'salesperson',
  salesgirl: 'salesperson',
  handyman: 'handyperson',
  repairman: 'repair technician',
  foreman: 'crew lead',
  'delivery boy': 'delivery driver',
  'cleaning lady': 'cleaner',
};

const AGE_REASON = 'It can read as a preference for younger people, which age discrimination law forbids in job ads.';
const SEX_REASON = 'It can read as a preference for one sex, which discrimination law forbids in most job ads.';
/** Excludes a phrase that describes the people whom the job serves, as in "work with young people". */
const NOT_ABOUT_CLIENTS =
  '(?<!\\b(?:with|care for|caring for|(?:serv|teach|support|help|tutor|coach|mentor)(?:e|es|s|ing)?) )';

/** "Young" is flagged before these nouns or in a list of traits, which leaves "young children" and names alone. */
const WORKER_NOUN =
  '(?:person|people|adult|m[ae]n|wom[ae]n|lady|ladies|guy|girl|candidate|applicant|individual|professional|worker|employee|graduate|student|talent|staff|team|crew|barista|server|cook|driver|assistant)';

const WORDING_RULES: WordingRule[] = [
  {
    ruleId: 'age_adjective',
    pattern: new RegExp(
      `\\b${NOT_ABOUT_CLIENTS}(?:young|youthful)(?:, | and | & | (?=(?:[a-z-]+ )?${WORKER_NOUN}s?\\b))(?!(?:our|the|who|sons)\\b)`,
      'gi',
    ),
    reason: AGE_REASON,
    getReplacement: () => '',
  },
  {
    ruleId: 'age_group',
    pattern: new RegExp(
      `\\b${NOT_ABOUT_CLIENTS}(?:(?:college|high school) student|recent (?:college )?grad(?:uate)?|digital native)s?\\b`,
      'gi',
    ),
    reason: AGE_REASON,
    getReplacement: (match) => (/s$/i.test(match) ? 'entry-level candidates' : 'entry-level candidate'),
  },
  {
    ruleId: 'age_limit',
    pattern:
      /\b(?:must be (?:under|younger than)|no older than) [2-6]\d\b(?! ?(?:mi|km|lb|pound))|\b(?:be|are|are you|someone) young(?=[.!?]|$)/gim,
    reason: AGE_REASON,
  },
  {
    ruleId: 'gendered_title',
    pattern: new RegExp(
      `\\b(?<!(?:waiter|host)s?(?: ?/ ?| or | and ))(?:${Object.keys(NEUTRAL_TITLES).join('|')})\\b`,
      'gi',
    ),
    reason: SEX_REASON,
    getReplacement: (match) => NEUTRAL_TITLES[match.toLowerCase()] ?? match,
  },
  {
    ruleId: 'sex_restriction',
    pattern: /\b(?:(?:fe)?males?|(?:wo)?men|ladies|girls|guys) (?:(?:applicants|candidates) )?(?:only|preferred)\b/gi,
    reason: SEX_REASON,
  },
  {
    ruleId: 'citizenship',
    pattern: /\b(?:(?:U\.?S\.? |American )?citizens only|must be an? (?:U\.?S\.? |American )?citizen)\b/gi,
    reason: 'Most employers may ask for the right to work, but not for citizenship.',
    getReplacement: () => 'must be authorized to work here',
  },
  {
    ruleId: 'native_speaker',
    pattern: /\bnative (?:[a-z]+[ -])?speakers?\b/gi,
    reason: 'It can read as a preference for a national origin. Ask for the skill instead.',
    getReplacement: (match) => match.replace(/^native/i, 'fluent'),
  },
  {
    ruleId: 'pay_history',
    pattern:
      /\b(?:(?:salary|pay|wage) history|your (?:current|previous|last|past|most recent) (?:salary|pay|wages?|hourly rate)|(?:how much|what) (?:did you|do you currently) (?:earn|get paid)|how much (?:did you|do you currently) make)\b/gi,
    reason: 'Many states and cities forbid asking applicants about their past pay.',
  },
  {
    ruleId: 'candidate_fee',
    pattern:
      /\b(?:application|registration|training|start-?up|uniform|background check) (?:fees?|deposit)\b(?<!\b(?:no|never|not|without|we (?:pay|cover|reimburse)|collect|process)\b[^.\n]{0,60})(?! (?:is |are )?(?:paid|covered|waived|reimbursed))/gi,
    reason: 'Boards remove ads that ask applicants to pay anything.',
  },
];

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Replaces each match, keeping its initial capital and correcting a preceding "a" or "an". */
function replaceMatches(text: string, pattern: RegExp, getReplacement: (match: string) => string): string {
  const patternWithContext = new RegExp(`(?:\\b(a)n? )?(${pattern.source})(.?)`, 'gi');
  return text.replace(
    patternWithContext,
    (_text, article: string | undefined, match: string, nextCharacter: string) => {
      const replacement = getReplacement(match) + nextCharacter;
      const prefix = article ? `${article}${/^[aeiou]/i.test(replacement) ? 'n' : ''} ` : '';
      return prefix + (/^[A-Z]/.test(match) ? capitalizeText(replacement) : replacement);
    },
  );
}

/** Removes each sentence with a match, and its line when nothing else is on it. */
function removeSentences(text: string, pattern: RegExp): string {
  const lines = text.split('\n').flatMap((line) => {
    if (line.search(pattern) < 0) return [line];
    const bullet = /^[^\p{L}\p{N}]*\s/u.exec(line)?.[0] ?? '';
    const sentences = line
      .slice(bullet.length)
      .split(/(?<=[.!?]) +/)
      .filter((sentence) => sentence.search(pattern) < 0);
    return sentences.length > 0 ? [bullet + sentences.join(' ')] : [];
  });
  return lines.join('\n');
}

type WordingField = 'title' | 'description' | 'screeningQuestions';

const FIELD_NAMES: Record<WordingField, string> = {
  title: 'the title',
  description: 'the description',
  screeningQuestions: 'a question',
};

function createFix(
  ad: JobContent,
  field: WordingField,
  { pattern, getReplacement }: WordingRule,
  match: string,
): AdFinding['fix'] {
  const questions = ad.screeningQuestions;
  if (getReplacement) {
    const rewriteText = (text: string) => replaceMatches(text, pattern, getReplacement);
    const changes: AdChanges =
      field === 'screeningQuestions'
        ? { screeningQuestions: questions.map((question) => ({ ...question, prompt: rewriteText(question.prompt) })) }
        : { [field]: rewriteText(ad[field]) };
    return { label: getReplacement(match) ? `Use “${rewriteText(match)}”` : 'Remove the word', changes };
  }
  if (field === 'title') return undefined;
  return field === 'description'
    ? { label: 'Remove the sentence', changes: { description: removeSentences(ad.description, pattern) } }
    : {
        label: 'Remove the question',
        changes: { screeningQuestions: questions.filter(({ prompt }) => prompt.search(pattern) < 0) },
      };
}

export function lintWording(ad: JobContent, companyName: string): AdFinding[] {
  const texts: [WordingField, string][] = [
    ['title', ad.title],
    ['description', ad.description],
    ['screeningQuestions', ad.screeningQuestions.map(({ prompt }) => prompt).join('\n')],
  ];
  return WORDING_RULES.flatMap((rule) => {
    // A name such as "Young & Sons" is neither flagged nor rewritten.
    const matchesCompanyName = companyName.search(rule.pattern) >= 0;
    return texts.flatMap(([field, text]) => {
      const checkedText = matchesCompanyName ? text.replaceAll(companyName, '') : text;
      const match = checkedText.match(rule.pattern)?.[0];
      if (!match) return [];
      return {
        ruleId: rule.ruleId,
        field,
        summary: `Rethink “${match.replace(/(?:,| and| &)? ?$/, '')}” in ${FIELD_NAMES[field]}`,
        reason: rule.reason,
        fix: checkedText === text ? createFix(ad, field, rule, match) : undefined,
      };
    });
  });
}
