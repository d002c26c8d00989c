import { getFieldErrors } from '@hirebell/contracts/common';
import type { z } from 'zod';

interface HttpErrorOptions {
  fields?: Record<string, string>;
  details?: unknown;
  headers?: Record<string, string>;
}

/** An expected failure. `message` is technical; the app chooses the user's words by `code`. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly options: HttpErrorOptions = {},
  ) {
    super(message);
  }
}

export function createNotFoundError(entityName: string, id: string): HttpError {
  return new HttpError(404, 'not_found', `${entityName} ${id} was not found`);
}

export function createValidationError(fields: Record<string, string>): HttpError {
  const summary = Object.entries(fields).map(([path, message]) => `${path || 'body'}: ${message}`);
  return new HttpError(400, 'validation_failed', `Invalid fields. ${summary.join(' ')}`, { fields });
}

/** Parses `input`, or throws the same 400 error as a route's own schema. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw createValidationError(getFieldErrors(result.error));
  return result.data;
}
