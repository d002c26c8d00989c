import { expect, test } from 'vitest';

import { findScamPhrases } from './scam-rules';

function findInAd(fields) {
  return findScamPhrases({ title: 'Assistant', description: '', screeningQuestions: [], ...fields });
}

test.each([
  ['Buy your $99 starter kit to begin.', 'candidate_fee'],
  ['A registration fee of $40 applies.', 'candidate_fee'],
  ['No experience needed just pay a small processing fee.', 'candidate_fee'],
  ['Zelle us $50 to hold your spot.', 'candidate_fee'],
  ['Applicants must pay $35 for the background check.', 'candidate_fee'],
  ['Your first task is to buy $500 in Apple gift cards.', 'gift_cards'],
  ['Text me the gift card codes.', 'gift_cards'],
  ['Email your name, address and bank account details.', 'bank_details'],
  ['To apply, send your Social Security number.', 'identity_number'],
  ['Do not forget to include your SSN.', 'identity_number'],
  ['Reply with full name, DOB and SSN.', 'identity_number'],
  ['Send   your S\u200bＳＮ today.', 'identity_number'],
  ['Attach a scan of your passport.', 'identity_number'],
  ['You will deposit checks into your personal account.', 'forwarding'],
  ['Cash the check, take your pay and wire the rest.', 'forwarding'],
  ['Keep 10% and forward the balance.', 'forwarding'],
  ['Receive packages at your home and send them on.', 'forwarding'],
  ['Earn $300 to $450 extra a day. Work in your spare time.', 'easy_money'],
  ['Home typing jobs for all. No experience needed.', 'easy_money'],
])('findScamPhrases reports %j as %s', (description, ruleId) => {
  expect(findInAd({ description })).toMatchObject([{ ruleId, field: 'description' }]);
});

test.each([
  'You will sell gift cards and help customers purchase gift cards.',
  'New hires get a $50 gift card.',
  'A valid driver’s license is required. Please provide a copy of your driver’s license.',
  'We will never ask you to send your Social Security number.',
  'Once hired, provide your bank details for payroll.',
  'There is no application fee.',
  'Our movers earn $250 to $300 a day. No experience needed.',
  'Licensed therapists earn $400 a day and work from home.',
  'Work from home as our typist. You need two years of legal experience.',
  'We cover the $45 background check fee.',
  'The $60 training fee is paid by us.',
  'Collect the $40 application fee from tenants.',
  'Receive packages, sort mail and deposit checks at the bank.',
  'Deliver packages to customers at home.',
  'Enter bank details for vendors.',
  'You need a valid Social Security number.',
  'Receive payments into your bank account every Friday.',
  'We pay $20 an hour, and we pay $300 for your training.',
])('findScamPhrases passes %j', (description) => {
  expect(findInAd({ description })).toEqual([]);
});

test('findScamPhrases returns the typed phrases of the title, prompts and choices', () => {
  const screeningQuestions = [
    { prompt: 'Do you have a Social Security number?' },
    { prompt: 'Driver’s license number' },
    { prompt: 'How will you start?', options: ['I will buy the starter kit'] },
  ];
  expect(findInAd({ title: 'Clerk ($20 sign-up fee)', screeningQuestions })).toMatchObject([
    { field: 'title', phrase: '$20 sign-up fee', selection: { start: 7, end: 22 } },
    { field: 'screeningQuestions', phrase: 'Driver’s license number', selection: { questionIndex: 1 } },
    { field: 'screeningQuestions', phrase: 'buy the starter kit', selection: { questionIndex: 2 } },
  ]);
});
