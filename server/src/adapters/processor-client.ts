// The HTTP transport of both payment adapters.

import type { z } from 'zod';

/** Below the app's 15 s timeout, so that the owner sees "Confirming payment" and not a network error. */
const DEFAULT_TIMEOUT_MS = 10_000;

export interface ProcessorOptions {
  url: string;
  apiKey: string;
  timeoutMs?: number;
}

export interface ProcessorResponse {
  path: string;
  status: number;
  /** May echo card details, so no error or log includes it. */
  body: unknown;
}

export function createProcessorClient(
  { url, timeoutMs = DEFAULT_TIMEOUT_MS }: ProcessorOptions,
  authenticationHeaders: Record<string, string>,
) {
  const baseUrl = url.replace(/\/+$/, '');
  return async function sendRequest(
    method: 'GET' | 'POST' | 'DELETE',
    path: string,
    body?: object,
    headers?: Record<string, string>,
  ): Promise<ProcessorResponse> {
    const response = await fetch(`${baseUrl}${path}`, {
      method,
      headers: { ...authenticationHeaders, ...(body && { 'content-type': 'application/json' }), ...headers },
      body: JSON.stringify(body),
      // Following a redirect would send card details to an address that the operator did not configure.
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    // A JSON syntax error quotes the body.
    return { path, status: response.status, body: await response.json().catch(() => undefined) };
  };
}

function createIndeterminateError({ path, status }: ProcessorResponse): Error {
  return new Error(`Payment gateway answered ${path} with HTTP ${status} and no definite result`);
}

/** Throws unless the status is 2xx or one of `acceptedStatuses`. */
export function assertStatus(response: ProcessorResponse, acceptedStatuses: number[] = []): void {
  if (response.status >= 300 && !acceptedStatuses.includes(response.status)) throw createIndeterminateError(response);
}

export function parseResponse<Result>(response: ProcessorResponse, schema: z.ZodType<Result>): Result {
  assertStatus(response);
  const result = schema.safeParse(response.body);
  if (!result.success) throw createIndeterminateError(response);
  return result.data;
}
