import { expect, test } from 'vitest';

import { parseLocation } from './location';

const DENVER = { city: 'Denver', region: 'CO', country: 'US' };

test.each([
  ...[
    'Austin, TX',
    'austin tx',
    'Austin, Texas',
    'Austin, Tex.',
    'Austin, TX 78701.',
    'Austin，TX ７８７０１\u200b',
    'Austin TX 78701 USA',
    'Austin • TX',
    'Austin, TX (2 days in the office)',
    'Hybrid remote in Austin, TX area',
    'Austin,TX 78701',
    '12 Oak St, Suite 4, Austin, TX, USA',
    'Remote (Austin, TX)',
    'Eastside Market, Austin, Tx.',
  ].map((text) => [text, 'Austin', 'TX', 'US']),
  ...[
    '',
    'Remote',
    'In person',
    'denver',
    'Downtown Denver',
    '1400 Larimer St',
    '1400 Larimer St Denver CO',
    '80202',
    'Cherry Creek, Denver',
    'Colorado',
  ].map((text) => [text, 'Denver', 'CO', 'US']),
  ['Boulder', 'Boulder', 'CO', 'US'],
  ['Cherry Creek, Boulder', 'Boulder', 'CO', 'US'],
  ['900 Pearl St Boulder CO 80302', 'Boulder', 'CO', 'US'],
  ['Boulder (near campus)', 'Boulder', 'CO', 'US'],
  ['10115 Berlin, Germany', 'Berlin', null, 'DE'],
  ['Perth, WA, Australia (city centre)', 'Perth', 'WA', 'AU'],
  ['Denver, PA', 'Denver', 'PA', 'US'],
  ['St. Louis, MO', 'St. Louis', 'MO', 'US'],
  ['Washington, D.C.', 'Washington', 'DC', 'US'],
  ['Charleston West Virginia', 'Charleston', 'WV', 'US'],
  ['Atlanta, Georgia', 'Atlanta', 'GA', 'US'],
  ['New York', 'New York', 'NY', 'US'],
  ['New York, NY', 'New York', 'NY', 'US'],
  ['Texas', '', 'TX', 'US'],
  ['Montréal, Québec', 'Montréal', 'QC', 'CA'],
  ['Ottawa ON K1A 0B1', 'Ottawa', 'ON', 'CA'],
  ['Perth, WA, Australia', 'Perth', 'WA', 'AU'],
  ['London SW1A 1AA, UK', 'London', null, 'GB'],
  ['Lyon, France', 'Lyon', null, 'FR'],
  ['LA', 'Los Angeles', 'CA', 'US'],
  ['Lafayette, LA', 'Lafayette', 'LA', 'US'],
])('parseLocation reads %j as %s, %s, %s for a company in Denver', (text, city, region, country) => {
  expect(parseLocation(text, DENVER)).toEqual({ city, region, country });
});

test.each([
  ['Fremantle, WA', { city: 'Sydney', region: 'NSW', country: 'AU' }, { city: 'Fremantle', region: 'WA' }],
  ['Milano, MI', { city: 'Roma', region: null, country: 'IT' }, { city: 'Milano', region: 'MI' }],
  ['Leeds, West Yorkshire', { city: 'York', region: null, country: 'GB' }, { city: 'Leeds', region: 'West Yorkshire' }],
])('parseLocation keeps %j in the country of the company', (text, company, expected) => {
  expect(parseLocation(text, company)).toEqual({ ...expected, country: company.country });
});

test.each(['Lebanon', '12 Main St, Lebanon'])('parseLocation reads %j as the company’s town, not a country', (text) => {
  const company = { city: 'Lebanon', region: 'PA', country: 'US' };
  expect(parseLocation(text, company)).toEqual(company);
});
