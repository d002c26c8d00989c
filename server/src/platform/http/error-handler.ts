import type { ErrorResponse } from '@hirebell/contracts/common';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { createValidationError, HttpError } from './http-error';

/** Each item of an oversized array can be invalid, which would make the error many times larger than the request. */
const MAX_REPORTED_ISSUES = 50;

export function convertToHttpError(error: FastifyError | HttpError, request: FastifyRequest): HttpError {
  if (error instanceof HttpError) return error;
  if (error.validationContext === 'params')
    return new HttpError(404, 'not_found', 'A path parameter is not a valid id');
  if (error.validation) {
    const fields: Record<string, string> = {};
    // Zod reports the length of an array after its items.
    for (const { instancePath, message } of error.validation.slice(-MAX_REPORTED_ISSUES))
      fields[instancePath.slice(1).replaceAll('/', '.')] ??= message ?? 'Invalid value';
    return createValidationError(fields);
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new HttpError(
      413,
      'payload_too_large',
      `Request body exceeds the limit of ${request.routeOptions.bodyLimit} bytes`,
    );
  }
  if (error.code === 'ER_NO_REFERENCED_ROW_2')
    return new HttpError(404, 'not_found', 'A referenced row was deleted during the request');
  if (error.statusCode && error.statusCode < 500) return new HttpError(error.statusCode, 'bad_request', error.message);

  request.log.error({ err: error }, 'Request failed');
  return new HttpError(500, 'internal_error', `Request ${request.id} failed unexpectedly`);
}

export function handleRequestError(
  error: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message, options } = convertToHttpError(error, request);
  const body: ErrorResponse = { error: { code, message, fields: options.fields, details: options.details } };
  void reply
    .code(statusCode)
    // The error of a malformed URL quotes the URL, and precedes the hook that sets the security headers.
    .headers({ 'x-content-type-options': 'nosniff', ...options.headers })
    .type('application/json')
    .send(JSON.stringify(body));
}
