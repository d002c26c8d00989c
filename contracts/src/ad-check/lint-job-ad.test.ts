import { describe, expect, test } from 'vitest';

import { benefitSchema } from '../job-terms';
import { createDefaultJobFields, publishedTextSchema } from '../jobs';
import { lintJobAd } from './lint-job-ad';

const company = { name: 'Larkspur Coffee', city: 'Denver', region: 'Colorado', country: 'US', currency: 'USD' };
const BODY = `${'You will make coffee for our regulars. '.repeat(20)}\n`;

function lintAd(fields, options = {}) {
  const ad = {
    ...createDefaultJobFields(company),
    title: 'Barista',
    description: BODY,
    payMin: 1800,
    payMax: 1800,
    benefits: [benefitSchema.options[0]],
    ...fields,
  };
  const [city, region, country = 'US'] = ad.location.split(', ');
  return lintJobAd(
    { ...ad, city, region, country },
    { company, now: new Date('2027-03-01'), liveJobs: [], ...options },
  );
}

describe('title', () => {
  test.each([
    ['HVAC TECHNICIAN', 'capitals', 'HVAC Technician'],
    ['Hiring now: Barista', 'promotion', 'Barista'],
    ['Barista wanted', 'promotion', 'Barista'],
    ['Barista - $18-$22/hr', 'pay_in_title', 'Barista'],
    ['Barista (up to $45k) - Part-time', 'pay_in_title', 'Barista - Part-time'],
    ['Barista in Denver', 'location_in_title', 'Barista'],
    ['Barista - Denver, CO', 'location_in_title', 'Barista'],
    ['Barista (Denver)', 'location_in_title', 'Barista'],
    ['Barista Denver', 'location_in_title', 'Barista'],
    ['**Barista!!**', 'symbols', 'Barista'],
    ['Baker Needed!', 'promotion', 'Baker'],
    ['Welder - $900/wk - $1,100/wk', 'pay_in_title', 'Welder'],
    ['Welder - Make $25 - $30/hr', 'pay_in_title', 'Welder'],
    ['Painter $22 Hr', 'pay_in_title', 'Painter'],
    ['Cook Wanted', 'promotion', 'Cook Position'],
    ['TIG WELDER', 'capitals', 'TIG Welder'],
    ['MENA SALES LEAD', 'capitals', 'MENA Sales Lead'],
    ['HACCP COORDINATOR AT BAKE4ALL', 'capitals', 'HACCP Coordinator At BAKE4ALL'],
    ['Evening DISHWASHER', 'capitals', 'Evening Dishwasher'],
    ['Server - *Weekends*', 'symbols', 'Server - Weekends'],
    ['Now hiring line cook', 'promotion', 'line cook'],
  ])('%j breaks rule %s, and the fix gives %j', (title, ruleId, expectedTitle) => {
    expect(lintAd({ title })[0]).toMatchObject({ ruleId, fixedTitle: expectedTitle });
    expect(lintAd({ title: publishedTextSchema.shape.title.parse(expectedTitle) })).toEqual([]);
  });

  test.each([
    ['2 Line Cooks - Part-time', 'plural'],
    ['Barista & Cashier - Part-time', 'multiple_roles'],
    ['Head Waitress', 'gendered_title'],
    ['Female Receptionist', 'sex'],
    ['Driver - $500 Sign-on Bonus', 'pay_in_title'],
    ['Server - $12/hr plus tips', 'pay_in_title'],
    ['Welder - Base $25 - $30/hr', 'pay_in_title'],
    ['Chef, 5* Hotel', 'symbols'],
    ['Now Hiring for Spring', 'promotion'],
    ['Now Hiring Great People', 'promotion'],
    ['Like to bake? Join us!', 'symbols'],
    ['Female Videographer', 'sex'],
  ])('%j breaks rule %s and has no fix', (title, ruleId) => {
    expect(lintAd({ title }).map((finding) => [finding.ruleId, finding.fixedTitle])).toEqual([[ruleId, undefined]]);
  });

  test.each([
    'CNA',
    'HVAC Technician',
    'CNA / HHA',
    'Urgent Care Receptionist',
    'Food & Beverage Manager',
    'Shipping and Receiving Clerk',
    'Infant/Toddler Teacher',
    'Director of Operations',
    'Caregiver for Seniors',
    'Fitness Coach',
    'SAP ABAP Developer',
    'Tutor for High School Students',
    'Washer & Dryer Technician',
    'Dishwasher (as needed)',
    'Math Tutor - No Experience Needed',
    'Young Adult Program Coordinator',
    'Hostess/Host',
    'Host Hostess',
    'Crew Leader/Foreman',
    'After-school STEAM Teacher',
    'Case Manager (LCSW, LICSW)',
    'TIBCO Developer',
    'LPC, LAMFT',
    'Nurse - RN - CVICU',
    'Host - Hostess',
    'New Graduate Nurse Residency',
    'Software Engineer / Developer',
    'Grill Cook/Line Cook',
    'Caregiver for Female Client',
    'Female Actor',
    'Driver (Male or Female)',
    'Barista at Maple Roasters',
    'Barista at Hotel Denver',
    'Driver - Denver to Boulder',
    'Tutor - No Computer Needed',
    'x'.repeat(80),
  ])('%j has no finding', (title) => {
    expect(lintAd({ title })).toEqual([]);
  });

  test('a city that is also part of the role is not flagged', () => {
    expect(lintAd({ title: 'Mobile Mechanic', location: 'Mobile, AL' })).toEqual([]);
  });

  test('a title over 80 characters is flagged', () => {
    expect(lintAd({ title: 'x'.repeat(81) })).toMatchObject([{ ruleId: 'long_title' }]);
  });

  test('a live ad is a duplicate only in the same city', () => {
    const liveJobs = [{ title: 'barista', location: 'Downtown Denver' }];
    expect(lintAd({}, { liveJobs })).toMatchObject([{ ruleId: 'duplicate' }]);
    expect(lintAd({ location: 'Boulder, CO' }, { liveJobs })).toEqual([]);
  });
});

describe('description', () => {
  test.each([
    ['We [want a young, energetic person].', 'age'],
    ['😂  A [young\u00a0person] would fit.', 'age'],
    ['[Ideal for a college student].', 'age'],
    ['You [must be young]. Apply today.', 'age'],
    ['[ages 18-25 only]', 'age'],
    ['[Ages 18–25]', 'age'],
    ['[No one over 40] please', 'age'],
    ['[Under 35 preferred]', 'age'],
    ['[Must be in your 20s]', 'age'],
    ['[18-25 y/o]', 'age'],
    ['[Young lady] to work the counter', 'age'],
    ['We [need a strong guy].', 'sex'],
    ['We [only hire women].', 'sex'],
    ['[Hispanic workers wanted]', 'national_origin'],
    ['[Married couples only]', 'marital_status'],
    ['No [resumes without a picture].', 'photo'],
    ['Applicants [should be under 30]', 'age'],
    ['• [Females only]. Own car needed.', 'sex'],
    ['We are looking for two friendly [waitresses].', 'gendered_title'],
    ['Evening [busboy] wanted.', 'gendered_title'],
    ['Open to [16-18 year olds only].', 'age'],
    ['[Age : 23-40]', 'age'],
    ['We are [hiring outgoing college students].', 'age'],
    ['A fine [opportunity for a new graduate].', 'age'],
    ['She would [prefer to hire a woman].', 'sex'],
    ['[No kids] please', 'marital_status'],
    ['• [Recent college grad] with a car', 'age'],
    ['You are a [student or recent graduate].', 'age'],
    ['She [prefers to hire a female].', 'sex'],
    ['We need a CV [with a recent photo].', 'photo'],
    ['Please [send your headshots].', 'photo'],
    ['[No pregnant women]', 'pregnancy'],
    ['You [must be a practicing Christian].', 'religion'],
    ['[U.S. citizens only].', 'citizenship'],
    ['You need to be [native speaker] of Spanish.', 'national_origin'],
    ['You are a [native English speaker].', 'national_origin'],
    ['[English must be your first language]', 'national_origin'],
    ['You [must be single].', 'marital_status'],
    ['Please [send your resume and a recent photo].', 'photo'],
    ['Include your [salary history].', 'pay_history'],
    ['[There is a $25 application fee].', 'candidate_fee'],
    ['[Buy your $99 starter kit]', 'candidate_fee'],
    ['We pay [$18/hr and up].', 'open_ended_pay'],
  ])('%j breaks rule %s, which quotes and selects the bracketed phrase', (markedText, ruleId) => {
    const [before, phrase, after] = (BODY + markedText).split(/[[\]]/);
    expect(lintAd({ description: before + phrase + after })).toEqual([
      {
        ruleId,
        field: 'description',
        summary: `Rethink “${phrase.replace(/\s/g, ' ')}” in the description`,
        reason: expect.any(String),
        selection: { start: before.length, end: before.length + phrase.length },
      },
    ]);
  });

  test.each([
    ['DOB?', 'age'],
    ['Are you over 40?', 'age'],
    ['Gender?', 'sex'],
    ['Are you expecting a baby?', 'pregnancy'],
    ['How many children do you have?', 'marital_status'],
    ['What country are you from?', 'national_origin'],
    ['What is your citizenship?', 'citizenship'],
  ])('%j as a question breaks rule %s', (prompt, ruleId) => {
    expect(lintAd({ screeningQuestions: [{ prompt }] })).toMatchObject([{ ruleId }]);
  });

  test('each restriction in a sentence is found', () => {
    const findings = lintAd({ description: `${BODY}We need a female tutor, ages 18-25 only. No pregnant women` });
    expect(findings.map(({ ruleId }) => ruleId)).toEqual(['age', 'sex', 'pregnancy']);
  });

  test.each([
    'for learners young and old',
    'report to Mr. Young',
    'Call Dana Foreman',
    'We never ask for your salary history',
    'We are a women only gym',
    'Most of our customers are college students',
    'Our program serves adults ages 18-25.',
    'You will coach children ages 5-12.',
    'We hire male and female caregivers.',
    'We hire without regard to age, sex, pregnancy, religion, national origin or marital status.',
    'You must be a US citizen or authorized to work here.',
    'Send a photo of your work.',
    'Shoes must be black.',
    'You have espresso as your first language.',
    'Your Spanish is equal to a native speaker.',
    'Native Spanish speaker or fluency in Spanish.',
    'You will write for an 18-25 y/o audience.',
    'Be our handyman (or woman).',
    'We are a young team.',
    'We seek a caregiver for an active young man.',
    'You need a man lift certificate.',
    'Female candidates are encouraged to apply.',
    'You will give support to native English speakers.',
    'Citizenship is required by our government contract.',
    'Do you have kids haircut experience?',
    'You are a born salesman or saleswoman.',
    'You must be under 30 minutes away.',
    'You will work with young children.',
    'You will mentor young people and tutor college students.',
    'You must be 21 or older to serve alcohol.',
    'You will report to Sam Young at our Young Street shop.',
    'Join us as a waiter or waitress.',
    'There is no application fee.',
    'We cover the training fee.',
    'Parcels must be under 50 lb.',
    'Hostess stand opens at 5.',
    'You can change a young person’s life.',
    'We sell to digital native brands.',
    'Recent graduates are welcome to apply.',
    'A fine role for new graduates and experienced cooks alike.',
    'You will write courses for French native speakers.',
    'Speak English as a first language or 100% fluent.',
    'We serve parents (ages 17-25) and their children.',
    'You will report to the foreman and support our waitresses.',
    'We need help with handyman projects.',
    'You will clean for a couple with no kids.',
    'Experience with deaf students preferred.',
    'Your BMI must be between 18 and 29.',
    'We are looking for a female model for a catalog.',
    'You will work under our female manager.',
    'A 2 man crew needed a third.',
    'Bilingual is a plus (Spanish or Chinese preferred).',
    'Must be a US citizen. You will need a Secret clearance.',
    'H1B, green card or US citizens only.',
    'Tell us your current pay requirements.',
  ])('%j has no finding', (text) => {
    expect(lintAd({ description: BODY + text })).toEqual([]);
  });

  test('the name of the company is not flagged', () => {
    expect(
      lintAd({ description: `Join Ace Handyman. ${BODY}` }, { company: { ...company, name: 'Ace Handyman' } }),
    ).toEqual([]);
  });

  test('the city in stored template text is flagged only when the job is elsewhere', () => {
    const description = `Join Larkspur Coffee in Denver as our next Barista. ${BODY}`;
    expect(lintAd({ description })).toEqual([]);
    expect(lintAd({ description, location: 'Boulder, CO' })).toMatchObject([
      { ruleId: 'stale_city', selection: { start: 24, end: 30 } },
    ]);
  });

  test('the recommended length counts code points', () => {
    expect(lintAd({ description: '😂'.repeat(699) })).toMatchObject([{ ruleId: 'short_description' }]);
    expect(lintAd({ description: '😂'.repeat(700) })).toEqual([]);
  });
});

test.each([
  ['How old are you?', 'age'],
  ['Are you a US citizen?', 'citizenship'],
  ['Are you pregnant?', 'pregnancy'],
  ['Marital status', 'marital_status'],
  ['Are you married?', 'marital_status'],
  ['Which church do you attend?', 'religion'],
  ['Where were you born?', 'national_origin'],
  ['Are you male or female?', 'sex'],
  ['What is your current salary?', 'pay_history'],
])('the question %j breaks rule %s', (prompt, ruleId) => {
  const screeningQuestions = [{ prompt: 'Are you at least 18? What pay do you expect?' }, { prompt }];
  expect(lintAd({ screeningQuestions })).toMatchObject([
    { ruleId, field: 'screeningQuestions', selection: { questionIndex: 1 } },
  ]);
});

test.each([
  ' ',
  'a',
  '1',
  '$1,',
  'send your ',
  'young, ',
  'must be ',
  'receive checks ',
  'pay a training ',
  'waitress ',
])('lintJobAd does not backtrack on 100,000 characters of %j', (text) => {
  const description = text.repeat(100_000 / text.length);
  expect(lintAd({ description: `${description}\nNo pregnant women` })).toContainEqual(
    expect.objectContaining({ ruleId: 'pregnancy' }),
  );
});

describe('pay', () => {
  test.each([
    ['Denver, CO', '2027-03-01', /^Colorado requires pay in job ads\.$/],
    ['Austin, TX', '2027-03-01', /^Many job seekers/],
    ['Brooklyn, NY', '2027-03-01', /^New York .* 4 or more/],
    ['Perth, WA, AU', '2027-03-01', /^Many job seekers/],
    ['Dover, DE', '2027-09-25', /^Many job seekers/],
    ['Dover, DE', '2027-09-26', /^Delaware .* 26 or more/],
  ])('missing pay in %s on %s', (location, date, expectedReason) => {
    expect(lintAd({ location, payMin: null, payMax: null }, { now: new Date(date) })).toMatchObject([
      { ruleId: 'missing_pay', reason: expect.stringMatching(expectedReason) },
    ]);
  });

  test.each([
    [{ payMin: 1800, payMax: 220_000 }, 'implausible_pay', 'payMax'],
    [{ payMin: 175, payMax: 175 }, 'implausible_pay', 'payMin'],
    [{ payMin: 4_500_000, payMax: 4_500_000 }, 'implausible_pay', 'payMin'],
    [{ payPeriod: 'year' }, 'implausible_pay', 'payMin'],
    [{ payPeriod: 'week' }, 'implausible_pay', 'payMin'],
    [{ payMin: 500 }, 'below_minimum_wage', 'payMin'],
    [{ payMax: null }, 'open_ended_pay', 'payMax'],
    [{ payMin: null }, 'open_ended_pay', 'payMin'],
    [{ benefits: [] }, 'missing_benefits', 'benefits'],
  ])('%j breaks rule %s at %s', (fields, ruleId, field) => {
    expect(lintAd(fields)).toMatchObject([{ ruleId, field }]);
  });

  test.each([
    { payMin: 1200, payMax: 1200, currency: 'JPY' },
    { location: 'Austin, TX', payMin: 213, payMax: null, extraPay: ['tips'], benefits: [] },
    { benefits: [], description: `${BODY}We offer paid time off.` },
  ])('%j has no finding', (fields) => {
    expect(lintAd(fields)).toEqual([]);
  });
});
