import { afterAll, expect, test } from 'vitest';

import { postToGateway } from '../../../dev/applicants/board-applicants';
import { fetchFeedJobs } from '../../../dev/boards/feed-crawler';
import {
  FEED_BOARD_ID,
  getDistribution,
  listShownTitles,
  PREMIUM_BOARD_IDS,
  resetResponseModes,
  STANDARD_BOARD_IDS,
  waitForBoardStatus,
} from '../../support/board-support';
import {
  createTestCompany,
  createTestDraft,
  createTestEmail,
  publishDraft,
  publishTestJob,
} from '../../support/factories';
import { startTestEnvironment } from '../../support/test-environment';
import { waitForIdleTasks } from '../../support/wait';

const [activeBoardId, apiBoardId, unreachableBoardId] = STANDARD_BOARD_IDS;
const [premiumBoardId] = PREMIUM_BOARD_IDS;
const retiredBoardIds = [apiBoardId, unreachableBoardId, premiumBoardId, FEED_BOARD_ID];

const boardCatalog = new Map();
const environment = await startTestEnvironment({ dependencies: { boardCatalog } });
afterAll(() => environment.stop());
for (const id of [activeBoardId, ...retiredBoardIds]) boardCatalog.set(id, { ...environment.boards.catalog.get(id) });

async function listFeedJobIds() {
  const feedJobs = await fetchFeedJobs(environment.backendUrl, boardCatalog.get(FEED_BOARD_ID));
  return feedJobs.map(({ referencenumber }) => referencenumber);
}

const owner = await createTestCompany(environment);
environment.boards.setResponseMode(unreachableBoardId, 'unreachable');
const job = await publishTestJob(owner, { premiumBoardIds: [premiumBoardId] });
const draft = await createTestDraft(owner, { title: 'Weekend Baker', premiumBoardIds: [premiumBoardId] });
await listFeedJobIds();
await waitForBoardStatus(owner, job.id, FEED_BOARD_ID, 'live');
await waitForIdleTasks(environment);
for (const id of retiredBoardIds) boardCatalog.get(id).retired = true;
resetResponseModes(environment);

test('a retired board is not offered, charged for or sent a new ad', async () => {
  expect((await owner.api.get('/boards')).items).toMatchObject([{ id: activeBoardId }]);
  expect(await owner.api.get(`/jobs/${draft.id}/quote`)).toMatchObject({
    total: 0,
    standardBoardCount: 1,
    unavailableBoardCount: 1,
  });
  await publishDraft(owner, draft.id);
  const { items } = await owner.api.post('/boards/distribute', { jobId: draft.id });
  expect(items).toMatchObject([{ boardId: activeBoardId }]);
  expect(await listFeedJobIds()).toEqual([job.id]);
});

test('a retired board gets an edit only if it already shows the ad', async () => {
  await owner.api.patch(`/jobs/${job.id}`, { title: 'Evening Barista' });
  await waitForIdleTasks(environment);
  expect(listShownTitles(environment, [apiBoardId, unreachableBoardId], job.id)).toEqual(['Evening Barista', null]);
  expect(await getDistribution(owner, job.id, unreachableBoardId)).toMatchObject({
    status: 'failed',
    failureType: null,
    boardRetired: true,
  });
});

test('a retired board still sends applicants, and gets its removals', async () => {
  const application = { jobId: job.id, name: 'Sam Rivera', email: createTestEmail() };
  expect((await postToGateway(environment, boardCatalog.get(apiBoardId), application)).status).toBe(201);

  await owner.api.post(`/jobs/${job.id}/close`);
  await waitForIdleTasks(environment);
  expect(listShownTitles(environment, [apiBoardId, premiumBoardId], job.id)).toEqual([null, null]);
  expect(await listFeedJobIds()).toEqual([]);
});
