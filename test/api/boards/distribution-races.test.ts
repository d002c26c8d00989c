import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { TASK_LEASE_MS } from '@hirebell/server/platform/tasks/queues';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { ApiClient } from '../../../dev/api-client';
import { startBackend } from '../../../dev/backend';
import { LOOPBACK_HOST } from '../../../dev/ports';
import {
  getDistribution,
  listShownTitles,
  resetResponseModes,
  runWithHangingBoards,
  STANDARD_BOARD_IDS,
} from '../../support/board-support';
import { createTestCompany, publishTestJob } from '../../support/factories';
import { startAdditionalBackend, startTestEnvironment } from '../../support/test-environment';
import { waitForIdleTasks, waitUntil } from '../../support/wait';

let environment;
let owner;
let apiBoardIds;

beforeAll(async () => {
  environment = await startTestEnvironment();
  const boards = [...environment.boards.catalog.values()];
  apiBoardIds = boards.filter((board) => board.delivery === 'api' && !board.premium).map((board) => board.id);
});
beforeEach(async () => {
  owner = await createTestCompany(environment);
});
afterEach(() => resetResponseModes(environment));
afterAll(() => environment.stop());

/** Releases every board, then asserts that each one shows `expectedTitle`, or no ad when it is null. */
async function assertConvergence(jobId, expectedTitle) {
  resetResponseModes(environment);
  await waitForIdleTasks(environment);
  expect(listShownTitles(environment, apiBoardIds, jobId)).toEqual(Array(120).fill(expectedTitle));
  const { distributions } = await owner.api.get(`/jobs/${jobId}`);
  const statuses = distributions.filter(({ delivery }) => delivery === 'api').map(({ status }) => status);
  expect(statuses).toEqual(Array(120).fill(expectedTitle ? 'live' : 'removed'));
}

function publishWithRequestsInFlight() {
  return runWithHangingBoards(environment, STANDARD_BOARD_IDS, () => publishTestJob(owner));
}

test('an edit during delivery leaves every board with the newest text', async () => {
  const job = await publishWithRequestsInFlight();
  await owner.api.patch(`/jobs/${job.id}`, { title: 'Second Title' });
  await owner.api.patch(`/jobs/${job.id}`, { title: 'Third Title' });
  await assertConvergence(job.id, 'Third Title');
});

test('the acceptance of an outdated revision leaves the board pending', async () => {
  const [boardId] = STANDARD_BOARD_IDS;
  const job = await publishWithRequestsInFlight();
  await owner.api.patch(`/jobs/${job.id}`, { title: 'Second Title' });

  environment.boards.setResponseMode(boardId, 'ok');
  await delay(0);
  await runWithHangingBoards(environment, [boardId], () => {});
  expect(await getDistribution(owner, job.id, boardId)).toMatchObject({ status: 'pending', hasBeenLive: true });
  await assertConvergence(job.id, 'Second Title');
});

test('a close during delivery leaves no board with the ad', async () => {
  const job = await publishWithRequestsInFlight();
  await owner.api.post(`/jobs/${job.id}/close`);
  await assertConvergence(job.id, null);
});

test('expiry during the delivery of an edit leaves no board with the ad', async () => {
  const job = await publishTestJob(owner);
  await waitForIdleTasks(environment);
  environment.clock.freezeTime(new Date(Date.parse(job.expiresAt) - 1000));
  await runWithHangingBoards(environment, STANDARD_BOARD_IDS, () =>
    owner.api.patch(`/jobs/${job.id}`, { title: 'Last-second Title' }),
  );
  await environment.advanceClock(1 / 3600);
  environment.clock.resumeTime();
  await assertConvergence(job.id, null);
});

test('concurrent edits, retries and a close converge across two instances', async () => {
  const secondBackend = await startAdditionalBackend(environment);
  try {
    const clients = [owner.api, new ApiClient(secondBackend.url, owner.token)];
    const [editedJob, closedJob] = [await publishTestJob(owner), await publishTestJob(owner)];
    for (let index = 0; index < 8; index += 1) {
      const [client, otherClient] = index % 2 === 0 ? clients : [...clients].reverse();
      await Promise.all([
        client.patch(`/jobs/${editedJob.id}`, { title: `Title ${index}` }),
        otherClient.post('/boards/distribute', { jobId: editedJob.id }),
        client.patch(`/jobs/${closedJob.id}`, { title: `Title ${index}` }),
        index === 4 && otherClient.post(`/jobs/${closedJob.id}/close`),
        // Spreads the writes over the boards' response times.
        delay(index * 25),
      ]);
    }
    await assertConvergence(editedJob.id, 'Title 7');
    await assertConvergence(closedJob.id, null);
  } finally {
    await secondBackend.stop();
  }
});

describe('after a worker process is killed midway', () => {
  /** Runs `operation` on the only backend instance, and kills its process while half of the boards hold a request. */
  async function runOnKilledWorker(operation) {
    await environment.server.stop();
    const workerOptions = {
      databaseUrl: environment.databaseUrl,
      stateDirectory: join(environment.stateDirectory, 'worker'),
      boardsOrigin: `http://${LOOPBACK_HOST}:${environment.ports.boards}`,
      timeMs: environment.clock.now().getTime(),
    };
    const worker = fork(join(import.meta.dirname, '../../support/worker-process.ts'), {
      execArgv: ['--import', 'tsx'],
      env: { ...process.env, WORKER_OPTIONS: JSON.stringify(workerOptions) },
    });
    const workerExit = once(worker, 'exit');
    const hangingBoardIds = apiBoardIds.slice(60);
    try {
      const [workerUrl] = await once(worker, 'message');
      return await runWithHangingBoards(environment, hangingBoardIds, () =>
        operation(new ApiClient(workerUrl, owner.token)),
      );
    } finally {
      worker.kill('SIGKILL');
      await workerExit;
      // The boards drop the requests that they hold, so only a rerun can deliver them.
      for (const boardId of hangingBoardIds) environment.boards.setResponseMode(boardId, 'unreachable');
      environment.server = await startBackend(environment, { databaseUrl: environment.databaseUrl });
      resetResponseModes(environment);
    }
  }

  async function assertRecovery(jobId, staleTitle, expectedTitle) {
    expect(listShownTitles(environment, apiBoardIds.slice(60), jobId)).toEqual(Array(60).fill(staleTitle));
    environment.clock.advanceTime(TASK_LEASE_MS);
    await waitUntil(() => listShownTitles(environment, apiBoardIds, jobId).every((title) => title === expectedTitle));
    await assertConvergence(jobId, expectedTitle);
  }

  test('another instance delivers the newest text', async () => {
    const job = await runOnKilledWorker((api) => publishTestJob({ api }));
    await owner.api.patch(`/jobs/${job.id}`, { title: 'Edited After the Crash' });
    await assertRecovery(job.id, null, 'Edited After the Crash');
  });

  test('another instance finishes the removal', async () => {
    const job = await publishTestJob(owner);
    await waitForIdleTasks(environment);
    await runOnKilledWorker((api) => api.post(`/jobs/${job.id}/close`));
    await assertRecovery(job.id, job.title, null);
  });
});
