import type { PushTokenRequest } from '@hirebell/contracts/notifications';

import type { Context } from '../../context';
import { clearPushToken } from '../../database/push-tokens';
import { runTransaction } from '../../database/transaction';
import { isDuplicateKeyError } from '../../errors';
import { HttpError } from '../../http/http-error';
import type { Actor } from '../../http/sessions';

/** Moves the token to the caller's session, so a phone receives only the pushes of its latest user. */
export async function registerPushToken(context: Context, actor: Actor, device: PushTokenRequest): Promise<void> {
  await runTransaction(context, async ({ database }) => {
    await clearPushToken(database, device.token);
    await database
      .updateTable('sessions')
      .set({ pushToken: device.token, pushPlatform: device.platform })
      .where('tokenHash', '=', actor.tokenHash)
      .execute();
  }).catch((error: unknown) => {
    if (!isDuplicateKeyError(error)) throw error;
    throw new HttpError(409, 'push_token_conflict', 'Another session registered this token concurrently');
  });
  await context.pushService.register(device);
}
