import { normalizeSingleLineText } from '../text';
import { DISCRIMINATION_RULES } from './discrimination-rules';
import type { AdFinding } from './finding';
import { findPhrases, type AdText, type PhraseMatch } from './phrase-matcher';
import { SCAM_RULES } from './scam-rules';

/** Keyed by a regular expression source. */
const NEUTRAL_TITLES = {
  'waitress(?:es)?': 'server',
  'hostess(?:es)?': 'host',
  'barmaids?|barm[ae]n': 'bartender',
  'bus ?boys?': 'busser',
  'sales(?:wo)?m[ae]n|salesgirls?': 'salesperson',
  'handym[ae]n': 'handyperson',
  'repairm[ae]n': 'repair technician',
  'forem[ae]n': 'crew lead',
  'delivery boys?': 'delivery driver',
  'cleaning lad(?:y|ies)': 'cleaner',
};
const COUNTERPART = '(?:(?:waiter|host|server)s?|sales(?:wo)?m[ae]n)';
const CONJUNCTION = '(?: ?[/&,] ?| or | and )';

const WORDING_RULES = [
  ...SCAM_RULES,
  ...DISCRIMINATION_RULES,
  ...Object.entries(NEUTRAL_TITLES).map(([source, neutralTitle]) => ({
    ruleId: 'gendered_title',
    reason: `It can read as a preference for one sex. A word like “${neutralTitle}” includes everyone.`,
    patterns: [
      {
        source,
        unlessBefore: `${COUNTERPART}${CONJUNCTION}$`,
        unlessAfter: `^(?:${CONJUNCTION}| \\(or )(?:${COUNTERPART}|(?:handy)?wom[ae]n)`,
      },
    ],
  })),
];

/** Foreman is also a surname. */
const PERSON_NAME = /\b[A-Z][a-z]{1,20}\.? Foreman\b/g;

const FIELD_NAMES: Record<keyof AdText, string> = {
  title: 'the title',
  description: 'the description',
  screeningQuestions: 'a question',
};

/** Returns one finding for each distinct phrase of a field, at its first occurrence. */
export function createPhraseFindings(
  matches: (PhraseMatch & { rule: Pick<AdFinding, 'ruleId' | 'reason'> })[],
): AdFinding[] {
  const findings = new Map<string, AdFinding>();
  for (const { rule, field, phrase, selection } of matches) {
    const summary = `Rethink “${normalizeSingleLineText(phrase)}” in ${FIELD_NAMES[field]}`;
    const key = summary.toLowerCase();
    if (!findings.has(key)) findings.set(key, { ruleId: rule.ruleId, reason: rule.reason, field, summary, selection });
  }
  return [...findings.values()];
}

export function lintWording(ad: AdText, companyName: string): AdFinding[] {
  function isPartOfName({ field, phrase, selection }: PhraseMatch): boolean {
    if (field === 'screeningQuestions') return false;
    const nearbyText = ad[field].slice(Math.max(0, selection.start - 25), selection.end);
    const personNames = field === 'description' ? (nearbyText.match(PERSON_NAME) ?? []) : [];
    return [companyName, ...personNames].some(
      (name) => name.includes(phrase) && ad[field].startsWith(name, selection.start - name.indexOf(phrase)),
    );
  }
  return createPhraseFindings(findPhrases(ad, WORDING_RULES).filter((match) => !isPartOfName(match)));
}
