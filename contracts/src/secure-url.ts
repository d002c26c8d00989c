import { z } from 'zod';

const LOOPBACK_HTTP_URL = /^http:\/\/(?:(?:[\w-]+\.)*localhost|127(?:\.\d+){3}|\[::1\])(?::\d+)?(?:[/?]|$)/i;

/** A URL that credentials may be sent to: HTTPS, or plain HTTP to this machine. */
export const secureUrlSchema = z
  .url({ error: (issue) => (issue.input === undefined ? 'is required' : 'must be a URL'), abort: true })
  .refine(
    (url) => url.startsWith('https://') || LOOPBACK_HTTP_URL.test(url),
    'must use https://, unless its host is a loopback address',
  );
