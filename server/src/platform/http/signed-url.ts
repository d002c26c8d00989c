import { createHmac } from 'node:crypto';

import type { Context } from '../context';
import { isEqualSecret } from '../crypto/secrets';
import { findActiveMembership } from '../sessions/user-rows';
import { HttpError } from './http-error';

const SIGNATURE_INTERVAL_SECONDS = 10 * 60;

function calculateSignature({ settings }: Context, userId: string, path: string, expires: number): string {
  return createHmac('sha256', settings.signingSecret).update(`url:${expires}:${userId}:${path}`).digest('base64url');
}

/**
 * Returns an absolute URL for a route with `access: 'signed'`. It is valid for 10 to 20 minutes, and only while
 * `userId` is an active member of the route's `:companyId`. The URL is constant within an interval, so that a
 * refetch does not reload an open document.
 */
export function createSignedUrl(context: Context, userId: string, path: string): string {
  const intervalIndex = Math.floor(context.clock.now().getTime() / 1000 / SIGNATURE_INTERVAL_SECONDS);
  const expires = (intervalIndex + 2) * SIGNATURE_INTERVAL_SECONDS;
  const signature = calculateSignature(context, userId, path, expires);
  return `${context.settings.publicUrl}${path}?userId=${userId}&expires=${expires}&signature=${signature}`;
}

/** Returns the `userId` that `requestUrl` was signed for, or throws a 403 error. */
export async function verifySignedUrl(context: Context, requestUrl: string, companyId: string): Promise<string> {
  const { pathname, searchParams } = new URL(requestUrl, context.settings.publicUrl);
  const userId = searchParams.get('userId') ?? '';
  const expires = Number(searchParams.get('expires'));
  const isValid =
    expires * 1000 > context.clock.now().getTime() &&
    isEqualSecret(searchParams.get('signature') ?? '', calculateSignature(context, userId, pathname, expires)) &&
    (await findActiveMembership(context, userId))?.companyId === companyId;
  if (!isValid) throw new HttpError(403, 'link_expired', 'The URL signature is invalid, expired or revoked');
  return userId;
}
