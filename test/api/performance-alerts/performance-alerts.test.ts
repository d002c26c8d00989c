import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { createTestApplicant } from '../../support/applicant-factories';
import { advanceClockAndWait, listMails, startBillingEnvironment } from '../../support/billing-environment';
import { createTestCompany, publishTestJob } from '../../support/factories';
import { waitForIdleTasks } from '../../support/wait';

let environment;
let owner;

beforeAll(async () => {
  environment = await startBillingEnvironment();
});
beforeEach(async () => {
  owner = await createTestCompany(environment);
});
afterAll(() => environment.stop());

const advanceDays = (dayCount) => advanceClockAndWait(environment, dayCount * 24);
const listAlertMails = () => listMails(environment, owner.email, /^Check-up/);
const getAlert = async (job) => (await owner.api.get(`/jobs/${job.id}/performance-alert`)).alert;
const listItemTypes = async () => (await owner.api.get('/action-items')).items.map(({ type }) => type);

test('a job without applicants gets one push and one email on days 3, 7 and 14, each with a new step', async () => {
  const job = await publishTestJob(owner, { title: 'Plumber' });
  const mailCounts = [];
  for (const dayCount of [2.5, 0.5, 1, 3, 1, 6, 1]) {
    await waitForIdleTasks(environment);
    await Promise.all([environment.advanceClock(dayCount * 24), environment.advanceClock(0)]);
    await waitForIdleTasks(environment);
    mailCounts.push(listAlertMails().length);
  }

  expect(mailCounts).toEqual([0, 1, 1, 2, 2, 3, 3]);
  expect(listAlertMails().map(({ text }) => text)).toEqual([
    expect.stringContaining('No applicants after 3 days\n\nYour ad doesn’t say what the job pays.'),
    expect.stringContaining('replace it with a copy'),
    expect.stringContaining('supply house'),
  ]);
  const pushes = environment.pushService.sentPushes.filter(({ payload }) => payload.jobId === job.id);
  expect(pushes.map(({ payload }) => payload.type)).toEqual(Array(3).fill('performance_alert'));
});

test('a healthy or closed job gets nothing, and downtime sends only the latest alert', async () => {
  const [job, closedJob] = [await publishTestJob(owner), await publishTestJob(owner)];
  await createTestApplicant(environment, job);
  await owner.api.post(`/jobs/${closedJob.id}/close`);
  await advanceDays(3);
  expect([await getAlert(job), await getAlert(closedJob), listAlertMails(), await listItemTypes()]).toEqual([
    null,
    null,
    [],
    [],
  ]);

  await advanceDays(12);
  expect(listAlertMails().map(({ subject }) => subject)).toEqual([
    'Check-up on your Morning Barista ad: only 1 applicant after 15 days',
  ]);
  for (let index = 0; index < 4; index += 1) await createTestApplicant(environment, job);
  expect([await getAlert(job), await listItemTypes()]).toEqual([null, []]);
});

test('a dismissal lasts until the next checkpoint, and a late one leaves that alert alone', async () => {
  const job = await publishTestJob(owner);
  await advanceDays(3);
  expect(await listItemTypes()).toEqual(['performance_alert']);
  await owner.api.delete(`/jobs/${job.id}/performance-alert?checkpointDay=3`);
  expect([await getAlert(job), await listItemTypes()]).toEqual([null, []]);

  await advanceDays(4);
  await owner.api.delete(`/jobs/${job.id}/performance-alert?checkpointDay=3`);
  expect(await getAlert(job)).toMatchObject({ checkpointDay: 7 });
});

test('the alert follows failed boards, page views, nearby pay and an edit', async () => {
  const competitors = await Promise.all(Array.from({ length: 5 }, () => createTestCompany(environment)));
  await Promise.all(competitors.map((other) => publishTestJob(other, { title: 'Electrician', payMin: 3000 })));
  environment.boards.setResponseMode('alderway-jobs', 'rejecting');
  const job = await publishTestJob(owner, { title: 'Electrician', payMin: 1800, payMax: 2000 });
  await advanceDays(3);
  expect(await getAlert(job)).toMatchObject({ recommendation: 'retry_boards', failedBoardCount: 1, liveBoardCount: 1 });

  environment.boards.setResponseMode('alderway-jobs', 'ok');
  await owner.api.post('/boards/distribute', { jobId: job.id });
  expect(await getAlert(job)).toMatchObject({
    recommendation: 'add_benefits',
    nearbyPay: { payMin: 3000, companyCount: 5 },
  });

  await owner.api.patch(`/jobs/${job.id}`, { description: `${job.description}\nWe provide a van.` });
  expect([(await getAlert(job)).recommendation, await listItemTypes()]).toEqual(['replace_job', []]);

  const pageViews = { jobId: job.id, sourceId: 'flyer', viewCount: 45 };
  await environment.server.context.database.insertInto('page_views').values(pageViews).execute();
  await advanceDays(4);
  expect(await getAlert(job)).toMatchObject({ recommendation: 'improve_text', pageViewCount: 45 });
});

test('possible spam counts as an applicant only once the team advances it', async () => {
  const job = await publishTestJob(owner);
  const { id } = await createTestApplicant(environment, job, { possibleSpam: true });
  await advanceDays(3);
  expect(await getAlert(job)).toMatchObject({ checkpointDay: 3, applicantCount: 0 });
  await owner.api.patch(`/applicants/${id}`, { stage: 'reviewing' });
  expect(await getAlert(job)).toBeNull();
});
