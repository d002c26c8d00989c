import { findPostcode, resolveLocation } from '@hirebell/server/modules/locations/index';
import { expect, test } from 'vitest';

const DENVER = { city: 'Denver', region: 'CO', country: 'US', postcode: '80202' };

test.each([
  ...[
    'Austin-TX',
    'Austin',
    '78701',
    'US, TX, Austin',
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
    'Financial District',
    'Denver downtown',
    'Denver or remote',
    'Golden Triangle',
    'Colfax and Madison',
    '6th & Santa Fe',
    'Lincoln Park',
    '1200 Boulder St',
    'Belmar',
    'Main Store',
    'Store 10234',
    'Remote (USA)',
    'Locations in: Greater Denver',
  ].map((text) => [text, 'Denver', 'CO', 'US']),
  ...[
    'Boulder',
    'Boulder - Main Store',
    'Boulder (Pearl District)',
    'Boulder, CO or Golden, CO',
    'South Boulder store #2',
    'Boulder Pearl Street',
    'Whole Foods Boulder',
    'Boulder food truck',
  ].map((text) => [text, 'Boulder', 'CO', 'US']),
  ...['Lakewood, Belmar Shopping Center', 'Lakewood, CO 80226', 'Lakewood (near Denver)', 'Lakewood / Denver'].map(
    (text) => [text, 'Lakewood', 'CO', 'US'],
  ),
  ['Aurora, Golden, and Lakewood', 'Aurora', 'CO', 'US'],
  ...['Chicago', 'Chicago and suburbs', 'Chicago and Houston'].map((text) => [text, 'Chicago', 'IL', 'US']),
  ['Denver Biscuit Company, Golden', 'Golden', 'CO', 'US'],
  ['Old Town Fort Collins', 'Fort Collins', 'CO', 'US'],
  ['Olde Town Arvada', 'Arvada', 'CO', 'US'],
  ['Colorado Springs Airport', 'Colorado Springs', 'CO', 'US'],
  ['Paris France', 'Paris', null, 'FR'],
  ['Louisville', 'Louisville', 'CO', 'US'],
  ['Ft. Collins', 'Fort Collins', 'CO', 'US'],
  ['Colorado Springs', 'Colorado Springs', 'CO', 'US'],
  ['Springfield 01103', 'Springfield', 'MA', 'US'],
  ['Truth or Consequences, NM', 'Truth or Consequences', 'NM', 'US'],
  ['winston salem nc', 'Winston-Salem', 'NC', 'US'],
  ['Harlem, New York', 'New York', 'NY', 'US'],
  ['West New York, NJ', 'West New York', 'NJ', 'US'],
  ['North Miami, FL', 'North Miami', 'FL', 'US'],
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
])('resolveLocation reads %j as %s, %s, %s for a company in Denver', (text, city, region, country) => {
  expect(resolveLocation(text, DENVER)).toMatchObject({ city, region, country });
});

test.each([
  ['Fremantle, WA', { city: 'Sydney', region: 'NSW', country: 'AU' }, { city: 'Fremantle', region: 'WA' }],
  ['Milano, MI', { city: 'Roma', region: null, country: 'IT' }, { city: 'Milan' }],
  ['Leeds, West Yorkshire', { city: 'York', region: null, country: 'GB' }, { city: 'Leeds' }],
])('resolveLocation keeps %j in the country of the company', (text, company, expected) => {
  expect(resolveLocation(text, company)).toMatchObject({ ...expected, country: company.country });
});

test.each(['Lebanon', '12 Main St, Lebanon'])(
  'resolveLocation reads %j as the company’s town, not a country',
  (text) => {
    const company = { city: 'Lebanon', region: 'PA', country: 'US' };
    expect(resolveLocation(text, company)).toMatchObject(company);
  },
);

test.each([
  ['Financial District', { city: 'New York', region: 'NY', country: 'US' }],
  ['Logan Square', { city: 'Chicago', region: 'IL', country: 'US' }],
  ['Hollywood', { city: 'Los Angeles', region: 'CA', country: 'US' }],
  ['Dupont Circle', { city: 'Washington', region: 'DC', country: 'US' }],
  ['River Oaks', { city: 'Houston', region: 'TX', country: 'US' }],
  ['Remote, Washington', { city: 'Seattle', region: 'WA', country: 'US' }],
  ['Larkspur Coffee Co', { city: 'Austin', region: 'TX', country: 'US' }],
  ['Smallville, KS', { city: 'Smallville', region: 'KS', country: 'US' }],
])('resolveLocation gives %j the city of the company %j', (text, company) => {
  expect(resolveLocation(text, company)).toMatchObject(company);
});

const ATLANTA = { city: 'Atlanta', region: 'GA', country: 'US' };
const SAN_FRANCISCO = { city: 'San Francisco', region: 'CA', country: 'US' };

test.each([
  ['Berkeley', DENVER, ['Denver', 'Berkeley']],
  ['Buckhead store', ATLANTA, ['Atlanta', 'Buckhead']],
  ['the Marina', SAN_FRANCISCO, ['San Francisco', 'Marina']],
  ['Marina / Cow Hollow', SAN_FRANCISCO, ['San Francisco', 'Marina']],
  ['Vail', DENVER, ['Vail', 'Denver']],
  ['Pasadena', DENVER, ['Pasadena', 'Denver']],
  ['Lakewood Belmar', DENVER, ['Lakewood', 'Denver']],
  ['Golden Corral', DENVER, ['Denver', 'Golden']],
])('resolveLocation offers two choices for %j, each of which is unambiguous', (text, company, expectedCities) => {
  const { city, choices } = resolveLocation(text, company);
  expect(city).toBe(expectedCities[0]);
  expect(choices.map((choice) => choice.city)).toEqual(expectedCities);
  for (const { location, ...locality } of choices)
    expect(resolveLocation(location, company)).toMatchObject({ ...locality, choices: [] });
});

test('a choice keeps the typed words', () => {
  expect(resolveLocation('Berkeley', DENVER).choices).toMatchObject([
    { location: 'Berkeley, Denver, CO' },
    { location: 'Berkeley, CA' },
  ]);
  expect(resolveLocation('Marina / Cow Hollow', SAN_FRANCISCO).choices[0].location).toBe(
    'San Francisco, CA (Marina / Cow Hollow)',
  );
});

test.each([
  ['Chicago', DENVER, 'Chicago'],
  ['Colorado Springs', DENVER, 'Colorado Springs'],
  ['Golden', DENVER, 'Golden'],
  ['Golden Triangle', DENVER, 'Denver'],
  ['Highland', DENVER, 'Denver'],
  ['Berkeley, CA', DENVER, 'Berkeley'],
  ['Berkeley', SAN_FRANCISCO, 'Berkeley'],
])('resolveLocation offers no choice for %j', (text, company, city) => {
  expect(resolveLocation(text, company)).toMatchObject({ city, choices: [] });
});

test.each([
  ['Remote', true],
  ['Denver or remote', true],
  ['Work from home', true],
  ['Hybrid remote in Denver', false],
  ['Denver (not remote)', false],
  ['Anywhere in Denver', false],
])('resolveLocation reads %j with isRemote %s', (text, isRemote) => {
  expect(resolveLocation(text, DENVER)).toMatchObject({ city: 'Denver', isRemote });
});

test.each([
  ['smallville', 'Denver', { city: 'Smallville', region: 'CO', country: 'US' }],
  ['12 Oak St, Smallville, KS', '', { city: 'Smallville', region: 'KS', country: 'US' }],
  ['Boulder, TX', '', { city: 'Boulder', region: 'TX', country: 'US' }],
  ['Golden Meadows', 'Denver', { city: 'Golden Meadows', region: 'CO', country: 'US' }],
  ['Main Store', 'Denver', null],
  ['1400 Larimer St', 'Denver', null],
])('resolveLocation finds no city in %j, uses %j and offers %j', (text, city, unlistedTown) => {
  expect(resolveLocation(text, DENVER)).toMatchObject({ city, isFound: false, unlistedTown });
});

test.each([
  ['Portland, OR 97266, USA', '97266'],
  ['Austin TX 78701 USA', '78701'],
  ['London sw1a 1aa', 'SW1A 1AA'],
  ['12 Oak St, Suite 1200, Portland', undefined],
  ['10200 Washington St', undefined],
])('findPostcode reads %j as %j', (text, expected) => {
  expect(findPostcode(text)).toBe(expected);
});
