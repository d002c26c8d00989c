import type { FailureType } from '@hirebell/contracts/boards';
import type { JobFields, PublicQuestion } from '@hirebell/contracts/jobs';
import { normalizeSingleLineText, truncateText } from '@hirebell/contracts/text';
import { Agent, request } from 'undici';
import { z } from 'zod';

import { getErrorMessage } from '../platform/errors';
import type { ApiBoard } from './board-catalog';
import { createSignatureHeaders } from './board-signature';
import type { Clock } from './clock';

const DEFAULT_REQUEST_TIMEOUT_MS = 10_000;
const MAX_RESPONSE_BYTES = 1024 * 1024;
/** Far below the concurrency of the boards queue, so that a hanging board cannot occupy it. */
export const MAX_CONCURRENT_REQUESTS_PER_BOARD = 16;
/** Spaces a board's deferred requests, so that the cost of revisiting its backlog is independent of its size. */
const DEFERRAL_INTERVAL_MS = 40;
const REJECTION_STATUS_CODES = [400, 422];

/** The public content of a job, as one board receives it. */
export interface BoardAd extends Omit<JobFields, 'premiumBoardIds' | 'isTownConfirmed'> {
  /** The description, followed by the job's terms. */
  descriptionHtml: string;
  screeningQuestions: PublicQuestion[];
  postcode: string | null;
  company: { name: string; url: string; logoUrl: string | null };
  /** The public page, with the board as its source. */
  url: string;
  postedAt: string;
  expiresAt: string;
}

export type BoardMessage = { jobId: string; revision: number } & (
  { action: 'publish'; ad: BoardAd } | { action: 'remove' }
);

export type BoardResult =
  | { outcome: 'accepted'; externalRef: string | null }
  /** `reason` is shown to users; `detail` is technical. */
  | { outcome: FailureType; reason: string; detail: string }
  /** No request was sent, because the board is at its concurrency limit. */
  | { outcome: 'deferred'; deferMs: number };

export interface BoardClient {
  sendBoardMessage(board: ApiBoard, message: BoardMessage): Promise<BoardResult>;
}

function createResponseTextSchema(maxLength: number) {
  return z
    .union([z.string(), z.number()])
    .transform((value) => truncateText(normalizeSingleLineText(String(value)), maxLength) || null)
    .catch(null);
}

// The status code decides the outcome. The body is optional.
const responseBodySchema = z
  .object({ externalRef: createResponseTextSchema(200), reason: createResponseTextSchema(300) })
  .catch({ externalRef: null, reason: null });

function interpretResponse(statusCode: number, body: unknown): BoardResult {
  const { externalRef, reason } = responseBodySchema.parse(body);
  if (statusCode < 300) return { outcome: 'accepted', externalRef };
  const detail = `HTTP ${statusCode}`;
  return REJECTION_STATUS_CODES.includes(statusCode)
    ? { outcome: 'rejected', reason: reason ?? 'The board didn’t accept this ad and gave no reason.', detail }
    : { outcome: 'unreachable', reason: 'The board is having technical problems.', detail };
}

export function createHttpBoardClient(clock: Clock, requestTimeoutMs = DEFAULT_REQUEST_TIMEOUT_MS): BoardClient {
  const dispatcher = new Agent({ maxResponseSize: MAX_RESPONSE_BYTES, connectTimeout: requestTimeoutMs });
  const loadByBoardId = new Map<string, { activeCount: number; deferredUntilMs: number }>();

  async function postMessage(board: ApiBoard, message: BoardMessage): Promise<BoardResult> {
    const body = JSON.stringify(message);
    const headers = { 'content-type': 'application/json', ...createSignatureHeaders(board, body, clock.now()) };
    const signal = AbortSignal.timeout(requestTimeoutMs);
    try {
      const response = await request(board.endpointUrl, { method: 'POST', headers, body, signal, dispatcher });
      return interpretResponse(response.statusCode, await response.body.json().catch(() => null));
    } catch (error) {
      const reason = signal.aborted ? 'The board took too long to answer.' : 'We couldn’t reach the board.';
      return { outcome: 'unreachable', reason, detail: getErrorMessage(error) };
    }
  }

  return {
    async sendBoardMessage(board, message) {
      const load = loadByBoardId.get(board.id) ?? { activeCount: 0, deferredUntilMs: 0 };
      loadByBoardId.set(board.id, load);
      if (load.activeCount >= MAX_CONCURRENT_REQUESTS_PER_BOARD) {
        const nowMs = clock.now().getTime();
        load.deferredUntilMs = Math.max(load.deferredUntilMs, nowMs) + DEFERRAL_INTERVAL_MS;
        return { outcome: 'deferred', deferMs: load.deferredUntilMs - nowMs };
      }
      load.activeCount += 1;
      return postMessage(board, message).finally(() => (load.activeCount -= 1));
    },
  };
}
