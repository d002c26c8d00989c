import { createDistributions } from '@hirebell/server/modules/boards/distributions';
import { QUEUE_CONCURRENCY } from '@hirebell/server/platform/tasks/queues';
import { afterAll, afterEach, beforeEach, describe, expect, test } from 'vitest';

import {
  disableBoardTimeout,
  listShownTitles,
  resetResponseModes,
  restrictCatalog,
  runWithHangingBoards,
  STANDARD_BOARD_IDS,
  waitForBoardStatus,
} from '../../support/board-support';
import { createTestCompany, publishTestJob } from '../../support/factories';
import { backUpJob, insertJobCopies } from '../../support/job-copies';
import { startTestEnvironment } from '../../support/test-environment';
import { waitForIdleTasks, waitUntil } from '../../support/wait';

const BACKLOG_JOB_COUNT = 20;

const environment = await startTestEnvironment();
const getDatabase = () => environment.server.context.database;
let owner;

beforeEach(async () => {
  owner = await createTestCompany(environment);
});
afterEach(async () => {
  await getDatabase().deleteFrom('tasks').execute();
  resetResponseModes(environment);
  environment.clock.resumeTime();
});
afterAll(() => environment.stop());

/** Publishes BACKLOG_JOB_COUNT copies of a job, and returns their ids. */
async function publishJobCopies(jobId) {
  const copies = await insertJobCopies(getDatabase(), jobId, BACKLOG_JOB_COUNT);
  for (const { id } of copies) await createDistributions(environment.server.context, id, []);
  return copies.map(({ id }) => id);
}

describe('after a restore that loses two edits', () => {
  let job;

  beforeEach(async () => {
    await restrictCatalog(environment, STANDARD_BOARD_IDS);
    environment.clock.freezeTime();
    job = await publishTestJob(owner);
    await waitForIdleTasks(environment);
    const restoreJob = await backUpJob(getDatabase(), job.id);
    for (const title of ['Second Title', 'Third Title']) await owner.api.patch(`/jobs/${job.id}`, { title });
    await waitForIdleTasks(environment);
    await restoreJob();
  });

  test('a close removes the ad from the boards', async () => {
    await owner.api.post(`/jobs/${job.id}/close`);
    await waitForIdleTasks(environment);
    expect(listShownTitles(environment, STANDARD_BOARD_IDS, job.id)).toEqual([null, null, null]);
  });

  test('an edit replaces the lost text on the boards', async () => {
    environment.clock.advanceTime(10_000);
    await owner.api.patch(`/jobs/${job.id}`, { title: 'Fourth Title' });
    await waitForIdleTasks(environment);
    expect(listShownTitles(environment, STANDARD_BOARD_IDS, job.id)).toEqual(Array(3).fill('Fourth Title'));
  });
});

test('30 hanging boards with a backlog do not delay a new ad on another board', async () => {
  const [boardId, ...hangingBoardIds] = [...environment.boards.catalog.keys()].slice(20, 51);
  await disableBoardTimeout(environment, [boardId, ...hangingBoardIds]);
  await runWithHangingBoards(environment, hangingBoardIds, async () =>
    publishJobCopies((await publishTestJob(owner)).id),
  );

  const job = await publishTestJob(owner, { title: 'Weekend Baker' });
  await waitForBoardStatus(owner, job.id, boardId, 'live');
  expect(Math.max(...hangingBoardIds.map(environment.boards.getRequestCount))).toBe(QUEUE_CONCURRENCY.boards);
});

describe('the order of one board’s requests', () => {
  /** While it is an array, each request waits in it for its response. */
  let heldRequests;

  async function sendBoardMessage(_board, { action, jobId }) {
    if (heldRequests) await new Promise((sendResponse) => heldRequests.push({ action, jobId, sendResponse }));
    return { outcome: 'accepted', externalRef: null };
  }

  const waitForFullBoard = () => waitUntil(() => heldRequests.length === QUEUE_CONCURRENCY.boards);

  async function getNextRequest() {
    heldRequests.shift().sendResponse();
    await waitForFullBoard();
    return heldRequests.at(-1);
  }

  async function expireJobs(jobIds) {
    const expiresAt = environment.clock.now();
    await getDatabase().updateTable('jobs').set({ expiresAt }).where('id', 'in', jobIds).execute();
    await environment.advanceClock(0);
  }

  beforeEach(() => restrictCatalog(environment, [STANDARD_BOARD_IDS[0]], { boardClient: { sendBoardMessage } }));
  afterEach(() => {
    for (const { sendResponse } of heldRequests ?? []) sendResponse();
    heldRequests = undefined;
  });

  test('a new ad precedes a backlog of publications', async () => {
    heldRequests = [];
    await publishJobCopies((await publishTestJob(owner)).id);
    await waitForFullBoard();

    const job = await publishTestJob(owner, { title: 'Weekend Baker' });
    expect(await getNextRequest()).toMatchObject({ action: 'publish', jobId: job.id });
  });

  test('a close precedes the removals of jobs that expired before and after it', async () => {
    const job = await publishTestJob(owner);
    const expiringJobIds = await publishJobCopies(job.id);
    await waitForIdleTasks(environment);
    heldRequests = [];
    await expireJobs(expiringJobIds.slice(0, 10));
    await waitForFullBoard();

    await owner.api.post(`/jobs/${job.id}/close`);
    await expireJobs(expiringJobIds.slice(10));
    expect(await getNextRequest()).toMatchObject({ action: 'remove', jobId: job.id });
    expect(expiringJobIds).toContain((await getNextRequest()).jobId);
  });
});
