import { destination as createDestination, pino, type DestinationStream, type Level, type Logger } from 'pino';

import { getErrorCode } from './errors';

/** Writes to standard output in blocks rather than once per request. SIGKILL loses at most the last 100 ms of lines. */
export function createBufferedDestination(): DestinationStream {
  const destination = createDestination({ sync: true, minLength: 4096, periodicFlush: 100 });
  process.on('exit', () => destination.flushSync());
  return destination;
}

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
