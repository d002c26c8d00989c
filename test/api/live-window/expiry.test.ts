import { EXPIRY_BATCH_SIZE } from '@hirebell/server/modules/live-window/expiry';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { findAd, restrictCatalog, STANDARD_BOARD_IDS } from '../../support/board-support';
import { createTestApplicant } from '../../support/applicant-factories';
import { createTestCompany, createTestDraft, publishTestJob } from '../../support/factories';
import { createTestMember } from '../../support/team-factories';
import { startTestEnvironment } from '../../support/test-environment';
import { waitForIdleTasks } from '../../support/wait';

const [boardId] = STANDARD_BOARD_IDS;

let environment;
let owner;

beforeAll(async () => {
  environment = await startTestEnvironment();
  await restrictCatalog(environment, [boardId]);
});
beforeEach(async () => {
  // A job posted now expires at 2027-08-14T02:30:00Z.
  environment.clock.freezeTime(new Date('2027-07-15T02:30:00Z'));
  owner = await createTestCompany(environment);
});
afterAll(() => environment.stop());

async function publishDeliveredJob(fields) {
  const job = await publishTestJob(owner, fields);
  await waitForIdleTasks(environment);
  return job;
}

async function advanceAndSettle(durationHours) {
  await environment.advanceClock(durationHours);
  await waitForIdleTasks(environment);
}

function listNoticePushes(jobId) {
  return environment.pushService.sentPushes.filter(
    ({ payload }) => payload.jobId === jobId && ['expiry_reminder', 'job_expired'].includes(payload.type),
  );
}

function listNoticeMails() {
  return environment.smtpSink.mails.filter((mail) => mail.to === owner.email && /left for|expired/.test(mail.subject));
}

test('the owner alone is notified 5 days before, 1 day before and at expiry, once each', async () => {
  await createTestMember(environment, owner);
  const job = await publishDeliveredJob({ title: 'Barista & Cashier - Part-time' });
  await createTestApplicant(environment, job, { sourceBoardId: 'flyer' });
  await waitForIdleTasks(environment);

  const noticeCounts = [];
  for (const durationHours of [599, 1, 1, 94, 1, 1, 22, 1, 24]) {
    await advanceAndSettle(durationHours);
    noticeCounts.push(listNoticePushes(job.id).length);
  }
  expect(noticeCounts).toEqual([0, 1, 1, 1, 2, 2, 2, 3, 3]);
  expect(listNoticePushes(job.id).map(({ userId, payload }) => [userId, payload.type])).toEqual([
    [owner.user.id, 'expiry_reminder'],
    [owner.user.id, 'expiry_reminder'],
    [owner.user.id, 'job_expired'],
  ]);
  expect(listNoticePushes(job.id)[0].payload.body).toContain('Aug 13, 8:30 PM');

  const mails = listNoticeMails();
  expect(mails.map((mail) => mail.subject)).toEqual([
    '5 days left for Barista & Cashier - Part-time',
    '1 day left for Barista & Cashier - Part-time',
    'Your Barista & Cashier - Part-time ad has expired',
  ]);
  for (const mail of mails) expect(mail.text).toContain('Aug 13, 8:30 PM');
  expect(mails[2].text).toContain('Applicants: 1\nViews on Hirebell: 0\nTop source: Flyer');
  expect(mails[2].text).toContain(`Repost this job: ${environment.server.context.settings.appUrl}/jobs/${job.id}`);
});

test('a job with its openings filled gets no reminder, and no offer to repost at expiry', async () => {
  const job = await publishDeliveredJob();
  await owner.api.patch(`/applicants/${(await createTestApplicant(environment, job)).id}`, { stage: 'hired' });
  for (const durationHours of [600, 96, 24]) await advanceAndSettle(durationHours);

  expect(listNoticeMails()).toMatchObject([{ text: expect.stringContaining('Hired: 1') }]);
  expect(listNoticePushes(job.id)).toHaveLength(1);
  expect(listNoticeMails()[0].text + listNoticePushes(job.id)[0].payload.body).not.toMatch(/repost|still hiring/i);
});

test.each([
  [4, true],
  [5, false],
])('with %i applicants, the notices advise changing the ad before a repost: %s', async (applicantCount, isAdvised) => {
  const job = await publishDeliveredJob();
  for (let index = 0; index < applicantCount; index += 1) await createTestApplicant(environment, job);
  for (const durationHours of [600, 120]) await advanceAndSettle(durationHours);
  expect(listNoticeMails().map(({ text }) => text.includes('changing the ad before'))).toEqual([isAdvised, isAdvised]);
});

test.each([
  [650, '3 days left for Morning Barista'],
  [700, '1 day left for Morning Barista'],
  [900, 'Your Morning Barista ad has expired'],
])('after %i hours of downtime, only the latest notice is sent', async (durationHours, expectedSubject) => {
  await publishDeliveredJob();
  await advanceAndSettle(durationHours);
  await advanceAndSettle(1);
  expect(listNoticeMails().map((mail) => mail.subject)).toEqual([expectedSubject]);
});

test('a job is expired from expiresAt, before the expiry job has run', async () => {
  const job = await publishDeliveredJob();
  environment.clock.freezeTime(new Date('2027-08-14T02:29:00Z'));
  const form = new FormData();
  form.set('name', 'Sam Rivera');
  form.set('email', 'sam@example.com');
  const openPage = await environment.api.get(job.publicUrl);
  expect(openPage).toContain('application/ld+json');
  const formUrl = new URL(/<form[^>]*\saction="([^"]*)"/.exec(openPage)[1], job.publicUrl);
  await fetch(formUrl, { method: 'POST', body: form });

  environment.clock.freezeTime(new Date('2027-08-14T02:29:59.999Z'));
  expect(await owner.api.get(`/jobs/${job.id}`)).toMatchObject({ status: 'live', daysLeft: 1, applicantCount: 1 });
  environment.clock.advanceTime(1);
  expect(await owner.api.get(`/jobs/${job.id}`)).toMatchObject({
    status: 'expired',
    daysLeft: null,
    distributions: [{ status: 'removed' }],
  });

  environment.clock.advanceTime(60_000);
  const closedPage = (await environment.api.sendRequest('GET', job.publicUrl)).body;
  expect(closedPage).toContain(job.title);
  expect(closedPage).not.toMatch(/application\/ld\+json|name="email"/);
  form.set('email', 'late@example.com');
  await fetch(formUrl, { method: 'POST', body: form });
  expect((await owner.api.get(`/jobs/${job.id}`)).applicantCount).toBe(1);
  expect((await owner.api.sendRequest('POST', `/jobs/${job.id}/close`)).status).toBe(409);
  expect((await owner.api.post(`/jobs/${job.id}/repost`)).status).toBe('draft');
});

test.each(['2027-03-01T17:00:00Z', '2027-10-20T16:00:00Z'])(
  'a window from %s, across a daylight-saving change, lasts 720 hours',
  async (postedAt) => {
    environment.clock.freezeTime(new Date(postedAt));
    owner = await createTestCompany(environment);
    const job = await publishDeliveredJob();
    expect((Date.parse(job.expiresAt) - Date.parse(postedAt)) / 3_600_000).toBe(720);
    expect(job.daysLeft).toBe(30);
  },
);

test('a new title on an expired job changes no status or date, calls no board and charges nothing', async () => {
  const job = await publishDeliveredJob();
  await advanceAndSettle(721);
  const initialRequestCount = environment.boards.getRequestCount(boardId);
  const initialReceipts = await owner.api.get('/billing/receipts');

  const editedJob = await owner.api.patch(`/jobs/${job.id}`, { title: 'Weekend Barista' });
  await waitForIdleTasks(environment);
  expect(editedJob).toMatchObject({
    title: 'Weekend Barista',
    status: 'expired',
    postedAt: job.postedAt,
    expiresAt: job.expiresAt,
  });
  expect(environment.boards.getRequestCount(boardId)).toBe(initialRequestCount);
  expect(findAd(environment, boardId, job.id)).toBeUndefined();
  expect(await owner.api.get('/billing/receipts')).toEqual(initialReceipts);
});

test('only the owner closes a live job; it is idempotent and cancels the notices', async () => {
  const job = await publishDeliveredJob();
  const getCloseStatus = async (member, jobId) => (await member.api.sendRequest('POST', `/jobs/${jobId}/close`)).status;
  expect(await getCloseStatus(await createTestMember(environment, owner), job.id)).toBe(403);
  expect(await getCloseStatus(await createTestCompany(environment), job.id)).toBe(404);
  expect(await getCloseStatus(owner, (await createTestDraft(owner)).id)).toBe(409);

  const closedJob = await owner.api.post(`/jobs/${job.id}/close`);
  expect(closedJob).toMatchObject({
    status: 'closed',
    closedAt: job.postedAt,
    expiresAt: job.expiresAt,
    daysLeft: null,
  });
  await waitForIdleTasks(environment);
  await advanceAndSettle(700);
  await advanceAndSettle(24);
  expect(await owner.api.post(`/jobs/${job.id}/close`)).toEqual(closedJob);
  expect(listNoticePushes(job.id)).toEqual([]);
});

test('concurrent runs of the expiry job expire several batches and notify once per job', async () => {
  await restrictCatalog(environment, []);
  const jobs = await Promise.all(Array.from({ length: EXPIRY_BATCH_SIZE + 2 }, () => publishTestJob(owner)));
  await waitForIdleTasks(environment);
  await Promise.all([environment.advanceClock(720), environment.advanceClock(0), environment.advanceClock(0)]);
  await advanceAndSettle(0);

  const { database } = environment.server.context;
  const rows = await database.selectFrom('jobs').select('status').where('companyId', '=', owner.company.id).execute();
  expect(rows).toEqual(jobs.map(() => ({ status: 'expired' })));
  expect(jobs.map((job) => listNoticePushes(job.id).length)).toEqual(jobs.map(() => 1));
});
