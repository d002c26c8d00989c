import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from 'vitest';

import { createTestApplicant } from '../../support/applicant-factories';
import { PREMIUM_BOARD_IDS, resetResponseModes, restrictCatalog } from '../../support/board-support';
import { createTestCompany, createTestDraft, publishDraft, publishTestJob } from '../../support/factories';
import { startTestEnvironment } from '../../support/test-environment';
import { waitForIdleTasks, waitForMail } from '../../support/wait';

let environment;
let owner;

beforeAll(async () => {
  environment = await startTestEnvironment();
  await restrictCatalog(environment, PREMIUM_BOARD_IDS);
});
beforeEach(async () => {
  environment.clock.freezeTime(new Date('2027-03-12T19:00:00Z'));
  owner = await createTestCompany(environment);
});
afterEach(() => resetResponseModes(environment));
afterAll(() => environment.stop());

/** Publishes on both premium boards, and lets Shiftlark's surcharge be refunded. */
async function publishPartlyRefundedJob() {
  environment.boards.setResponseMode('shiftlark', 'rejecting');
  const job = await publishTestJob(owner, { premiumBoardIds: PREMIUM_BOARD_IDS });
  await waitForIdleTasks(environment);
  await environment.advanceClock(72);
  await waitForIdleTasks(environment);
  return job;
}

async function createApplicantsAt(job, times) {
  for (const time of times) {
    environment.clock.freezeTime(new Date(time));
    await createTestApplicant(environment, job);
  }
}

async function getDailyCounts(member, job) {
  const { dailyApplicants } = await member.api.get(`/jobs/${job.id}/results`);
  return dailyApplicants.map(({ date, applicantCount }) => `${date} ${applicantCount}`);
}

test('results report views, sources and the cost per applicant after refunds', async () => {
  await publishTestJob(owner);
  await environment.advanceClock(11 * 24);
  const job = await publishPartlyRefundedJob();
  for (const sourceBoardId of ['apron-ladle', 'apron-ladle'])
    await createTestApplicant(environment, job, { sourceBoardId });
  const hiredApplicant = await createTestApplicant(environment, job, { sourceBoardId: 'flyer' });
  await owner.api.patch(`/applicants/${hiredApplicant.id}`, { stage: 'hired' });
  await environment.server.context.database
    .insertInto('page_views')
    .values([
      { jobId: job.id, sourceId: 'flyer', viewCount: 7 },
      { jobId: job.id, sourceId: 'share', viewCount: 12 },
    ])
    .execute();

  expect(await owner.api.get(`/jobs/${job.id}/results`)).toMatchObject({
    pageViewCount: 19,
    applicantCount: 3,
    hiredCount: 1,
    baseAmount: 4900,
    totalCost: 6400,
    costPerApplicant: 2133,
    costPerHire: 6400,
    sources: [
      { name: 'Apron & Ladle', applicantCount: 2, hiredCount: 0, pageViewCount: 0 },
      { name: 'Flyer', applicantCount: 1, hiredCount: 1, pageViewCount: 7 },
      { name: 'Shared link', applicantCount: 0, pageViewCount: 12 },
    ],
    premiumBoards: [
      { boardId: 'apron-ladle', amount: 1500, refunded: false, applicantCount: 2, costPerApplicant: 750 },
      { boardId: 'shiftlark', amount: 2500, refunded: true, applicantCount: 0, costPerApplicant: null },
    ],
  });
});

test('interviewCount includes people rejected after an interview, and excludes a reverted move', async () => {
  const job = await publishTestJob(owner);
  const stageHistories = [['interview'], ['interview', 'rejected'], ['offer'], ['interview', 'new'], ['rejected'], []];
  for (const stages of stageHistories) {
    const applicant = await createTestApplicant(environment, job);
    for (const stage of stages) await owner.api.patch(`/applicants/${applicant.id}`, { stage });
  }
  expect(await owner.api.get(`/jobs/${job.id}/results`)).toMatchObject({ interviewCount: 3, costPerHire: null });
});

test('the Closed tab lists each job’s hires, net cost, receipt and active repost', async () => {
  const job = await publishPartlyRefundedJob();
  const unfilledJob = await publishTestJob(owner);
  for (const [name, stage] of [
    ['Zoë Ng', 'hired'],
    ['Ana Ruiz', 'hired'],
    ['Ben Ode', 'offer'],
  ]) {
    const applicant = await createTestApplicant(environment, job, { name });
    await owner.api.patch(`/applicants/${applicant.id}`, { stage });
  }
  for (const { id } of [job, unfilledJob]) await owner.api.post(`/jobs/${id}/close`);
  const repost = await publishDraft(owner, (await owner.api.post(`/jobs/${job.id}/repost`)).id);
  await owner.api.post(`/jobs/${unfilledJob.id}/repost`);
  async function getListedOutcome(jobId) {
    return (await owner.api.get('/jobs?tab=closed')).items.find(({ id }) => id === jobId).outcome;
  }

  const outcome = await getListedOutcome(job.id);
  expect(outcome).toMatchObject({
    hires: [{ name: 'Ana Ruiz' }, { name: 'Zoë Ng' }],
    totalCost: 1500,
    currency: 'USD',
    activeRepostId: repost.id,
  });
  expect(await owner.api.get(`/billing/receipts/${outcome.receiptId}`)).toMatchObject({ jobId: job.id });
  expect((await owner.api.get(`/jobs/${job.id}`)).outcome).toEqual(outcome);
  expect(await getListedOutcome(unfilledJob.id)).toMatchObject({ hires: [], totalCost: 0, activeRepostId: null });

  environment.clock.freezeTime(new Date(repost.expiresAt));
  expect((await getListedOutcome(job.id)).activeRepostId).toBeNull();
});

test('applicants are counted per day in the company’s time zone, across a daylight-saving change', async () => {
  const job = await publishTestJob(owner);
  await createApplicantsAt(job, [
    '2027-03-13T06:59:59.999Z',
    '2027-03-14T07:00:00Z',
    '2027-03-15T05:59:00Z',
    '2027-03-15T06:00:00Z',
  ]);
  expect(await getDailyCounts(owner, job)).toEqual(['2027-03-12 1', '2027-03-13 0', '2027-03-14 2', '2027-03-15 1']);
});

test('days follow a time zone with a 45-minute offset, and include applicants who arrive after the end', async () => {
  const kathmanduOwner = await createTestCompany(environment, { timeZone: 'Asia/Kathmandu' });
  const job = await publishTestJob(kathmanduOwner);
  await kathmanduOwner.api.post(`/jobs/${job.id}/close`);
  await createApplicantsAt(job, ['2027-03-13T18:14:00Z', '2027-03-13T18:15:00Z']);
  environment.clock.freezeTime(new Date('2027-03-25T00:00:00Z'));
  expect(await getDailyCounts(kathmanduOwner, job)).toEqual(['2027-03-13 1', '2027-03-14 1']);
});

test('the days between the end and a late applicant are listed too', async () => {
  const job = await publishTestJob(owner);
  await owner.api.post(`/jobs/${job.id}/close`);
  await createApplicantsAt(job, ['2027-03-15T18:00:00Z']);
  expect(await getDailyCounts(owner, job)).toEqual(['2027-03-12 0', '2027-03-13 0', '2027-03-14 0', '2027-03-15 1']);
});

test('the expiry email names no top source when the largest sources tie', async () => {
  const job = await publishTestJob(owner);
  for (const sourceBoardId of ['hirebell', 'link', 'share', 'flyer', 'walk-in', ...PREMIUM_BOARD_IDS])
    await createTestApplicant(environment, job, { sourceBoardId });
  await environment.advanceClock(720);
  const { text } = await waitForMail(environment, owner.email, /has expired/);
  expect(text).toContain('Applicants: 7');
  expect(text).not.toContain('Top source');
});

test('the expiry email of a company outside the United States qualifies its dollar amounts', async () => {
  const canadianOwner = await createTestCompany(environment, {
    country: 'CA',
    city: 'Toronto',
    region: 'ON',
    postcode: 'M5V 2T6',
  });
  await createTestApplicant(environment, await publishTestJob(canadianOwner, { premiumBoardIds: ['apron-ladle'] }));
  await environment.advanceClock(720);
  expect((await waitForMail(environment, canadianOwner.email, /has expired/)).text).toContain(
    'Cost per applicant: US$15.00',
  );
});

test('the timeline lists a whole round in order', async () => {
  const job = await publishPartlyRefundedJob();
  await owner.api.patch(`/jobs/${job.id}`, { title: 'Weekend Barista' });
  for (const durationHours of [0, 528, 130]) {
    await environment.advanceClock(durationHours);
    await waitForIdleTasks(environment);
  }
  const draft = await owner.api.post(`/jobs/${job.id}/repost`);
  expect((await owner.api.get(`/jobs/${job.id}/timeline`)).items.at(-1).type).toBe('expired');
  const repost = await publishDraft(owner, draft.id);

  expect((await owner.api.get(`/jobs/${job.id}/timeline`)).items).toMatchObject([
    { type: 'posted', createdAt: job.postedAt },
    { type: 'refunded', detail: expect.stringContaining('Shiftlark') },
    { type: 'edited' },
    { type: 'reminded', detail: '5 days left' },
    { type: 'expired', createdAt: job.expiresAt },
    { type: 'reposted', createdAt: repost.postedAt },
  ]);
});

test('a draft has empty results and no timeline, and another company gets 404', async () => {
  const draft = await createTestDraft(owner);
  expect(await owner.api.get(`/jobs/${draft.id}/results`)).toMatchObject({
    totalCost: 0,
    costPerApplicant: null,
    dailyApplicants: [],
  });
  expect((await owner.api.get(`/jobs/${draft.id}/timeline`)).items).toEqual([]);

  const otherOwner = await createTestCompany(environment);
  for (const resource of ['results', 'timeline'])
    expect((await otherOwner.api.sendRequest('GET', `/jobs/${draft.id}/${resource}`)).status).toBe(404);
});
