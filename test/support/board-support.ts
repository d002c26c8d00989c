import { createHttpBoardClient } from '@hirebell/server/adapters/board-client';

import { waitUntil } from './wait';

export const STANDARD_BOARD_IDS = ['alderway-jobs', 'brambleton-jobs', 'cobblegate-jobs'];
export const PREMIUM_BOARD_IDS = ['apron-ladle', 'shiftlark'];
export const FEED_BOARD_ID = 'trawlpost';
export const FORMAT_BOARD_IDS = {
  indeed: 'wanderquill',
  talent: 'whimbrel-work',
  adzuna: 'yondermere',
  ziprecruiter: 'zinnwick-hiring',
};

/** Restarts the backend with only `boardIds` in its catalog. */
export async function restrictCatalog(environment, boardIds, dependencies = {}) {
  const boardCatalog = new Map(boardIds.map((boardId) => [boardId, environment.boards.catalog.get(boardId)]));
  await environment.restartBackend({ dependencies: { boardCatalog, ...dependencies } });
}

/** Restarts the backend with a request timeout longer than any test, so that a hanging board stays pending. */
export function disableBoardTimeout(environment, boardIds = [...environment.boards.catalog.keys()]) {
  return restrictCatalog(environment, boardIds, { boardClient: createHttpBoardClient(environment.clock, 600_000) });
}

function setResponseModes({ boards }, boardIds, mode) {
  for (const boardId of boardIds) boards.setResponseMode(boardId, mode);
}

export function resetResponseModes(environment) {
  setResponseModes(environment, environment.boards.catalog.keys(), 'ok');
}

export function findAd({ boards }, boardId, jobId) {
  return boards.listAds(boardId).find((ad) => ad.jobId === jobId);
}

/** Returns the title that each board shows for the job, or null where it shows none. */
export function listShownTitles(environment, boardIds, jobId) {
  return boardIds.map((boardId) => findAd(environment, boardId, jobId)?.title ?? null);
}

export async function getDistribution(member, jobId, boardId) {
  const { distributions } = await member.api.get(`/jobs/${jobId}`);
  return distributions.find((distribution) => distribution.boardId === boardId);
}

export function waitForBoardStatus(member, jobId, boardId, expectedStatus) {
  return waitUntil(async () => {
    const distribution = await getDistribution(member, jobId, boardId);
    return distribution?.status === expectedStatus && distribution;
  });
}

/** Makes the boards hang, runs `operation`, and returns its result once each board holds a new request. */
export async function runWithHangingBoards(environment, boardIds, operation) {
  const { getRequestCount } = environment.boards;
  const initialCounts = boardIds.map(getRequestCount);
  setResponseModes(environment, boardIds, 'hanging');
  const result = await operation();
  await waitUntil(() => boardIds.every((boardId, index) => getRequestCount(boardId) > initialCounts[index]));
  return result;
}
