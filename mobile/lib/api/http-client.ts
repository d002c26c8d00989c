import { SERVER_TIME_HEADER } from '@hirebell/contracts/common';
import { create as createAxios, isAxiosError, isCancel, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';

import { apiUrl } from '@/lib/config';
import { setOnline, verifyConnection } from '@/lib/offline/connectivity';

import { convertAxiosError, HttpRequestError } from './http-error';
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

/** Sends a request to the backend. Rejects with HttpRequestError. */
export async function sendRequest<Body = unknown>(config: AxiosRequestConfig): Promise<AxiosResponse<Body>> {
  const credentials = config.url?.startsWith('/') ? currentCredentials : null;
  try {
    const response = await httpClient.request<Body>({
      // axios labels a POST without a body as a form on a phone, which the backend refuses.
      data: config.method === 'POST' || config.method === 'PUT' ? {} : undefined,
      ...config,
      headers: { ...config.headers, ...(credentials && { Authorization: `Bearer ${credentials.token}` }) },
    });
    recordServerTime(Number(response.headers[SERVER_TIME_HEADER]));
    setOnline(true);
    assertCurrentCredentials(credentials);
    return response;
  } catch (cause) {
    if (!isAxiosError(cause) || isCancel(cause)) throw cause;
    const error = convertAxiosError(cause);
    if (error.code === 'network_error') setOnline(false);
    if (error.code === 'timeout') void verifyConnection();
    assertCurrentCredentials(credentials);
    if (error.status === 401 || error.status === 403) credentials?.onAccessDenied(error);
    throw error;
  }
}

/** Sends a request and parses its response body. */
export async function requestJson<Schema extends z.ZodType>(
  responseSchema: Schema,
  config: AxiosRequestConfig,
): Promise<z.output<Schema>> {
  if (config.method) return responseSchema.parse((await sendRequest(config)).data);
  const url = httpClient.getUri(config);
  return responseSchema.parse(await fetchConditionally(url, (condition) => sendRequest({ ...config, ...condition })));
}
