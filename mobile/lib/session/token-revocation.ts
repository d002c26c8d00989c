import { revokeToken } from '@/lib/api/auth';
import { hasErrorCode } from '@/lib/api/http-error';
import { secureStorage } from '@/lib/platform/secure-storage';

// A sign-out without a connection must still end the session, which also stops this device's pushes.
const SIGNED_OUT_TOKEN_KEY = 'hirebell.signed-out-token';

export async function scheduleTokenRevocation(token: string): Promise<void> {
  try {
    await secureStorage.setItem(SIGNED_OUT_TOKEN_KEY, token);
    void revokeScheduledToken();
  } catch {
    // A token that full storage refuses gets one attempt.
    revokeToken(token).catch(() => undefined);
  }
}

export async function revokeScheduledToken(): Promise<void> {
  const token = await secureStorage.getItem(SIGNED_OUT_TOKEN_KEY).catch(() => null);
  if (!token) return;
  const isRevoked = await revokeToken(token).then(
    () => true,
    (error: unknown) => hasErrorCode(error, 'unauthenticated'),
  );
  if (isRevoked) await secureStorage.removeItem(SIGNED_OUT_TOKEN_KEY);
}
