import type { PhraseRule } from './phrase-matcher';

const { raw } = String;

/** `source` matches the title. Beside its `counterpart`, as in "Host/Hostess", it states no preference. */
const GENDERED_TITLES = [
  { source: 'waitress(?:es)?', neutralTitle: 'server', counterpart: 'waiter' },
  { source: 'hostess(?:es)?', neutralTitle: 'host' },
  { source: 'barmaids?|barm[ae]n', neutralTitle: 'bartender', counterpart: 'barmaid|barm[ae]n' },
  { source: 'bus ?boys?', neutralTitle: 'busser', counterpart: 'girl' },
  { source: 'sales(?:wo)?m[ae]n|salesgirls?', neutralTitle: 'salesperson', counterpart: 'sales(?:wo)?m[ae]n' },
  { source: 'handy ?m[ae]n', neutralTitle: 'handyperson', counterpart: 'handywom[ae]n' },
  { source: 'repairm[ae]n', neutralTitle: 'repair technician' },
  { source: 'forem[ae]n', neutralTitle: 'crew lead', counterpart: 'crew leader|forewom[ae]n' },
  { source: 'delivery boys?', neutralTitle: 'delivery driver', counterpart: 'girl' },
  { source: 'cleaning lad(?:y|ies)', neutralTitle: 'cleaner' },
];
const CONJUNCTION = raw`(?: ?[/&,(-] ?| \(?or | and | )`;
const SEEKING = raw`\b(?:hiring|looking for|seeking|seeks|need(?:s| of)?|wanted|as (?:an?|our)|openings? for)\b|\bpositions?:`;
/** In "hostess stand" and "handyman projects", the word names no person. */
const MODIFIED_NOUN =
  '(?:stand|station|desk|podium|services?|projects?|work|tasks|skills|duties|experience|business|company)';

/** In a description, only the role on offer counts, not a colleague whom the text mentions. */
export const GENDERED_TITLE_RULES: PhraseRule[] = GENDERED_TITLES.map(
  ({ source, neutralTitle, counterpart = neutralTitle }) => {
    const alternative = `(?:${neutralTitle}|${counterpart}|wom[ae]n|person)s?`;
    const exceptions = {
      unlessBefore: `${alternative}${CONJUNCTION}$`,
      unlessAfter: raw`^${CONJUNCTION}${alternative}\b|^["”]? ${MODIFIED_NOUN}\b`,
    };
    return {
      ruleId: 'gendered_title',
      reason: `It can read as a preference for one sex. A word like “${neutralTitle}” includes everyone.`,
      patterns: [
        { ...exceptions, source, field: 'title' },
        { ...exceptions, source, ifBefore: raw`(?:${SEEKING}).{0,50}$|^\W*$` },
        { ...exceptions, source: raw`(?:${source})(?= (?:wanted|needed|positions?)\b)` },
      ],
    };
  },
);
