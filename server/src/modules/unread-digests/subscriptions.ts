import { createHmac } from 'node:crypto';

import type { Context, ServerSettings } from '../../platform/context';
import { isEqualSecret } from '../../platform/crypto/secrets';

function calculateSignature({ signingSecret }: ServerSettings, userId: string): string {
  return createHmac('sha256', signingSecret).update(`unsubscribe:${userId}`).digest('base64url');
}

/** The URL never expires, and it can only switch this user's digests off or on. */
export function createUnsubscribeUrl(settings: ServerSettings, userId: string): string {
  return `${settings.publicUrl}/unsubscribe?userId=${userId}&signature=${calculateSignature(settings, userId)}`;
}

export function isValidSignature(settings: ServerSettings, userId: string, signature: string): boolean {
  return isEqualSecret(signature, calculateSignature(settings, userId));
}

/** Leaves `notifyNewApplicant` alone, so that stopping an email does not also stop the pushes. */
export async function setSubscribed(
  { database, clock }: Context,
  userId: string,
  isSubscribed: boolean,
): Promise<void> {
  const unsubscribedAt = isSubscribed ? null : clock.now();
  // IGNORE covers a deleted account.
  await database
    .insertInto('unread_digests')
    .ignore()
    .values({ userId, unsubscribedAt })
    .onDuplicateKeyUpdate({ unsubscribedAt })
    .execute();
}
