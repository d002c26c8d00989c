import { randomInt } from 'node:crypto';
import { EventEmitter, once, setMaxListeners } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';

import type { BoardCatalog, FeedBoard } from '@hirebell/server/adapters/board-catalog';
import { calculateBoardSignature, SIGNATURE_HEADER, TIMESTAMP_HEADER } from '@hirebell/server/adapters/board-signature';
import { z } from 'zod';

import { LOOPBACK_HOST } from '../ports';
import type { StandInOptions } from '../stand-in-options';
import { AdStore, type ListedAd } from './ad-store';
import { createFakeCatalog } from './fake-catalog';
import { fetchFeedAds } from './feed-crawler';

const SLOW_LATENCY_MS = 2000;
const CRAWL_INTERVAL_MS = 3000;
export const REJECTION_REASON = 'This ad doesn’t meet our posting guidelines.';

/** A `hanging` board holds each request until its mode changes. A `feed` board crawls only while `ok` or `slow`. */
export const responseModeSchema = z.enum(['ok', 'slow', 'rejecting', 'unreachable', 'hanging']);
export type ResponseMode = z.output<typeof responseModeSchema>;

const messageSchema = z
  .object({ jobId: z.uuid(), revision: z.int().min(1) })
  .and(
    z.discriminatedUnion('action', [
      z.object({ action: z.literal('publish'), ad: z.object({ title: z.string(), description: z.string() }) }),
      z.object({ action: z.literal('remove') }),
    ]),
  );

export interface FakeBoards {
  catalog: BoardCatalog;
  setResponseMode(boardId: string, mode: ResponseMode): void;
  getResponseMode(boardId: string): ResponseMode;
  /** Returns what the board shows now. */
  listAds(boardId: string): ListedAd[];
  /** Counts the requests that an `api` board has received since it started. */
  getRequestCount(boardId: string): number;
  stop(): Promise<void>;
}

function sendJson(response: ServerResponse, statusCode: number, body: object): void {
  response.writeHead(statusCode, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

export async function startFakeBoards({ ports, stateDirectory, backendUrl }: StandInOptions): Promise<FakeBoards> {
  const catalog = createFakeCatalog(`http://${LOOPBACK_HOST}:${ports.boards}`);
  const adStore = new AdStore(stateDirectory);
  const responseModes = new Map<string, ResponseMode>();
  const requestCounts = new Map<string, number>();
  const modeChanges = new EventEmitter();
  const shutdown = new AbortController();
  const { signal } = shutdown;
  setMaxListeners(0, modeChanges, signal);

  const getResponseMode = (boardId: string) => responseModes.get(boardId) ?? 'ok';
  const getRequestCount = (boardId: string) => requestCounts.get(boardId) ?? 0;

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const board = catalog.get(request.url?.slice(1) ?? '');
    if (request.method !== 'POST' || board?.delivery !== 'api') return sendJson(response, 404, {});
    const rawBody = await text(request);
    const signature = calculateBoardSignature(board.secret, String(request.headers[TIMESTAMP_HEADER]), rawBody);
    if (request.headers[SIGNATURE_HEADER] !== signature) return sendJson(response, 401, {});
    const message = messageSchema.parse(JSON.parse(rawBody));
    requestCounts.set(board.id, getRequestCount(board.id) + 1);

    while (getResponseMode(board.id) === 'hanging') await once(modeChanges, board.id);
    const mode = getResponseMode(board.id);
    if (mode === 'unreachable') return void response.destroy();
    await delay(mode === 'slow' ? SLOW_LATENCY_MS : randomInt(50, 201));
    signal.throwIfAborted();

    const ad = message.action === 'publish' ? message.ad : null;
    if (ad && mode === 'rejecting') return sendJson(response, 422, { reason: REJECTION_REASON });
    adStore.applyRevision(board.id, message.jobId, message.revision, ad);
    sendJson(response, 200, { externalRef: `${board.id}-${message.jobId.slice(0, 8)}` });
  }

  async function runCrawler(board: FeedBoard): Promise<void> {
    while (!signal.aborted) {
      try {
        await delay(CRAWL_INTERVAL_MS, undefined, { signal });
        if (['ok', 'slow'].includes(getResponseMode(board.id)))
          adStore.replaceAds(board.id, await fetchFeedAds(backendUrl, board, signal));
      } catch {
        // Like a real board, the crawler keeps its current ads after a failed fetch.
      }
    }
  }

  const server = createServer(
    (request, response) => void handleRequest(request, response).catch(() => response.destroy()),
  );
  server.keepAliveTimeout = 60_000;
  await once(server.listen(ports.boards, LOOPBACK_HOST), 'listening');
  const crawlers = [...catalog.values()].filter((board) => board.delivery === 'feed').map(runCrawler);

  return {
    catalog,
    getResponseMode,
    getRequestCount,
    listAds: (boardId) => adStore.listAds(boardId),
    setResponseMode(boardId, mode) {
      if (!catalog.has(boardId)) throw new Error(`boardId ${boardId} is not in the fake catalog`);
      responseModes.set(boardId, mode);
      modeChanges.emit(boardId);
    },
    async stop() {
      shutdown.abort();
      server.close().closeAllConnections();
      await Promise.all([once(server, 'close'), ...crawlers]);
      adStore.savePendingChanges();
    },
  };
}
