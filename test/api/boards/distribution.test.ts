import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';

import { REJECTION_REASON } from '../../../dev/boards/fake-boards';
import {
  disableBoardTimeout,
  findAd,
  getDistribution,
  listShownTitles,
  PREMIUM_BOARD_IDS,
  resetResponseModes,
  restrictCatalog,
  runWithHangingBoards,
  STANDARD_BOARD_IDS,
  waitForBoardStatus,
} from '../../support/board-support';
import { createTestCompany, createTestDraft, publishTestJob } from '../../support/factories';
import { createTestMember } from '../../support/team-factories';
import { startTestEnvironment } from '../../support/test-environment';
import { waitForIdleTasks, waitUntil } from '../../support/wait';

const [boardId, otherBoardId] = STANDARD_BOARD_IDS;
const [premiumBoardId, unpaidBoardId] = PREMIUM_BOARD_IDS;
const SMALL_CATALOG_IDS = [...STANDARD_BOARD_IDS, ...PREMIUM_BOARD_IDS];

let environment;
let owner;

beforeAll(async () => {
  environment = await startTestEnvironment();
});
beforeEach(async () => {
  owner = await createTestCompany(environment);
});
afterEach(async () => {
  environment.clock.resumeTime();
  resetResponseModes(environment);
  await waitForIdleTasks(environment);
});
afterAll(() => environment.stop());

async function publishDeliveredJob(fields) {
  const job = await publishTestJob(owner, fields);
  await waitForIdleTasks(environment);
  return job;
}

describe('with the whole catalog', () => {
  test('GET /boards lists every board without its secrets', async () => {
    const { items } = await owner.api.get('/boards');
    expect(items).toHaveLength(132);
    expect(items.filter((board) => board.premium)).toHaveLength(6);
    expect(items.find((board) => board.id === premiumBoardId)).toEqual({
      id: premiumBoardId,
      name: 'Apron & Ladle',
      premium: true,
      price: 1500,
      currency: 'USD',
      audience: 'Baristas, cooks and servers',
      categories: ['Food'],
    });
  });

  test('a job goes live on every standard board and its paid premium board while one board hangs', async () => {
    await disableBoardTimeout(environment);
    const job = await runWithHangingBoards(environment, [boardId], () =>
      publishTestJob(owner, { premiumBoardIds: [premiumBoardId] }),
    );
    expect(job.distributions).toHaveLength(127);

    await waitUntil(async () => {
      const { distributions } = await owner.api.get(`/jobs/${job.id}`);
      return distributions.every((item) => item.status === (item.boardId === boardId ? 'pending' : 'live'));
    });
    expect(findAd(environment, premiumBoardId, job.id)).toEqual({
      jobId: job.id,
      title: job.title,
      description: job.description,
    });
    expect(findAd(environment, unpaidBoardId, job.id)).toBeUndefined();
    expect((await getDistribution(owner, job.id, otherBoardId)).externalRef).toContain(otherBoardId);
  });
});

describe('with a small catalog', () => {
  beforeEach(() => restrictCatalog(environment, SMALL_CATALOG_IDS));

  test('a board receives the whole ad, with a link that credits it', async () => {
    const sendBoardMessage = vi.fn(async () => ({ outcome: 'accepted', externalRef: null }));
    await restrictCatalog(environment, [boardId], { boardClient: { sendBoardMessage } });
    const question = { id: crypto.randomUUID(), type: 'yes_no', prompt: 'Weekends?', options: [], required: true };
    const fields = { title: 'Barista & Cashier', remote: true, payMin: 1715, screeningQuestions: [question] };
    const job = await publishDeliveredJob(fields);

    expect(sendBoardMessage.mock.lastCall[1]).toMatchObject({
      action: 'publish',
      jobId: job.id,
      revision: expect.any(Number),
      ad: {
        ...fields,
        company: { name: 'Larkspur Coffee' },
        url: `${job.publicUrl}?source=${boardId}`,
        expiresAt: job.expiresAt,
      },
    });
  });

  test('an unreachable board fails with its error, and is retried with a growing delay', async () => {
    environment.clock.freezeTime();
    environment.boards.setResponseMode(boardId, 'unreachable');
    const job = await publishDeliveredJob();
    expect((await owner.api.get(`/jobs/${job.id}`)).status).toBe('live');
    expect(await getDistribution(owner, job.id, boardId)).toMatchObject({
      status: 'failed',
      failureType: 'unreachable',
      error: 'We couldn’t reach the board.',
      hasBeenLive: false,
    });

    const initialCount = environment.boards.getRequestCount(boardId);
    const retryCounts = [];
    for (let stepIndex = 0; stepIndex < 4; stepIndex += 1) {
      await environment.advanceClock(5 / 3600);
      await waitForIdleTasks(environment);
      retryCounts.push(environment.boards.getRequestCount(boardId) - initialCount);
    }
    expect(retryCounts).toEqual([1, 1, 2, 2]);

    resetResponseModes(environment);
    await environment.advanceClock(1);
    expect(await waitForBoardStatus(owner, job.id, boardId, 'live')).toMatchObject({ error: null, failureType: null });
  });

  test.each([
    ['Retry', (member, jobId) => member.api.post('/boards/distribute', { jobId, boardIds: [boardId] })],
    ['an edit', (member, jobId) => member.api.patch(`/jobs/${jobId}`, { title: 'Weekend Barista' })],
  ])('a rejected ad waits for %s', async (_name, resendAd) => {
    environment.boards.setResponseMode(boardId, 'rejecting');
    const job = await publishDeliveredJob();
    resetResponseModes(environment);
    await environment.advanceClock(24);
    await waitForIdleTasks(environment);
    expect(await getDistribution(owner, job.id, boardId)).toMatchObject({
      status: 'failed',
      failureType: 'rejected',
      error: REJECTION_REASON,
    });

    await resendAd(await createTestMember(environment, owner), job.id);
    expect((await waitForBoardStatus(owner, job.id, boardId, 'live')).error).toBeNull();
  });

  test('a board that rejects an edit keeps the old text, and still gets the removal', async () => {
    const job = await publishDeliveredJob();
    environment.boards.setResponseMode(boardId, 'rejecting');
    await owner.api.patch(`/jobs/${job.id}`, { title: 'Weekend Barista' });
    await waitForIdleTasks(environment);
    expect(await getDistribution(owner, job.id, boardId)).toMatchObject({ status: 'failed', hasBeenLive: true });
    expect(listShownTitles(environment, [boardId, otherBoardId], job.id)).toEqual([job.title, 'Weekend Barista']);

    await owner.api.post(`/jobs/${job.id}/close`);
    await waitForIdleTasks(environment);
    expect(findAd(environment, boardId, job.id)).toBeUndefined();
  });

  test('close reports every board as removed at once, and retries the removal until it is confirmed', async () => {
    const job = await publishDeliveredJob();
    environment.boards.setResponseMode(boardId, 'unreachable');
    const closedJob = await owner.api.post(`/jobs/${job.id}/close`);
    expect(closedJob.distributions.map(({ status }) => status)).toEqual(['removed', 'removed', 'removed']);
    await waitForIdleTasks(environment);
    expect(listShownTitles(environment, STANDARD_BOARD_IDS, job.id)).toEqual([job.title, null, null]);
    expect(await getDistribution(owner, job.id, boardId)).toMatchObject({ status: 'removed', error: null });

    await environment.server.context.database.deleteFrom('jobs').where('id', '=', job.id).execute();
    resetResponseModes(environment);
    await environment.advanceClock(1);
    await waitForIdleTasks(environment);
    expect(findAd(environment, boardId, job.id)).toBeUndefined();
  });

  test('a board that fails its removal has removalFailed until it accepts one', async () => {
    const job = await publishDeliveredJob();
    environment.boards.setResponseMode(boardId, 'unreachable');
    await owner.api.post(`/jobs/${job.id}/close`);
    await waitForIdleTasks(environment);
    expect(await getDistribution(owner, job.id, boardId)).toMatchObject({ failureType: null, removalFailed: true });
    expect(await getDistribution(owner, job.id, otherBoardId)).not.toHaveProperty('removalFailed');

    resetResponseModes(environment);
    await environment.advanceClock(1);
    await waitForIdleTasks(environment);
    expect(await getDistribution(owner, job.id, boardId)).not.toHaveProperty('removalFailed');
  });

  test('POST /boards/distribute calls only the boards that lack the job, a new standard board included', async () => {
    const job = await publishDeliveredJob();
    await restrictCatalog(environment, [...SMALL_CATALOG_IDS, 'junewell-jobs']);
    const initialCount = environment.boards.getRequestCount(boardId);

    const { items } = await owner.api.post('/boards/distribute', { jobId: job.id });
    await waitForIdleTasks(environment);
    expect(items.map((item) => item.boardId)).toEqual([...STANDARD_BOARD_IDS, 'junewell-jobs']);
    expect(listShownTitles(environment, ['junewell-jobs', unpaidBoardId], job.id)).toEqual([job.title, null]);
    expect(environment.boards.getRequestCount(boardId)).toBe(initialCount);
  });

  test('PATCH /boards/distribute pushes the current text to the given boards', async () => {
    const job = await publishDeliveredJob();
    const { items } = await runWithHangingBoards(environment, [boardId], () =>
      owner.api.patch('/boards/distribute', { jobId: job.id, boardIds: [boardId] }),
    );
    expect(items.map(({ status }) => status)).toEqual(['pending', 'live', 'live']);
  });

  test.each(['POST', 'PATCH'])(
    '%s /boards/distribute refuses unpaid boards and jobs that are not live',
    async (method) => {
      environment.boards.setResponseMode(premiumBoardId, 'rejecting');
      const job = await publishDeliveredJob({ premiumBoardIds: [premiumBoardId] });
      await environment.advanceClock(73);
      await waitForBoardStatus(owner, job.id, premiumBoardId, 'removed');
      async function getRefusal(member, requestBody) {
        const { status, body } = await member.api.sendRequest(method, '/boards/distribute', requestBody);
        return [status, body.error?.code];
      }

      expect(await getRefusal(owner, { jobId: job.id, boardIds: [unpaidBoardId] })).toEqual([409, 'board_not_paid']);
      expect(await getRefusal(owner, { jobId: job.id, boardIds: [premiumBoardId] })).toEqual([409, 'board_not_paid']);
      expect(await getRefusal(owner, { jobId: job.id, boardIds: ['unknown'] })).toEqual([400, 'validation_failed']);
      expect(await getRefusal(owner, { jobId: (await createTestDraft(owner)).id })).toEqual([409, 'job_not_live']);
      expect(await getRefusal(await createTestCompany(environment), { jobId: job.id })).toEqual([404, 'not_found']);

      expect(await getRefusal(owner, { jobId: job.id })).toEqual([200, undefined]);
      expect((await getDistribution(owner, job.id, premiumBoardId)).status).toBe('removed');
      await owner.api.post(`/jobs/${job.id}/close`);
      expect(await getRefusal(owner, { jobId: job.id })).toEqual([409, 'job_not_live']);
    },
  );
});
