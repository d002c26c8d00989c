import { errorResponseSchema } from '@hirebell/contracts/common';
import { AxiosError, type AxiosResponse } from 'axios';

import { parseJson } from '@/lib/json';

/**
 * A failed request. `status` is 0 when no response arrived. `code` is then `network_error` or `timeout`, or, for a
 * write whose outcome was looked up, `not_applied` or `outcome_unknown`.
 */
export class HttpRequestError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields: Record<string, string> = {},
    readonly details?: unknown,
  ) {
    super(message);
  }

  /** Whether the same request can succeed later. */
  get isTransient(): boolean {
    return this.status === 0 || this.status === 408 || this.status >= 500;
  }

  /** Whether the backend's response never arrived. A proxy may answer instead, or the network stack may resend. */
  get isResponseLost(): boolean {
    return (
      this.status === 0 || this.code === 'request_key_used' || (this.isTransient && this.code === 'unexpected_response')
    );
  }
}

/** The JSON error of a download arrives as bytes. */
function parseErrorBody({ config, data }: AxiosResponse) {
  return config.responseType === 'arraybuffer'
    ? parseJson(errorResponseSchema, new TextDecoder().decode(data))
    : errorResponseSchema.safeParse(data).data;
}

export function convertAxiosError(
  { response, code, message, config }: AxiosError,
  elapsedMs: number,
): HttpRequestError {
  if (!response) {
    // Android reports a timeout as a network error.
    const isTimeout = code === AxiosError.ETIMEDOUT || elapsedMs >= (config?.timeout || Infinity);
    return new HttpRequestError(0, isTimeout ? 'timeout' : 'network_error', message);
  }
  const error = parseErrorBody(response)?.error;
  return new HttpRequestError(
    response.status,
    error?.code ?? 'unexpected_response',
    error?.message ?? message,
    error?.fields,
    error?.details,
  );
}

export function hasErrorCode(error: unknown, ...codes: string[]): error is HttpRequestError {
  return error instanceof HttpRequestError && codes.includes(error.code);
}
