import { SERVER_TIME_HEADER } from '@hirebell/contracts/common';
import { REQUEST_KEY_HEADER } from '@hirebell/contracts/request-outcomes';
import { onlineManager } from '@tanstack/react-query';
import { create as createAxios, isAxiosError, isCancel, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { randomUUID } from 'expo-crypto';
import type { z } from 'zod';

import { apiUrl } from '@/lib/config';
import { setOnline, verifyConnection } from '@/lib/offline/connectivity';

import { convertAxiosError, HttpRequestError } from './http-error';
import { queryClient } from './query-client';
import { unconfirmedWriteCountStore, waitForOutcome } from './request-outcome';
import { clearResponseCache, fetchConditionally } from './response-cache';
import { recordServerTime } from './server-time';

const REQUEST_TIMEOUT_MS = 15_000;
/** For an upload or a download. */
export const FILE_TIMEOUT_MS = 120_000;

const httpClient = createAxios({
  baseURL: apiUrl,
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

interface Credentials {
  token: string;
  /** Called when a request that carried `token` answers 401 or 403. */
  onAccessDenied(error: HttpRequestError): void;
}

let currentCredentials: Credentials | null = null;

export function setCredentials(credentials: Credentials | null): void {
  currentCredentials = credentials;
  clearResponseCache();
}

/** The caller of an earlier session's request would otherwise fill the next user's cache, or go on with their token. */
function assertCurrentCredentials(credentials: Credentials | null): void {
  if (credentials && credentials !== currentCredentials)
    throw new HttpRequestError(401, 'unauthenticated', 'The session ended before the response arrived');
}

interface RequestConfig extends AxiosRequestConfig {
  /** Marks a write that changes nothing that the user can see, so that a lost response is a plain failure. */
  skipOutcomeLookup?: boolean;
}

type HttpResponse<Body> = Pick<AxiosResponse<Body>, 'status' | 'headers' | 'data'>;

async function transmitRequest<Body>(config: AxiosRequestConfig): Promise<HttpResponse<Body>> {
  const sentAtMs = Date.now();
  try {
    const response = await httpClient.request<Body>({
      // axios labels a POST without a body as a form on a phone, which the backend refuses.
      data: config.method === 'POST' || config.method === 'PUT' ? {} : undefined,
      ...config,
    });
    recordServerTime(Number(response.headers[SERVER_TIME_HEADER]));
    setOnline(true);
    return response;
  } catch (cause) {
    if (!isAxiosError(cause) || isCancel(cause)) throw cause;
    const error = convertAxiosError(cause, Date.now() - sentAtMs);
    if (error.code === 'network_error') setOnline(false);
    if (error.code === 'timeout') void verifyConnection();
    throw error;
  }
}

/** If the response is lost, stays pending until the backend has said what became of the write. */
async function transmitTrackedWrite<Body>(config: AxiosRequestConfig): Promise<HttpResponse<Body>> {
  if (!onlineManager.isOnline()) throw new HttpRequestError(0, 'network_error', 'The write was not sent while offline');
  const requestKey = randomUUID();
  const sentAtMs = Date.now();
  try {
    return await transmitRequest({ ...config, headers: { ...config.headers, [REQUEST_KEY_HEADER]: requestKey } });
  } catch (error) {
    if (!(error instanceof HttpRequestError && error.isResponseLost)) throw error;
    const outcome = await waitForOutcome(requestKey, sentAtMs);
    if (outcome.state === 'succeeded') return { status: outcome.status, headers: {}, data: outcome.body as Body };
    if (outcome.state === 'not_applied') throw new HttpRequestError(0, 'not_applied', error.message);
    void queryClient.invalidateQueries();
    throw new HttpRequestError(0, 'outcome_unknown', error.message);
  }
}

/** Sends a request to the backend. Rejects with HttpRequestError. */
export async function sendRequest<Body = unknown>({
  skipOutcomeLookup,
  ...config
}: RequestConfig): Promise<HttpResponse<Body>> {
  const credentials = config.url?.startsWith('/') ? currentCredentials : null;
  const headers = { ...config.headers, ...(credentials && { Authorization: `Bearer ${credentials.token}` }) };
  // A write that the user waits for runs in a mutation. The write queue repeats its own writes instead.
  const isTracked = (config.method ?? 'GET') !== 'GET' && !skipOutcomeLookup && queryClient.isMutating() > 0;
  try {
    const response = await (isTracked ? transmitTrackedWrite : transmitRequest)<Body>({ ...config, headers });
    assertCurrentCredentials(credentials);
    return response;
  } catch (error) {
    if (!(error instanceof HttpRequestError)) throw error;
    assertCurrentCredentials(credentials);
    // An unconfirmed write, such as deleting the account, may be what ended the access. Its screen then explains it.
    const isAccessDenied = error.status === 401 || error.status === 403;
    if (isAccessDenied && unconfirmedWriteCountStore.getState() === 0) credentials?.onAccessDenied(error);
    throw error;
  }
}

/** Sends a request and parses its response body. */
export async function requestJson<Schema extends z.ZodType>(
  responseSchema: Schema,
  config: RequestConfig,
): Promise<z.output<Schema>> {
  if (config.method) return responseSchema.parse((await sendRequest(config)).data);
  const url = httpClient.getUri(config);
  return responseSchema.parse(await fetchConditionally(url, (condition) => sendRequest({ ...config, ...condition })));
}
