import { normalizeSingleLineText } from '../text';
import { DISCRIMINATION_RULES } from './discrimination-rules';
import type { AdFinding } from './finding';
import { GENDERED_TITLE_RULES } from './gendered-title-rules';
import { findPhrases, type AdText, type PhraseMatch } from './phrase-matcher';
import { SCAM_RULES } from './scam-rules';

const WORDING_RULES = [...SCAM_RULES, ...DISCRIMINATION_RULES, ...GENDERED_TITLE_RULES];

/** Foreman is also a surname. */
const PERSON_NAME = /\b[A-Z][a-z]{1,20}\.? Foreman\b/g;

const FIELD_NAMES: Record<keyof AdText, string> = {
  title: 'the title',
  description: 'the description',
  screeningQuestions: 'a question',
};

/** Returns one finding for each distinct phrase of a field, at its first occurrence. */
export function createPhraseFindings(matches: PhraseMatch[]): AdFinding[] {
  const findings = new Map<string, AdFinding>();
  for (const { phrase, ...finding } of matches) {
    const summary = `Rethink “${normalizeSingleLineText(phrase)}” in ${FIELD_NAMES[finding.field]}`;
    const key = summary.toLowerCase();
    if (!findings.has(key)) findings.set(key, { ...finding, summary });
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
