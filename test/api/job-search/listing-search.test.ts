import { createConnection } from 'mysql2/promise';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { createTestCompany, publishTestJob } from '../../support/factories';
import { fetchPage, listJobTitles } from '../../support/public-pages';
import { startTestEnvironment } from '../../support/test-environment';

const DESCRIPTION =
  'We are a small, friendly team. We teach you what you need to know, and we post each schedule two weeks ahead.';
/** In the order of publication. */
const JOBS = [
  { title: 'Dishwasher', location: 'Financial District' },
  { title: 'Barista', location: 'Denver downtown', employmentType: 'part_time' },
  { title: 'Nanny', location: 'Lakewood, Belmar Shopping Center' },
  { title: 'Bookkeeper', location: 'Boulder - Main Store' },
  { title: 'Welder', location: 'Pueblo' },
  { title: 'Hair Stylist', location: 'New York, NY' },
  { title: 'Florist', location: 'Hoboken, NJ' },
  { title: 'Painter', location: 'St. Louis, MO' },
  { title: 'Roofer', location: 'Lakewood, OH' },
];

let environment;
let owner;

beforeAll(async () => {
  environment = await startTestEnvironment({ dependencies: { boardCatalog: new Map() } });
  owner = await createTestCompany(environment);
  for (const fields of JOBS) await publishTestJob(owner, { ...fields, description: DESCRIPTION });
});
afterAll(() => environment.stop());

const getListingUrl = (query) => `${environment.backendUrl}/careers?${new URLSearchParams(query)}`;
const searchTitles = (query) => listJobTitles(getListingUrl(query));

test.each([
  ...['Denver, CO 80203', '80203', '80205-1234', 'downtown Denver'].map((location) => [
    location,
    ['Barista', 'Dishwasher', 'Nanny', 'Bookkeeper'],
  ]),
  ['Longmont', ['Bookkeeper', 'Barista', 'Dishwasher', 'Nanny']],
  ['NYC', ['Hair Stylist', 'Florist']],
  ['Saint Louis', ['Painter']],
  ['Lakewood, Ohio', ['Roofer']],
  ['New Jersey', ['Florist']],
  ['Miami', []],
  ['OR', []],
])('the location %j lists %j', async (location, expectedTitles) => {
  expect(await searchTitles({ location })).toEqual(expectedTitles);
});

test.each([
  ['dish washer', 'Dishwasher'],
  ['dishwashing', 'Dishwasher'],
  ['parttime', 'Barista'],
  ['nannies', 'Nanny'],
  ['bookkeeping', 'Bookkeeper'],
  ['barista position', 'Barista'],
  ['hairstylist', 'Hair Stylist'],
  ['hairdresser', 'Hair Stylist'],
  ['babysitter', 'Nanny'],
])('the keyword %j lists %s', async (q, expectedTitle) => {
  expect(await searchTitles({ q })).toEqual([expectedTitle]);
});

test('the page names the place, the distances, other places of that name and the data’s source', async () => {
  const { html } = await fetchPage(getListingUrl({ location: 'denver' }));
  for (const text of ['Near Denver, CO', 'Boulder - Main Store · 24\u00a0mi', 'GeoNames', 'CC BY 4.0'])
    expect(html).toContain(text);
  const { html: lakewoodHtml } = await fetchPage(getListingUrl({ location: 'Lakewood' }));
  for (const text of ['Near Lakewood, OH', '>Lakewood, CO</a>']) expect(lakewoodHtml).toContain(text);
  expect((await fetchPage(getListingUrl({ location: 'Miami' }))).html).toContain('within 50 miles of Miami, FL');
});

test('paging continues from one city to the next, and lists each job once', async () => {
  const titles = Array.from({ length: 24 }, (_value, index) => `Lifeguard ${index + 10}`);
  const locations = ['Austin, TX', 'Round Rock, TX', 'San Marcos, TX'];
  for (const [index, title] of titles.entries()) await publishTestJob(owner, { title, location: locations[index % 3] });

  const expectedTitles = [0, 1, 2].flatMap((city) => titles.filter((_title, index) => index % 3 === city).reverse());
  expect(await searchTitles({ q: 'lifeguard', type: 'full_time', location: '78701' })).toEqual(expectedTitles);
});

test('a search uses only its first six words', async () => {
  expect(await searchTitles({ q: 'welder small friendly team schedule weeks unmatched' })).toEqual(['Welder']);
});

test('searches that stall hold at most three connections, and time out while the owner’s requests are served', async () => {
  const connection = await createConnection(environment.databaseUrl);
  onTestFinished(() => connection.end());
  const countStalledQueries = async () => {
    const [processes] = await connection.query('SHOW FULL PROCESSLIST');
    return processes.filter(({ db, Info }) => db === connection.config.database && Info?.includes('job_search_terms'))
      .length;
  };
  await connection.query('LOCK TABLES job_search_terms WRITE');
  const searches = Promise.all(Array.from({ length: 25 }, () => fetchPage(getListingUrl({ q: 'friendly team' }))));

  await expect.poll(countStalledQueries, { timeout: 20_000 }).toBeGreaterThan(0);
  expect((await owner.api.get('/jobs')).items).not.toEqual([]);
  expect(await countStalledQueries()).toBeLessThanOrEqual(3);
  for (const response of await searches)
    expect(response).toMatchObject({ status: 503, html: expect.stringContaining('Try again') });
  expect(await countStalledQueries()).toBe(0);
});
