import { describe, expect, test } from 'vitest';

import { createDefaultJobFields } from '../jobs';
import { lintJobAd } from './lint-job-ad';

const company = { name: 'Larkspur Coffee', city: 'Denver', region: 'Colorado', country: 'US', currency: 'USD' };
const BODY = `${'You will make coffee for our regulars. '.repeat(20)}\n`;

function lintAd(fields, options = {}) {
  const ad = { ...createDefaultJobFields(company), title: 'Barista', description: BODY, payMin: 1800, ...fields };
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
    ['2 Line Cooks - Part-time', 'plural', 'Line Cook - Part-time'],
    ['Barista & Cashier - Part-time', 'multiple_roles', 'Barista - Part-time'],
    ['Head Waitress', 'gendered_title', 'Head Server'],
  ])('%j breaks rule %s, and the fix gives %j', (title, ruleId, expectedTitle) => {
    expect(lintAd({ title })).toMatchObject([{ ruleId, fix: { changes: { title: expectedTitle } } }]);
    expect(lintAd({ title: expectedTitle })).toEqual([]);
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
    ['We want a young, energetic person.', 'age_adjective', 'We want an energetic person.'],
    ['Young and keen? Apply.', 'age_adjective', 'Keen? Apply.'],
    ['Ideal for a college student.', 'age_group', 'Ideal for an entry-level candidate.'],
    ['Recent graduates welcome.', 'age_group', 'Entry-level candidates welcome.'],
    ['You must be young. Apply today.', 'age_limit', 'Apply today.'],
    ['Join our young friendly team.', 'age_adjective', 'Join our friendly team.'],
    ['Must be under 30. Apply today.', 'age_limit', 'Apply today.'],
    ['• Females only. Own car needed.', 'sex_restriction', '• Own car needed.'],
    ['You will support our waitresses.', 'gendered_title', 'You will support our servers.'],
    ['U.S. citizens only.', 'citizenship', 'Must be authorized to work here.'],
    ['You are a native English speaker.', 'native_speaker', 'You are a fluent English speaker.'],
    ['Apply today. Include your salary history.', 'pay_history', 'Apply today.'],
    ['There is a $25 application fee. Apply today.', 'candidate_fee', 'Apply today.'],
  ])('%j breaks rule %s, and the fix gives %j', (text, ruleId, expectedText) => {
    expect(lintAd({ description: BODY + text })).toMatchObject([
      { ruleId, fix: { changes: { description: BODY + expectedText } } },
    ]);
    expect(lintAd({ description: BODY + expectedText })).toEqual([]);
  });

  test.each([
    'You will work with young children.',
    'You will mentor young people and tutor college students.',
    'You must be 21 or older to serve alcohol.',
    'You will report to Sam Young at our Young Street shop.',
    'Join us as a waiter or waitress.',
    'There is no application fee.',
    'We cover the training fee.',
    'Parcels must be under 50 lb.',
  ])('%j has no finding', (text) => {
    expect(lintAd({ description: BODY + text })).toEqual([]);
  });

  test('the name of the company is not flagged', () => {
    expect(
      lintAd({ description: `Join Ace Handyman. ${BODY}` }, { company: { ...company, name: 'Ace Handyman' } }),
    ).toEqual([]);
  });

  test('the recommended length counts code points', () => {
    expect(lintAd({ description: '😂'.repeat(699) })).toMatchObject([{ ruleId: 'short_description' }]);
    expect(lintAd({ description: '😂'.repeat(700) })).toEqual([]);
  });
});

test('the fix for a question about past pay removes only that question', () => {
  const screeningQuestions = [{ prompt: 'What is your current salary?' }, { prompt: 'What pay do you expect?' }];
  expect(lintAd({ screeningQuestions })).toMatchObject([
    { ruleId: 'pay_history', fix: { changes: { screeningQuestions: [screeningQuestions[1]] } } },
  ]);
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
    expect(lintAd({ location, payMin: null }, { now: new Date(date) })).toMatchObject([
      { ruleId: 'missing_pay', reason: expect.stringMatching(expectedReason) },
    ]);
  });

  test('an implausible period is flagged, except in a currency with small units', () => {
    expect(lintAd({ payMin: 4_500_000 })).toMatchObject([{ fix: { changes: { payPeriod: 'year' } } }]);
    expect(lintAd({ payPeriod: 'year' })).toMatchObject([{ fix: { changes: { payPeriod: 'hour' } } }]);
    expect(lintAd({ payMin: 1200, currency: 'JPY' })).toEqual([]);
  });
});
