// Private responses are `no-store`, so that no browser, phone or proxy keeps one on disk, and no platform revalidates
// them. The app sends If-None-Match itself, from memory.

import { HttpStatusCode, type AxiosRequestConfig, type AxiosResponse } from 'axios';

const MAX_ENTRY_COUNT = 100;
/** Chromium repeats the CORS preflight for each conditional request, which costs more than a smaller body does. */
const MIN_CACHED_BYTES = 2000;

/** By URL, least recently used first. */
const cachedResponses = new Map<string, { etag: string; body: unknown }>();

export function clearResponseCache(): void {
  cachedResponses.clear();
}

/** Returns the body of a GET request, which the server omits when it equals the last one for `url`. */
export async function fetchConditionally(
  url: string,
  sendRequest: (condition?: AxiosRequestConfig) => Promise<Pick<AxiosResponse<unknown>, 'status' | 'headers' | 'data'>>,
): Promise<unknown> {
  const cachedResponse = cachedResponses.get(url);
  const { status, headers, data } = await sendRequest(
    cachedResponse && {
      headers: { 'If-None-Match': cachedResponse.etag },
      validateStatus: (code) => code === HttpStatusCode.Ok || code === HttpStatusCode.NotModified,
    },
  );
  const body = status === HttpStatusCode.NotModified ? cachedResponse?.body : data;

  cachedResponses.delete(url);
  // Android removes Content-Length from a compressed response.
  const isSmall = Number(headers['content-length']) < MIN_CACHED_BYTES && status === HttpStatusCode.Ok;
  if (typeof headers.etag === 'string' && !isSmall) cachedResponses.set(url, { etag: headers.etag, body });
  const [oldestUrl] = cachedResponses.keys();
  if (oldestUrl && cachedResponses.size > MAX_ENTRY_COUNT) cachedResponses.delete(oldestUrl);
  return body;
}
