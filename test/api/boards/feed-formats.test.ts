import { afterAll, describe, expect, test } from 'vitest';

import { fetchFeedJobs, getFeedUrl } from '../../../dev/boards/feed-crawler';
import {
  FEED_BOARD_ID,
  findAd,
  FORMAT_BOARD_IDS,
  getDistribution,
  restrictCatalog,
  waitForBoardStatus,
} from '../../support/board-support';
import { createTestCompany, publishTestJob, VALID_JOB_FIELDS } from '../../support/factories';
import { startTestEnvironment } from '../../support/test-environment';
import { extractCode, waitForMail, waitUntil } from '../../support/wait';

const environment = await startTestEnvironment();
afterAll(() => environment.stop());
const boardIds = [FEED_BOARD_ID, ...Object.values(FORMAT_BOARD_IDS)];
await restrictCatalog(environment, boardIds);

const owner = await createTestCompany(environment, { name: 'Bread & Butter' });
const job = await publishTestJob(owner, {
  title: 'Barista',
  location: '12 Oak St, Denver, CO',
  employmentType: 'part_time',
  payMin: 1800,
  payMax: 2250,
});
const weeklyJob = await publishTestJob(owner, {
  title: 'Overnight Baker for Bread, Pastry and Celebration Cakes',
  description: `${VALID_JOB_FIELDS.description}\n\nWe're "R&D" <script>&lt;\n\n1. Mix\n2. Bake`,
  employmentType: 'temporary',
  remote: true,
  payMin: 120_000,
  payPeriod: 'week',
});
const unpaidJob = await publishTestJob(owner, { title: 'Dishwasher', location: 'Boulder, CO' });

const getBoard = (boardId) => environment.boards.catalog.get(boardId);
const fetchFeedXml = (boardId) => environment.api.get(getFeedUrl(environment.backendUrl, getBoard(boardId)));

async function fetchFeedJob(feedFormat, { id }) {
  const feedJobs = await fetchFeedJobs(environment.backendUrl, getBoard(FORMAT_BOARD_IDS[feedFormat]));
  return feedJobs.find((feedJob) => (feedJob.referencenumber ?? feedJob.id) === id);
}

function getSourceElements(feedFormat) {
  return {
    title: 'Barista',
    referencenumber: job.id,
    url: `${job.publicUrl}?source=${FORMAT_BOARD_IDS[feedFormat]}`,
    company: 'Bread & Butter',
    city: 'Denver',
    state: 'CO',
    country: 'US',
    postalcode: '80202',
    description: expect.stringContaining('<li>Keep the bar clean</li>'),
  };
}

describe('the indeed feed', () => {
  test('has the owner’s email, the salary, a date of expiry and the apply data', async () => {
    const { 'indeed-apply-data': applyData, ...elements } = await fetchFeedJob('indeed', job);
    expect(elements).toEqual({
      ...getSourceElements('indeed'),
      date: job.postedAt,
      requisitionid: job.shortUrl.split('/').at(-1),
      sourcename: 'Bread & Butter',
      streetaddress: '12 Oak St',
      email: owner.email,
      salary: '$18.00 - $22.50 per hour',
      jobtype: 'parttime',
      expirationdate: job.expiresAt.split('T')[0],
      remotetype: '',
    });
    expect(Object.fromEntries(new URLSearchParams(applyData))).toEqual({
      'indeed-apply-apiToken': getBoard(FORMAT_BOARD_IDS.indeed).apiToken,
      'indeed-apply-jobId': job.id,
      'indeed-apply-jobTitle': 'Barista',
      'indeed-apply-jobCompanyName': 'Bread & Butter',
      'indeed-apply-jobLocation': 'Denver, CO',
      'indeed-apply-jobUrl': elements.url,
      'indeed-apply-postUrl': `${environment.backendUrl}/gateway/applicants/${FORMAT_BOARD_IDS.indeed}`,
      'indeed-apply-resume': 'optional',
    });
  });

  test('gives every job the same elements', async () => {
    const feedJob = await fetchFeedJob('indeed', unpaidJob);
    expect(Object.keys(feedJob)).toEqual(Object.keys(await fetchFeedJob('indeed', job)));
    expect(feedJob).toMatchObject({ salary: '', postalcode: '', streetaddress: '' });
  });

  test('has no entity and no ordered list, and keeps a user’s markup as text', async () => {
    expect((await fetchFeedJob('indeed', weeklyJob)).description).toContain(
      '<p>We\'re "R&D" ＜script＞＆lt;</p><ul><li>Mix</li><li>Bake</li></ul>',
    );
    expect(await fetchFeedXml(FORMAT_BOARD_IDS.indeed)).not.toMatch(/&#?\w+;/);
  });

  test('keeps a title of over 50 characters whole, without apply data', async () => {
    expect(await fetchFeedJob('indeed', weeklyJob)).toMatchObject({ title: weeklyJob.title, 'indeed-apply-data': '' });
  });
});

test('the talent feed has dateposted, and the pay in its description', async () => {
  expect(await fetchFeedJob('talent', job)).toEqual({
    ...getSourceElements('talent'),
    description: expect.stringContaining('<p>Pay: $18.00 – $22.50 an hour</p>'),
    dateposted: job.postedAt,
    expirationdate: job.expiresAt,
    jobtype: 'parttime',
    isremote: 'no',
  });
});

test('the adzuna feed has amounts in major units, and weekly pay in its description', async () => {
  const { title, url, company, country, description } = getSourceElements('adzuna');
  expect(await fetchFeedJob('adzuna', job)).toEqual({
    ...{ title, url, company, country, description },
    id: job.id,
    location: 'Denver, CO',
    postcode: '80202',
    date: job.postedAt,
    contract_time: 'part_time',
    salary_min: '18',
    salary_max: '22.5',
    salary_currency: 'USD',
    salary_frequency: 'hour',
  });
  const feedJob = await fetchFeedJob('adzuna', weeklyJob);
  expect(feedJob).not.toHaveProperty('salary_min');
  expect(feedJob).toMatchObject({
    contract_type: 'contract',
    description: expect.stringContaining('Pay: From $1,200 a week'),
  });
});

test('the ziprecruiter feed has a category and the compensation', async () => {
  expect(await fetchFeedJob('ziprecruiter', job)).toEqual({
    ...getSourceElements('ziprecruiter'),
    date: job.postedAt,
    category: 'Food',
    jobtype: 'Part-Time',
    compensation_min: '18',
    compensation_max: '22.5',
    compensation_currency: 'USD',
    compensation_interval: 'Hourly',
  });
  expect(await fetchFeedJob('ziprecruiter', unpaidJob)).not.toHaveProperty('compensation_interval');
});

describe('the owner’s email', () => {
  test('goes only to the indeed format, which the API names', async () => {
    const feeds = await Promise.all(boardIds.map(fetchFeedXml));
    const expectedIds = [FORMAT_BOARD_IDS.indeed];
    expect(boardIds.filter((_id, index) => feeds[index].includes(owner.email))).toEqual(expectedIds);
    const { items } = await owner.api.get('/boards');
    expect(items.filter((board) => board.requiresOwnerEmail).map(({ id }) => id)).toEqual(expectedIds);
    expect(job.distributions.filter((item) => item.ownerEmailStatus)).toMatchObject([
      { boardId: FORMAT_BOARD_IDS.indeed, ownerEmailStatus: 'shared' },
    ]);
  });

  test('keeps a job out of that feed until it is verified', async () => {
    const newOwner = await createTestCompany(environment, { trustLevel: 'unverified' });
    const code = extractCode(await waitForMail(environment, newOwner.email, /Confirm your email/));
    const newJob = await publishTestJob(newOwner);
    expect(await fetchFeedJob('talent', newJob)).toBeDefined();
    expect(await fetchFeedJob('indeed', newJob)).toBeUndefined();
    expect(await getDistribution(newOwner, newJob.id, FORMAT_BOARD_IDS.indeed)).toMatchObject({
      status: 'pending',
      ownerEmailStatus: 'unverified',
    });

    await newOwner.api.post('/me/email/confirm', { code });
    expect((await fetchFeedJob('indeed', newJob)).email).toBe(newOwner.email);
    expect((await waitForBoardStatus(newOwner, newJob.id, FORMAT_BOARD_IDS.indeed, 'live')).ownerEmailStatus).toBe(
      'shared',
    );
  });
});

test('the fake board of each format shows a job until it is closed', async () => {
  await waitUntil(() => boardIds.every((boardId) => findAd(environment, boardId, job.id)?.title === 'Barista'));
  await owner.api.post(`/jobs/${job.id}/close`);
  await waitUntil(() => boardIds.every((boardId) => !findAd(environment, boardId, job.id)));
  expect(boardIds.filter((boardId) => findAd(environment, boardId, weeklyJob.id))).toEqual(boardIds);
});
