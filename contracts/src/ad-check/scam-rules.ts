import { findPhrases, type AdText, type PhraseMatch, type PhrasePattern, type PhraseRule } from './phrase-matcher';

const { raw } = String;

/** Up to `count` words within one sentence. */
const matchWords = (count: number) => raw`(?:[\w$%',/&()-]{1,20}(?:\.\d\d)? ){0,${count}}?`;

const AMOUNT = raw`(?:[$€£] ?\d[\d,]{0,8}(?:\.\d\d)?|\d{1,6} (?:dollars|usd))`;
const NEGATED = raw`(?:\b(?:never|not|no|without|zero)|n't) (?!experience|forget|hesitate|wait|delay)(?:[\w'-]{1,20} ){0,7}$`;
const EMPLOYER_PAYS = raw`\b(?:we|company|employer)(?:'ll| will)?(?: also)? (?:(?:pays?|covers?|reimburses?|waives?|provides?) ${matchWords(5)})?$`;
const REFUNDED = raw`\b(?:(?:paid|covered|provided) (?:for )?by (?:us|the company)|(?:is|are) (?:covered|waived|on us)|reimburse|at no cost)`;
/** A duty that involves other people's money or details is not a request to the applicant. */
const THIRD_PARTY = raw`\b(?:customer|client|patient|member|guest|tenant|resident|vendor|supplier|borrower)s?\b`;
const FOR_THIRD_PARTY = raw`^ (?:for|from|of) (?:our |the )?${THIRD_PARTY}`;
const FEE_KIND =
  '(?:application|registration|training|start-? ?up|sign-? ?up|enrol{1,2}ment|processing|activation|onboarding|uniform|equipment|background check|one-? ?time|up-? ?front|refundable)';
const REQUEST = '(?:send|e-?mail|text|provide|submit|include|enter|give|share|attach|upload|reply with|apply with)';
const BANK_DETAILS =
  '(?:bank(?:ing)? (?:account )?(?:details|info|information|numbers?|login|password)|(?:routing|checking account|(?:credit|debit) card) (?:numbers?|details)|account and routing numbers?|sort code|iban)';
const IDENTITY_NUMBER = raw`(?:ssn|(?:social security|social insurance|national insurance|passport|driver'?s'? licen[cs]e|national id|tax id) (?:numbers?|no\.|#))`;
const AFTER_HIRING = raw`\b(?:once|if|when|after|upon) (?:you(?:'re| are) )?(?:hired?|an offer)\b|\bfirst day\b`;

function createRequestPatterns(details: string): PhrasePattern[] {
  const unlessBefore = `${NEGATED}|${AFTER_HIRING}`;
  return [
    {
      source: `(?:${REQUEST}|need|what is|what's) (?:us |me )?your ${matchWords(8)}${details}`,
      unlessBefore,
      unlessAfter: AFTER_HIRING,
    },
    {
      source: `${REQUEST} (?:us |me )?(?:(?:full|name|address|phone|resume|dob|and),? ){0,6}${details}`,
      unlessBefore,
      unlessAfter: `${FOR_THIRD_PARTY}|${AFTER_HIRING}`,
    },
    { source: `${details} (?:is |are )?(?:required|needed) (?:to apply|with your application)`, unlessBefore },
    {
      source: details,
      field: 'screeningQuestions',
      unlessBefore: raw`\b(?:have|handl\w{1,3}|experience)\b|${THIRD_PARTY}|${NEGATED}`,
    },
  ];
}

export const SCAM_RULES: PhraseRule[] = [
  {
    ruleId: 'candidate_fee',
    reason: 'An ad can’t ask applicants to pay for anything. Boards treat it as a scam.',
    patterns: [
      {
        source: `(?:pay|send|submit|there is|there's|requires?) (?:us )?(?:an?|the|your) (?:small )?(?:${AMOUNT} |${FEE_KIND} ){1,3}(?:fee|deposit)|${AMOUNT} (?:${FEE_KIND} ){1,2}(?:fee|deposit)|${FEE_KIND} (?:fee|deposit|cost|investment)(?::| of| is)? (?:only |just )?(?:${AMOUNT}|required|applies)`,
        unlessBefore: raw`${NEGATED}|${EMPLOYER_PAYS}|${THIRD_PARTY}|\b(?:collect|process)\b`,
        unlessAfter: `${REFUNDED}|${FOR_THIRD_PARTY}`,
      },
      {
        source: `(?:buy|purchase|pay for) ${matchWords(3)}(?:starter|start-? ?up|training|sales|demo) (?:kit|pack|package)|starter kit (?:costs|is|for) (?:only |just )?${AMOUNT}|(?:pay|send|wire|invest|deposit) (?:us |me )?${AMOUNT} (?:to (?:apply|register|enroll|secure|reserve|be considered)|for (?:your |the |a )(?:training|uniform|background check|equipment)|up-? ?front)|(?:(?:pay|send|wire) (?:us|me)|(?:zelle|venmo|cash ?app)(?: us| me)?|(?:must|need to|have to) (?:pay|send|invest)) ${AMOUNT}`,
        unlessBefore: `${NEGATED}|${EMPLOYER_PAYS}|${THIRD_PARTY}`,
        unlessAfter: REFUNDED,
      },
    ],
  },
  {
    ruleId: 'gift_cards',
    reason: 'An ad can’t ask applicants to buy or send gift cards. Boards treat it as a scam.',
    patterns: [
      {
        source: `(?:buy|purchase|send (?:us|me)) ${matchWords(4)}gift ?cards?|(?:send|text|e-?mail) ${matchWords(4)}gift ?card (?:codes?|numbers?|pins?)`,
        unlessBefore: `${NEGATED}|${EMPLOYER_PAYS}|${THIRD_PARTY}`,
      },
    ],
  },
  {
    ruleId: 'bank_details',
    reason: 'An ad can’t ask for bank or card details. Collect payroll details after you hire.',
    patterns: createRequestPatterns(BANK_DETAILS),
  },
  {
    ruleId: 'identity_number',
    reason: 'An ad can’t ask for identity numbers or documents. Collect them after you make an offer.',
    patterns: [
      ...createRequestPatterns(IDENTITY_NUMBER),
      {
        source: `${REQUEST} ${matchWords(5)}(?:copy|photo|picture|scan) of your (?:social security card|passport|(?:photo |government |state )?id)`,
        unlessBefore: `${NEGATED}|${AFTER_HIRING}`,
        unlessAfter: AFTER_HIRING,
      },
    ],
  },
  {
    ruleId: 'forwarding',
    reason:
      'An ad can’t ask people to pass on money or parcels through their own account or home. Boards treat it as a scam.',
    patterns: [
      {
        source: `(?:receiv|accept|deposit|cash|process)(?:e|ing)? ${matchWords(3)}(?:checks?|cheques?|money orders?|payments?|funds|money|transfers),? (?:${matchWords(2)}(?:in|into|to|through|using) your (?:own |personal |bank ){0,3}account|${matchWords(8)}(?:wire|forward|send|transfer) (?:back )?(?:us )?the (?:rest|remainder|difference|balance))|keep ${matchWords(4)}and (?:wire|forward|send|transfer) (?:us )?the (?:rest|remainder|balance)|(?:forward|send|wire|transfer) ${matchWords(6)}(?:via|by|through|using) (?:western union|moneygram|bitcoin)`,
        unlessBefore: raw`${NEGATED}|\bdirect deposit\b`,
        unlessAfter: raw`\bdirect deposit\b|^ (?:every|each|weekly)\b`,
      },
      {
        source: `(?:receiv|accept)(?:e|ing)? ${matchWords(4)}(?:packages|parcels|shipments|merchandise) ${matchWords(2)}(?:at|to|from) (?:your (?:own )?(?:home|house|address|residence)|home)|(?:re-?ship|re-?pack|forward)(?:p?ing)? ${matchWords(2)}(?:packages|parcels) ${matchWords(3)}from (?:your )?home|re-?ship(?:ping)? (?:the )?(?:packages|parcels)`,
        unlessBefore: `${NEGATED}|${THIRD_PARTY}`,
      },
    ],
  },
  {
    ruleId: 'easy_money',
    reason: 'An ad can’t promise easy money for spare-time work or typing at home. Boards treat it as a scam.',
    patterns: [
      {
        source: raw`(?:earn|make) (?:easily |up to )?\$[2-9]\d\d(?: ?(?:-|to) ?\$?\d[\d,]{2,4})?\+? (?:extra )?(?:(?:per|a|every) ?day|daily)`,
        ifInAd: raw`\b(?:(?:free|spare) time|free to join|(?:1|one) ?(?:-|to|or) ?(?:2|two) (?:hours|hrs) (?:daily|(?:a|per) day))\b`,
      },
      {
        source: 'home(?:[ -]based)? typi(?:ng|sts?)|typi(?:ng|sts?) (?:jobs? |work )?(?:from|at) home',
        ifInAd: raw`\bno (?:prior |previous )?experience\b`,
      },
    ],
  },
];

/** Returns the phrases for which the server refuses an ad. */
export function findScamPhrases(ad: AdText): PhraseMatch[] {
  return findPhrases(ad, SCAM_RULES);
}
