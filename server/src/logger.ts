import { pino, type DestinationStream, type Level, type Logger } from 'pino';

import { getErrorCode } from './errors';

export function createLogger(level: Level | 'silent', destination?: DestinationStream): Logger {
  const serializers = {
    // An allowlist, because a driver error also carries its SQL text with the bound values.
    err: (error: unknown) =>
      error instanceof Error
        ? { type: error.name, code: getErrorCode(error), message: error.message, stack: error.stack }
        : { message: String(error) },
  };
  return pino({ level, serializers }, destination);
}
