import { z } from 'zod';

/** Whether `host`, an IP address or the host name of a URL, is this machine. */
export function isLoopbackHost(host: string): boolean {
  return /^(?:(?:[\w-]+\.)*localhost|127(?:\.\d+){3}|::1|\[::1\])$/i.test(host);
}

/** A URL that credentials may be sent to: HTTPS, or plain HTTP to this machine. */
export const secureUrlSchema = z
  .url({ error: (issue) => (issue.input === undefined ? 'is required' : 'must be a URL'), abort: true })
  .refine(
    (url) => url.startsWith('https://') || (/^http:\/\//i.test(url) && isLoopbackHost(new URL(url).hostname)),
    'must use https://, unless its host is a loopback address',
  );
