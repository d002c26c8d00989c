import type { PhrasePattern, PhraseRule } from './phrase-matcher';

const { raw } = String;

const WORKER =
  '(?:person|candidate|applicant|individual|worker|employee|staff|help|helper|barista|server|bartender|cook|chef|driver|assistant|receptionist|secretary|cashier|tutor|teacher|nanny|babysitter|caregiver|nurse|aide|cleaner|housekeeper|therapist|stylist|mover|laborer|manager|attendant|associate|guard|trainer|instructor|companion|sitter)s?';
const SEEKING = '(?:looking for|seeking|hiring|need|want|prefer(?:ably|s? to hire)?)s? (?:an? )?';
const MUST_BE = '(?:must|should|needs? to|ha(?:ve|s) to) be (?:an? )?';
const ONLY = '(?: (?:applicants|candidates))?[ -](?:only|preferred)';
const SEX = '(?:(?:fe)?males?|(?:wo)?m[ae]n|lady|ladies|girls?|guys?)';
const AFTER_OTHER_SEX = `${SEX}(?: ?[/&] ?| or | and )$`;
const BEFORE_OTHER_SEX = `^(?: ?[/&] ?| or | and )(?:an? )?(?:${SEX}|gals?)`;
const TRAITS =
  '(?:(?:energetic|dynamic|friendly|motivated|ambitious|fun|fit|attractive|pretty|strong|mature|reliable|enthusiastic|hungry|vibrant|keen|outgoing|current),? ){0,2}';
const RELIGION = '(?:christian|catholic|protestant|muslim|jewish|jew|hindu|mormon|buddhist|sikh|atheist)s?';
const ORIGIN = '(?:american|hispanic|latin[oa]|mexican|asian|chinese|indian|filipin[oa]|european|african|caucasian)s?';
const LANGUAGE = '(?:[a-z]{2,10}(?:ish|an|ese|ch|ic)|greek|hindi|tagalog|what)';
/** A two-digit age. A number followed by any other word, such as a unit, is not one. */
const AGE = raw`[2-6]\d(?: (?:years|yrs) (?:old|of age)|(?= ?(?:[.,](?!\d)|[;!?)\n]|$)| (?:only|and|to apply|please|preferred|with|who)\b))`;
const AGE_RANGE_START = raw`(?:1[6-9]|[2-5]\d) ?(?:-|to|and) ?`;

const NEGATED = raw`(?:\b(?:never|not|regardless of|without regard to)|n't) (?:[\w',-]{1,20} ){0,6}$`;
/** The phrase describes the people whom the job serves, as in "tutor college students". */
const ABOUT_CLIENTS = raw`\b(?:customers|clients|patients|residents|guests|members|learners|youth|parents?|program|work(?:s|ing)? with|car(?:e|ing) for|(?:serv|teach|support|help|tutor|coach|mentor|assist|empower)(?:e|es|s|ing)?(?= (?:\w{1,20} ){0,2}$))\b`;
/** Work for which the law can require citizenship. */
const GOVERNMENT_WORK = raw`\b(?:clearances?|public trust|ts/sci|itar|national guard|police|sheriff|(?:government|federal|defense) (?:contract|client|customer|agenc|background|project|work))`;
/** Casting by sex is lawful (29 CFR 1604.2). */
const CASTING = raw`\b(?:(?<!role )models?|modeling|actors?|actress(?:es)?|acting|dancers?|extras|casting|subject|voice-?over|recordings)\b`;
const RECENT_GRADUATE = '(?:recent|new|fresh) (?:college |university )?grad(?:uate)?s?';
const GRADUATE = `(?:(?:college|high school) students?|${RECENT_GRADUATE})`;
const OPEN_TO_OTHERS = raw`\b(?:welcome[ds]?|encouraged|accepted|considered|may apply|ok|experienced|with experience|retire[de]e?s?|anyone|others|or professionals)\b`;

function createQuestionPattern(source: string): PhrasePattern {
  return { source, field: 'screeningQuestions' };
}

/** Each rule matches a stated requirement or question, never the mere mention of a group. */
export const DISCRIMINATION_RULES: PhraseRule[] = [
  {
    ruleId: 'age',
    reason:
      'It can read as a preference for younger people, which age discrimination law forbids in job ads. You can state a legal minimum age.',
    patterns: [
      {
        source: raw`(?:young|youthful)(?:,| and| &)? ${TRAITS}(?:${WORKER}|graduates?|talent|blood)`,
        unlessBefore: raw`${ABOUT_CLIENTS}|\b(?:our|we have(?: an?)?|with an?) $|\b(?:impact|difference|li(?:fe|ves) of)\b`,
        unlessAfter: "^'s",
      },
      // Later in a sentence, this is usually the client: "caregiver for a young man".
      { source: `young ${TRAITS}${SEX}(?= (?:to|for|wanted|needed)\\b)`, unlessBefore: '[a-z]' },
      {
        source: `(?:${SEEKING}|${MUST_BE}|(?:are you|you are|you're|someone) (?:an? )?)(?:young|youthful)(?! (?:adult|child|at heart))`,
        unlessBefore: ABOUT_CLIENTS,
      },
      {
        source: 'digital native',
        unlessBefore: ABOUT_CLIENTS,
        unlessAfter: '^ (?:brand|compan|business|customer|account|segment|space)',
      },
      {
        source: `(?:${SEEKING}|${MUST_BE}|(?:ideal|perfect|great|job|opportunity|position|role) for (?:an? |the )?)${TRAITS}${GRADUATE}|students? or (?:an? )?${GRADUATE}`,
        unlessBefore: `${NEGATED}|${ABOUT_CLIENTS}`,
        unlessAfter: OPEN_TO_OTHERS,
      },
      // A line that starts with it is in a list of requirements.
      {
        source: RECENT_GRADUATE,
        ifBefore: raw`^\W*(?:an? )?$`,
        unlessAfter: raw`${OPEN_TO_OTHERS}|\b(?:program|residency)\b`,
      },
      {
        source: `(?:students|${GRADUATE})${ONLY}`,
        unlessBefore: raw`\b(?:experience|with(?! college))\b|${ABOUT_CLIENTS}`,
      },
      {
        source: `(?:${MUST_BE}|are you |(?:applicants|candidates|someone) )(?:(?:under|below|younger than) (?:the age of |age )?|(?:between )?(?:the ages of )?${AGE_RANGE_START})${AGE}|(?:no|not|nobody|no one) (?:older than|over) ${AGE}|(?:maximum age|age limit)(?::| is| of)? ${AGE}`,
        unlessBefore: raw`\b(?:bmi|index|size|score|speed|weight) $`,
      },
      {
        source: raw`age[sd]?(?: ?: ?| )(?:between )?${AGE_RANGE_START}[2-6]\d(?: only)?|${AGE_RANGE_START}[2-6]\d (?:(?:years|yrs) (?:old|of age)|y/?o)|${AGE_RANGE_START}[1-6]\d year[ -]olds only|under [2-6]\ds?${ONLY}|${MUST_BE}in (?:your|their) [23]0'?s|(?:retirees|seniors) need not apply`,
        unlessBefore: raw`${ABOUT_CLIENTS}|\b(?:adults|students),? \(?$`,
        unlessAfter: '^ (?:audience|demographic|market|customers|clients)',
      },
      {
        source: 'how old are you|your (?:date of birth|birth ?date)|(?:what year|when) were you born',
        unlessBefore: NEGATED,
      },
      createQuestionPattern(
        'your (?:age|birthday)|date of birth|^(?:age|dob)(?=[?:]?$)|are you (?:over|older than) [3-6]\\d(?=\\?|$| years)|(?:what year|when) did you (?:graduate|finish) (?:from )?high school',
      ),
    ],
  },
  {
    ruleId: 'sex',
    reason: 'It can read as a preference for one sex, which discrimination law forbids in most job ads.',
    patterns: [
      {
        source: `(?:fe)?male (?:(?!and |or )[a-z]{2,12} )?${WORKER}|(?:${SEEKING}|${MUST_BE}|are you (?:an? )?)${TRAITS}${SEX}|(?:only hir(?:e|ing)|(?:job|position|role) is (?:only )?for) ${SEX}|${SEX} (?:wanted|needed)|no (?:men|women|males|females)`,
        unlessBefore: raw`${AFTER_OTHER_SEX}|(?:if you are an?|\bour|\d) $|military|${ABOUT_CLIENTS}|${CASTING}`,
        unlessAfter: `^(?:'s|-| lift| are (?:also )?(?:encouraged|welcome))|${BEFORE_OTHER_SEX}|${CASTING}`,
      },
      {
        source: '(?:fe)?males?',
        field: 'title',
        ifBefore: raw`^\W*(?:\w{1,20} ){0,2}$|[(-] ?$`,
        unlessBefore: raw`${AFTER_OTHER_SEX}|\b(?:for|with|of|to)\b|${CASTING}`,
        unlessAfter: raw`^[ -](?:owned|led|clients?|patients?|residents?)\b|${BEFORE_OTHER_SEX}|${CASTING}`,
      },
      {
        source: `${SEX}${ONLY}`,
        unlessBefore: raw`\b(?:an?|our|the) $`,
        unlessAfter: '^ (?:gym|salon|spa|studio|shelter|club|class|program|school|fitness|facility)',
      },
      createQuestionPattern(
        'your (?:gender|sex)|^(?:gender|sex)(?=[?:]?(?:\\n|$))|are you (?:a )?(?:male or female|man or (?:a )?woman)',
      ),
    ],
  },
  {
    ruleId: 'pregnancy',
    reason: 'Discrimination law forbids turning someone away over a pregnancy or plans for a family.',
    patterns: [
      {
        source: `no pregnan(?:t(?: women| ladies| ${WORKER})?|cy)|(?:are you|not be|cannot be|can't be|not) (?:currently )?(?:pregnant|expecting a (?:baby|child))|pregnant (?:women|${WORKER}) (?:need|should|may|will) not|you plan(?:ning)? (?:to|on) (?:(?:have|having) (?:children|kids|a baby)|(?:get|getting|become|becoming) pregnant|start(?:ing)? a family)`,
      },
    ],
  },
  {
    ruleId: 'religion',
    reason:
      'Only religious organizations may prefer a religion. If it is about the schedule, ask which days they can work.',
    patterns: [
      {
        source: `(?:${MUST_BE}|are you (?:an? )?|no )(?:practicing |professing |committed |devout )?${RELIGION}|${RELIGION}${ONLY}|${SEEKING}${RELIGION} (?:${WORKER}|${SEX})|what(?: is|'s) your (?:religion|faith)|(?:what|which) (?:church|religion) (?:do|are) you|do you (?:go to|attend) church|no (?:hijabs?|headscarves|turbans?)`,
      },
      { source: `^${RELIGION} ${WORKER}`, field: 'title' },
    ],
  },
  {
    ruleId: 'national_origin',
    reason:
      'It can read as a preference for a race or national origin. Ask for the skill instead, such as fluent English.',
    patterns: [
      {
        source: `native (?:[a-z/]{3,16}[ -])?speakers?|${LANGUAGE} (?:must be|should be|as|is) (?:your |their |a )?(?:first|native|mother) (?:language|tongue)|no (?:foreigners|immigrants|(?:foreign )?accents?)|must (?:be|have been) born in|(?:U\\.?S\\.?|american)[ -]born`,
        unlessBefore: raw`${NEGATED}|\b(?:fluent(?: \w{1,20}){0,4} or|near|(?:courses?|lessons?|content|materials?) for(?: \w{1,20}){0,2}|(?:to|with|by|from|like|between)(?: (?!be |hire )\w{1,20})?|the|or proof of)[ -]$`,
        unlessAfter: '^ (?:level|or (?:equivalent|(?:100% |fully )?fluen|near|bi-?lingual))',
      },
      {
        source: raw`(?:${MUST_BE}|are you |no )(?:${ORIGIN}|white|black)(?=[.,!?\n]|$)|(?:${ORIGIN}|whites)${ONLY}|${SEEKING}${ORIGIN} ${SEX}|${ORIGIN} (?:workers?|${SEX}) (?:wanted|needed)`,
        unlessBefore: raw`\b(?:shoes|pants|shirts?|uniforms?|attire|speaks?|speaking|languages?|bi-?lingual|fluent|spanish)\b`,
      },
      createQuestionPattern(
        'where were you born|(?:where|(?:what|which) country) are you (?:originally )?from|your (?:nationality|ethnicity|race|country of (?:origin|birth)|(?:first|native) language)',
      ),
    ],
  },
  {
    ruleId: 'citizenship',
    reason: 'Unless a law or government contract requires citizenship, ask only for the right to work here.',
    patterns: [
      {
        source: raw`(?:${MUST_BE}|are you an? )(?:U\.?S\.? |United States |American )?citizens?|(?:U\.?S\.? |American )?(?:citizens only|citizenship (?:is )?required)|green card holders only`,
        unlessInAd: GOVERNMENT_WORK,
        unlessBefore: raw`\b(?:h-?1-?b|ead|visa|green card)\b`,
        unlessAfter: raw`\b(?:government|federal)\b|\bor\b.{0,60}\b(?:authoriz|eligib|permit|visa|right to work|resident|green card|gc|legal)`,
      },
      createQuestionPattern('your (?:country of )?citizenship'),
    ],
  },
  {
    ruleId: 'marital_status',
    reason: 'Many states forbid hiring by marital or family status. Ask about availability instead.',
    patterns: [
      {
        source: `(?:${MUST_BE}|are you )(?:single(?![ -](?:minded|handed))|married|unmarried|divorced)|(?:single|married|unmarried)(?: ${SEX}| people| couples)?${ONLY}|your marital status|no (?:single (?:mothers|moms|parents)|married (?:${SEX}|people))|(?:do you|must not) have (?:any )?(?:children|kids)(?=[.,;!?\\n]|$| (?:at home|of your own|or|and|under)\\b)`,
        unlessBefore: NEGATED,
      },
      // Otherwise it describes the household that hires: "a couple with no kids".
      {
        source: raw`no (?:kids|children)(?=,? please\b| ?[.!\n]|$)`,
        ifBefore: raw`^\W*$|\b(?:must|should|prefer\w{0,4}|someone)\b`,
      },
      createQuestionPattern('marital status|how many (?:children|kids) do you have'),
    ],
  },
  {
    ruleId: 'photo',
    reason: 'A photo shows age, sex and race, so asking for one before you hire can count as discrimination.',
    patterns: [
      {
        source: raw`(?:send|include|attach|submit|upload|e-?mail|text|reply with|apply with) (?:(?:us|me|an?|your|resume|résumé|cv|and|with|along|recent|current|full|body),? ){0,7}(?:photo(?:graph)?|picture|pic|head ?shots?|selfie)|(?:photo|picture|head ?shot) (?:is )?required|(?:photos?|pictures?|pics?) of yourself|with an? (?:recent|current) (?:photo(?:graph)?|picture)|r[eé]sum[eé]s? with(?:out)? (?:an? )?(?:photo|picture|pic)`,
        unlessBefore: NEGATED,
        unlessAfter: raw`^[ -](?:id|identification|portfolio|samples?|cop(?:y|ies)|updates?|after|when|to (?:the |each )?(?:customer|client|owner)s?|of(?! you(?:rself)?\b))\b`,
      },
    ],
  },
  {
    ruleId: 'pay_history',
    reason: 'Many states and cities forbid asking applicants about their past pay.',
    patterns: [
      {
        source:
          '(?:salary|pay|wage) history|your (?:current|previous|last|past|most recent) (?:salary|pay|wages?|hourly rate)|(?:how much|what) (?:did you|do you currently) (?:earn|get paid)|how much (?:did you|do you currently) make',
        unlessBefore: raw`${NEGATED}|\b(?:no|beat|match|double|than) $`,
        unlessAfter: '^ (?:is not|will not|is never|requirement|expectation)',
      },
    ],
  },
];
