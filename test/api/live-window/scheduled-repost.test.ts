import { liveWindowModule } from '@hirebell/server/modules/live-window/index';
import { runScheduledRepostTask } from '@hirebell/server/modules/live-window/scheduled-repost-task';
import { findScheduledRepost } from '@hirebell/server/modules/live-window/scheduled-reposts';
import { Cron } from 'croner';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { TEST_CARD_NUMBERS } from '../../fake-payment-gateway';
import { createTestApplicant } from '../../support/applicant-factories';
import {
  advanceClockAndWait,
  createCard,
  listMails,
  listReceipts,
  PREMIUM_BOARD,
  startBillingEnvironment,
  transferCompany,
} from '../../support/billing-environment';
import { createTestCompany, publishDraft, publishTestJob, VALID_CARD } from '../../support/factories';
import { waitForIdleTasks } from '../../support/wait';

const EXPECTED_TOTAL = 4900 + PREMIUM_BOARD.price;

let environment;
let owner;
let job;
let url;

beforeAll(async () => {
  environment = await startBillingEnvironment();
});
beforeEach(async () => {
  environment.resetBoardCatalog();
  owner = await createTestCompany(environment);
  job = await publishTestJob(owner, { premiumBoardIds: [PREMIUM_BOARD.id] });
  url = `/jobs/${job.id}/scheduled-repost`;
  await owner.api.put(url, { expectedTotal: EXPECTED_TOTAL });
  await waitForIdleTasks(environment);
});
afterAll(() => environment.stop());

const listJobs = async (tab) => (await owner.api.get(`/jobs?tab=${tab}`)).items;
const listMailTexts = (pattern, user = owner) => listMails(environment, user.email, pattern).map(({ text }) => text);

/** Leaves out the charge for the first round. */
function listRepostCharges() {
  return environment.paymentGateway
    .listCharges(owner.company.id)
    .map(({ amount }) => amount)
    .filter((amount) => amount !== PREMIUM_BOARD.price);
}

test('the expiry job runs at least every 30 seconds', () => {
  const { cronPattern } = liveWindowModule.scheduledJobs.find(({ name }) => name === 'expire_due_jobs');
  const runTimes = new Cron(cronPattern).nextRuns(5);
  expect(Math.max(...runTimes.slice(1).map((time, index) => time - runTimes[index]))).toBeLessThanOrEqual(30_000);
});

test('concurrent runs repost once, with the latest text, and the new round does not inherit the schedule', async () => {
  await owner.api.put(url, { expectedTotal: EXPECTED_TOTAL });
  await owner.api.patch(`/jobs/${job.id}`, { title: 'Weekend Barista' });
  await waitForIdleTasks(environment);
  const runTask = () =>
    runScheduledRepostTask.run(environment.server.context, { companyId: job.companyId, jobId: job.id });
  await Promise.all([environment.advanceClock(720), environment.advanceClock(0)]);
  await Promise.all([runTask(), runTask()]);
  await advanceClockAndWait(environment, 1);

  const repost = await owner.api.get(`/jobs/${(await listJobs('active'))[0].id}`);
  expect(repost).toMatchObject({ title: 'Weekend Barista', status: 'live', repostOfJobId: job.id });
  expect((await fetch(job.shortUrl)).url).toContain(repost.publicUrl);
  expect(listMailTexts(/has expired/)).toEqual([]);

  await advanceClockAndWait(environment, 720);
  expect(await listJobs('active')).toEqual([]);
  expect(listRepostCharges()).toEqual([EXPECTED_TOTAL]);
  expect((await listReceipts(owner)).map(({ jobId }) => jobId)).toEqual([repost.id, job.id]);
});

test('one reminder states the schedule, and a push and the receipt replace the expiry notice', async () => {
  await advanceClockAndWait(environment, 600);
  expect((await owner.api.get('/action-items')).items).toEqual([]);
  await advanceClockAndWait(environment, 96);
  expect(listMailTexts(/left for/)).toEqual([expect.stringContaining('We’ll repost it then for $64.00')]);

  await advanceClockAndWait(environment, 24);
  expect(listMailTexts(/another 30 days|has expired/)).toEqual([]);
  expect(listMailTexts(/receipt/)).toHaveLength(2);
  expect(environment.pushService.sentPushes.findLast(({ userId }) => userId === owner.user.id).payload.body).toContain(
    'as you asked, for $64.00',
  );
  for (const [method, body] of [['DELETE'], ['PUT', { expectedTotal: EXPECTED_TOTAL }]])
    expect((await owner.api.sendRequest(method, url, body)).body.error.code).toBe('job_not_live');
});

test('PUT refuses today’s trial price, and a cancelled repost charges nothing', async () => {
  const { body } = await owner.api.sendRequest('PUT', url, { expectedTotal: PREMIUM_BOARD.price });
  expect(body.error.code).toBe('price_changed');
  await owner.api.delete(url);
  expect(await owner.api.delete(url)).toMatchObject({ scheduledRepost: null, quote: { total: EXPECTED_TOTAL } });

  await advanceClockAndWait(environment, 600);
  expect(listMailTexts(/5 days left/)).toEqual([expect.stringContaining(`/jobs/${job.id}?sheet=repost`)]);
  await advanceClockAndWait(environment, 120);
  expect([listRepostCharges(), await listJobs('drafts'), listMailTexts(/has expired/).length]).toEqual([[], [], 1]);
});

test.each([
  {
    skipReason: 'price_changed',
    expectedText: 'the price changed',
    expectedDraftCount: 1,
    applyChange: () => (environment.boardCatalog.get(PREMIUM_BOARD.id).price += 100),
  },
  {
    skipReason: 'openings_filled',
    expectedText: 'you’ve filled every opening',
    applyChange: async () =>
      owner.api.patch(`/applicants/${(await createTestApplicant(environment, job)).id}`, { stage: 'hired' }),
  },
  {
    skipReason: 'job_closed',
    expectedText: 'the job was closed',
    applyChange: () => owner.api.post(`/jobs/${job.id}/close`),
  },
  {
    skipReason: 'owner_changed',
    expectedText: 'a new owner',
    applyChange: async () => (await transferCompany(environment, owner)).api.put('/billing/card', VALID_CARD),
  },
])(
  '$skipReason charges nothing and tells her why',
  async ({ skipReason, expectedText, expectedDraftCount = 0, applyChange }) => {
    await applyChange();
    await advanceClockAndWait(environment, 720);

    expect(listRepostCharges()).toEqual([]);
    expect(await owner.api.get(url)).toMatchObject({ scheduledRepost: null, skipReason });
    expect(listMailTexts(/has expired|won’t be reposted/)).toEqual([expect.stringContaining(expectedText)]);
    expect(await listJobs('drafts')).toHaveLength(expectedDraftCount);
  },
);

test('closing the job sends its owner no push about the repost', async () => {
  await owner.api.post(`/jobs/${job.id}/close`);
  await waitForIdleTasks(environment);
  expect(environment.pushService.sentPushes.filter(({ userId }) => userId === owner.user.id)).toEqual([]);
});

test('replacing the job cancels its scheduled repost', async () => {
  await publishDraft(owner, (await owner.api.post(`/jobs/${job.id}/replace`)).id);
  await advanceClockAndWait(environment, 720);
  expect([listRepostCharges(), (await owner.api.get(url)).skipReason]).toEqual([[], 'job_closed']);
});

test('a retry charges nothing for a job that was replaced after the first attempt recorded its draft', async () => {
  const { context } = environment.server;
  const replacement = await owner.api.post(`/jobs/${job.id}/replace`);
  const row = await findScheduledRepost(context, job.id);
  await owner.api.delete(url);
  await advanceClockAndWait(environment, 720);
  const draft = await owner.api.post(`/jobs/${job.id}/repost`);
  const interruptedRow = { ...row, draftId: draft.id, draftVersion: draft.version };
  await context.database.insertInto('scheduled_reposts').values(interruptedRow).execute();
  await publishDraft(owner, replacement.id);

  await runScheduledRepostTask.run(context, { companyId: owner.company.id, jobId: job.id });
  expect(listRepostCharges()).toEqual([EXPECTED_TOTAL]);
  expect(await listJobs('active')).toMatchObject([{ id: replacement.id }]);
  expect(await owner.api.get(url)).toMatchObject({ skipReason: 'already_reposted' });
});

test.each(['declined', 'chargeChallenge'])('the %s card leaves a draft, with one notice', async (cardName) => {
  await owner.api.put('/billing/card', createCard(TEST_CARD_NUMBERS[cardName]));
  await advanceClockAndWait(environment, 720);
  await advanceClockAndWait(environment, 1);

  expect(listRepostCharges()).toEqual([]);
  const [draft] = await listJobs('drafts');
  expect((await owner.api.get('/action-items')).items).toMatchObject([{ type: 'payment_failed', jobId: draft.id }]);
  expect(listMailTexts(/didn’t go through|has expired/)).toEqual([expect.stringContaining('saved as a draft')]);
});

test('a charge that times out is reconciled to one live round', async () => {
  await owner.api.put('/billing/card', createCard(TEST_CARD_NUMBERS.timeout));
  await advanceClockAndWait(environment, 720);
  await advanceClockAndWait(environment, 1);
  expect(await listJobs('active')).toMatchObject([{ status: 'live' }]);
  expect(listRepostCharges()).toEqual([EXPECTED_TOTAL]);
});
