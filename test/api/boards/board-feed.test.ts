import { createDistributions } from '@hirebell/server/modules/boards/distributions';
import { FEED_BATCH_SIZE } from '@hirebell/server/modules/boards/feed';
import { createLogger } from '@hirebell/server/platform/logger';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { getFeedUrl, parseFeedJobs } from '../../../dev/boards/feed-crawler';
import { FEED_BOARD_ID, getDistribution, restrictCatalog, waitForBoardStatus } from '../../support/board-support';
import { createTestCompany, createTestDraft, publishTestJob, VALID_JOB_FIELDS } from '../../support/factories';
import { fetchPage, parseJsonLd } from '../../support/public-pages';
import { startTestEnvironment } from '../../support/test-environment';

let environment;
let owner;
let feedUrl;

beforeAll(async () => {
  environment = await startTestEnvironment();
  // Only these tests fetch the feed.
  environment.boards.setResponseMode(FEED_BOARD_ID, 'unreachable');
  await restrictCatalog(environment, [FEED_BOARD_ID, 'shiftlark'], { logger: createLogger('silent') });
  feedUrl = getFeedUrl(environment.backendUrl, environment.boards.catalog.get(FEED_BOARD_ID));
});
beforeEach(async () => {
  owner = await createTestCompany(environment, { name: 'Bread & Butter', postcode: '02134' });
});
afterAll(() => environment.stop());

async function fetchFeedJobs() {
  return parseFeedJobs(await environment.api.get(feedUrl));
}

async function fetchFeedJob(jobId) {
  return (await fetchFeedJobs()).find((feedJob) => feedJob.referencenumber === jobId);
}

test('the feed has every field of a live job, with the title escaped once', async () => {
  const job = await publishTestJob(owner, {
    title: 'Barista & Cashier - Part-time',
    employmentType: 'part_time',
    remote: true,
    payMin: 4_500_000,
    payMax: 5_200_050,
    payPeriod: 'year',
  });
  const feedJob = await fetchFeedJob(job.id);
  expect(feedJob).toEqual({
    title: 'Barista & Cashier - Part-time',
    date: job.postedAt,
    referencenumber: job.id,
    requisitionid: job.shortUrl.split('/').at(-1),
    url: `${job.publicUrl}?source=${FEED_BOARD_ID}`,
    company: 'Bread & Butter',
    sourcename: 'Bread & Butter',
    city: 'Denver',
    state: 'CO',
    country: 'US',
    postalcode: '02134',
    email: 'support@hirebell.test',
    description: expect.stringContaining('<li>Keep the bar clean</li>'),
    salary: '$45000.00 - $52000.50 a year',
    jobtype: 'parttime',
    expirationdate: job.expiresAt,
    remotetype: 'Fully remote',
  });
  expect((await fetch(feedJob.url)).status).toBe(200);
});

test('the feed omits the pay and remote type that a job lacks, and the postcode of another city', async () => {
  const job = await publishTestJob(owner, { location: 'Boulder, CO', city: 'Boulder' });
  const { city, salary, remotetype, postalcode } = await fetchFeedJob(job.id);
  expect([city, salary, remotetype, postalcode]).toEqual(['Boulder', undefined, undefined, undefined]);
});

test.each([
  [{ region: 'OR' }, 'Portland, ME', undefined],
  [{ region: 'OR' }, 'Portland, United Kingdom', undefined],
  [{ region: 'Oregon' }, 'portland or', '97201'],
  [{ region: null }, 'Portland, OR', '97201'],
  [{ region: 'OR' }, '12 Oak St, Suite 1200, Portland', '97201'],
  [{ region: 'OR' }, 'Portland, OR 97266, USA', '97266'],
])(
  'a company in Portland with %j and a job in %j has postcode %s in the feed, the JSON-LD and the search',
  async (companyFields, location, expectedPostcode) => {
    const localOwner = await createTestCompany(environment, { city: 'Portland', postcode: '97201', ...companyFields });
    const job = await publishTestJob(localOwner, { location });
    expect({
      feed: (await fetchFeedJob(job.id)).postalcode,
      jsonLd: parseJsonLd((await fetchPage(job.publicUrl)).html).jobLocation.address.postalCode,
      isSearchResult: (await environment.api.get('/careers?location=97201')).includes(job.id),
    }).toEqual({ feed: expectedPostcode, jsonLd: expectedPostcode, isSearchResult: expectedPostcode !== undefined });
  },
);

test.each([
  ['an emoji', 'Join us 😂', '<p>Join us 😂</p>'],
  [
    'pasted bullets with a control character',
    'Duties:\r\n•\tOpen at 6\r\n•\tPull shots\u000b\r\n\r\nPerks',
    '<h2>Duties:</h2><ul><li>Open at 6</li><li>Pull shots</li></ul><p>Perks</p>',
  ],
  ['markup', 'Use <b> & </script> or ]]> here', '<p>Use &lt;b&gt; &amp; &lt;/script&gt; or ]]&gt; here</p>'],
])('a description with %s survives in a well-formed feed', async (_name, text, expectedHtml) => {
  const job = await publishTestJob(owner, { description: `${VALID_JOB_FIELDS.description}\n\n${text}` });
  expect((await fetchFeedJob(job.id)).description.slice(-expectedHtml.length)).toBe(expectedHtml);
});

test('a title that contains the CDATA terminator is read back as typed', async () => {
  const job = await publishTestJob(owner, { title: 'Cook ]]> <b>]]]]>' });
  expect((await fetchFeedJob(job.id)).title).toBe('Cook ]]> <b>]]]]>');
});

test('a feed board stays pending until it has fetched the current text', async () => {
  const job = await publishTestJob(owner);
  await fetch(feedUrl, { method: 'HEAD' });
  expect(await getDistribution(owner, job.id, FEED_BOARD_ID)).toMatchObject({ status: 'pending', hasBeenLive: false });
  await fetchFeedJobs();
  expect((await waitForBoardStatus(owner, job.id, FEED_BOARD_ID, 'live')).hasBeenLive).toBe(true);

  await owner.api.patch(`/jobs/${job.id}`, { title: 'Weekend Barista' });
  expect((await getDistribution(owner, job.id, FEED_BOARD_ID)).status).toBe('pending');
  expect((await fetchFeedJob(job.id)).title).toBe('Weekend Barista');
  await waitForBoardStatus(owner, job.id, FEED_BOARD_ID, 'live');
});

test('the feed omits drafts and closed jobs, and an expired job from the instant of expiry', async () => {
  const draft = await createTestDraft(owner);
  const [job, closedJob] = [await publishTestJob(owner), await publishTestJob(owner)];
  await owner.api.post(`/jobs/${closedJob.id}/close`);
  expect([await fetchFeedJob(draft.id), await fetchFeedJob(closedJob.id)]).toEqual([undefined, undefined]);

  environment.clock.freezeTime(new Date(Date.parse(job.expiresAt) - 1));
  expect(await fetchFeedJob(job.id)).toBeDefined();
  environment.clock.advanceTime(1);
  expect(await fetchFeedJobs()).toEqual([]);
  environment.clock.resumeTime();
});

test.each([
  `/feeds/${FEED_BOARD_ID}.xml`,
  `/feeds/${FEED_BOARD_ID}.xml?key=wrong`,
  '/feeds/shiftlark.xml',
  '/feeds/none.xml',
])('GET %s answers 404', async (path) => {
  expect((await environment.api.sendRequest('GET', path)).status).toBe(404);
});

test('a feed of several batches lists each job once, and answers 500 when its last batch fails', async () => {
  const { context } = environment.server;
  const job = await publishTestJob(owner);
  const row = await context.database.selectFrom('jobs').selectAll().where('id', '=', job.id).executeTakeFirst();
  const copies = Array.from({ length: FEED_BATCH_SIZE * 2 }, (_, index) => ({
    ...row,
    id: crypto.randomUUID(),
    shortCode: String(index).padStart(8, '0'),
    listedAt: undefined,
  }));
  await context.database.insertInto('jobs').values(copies).execute();
  await Promise.all(copies.map(({ id }) => createDistributions(context, id, [])));

  const expectedIds = [job, ...copies].map(({ id }) => id).sort();
  const feedJobs = (await fetchFeedJobs()).filter((feedJob) => feedJob.expirationdate === job.expiresAt);
  expect(feedJobs.map((feedJob) => feedJob.referencenumber)).toEqual(expectedIds);

  // An invalid currency makes the salary of this job fail to format.
  await context.database
    .updateTable('jobs')
    .set({ currency: '?', payMin: 1 })
    .where('id', '=', expectedIds.at(-1))
    .execute();
  expect((await environment.api.sendRequest('GET', feedUrl)).status).toBe(500);
});
