import type { PushTokenRequest } from '@hirebell/contracts/notifications';

import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { isDuplicateKeyError } from '../../platform/errors';
import { HttpError } from '../../platform/http/http-error';
import { assignPushToken } from '../../platform/sessions/push-tokens';
import type { Actor } from '../../platform/sessions/sessions';

/** Moves the token to the caller's session, so a phone receives only the pushes of its latest user. */
export async function registerPushToken(context: Context, actor: Actor, device: PushTokenRequest): Promise<void> {
  await runTransaction(context, ({ database }) => assignPushToken(database, actor.tokenHash, device)).catch(
    (error: unknown) => {
      if (!isDuplicateKeyError(error)) throw error;
      throw new HttpError(409, 'push_token_conflict', 'Another session registered this token concurrently');
    },
  );
  await context.pushService.register(device);
}
