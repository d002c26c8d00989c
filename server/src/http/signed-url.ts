import { createHmac } from 'node:crypto';

import type { Context } from '../context';
import { isEqualSecret } from '../secrets';

const SIGNATURE_INTERVAL_SECONDS = 10 * 60;

function calculateSignature({ settings }: Context, path: string, expires: number): string {
  return createHmac('sha256', settings.signingSecret).update(`url:${expires}:${path}`).digest('base64url');
}

/**
 * Returns an absolute URL for a route with `access: 'signed'`, valid for 10 to 20 minutes. Only `path` is
 * signed. The URL is constant within an interval, so that a refetch does not reload an open document.
 */
export function createSignedUrl(context: Context, path: string): string {
  const intervalIndex = Math.floor(context.clock.now().getTime() / 1000 / SIGNATURE_INTERVAL_SECONDS);
  const expires = (intervalIndex + 2) * SIGNATURE_INTERVAL_SECONDS;
  return `${context.settings.publicUrl}${path}?expires=${expires}&signature=${calculateSignature(context, path, expires)}`;
}

export function hasValidSignature(context: Context, requestUrl: string): boolean {
  const { pathname, searchParams } = new URL(requestUrl, context.settings.publicUrl);
  const expires = Number(searchParams.get('expires'));
  return (
    expires * 1000 > context.clock.now().getTime() &&
    isEqualSecret(searchParams.get('signature') ?? '', calculateSignature(context, pathname, expires))
  );
}
