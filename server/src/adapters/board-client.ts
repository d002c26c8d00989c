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
  | { outcome: FailureType; reason: string; detail: string };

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

  async function sendBoardMessage(board: ApiBoard, message: BoardMessage): Promise<BoardResult> {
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

  return { sendBoardMessage };
}
