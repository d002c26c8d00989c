import { jobsMigrations } from '@hirebell/server/modules/jobs/migrations';
import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { createTestApplicant } from '../../support/applicant-factories';
import { PREMIUM_BOARD_IDS, restrictCatalog } from '../../support/board-support';
import {
  createTestCompany,
  createTestDraft,
  publishDraft,
  publishTestJob,
  VALID_JOB_FIELDS,
} from '../../support/factories';
import { createTestMember } from '../../support/team-factories';
import { startTestEnvironment } from '../../support/test-environment';
import { waitForIdleTasks } from '../../support/wait';

let environment;
let owner;

beforeAll(async () => {
  environment = await startTestEnvironment();
  environment.clock.freezeTime();
});
beforeEach(async () => {
  await restrictCatalog(environment, PREMIUM_BOARD_IDS);
  owner = await createTestCompany(environment);
});
afterAll(() => environment.stop());

async function createClosedJob(fields) {
  return owner.api.post(`/jobs/${(await publishTestJob(owner, fields)).id}/close`);
}

function repostJob(job, member = owner) {
  return member.api.post(`/jobs/${job.id}/repost`);
}

test('a repost three months after expiry has a new id and fresh dates, and leaves the old job unchanged', async () => {
  const fields = {
    remote: true,
    employmentType: 'part_time',
    payMin: 1715,
    payMax: 2100,
    premiumBoardIds: PREMIUM_BOARD_IDS,
    screeningQuestions: [
      { id: crypto.randomUUID(), type: 'yes_no', prompt: 'Weekends?', options: [], required: false },
    ],
  };
  const pastedText = 'Duties:\r\n•\tOpen at 6\r\n•\tPull shots\r\n\r\nJoin us 😂';
  const job = await publishTestJob(owner, { ...fields, description: `${VALID_JOB_FIELDS.description}\n${pastedText}` });
  await createTestApplicant(environment, job);
  await waitForIdleTasks(environment);
  let expiredJob;
  for (let monthIndex = 0; monthIndex < 4; monthIndex += 1) {
    await environment.advanceClock(720);
    expiredJob = await owner.api.get(`/jobs/${job.id}`);
  }

  const draft = await repostJob(job);
  expect(draft.id).not.toBe(job.id);
  expect(draft).toMatchObject({ ...fields, title: job.title, status: 'draft', repostOfJobId: job.id, postedAt: null });
  expect(draft.description).toContain(pastedText.replaceAll('\r', ''));

  const repost = await publishDraft(owner, draft.id);
  expect(repost).toMatchObject({ postedAt: environment.clock.now().toISOString(), daysLeft: 30, applicantCount: 0 });
  expect(await owner.api.get(`/jobs/${job.id}`)).toEqual({
    ...expiredJob,
    outcome: { ...expiredJob.outcome, activeRepostId: repost.id },
    applicantCount: 1,
    repostedAsJobId: draft.id,
  });
  expect((await owner.api.get('/billing/receipts')).items.map(({ total }) => total)).toEqual([8900, 4000]);
});

test('a repost keeps only the premium boards that are still available, at their current price', async () => {
  const job = await createClosedJob({ premiumBoardIds: PREMIUM_BOARD_IDS });
  await waitForIdleTasks(environment);
  const repricedBoard = { ...environment.boards.catalog.get('shiftlark'), price: 3000 };
  await environment.restartBackend({ dependencies: { boardCatalog: new Map([['shiftlark', repricedBoard]]) } });

  const draft = await repostJob(job);
  expect(draft.premiumBoardIds).toEqual(['shiftlark']);
  expect((await owner.api.get(`/jobs/${draft.id}/quote`)).premiumAmount).toBe(3000);
});

test('repeating a repost, by anyone on the team, returns the same draft until it is deleted', async () => {
  const job = await createClosedJob();
  const member = await createTestMember(environment, owner);
  const drafts = await Promise.all([repostJob(job), repostJob(job, member), repostJob(job)]);
  expect(new Set(drafts.map(({ id }) => id)).size).toBe(1);

  await owner.api.patch(`/jobs/${drafts[0].id}`, { title: 'Edited Draft' });
  expect((await repostJob(job)).title).toBe('Edited Draft');
  await owner.api.delete(`/jobs/${drafts[0].id}`);
  expect((await repostJob(job)).title).toBe(job.title);
});

test('reposting the first of several rounds extends the chain, and its flyer link leads to the live round', async () => {
  const firstRound = await createClosedJob();
  const secondRound = await publishDraft(owner, (await repostJob(firstRound)).id);
  expect(await repostJob(firstRound)).toMatchObject({ id: secondRound.id, status: 'live' });

  await owner.api.post(`/jobs/${secondRound.id}/close`);
  const thirdRound = await publishDraft(owner, (await repostJob(firstRound)).id);
  expect(thirdRound.repostOfJobId).toBe(secondRound.id);
  expect((await fetch(`${firstRound.shortUrl}?source=flyer`)).url).toBe(`${thirdRound.publicUrl}?source=flyer`);
});

test('only an ended job of the own company can be reposted', async () => {
  const getRepostStatus = async (member, job) =>
    (await member.api.sendRequest('POST', `/jobs/${job.id}/repost`)).status;
  expect(await getRepostStatus(owner, await createTestDraft(owner))).toBe(409);
  expect(await getRepostStatus(owner, await publishTestJob(owner))).toBe(409);
  expect(await getRepostStatus(await createTestCompany(environment), await createClosedJob())).toBe(404);
});

test('a repost draft follows edits of the ended job until someone edits the draft', async () => {
  const job = await createClosedJob();
  const draft = await repostJob(job);
  await owner.api.patch(`/jobs/${job.id}`, { title: 'Weekend Barista' });
  expect(await owner.api.get(`/jobs/${draft.id}`)).toMatchObject({ title: 'Weekend Barista', version: 2 });
  expect(await repostJob(job)).toMatchObject({ id: draft.id, title: 'Weekend Barista', version: 2 });

  await owner.api.put(`/jobs/${draft.id}`, { payMin: 2000 });
  await owner.api.patch(`/jobs/${job.id}`, { title: 'Evening Barista' });
  expect(await publishDraft(owner, (await repostJob(job)).id)).toMatchObject({
    title: 'Weekend Barista',
    payMin: 2000,
  });
});

test('an unedited repost draft takes the pay and boards of the round that was reposted last', async () => {
  const firstRound = await createClosedJob({ payMin: 1700, premiumBoardIds: ['shiftlark'] });
  const secondFields = { payMin: 1900, premiumBoardIds: [] };
  const secondRound = await owner.api.put(`/jobs/${(await repostJob(firstRound)).id}`, secondFields);
  await publishDraft(owner, secondRound.id);
  await owner.api.post(`/jobs/${secondRound.id}/close`);

  const draft = await repostJob(firstRound);
  expect(draft).toMatchObject({ payMin: 1700, premiumBoardIds: ['shiftlark'] });
  expect(await repostJob(secondRound)).toMatchObject({ id: draft.id, ...secondFields });
});

test('an unedited repost draft that release 1.1.0 stored follows its job after the migration', async () => {
  const { database } = environment.server.context;
  const job = await createClosedJob();
  const { id } = await repostJob(job);
  await database.updateTable('jobs').set({ sourceJobId: null, copiedVersion: null }).where('id', '=', id).execute();
  await owner.api.patch(`/jobs/${job.id}`, { title: 'Weekend Barista' });

  await sql.raw(jobsMigrations['2211_fill_job_copy_source']).execute(database);
  expect(await repostJob(job)).toMatchObject({ id, title: 'Weekend Barista' });
});
